/** Divides the calls that are due between accounts. */
import { utcDayAt } from '@fpt/core/dates';
import { sql } from 'kysely';
import { chunksOf, selectRows } from '../db/bulk';
import type { Database } from '../db/schema';

/** In equal shares of the day's checks so far. */
const ASSURED_SHARE = 0.5;
const LARGEST_SHARE = 10;
const ROWS_PER_WRITE = 1000;

export interface Candidate {
  worth: number;
  /** The account whose share pays for it. */
  userId: string;
}

export interface Shares {
  due: number;
  accounts: number;
  /** The checks planned for each account earlier in this UTC day. */
  today: ReadonlyMap<string, number>;
}

export async function callsToday(db: Database, now: number): Promise<Map<string, number>> {
  const rows = await db.selectFrom('check_shares').selectAll().where('day', '=', utcDayAt(now)).execute();
  return new Map(rows.map(({ user_id, calls }) => [user_id, calls]));
}

export async function countCalls(db: Database, chosen: readonly Candidate[], now: number): Promise<void> {
  await db.deleteFrom('check_shares').where('day', '!=', utcDayAt(now)).execute();
  for (const page of chunksOf(chosen, ROWS_PER_WRITE)) {
    await sql`
      insert into check_shares (user_id, day, calls)
      select users.id, ${utcDayAt(now)}, 1 from (${selectRows(page, ['userId'])}) join users on users.id = userId where true
      on conflict do update set calls = calls + 1`.execute(db);
  }
}

function equalShare({ due, accounts, today }: Shares): number {
  let calls = due;
  for (const earlier of today.values()) calls += earlier;
  return calls / accounts;
}

/** The most calls that one account may have had today while others wait. */
export const largestShare = (shares: Shares): number =>
  Math.max(Math.floor(LARGEST_SHARE * equalShare(shares)), 1);

/**
 * The worthiest calls that are due. Accounts with under half an equal share are served first,
 * and an account past ten equal shares gets only calls that no other wants.
 */
export function choose<C extends Candidate>(candidates: readonly C[], shares: Shares): C[] {
  const worthiestFirst = candidates.toSorted((a, b) => b.worth - a.worth);
  const had = new Map(shares.today);
  const chosen = new Set<C>();
  for (const limit of [ASSURED_SHARE * equalShare(shares), largestShare(shares), Infinity]) {
    for (const candidate of worthiestFirst) {
      if (chosen.size === shares.due) return [...chosen];
      const calls = (had.get(candidate.userId) ?? 0) + 1;
      if (calls > limit || chosen.has(candidate)) continue;
      had.set(candidate.userId, calls);
      chosen.add(candidate);
    }
  }
  return [...chosen];
}
