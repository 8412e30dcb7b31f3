import { isRunning } from '@fpt/core/alerts';
import { dayNumber } from '@fpt/core/dates';
import { routeOf, todayAt, TRIP_FIELDS, type DaySpan, type Trip } from '@fpt/core/trips';
import { tripOf } from '../alerts/rows';
import { pages } from '../db/bulk';
import type { AlertRow, Database } from '../db/schema';
import { pairsOf, type Need, type Terms } from '../fares/planCalls';
import type { AlertRef } from './storeResults';

const ROWS_PER_PAGE = 2000;
const COLUMNS = ['seq', 'trip_version', 'status', 'expires_at', ...TRIP_FIELDS] as const;
type DemandRow = Pick<AlertRow, (typeof COLUMNS)[number]>;

export interface Watcher extends AlertRef, DaySpan {}

/** Alerts that differ only in their departure days. */
interface Crowd {
  trip: Trip;
  /** seq, trip_version, first day, last day, and so on: flat, since there may be a million. */
  packed: number[];
}

/** Crowds by their terms, then by their airports. */
export type Demand = Map<string, Map<string, Crowd>>;

export interface WatchNeed extends Need {
  days: Watcher[];
}

/** Needs that share terms and are linked by shared airport pairs, so that they are planned together. */
export interface WatchGroup {
  terms: Terms;
  needs: WatchNeed[];
}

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
export async function gatherDemand(db: Database, now: number): Promise<{ demand: Demand; expired: number }> {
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

function unpack({ trip, packed }: Crowd, now: number): Watcher[] {
  const today = dayNumber(todayAt(trip.origin_codes[0], now));
  const watchers: Watcher[] = [];
  for (let at = 0; at < packed.length; at += 4) {
    const [from, to] = [Math.max(packed[at + 2]!, today), packed[at + 3]!];
    if (from <= to) watchers.push({ seq: packed[at]!, trip_version: packed[at + 1]!, from, to });
  }
  return watchers;
}

/** Splits crowds into the sets that share airport pairs, by union-find. */
function linkedByPairs(crowds: Crowd[]): Crowd[][] {
  const leaders = crowds.map((_, index) => index);
  function leaderOf(index: number): number {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index]!]!;
    return index;
  }
  const firstWithPair = new Map<string, number>();
  crowds.forEach(({ trip }, index) => {
    for (const pair of pairsOf(routeOf(trip))) {
      const first = firstWithPair.get(pair);
      if (first === undefined) firstWithPair.set(pair, index);
      else leaders[leaderOf(index)] = leaderOf(first);
    }
  });
  const sets = crowds.map((): Crowd[] => []);
  crowds.forEach((crowd, index) => sets[leaderOf(index)]!.push(crowd));
  return sets.filter((set) => set.length > 0);
}

/** Hands the demand out a group at a time, unpacking each only when its turn comes. */
export function* watchGroups(demand: Demand, now: () => number): Generator<WatchGroup> {
  for (const [terms, byPlaces] of demand) {
    demand.delete(terms);
    // In route order, so that popular routes are spread out and writes to the offers' index stay close.
    const crowds = [...byPlaces.keys()].sort().map((places) => byPlaces.get(places)!);
    for (const linked of linkedByPairs(crowds)) {
      const needs = linked.map((crowd) => ({ route: routeOf(crowd.trip), days: unpack(crowd, now()) }));
      yield { terms: linked[0]!.trip, needs };
    }
  }
}
