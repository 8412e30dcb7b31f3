import { findAirport } from '@fpt/core/airports';
import type { DestinationCard, Destinations } from '@fpt/core/api';
import { todayAt } from '@fpt/core/trips';
import type { Caller } from '../source/callQueue';
import type { ExploreQuery } from '../source/provider';
import type { FareSource } from '../source/source';

const MAX_CARDS = 50;

/** The cheapest card for each destination, cheapest first. */
export async function destinationsFrom(
  { fares, now }: { fares: FareSource; now(): number },
  query: ExploreQuery,
  caller: Caller,
): Promise<Destinations> {
  const today = todayAt(query.origin, now());
  const cards = new Map<string, DestinationCard>();
  const entries = await fares.explore(query, caller);
  if (!entries) return { destinations: [], offered: false };
  for (const entry of entries.sort((a, b) => a.min_price - b.min_price)) {
    const airport = findAirport(entry.dest_code);
    const datesHold =
      entry.depart_date >= today && (entry.return_date ?? entry.depart_date) >= entry.depart_date;
    if (!airport || airport.code === query.origin || !datesHold || cards.has(airport.code)) continue;
    cards.set(airport.code, {
      ...entry,
      city: airport.city,
      country: airport.country,
      return_date: entry.return_date ?? null,
    });
  }
  return { destinations: [...cards.values()].slice(0, MAX_CARDS), offered: true };
}
