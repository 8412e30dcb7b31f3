import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { useIsOnline } from '@/lib/stores/device';

interface Props {
  query: UseQueryResult;
  offlineText: string;
  /** Shown until the first prices come. */
  loading: ReactNode;
}

/** Why a screen has no fresh prices: offline, still loading or failed. Otherwise nothing. */
export function PriceStatus({ query, offlineText, loading }: Props) {
  if (!useIsOnline()) return <OfflineNotice text={offlineText} />;
  if (query.isLoading) return loading;
  return <FailureNotice error={query.error} onRetry={() => void query.refetch()} />;
}
