import { hash } from 'node:crypto';
import { notifiesAt } from '@fpt/core/alerts';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import { ALERT_COLUMNS, endDrops, isWorthTelling, seqsOf, wordBestFares, type DropAlert } from './drops';

/** Due before anything else, so that a new drop never queues behind pushes that keep timing out. */
const AHEAD_OF_RETRIES = 0;

/** Of these alerts, the few that can have a drop: those within their budget, and those with one still untold. */
const candidates = (trx: Database, alertSeqs: readonly number[]) =>
  trx
    .selectFrom('alerts')
    .leftJoin('drops', (join) =>
      join.onRef('drops.alert_seq', '=', 'alerts.seq').on('drops.ended', 'is', null),
    )
    .select(ALERT_COLUMNS.map((column) => `alerts.${column}` as const))
    .select([
      'drops.seq as open_seq',
      'drops.price as open_price',
      'drops.drop_serial as open_serial',
      'delivered',
    ])
    .select([
      sql<number>`(select count(*) from drops earlier where earlier.alert_seq = alerts.seq)`.as(
        'drops_so_far',
      ),
      sql<number>`exists (select 1 from deliveries where drop_seq = drops.seq and due_at is not null)`.as(
        'is_pending',
      ),
    ])
    .where('alerts.seq', 'in', alertSeqs)
    .where(({ or, eb, ref }) => or([eb('last_price', '<=', ref('max_price')), eb('delivered', '=', 0)]))
    .execute();
type Candidate = Awaited<ReturnType<typeof candidates>>[number];

function judge(alert: Candidate, now: number): { isNew: boolean; endsAs?: 'replaced' | 'over' } {
  const notifies = notifiesAt(alert, alert.last_price);
  if (alert.open_seq === null) return { isNew: notifies };
  const open = { ended: null, delivered: alert.delivered!, drop_serial: alert.open_serial! };
  if (open.delivered) return notifies ? { isNew: true, endsAs: 'replaced' } : { isNew: false };
  if (!isWorthTelling(open, alert, now)) return { isNew: notifies, endsAs: 'over' };
  // A push that seemed to fail may have arrived, so it keeps its id until the fare has fallen far enough for another.
  const fellFurther = notifiesAt({ ...alert, last_notified_price: alert.open_price }, alert.last_price);
  return fellFurther || !alert.is_pending ? { isNew: true, endsAs: 'replaced' } : { isNew: false };
}

/** Not random, so that a drop found again after a backup was restored is one that a relay knows. */
const idOf = ({ id, seq, drop_serial, last_price, drops_so_far }: DropAlert & { drops_so_far: number }) =>
  hash('sha256', `${id} ${seq} ${drop_serial} ${last_price} ${drops_so_far}`).slice(0, 32);

/**
 * Call it in the transaction that stored these alerts' prices, rises included. It writes a drop for each price that
 * notifies, with a delivery to each of the account's devices, and ends untold drops that no longer hold.
 * Gives the number of new drops.
 */
export async function recordDrops(trx: Database, alertSeqs: readonly number[], now: number): Promise<number> {
  if (alertSeqs.length === 0) return 0;
  const judged = (await candidates(trx, alertSeqs)).map((alert) => ({ alert, ...judge(alert, now) }));
  for (const ending of ['replaced', 'over'] as const) {
    const ended = judged.flatMap(({ alert, endsAs }) => (endsAs === ending ? alert.open_seq! : []));
    await endDrops(trx, ended, ending);
  }

  const fallen = judged.flatMap(({ alert, isNew }) => (isNew ? alert : []));
  const messages = await wordBestFares(trx, fallen);
  const drops = fallen.flatMap((alert) => {
    const message = messages.get(alert.seq);
    if (!message) return [];
    const { seq: alert_seq, user_id, drop_serial, last_price: price } = alert;
    return {
      ...message,
      id: idOf(alert),
      user_id,
      alert_seq,
      drop_serial,
      price,
      created_at: now,
      delivered: 0,
    };
  });
  if (drops.length === 0) return 0;

  const written = await trx.insertInto('drops').values(drops).returning('seq').execute();
  await sql`
    insert into deliveries (drop_seq, device_id, state, attempts, due_at)
    select drops.seq, devices.id, 'waiting', 0, ${AHEAD_OF_RETRIES}
    from drops join devices on devices.user_id = drops.user_id
    where drops.seq in (${sql.join(seqsOf(written))})`.execute(trx);
  return drops.length;
}
