import { api } from '@/lib/api/endpoints';
import { ignoring } from '@/lib/api/failure';
import { useAlerts } from '@/lib/stores/alerts';

/** Sends the deletes that can no longer be undone. */
export async function sendDeletes(): Promise<void> {
  for (const { id, undoUntil } of useAlerts.getState().deleting) {
    if (undoUntil > 0) continue;
    await api.deleteAlert(id).catch(ignoring('not_found'));
    useAlerts.setState(({ alerts, deleting, stranded }) => ({
      alerts: alerts.filter((alert) => alert.id !== id),
      deleting: deleting.filter((entry) => entry.id !== id),
      stranded: stranded.filter(({ alert }) => alert.id !== id),
    }));
  }
}
