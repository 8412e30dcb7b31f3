import { HOUR_MS } from '@fpt/core/dates';
import { generateVAPIDKeys, getVapidHeaders } from 'web-push';
import type { Database } from '../../db/schema';

export type WebPushKeys = ReturnType<typeof generateVAPIDKeys>;

const NAME = 'web_push_keys';

/** Made once and kept with the data, since every browser's subscription is tied to the public key. */
export async function loadWebPushKeys(db: Database): Promise<WebPushKeys> {
  const stored = await db
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', NAME)
    .executeTakeFirst();
  if (stored) return JSON.parse(stored.value) as WebPushKeys;
  // Of two processes that start together, the first to write wins.
  await db
    .insertInto('server_state')
    .values({ name: NAME, value: JSON.stringify(generateVAPIDKeys()) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return loadWebPushKeys(db);
}

/**
 * Gives the header that proves the server to an endpoint's push service. It is good for 12 hours, and is reused for
 * one, since signing takes twice as long as the rest of a push. Push services judge it by the real clock.
 */
export function createSigner(contact: string, { publicKey, privateKey }: WebPushKeys) {
  const byOrigin = new Map<string, { Authorization: string }>();
  let signedAt = 0;
  return (endpoint: string) => {
    if (Math.abs(Date.now() - signedAt) > HOUR_MS) {
      byOrigin.clear();
      signedAt = Date.now();
    }
    const { origin } = new URL(endpoint);
    if (!byOrigin.has(origin))
      byOrigin.set(origin, getVapidHeaders(origin, contact, publicKey, privateKey, 'aes128gcm'));
    return byOrigin.get(origin)!;
  };
}
