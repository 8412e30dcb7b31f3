import { PLAN_DAYS, type PlanId } from '@fpt/core/accounts';
import { FREE_ALERT_LIMIT, RUNNING_STATUSES } from '@fpt/core/alerts';
import { DAY_MS } from '@fpt/core/dates';
import { pages } from '../db/bulk';
import type { Database, UserRow } from '../db/schema';

export const hasPremium = (user: UserRow, now: number): boolean =>
  user.is_premium === 1 && (user.premium_expires_at ?? 0) > now;

const makePremium = (db: Database, userId: string, until: number) =>
  db
    .updateTable('users')
    .set({ is_premium: 1, premium_expires_at: until })
    .where('id', '=', userId)
    .returningAll();

/** The operator's word, which also holds with real fares. */
export const setPremium = (db: Database, userId: string, until: number): Promise<UserRow | undefined> =>
  makePremium(db, userId, until).set({ granted_until: until }).executeTakeFirst();

/** Undoes a lapse. Alerts that the user paused stay paused. */
const resumeLapsedAlerts = (db: Database, userId: string, now: number) =>
  db
    .updateTable('alerts')
    .set({ status: 'active', paused_reason: null, watching_since: now })
    .where('user_id', '=', userId)
    .where('paused_reason', '=', 'premium_lapsed')
    .execute();

export const givePremium = (
  db: Database,
  userId: string,
  until: number,
  now: number,
): Promise<UserRow | undefined> =>
  db.transaction().execute(async (trx) => {
    await resumeLapsedAlerts(trx, userId, now);
    return setPremium(trx, userId, until);
  });

/** Adds the plan's days to what is left. A `purchase_id` that was seen before adds nothing. */
export function sellDemoPremium(
  db: Database,
  userId: string,
  { plan_id, purchase_id }: { plan_id: PlanId; purchase_id?: string },
  now: number,
): Promise<UserRow> {
  return db.transaction().execute(async (trx) => {
    const user = await trx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    if (purchase_id !== undefined) {
      const recorded = await trx
        .insertInto('purchases')
        .values({ user_id: userId, id: purchase_id })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!recorded) return user;
    }
    await resumeLapsedAlerts(trx, userId, now);
    const start = hasPremium(user, now) ? user.premium_expires_at! : now;
    return makePremium(trx, userId, start + PLAN_DAYS[plan_id] * DAY_MS).executeTakeFirstOrThrow();
  });
}

/** Leaves each user what the operator granted. Those left with nothing lapse in the usual way. */
export async function withdrawDemoPremium(db: Database, now: number): Promise<void> {
  await db
    .updateTable('users')
    .set((user) => ({ premium_expires_at: user.fn.coalesce('granted_until', user.val(now)) }))
    .where('is_premium', '=', 1)
    .execute();
}

/** Ends premium if its time is up: the newest running alerts that the free plan has room for keep running. */
export function lapseIfDue(db: Database, userId: string, now: number): Promise<UserRow> {
  return db.transaction().execute(async (trx) => {
    const user = await trx.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    if (user.is_premium === 0 || hasPremium(user, now)) return user;
    const running = await trx
      .selectFrom('alerts')
      .select('seq')
      .where('user_id', '=', userId)
      .where('status', 'in', RUNNING_STATUSES)
      .where('expires_at', '>', now)
      .orderBy('seq', 'desc')
      .execute();
    const surplus = running.slice(FREE_ALERT_LIMIT).map(({ seq }) => seq);
    if (surplus.length > 0) {
      await trx
        .updateTable('alerts')
        .set({ status: 'paused', paused_reason: 'premium_lapsed' })
        .where('seq', 'in', surplus)
        .execute();
    }
    await trx.updateTable('users').set({ is_premium: 0, animated_bg: 0 }).where('id', '=', userId).execute();
    return { ...user, is_premium: 0, animated_bg: 0 };
  });
}

export async function endPremium(db: Database, userId: string, now: number): Promise<UserRow | undefined> {
  return (await setPremium(db, userId, now)) && lapseIfDue(db, userId, now);
}

/** Premium that lapsed and still has time left was ended by a clock that ran ahead. */
function undoEarlyLapses(db: Database, now: number): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const users = await trx
      .updateTable('users')
      .set({ is_premium: 1 })
      .where('is_premium', '=', 0)
      .where('premium_expires_at', '>', now)
      .returning('id')
      .execute();
    for (const { id } of users) await resumeLapsedAlerts(trx, id, now);
  });
}

export async function lapseAllDue(db: Database, now: number): Promise<void> {
  await undoEarlyLapses(db, now);
  // Each lapse takes its user out of this query, so the first page is always the next.
  const due = pages(() =>
    db
      .selectFrom('users')
      .select('id')
      .where('is_premium', '=', 1)
      .where('premium_expires_at', '<=', now)
      .limit(10)
      .execute(),
  );
  for await (const users of due) for (const { id } of users) await lapseIfDue(db, id, now);
}
