import { FREE_ALERT_LIMIT, RUNNING_STATUSES } from '@fpt/core/alerts';
import { alertsOfUser } from '../alerts/queries';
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

export const sellDemoPremium = (db: Database, userId: string, until: number): Promise<UserRow> =>
  makePremium(db, userId, until).executeTakeFirstOrThrow();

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
    const running = await alertsOfUser(trx, userId)
      .select('seq')
      .where('status', 'in', RUNNING_STATUSES)
      .where('expires_at', '>', now)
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

export async function lapseAllDue(db: Database, now: number): Promise<void> {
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
