import { dayFromNumber, laterDay } from '@fpt/core/dates';
import { countOf, daySpan, routeOf, todayAt, type DaySpan, type Trip } from '@fpt/core/trips';
import { ApiError } from '../errors';
import { tiles, type CallAirports } from './callAirports';
import { datesToAsk, type CallDates } from './callDates';
import { maxPairsFor, type PlannedCall } from './planCalls';
import type { SourceShape } from './shape';
import { termsOf, type Purpose } from './terms';

export const daysLeft = (
  trip: Pick<Trip, 'origin_codes' | 'depart_from' | 'depart_to'>,
  now: number,
): DaySpan => daySpan(laterDay(trip.depart_from, todayAt(trip.origin_codes[0], now)), trip.depart_to);

/** The calls for one trip alone. They are counted without being listed, since there may be millions. */
export function callsFor(trip: Trip, shape: SourceShape, now: number, purpose: Purpose = 'watch') {
  const route = routeOf(trip);
  const terms = termsOf(trip, purpose);
  // A search takes as many calls as an alert for the same trip.
  const watching = termsOf(trip);
  const dates = datesToAsk(route, [daysLeft(trip, now)], shape);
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

/** The refusal of a search that takes over `limit` calls. It names the changes that would save the most. */
export function tooWide(
  trip: Trip,
  shape: SourceShape,
  now: number,
  purpose: Purpose,
  limit: number,
): ApiError {
  const countWith = (change: Partial<Trip>) => callsFor({ ...trip, ...change }, shape, now, purpose).count;
  const count = countWith({});
  const { from } = daysLeft(trip, now);
  const lastDayOf = (days: number) => dayFromNumber(from + days - 1);
  let daysThatFit = 0;
  while (countWith({ depart_to: lastDayOf(daysThatFit + 1) }) <= limit) daysThatFit += 1;

  const noNearby = { origin_nearby_km: null, dest_nearby_km: null };
  const onePair = {
    ...noNearby,
    origin_codes: trip.origin_codes.slice(0, 1),
    dest_codes: trip.dest_codes.slice(0, 1),
  };
  const oneReturn =
    trip.nights_min === null ? { return_from: trip.return_to } : { nights_max: trip.nights_min };
  const ways = [
    daysThatFit > 0
      ? { field: 'depart_to', advice: `pick at most ${countOf(daysThatFit, 'departure day')}`, count: 0 }
      : {
          field: 'depart_to',
          advice: 'pick fewer departure days',
          count: countWith({ depart_to: lastDayOf(1) }),
        },
    {
      field: trip.origin_nearby_km ? 'origin_nearby_km' : 'dest_nearby_km',
      advice: 'leave out nearby airports',
      count: countWith(noNearby),
    },
    {
      field: 'origin_codes',
      advice: 'pick fewer airports',
      count: countWith(onePair) < countWith(noNearby) ? countWith(onePair) : count,
    },
    {
      field: trip.nights_min === null ? 'return_to' : 'nights_max',
      advice: 'pick fewer return days',
      count: countWith(oneReturn),
    },
  ].filter((way) => way.count < count);
  const advice = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(ways.map((way) => way.advice));
  return new ApiError(
    'invalid',
    `This search is too wide: it takes ${count.toLocaleString('en')} fare look-ups, and one search may take ${limit}. To narrow it, ${advice}.`,
    ways[0]?.field,
  );
}
