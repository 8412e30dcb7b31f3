/** A job is some calls and the alerts that wait for them. No alert is in two jobs of a cycle. */
import { MINUTE_MS } from '@fpt/core/dates';
import { sql } from 'kysely';
import { chunksOf, listOf, selectRows } from '../db/bulk';
import type { CheckCallRow, Database } from '../db/schema';
import type { PlannedCall } from '../source/planCalls';
import type { CallForAlerts } from './groups';
import { isFree, leaseFor, type Holder } from './leases';
import type { CallOutcome } from './seen';

/** Answers that a job left lying for longer than this are no longer "just fetched". */
const FRESH_AFTER_A_BREAK_MS = 15 * MINUTE_MS;
const CALLS_PER_WRITE = 1000;

export interface StoredCall {
  job_id: number;
  position: number;
  call: PlannedCall;
  alerts: [seq: number, tripVersion: number][];
  outcome: CallOutcome | null;
}

export interface Job {
  id: number;
  freshSince: number;
  calls: StoredCall[];
}

export async function addJobs(
  trx: Database,
  holder: Holder,
  jobs: readonly CallForAlerts[][],
): Promise<void> {
  if (jobs.length === 0) return;
  const added = await trx
    .insertInto('check_jobs')
    .values(jobs.map(() => ({ cycle_id: holder.cycleId, leased_until: 0 })))
    .returning('id')
    .execute();
  const rows = jobs.flatMap((calls, index) =>
    calls.map(({ call, alerts }, position) => ({
      job_id: added[index]!.id,
      position,
      call: JSON.stringify(call),
      alerts: JSON.stringify(alerts.map(({ seq, trip_version }) => [seq, trip_version])),
    })),
  );
  for (const page of chunksOf(rows, CALLS_PER_WRITE))
    await trx.insertInto('check_calls').values(page).execute();
}

const storedCallOf = (row: CheckCallRow): StoredCall => ({
  ...row,
  call: JSON.parse(row.call) as StoredCall['call'],
  alerts: JSON.parse(row.alerts) as StoredCall['alerts'],
  outcome: JSON.parse(row.outcome ?? 'null') as StoredCall['outcome'],
});

/** Leases up to `count` free jobs with one conditional update, so no two processes get the same. */
export async function claimJobs(db: Database, holder: Holder, count: number, now: number): Promise<Job[]> {
  if (count === 0) return [];
  const wasJustLeft = sql`leased_until between ${now - FRESH_AFTER_A_BREAK_MS} and ${now + FRESH_AFTER_A_BREAK_MS}`;
  const free = db
    .selectFrom('check_jobs')
    .select('id')
    .where('cycle_id', '=', holder.cycleId)
    .where(isFree(holder, now))
    .orderBy('id')
    .limit(count);
  const claimed = await db
    .updateTable('check_jobs')
    .set({ ...leaseFor(holder, now), fresh_since: sql`iif(${wasJustLeft}, fresh_since, ${now})` })
    .where('id', 'in', free)
    .returning(['id', 'fresh_since'])
    .execute();
  if (claimed.length === 0) return [];

  const jobs = new Map(
    claimed.map(({ id, fresh_since }): [number, Job] => [
      id,
      { id, freshSince: fresh_since ?? now, calls: [] },
    ]),
  );
  const rows = await db
    .selectFrom('check_calls')
    .selectAll()
    .where('job_id', 'in', listOf([...jobs.keys()]))
    .execute();
  for (const row of rows) jobs.get(row.job_id)!.calls.push(storedCallOf(row));
  return [...jobs.values()];
}

/** A call with an outcome is never made again. */
export async function markMade(trx: Database, calls: readonly StoredCall[]): Promise<void> {
  const rows = calls.map(({ job_id, position, outcome }) => ({
    job_id,
    position,
    outcome: JSON.stringify(outcome),
  }));
  await sql`
    update check_calls set outcome = made.outcome from (${selectRows(rows, ['job_id', 'position', 'outcome'])}) as made
    where check_calls.job_id = made.job_id and check_calls.position = made.position`.execute(trx);
}

export async function deleteJobs(trx: Database, jobs: readonly Job[]): Promise<void> {
  await trx
    .deleteFrom('check_jobs')
    .where('id', 'in', listOf(jobs.map(({ id }) => id)))
    .execute();
}

export async function hasJobs(db: Database, holder: Holder): Promise<boolean> {
  const job = await db
    .selectFrom('check_jobs')
    .select('id')
    .where('cycle_id', '=', holder.cycleId)
    .limit(1)
    .executeTakeFirst();
  return job !== undefined;
}
