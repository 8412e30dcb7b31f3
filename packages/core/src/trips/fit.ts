import { distanceKm, findAirport } from '../airports';
import { isWithin, weekdayOf, type DaySpan, type Route } from './route';
import type { Cabin } from './schemas';

/** What decides whether an offer answers a trip. Days are day numbers, at the departure airport. */
export interface Journey {
  origin: string;
  dest: string;
  day: number;
  departsAt: number;
  returnDay: number | null;
  returnOrigin: string | null;
  returnDest: string | null;
  /** `HH:MM` at the airport that each direction leaves from. */
  clock: string;
  returnClock: string | null;
  /** Of the direction that has more. */
  stops: number;
  /** Of the direction that takes longer. */
  minutes: number;
  cabin: Cabin;
  /** These two are true only when the fare says so. */
  hasCheckedBag: boolean;
  isSelfTransfer: boolean;
}

/** The parts of a trip that a source may ignore, so that a fare which it returns can be ruled out by them. */
export const CHOICES = [
  'nights',
  'weekdays',
  'departure_times',
  'max_hours',
  'checked_bag',
  'no_self_transfer',
] as const;
export type Choice = (typeof CHOICES)[number];

const leavesInTime = (clock: string | null, { earliest_departure, latest_departure }: Route) =>
  clock === null || (clock >= (earliest_departure ?? clock) && clock <= (latest_departure ?? clock));

const MEETS: Record<Choice, (journey: Journey, route: Route) => boolean> = {
  nights: ({ day, returnDay }, { nights }) =>
    !nights || (returnDay !== null && isWithin(returnDay - day, nights)),
  weekdays: ({ day }, { weekdays }) => !weekdays || weekdays.includes(weekdayOf(day)),
  departure_times: ({ clock, returnClock }, route) =>
    leavesInTime(clock, route) && leavesInTime(returnClock, route),
  max_hours: ({ minutes }, { max_hours }) => max_hours === null || minutes <= max_hours * 60,
  checked_bag: ({ hasCheckedBag }, { checked_bag }) => !checked_bag || hasCheckedBag,
  no_self_transfer: ({ isSelfTransfer }, { no_self_transfer }) => !no_self_transfer || !isSelfTransfer,
};

/** Whether it is on the route's pairs and days, as far as those could be read. */
export const mayBeOnRoute = ({ origin, dest, day }: Partial<Journey>, route: Route, days: DaySpan): boolean =>
  (day === undefined || isWithin(day, days)) &&
  (origin === undefined || route.origins.has(origin)) &&
  (dest === undefined || route.dests.has(dest));

function returnsAsAsked({ returnDay }: Journey, { returnDays, nights }: Route): boolean {
  if (returnDay === null) return !returnDays && !nights;
  return returnDays ? isWithin(returnDay, returnDays) : nights !== null;
}

const FURTHEST_RETURN_KM = 300;

function isAtOrNear(code: string, expected: string, own: ReadonlySet<string>): boolean {
  if (own.has(code)) return true;
  const airport = findAirport(code);
  return airport !== undefined && distanceKm(airport, findAirport(expected)!) <= FURTHEST_RETURN_KM;
}

function leadsHome({ origin, dest, returnOrigin, returnDest }: Journey, route: Route): boolean {
  if (returnOrigin === null || returnDest === null) return true;
  // On a short route, a second flight out is within reach of both ends.
  if (returnOrigin === origin || returnDest === dest) return false;
  return isAtOrNear(returnOrigin, dest, route.dests) && isAtOrNear(returnDest, origin, route.origins);
}

const fitsButForChoices = (journey: Journey, route: Route, days: DaySpan, now: number) =>
  mayBeOnRoute(journey, route, days) &&
  journey.origin !== journey.dest &&
  journey.departsAt > now &&
  journey.stops <= route.maxStops &&
  journey.cabin === route.cabin &&
  returnsAsAsked(journey, route) &&
  leadsHome(journey, route);

export const journeyFits = (journey: Journey, route: Route, days: DaySpan, now: number): boolean =>
  fitsButForChoices(journey, route, days, now) && CHOICES.every((choice) => MEETS[choice](journey, route));

/** The choices that keep a journey from fitting. None when it fits, or when it is another trip altogether. */
export const choicesRulingOut = (journey: Journey, route: Route, days: DaySpan, now: number): Choice[] =>
  fitsButForChoices(journey, route, days, now)
    ? CHOICES.filter((choice) => !MEETS[choice](journey, route))
    : [];

/** A fare that would fit if `choices` were given up. */
export interface NearMiss<Fare> {
  fare: Fare;
  choices: Choice[];
}

/**
 * What to show when no fare fits: of those that the fewest choices rule out, the cheapest.
 * The nearest miss of many replies is the nearest miss among the nearest of each.
 */
export function nearestMiss<Fare extends Journey & { price: number }>(
  fares: Iterable<Fare>,
  route: Route,
  days: DaySpan,
  now: number,
): NearMiss<Fare> | null {
  let nearest: NearMiss<Fare> | null = null;
  for (const fare of fares) {
    const choices = choicesRulingOut(fare, route, days, now);
    if (choices.length === 0) continue;
    if (!nearest || (choices.length - nearest.choices.length || fare.price - nearest.fare.price) < 0) {
      nearest = { fare, choices };
    }
  }
  return nearest;
}
