import type { Alert } from '@fpt/core/api';
import { MINUTE_MS } from '@fpt/core/dates';
import { pushes } from '@/lib/device/pushes';
import { useAccount } from '@/lib/stores/account';
import { useAlerts, type StrandedAlert } from '@/lib/stores/alerts';
import { useDrops } from '@/lib/stores/drops';

/** Gives the way to strand an alert with what was pushed of it since the last sync, which only its lost account knew. */
export async function strandingWithPushes(): Promise<(alert: Alert) => StrandedAlert> {
  const { server, user } = useAccount.getState();
  const away = Date.now() - (useAlerts.getState().updatedAt ?? 0);
  const mayHaveBeenPushed = server?.push === 'webhook' && user?.push_token !== null && away > MINUTE_MS;
  // A drop that has ended may be of another trip or budget.
  const ended = useDrops.getState().drops.flatMap(({ id, state }) => (state === 'current' ? [] : id));
  const received = (await pushes.received().catch(() => [])).filter(({ id }) => !ended.includes(id));

  return (alert) => {
    const pushed = received.filter(({ alert_id }) => alert_id === alert.id).map(({ price }) => price);
    const last_notified_price = lowestTold(alert, pushed);
    return { alert: { ...alert, last_notified_price }, refusal: null, mayHaveBeenPushed };
  };
}

/** The alert's last notified price, lowered to any of `prices` that is within its budget. */
export function lowestTold(
  { last_notified_price, max_price }: Alert,
  prices: (number | undefined)[],
): number | null {
  const lowest = Math.min(last_notified_price ?? Infinity, ...prices.map((price) => price ?? Infinity));
  return lowest <= max_price ? lowest : null;
}
