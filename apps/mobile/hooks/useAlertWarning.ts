import type { Alert } from '@fpt/core/api';
import { alertWarning } from '@/lib/alerts/wording';
import { useAccount } from '@/lib/stores/account';
import { useAlerts } from '@/lib/stores/alerts';

/** Judged as of the last update, so that time spent offline is not taken for missed checks. */
export function useAlertWarning(alert: Alert, now: number): string | null {
  // Under a quota an old price is no sign of a fault.
  const interval = useAccount(({ server }) =>
    server?.has_quota ? undefined : server?.check_interval_minutes,
  );
  const updatedAt = useAlerts((state) => state.updatedAt);
  return alertWarning(alert, interval, updatedAt ?? now, now);
}
