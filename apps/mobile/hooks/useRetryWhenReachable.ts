import type { UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { failedWith } from '@/lib/api/failure';
import { useAlerts } from '@/lib/stores/alerts';

/** Repeats a request that did not reach the server, as soon as the app's poll has. */
export function useRetryWhenReachable({ error, errorUpdatedAt, refetch }: UseQueryResult): void {
  const isDue = useAlerts(
    ({ updatedAt }) => failedWith(error, 'unreachable') && (updatedAt ?? 0) > errorUpdatedAt,
  );
  useFocusEffect(
    useCallback(() => {
      if (isDue) void refetch();
    }, [isDue, refetch]),
  );
}
