import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/lib/api/endpoints';
import { useIsOnline } from '@/lib/stores/device';
import { markDropsSeen } from '@/lib/stores/drops';
import { rememberFlight, useCachedFlight } from '@/lib/stores/flights';

/** A flight from the cache, fetched only when it is not there. */
export function useFlight(offerId: string, alertId: string | undefined) {
  const flight = useCachedFlight(offerId);
  const isOnline = useIsOnline();
  const load = useQuery({
    // A change of connection is a reason to try again.
    queryKey: ['offer', offerId, isOnline],
    enabled: !flight,
    gcTime: 0,
    async queryFn() {
      const offer = await api.offer(offerId);
      rememberFlight(offer);
      return offer;
    },
  });
  useEffect(() => {
    if (alertId) markDropsSeen(alertId);
  }, [alertId]);
  return { flight, failure: load.isFetching ? null : load.error, retry: () => void load.refetch() };
}
