import { setTimeout as sleep } from 'node:timers/promises';
import { FREE_SEARCH_WAIT_MS } from '@fpt/core/accounts';
import { isFailure } from '@fpt/core/alerts';
import type { LowestPrice, SearchResult } from '@fpt/core/api';
import { tripProblems, whenNew, type Trip } from '@fpt/core/trips';
import { ruledOutOf } from '../alerts/ruledOut';
import { pricesUnavailable, refuseProblems } from '../errors';
import type { Caller } from '../source/callQueue';
import { searchTrip } from '../source/searchTrip';
import { offerOf, storeFares } from '../offers/store';
import { distinctFares } from '../source/fare';
import type { PriceSources } from './dayPrices';

const MAX_RESULTS = 200;
// A timer may fire a little early.
const TIMER_SLACK_MS = 5;

export async function searchOffers(
  services: PriceSources & { stopping: AbortSignal },
  request: Trip,
  isPremium: boolean,
  caller: Caller,
): Promise<SearchResult> {
  refuseProblems(tripProblems(request, services.now()));
  const search = searchTrip(services, request, { purpose: 'browse', caller, limit: MAX_RESULTS + 1 });
  services.fares.recentSearches.add(request, search);
  const [result] = await Promise.all([
    search,
    !isPremium &&
      sleep(FREE_SEARCH_WAIT_MS + TIMER_SLACK_MS, undefined, { signal: services.stopping }).catch(() => {
        throw pricesUnavailable();
      }),
  ]);
  if (isFailure(result)) throw pricesUnavailable();
  const fares = distinctFares(result.offers.slice(0, MAX_RESULTS));
  await storeFares(services.db, fares);
  return {
    offers: fares.map(offerOf),
    has_more: result.offers.length > MAX_RESULTS,
    complete: result.complete,
    ruled_out: ruledOutOf(result.nearMiss),
  };
}

/** What the query of /lowest calls the trip's fields. */
const QUERY_NAMES: Record<string, string> = { dest_codes: 'dest', depart_from: 'from', depart_to: 'to' };

export async function lowestPrice(
  services: Omit<PriceSources, 'db'>,
  trip: Trip,
  caller: Caller,
): Promise<LowestPrice> {
  // Days already past are left out, not refused.
  const problems = tripProblems(trip, whenNew(trip, services.now()));
  refuseProblems(problems.map(({ field, message }) => ({ field: QUERY_NAMES[field] ?? field, message })));
  const result = await searchTrip(services, trip, { purpose: 'watch', caller, limit: 1 });
  if (isFailure(result)) throw pricesUnavailable();
  const best = result.offers[0]?.facts;
  return { min_price: best?.price ?? null, currency: trip.currency, approx: best?.approx ?? false };
}
