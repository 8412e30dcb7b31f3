import { DAY_MS, utcDayAt } from '@fpt/core/dates';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import type { Urgency } from './callQueue';

/** The tenth of a day's calls that checks leave for confirms and searches. */
export const reserveOf = (callsPerDay: number): number => Math.ceil(callsPerDay / 10);

/**
 * The hard limit on fare calls in a UTC day. The counts are a row, so every process spends from the same ones.
 * The checks' calls come due evenly through the day. Searches may spend the reserve and what checks left unused.
 * A confirm may spend any call that the day has left, since a booking matters more than a later check.
 */
export function createQuota(db: Database, now: () => number, callsPerDay: number) {
  const reserve = reserveOf(callsPerDay);
  const checksPerDay = callsPerDay - reserve;
  let dayWithRow: number | undefined;

  /** What the day's count of checks, and of all calls, may reach by now. */
  function ceilingsFor(urgency: Urgency) {
    const time = now();
    const due = Math.ceil((checksPerDay * (time % DAY_MS)) / DAY_MS);
    return {
      day: utcDayAt(time),
      checks: urgency === 'check' ? due : callsPerDay,
      calls: urgency === 'confirm' ? callsPerDay : due + reserve,
    };
  }

  async function spentOn(day: number) {
    const row = await db
      .selectFrom('fare_calls')
      .select(['calls', 'checks'])
      .where('day', '=', day)
      .executeTakeFirst();
    return row ?? { calls: 0, checks: 0 };
  }

  return {
    callsPerDay,
    checksPerDay,

    /** Today's calls, and how many of them were checks. */
    spent: () => spentOn(utcDayAt(now())),

    /** How many calls of this kind may be made now. */
    async due(urgency: Urgency = 'check'): Promise<number> {
      const ceilings = ceilingsFor(urgency);
      const spent = await spentOn(ceilings.day);
      return Math.max(Math.min(ceilings.calls - spent.calls, ceilings.checks - spent.checks), 0);
    },

    /** Counts a call before it is sent, so that a crash cannot lose it. False when none is due. */
    async take(urgency: Urgency): Promise<boolean> {
      const { day, calls, checks } = ceilingsFor(urgency);
      if (day !== dayWithRow) {
        await db
          .insertInto('fare_calls')
          .values({ day, calls: 0, checks: 0 })
          .onConflict((conflict) => conflict.column('day').doNothing())
          .execute();
        dayWithRow = day;
      }
      const { numUpdatedRows } = await db
        .updateTable('fare_calls')
        .set({ calls: sql`calls + 1`, checks: sql`checks + ${Number(urgency === 'check')}` })
        .where('day', '=', day)
        .where('calls', '<', calls)
        .where('checks', '<', checks)
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },
  };
}
export type Quota = ReturnType<typeof createQuota>;
