import { usualRange } from '@fpt/core/alerts';
import type { PriceGuide, PriceGuideRequest } from '@fpt/core/api';
import { DAY_MS, dayFromNumber, toInstant } from '@fpt/core/dates';
import { perPersonMinor, toMajor } from '@fpt/core/money';
import { allowedDepartures, dateRulesOf, tripProblems, whenNew, type Trip } from '@fpt/core/trips';
import { knownPrices, type KnownPrice } from '../alerts/knownPrices';
import { ruledOutOf } from '../alerts/ruledOut';
import type { Database } from '../db/schema';
import { ApiError, pricesUnavailable, refuseProblems } from '../errors';
import { offerOf, storeFares } from '../offers/store';
import { lengthOf } from '../source/callDates';
import type { Caller } from '../source/callQueue';
import { offerIdOf, type Fare } from '../source/fare';
import { CHEAPEST_KEPT } from '../source/recentSearches';
import { searchTrip } from '../source/searchTrip';
import type { FareSource } from '../source/source';
import type { Purpose } from '../source/terms';
import { callsFor, daysLeft } from '../source/tripCalls';
import type { TripSearch } from '../source/tripResult';

/** Where calls are limited, a guide looks at no more dates than this. */
const CALLS_UNDER_QUOTA = 10;
/**
 * The form asks again after each edit, so a wide trip is only sampled. These count an airport pair on a date:
 * `watch` brings one offer for each, and `browse` all that there are.
 */
const MOST_PAIR_DATES: Record<Purpose, number> = { watch: 2000, browse: 600 };

interface Needs {
  db: Database;
  fares: FareSource;
  now(): number;
}

interface Price extends KnownPrice {
  fare?: Fare;
}

const priceOf = (fare: Fare): Price => ({
  date: dayFromNumber(fare.day),
  price: fare.price,
  approx: fare.facts.approx,
  seenAt: fare.fetchedAt,
  fare,
});

/** Cheapest first. Of equal prices the earlier in `prices` stays. */
function lowOfEachDay(prices: Price[]): Price[] {
  const lows = new Map<string, Price>();
  for (const price of prices.toSorted((a, b) => a.price - b.price)) {
    if (!lows.has(price.date)) lows.set(price.date, price);
  }
  return [...lows.values()];
}

/** Whether checks have lately priced as many days as the guide's own calls could. */
function knowsEnough(known: KnownPrice[], trip: Trip, now: number): boolean {
  const days = allowedDepartures(dateRulesOf(trip), daysLeft(trip, now)).length;
  return known.filter(({ seenAt }) => now - seenAt < DAY_MS).length >= Math.min(days, CALLS_UNDER_QUOTA);
}

/** How many of a trip's calls stay within `MOST_PAIR_DATES`. */
function callsWorthReading({ fares, now }: Needs, trip: Trip, purpose: Purpose): number {
  const [call] = callsFor(trip, fares.shape, now(), purpose).spread(1);
  if (!call) return 0;
  const returns = call.terms.purpose === 'browse' ? lengthOf(call.returnDays) : 1;
  const pairDates = call.origins.length * call.dests.length * lengthOf(call.days) * returns;
  return Math.floor(MOST_PAIR_DATES[call.terms.purpose] / pairDates);
}

/** Takes at most half of the calls that the account has left, so that the alert's first price can follow. */
function lookAt(needs: Needs, trip: Trip, caller: Caller, purpose: Purpose, day?: number) {
  const { shares, quota, recentSearches } = needs.fares;
  const limits = [
    Math.floor(shares.left(caller) / 2),
    callsWorthReading(needs, trip, purpose),
    quota ? CALLS_UNDER_QUOTA : Infinity,
  ];
  const maxCalls = Math.max(Math.min(...limits), 1);
  const search = searchTrip(needs, trip, {
    purpose,
    caller,
    limit: CHEAPEST_KEPT,
    partly: { maxCalls, day },
  });
  recentSearches.add(trip, search);
  return search;
}

const faresOf = (search?: TripSearch) => (search ? [...search.offers, ...search.dailyLows] : []);

/** What the trip costs: from a search just made, else from the source and from what checks have seen. */
async function findPrices(
  needs: Needs,
  { outdated_offer_ids, ...trip }: PriceGuideRequest,
  caller: Caller,
): Promise<{ prices: Price[]; search?: TripSearch }> {
  const isOutdated = (fare: Fare) => outdated_offer_ids.includes(offerIdOf(fare));
  const pricesOf = (fares: Fare[]) =>
    fares.filter((fare) => fare.departsAt > needs.now() && !isOutdated(fare)).map(priceOf);

  const recent = await needs.fares.recentSearches.find(trip);
  const outdated = faresOf(recent).find(isOutdated);
  if (recent?.complete && !outdated) return { prices: pricesOf(faresOf(recent)), search: recent };

  // A known price names no offer, so it may be that of an outdated one.
  const hasOutdated = outdated_offer_ids.length > 0;
  const known = hasOutdated ? [] : await knownPrices(needs.db, trip, needs.now());
  if (needs.fares.quota && knowsEnough(known, trip, needs.now())) return { prices: known };

  const earlier = [...pricesOf(faresOf(recent)), ...known];
  try {
    // A source that still lists an outdated fare as its day's cheapest must give that day's others too.
    const search = await lookAt(needs, trip, caller, hasOutdated ? 'browse' : 'watch', outdated?.day);
    const fresh = pricesOf(faresOf(search));
    const freshDays = new Set(fresh.map(({ date }) => date));
    const otherDays = search.complete ? [] : earlier.filter(({ date }) => !freshDays.has(date));
    return { prices: [...fresh, ...otherDays], search };
  } catch (error) {
    if (error instanceof ApiError && earlier.length > 0) return { prices: earlier };
    throw error;
  }
}

export async function priceGuide(
  needs: Needs,
  request: PriceGuideRequest,
  caller: Caller,
): Promise<PriceGuide> {
  const { currency, passengers } = request;
  // An alert being edited may have begun, so days already past are left out, not refused.
  refuseProblems(tripProblems(request, whenNew(request, needs.now())));
  const { prices, search } = await findPrices(needs, request, caller);
  const lows = lowOfEachDay(prices);
  const [cheapest] = lows;
  const complete = search?.complete ?? false;
  const wasSampled = search !== undefined && search.calls.made < search.calls.needed;
  if (!cheapest && !complete && !wasSampled) throw pricesUnavailable();
  if (cheapest?.fare) await storeFares(needs.db, [cheapest.fare]);

  const each = ({ price }: Price) => toMajor(perPersonMinor(price, passengers), currency);
  return {
    currency,
    cheapest: cheapest
      ? {
          price: each(cheapest),
          approx: cheapest.approx,
          depart_date: cheapest.date,
          seen_at: toInstant(cheapest.seenAt),
          offer: cheapest.fare ? offerOf(cheapest.fare) : null,
        }
      : null,
    most_days: usualRange(lows.map(each)),
    complete,
    ruled_out: cheapest || !complete ? null : ruledOutOf(search?.nearMiss),
  };
}
