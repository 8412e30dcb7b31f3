import { pickTrip, type Trip } from '@fpt/core/trips';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api/endpoints';
import { useIsOnline } from '@/lib/stores/device';
import { useFlights } from '@/lib/stores/flights';
import { tripErrors } from '@/lib/trips/form';
import type { GuideState } from '@/lib/trips/guide';
import { outdatedOfferIds } from '@/lib/trips/outdatedOffers';
import { useNow } from './useNow';
import { useSettled } from './useSettled';

/** Each look may cost fare calls, so a trip that is still being changed is not asked about. */
const EDITING_PAUSE_MS = 700;

/** What the trip in a form costs. It is idle while the trip is incomplete or the device offline. */
export function usePriceGuide(form: Trip, saved?: Trip): GuideState {
  const trip = pickTrip(form);
  const key = JSON.stringify(trip);
  const isSettled = useSettled(key, EDITING_PAUSE_MS) === key;
  const isOnline = useIsOnline();
  const now = useNow();
  const isSound = Object.keys(tripErrors(trip, now, saved)).length === 0;
  const flights = useFlights((state) => state.flights);
  const request = { ...trip, outdated_offer_ids: outdatedOfferIds(flights, trip, now) };
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['price-guide', request],
    queryFn: ({ signal }) => api.priceGuide(request, signal),
    enabled: isOnline && isSound && isSettled,
    gcTime: 0,
  });
  if (data) return { status: 'ready', guide: data };
  if (!isOnline || !isSound) return { status: 'idle' };
  return isError && !isFetching ? { status: 'failed', retry: () => void refetch() } : { status: 'loading' };
}
