import { MINUTE_MS } from '@fpt/core/dates';
import { departureTime } from '@fpt/core/itineraries';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { queryClient } from '@/lib/api/queryClient';
import { confirmFare } from '@/lib/handoff/confirm';
import { standingOf } from '@/lib/handoff/standing';
import { pause } from '@/lib/pause';
import { useIsOnline } from '@/lib/stores/device';
import type { CachedFlight } from '@/lib/stores/flights';
import { useNow } from './useNow';
import { useOnReturn } from './useOnReturn';

const CONFIRM_AGAIN_MS = 5 * MINUTE_MS;
/** Stepping from 1 to 4 travellers should cost one fare call, not three. */
const STEPPER_REST_MS = 350;

/** Confirms a flight when it opens, when its party changes and when the traveller comes back to it. */
export function useConfirmation(flight: CachedFlight, alertId: string | undefined) {
  const opened = flight.offer;
  const [now, isOnline] = [useNow(), useIsOnline()];
  const [passengers, setPassengers] = useState(opened.passengers);
  const queryKey = useMemo(
    () => ['confirm', opened.id, alertId, passengers],
    [opened.id, alertId, passengers],
  );
  const canCheck = isOnline && departureTime(flight.latest ?? opened) > now;

  const check = useQuery({
    queryKey,
    enabled: canCheck,
    gcTime: 0,
    staleTime: CONFIRM_AGAIN_MS,
    refetchOnMount: 'always',
    placeholderData: keepPreviousData,
    async queryFn(context) {
      if (passengers !== opened.passengers) {
        const { signal } = context;
        await pause(STEPPER_REST_MS);
        if (signal.aborted) throw new Error('The party changed again.');
      }
      return confirmFare(opened, passengers, alertId);
    },
  });
  useOnReturn(
    useCallback(() => {
      const answeredAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - answeredAt > CONFIRM_AGAIN_MS)
        void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    }, [queryKey]),
  );

  const request = check.isFetching ? 'under way' : check.isError ? 'failed' : 'answered';
  const answers = check.isPlaceholderData ? { earlierAnswer: check.data } : { answer: check.data };
  return {
    standing: standingOf({ flight, passengers, ...answers, request, isOnline, now }),
    now,
    canCheck,
    request,
    setPassengers,
    /** Joins the check under way, or starts one. It gives nothing when the check fails. */
    async confirm() {
      const result = await check.refetch({ cancelRefetch: false });
      return result.isError ? undefined : result.data;
    },
  } as const;
}

export type FareCheck = ReturnType<typeof useConfirmation>;
