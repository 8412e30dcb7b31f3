import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/ProblemNotices';
import type { FareCheck } from '@/hooks/useConfirmation';
import { useNavigate } from '@/hooks/useNavigate';
import { PRICES_UNAVAILABLE } from '@/lib/api/failure';
import { describePriceGap } from '@/lib/handoff/wording';
import type { FlightOrigin } from '@/lib/links';
import { OfferRow } from './OfferRow';

function NoAlternatives({ check: { canCheck, request, confirm } }: { check: FareCheck }) {
  if (!canCheck) return <OfflineNotice text="Other flights show once you are back online." />;
  if (request === 'failed')
    return (
      <Notice title={PRICES_UNAVAILABLE} actions={[{ label: 'Retry', onPress: () => void confirm() }]} />
    );
  return (
    <AppText tone="muted">
      {request === 'under way' ? 'Looking for other flights' : 'No other flight fits this trip right now.'}
    </AppText>
  );
}

/** They take the place of Book when the fare is gone. */
export function Alternatives({ check, origin }: { check: FareCheck; origin: FlightOrigin }) {
  const { toFlight } = useNavigate();
  const { alternatives, offer } = check.standing;
  return (
    <Section title="Other flights for this trip">
      {alternatives.length === 0 && <NoAlternatives check={check} />}
      {alternatives.map((other) => (
        <OfferRow
          key={other.id}
          offer={other}
          note={describePriceGap(other, offer)}
          onPress={() => toFlight(other, origin)}
        />
      ))}
    </Section>
  );
}
