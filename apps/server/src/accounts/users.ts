import { randomUUID } from 'node:crypto';
import type { UserChange } from '@fpt/core/accounts';
import type { Session, User } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import type { Database, DeviceRow, UserRow } from '../db/schema';
import { ApiError } from '../errors';
import { addDevice, changeDevice, endDevices, subscriptionOf, tokenEnded } from './devices';
import { hasPremium, lapseIfDue } from './premium';
import { hashOf, newSecret } from './secrets';

export interface Caller {
  user: UserRow;
  device: DeviceRow;
}

export const newUserRow = (now: number): UserRow => ({
  id: randomUUID(),
  key_hash: null,
  created_at: now,
  home_airport_code: null,
  currency: 'EUR',
  theme_id: 1,
  icon_id: 1,
  animated_bg: 0,
  is_premium: 0,
  premium_expires_at: null,
  granted_until: null,
});

export function registerUser(db: Database, now: number): Promise<Session> {
  return db.transaction().execute(async (trx) => {
    const user = newUserRow(now);
    await trx.insertInto('users').values(user).execute();
    return addDevice(trx, user.id, now);
  });
}

/** Makes the key that signs other devices in, in place of any earlier one. */
export async function renewKey(db: Database, userId: string): Promise<string> {
  const key = newSecret();
  await db
    .updateTable('users')
    .set({ key_hash: hashOf(key) })
    .where('id', '=', userId)
    .execute();
  return key;
}

export function signInWithKey(db: Database, key: string, now: number): Promise<Session> {
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .selectFrom('users')
      .select('id')
      .where('key_hash', '=', hashOf(key))
      .executeTakeFirst();
    if (!user)
      throw new ApiError('unauthorized', 'That key does not work. A newer one may have replaced it.');
    return addDevice(trx, user.id, now);
  });
}

/** The token's device and its user, after any premium lapse that has come due. */
export async function findCaller(db: Database, token: string, now: number): Promise<Caller | undefined> {
  const device = await db
    .selectFrom('devices')
    .selectAll()
    .where('token_hash', '=', hashOf(token))
    .executeTakeFirst();
  const user =
    device && (await db.selectFrom('users').selectAll().where('id', '=', device.user_id).executeTakeFirst());
  if (!device || !user) return undefined;
  return {
    device,
    user: user.is_premium && !hasPremium(user, now) ? await lapseIfDue(db, user.id, now) : user,
  };
}

/** Sets only what `change` names, so two devices never undo each other's choices. */
export function updateCaller(
  db: Database,
  caller: Caller,
  { home_airport_code, currency, theme_id, icon_id, animated_bg, ...ofDevice }: UserChange,
  appOrigin: string | null,
): Promise<Caller> {
  return db.transaction().execute(async (trx) => ({
    device: await changeDevice(trx, caller.device.id, ofDevice, appOrigin),
    user: await trx
      .updateTable('users')
      .set((user) => ({
        home_airport_code,
        currency,
        theme_id,
        icon_id,
        animated_bg: animated_bg === undefined ? user.ref('animated_bg') : Number(animated_bg),
      }))
      .where('id', '=', caller.user.id)
      .returningAll()
      .executeTakeFirstOrThrow(tokenEnded),
  }));
}

/** Everything else that the account holds goes with its row. */
export function deleteUser(db: Database, userId: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    await endDevices(
      trx,
      await trx.selectFrom('devices').selectAll().where('user_id', '=', userId).execute(),
    );
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
}

export const userOf = (row: UserRow, device: DeviceRow): User => ({
  id: row.id,
  created_at: toInstant(row.created_at),
  home_airport_code: row.home_airport_code,
  currency: row.currency,
  theme_id: row.theme_id,
  icon_id: row.icon_id,
  animated_bg: row.animated_bg === 1,
  is_premium: row.is_premium === 1,
  premium_expires_at: row.premium_expires_at === null ? null : toInstant(row.premium_expires_at),
  has_key: row.key_hash !== null,
  device_id: device.id,
  device_name: device.name,
  push_token: device.push_token,
  push_platform: device.push_platform,
  push_subscription: subscriptionOf(device),
});
