import { MINUTE_MS } from '@fpt/core/dates';
import { daySpan, mayBeOnRoute, pickTrip, routeOf, type Journey, type Trip } from '@fpt/core/trips';
import type { TripSearch } from './tripResult';

const KEPT_FOR_MS = 10 * MINUTE_MS;
const SEARCHES_KEPT = 100;
/** Enough that a few fares found gone leave the next cheapest known. */
export const CHEAPEST_KEPT = 10;

const keyOf = (trip: Trip) => JSON.stringify(pickTrip(trip));

/** The searches of the last minutes, also those under way, so that watching a trip just searched costs no call. */
export function createRecentSearches(now: () => number) {
  const searches = new Map<
    string,
    { trip: Trip; startedAt: number; search: Promise<TripSearch | undefined> }
  >();

  async function find(trip: Trip): Promise<TripSearch | undefined> {
    const recent = searches.get(keyOf(trip));
    return recent && Math.abs(now() - recent.startedAt) < KEPT_FOR_MS ? recent.search : undefined;
  }

  return {
    add(trip: Trip, search: Promise<TripSearch>): void {
      const trimmed = search.then(
        (found) => ({ ...found, offers: found.offers.slice(0, CHEAPEST_KEPT) }),
        () => undefined,
      );
      searches.delete(keyOf(trip));
      searches.set(keyOf(trip), { trip, startedAt: now(), search: trimmed });
      if (searches.size > SEARCHES_KEPT) searches.delete(searches.keys().next().value!);
    },

    find,

    /** Finds a search and forgets it, since checks will soon know more of a trip that is watched. */
    take(trip: Trip): Promise<TripSearch | undefined> {
      const found = find(trip);
      searches.delete(keyOf(trip));
      return found;
    },

    /** Forgets the searches that may hold a fare which has since gone or changed. */
    forget(fare: Journey): void {
      for (const [key, { trip }] of searches) {
        if (mayBeOnRoute(fare, routeOf(trip), daySpan(trip.depart_from, trip.depart_to)))
          searches.delete(key);
      }
    },
  };
}
