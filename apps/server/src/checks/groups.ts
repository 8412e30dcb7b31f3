/** Running alerts as checks need them. */
import { notifyThreshold, RUNNING_STATUSES } from '@fpt/core/alerts';
import { dayNumber } from '@fpt/core/dates';
import { routeOf, todayAt, TRIP_FIELDS, type DaySpan, type Route } from '@fpt/core/trips';
import { sql } from 'kysely';
import { tripOf } from '../alerts/rows';
import type { AlertRef } from '../alerts/storeResults';
import { termsKey } from '../alerts/watchedDates';
import { chunksOf, giveWay, listOf } from '../db/bulk';
import type { AlertRow, Database } from '../db/schema';
import type { TripColumns } from '../db/tables/alerts';
import type { UndatedTrip } from '../source/terms';

const ROWS_PER_PAGE = 500;
const GROUP_FIELDS = TRIP_FIELDS.filter((field) => field !== 'depart_from' && field !== 'depart_to');

/** Alerts whose trips differ only in their departure days. */
export interface Group {
  trip: UndatedTrip;
  route: Route;
  /** The key of its watched dates. */
  terms: string;
  today: number;
  alerts: RunningAlert[];
}

export interface RunningAlert extends AlertRef {
  group: Group;
  userId: string;
  /** Its departure days that have not passed. */
  days: DaySpan;
  /** The highest price for the whole party that would notify. */
  notifiesAt: number;
  hasNotified: boolean;
  watchingSince: number;
  offerIds: string;
}

/** Some columns as one JSON text, which is quick to read and serves as a key. */
export const packed = (columns: readonly string[]) => sql<string>`json_array(${sql.raw(columns.join())})`;

export function unpack<Row>(text: string, columns: readonly (keyof Row)[]): Row {
  const values = JSON.parse(text) as unknown[];
  return Object.fromEntries(columns.map((column, index) => [column, values[index]])) as Row;
}

function newGroup(key: string, now: number): Group {
  const trip = tripOf(unpack<TripColumns>(key, GROUP_FIELDS));
  const today = dayNumber(todayAt(trip.origin_codes[0], now));
  return { trip, route: routeOf(trip), terms: termsKey(trip), today, alerts: [] };
}

/** Those of these alerts that are running now, in groups. */
export async function loadGroups(db: Database, seqs: readonly number[], now: number): Promise<Group[]> {
  const groups = new Map<string, Group>();
  for (const page of chunksOf(seqs, ROWS_PER_PAGE)) {
    await giveWay();
    const { rows } = await sql<AlertFacts>`
      select seq, trip_version, user_id, depart_from, depart_to, max_price, last_notified_price,
        watching_since, offer_ids, ${packed(GROUP_FIELDS)} as trip
      from alerts
      where seq in ${listOf(page)} and status in ${listOf(RUNNING_STATUSES)} and expires_at > ${now}`.execute(
      db,
    );
    for (const row of rows) {
      if (!groups.has(row.trip)) groups.set(row.trip, newGroup(row.trip, now));
      const group = groups.get(row.trip)!;
      group.alerts.push({
        group,
        seq: row.seq,
        trip_version: row.trip_version,
        userId: row.user_id,
        days: { from: Math.max(dayNumber(row.depart_from), group.today), to: dayNumber(row.depart_to) },
        notifiesAt: notifyThreshold(row) * group.trip.passengers,
        hasNotified: row.last_notified_price !== null,
        watchingSince: row.watching_since,
        offerIds: row.offer_ids,
      });
    }
  }
  return [...groups.values()];
}

type AlertFacts = { trip: string } & Pick<
  AlertRow,
  | 'seq'
  | 'trip_version'
  | 'user_id'
  | 'depart_from'
  | 'depart_to'
  | 'max_price'
  | 'last_notified_price'
  | 'watching_since'
  | 'offer_ids'
>;

/** From the first departure day of any of these alerts to the last. */
export const spanOf = (alerts: readonly RunningAlert[]): DaySpan => ({
  from: alerts.reduce((first, { days }) => Math.min(first, days.from), Infinity),
  to: alerts.reduce((last, { days }) => Math.max(last, days.to), -Infinity),
});
