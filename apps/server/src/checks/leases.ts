/** A process holds work for a few seconds at a time, so that another takes over soon after it dies. */
import { sql } from 'kysely';
import type { Database } from '../db/schema';

export const LEASE_MS = 5000;
export const RENEW_EVERY_MS = 1000;

/** One run of a cycle in one process. */
export interface Holder {
  id: string;
  cycleId: string;
}

export const leaseFor = (holder: Holder, now: number) => ({
  holder: holder.id,
  leased_until: now + LEASE_MS,
});

/** Nobody holds the row, or another's lease has run out. One that ends too late was given by a wrong clock. */
export const isFree = (holder: Holder, now: number) =>
  sql<boolean>`(holder is null or (holder != ${holder.id} and leased_until not between ${now} and ${now + 2 * LEASE_MS}))`;

async function setLeases(
  db: Database,
  holder: Holder,
  lease: { holder: string | null; leased_until: number },
  now: number,
) {
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('check_cycles').set({ active_at: now }).where('id', '=', holder.cycleId).execute();
    for (const table of ['check_cycles', 'check_jobs'] as const) {
      await trx.updateTable(table).set(lease).where('holder', '=', holder.id).execute();
    }
  });
}

export const renewLeases = (db: Database, holder: Holder, now: number): Promise<void> =>
  setLeases(db, holder, leaseFor(holder, now), now);

export const giveUpLeases = (db: Database, holder: Holder, now: number): Promise<void> =>
  setLeases(db, holder, { holder: null, leased_until: now }, now);
