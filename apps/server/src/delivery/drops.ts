/** How a stored drop stands against its alert as it is now, and what telling it means. */
import { dropMessage, isRunning, notifiesAt } from '@fpt/core/alerts';
import type { DropState, ToldDrop } from '@fpt/core/api';
import { toMajor } from '@fpt/core/money';
import { splitList, statusOf } from '../alerts/rows';
import { updateAlerts } from '../db/bulk';
import type { AlertRow, Database, DropRow } from '../db/schema';
import { readState } from '../db/serverState';
import { loadFares, offerOf, pinOffers } from '../offers/store';

export const ALERT_COLUMNS = [
  'seq',
  'id',
  'user_id',
  'status',
  'expires_at',
  'currency',
  'max_price',
  'last_price',
  'last_checked_at',
  'last_notified_price',
  'offer_ids',
  'drop_serial',
] as const;
export type DropAlert = Pick<AlertRow, (typeof ALERT_COLUMNS)[number]>;

const bestOfferId = (alert: DropAlert) => splitList(alert.offer_ids).slice(0, 1);

export const seqsOf = (rows: readonly { seq: number }[]): number[] => rows.map(({ seq }) => seq);

export async function loadAlertsOf(db: Database, drops: readonly Pick<DropRow, 'alert_seq'>[]) {
  const seqs = drops.flatMap(({ alert_seq }) => alert_seq ?? []);
  const alerts = await db.selectFrom('alerts').select(ALERT_COLUMNS).where('seq', 'in', seqs).execute();
  return new Map<number | null, DropAlert>(alerts.map((alert) => [alert.seq, alert]));
}

/**
 * Derived, so that whatever pauses, edits, expires or deletes an alert also silences its drop. It does not look at
 * what was delivered, since a push can arrive, and ask, at the very moment when that is being recorded.
 */
export function stateOf(
  drop: Pick<DropRow, 'ended' | 'drop_serial'>,
  alert: DropAlert | undefined,
  now: number,
): DropState {
  if (drop.ended) return drop.ended;
  if (alert?.drop_serial !== drop.drop_serial || !isRunning(statusOf(alert, now))) return 'over';
  return alert.last_price !== null && alert.last_price <= alert.max_price ? 'current' : 'over';
}

/** An untold drop must still be one that notifies. Once one device is told, the others are owed it while it is current. */
export const isWorthTelling = (
  drop: Pick<DropRow, 'ended' | 'drop_serial' | 'delivered'>,
  alert: DropAlert,
  now: number,
): boolean =>
  stateOf(drop, alert, now) === 'current' && (drop.delivered === 1 || notifiesAt(alert, alert.last_price));

/** A message about each alert's best fare as it is now, by the alert's seq. That offer is then kept for the tap. */
export async function wordBestFares(
  trx: Database,
  alerts: readonly DropAlert[],
): Promise<Map<number, Omit<ToldDrop, 'id'>>> {
  const messages = new Map<number, Omit<ToldDrop, 'id'>>();
  if (alerts.length === 0) return messages;
  const ids = [...new Set(alerts.flatMap(bestOfferId))];
  const offers = new Map((await loadFares(trx, ids)).map(offerOf).map((offer) => [offer.id, offer]));
  const isSample = (await readState(trx, 'fare_source')) === 'sample';
  await pinOffers(trx, ids);
  for (const alert of alerts) {
    const offer = offers.get(bestOfferId(alert)[0]!);
    if (!offer) continue;
    messages.set(alert.seq, {
      ...dropMessage(offer, toMajor(alert.max_price, alert.currency), isSample),
      alert_id: alert.id,
      offer_id: offer.id,
      price: toMajor(alert.last_price!, alert.currency),
      currency: alert.currency,
    });
  }
  return messages;
}

/** A drop, with what to say of it now and the price, in minor units, that this names. */
export interface Telling {
  drop: DropRow;
  message: ToldDrop;
  price: number;
}

/** What to say now of each drop that is worth telling, by the drop's seq. A retry never names a price that has moved. */
export async function tellingsOf(
  trx: Database,
  drops: readonly DropRow[],
  now: number,
  oldestPriceAt = -Infinity,
): Promise<Map<number, Telling>> {
  const alerts = await loadAlertsOf(trx, drops);
  const current = drops.flatMap((drop) => {
    const alert = alerts.get(drop.alert_seq);
    if (!alert || !isWorthTelling(drop, alert, now) || alert.last_checked_at! < oldestPriceAt) return [];
    const hasMoved = bestOfferId(alert)[0] !== drop.offer_id;
    // A fare that the alert fell back on must be fetched again before it can be news.
    const isRemembered = hasMoved && !drop.delivered && alert.last_checked_at! < drop.created_at;
    return isRemembered ? [] : { drop, alert, hasMoved };
  });
  const reworded = await wordBestFares(
    trx,
    current.flatMap(({ alert, hasMoved }) => (hasMoved ? alert : [])),
  );
  const tellings = new Map<number, Telling>();
  for (const { drop, alert, hasMoved } of current) {
    const { id, title, body, alert_id, offer_id } = drop;
    const { currency } = alert;
    const price = alert.last_price!;
    const asFound = { title, body, alert_id, offer_id, price: toMajor(price, currency), currency };
    const words = hasMoved ? reworded.get(alert.seq) : asFound;
    if (words) tellings.set(drop.seq, { drop, price, message: { id, ...words } });
  }
  return tellings;
}

/** Sets `last_notified_price`, unless the alert has been re-armed since its drop was found. */
export async function markDelivered(trx: Database, tellings: readonly Telling[]): Promise<void> {
  if (tellings.length === 0) return;
  const drops = tellings.map(({ drop }) => drop);
  await trx.updateTable('drops').set({ delivered: 1 }).where('seq', 'in', seqsOf(drops)).execute();
  const alerts = await loadAlertsOf(trx, drops);
  const changed = new Set<DropAlert>();
  for (const { drop, price } of tellings) {
    const alert = alerts.get(drop.alert_seq);
    if (alert?.drop_serial !== drop.drop_serial) continue;
    alert.last_notified_price = Math.min(price, alert.last_notified_price ?? price);
    if (isRunning(alert.status)) alert.status = 'triggered';
    changed.add(alert);
  }
  await updateAlerts(trx, [...changed], ['status', 'last_notified_price']);
}

/** Ends drops for good, and with them the pushes that still wait. */
export async function endDrops(
  trx: Database,
  seqs: number[],
  ended: NonNullable<DropRow['ended']>,
): Promise<void> {
  if (seqs.length === 0) return;
  await trx.updateTable('drops').set({ ended }).where('seq', 'in', seqs).where('ended', 'is', null).execute();
  await trx
    .updateTable('deliveries')
    .set({ state: 'listed', due_at: null })
    .where('drop_seq', 'in', seqs)
    .where('state', '=', 'waiting')
    .execute();
}
