import { AppText } from '@/components/ui/AppText';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { HandOffControl } from '@/hooks/useHandOff';
import { isPricedForParty } from '@/lib/handoff/state';
import { describeOtherFare } from '@/lib/handoff/wording';

const MOST_SHOWN = 4;

/** Picking one puts it on the Book button, and the fare that was there takes its place in the list. */
export function OtherFares({ handOff, send }: HandOffControl) {
  const { otherFares, offer } = handOff;
  if (otherFares.length === 0 || !isPricedForParty(handOff)) return null;
  const choices = otherFares.map((fare) => ({ fare, ...describeOtherFare(fare, offer) }));
  // Many sellers of one fare must not crowd out the cheapest of each other kind.
  const kindOf = ({ title }: { title: string }) => (title.startsWith('From ') ? 'seller' : title);
  const cheapestOfKind = choices.filter(
    (choice) => choices.find((one) => kindOf(one) === kindOf(choice)) === choice,
  );
  const shown = choices.length > MOST_SHOWN ? cheapestOfKind : choices;
  return (
    <Section title="Other fares on these flights">
      <RowsCard>
        {shown.map(({ fare, title, detail, gap }) => (
          <ListRow
            key={fare.id}
            title={title}
            detail={detail}
            trailing={<AppText variant="rowPrice">{gap}</AppText>}
            onPress={() => send({ type: 'fare picked', fare })}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
