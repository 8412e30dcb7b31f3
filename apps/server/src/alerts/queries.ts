import type { AlertDetail } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { toMajor } from '@fpt/core/money';
import type { AlertRow, Database } from '../db/schema';
import { ApiError } from '../errors';
import { loadFares, offerOf } from '../offers/store';
import { historyOf } from './history';
import { alertOf, splitList } from './rows';

export const alertsOfUser = (db: Database, userId: string) =>
  db.selectFrom('alerts').where('user_id', '=', userId).orderBy('seq', 'desc');

export const findOwnAlert = (db: Database, userId: string, id: string): Promise<AlertRow | undefined> =>
  alertsOfUser(db, userId).selectAll().where('id', '=', id.toLowerCase()).executeTakeFirst();

export async function requireOwnAlert(db: Database, userId: string, id: string): Promise<AlertRow> {
  const alert = await findOwnAlert(db, userId, id);
  if (!alert) throw new ApiError('not_found', 'There is no such alert.');
  return alert;
}

export async function detailOf(
  db: Database,
  alert: AlertRow,
  now: number,
): Promise<Omit<AlertDetail, 'freshness'>> {
  const points = await historyOf(db, alert.seq);
  const fares = await loadFares(db, splitList(alert.offer_ids));
  return {
    ...alertOf(alert, now),
    history: points.map((point) => ({
      alert_id: alert.id,
      checked_at: toInstant(point.checked_at),
      price: toMajor(point.price, alert.currency),
      currency: alert.currency,
      offer_id: point.offer_id,
    })),
    offers: fares.filter(({ departsAt }) => departsAt > now).map(offerOf),
  };
}
