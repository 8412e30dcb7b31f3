/** The stored cycle: opened by the first process to need it, planned by one, and worked on by all. */
import { randomUUID } from 'node:crypto';
import type { CycleReport } from '@fpt/core/api';
import { sql } from 'kysely';
import type { CheckCounts, Database } from '../db/schema';
import { writeState } from '../db/serverState';
import { isFree, LEASE_MS, leaseFor, type Holder } from './leases';

export const noCounts = (): CheckCounts => ({
  checked: 0,
  failed: 0,
  expired: 0,
  provider_calls: 0,
  malformed_offers: 0,
});

const COUNTS = Object.keys(noCounts()) as (keyof CheckCounts)[];

export function addCounts(total: CheckCounts, more: Partial<CheckCounts>): CheckCounts {
  for (const name of COUNTS) total[name] += more[name] ?? 0;
  return total;
}

export const findOpenCycle = (db: Database) => db.selectFrom('check_cycles').selectAll().executeTakeFirst();

/** Joins the open cycle, or opens one. A cycle left alone for a whole interval is out of date, and is replaced. */
export function joinCycle(db: Database, intervalMs: number, now: number): Promise<Holder> {
  const patience = Math.max(intervalMs, LEASE_MS);
  return db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('check_cycles')
      .where(sql<boolean>`active_at not between ${now - patience} and ${now + patience}`)
      .execute();
    const { id } = await trx
      .insertInto('check_cycles')
      .values({ id: randomUUID(), slot: 1, is_planned: 0, active_at: now, leased_until: 0, ...noCounts() })
      .onConflict((conflict) => conflict.column('slot').doUpdateSet({ active_at: now }))
      .returning('id')
      .executeTakeFirstOrThrow();
    return { id: randomUUID(), cycleId: id };
  });
}

/** Ends an open cycle that has no job left, so that whoever comes next looks at the fares again. */
export async function discardSpentCycle(db: Database): Promise<void> {
  await db
    .deleteFrom('check_cycles')
    .where('is_planned', '=', 1)
    .where(({ not, exists }) => not(exists(db.selectFrom('check_jobs').select('id'))))
    .execute();
}

const ownCycle = (db: Database, holder: Holder) =>
  db.updateTable('check_cycles').where('id', '=', holder.cycleId);

export async function needsPlan(db: Database, holder: Holder): Promise<boolean> {
  const cycle = await findOpenCycle(db);
  return cycle?.id === holder.cycleId && !cycle.is_planned;
}

/** Takes the right to plan the cycle, and throws away what an interrupted planner left. */
export function claimPlanning(db: Database, holder: Holder, now: number): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const claimed = await ownCycle(trx, holder)
      .set(leaseFor(holder, now))
      .where('is_planned', '=', 0)
      .where(isFree(holder, now))
      .returning('id')
      .executeTakeFirst();
    if (claimed) await trx.deleteFrom('check_jobs').execute();
    return claimed !== undefined;
  });
}

/** Records how far the planning is. False when another process has taken it over. */
export async function markPlanning(trx: Database, holder: Holder, isDone: boolean): Promise<boolean> {
  const { numUpdatedRows } = await ownCycle(trx, holder)
    .set({ is_planned: Number(isDone) })
    .where('holder', '=', holder.id)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function addToCycle(trx: Database, holder: Holder, counts: CheckCounts): Promise<void> {
  await ownCycle(trx, holder)
    .set((cycle) => Object.fromEntries(COUNTS.map((name) => [name, cycle(name, '+', counts[name])])))
    .execute();
}

/** Records the cycle with the counts of all who worked on it. Only the first to get here finds it. */
export function closeCycle(db: Database, holder: Holder, own: CycleReport, now: number): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const counts = await trx
      .deleteFrom('check_cycles')
      .where('id', '=', holder.cycleId)
      .returning(COUNTS)
      .executeTakeFirst();
    if (counts) await writeState(trx, 'last_cycle', { ended_at: now, report: { ...own, ...counts } });
  });
}
