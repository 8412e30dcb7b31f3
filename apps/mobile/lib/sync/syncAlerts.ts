import { expiryOf, isRunning } from '@fpt/core/alerts';
import { laterDay } from '@fpt/core/dates';
import { pickTrip, todayAt } from '@fpt/core/trips';
import type { Alert } from '@fpt/core/api';
import { api } from '@/lib/api/endpoints';
import { failedWith, toFailure } from '@/lib/api/failure';
import { currentSession } from '@/lib/api/session';
import { forgetStranded, receiveAlert, receiveAlerts, useAlerts } from '@/lib/stores/alerts';

/** Sends the deletes that can no longer be undone. */
export async function sendDeletes(): Promise<void> {
  for (const { id, undoUntil } of useAlerts.getState().deleting) {
    if (undoUntil > 0) continue;
    await api.deleteAlert(id).catch((error: unknown) => {
      if (!failedWith(error, 'not_found')) throw error;
    });
    useAlerts.setState(({ alerts, deleting }) => ({
      alerts: alerts.filter((alert) => alert.id !== id),
      deleting: deleting.filter((entry) => entry.id !== id),
    }));
  }
}

/** The alert's fields, moved off any days that have passed. */
export function fieldsFromToday(alert: Alert) {
  const depart_from = laterDay(alert.depart_from, todayAt(alert.origin_codes[0], Date.now()));
  const return_from = alert.return_from && laterDay(alert.return_from, depart_from);
  return { ...pickTrip(alert), max_price: alert.max_price, depart_from, return_from };
}

/** Saves the alerts of a lost account under the new one: running ones first, since room may run out. */
async function restoreStranded() {
  const waiting = useAlerts
    .getState()
    .stranded.flatMap(({ alert, refusal }) => (refusal === null ? [alert] : []));
  waiting.reverse().sort((a, b) => Number(isRunning(b.status)) - Number(isRunning(a.status)));
  for (const alert of waiting) {
    const { id, created_via, last_notified_price: already_notified_price } = alert;
    try {
      const status = alert.status === 'paused' ? 'paused' : 'active';
      receiveAlert(
        await api.createAlert({ ...fieldsFromToday(alert), id, created_via, status, already_notified_price }),
      );
      forgetStranded(id);
    } catch (error) {
      if (!failedWith(error, 'alert_limit', 'invalid')) throw error;
      const refusal = expiryOf(alert) <= Date.now() ? 'Its dates have passed.' : toFailure(error).message;
      useAlerts.setState(({ stranded }) => ({
        stranded: stranded.map((entry) => (entry.alert.id === id ? { alert, refusal } : entry)),
      }));
    }
  }
}

export async function syncAlerts(): Promise<void> {
  await sendDeletes();
  const before = useAlerts.getState().alerts;
  const alerts = await api.alerts();
  const { user_id } = await currentSession();
  // A save that ended meanwhile is newer than this list.
  if (useAlerts.getState().alerts !== before) return syncAlerts();
  receiveAlerts(alerts, user_id);
  await restoreStranded();
}
