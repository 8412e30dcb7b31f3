import type { Kysely } from 'kysely';
import { belongsTo, key, required, unique } from './columns';

export async function createTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('token_hash', 'text', unique)
    .addColumn('created_at', 'bigint', required)
    .addColumn('home_airport_code', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('theme_id', 'integer', required)
    .addColumn('icon_id', 'integer', required)
    .addColumn('animated_bg', 'integer', required)
    .addColumn('is_premium', 'integer', required)
    .addColumn('premium_expires_at', 'bigint')
    .addColumn('push_token', 'text', (column) => column.unique())
    .addColumn('push_platform', 'text')
    .execute();
  await schema
    .createIndex('users_by_premium')
    .on('users')
    .columns(['is_premium', 'premium_expires_at'])
    .execute();

  await schema
    .createTable('alerts')
    // Never reused, so a result for a deleted alert cannot land on a new one.
    .addColumn('seq', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('id', 'text', unique)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('origin_codes', 'text', required)
    .addColumn('dest_codes', 'text', required)
    .addColumn('origin_nearby_km', 'integer')
    .addColumn('dest_nearby_km', 'integer')
    .addColumn('depart_from', 'text', required)
    .addColumn('depart_to', 'text', required)
    .addColumn('return_from', 'text')
    .addColumn('return_to', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('cabin', 'text', required)
    .addColumn('stops', 'text', required)
    .addColumn('max_price', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('paused_reason', 'text')
    .addColumn('created_via', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('watching_since', 'bigint', required)
    .addColumn('expires_at', 'bigint', required)
    .addColumn('trip_version', 'integer', required)
    .addColumn('last_price', 'bigint')
    .addColumn('last_price_approx', 'integer', required)
    .addColumn('last_checked_at', 'bigint')
    .addColumn('asked_at', 'bigint')
    .addColumn('offer_ids', 'text', required)
    .addColumn('offers_kept_until', 'bigint')
    .addColumn('last_notified_price', 'bigint')
    .addColumn('drop_serial', 'integer', required)
    .addColumn('claim_id', 'text')
    .addColumn('claimed_until', 'bigint')
    .execute();
  await schema.createIndex('alerts_by_user').on('alerts').column('user_id').execute();

  await schema
    .createTable('price_points')
    .addColumn('seq', 'integer', (column) => column.primaryKey())
    .addColumn('alert_seq', 'integer', belongsTo('alerts.seq'))
    .addColumn('checked_at', 'bigint', required)
    .addColumn('price', 'bigint', required)
    .addColumn('offer_id', 'text', required)
    .execute();
  await schema.createIndex('price_points_by_alert').on('price_points').column('alert_seq').execute();

  await schema
    .createTable('offers')
    .addColumn('id', 'text', key)
    .addColumn('fetched_at', 'bigint', required)
    .addColumn('departs_at', 'bigint', required)
    .addColumn('keep_until', 'bigint', required)
    .addColumn('booking_url', 'text')
    .addColumn('facts', 'text', required)
    .execute();

  await schema
    .createTable('notifications')
    .addColumn('id', 'text', key)
    .addColumn('user_id', 'text', belongsTo('users.id'))
    .addColumn('alert_id', 'text', required)
    .addColumn('offer_id', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .addColumn('pushed', 'integer', required)
    .execute();
  await schema
    .createIndex('notifications_by_user')
    .on('notifications')
    .columns(['user_id', 'created_at'])
    .execute();

  await schema
    .createTable('event_counts')
    .addColumn('day', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('screen', 'text', required)
    .addColumn('count', 'bigint', required)
    .addPrimaryKeyConstraint('event_counts_key', ['day', 'name', 'screen'])
    .execute();

  await schema
    .createTable('sample_changes')
    .addColumn('itinerary', 'text', key)
    .addColumn('change', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await schema
    .createTable('server_state')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
}
