import { sql, type Kysely } from 'kysely';
import { belongsTo, key, required, unique } from './columns';

/** The tables start empty. An alert keeps its price until the dates of its offers have been seen again. */
export async function addStoredChecks(db: Kysely<unknown>) {
  const { schema } = db;
  await schema.alterTable('alerts').addColumn('ruled_out', 'text').execute();
  await schema.alterTable('alerts').addColumn('status_before_expiry', 'text').execute();
  await schema
    .alterTable('alerts')
    .addColumn('trend', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  await sql`
    update alerts set trend = (
      select group_concat(price, ',' order by seq)
      from (select seq, price from price_points where alert_seq = alerts.seq order by seq desc limit 8)
    ) where seq in (select alert_seq from price_points)`.execute(db);

  const dateKey = ['origin', 'dest', 'terms', 'return_from', 'return_to', 'day'] as const;
  await schema
    .createTable('watched_dates')
    .addColumn('origin', 'text', required)
    .addColumn('dest', 'text', required)
    .addColumn('terms', 'text', required)
    .addColumn('day', 'integer', required)
    .addColumn('return_from', 'integer', required)
    .addColumn('return_to', 'integer', required)
    .addColumn('price', 'bigint')
    .addColumn('approx', 'integer', required)
    .addColumn('offer_ids', 'text', required)
    .addColumn('asked_at', 'bigint', required)
    .addColumn('seen_at', 'bigint')
    .addPrimaryKeyConstraint('watched_dates_key', [...dateKey])
    // The rows lie in the order of their key, so the dates of one call share a page or two.
    .modifyEnd(sql`without rowid`)
    .execute();

  await schema
    .createTable('check_cycles')
    .addColumn('id', 'text', key)
    .addColumn('slot', 'integer', unique)
    .addColumn('is_planned', 'integer', required)
    .addColumn('active_at', 'bigint', required)
    .addColumn('holder', 'text')
    .addColumn('leased_until', 'bigint', required)
    .addColumn('checked', 'integer', required)
    .addColumn('failed', 'integer', required)
    .addColumn('expired', 'integer', required)
    .addColumn('provider_calls', 'integer', required)
    .addColumn('malformed_offers', 'integer', required)
    .execute();

  await schema
    .createTable('check_jobs')
    .addColumn('id', 'integer', (column) => column.primaryKey().autoIncrement())
    .addColumn('cycle_id', 'text', belongsTo('check_cycles.id'))
    .addColumn('holder', 'text')
    .addColumn('leased_until', 'bigint', required)
    .addColumn('fresh_since', 'bigint')
    .addColumn('alerts', 'text', required)
    .execute();
  await schema
    .createIndex('check_jobs_by_holder')
    .on('check_jobs')
    .column('holder')
    .where('holder', 'is not', null)
    .execute();

  await schema
    .createTable('check_calls')
    .addColumn('job_id', 'integer', belongsTo('check_jobs.id'))
    .addColumn('position', 'integer', required)
    .addColumn('call', 'text', required)
    .addColumn('outcome', 'text')
    .addPrimaryKeyConstraint('check_calls_key', ['job_id', 'position'])
    .execute();

  await schema
    .createTable('check_shares')
    .addColumn('user_id', 'text', (column) => belongsTo('users.id')(column).primaryKey())
    .addColumn('day', 'integer', required)
    .addColumn('calls', 'integer', required)
    .execute();
}
