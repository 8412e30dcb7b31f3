import { departureTime } from '@fpt/core/itineraries';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useFlights } from '@/lib/stores/flights';
import { DidYouBook } from './DidYouBook';

/** "Did you book?" on Alerts, where an app that was ended at the seller starts again. It asks one at a time. */
export function LastSellerVisit() {
  const now = useNow();
  const { toFlight } = useNavigate();
  const visit = useFlights(({ visits }) => visits.find(({ offer }) => departureTime(offer) > now));
  const seeFlight = visit && {
    label: 'See the flight',
    onPress: () => toFlight(visit.offer, { alertId: visit.alertId }),
  };
  return <DidYouBook visit={visit} extraAction={seeFlight} />;
}
