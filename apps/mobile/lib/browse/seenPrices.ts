/** What real flights last cost on a trip. It corrects the Calendar and Explore, whose lists may be older. */
import type { LowestPrice } from '@fpt/core/api';
import { HOUR_MS } from '@fpt/core/dates';
import { pickTrip, type Trip } from '@fpt/core/trips';
import { create } from 'zustand';

/** A source's calendar and destinations state no age, and may come from its cache. They count as this old. */
export const LIST_AGE_MS = HOUR_MS;

/** Per person. A null price means that there was no fare. */
export type SeenPrice = LowestPrice & { at: number };
export type SeenPrices = Record<string, SeenPrice>;

export const useSeenPrices = create<SeenPrices>(() => ({}));

const keyOf = (trip: Trip) => JSON.stringify(pickTrip(trip));

export const notePrice = (trip: Trip, price: LowestPrice): void =>
  useSeenPrices.setState({ [keyOf(trip)]: { ...price, at: Date.now() } });

/** The price noted for this very trip at `since` or later. */
export function priceSeen(prices: SeenPrices, trip: Trip, since: number): SeenPrice | undefined {
  const price = prices[keyOf(trip)];
  return price && price.at >= since ? price : undefined;
}
