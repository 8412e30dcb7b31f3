import type { LowestPrice } from '@fpt/core/api';
import { laterDay } from '@fpt/core/dates';
import { departureTime, priceEach, type Offer } from '@fpt/core/itineraries';
import type { Currency } from '@fpt/core/money';
import { describeTripDates, describeTripOptions, isReturnTrip, type Trip } from '@fpt/core/trips';

export const ORDER_NAMES = { price: 'Price', duration: 'Duration', departure: 'Departure' };
export type Order = keyof typeof ORDER_NAMES;

const MEASURES: Record<Order, (offer: Offer) => number> = {
  price: ({ price }) => price,
  duration: ({ total_minutes, return_total_minutes = 0 }) => total_minutes + return_total_minutes,
  departure: departureTime,
};

export const readOrder = (param = ''): Order =>
  Object.hasOwn(ORDER_NAMES, param) ? (param as Order) : 'price';

/** Of equals, the cheaper comes first. */
export function sortOffers(offers: Offer[], order: Order): Offer[] {
  const measure = MEASURES[order];
  return [...offers].sort((a, b) => measure(a) - measure(b) || a.price - b.price);
}

/** "1–15 Jul · One way · 2 travellers · Business". Empty until the search has a route and dates. */
export function describeSearch(search: Trip, today: string): string {
  if (search.origin_codes.length === 0 || search.dest_codes.length === 0) return '';
  if (!search.depart_from || search.depart_to < search.depart_from) return '';
  return [
    describeTripDates(search, today),
    !isReturnTrip(search) && 'One way',
    ...describeTripOptions(search),
    (search.origin_nearby_km ?? search.dest_nearby_km) !== null && 'With nearby airports',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A search left open past midnight goes on from today, for as long as it has a day left. */
export function fromToday(search: Trip, today: string): Trip {
  if (!search.depart_from || search.depart_from >= today || search.depart_to < today) return search;
  return {
    ...search,
    depart_from: today,
    return_from: search.return_from && laterDay(search.return_from, today),
  };
}

/** What a search says of its lowest fare per person, or nothing when it may have missed every fare. */
export function lowestOf(offers: Offer[], isComplete: boolean, currency: Currency): LowestPrice | null {
  const [best] = sortOffers(offers, 'price');
  if (best) return { min_price: priceEach(best), currency, approx: best.approx };
  return isComplete ? { min_price: null, currency, approx: false } : null;
}
