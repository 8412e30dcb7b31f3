import type { Offer } from '@fpt/core/itineraries';
import { useRouter } from 'expo-router';
import { hasRoomForAlert } from '@/lib/alerts/room';
import { flightHref, newAlertHref, paywallHref, type FlightOrigin } from '@/lib/links';
import { rememberFlight } from '@/lib/stores/flights';

/** The moves that several screens share. */
export function useNavigate() {
  const router = useRouter();
  return {
    /** A reloaded address has nothing behind it. */
    back: () => (router.canGoBack() ? router.back() : router.replace('/')),
    toAlerts: () => router.dismissTo('/'),
    toFlight(offer: Offer, origin: FlightOrigin) {
      rememberFlight(offer);
      router.push(flightHref(offer.id, origin));
    },
    toNewAlert: (...draft: Parameters<typeof newAlertHref>) =>
      router.push(hasRoomForAlert() ? newAlertHref(...draft) : paywallHref('alerts')),
  };
}
