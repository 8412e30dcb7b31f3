import type { CheckResult } from '@fpt/core/alerts';
import {
  journeyFits,
  mayBeOnRoute,
  nearestMiss,
  type DaySpan,
  type Journey,
  type NearMiss,
  type Route,
} from '@fpt/core/trips';
import { ranked, type Answer } from './answer';
import type { Fare } from './fare';

export interface TripResult extends CheckResult<Fare> {
  askedAt: number;
  /** When no fare fits: the one that comes nearest, and the choices that rule it out. */
  nearMiss?: NearMiss<Fare> | null;
}

export interface TripSearch extends TripResult {
  /** The cheapest fitting fare of each departure day, by day. */
  dailyLows: Fare[];
  calls: { made: number; needed: number };
}

function judge(answer: Answer, route: Route, days: DaySpan, now: number, limit: number): TripResult {
  const fits = (journey: Journey) => journeyFits(journey, route, days, now);
  const mayBeOurs = (journey: Partial<Journey>) => mayBeOnRoute(journey, route, days);
  const offers: Fare[] = [];
  for (const fare of answer.fares) if (fits(fare) && offers.push(fare) === limit) break;
  const onlyMalformed = answer.malformed.some(mayBeOurs) && !answer.fares.some(mayBeOurs);
  return {
    offers,
    complete: answer.complete && !onlyMalformed && !answer.unpriced.some(fits),
    askedAt: Math.min(answer.askedAt, now),
    nearMiss: offers.length === 0 ? nearestMiss(answer.fares, route, days, now) : null,
  };
}

/** One result from those of several calls for a trip. */
export function joinResults(
  results: readonly TripResult[],
  route: Route,
  days: DaySpan,
  now: number,
  limit: number,
): TripResult {
  const offers = ranked(results.flatMap((result) => result.offers)).slice(0, limit);
  const misses = results.flatMap((result) => result.nearMiss?.fare ?? []);
  return {
    offers,
    complete: results.every((result) => result.complete),
    askedAt: results.reduce((first, result) => Math.min(first, result.askedAt), now),
    nearMiss: offers.length === 0 ? nearestMiss(misses, route, days, now) : null,
  };
}

/** Judges answers, which may serve many trips, on one trip's own pairs and days. Keeps its `limit` cheapest fares. */
export function resultFor(
  answers: readonly Answer[],
  route: Route,
  days: DaySpan,
  now: number,
  limit: number,
): TripResult {
  const results = answers.map((answer) => judge(answer, route, days, now, limit));
  return results.length === 1 ? results[0]! : joinResults(results, route, days, now, limit);
}
