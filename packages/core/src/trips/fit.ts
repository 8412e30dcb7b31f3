import { withNearby } from '../airports';
import { dayNumber } from '../dates';
import type { Cabin, StopLimit, Trip } from './schemas';

/** What decides whether an offer answers a trip. Days are day numbers, at the departure airport. */
export interface Journey {
  origin: string;
  dest: string;
  day: number;
  departsAt: number;
  returnDay: number | null;
  /** Of the direction that has more. */
  stops: number;
  cabin: Cabin;
}

/** A trip without its departure days, with the nearby airports filled in. */
export interface Route {
  origins: ReadonlySet<string>;
  dests: ReadonlySet<string>;
  returnDays: DaySpan | null;
  maxStops: number;
  cabin: Cabin;
}

export interface DaySpan {
  from: number;
  to: number;
}

export const MAX_STOPS: Record<StopLimit, number> = { direct: 0, one: 1, any: Infinity };

export const daySpan = (from: string, to: string): DaySpan => ({ from: dayNumber(from), to: dayNumber(to) });

export const routeOf = (trip: Omit<Trip, 'depart_from' | 'depart_to'>): Route => ({
  origins: new Set(withNearby(trip.origin_codes, trip.origin_nearby_km)),
  dests: new Set(withNearby(trip.dest_codes, trip.dest_nearby_km)),
  returnDays: trip.return_from && trip.return_to ? daySpan(trip.return_from, trip.return_to) : null,
  maxStops: MAX_STOPS[trip.stops],
  cabin: trip.cabin,
});

const within = (day: number, span: DaySpan) => day >= span.from && day <= span.to;

/** Whether it is on the route's pairs and days, as far as those could be read. */
export const mayBeOnRoute = ({ origin, dest, day }: Partial<Journey>, route: Route, days: DaySpan): boolean =>
  (day === undefined || within(day, days)) &&
  (origin === undefined || route.origins.has(origin)) &&
  (dest === undefined || route.dests.has(dest));

export function journeyFits(journey: Journey, route: Route, days: DaySpan, now: number): boolean {
  const { returnDay } = journey;
  return (
    mayBeOnRoute(journey, route, days) &&
    journey.origin !== journey.dest &&
    journey.departsAt > now &&
    journey.stops <= route.maxStops &&
    journey.cabin === route.cabin &&
    (route.returnDays === null
      ? returnDay === null
      : returnDay !== null && within(returnDay, route.returnDays))
  );
}
