/** A job is some calls and the alerts that wait for them. No alert is in two jobs of a cycle. */
import { MINUTE_MS } from '@fpt/core/dates';
import { sql } from 'kysely';
import type { AlertRef } from '../alerts/storeResults';
import { chunksOf, listOf, selectRows } from '../db/bulk';
import type { CheckCallRow, Database } from '../db/schema';
import type { PlannedCall } from '../source/planCalls';
import { loadGroups, type Group } from './groups';
import { isFree, leaseFor, type Holder } from './leases';
import type { CallOutcome } from './seen';

/** Answers that a job left lying for longer than this are no longer "just fetched". */
const FRESH_AFTER_A_BREAK_MS = 15 * MINUTE_MS;
const CALLS_PER_WRITE = 1000;

export interface StoredCall {
  job_id: number;
  position: number;
  call: PlannedCall;
  outcome: CallOutcome | null;
}

interface JobAlerts {
  seqs: number[];
  tripVersions: number[];
}

export interface Job {
  id: number;
  freshSince: number;
  calls: StoredCall[];
  alerts: JobAlerts;
}

export interface PlannedJob {
  calls: PlannedCall[];
  alerts: JobAlerts;
}

export const plannedJob = (calls: PlannedCall[], alerts: ReadonlySet<AlertRef>): PlannedJob => ({
  calls,
  alerts: {
    seqs: Array.from(alerts, ({ seq }) => seq),
    tripVersions: Array.from(alerts, ({ trip_version }) => trip_version),
  },
});

export async function addJobs(trx: Database, holder: Holder, jobs: readonly PlannedJob[]): Promise<void> {
  if (jobs.length === 0) return;
  const added = await trx
    .insertInto('check_jobs')
    .values(
      jobs.map(({ alerts }) => ({
        cycle_id: holder.cycleId,
        leased_until: 0,
        alerts: JSON.stringify(alerts),
      })),
    )
    .returning('id')
    .execute();
  // Ids rise in the order of the rows, whatever order they are returned in.
  const ids = added.map(({ id }) => id).sort((a, b) => a - b);
  const rows = jobs.flatMap(({ calls }, index) =>
    calls.map((call, position) => ({ job_id: ids[index]!, position, call: JSON.stringify(call) })),
  );
  for (const page of chunksOf(rows, CALLS_PER_WRITE))
    await trx.insertInto('check_calls').values(page).execute();
}

const storedCallOf = (row: CheckCallRow): StoredCall => ({
  ...row,
  call: JSON.parse(row.call) as StoredCall['call'],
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
    .returning(['id', 'fresh_since', 'alerts'])
    .execute();
  if (claimed.length === 0) return [];

  const jobs = new Map(
    claimed.map(({ id, fresh_since, alerts }): [number, Job] => [
      id,
      { id, freshSince: fresh_since ?? now, calls: [], alerts: JSON.parse(alerts) as JobAlerts },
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

/** A job's alerts that still run, and still have the trip that it was planned for. */
export async function groupsOf(
  db: Database,
  { alerts: { seqs, tripVersions } }: Job,
  now: number,
): Promise<Group[]> {
  const planned = new Map(seqs.map((seq, index) => [seq, tripVersions[index]]));
  const groups = await loadGroups(db, seqs, now);
  for (const group of groups)
    group.alerts = group.alerts.filter(({ seq, trip_version }) => planned.get(seq) === trip_version);
  return groups.filter(({ alerts }) => alerts.length > 0);
}
