import { formatDayRange } from '@fpt/core/dates';
import { departureTime, type Offer } from '@fpt/core/itineraries';
import { CABIN_NAMES, countOf, STOP_LIMIT_NAMES, type SearchRequest } from '@fpt/core/trips';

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

/** "1–15 Jul · One way · 2 travellers · Economy" */
export function describeSearch(search: SearchRequest, today: string): string {
  const { return_from, return_to } = search;
  return [
    formatDayRange(search.depart_from, search.depart_to, today),
    return_from && return_to ? `Back ${formatDayRange(return_from, return_to, today)}` : 'One way',
    countOf(search.passengers, 'traveller'),
    CABIN_NAMES[search.cabin],
    search.stops !== 'any' && STOP_LIMIT_NAMES[search.stops],
    (search.origin_nearby_km ?? search.dest_nearby_km) !== null && 'With nearby airports',
  ]
    .filter(Boolean)
    .join(' · ');
}
