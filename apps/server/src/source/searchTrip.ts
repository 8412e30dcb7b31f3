import { routeOf, type Trip } from '@fpt/core/trips';
import { ApiError, refuseProblems } from '../errors';
import { cheapestFirst, type Answer } from './answer';
import type { Caller } from './callQueue';
import type { Fare } from './fare';
import { queryFor, type PlannedCall } from './planCalls';
import type { FareSource } from './source';
import type { Purpose } from './terms';
import { widthProblems } from './tooWide';
import { callsFor, daysLeft } from './tripCalls';
import { joinResults, resultFor, type TripResult, type TripSearch } from './tripResult';

export interface SearchOptions {
  purpose: Purpose;
  caller: Caller;
  /** How many of the cheapest fares to keep. */
  limit?: number;
  /**
   * Takes a part of a trip that would be refused as too wide: at most `maxCalls`, and what the caller has left.
   * They are the calls nearest to `day`, or else spread over the dates. The result is then not complete.
   */
  partly?: { day?: number; maxCalls?: number };
  /** Sees each answer whole, before it is trimmed. */
  onAnswer?(call: PlannedCall, answer: Answer): void | Promise<void>;
}

const quotaSpent = () =>
  new ApiError(
    'prices_unavailable',
    'This server has too few fare look-ups left for now. Narrow the search, or try again later.',
  );

/** Picks the calls to make, and charges the caller for them. */
async function admit(fares: FareSource, trip: Trip, now: number, { purpose, caller, partly }: SearchOptions) {
  const { shape, shares, quota } = fares;
  const plan = callsFor(trip, shape, now, purpose);
  if (!partly && plan.count > shares.widestSearch)
    refuseProblems(widthProblems('search', trip, shape, now, shares.widestSearch));
  // A confirm with no call left is answered as unknown, so that the traveller can still book.
  const due = quota && caller.urgency === 'search' ? await quota.due('search') : Infinity;
  const affordable = Math.max(Math.min(shares.left(caller), due), 1);
  const count = partly ? Math.min(plan.count, partly.maxCalls ?? Infinity, affordable) : plan.count;
  if (count > due) throw quotaSpent();
  shares.charge(caller, count);
  return {
    calls: partly?.day === undefined ? plan.spread(count) : plan.nearest(partly.day, count),
    needed: plan.count,
  };
}

/** The fares that fit one trip, asked for now. It is refused when it takes more calls than the caller has. */
export async function searchTrip(
  { fares, now }: { fares: FareSource; now(): number },
  trip: Trip,
  options: SearchOptions,
): Promise<TripSearch> {
  const { caller, limit = Infinity, onAnswer } = options;
  const route = routeOf(trip);
  const days = daysLeft(trip, now());
  const { calls, needed } = await admit(fares, trip, now(), options);

  let result: TripResult = { offers: [], complete: calls.length === needed, askedAt: Infinity };
  const lowOfDay = new Map<number, Fare>();
  // Trimmed as each arrives, since a wide search is a hundred large replies.
  function keep(answer: Answer) {
    const found = resultFor([answer], route, days, now(), Infinity);
    for (const fare of found.offers) {
      const low = lowOfDay.get(fare.day);
      if (!low || cheapestFirst(fare, low) < 0) lowOfDay.set(fare.day, fare);
    }
    result = joinResults(
      [result, { ...found, offers: found.offers.slice(0, limit) }],
      route,
      days,
      now(),
      limit,
    );
  }
  await Promise.all(
    calls.map((call) =>
      fares.search(queryFor(call), caller, async (answer) => {
        if (answer.outcome === 'unsent') fares.shares.refund(caller, 1);
        keep(answer);
        await onAnswer?.(call, answer);
      }),
    ),
  );
  return {
    ...result,
    askedAt: Math.min(result.askedAt, now()),
    dailyLows: [...lowOfDay.values()].sort((a, b) => a.day - b.day),
    calls: { made: calls.length, needed },
  };
}
