import { randomUUID } from 'node:crypto';
import { MAX_DEVICES_PER_USER, type UserChange, type WebPushSubscription } from '@fpt/core/accounts';
import type { Session } from '@fpt/core/api';
import { HOUR_MS } from '@fpt/core/dates';
import type { Database, DeviceRow } from '../db/schema';
import { ApiError } from '../errors';
import { hashOf, newSecret } from './secrets';

const NO_PUSH_TOKEN = { push_token: null, push_platform: null };
const NO_SUBSCRIPTION = { push_endpoint: null, push_p256dh: null, push_auth: null, app_origin: null };

export const tokenEnded = () =>
  new ApiError('account_deleted', 'This account was deleted, or this device was removed from it.');

/** The device that made an account has the account's id. */
export const newDeviceRow = (userId: string, token: string, now: number, id = userId): DeviceRow => ({
  id,
  user_id: userId,
  token_hash: hashOf(token),
  name: null,
  created_at: now,
  last_seen_at: now,
  ...NO_PUSH_TOKEN,
  ...NO_SUBSCRIPTION,
});

/** Most recently seen first. */
export const devicesOf = (db: Database, userId: string): Promise<DeviceRow[]> =>
  db
    .selectFrom('devices')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('last_seen_at', 'desc')
    .execute();

export async function endDevices(trx: Database, devices: readonly DeviceRow[]): Promise<void> {
  for (const { id, token_hash } of devices) {
    await trx.insertInto('ended_tokens').values({ token_hash }).execute();
    await trx.deleteFrom('devices').where('id', '=', id).execute();
  }
}

export const hasEnded = async (db: Database, token: string): Promise<boolean> =>
  (await db.selectFrom('ended_tokens').selectAll().where('token_hash', '=', hashOf(token)).execute()).length >
  0;

/** A full account gives up the device unseen for longest: to refuse would lock out whoever has only the key. */
export async function addDevice(trx: Database, userId: string, now: number): Promise<Session> {
  const others = await devicesOf(trx, userId);
  await endDevices(trx, others.slice(MAX_DEVICES_PER_USER - 1));
  const token = newSecret();
  await trx
    .insertInto('devices')
    .values(newDeviceRow(userId, token, now, others.length > 0 ? randomUUID() : userId))
    .execute();
  return { token, user_id: userId };
}

export function removeDevice(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const devices = await devicesOf(trx, userId);
    const device = devices.find((each) => each.id === id.toLowerCase());
    if (!device) throw new ApiError('not_found', 'There is no such device.');
    if (devices.length === 1)
      throw new ApiError('invalid', "This is the account's only device. Delete the account instead.");
    await endDevices(trx, [device]);
  });
}

/** At most once an hour, so that polling stays a read. */
export async function markSeen(db: Database, device: DeviceRow, now: number): Promise<void> {
  if (Math.abs(now - device.last_seen_at) < HOUR_MS) return;
  await db.updateTable('devices').set({ last_seen_at: now }).where('id', '=', device.id).execute();
}

export const forgetPushToken = (db: Database, token: string) =>
  db.updateTable('devices').set(NO_PUSH_TOKEN).where('push_token', '=', token);

export const forgetSubscription = (db: Database, endpoint: string) =>
  db.updateTable('devices').set(NO_SUBSCRIPTION).where('push_endpoint', '=', endpoint);

type DeviceChange = Pick<UserChange, 'device_name' | 'push_token' | 'push_platform' | 'push_subscription'>;

export async function changeDevice(
  trx: Database,
  id: string,
  { device_name, push_token, push_platform, push_subscription: subscription }: DeviceChange,
  appOrigin: string | null,
): Promise<DeviceRow> {
  // A phone's or a browser's push address follows whoever last signed in on it.
  if (push_token) await forgetPushToken(trx, push_token).where('id', '!=', id).execute();
  if (subscription) await forgetSubscription(trx, subscription.endpoint).execute();
  return trx
    .updateTable('devices')
    .set((device) => ({
      name: device_name === undefined ? device.ref('name') : device_name,
      push_token,
      push_platform,
      ...(subscription === null && NO_SUBSCRIPTION),
      ...(subscription && {
        push_endpoint: subscription.endpoint,
        push_p256dh: subscription.keys.p256dh,
        push_auth: subscription.keys.auth,
        app_origin: appOrigin,
      }),
    }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(tokenEnded);
}

export const subscriptionOf = (device: DeviceRow): WebPushSubscription | null =>
  device.push_endpoint === null
    ? null
    : { endpoint: device.push_endpoint, keys: { p256dh: device.push_p256dh!, auth: device.push_auth! } };
