import { dayFromNumber } from '@fpt/core/dates';
import { countOf, type Problem, type Trip } from '@fpt/core/trips';
import type { SourceShape } from './shape';
import { callsFor, daysLeft } from './tripCalls';

const anyOf = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** The changes that would save calls, each with the field to change. */
function* waysToNarrow(trip: Trip, shape: SourceShape, now: number, limit: number): Generator<Problem> {
  const countWith = (change: Partial<Trip>) => callsFor({ ...trip, ...change }, shape, now).count;
  const count = countWith({});

  const { from } = daysLeft(trip, now);
  const countOver = (days: number) => countWith({ depart_to: dayFromNumber(from + days - 1) });
  let days = 0;
  while (countOver(days + 1) <= limit) days += 1;
  // The first days may fit only because the trip cannot leave on them.
  if (days > 0 && countOver(days) > 0) {
    yield { field: 'depart_to', message: `pick at most ${countOf(days, 'departure day')}` };
  } else if (countOver(days + 1) < count) yield { field: 'depart_to', message: 'pick fewer departure days' };

  const noNearby = { origin_nearby_km: null, dest_nearby_km: null };
  if (countWith(noNearby) < count) {
    const field = trip.origin_nearby_km ? 'origin_nearby_km' : 'dest_nearby_km';
    yield { field, message: 'leave out nearby airports' };
  }
  const onePair = { origin_codes: trip.origin_codes.slice(0, 1), dest_codes: trip.dest_codes.slice(0, 1) };
  if (countWith({ ...noNearby, ...onePair }) < countWith(noNearby)) {
    yield {
      field: trip.origin_codes.length > 1 ? 'origin_codes' : 'dest_codes',
      message: 'pick fewer airports',
    };
  }
  const hasStay = trip.nights_min !== null;
  if (countWith(hasStay ? { nights_max: trip.nights_min } : { return_from: trip.return_to }) < count) {
    yield { field: hasStay ? 'nights_max' : 'return_to', message: 'pick fewer return days' };
  }
}

/** What is wrong with a search or an alert that takes over `limit` calls, and how to narrow it. */
export function widthProblems(
  what: 'search' | 'alert',
  trip: Trip,
  shape: SourceShape,
  now: number,
  limit: number,
): Problem[] {
  const { count } = callsFor(trip, shape, now);
  if (count <= limit) return [];
  const ways = [...waysToNarrow(trip, shape, now, limit)];
  const message =
    `This ${what} is too wide: it takes ${count.toLocaleString('en')} fare look-ups, and one ${what} may take ${limit}. ` +
    `To narrow it, ${anyOf.format(ways.map((way) => way.message))}.`;
  return [{ field: ways[0]?.field ?? 'depart_to', message }];
}
