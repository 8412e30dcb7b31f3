import type { Alert } from '@fpt/core/api';
import { priceEach, type Offer } from '@fpt/core/itineraries';
import { OfferRow } from '@/components/flight/OfferRow';
import { Section } from '@/components/ui/Card';
import { useNavigate } from '@/hooks/useNavigate';
import { priceTone } from '@/lib/alerts/wording';

interface Props {
  alert: Alert;
  title: string;
  offers: Offer[];
}

export function AlertOffers({ alert, title, offers }: Props) {
  const { toFlight } = useNavigate();
  if (offers.length === 0) return null;
  return (
    <Section title={title}>
      {offers.map((offer) => (
        <OfferRow
          key={offer.id}
          offer={offer}
          picked={alert}
          priceTone={priceTone(alert, priceEach(offer))}
          onPress={() => toFlight(offer, { alertId: alert.id })}
        />
      ))}
    </Section>
  );
}
