import { useMutation } from '@tanstack/react-query';
import { useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';

/** `unknown` is a list that has never been fetched and cannot be now. It must not pass for an empty one. */
type ListState = 'loading' | 'unknown' | 'empty' | 'filled';

export function useAlertList() {
  const { alerts, deleting, stranded, updatedAt } = useAlerts();
  const isReachable = useDevice((device) => device.isOnline && !device.syncFailure);
  const refresh = useMutation({ mutationFn: sync });

  // A deleted alert keeps its place for as long as the delete can be undone.
  const rows = alerts.flatMap((alert) => {
    const deletion = deleting.find(({ id }) => id === alert.id);
    return deletion?.undoUntil === 0 ? [] : { alert, isDeleted: deletion !== undefined };
  });

  function stateOfList(): ListState {
    if (rows.some(({ isDeleted }) => !isDeleted)) return 'filled';
    const isKnown = updatedAt !== null && stranded.every(({ refusal }) => refusal !== null);
    if (isKnown) return 'empty';
    return isReachable ? 'loading' : 'unknown';
  }

  return {
    rows,
    state: stateOfList(),
    updatedAt,
    isRefreshing: refresh.isPending,
    refresh: () => refresh.mutate(),
  };
}

export type AlertListing = ReturnType<typeof useAlertList>;
