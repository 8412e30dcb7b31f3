import type { Offer, PickedAirports } from '@fpt/core/itineraries';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Card';
import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { useAlternatives } from '@/hooks/useAlternatives';
import type { HandOffControl } from '@/hooks/useHandOff';
import { useNavigate } from '@/hooks/useNavigate';
import { describePriceGap } from '@/lib/handoff/wording';
import type { FlightOrigin } from '@/lib/links';
import { OfferRow } from './OfferRow';

type Found = ReturnType<typeof useAlternatives>;

function SearchStatus({ handOff, send, found }: HandOffControl & { found: Found }) {
  const { trouble, isOnline } = handOff;
  if (!isOnline) return <OfflineNotice text="Other flights show once you are back online." />;
  if (trouble) {
    const retry = { label: 'Retry', onPress: () => send({ type: 'retried' }) };
    return <Notice title={trouble.reason} actions={trouble.kind === 'failed' ? [retry] : []} />;
  }
  if (found.isLooking) return <Loading label="Looking for other flights" />;
  if (found.error) return <FailureNotice error={found.error} onRetry={found.retry} />;
  if (found.otherFlights.length > 0) return null;
  return (
    <AppText tone="muted">
      {found.isPartial
        ? 'No other flight fits on the nearest dates.'
        : 'No other flight fits this trip right now.'}
    </AppText>
  );
}

/** They take the place of Book when the fare is gone. */
export function Alternatives({
  origin,
  picked,
  ...control
}: HandOffControl & { origin: FlightOrigin; picked?: PickedAirports }) {
  const { toFlight } = useNavigate();
  const found = useAlternatives(control.handOff, origin);
  const row = (other: Offer) => (
    <OfferRow
      key={other.id}
      offer={other}
      picked={picked}
      note={describePriceGap(other, control.handOff.offer)}
      onPress={() => toFlight(other, origin)}
    />
  );
  return (
    <>
      {found.sameFlights.length > 0 && (
        <Section title="Other fares on these flights">{found.sameFlights.map(row)}</Section>
      )}
      <Section title="Other flights for this trip">
        {found.otherFlights.map(row)}
        <SearchStatus {...control} found={found} />
      </Section>
    </>
  );
}
