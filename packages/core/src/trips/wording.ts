import { placeName } from '../airports';
import { daysBetween } from '../dates';
import type { Cabin, StopLimit, Trip } from './schemas';

export const CABIN_NAMES: Record<Cabin, string> = {
  economy: 'Economy',
  premium_economy: 'Premium economy',
  business: 'Business',
  first: 'First',
};

export const STOP_LIMIT_NAMES: Record<StopLimit, string> = {
  any: 'Any stops',
  direct: 'Direct',
  one: 'Up to 1 stop',
};

export const countOf = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const routeName = (trip: Pick<Trip, 'origin_codes' | 'dest_codes'>): string =>
  `${placeName(trip.origin_codes)} to ${placeName(trip.dest_codes)}`;

/** How many nights the two ranges allow: "7 nights" or "3 to 14 nights". */
export function describeNights(trip: Trip): string | null {
  if (trip.return_from === null || trip.return_to === null) return null;
  const fewest = Math.max(daysBetween(trip.depart_to, trip.return_from), 0);
  const most = daysBetween(trip.depart_from, trip.return_to);
  return fewest === most ? countOf(most, 'night') : `${fewest} to ${countOf(most, 'night')}`;
}
