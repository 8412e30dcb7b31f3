import { isRunning } from '@fpt/core/alerts';
import { dayNumber } from '@fpt/core/dates';
import { todayAt, TRIP_FIELDS, type DaySpan, type Trip } from '@fpt/core/trips';
import { tripOf } from '../alerts/rows';
import { pages } from '../db/bulk';
import type { AlertRow } from '../db/schema';
import type { Services } from '../services';
import type { AlertRef } from './storeResults';

const ROWS_PER_PAGE = 1000;
const COLUMNS = ['seq', 'trip_version', 'status', 'expires_at', ...TRIP_FIELDS] as const;
type DemandRow = Pick<AlertRow, (typeof COLUMNS)[number]>;

export interface Watcher extends AlertRef, DaySpan {}

/** Alerts that differ only in their departure days. */
export interface Crowd {
  trip: Trip;
  /** seq, trip_version, first day, last day, and so on: flat, since there may be a million. */
  packed: number[];
}

/** Crowds by their terms, then by their airports. */
export type Demand = Map<string, Map<string, Crowd>>;

export function addDemand(demand: Demand, row: DemandRow): void {
  const terms = `${row.cabin} ${row.stops} ${row.currency} ${row.return_from} ${row.return_to}`;
  const places = `${row.origin_codes} ${row.dest_codes} ${row.origin_nearby_km} ${row.dest_nearby_km}`;
  let crowds = demand.get(terms);
  if (!crowds) demand.set(terms, (crowds = new Map()));
  let crowd = crowds.get(places);
  if (!crowd) crowds.set(places, (crowd = { trip: tripOf(row), packed: [] }));
  crowd.packed.push(row.seq, row.trip_version, dayNumber(row.depart_from), dayNumber(row.depart_to));
}

/** One pass over the alerts: it marks those that have expired and gathers the running ones. */
export async function gatherDemand(
  { db, stopping }: Services,
  now: number,
): Promise<{ demand: Demand; expired: number }> {
  const demand: Demand = new Map();
  let expired = 0;
  const alerts = pages<DemandRow>((last) =>
    db
      .selectFrom('alerts')
      .select(COLUMNS)
      .where('seq', '>', last?.seq ?? 0)
      .orderBy('seq')
      .limit(ROWS_PER_PAGE)
      .execute(),
  );
  for await (const page of alerts) {
    if (stopping.aborted) break;
    const over: number[] = [];
    for (const row of page) {
      if (row.expires_at <= now && row.status !== 'expired') over.push(row.seq);
      else if (isRunning(row.status)) addDemand(demand, row);
    }
    if (over.length === 0) continue;
    const { numUpdatedRows } = await db
      .updateTable('alerts')
      .set({ status: 'expired' })
      .where('seq', 'in', over)
      .where('expires_at', '<=', now)
      .where('status', '!=', 'expired')
      .executeTakeFirstOrThrow();
    expired += Number(numUpdatedRows);
  }
  return { demand, expired };
}

/** Without the days already past. */
export function watchersOf({ trip, packed }: Crowd, now: number): Watcher[] {
  const today = dayNumber(todayAt(trip.origin_codes[0], now));
  const watchers: Watcher[] = [];
  for (let at = 0; at < packed.length; at += 4) {
    const [from, to] = [Math.max(packed[at + 2]!, today), packed[at + 3]!];
    if (from <= to) watchers.push({ seq: packed[at]!, trip_version: packed[at + 1]!, from, to });
  }
  return watchers;
}
