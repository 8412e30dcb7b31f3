import type { Alert } from '@fpt/core/api';
import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { refreshDetail } from '@/lib/alerts/actions';
import { useAlerts } from '@/lib/stores/alerts';
import { useIsOnline } from '@/lib/stores/device';
import { markDropsSeen } from '@/lib/stores/drops';
import { useRetryWhenReachable } from './useRetryWhenReachable';

/** An alert's history and offers: from the cache at once, and from the server whenever it has been checked. */
export function useAlertDetail({ id, last_checked_at, last_price }: Alert) {
  const cached = useAlerts((state) => state.details.find((detail) => detail.id === id));
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['alert', id, last_checked_at, last_price],
    queryFn: () => refreshDetail(id),
    enabled: isOnline,
    staleTime: 0,
  });
  useRetryWhenReachable(query);
  // On leaving, so that a new drop stays marked for as long as it is being read.
  useFocusEffect(useCallback(() => () => markDropsSeen(id), [id]));

  return {
    history: cached?.history ?? [],
    offers: cached?.offers ?? [],
    isLoading: query.isFetching,
    error: isOnline ? query.error : null,
    retry: () => void query.refetch(),
  };
}
