import type { Offer } from '@fpt/core/itineraries';
import { useRouter } from 'expo-router';
import { lackOfRoom } from '@/lib/alerts/room';
import { flightHref, newAlertHref, type FlightOrigin } from '@/lib/links';
import { rememberFlight } from '@/lib/stores/flights';
import { useOpenPaywall } from './useOpenPaywall';

/** The moves that several screens share. */
export function useNavigate() {
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  return {
    /** A reloaded address has nothing behind it. */
    back: () => (router.canGoBack() ? router.back() : router.replace('/')),
    toAlerts: () => router.dismissTo('/'),
    toFlight(offer: Offer, origin: FlightOrigin) {
      rememberFlight(offer);
      router.push(flightHref(offer.id, origin));
    },
    toNewAlert(...draft: Parameters<typeof newAlertHref>) {
      const open = () => router.push(newAlertHref(...draft));
      if (lackOfRoom('toHold')) openPaywall('alerts', open);
      else open();
    },
  };
}
