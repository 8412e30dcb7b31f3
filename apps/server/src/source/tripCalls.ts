import { laterDay } from '@fpt/core/dates';
import { daySpan, routeOf, todayAt, type DaySpan, type Trip } from '@fpt/core/trips';
import { tiles, type CallAirports } from './callAirports';
import { datesToAsk, lengthOf, type CallDates } from './callDates';
import { maxPairsFor, type PlannedCall } from './planCalls';
import type { SourceShape } from './shape';
import { termsOf, type Purpose } from './terms';

/** Past this, each pair's and day's cheapest offers fill any list, and all offers would be too many to read. */
const MAX_BROWSED_PAIR_DAYS_OF_A_TRIP = 1500;

export const daysLeft = (
  trip: Pick<Trip, 'origin_codes' | 'depart_from' | 'depart_to'>,
  now: number,
): DaySpan => daySpan(laterDay(trip.depart_from, todayAt(trip.origin_codes[0], now)), trip.depart_to);

/** The calls for one trip alone. They are counted without being listed, since there may be millions. */
export function callsFor(trip: Trip, shape: SourceShape, now: number, purpose: Purpose = 'watch') {
  const route = routeOf(trip);
  const days = daysLeft(trip, now);
  // A search takes as many calls as an alert for the same trip.
  const watching = termsOf(trip);
  const isWide = route.origins.size * route.dests.size * lengthOf(days) > MAX_BROWSED_PAIR_DAYS_OF_A_TRIP;
  const terms = isWide ? watching : termsOf(trip, purpose);
  const dates = datesToAsk(route, [days], shape);
  const tilesBySize = new Map<number, CallAirports[]>();
  function tilesFor(date: CallDates) {
    const maxPairs = maxPairsFor(watching, date, shape);
    if (!tilesBySize.has(maxPairs))
      tilesBySize.set(maxPairs, tiles([...route.origins], [...route.dests], maxPairs));
    return tilesBySize.get(maxPairs)!;
  }

  return {
    count: dates.reduce((sum, date) => sum + tilesFor(date).length, 0),

    /** At most `limit` of the calls, those that leave nearest to `day` first. */
    nearest(day: number, limit: number): PlannedCall[] {
      const distance = ({ days }: CallDates) => Math.max(days.from - day, day - days.to, 0);
      const calls: PlannedCall[] = [];
      for (const date of dates.toSorted((a, b) => distance(a) - distance(b))) {
        for (const tile of tilesFor(date).slice(0, limit - calls.length))
          calls.push({ ...tile, ...date, terms });
      }
      return calls;
    },

    /** At most `limit` of the calls: the picked airports before those nearby, and evenly over the dates. */
    spread(limit: number): PlannedCall[] {
      const calls: PlannedCall[] = [];
      for (let turn = 0; calls.length < limit; turn++) {
        const open = dates.filter((date) => turn < tilesFor(date).length);
        if (open.length === 0) break;
        const count = Math.min(open.length, limit - calls.length);
        for (let index = 0; index < count; index++) {
          const date = open[Math.floor((index * open.length) / count)]!;
          calls.push({ ...tilesFor(date)[turn]!, ...date, terms });
        }
      }
      return calls;
    },
  };
}
