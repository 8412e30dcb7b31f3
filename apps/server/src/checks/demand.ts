/** Who watches what, held compactly since there may be a million alerts. */
import { dayNumber } from '@fpt/core/dates';
import { todayAt, TRIP_FIELDS, type DaySpan, type Trip } from '@fpt/core/trips';
import { splitList } from '../alerts/rows';
import type { AlertRow } from '../db/schema';
import type { AlertRef } from '../alerts/storeResults';

export const DEMAND_COLUMNS = ['seq', 'trip_version', ...TRIP_FIELDS] as const;
type DemandRow = Pick<AlertRow, (typeof DEMAND_COLUMNS)[number]>;
type Terms = Pick<Trip, 'cabin' | 'stops' | 'currency' | 'return_from' | 'return_to'>;
type Places = Pick<Trip, 'origin_codes' | 'dest_codes' | 'origin_nearby_km' | 'dest_nearby_km'>;

export interface Watcher extends AlertRef, DaySpan {}

/** Alerts that differ only in their departure days. */
export interface Crowd {
  terms: Terms;
  places: Places;
  /** Where its newest record starts. */
  newest: number;
}

/** seq, trip_version, first day, last day, and where the crowd's record before it starts. */
const RECORD_LENGTH = 5;
const NO_RECORD = 0;

function remembered<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  let value = map.get(key);
  if (value === undefined) map.set(key, (value = create()));
  return value;
}

export function createDemand() {
  const byTerms = new Map<string, { terms: Terms; crowds: Map<Places, Crowd> }>();
  const knownPlaces = new Map<string, Places>();
  // Outside the JavaScript heap, which V8 lets grow to several times what it holds.
  let records = new Uint32Array(2 * RECORD_LENGTH);
  let end = RECORD_LENGTH;

  function crowdOf(row: DemandRow): Crowd {
    const { cabin, stops, currency, return_from, return_to, origin_nearby_km, dest_nearby_km } = row;
    const { terms, crowds } = remembered(
      byTerms,
      `${cabin} ${stops} ${currency} ${return_from} ${return_to}`,
      () => ({ terms: { cabin, stops, currency, return_from, return_to }, crowds: new Map() }),
    );
    const places = remembered(
      knownPlaces,
      `${row.origin_codes} ${row.dest_codes} ${origin_nearby_km} ${dest_nearby_km}`,
      () => ({
        origin_codes: splitList(row.origin_codes),
        dest_codes: splitList(row.dest_codes),
        origin_nearby_km,
        dest_nearby_km,
      }),
    );
    return remembered(crowds, places, () => ({ terms, places, newest: NO_RECORD }));
  }

  return {
    add(row: DemandRow): void {
      if (end === records.length) {
        const full = records;
        (records = new Uint32Array(2 * end)).set(full);
      }
      const crowd = crowdOf(row);
      const days = [dayNumber(row.depart_from), dayNumber(row.depart_to)];
      records.set([row.seq, row.trip_version, ...days, crowd.newest], end);
      crowd.newest = end;
      end += RECORD_LENGTH;
    },

    /** Hands over the crowds, those with the same terms together, and forgets them. */
    *takeCrowds(): Generator<Crowd[]> {
      for (const [key, { crowds }] of byTerms) {
        byTerms.delete(key);
        yield [...crowds.values()];
      }
    },

    /** Oldest first, and without the days already past. */
    watchersOf({ places, newest }: Crowd, now: number): Watcher[] {
      const today = dayNumber(todayAt(places.origin_codes[0], now));
      const watchers: Watcher[] = [];
      for (let at = newest; at !== NO_RECORD; at = records[at + 4]!) {
        const [from, to] = [Math.max(records[at + 2]!, today), records[at + 3]!];
        if (from <= to) watchers.push({ seq: records[at]!, trip_version: records[at + 1]!, from, to });
      }
      return watchers.reverse();
    },
  };
}
export type Demand = ReturnType<typeof createDemand>;
