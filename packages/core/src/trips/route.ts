import { withNearby } from '../airports';
import { dayNumber } from '../dates';
import type { Cabin, StopLimit, Trip } from './schemas';

/** Both ends are included. Days are day numbers. */
export interface DaySpan {
  from: number;
  to: number;
}

export const daySpan = (from: string, to: string): DaySpan => ({ from: dayNumber(from), to: dayNumber(to) });

export const isWithin = (day: number, span: DaySpan): boolean => day >= span.from && day <= span.to;

/** 1 for Monday to 7 for Sunday. Day 0 was a Thursday. */
export const weekdayOf = (day: number): number => ((day + 3) % 7) + 1;

export const MAX_STOPS: Record<StopLimit, number> = { direct: 0, one: 1, any: Infinity };

/** The choices that tell apart flights of the same days. */
export const DEAL_BREAKER_FIELDS = [
  'earliest_departure',
  'latest_departure',
  'max_hours',
  'checked_bag',
  'no_self_transfer',
] as const;
export type DealBreakers = Pick<Trip, (typeof DEAL_BREAKER_FIELDS)[number]>;

/** When true, a day's cheapest offer may not fit although a dearer one does. */
export const hasDealBreakers = (trip: DealBreakers): boolean =>
  DEAL_BREAKER_FIELDS.some((field) => trip[field]);

/** What a trip asks of its dates, apart from the departure range. */
export interface DateRules {
  weekdays: readonly number[] | null;
  /** The return range as stated. A return trip has this, `nights` or both. */
  returnDays: DaySpan | null;
  nights: DaySpan | null;
}

export type DateRuleFields = Pick<
  Trip,
  'depart_weekdays' | 'return_from' | 'return_to' | 'nights_min' | 'nights_max'
>;

export const dateRulesOf = (trip: DateRuleFields): DateRules => ({
  weekdays: trip.depart_weekdays,
  returnDays: trip.return_from && trip.return_to ? daySpan(trip.return_from, trip.return_to) : null,
  nights:
    trip.nights_min === null || trip.nights_max === null
      ? null
      : { from: trip.nights_min, to: trip.nights_max },
});

export const isReturnTrip = (trip: Pick<Trip, 'return_from' | 'nights_min'>): boolean =>
  trip.return_from !== null || trip.nights_min !== null;

/** A trip without its departure range, ready to judge many fares: the nearby airports are filled in. */
export interface Route extends DateRules, DealBreakers {
  origins: ReadonlySet<string>;
  dests: ReadonlySet<string>;
  maxStops: number;
  cabin: Cabin;
}

export const routeOf = (
  trip: Omit<Trip, 'depart_from' | 'depart_to' | 'currency' | 'passengers'>,
): Route => ({
  origins: new Set(withNearby(trip.origin_codes, trip.origin_nearby_km)),
  dests: new Set(withNearby(trip.dest_codes, trip.dest_nearby_km)),
  maxStops: MAX_STOPS[trip.stops],
  cabin: trip.cabin,
  ...dateRulesOf(trip),
  ...(Object.fromEntries(DEAL_BREAKER_FIELDS.map((field) => [field, trip[field]])) as DealBreakers),
});
