import { laterDay } from '@fpt/core/dates';
import { daySpan, routeOf, todayAt, type DaySpan, type Trip } from '@fpt/core/trips';
import type { Services } from '../services';
import { resultFor, type TripResult } from './answer';
import type { Urgency } from './callQueue';
import { planCalls, queryFor } from './planCalls';
import type { FareQuery } from './provider';

export const daysLeft = (trip: Pick<Trip, 'depart_from' | 'depart_to'>, today: string): DaySpan =>
  daySpan(laterDay(trip.depart_from, today), trip.depart_to);

interface SearchOptions {
  purpose: FareQuery['purpose'];
  passengers?: number;
  limit?: number;
  urgency?: Urgency;
}

/** The fares that fit one trip, asked for now. */
export async function searchTrip(
  { fares, now }: Services,
  trip: Trip,
  { purpose, passengers, limit = Infinity, urgency = 'urgent' }: SearchOptions,
): Promise<TripResult> {
  const route = routeOf(trip);
  const days = daysLeft(trip, todayAt(trip.origin_codes[0], now()));
  const [calls = []] = planCalls([{ route, days: days.from <= days.to ? [days] : [] }]).values();
  const answers = await Promise.all(
    calls.map(async (call) => {
      const answer = await fares.search(queryFor(call, trip, purpose, passengers), urgency);
      // Trimmed as each arrives, since a wide search is a hundred large replies.
      const { offers, complete } = resultFor([answer], route, days, now(), limit);
      return { ...answer, fares: [...offers], complete, malformed: [], unpriced: [] };
    }),
  );
  return resultFor(answers, route, days, now(), limit);
}
