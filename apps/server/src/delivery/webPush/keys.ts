import { generateVAPIDKeys } from 'web-push';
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
