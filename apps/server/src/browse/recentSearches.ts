import { MINUTE_MS } from '@fpt/core/dates';
import { pickTrip, type Trip } from '@fpt/core/trips';
import type { TripSearch } from '../source/searchTrip';

const KEPT_FOR_MS = 10 * MINUTE_MS;
const SEARCHES_KEPT = 100;
/** Enough that a few fares found gone leave the next cheapest known. */
export const CHEAPEST_KEPT = 10;

const keyOf = (trip: Trip) => JSON.stringify(pickTrip(trip));

/** The searches of the last minutes, also those under way, so that watching a trip just searched costs no call. */
export function createRecentSearches(now: () => number) {
  const searches = new Map<string, { startedAt: number; search: Promise<TripSearch | undefined> }>();
  return {
    add(trip: Trip, search: Promise<TripSearch>): void {
      const trimmed = search.then(
        (found) => ({ ...found, offers: found.offers.slice(0, CHEAPEST_KEPT) }),
        () => undefined,
      );
      searches.delete(keyOf(trip));
      searches.set(keyOf(trip), { startedAt: now(), search: trimmed });
      if (searches.size > SEARCHES_KEPT) searches.delete(searches.keys().next().value!);
    },

    async find(trip: Trip): Promise<TripSearch | undefined> {
      const recent = searches.get(keyOf(trip));
      return recent && Math.abs(now() - recent.startedAt) < KEPT_FOR_MS ? recent.search : undefined;
    },
  };
}
export type RecentSearches = ReturnType<typeof createRecentSearches>;
