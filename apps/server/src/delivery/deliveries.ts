/** The stored steps of a push: claim it under a lease, then record what became of it. */
import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { sql } from 'kysely';
import type { Database, DeliveryState, DeviceRow } from '../db/schema';
import { endDrops, markDelivered, seqsOf, tellingsOf, type Telling } from './drops';
import { SEND_TIMEOUT_MS } from './sender';
import { forgetAddress, type PushOutcome } from './senders';

/** Long enough for a send and its record, short enough that a crashed sender is soon relieved. */
export const LEASE_MS = 3 * SEND_TIMEOUT_MS;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;
/** An older price is not pushed. If it still holds, the next check finds it again. */
const OLDEST_PRICE_MS = DAY_MS;

export const retryDelay = (attempts: number): number =>
  Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);

/** The sole right to push one drop to one device, until its lease ends. */
export interface Claim extends Telling {
  seq: number;
  attempts: number;
  device: DeviceRow;
}

/** Longest due first. A time further off than any retry was written by a clock that has since been put right, and is due too. */
const dueSeqs = (now: number, limit: number) => sql<number>`(
  select seq from (select seq from deliveries where due_at <= ${now} order by due_at limit ${limit})
  union all
  select seq from deliveries where due_at > ${now + LONGEST_RETRY_MS + MINUTE_MS}
  limit ${limit})`;

/** A plain read, so that an idle server takes no write lock. */
export async function isAnyDue(db: Database, now: number): Promise<boolean> {
  return (
    (await db.selectFrom('deliveries').select('seq').where('seq', 'in', dueSeqs(now, 1)).execute()).length > 0
  );
}

async function finish(trx: Database, seqs: number[], state: DeliveryState) {
  if (seqs.length > 0)
    await trx.updateTable('deliveries').set({ state, due_at: null }).where('seq', 'in', seqs).execute();
}

/** Takes up to `limit` due deliveries, and gives those whose drop still holds. The others are finished unsent. */
export async function claimDue(trx: Database, now: number, limit: number): Promise<Claim[]> {
  const taken = await trx
    .updateTable('deliveries')
    .set((row) => ({
      state: 'sending',
      attempts: row('attempts', '+', 1),
      tried_at: now,
      due_at: now + LEASE_MS,
    }))
    .where('seq', 'in', dueSeqs(now, limit))
    .returning(['seq', 'drop_seq', 'device_id', 'attempts'])
    .execute();
  if (taken.length === 0) return [];
  const dropSeqs = taken.map(({ drop_seq }) => drop_seq);
  const deviceIds = taken.map(({ device_id }) => device_id);
  const drops = await trx.selectFrom('drops').selectAll().where('seq', 'in', dropSeqs).execute();
  const devices = await trx.selectFrom('devices').selectAll().where('id', 'in', deviceIds).execute();
  const deviceById = new Map(devices.map((device) => [device.id, device]));
  const tellings = await tellingsOf(trx, drops, now, now - OLDEST_PRICE_MS);

  await finish(trx, seqsOf(taken.filter(({ drop_seq }) => !tellings.has(drop_seq))), 'listed');
  await endDrops(trx, seqsOf(drops.filter(({ seq, delivered }) => !delivered && !tellings.has(seq))), 'over');
  return taken.flatMap(({ seq, drop_seq, device_id, attempts }) => {
    const telling = tellings.get(drop_seq);
    return telling ? { ...telling, seq, attempts, device: deviceById.get(device_id)! } : [];
  });
}

export interface Attempt {
  claim: Claim;
  outcome: PushOutcome;
}

/** Frees the lease, unless it has run out and another sender holds the delivery now. */
async function retryAt(trx: Database, { seq, attempts }: Claim, due_at: number) {
  await trx
    .updateTable('deliveries')
    .set({ state: 'waiting', due_at })
    .where('seq', '=', seq)
    .where('state', '=', 'sending')
    .where('attempts', '=', attempts)
    .execute();
}

/** Of these, one claim for each undelivered drop that no push is waiting for. */
async function leftToTheList(trx: Database, listed: Claim[]): Promise<Claim[]> {
  if (listed.length === 0) return [];
  const claimByDrop = new Map(listed.map((claim) => [claim.drop.seq, claim]));
  const drops = await trx
    .selectFrom('drops')
    .select('seq')
    .where('seq', 'in', [...claimByDrop.keys()])
    .where('delivered', '=', 0)
    .where(
      sql<boolean>`not exists (select 1 from deliveries where drop_seq = drops.seq and due_at is not null)`,
    )
    .execute();
  return drops.map(({ seq }) => claimByDrop.get(seq)!);
}

/** Records what became of claims. Gives the number of drops that the list alone delivers. */
export async function settle(trx: Database, attempts: readonly Attempt[], now: number): Promise<number> {
  const pushed: Claim[] = [];
  const listed: Claim[] = [];
  for (const { claim, outcome } of attempts) {
    if (outcome.status === 'failed') await retryAt(trx, claim, now + retryDelay(claim.attempts));
    else if (outcome.status === 'dead') {
      await forgetAddress(trx, outcome.sender, claim.device);
      // At once, since the device may have another address.
      await retryAt(trx, claim, now);
    } else (outcome.status === 'pushed' ? pushed : listed).push(claim);
  }
  await finish(trx, seqsOf(pushed), 'pushed');
  await finish(trx, seqsOf(listed), 'listed');
  await markDelivered(trx, pushed);
  const onlyListed = await leftToTheList(trx, listed);
  await markDelivered(trx, onlyListed);
  return onlyListed.length;
}

/** Cuts short the backoff of pushes that last failed before `time`. */
export async function hurryRetries(db: Database, time: number, now: number): Promise<void> {
  await db
    .updateTable('deliveries')
    .set({ due_at: now })
    .where('due_at', '>', now)
    .where('state', '=', 'waiting')
    .where('tried_at', '<=', time)
    .execute();
}

/** Whether a push is still owed its turn since `time`: it is due, or a sender that may have been killed holds it. */
export async function isAnyUntriedSince(db: Database, time: number, now: number): Promise<boolean> {
  const untried = await db
    .selectFrom('deliveries')
    .select('seq')
    .where('due_at', '<=', now + LEASE_MS)
    .where(sql<boolean>`(state = 'sending' or due_at <= ${now}) and coalesce(tried_at, 0) <= ${time}`)
    .limit(1)
    .execute();
  return untried.length > 0;
}

export function waitingPushes(db: Database): Promise<{ count: number; oldest: number | null }> {
  return db
    .selectFrom('deliveries')
    .innerJoin('drops', 'drops.seq', 'deliveries.drop_seq')
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('drops.created_at').as('oldest')])
    .where('due_at', 'is not', null)
    .executeTakeFirstOrThrow();
}
