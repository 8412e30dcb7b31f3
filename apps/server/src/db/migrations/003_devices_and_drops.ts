import { hash } from 'node:crypto';
import { dropMessage } from '@fpt/core/alerts';
import type { Offer } from '@fpt/core/itineraries';
import { toMajor, toMinor, type Currency } from '@fpt/core/money';
import { sql, type Kysely } from 'kysely';
import { belongsTo, key, required, unique } from './columns';

type Db = Kysely<unknown>;

/** Each account's one token becomes its first device. SQLite cannot drop a unique column, so `users` is rebuilt. */
async function moveTokensToDevices(db: Db) {
  const { schema } = db;
  await schema
    .createTable('devices')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('token_hash', 'text', unique)
    .addColumn('name', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('last_seen_at', 'bigint', required)
    .addColumn('push_token', 'text', (column) => column.unique())
    .addColumn('push_platform', 'text')
    .addColumn('push_endpoint', 'text', (column) => column.unique())
    .addColumn('push_p256dh', 'text')
    .addColumn('push_auth', 'text')
    .addColumn('app_origin', 'text')
    .execute();
  await schema.createIndex('devices_by_user').on('devices').column('user_id').execute();
  await sql`
    insert into devices (id, user_id, token_hash, created_at, last_seen_at, push_token, push_platform)
    select id, id, token_hash, created_at, created_at, push_token, push_platform from users`.execute(db);
  await schema.createTable('ended_tokens').addColumn('token_hash', 'text', key).execute();

  await schema
    .createTable('new_users')
    .addColumn('id', 'text', key)
    .addColumn('created_at', 'bigint', required)
    .addColumn('home_airport_code', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('theme_id', 'integer', required)
    .addColumn('icon_id', 'integer', required)
    .addColumn('animated_bg', 'integer', required)
    .addColumn('is_premium', 'integer', required)
    .addColumn('premium_expires_at', 'bigint')
    .addColumn('granted_until', 'bigint')
    .addColumn('key_hash', 'text', (column) => column.unique())
    .execute();
  await sql`
    insert into new_users
    select id, created_at, home_airport_code, currency, theme_id, icon_id, animated_bg, is_premium,
      premium_expires_at, granted_until, null
    from users`.execute(db);
  await schema.dropTable('users').execute();
  await schema.alterTable('new_users').renameTo('users').execute();
  await schema
    .createIndex('users_by_premium')
    .on('users')
    .columns(['is_premium', 'premium_expires_at'])
    .execute();
}

async function createDropTables({ schema }: Db) {
  await schema
    .createTable('drops')
    .addColumn('seq', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('id', 'text', unique)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('alert_id', 'text', required)
    .addColumn('alert_seq', 'integer', (column) => column.references('alerts.seq').onDelete('set null'))
    .addColumn('drop_serial', 'integer', required)
    .addColumn('offer_id', 'text', required)
    .addColumn('price', 'bigint')
    .addColumn('currency', 'text')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('delivered', 'integer', required)
    .addColumn('ended', 'text')
    .execute();
  await schema.createIndex('drops_by_user').on('drops').column('user_id').execute();
  await schema.createIndex('drops_by_alert').on('drops').columns(['alert_seq', 'ended']).execute();

  await schema
    .createTable('deliveries')
    // Never reused, so the answer to a push for a removed device cannot land on another delivery.
    .addColumn('seq', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('drop_seq', 'integer', belongsTo('drops.seq'))
    .addColumn('device_id', 'text', belongsTo('devices.id'))
    .addColumn('state', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('tried_at', 'bigint')
    .addColumn('due_at', 'bigint')
    .addUniqueConstraint('deliveries_by_drop', ['drop_seq', 'device_id'])
    .execute();
  await schema.createIndex('deliveries_by_device').on('deliveries').column('device_id').execute();
  await schema
    .createIndex('deliveries_due')
    .on('deliveries')
    .column('due_at')
    .where('due_at', 'is not', null)
    .execute();
}

/** Notifications were written on delivery, so each becomes a delivered drop. */
async function moveNotifications(db: Db) {
  await sql`
    insert into drops (id, user_id, alert_id, alert_seq, drop_serial, offer_id, title, body, created_at, delivered, ended)
    select n.id, n.user_id, n.alert_id, a.seq, coalesce(a.drop_serial, 0), n.offer_id, n.title, n.body, n.created_at, 1,
      case
        when row_number() over (partition by n.user_id, n.alert_id order by n.created_at desc, n.rowid desc) > 1
          then 'replaced'
        when a.last_notified_price is null then 'over'
      end
    from notifications n left join alerts a on a.id = n.alert_id and a.user_id = n.user_id
    order by n.created_at, n.rowid`.execute(db);
  await sql`
    insert into deliveries (drop_seq, device_id, state, attempts)
    select drops.seq, drops.user_id, case when n.pushed then 'pushed' else 'listed' end, 0
    from drops join notifications n on n.id = drops.id`.execute(db);

  const { rows } = await sql<{ seq: number; price: number; currency: Currency }>`
    select drops.seq, facts ->> 'price' as price, facts ->> 'currency' as currency
    from drops join offers on offers.id = drops.offer_id`.execute(db);
  for (const { seq, price, currency } of rows) {
    await sql`
      update drops set price = ${toMinor(price, currency)}, currency = ${currency} where seq = ${seq}`.execute(
      db,
    );
  }
  await db.schema.dropTable('notifications').execute();
}

interface UntoldAlert {
  seq: number;
  id: string;
  user_id: string;
  drop_serial: number;
  max_price: number;
  last_price: number;
  currency: Currency;
  last_checked_at: number;
  offer_id: string;
  facts: string;
  source: string | null;
}

/** A drop that was not yet told was implied by its alert's prices. It keeps the id that a relay may have seen. */
async function queueUntoldDrops(db: Db) {
  const { rows } = await sql<UntoldAlert>`
    select a.seq, a.id, user_id, drop_serial, max_price, last_price, currency, last_checked_at,
      o.id as offer_id, facts, (select value ->> '$' from server_state where name = 'fare_source') as source
    from alerts a join offers o on o.id = substr(offer_ids, 1, instr(offer_ids || ',', ',') - 1)
    where status in ('active', 'triggered') and last_price <= max_price
      and (last_notified_price is null or last_price <= last_notified_price * 99 / 100)`.execute(db);
  for (const alert of rows) {
    const id = hash('sha256', `${alert.id} ${alert.seq} ${alert.drop_serial} ${alert.last_price}`).slice(
      0,
      32,
    );
    const budget = toMajor(alert.max_price, alert.currency);
    const { title, body } = dropMessage(JSON.parse(alert.facts) as Offer, budget, alert.source === 'sample');
    await sql`update drops set ended = 'replaced' where alert_seq = ${alert.seq} and ended is null`.execute(
      db,
    );
    await sql`
      insert into drops (id, user_id, alert_id, alert_seq, drop_serial, offer_id, price, currency, title, body, created_at, delivered)
      values (${id}, ${alert.user_id}, ${alert.id}, ${alert.seq}, ${alert.drop_serial}, ${alert.offer_id},
        ${alert.last_price}, ${alert.currency}, ${title}, ${body}, ${alert.last_checked_at}, 0)
      on conflict do nothing`.execute(db);
  }
  await sql`
    insert into deliveries (drop_seq, device_id, state, attempts, due_at)
    select seq, user_id, 'waiting', 0, created_at from drops where delivered = 0`.execute(db);
  await sql`
    update offers set keep_until = max(keep_until, departs_at)
    where id in (select offer_id from drops where delivered = 0)`.execute(db);
}

export async function addDevicesAndDrops(db: Db) {
  await moveTokensToDevices(db);
  await createDropTables(db);
  await moveNotifications(db);
  await queueUntoldDrops(db);
  for (const column of ['claim_id', 'claimed_until'])
    await db.schema.alterTable('alerts').dropColumn(column).execute();
  await sql`
    update server_state set value = json_set(value, '$.report.drops_listed', 0) where name = 'last_cycle'`.execute(
    db,
  );
}
