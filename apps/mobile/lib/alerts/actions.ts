import { isSameTrip, type AlertChange, type AlertFields, type CreatedVia } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { failedWith } from '@/lib/api/failure';
import { currentSession } from '@/lib/api/session';
import { pause } from '@/lib/pause';
import { currentIdOf, endUndo, findAlert, receiveAlert, receiveDetail, useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sendDeletes } from '@/lib/sync/deletes';
import { poll } from '@/lib/sync/poll';
import { restoreAlert } from '@/lib/sync/restore';
import { sync } from '@/lib/sync/sync';

export const UNDO_MS = 6000;
/** A month of stays takes a slow source some 12 seconds. After these, the price comes with a poll. */
const FIRST_PRICE_WAITS_MS = [200, 500, 1000, 1500, 1500, 2000, 2000, 2000, 2000, 3000, 4000];

/** A request about an alert. If its account was lost, the alert is first saved under the new one. */
async function aboutAlert<Reply>(id: string, request: (currentId: string) => Promise<Reply>): Promise<Reply> {
  const asked = currentIdOf(id);
  const wasStranded = useAlerts.getState().stranded.some(({ alert }) => alert.id === asked);
  try {
    return await request(asked);
  } catch (error) {
    if (!failedWith(error, 'not_found')) throw error;
    const { user_id } = await currentSession();
    if ((findAlert(id)?.user_id ?? user_id) !== user_id) await poll();
    if (!wasStranded && currentIdOf(id) === asked) throw error;
    await restoreAlert(currentIdOf(id));
    void sync();
    return request(currentIdOf(id));
  }
}

export async function refreshDetail(id: string): Promise<Alert> {
  const cached = () => findAlert(id);
  const before = cached();
  const detail = await aboutAlert(id, api.alert);
  // A change that ended meanwhile is newer than this answer.
  if (JSON.stringify(cached()) !== JSON.stringify(before)) return refreshDetail(id);
  receiveDetail(detail);
  return detail;
}

/** The server fetches a new trip's first price in the background. This brings it to the card soon after. */
async function awaitFirstPrice(saved: Alert) {
  let alert = saved;
  for (const wait of FIRST_PRICE_WAITS_MS) {
    if (alert.last_checked_at !== null) return;
    await pause(wait);
    alert = await refreshDetail(alert.id);
  }
}

async function save(request: () => Promise<Alert>): Promise<Alert> {
  // An alert that looks deleted must not take up room.
  endUndo(Infinity);
  await sendDeletes();
  const alert = await request();
  receiveAlert(alert);
  // Any failure here is the next sync's to report.
  awaitFirstPrice(alert).catch(() => {});
  return alert;
}

export async function changeAlert(id: string, change: AlertChange): Promise<Alert> {
  if (change.status === 'paused') useDevice.setState(({ pausing }) => ({ pausing: [...pausing, id] }));
  try {
    return await save(() => aboutAlert(id, (currentId) => api.changeAlert(currentId, change)));
  } finally {
    useDevice.setState(({ pausing }) => ({ pausing: pausing.filter((other) => other !== id) }));
  }
}

export async function setPaused(id: string, isPaused: boolean): Promise<void> {
  await changeAlert(id, { status: isPaused ? 'paused' : 'active' });
  countEvent(isPaused ? 'alert_paused' : 'alert_resumed');
}

/** Repeating it with the same `id` makes no second alert. */
export async function createAlert(id: string, fields: AlertFields, created_via: CreatedVia): Promise<Alert> {
  const alert = await save(() => api.createAlert({ ...fields, id, created_via }));
  // An earlier try may have been stored though its answer was lost, and the form changed since.
  return isSameTrip(alert, fields) && alert.max_price === fields.max_price ? alert : changeAlert(id, fields);
}

export function deleteAlert(id: string): void {
  useAlerts.setState(({ deleting }) => ({
    deleting: [...deleting, { id, undoUntil: Date.now() + UNDO_MS }],
  }));
  setTimeout(sync, UNDO_MS + 50);
  countEvent('alert_deleted');
}

export function undoDelete(id: string): void {
  useAlerts.setState(({ deleting }) => ({
    deleting: deleting.filter((entry) => entry.id !== id || entry.undoUntil === 0),
  }));
  countEvent('alert_delete_undone');
}

export async function simulateDrop(id: string): Promise<void> {
  await api.simulateDrop(id);
  await Promise.all([refreshDetail(id), sync()]);
}
