/** An account's drops as one of its devices sees them. */
import { MAX_ALERTS_PER_USER } from '@fpt/core/alerts';
import type { DropNotification, DropState, ToldDrop } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { toMajor } from '@fpt/core/money';
import { sql } from 'kysely';
import type { Database, DeviceRow } from '../db/schema';
import { loadAlertsOf, markDelivered, stateOf, tellingsOf } from './drops';

/** Room for one cycle's drops on every alert. */
const MAX_LISTED = MAX_ALERTS_PER_USER;

const dropsFor = (db: Database, device: DeviceRow) =>
  db
    .selectFrom('drops')
    .leftJoin('deliveries', (join) =>
      join.onRef('drop_seq', '=', 'drops.seq').on('device_id', '=', device.id),
    )
    .selectAll('drops')
    .select(['deliveries.state as delivery', 'attempts'])
    .where('user_id', '=', device.user_id)
    // In the order found, which a wrong clock cannot upset.
    .orderBy('drops.seq', 'desc')
    .limit(MAX_LISTED);
type DropsQuery = ReturnType<typeof dropsFor>;

async function list(db: Database, query: DropsQuery, now: number): Promise<DropNotification[]> {
  const drops = await query.execute();
  const alerts = await loadAlertsOf(
    db,
    drops.filter(({ ended }) => !ended),
  );
  return drops.map((drop) => {
    const { id, alert_id, offer_id, title, body, price, currency, delivery } = drop;
    const state = stateOf(drop, alerts.get(drop.alert_seq), now);
    const hasPushFailed = delivery === 'waiting' && drop.attempts! > 0;
    return {
      id,
      alert_id,
      offer_id,
      title,
      body,
      price: price !== null && currency ? toMajor(price, currency) : null,
      currency,
      created_at: toInstant(drop.created_at),
      state,
      pushed: delivery === 'pushed',
      to_raise: state === 'current' && (delivery === 'listed' || hasPushFailed),
    };
  });
}

/** The first drop dated `since` or later and all found after it, also when the clock was set back in between. */
export function listDropsSince(db: Database, device: DeviceRow, since: number, now: number) {
  const first = sql<number>`(select min(seq) from drops where user_id = ${device.user_id} and created_at >= ${since})`;
  return list(db, dropsFor(db, device).where('drops.seq', '>=', first), now);
}

/** The latest `count` drops, and any older one that the device has yet to raise. */
export async function listLatestDrops(db: Database, device: DeviceRow, count: number, now: number) {
  const lastLeftOut = sql`(select seq from drops where user_id = ${device.user_id} order by seq desc limit 1 offset ${count})`;
  const wanted = sql<boolean>`(drops.seq > coalesce(${lastLeftOut}, 0)
    or (ended is null and alert_seq is not null and deliveries.state in ('waiting', 'listed')))`;
  const drops = await list(db, dropsFor(db, device).where(wanted), now);
  return drops.filter(({ to_raise }, index) => index < count || to_raise);
}

export async function findDropState(db: Database, id: string, now: number): Promise<DropState | undefined> {
  const drop = await db.selectFrom('drops').selectAll().where('id', '=', id).executeTakeFirst();
  return drop && stateOf(drop, (await loadAlertsOf(db, [drop])).get(drop.alert_seq), now);
}

/**
 * Hands the app the drops that it may raise itself, in place of their pushes. One already pushed, being pushed or no
 * longer current is left out. One handed over before is given again, since that reply may have been lost.
 */
export function claimToRaise(
  db: Database,
  device: DeviceRow,
  ids: string[],
  now: number,
): Promise<ToldDrop[]> {
  return db.transaction().execute(async (trx) => {
    const drops = await trx
      .selectFrom('drops')
      .selectAll()
      .where('id', 'in', ids)
      .where('user_id', '=', device.user_id)
      .orderBy('seq')
      .execute();
    const tellings = await tellingsOf(trx, drops, now);
    const taken = await trx
      .updateTable('deliveries')
      .set({ state: 'raised', due_at: null })
      .where('device_id', '=', device.id)
      .where('drop_seq', 'in', [...tellings.keys()])
      .where('state', 'in', ['waiting', 'listed', 'raised'])
      .returning('drop_seq')
      .execute();
    const takenSeqs = new Set(taken.map(({ drop_seq }) => drop_seq));
    const raised = [...tellings.values()].filter(({ drop }) => takenSeqs.has(drop.seq));
    await markDelivered(trx, raised);
    return raised.map(({ message }) => message);
  });
}
