import { dayFromNumber } from '@fpt/core/dates';
import { allowedDepartures, countOf, dateRulesOf, type Problem, type Trip } from '@fpt/core/trips';
import type { SourceShape } from './shape';
import { callsFor, daysLeft } from './tripCalls';

const anyOf = new Intl.ListFormat('en-GB', { type: 'disjunction' });

/** The changes that would save calls, each with the field to change. */
function* waysToNarrow(
  trip: Trip,
  shape: SourceShape,
  now: number,
  { total, limit }: { total: number; limit: number },
): Generator<Problem> {
  const { from, to } = daysLeft(trip, now);
  const firstDay = allowedDepartures(dateRulesOf(trip), { from, to })[0]!.day;
  const countUpTo = (day: number, change?: Partial<Trip>) =>
    callsFor({ ...trip, ...change, depart_to: dayFromNumber(day) }, shape, now).count;

  let lastDay = firstDay - 1;
  while (countUpTo(lastDay + 1) <= limit) lastDay += 1;
  if (lastDay >= firstDay) {
    yield { field: 'depart_to', message: `pick at most ${countOf(lastDay - from + 1, 'departure day')}` };
  } else if (countUpTo(firstDay) < total) yield { field: 'depart_to', message: 'pick fewer departure days' };

  // Tried on the first departure alone, since the whole trip may have tens of thousands of dates.
  const countWith = (change: Partial<Trip>) => countUpTo(firstDay, change);
  const count = countWith({});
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
  const ways = [...waysToNarrow(trip, shape, now, { total: count, limit })];
  const message =
    `This ${what} is too wide: it takes ${count.toLocaleString('en')} fare look-ups, and one ${what} may take ${limit}. ` +
    `To narrow it, ${anyOf.format(ways.map((way) => way.message))}.`;
  return [{ field: ways[0]?.field ?? 'depart_to', message }];
}
