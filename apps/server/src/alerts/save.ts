import { randomUUID } from 'node:crypto';
import {
  alertProblems,
  decimalsProblems,
  editEffects,
  MAX_ALERTS_PER_USER,
  whatMakesRoom,
  type AlertChange,
  type newAlertSchema,
  type Room,
} from '@fpt/core/alerts';
import { toMinor } from '@fpt/core/money';
import { whenNew, type Problem, type Trip } from '@fpt/core/trips';
import type * as z from 'zod';
import { hasPremium } from '../accounts/premium';
import type { AlertRow, Database } from '../db/schema';
import { ApiError, refuseProblems } from '../errors';
import { alertsOfUser, requireOwnAlert } from './queries';
import { columnsOf, fieldsOf, NO_PRICE, REARMED, statusOf } from './rows';

export interface Saved {
  alert: AlertRow;
  hasNewTrip: boolean;
}

/** What the fare source has against watching a trip. */
type SourceProblems = (trip: Trip) => Problem[];

async function statusesOf(db: Database, userId: string, now: number) {
  const rows = await alertsOfUser(db, userId).select(['status', 'expires_at']).execute();
  return rows.map((row) => statusOf(row, now));
}

async function requireRoom(db: Database, userId: string, now: number, room: Room) {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
  const remedy = hasPremium(user, now) ? null : whatMakesRoom(room, await statusesOf(db, userId, now));
  if (remedy) throw new ApiError('alert_limit', remedy);
}

export const newAlertRow = (userId: string, request: z.output<typeof newAlertSchema>, now: number) => ({
  ...columnsOf(request),
  ...NO_PRICE,
  ...REARMED,
  last_notified_price: request.already_notified_price
    ? toMinor(request.already_notified_price, request.currency)
    : null,
  id: request.id ?? randomUUID(),
  user_id: userId,
  status:
    request.status === 'active' && request.already_notified_price ? ('triggered' as const) : request.status,
  paused_reason: null,
  created_via: request.created_via,
  created_at: now,
  watching_since: now,
  trip_version: 0,
  drop_serial: 0,
});

export function createAlert(
  db: Database,
  userId: string,
  request: z.output<typeof newAlertSchema>,
  now: number,
  sourceProblems: SourceProblems,
) {
  return db.transaction().execute(async (trx): Promise<Saved> => {
    const earlier =
      request.id &&
      (await trx.selectFrom('alerts').selectAll().where('id', '=', request.id).executeTakeFirst());
    if (earlier) {
      if (earlier.user_id !== userId)
        throw new ApiError('invalid', 'That id cannot be used. Make a new one.', 'id');
      return { alert: earlier, hasNewTrip: false };
    }
    const judgedAt = request.restored ? whenNew(request, now) : now;
    refuseProblems([
      ...alertProblems(request, judgedAt),
      ...decimalsProblems('already_notified_price', request.already_notified_price ?? 0, request.currency),
    ]);
    refuseProblems(sourceProblems(request));
    const row = newAlertRow(userId, request, now);
    if (statusOf(row, now) !== 'expired') await requireRoom(trx, userId, now, 'toHold');
    if ((await statusesOf(trx, userId, now)).length >= MAX_ALERTS_PER_USER) {
      throw new ApiError(
        'alert_limit',
        `An account holds at most ${MAX_ALERTS_PER_USER} alerts. Delete one first.`,
      );
    }
    return {
      alert: await trx.insertInto('alerts').values(row).returningAll().executeTakeFirstOrThrow(),
      hasNewTrip: true,
    };
  });
}

export function editAlert(
  db: Database,
  userId: string,
  id: string,
  change: AlertChange,
  now: number,
  sourceProblems: SourceProblems,
) {
  return db.transaction().execute(async (trx): Promise<Saved> => {
    const row = await requireOwnAlert(trx, userId, id);
    const before = { ...fieldsOf(row), status: statusOf(row, now) };
    const after = { ...before, ...change };
    refuseProblems(alertProblems(after, now, before));
    const { status, rearms, tripChanged, revives, resumes } = editEffects(before, after, change, now);
    if (change.status && status === 'expired') {
      throw new ApiError('invalid', 'This alert has expired. Give it future dates to revive it.', 'status');
    }
    if (tripChanged) refuseProblems(sourceProblems(after));
    if (revives) await requireRoom(trx, userId, now, 'toHold');
    if (resumes) await requireRoom(trx, userId, now, 'toRun');

    if (tripChanged) await trx.deleteFrom('price_points').where('alert_seq', '=', row.seq).execute();
    const alert = await trx
      .updateTable('alerts')
      .set({
        ...columnsOf(after),
        status,
        paused_reason: status === 'paused' ? row.paused_reason : null,
        ...(rearms && { ...REARMED, drop_serial: row.drop_serial + 1 }),
        ...(tripChanged && { ...NO_PRICE, trip_version: row.trip_version + 1 }),
        ...((tripChanged || resumes) && { watching_since: now }),
      })
      .where('seq', '=', row.seq)
      .returningAll()
      .executeTakeFirstOrThrow();
    return { alert, hasNewTrip: tripChanged };
  });
}
