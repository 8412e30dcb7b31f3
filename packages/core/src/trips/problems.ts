import { withNearby } from '../airports';
import { daysBetween } from '../dates';
import { MAX_AIRPORTS_WITH_NEARBY, MAX_RANGE_DAYS, type Trip } from './schemas';
import { todayAt } from './today';

export interface Problem {
  field: string;
  message: string;
}

export type DepartureRange = Pick<Trip, 'depart_from' | 'depart_to'>;

function* airportProblems(trip: Trip): Generator<Problem> {
  const shared = trip.origin_codes.find((code) => trip.dest_codes.includes(code));
  if (shared)
    yield { field: 'dest_codes', message: `Origin and destination must differ: both have ${shared}.` };
  for (const side of ['origin', 'dest'] as const) {
    const count = withNearby(trip[`${side}_codes`], trip[`${side}_nearby_km`]).length;
    if (count > MAX_AIRPORTS_WITH_NEARBY) {
      const message = `That radius takes in ${count} airports, and the limit is ${MAX_AIRPORTS_WITH_NEARBY}.`;
      yield { field: `${side}_nearby_km`, message };
    }
  }
}

function* departureProblems(trip: Trip, today: string, saved?: DepartureRange): Generator<Problem> {
  if (trip.depart_from < today && trip.depart_from !== saved?.depart_from) {
    yield { field: 'depart_from', message: 'The first departure day has passed. Pick today or later.' };
  }
  if (trip.depart_to < trip.depart_from) {
    yield { field: 'depart_to', message: 'The last departure day is before the first.' };
  } else if (trip.depart_to < today && trip.depart_to !== saved?.depart_to) {
    yield { field: 'depart_to', message: 'The last departure day has passed. Pick today or later.' };
  } else if (daysBetween(trip.depart_from, trip.depart_to) > MAX_RANGE_DAYS) {
    yield { field: 'depart_to', message: `The departure range is at most ${MAX_RANGE_DAYS} days.` };
  }
}

function* returnProblems({ depart_from, return_from, return_to }: Trip): Generator<Problem> {
  if (return_from === null && return_to === null) return;
  if (return_from === null) yield { field: 'return_from', message: 'A return needs its first day too.' };
  else if (return_to === null) yield { field: 'return_to', message: 'A return needs its last day too.' };
  else if (return_from < depart_from) {
    yield { field: 'return_from', message: 'The return cannot start before the first departure day.' };
  } else if (return_to < return_from) {
    yield { field: 'return_to', message: 'The last return day is before the first.' };
  }
}

/** The rules between a trip's fields. An edit passes `saved`, whose days may stay though they have passed. */
export const tripProblems = (trip: Trip, now: number, saved?: DepartureRange): Problem[] => [
  ...airportProblems(trip),
  ...departureProblems(trip, todayAt(trip.origin_codes[0], now), saved),
  ...returnProblems(trip),
];
