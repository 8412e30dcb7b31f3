import type { Alert } from '@fpt/core/api';
import { priceEach, type Offer } from '@fpt/core/itineraries';
import { OfferRow } from '@/components/flight/OfferRow';
import { Section } from '@/components/ui/Card';
import { Loading } from '@/components/ui/EmptyState';
import { useNavigate } from '@/hooks/useNavigate';
import { priceTone } from '@/lib/alerts/wording';

interface Props {
  alert: Alert;
  /** Cheapest first. */
  offers: Offer[];
  isLoading: boolean;
}

export function AlertOffers({ alert, offers: [best, ...others], isLoading }: Props) {
  const { toFlight } = useNavigate();
  if (!best) return isLoading && alert.last_price !== null ? <Loading label="Loading offers" /> : null;
  const row = (offer: Offer) => (
    <OfferRow
      key={offer.id}
      offer={offer}
      picked={alert}
      priceTone={priceTone(alert, priceEach(offer))}
      onPress={() => toFlight(offer, { alertId: alert.id })}
    />
  );
  return (
    <>
      <Section title="Best offer">{row(best)}</Section>
      {others.length > 0 && <Section title="Latest offers">{others.map(row)}</Section>}
    </>
  );
}
