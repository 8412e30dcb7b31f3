import { DAY_MS, dayFromNumber, laterDay } from '@fpt/core/dates';
import { allowedDepartures, daySpan, routeOf, todayAt, type Trip } from '@fpt/core/trips';
import { sql } from 'kysely';
import type { Database } from '../db/schema';
import { selectDates, termsKey } from './watchedDates';

export const KNOWN_FOR_MS = 7 * DAY_MS;

export interface KnownPrice {
  date: string;
  /** For the whole party, in minor units of the trip's currency. */
  price: number;
  approx: boolean;
  seenAt: number;
}

/** The cheapest price that checks have lately seen for each of a trip's departure days. It makes no fare call. */
export async function knownPrices(db: Database, trip: Trip, now: number): Promise<KnownPrice[]> {
  const route = routeOf(trip);
  const days = daySpan(laterDay(trip.depart_from, todayAt(trip.origin_codes[0], now)), trip.depart_to);
  // SQLite takes `approx` and `seen_at` from the row that has the lowest price.
  const rows = await selectDates(db, termsKey(trip), route, days)
    .select(['day', 'return_from', 'return_to', sql<number>`min(price)`.as('price'), 'approx', 'seen_at'])
    .where('price', 'is not', null)
    .where('seen_at', '>', now - KNOWN_FOR_MS)
    .where('seen_at', '<=', now)
    .groupBy(['day', 'return_from', 'return_to'])
    .orderBy('price')
    .execute();
  return allowedDepartures(route, days).flatMap(({ day, returnDays }) => {
    const { from, to } = returnDays ?? { from: 0, to: 0 };
    const best = rows.find((row) => row.day === day && row.return_from >= from && row.return_to <= to);
    return best
      ? { date: dayFromNumber(day), price: best.price, approx: best.approx === 1, seenAt: best.seen_at! }
      : [];
  });
}
