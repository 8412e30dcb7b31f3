import type { Offer } from '@fpt/core/itineraries';
import { hasRoomToHold } from '@fpt/core/alerts';
import { useRouter } from 'expo-router';
import { flightHref, newAlertHref, paywallHref, type FlightOrigin } from '@/lib/links';
import { useAccount } from '@/lib/stores/account';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';
import { rememberFlight } from '@/lib/stores/flights';

function hasRoomForAlert(): boolean {
  const statuses = withoutDeleted(useAlerts.getState()).map(({ status }) => status);
  return useAccount.getState().user?.is_premium === true || hasRoomToHold(statuses);
}

/** The moves that several screens share. */
export function useNavigate() {
  const router = useRouter();
  return {
    /** A reloaded address has nothing behind it. */
    back: () => (router.canGoBack() ? router.back() : router.replace('/')),
    toFlight(offer: Offer, origin: FlightOrigin) {
      rememberFlight(offer);
      router.push(flightHref(offer.id, origin));
    },
    toNewAlert: (...draft: Parameters<typeof newAlertHref>) =>
      router.push(hasRoomForAlert() ? newAlertHref(...draft) : paywallHref('alerts')),
  };
}
