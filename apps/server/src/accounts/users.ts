import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { UserChange } from '@fpt/core/accounts';
import type { Session, User } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { hasPremium, lapseIfDue } from './premium';
import type { Database, UserRow } from '../db/schema';

// The token is 256 random bits, so a fast hash is enough.
const hashOf = (token: string) => hash('sha256', token);

export const newUserRow = (token: string, now: number): UserRow => ({
  id: randomUUID(),
  token_hash: hashOf(token),
  created_at: now,
  home_airport_code: null,
  currency: 'EUR',
  theme_id: 1,
  icon_id: 1,
  animated_bg: 0,
  is_premium: 0,
  premium_expires_at: null,
  granted_until: null,
  push_token: null,
  push_platform: null,
});

export async function registerUser(db: Database, now: number): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  const user = newUserRow(token, now);
  await db.insertInto('users').values(user).execute();
  return { token, user_id: user.id };
}

/** The token's user, after any premium lapse that has come due. */
export async function findUserByToken(
  db: Database,
  token: string,
  now: number,
): Promise<UserRow | undefined> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  return user?.is_premium && !hasPremium(user, now) ? lapseIfDue(db, user.id, now) : user;
}

export function updateUser(
  db: Database,
  id: string,
  { animated_bg, ...change }: UserChange,
): Promise<UserRow> {
  return db.transaction().execute(async (trx) => {
    if (change.push_token) {
      // A phone's token follows whoever last signed in on it.
      await trx
        .updateTable('users')
        .set({ push_token: null, push_platform: null })
        .where('push_token', '=', change.push_token)
        .where('id', '!=', id)
        .execute();
    }
    return trx
      .updateTable('users')
      .set((user) => ({
        ...change,
        animated_bg: animated_bg === undefined ? user.ref('animated_bg') : Number(animated_bg),
      }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export const userOf = (row: UserRow): User => ({
  id: row.id,
  created_at: toInstant(row.created_at),
  home_airport_code: row.home_airport_code,
  currency: row.currency,
  theme_id: row.theme_id,
  icon_id: row.icon_id,
  animated_bg: row.animated_bg === 1,
  is_premium: row.is_premium === 1,
  premium_expires_at: row.premium_expires_at === null ? null : toInstant(row.premium_expires_at),
  push_token: row.push_token,
  push_platform: row.push_platform,
});
