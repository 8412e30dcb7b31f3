import { FREE_CALENDAR_DAYS } from '@fpt/core/accounts';
import type { CalendarMonth, CalendarRequest } from '@fpt/core/api';
import { dayFromNumber, daysOfMonth, laterDay, toInstant } from '@fpt/core/dates';
import {
  allowedDepartures,
  dateRulesOf,
  daySpan,
  lastDayFor,
  todayAt,
  tripProblems,
  type DateRules,
} from '@fpt/core/trips';
import { refuseProblems } from '../errors';
import type { Caller } from '../source/callQueue';
import { askForPrices, pricesSeen, type PriceSources } from './dayPrices';

/** The days of the month that the trip may leave on. */
function departureDays(rules: DateRules, month: string, today: string): string[] {
  const days = daysOfMonth(month);
  const lastDay = lastDayFor('departure', today);
  return allowedDepartures(rules, daySpan(laterDay(days[0]!, today), days.at(-1)!))
    .map(({ day }) => dayFromNumber(day))
    .filter((day) => day <= lastDay);
}

/** A free account's days: those around `around` when it is one of them, and otherwise the first. */
function freeDays(days: string[], around: string | null): string[] {
  const middle =
    around?.slice(0, 7) === days[0]?.slice(0, 7) ? days.filter((day) => day < around!).length : 0;
  const start = Math.max(
    Math.min(middle - (FREE_CALENDAR_DAYS - 1) / 2, days.length - FREE_CALENDAR_DAYS),
    0,
  );
  return days.slice(start, start + FREE_CALENDAR_DAYS);
}

export async function monthOfPrices(
  sources: PriceSources,
  request: CalendarRequest,
  isPremium: boolean,
  caller: Caller,
): Promise<CalendarMonth> {
  const { month, around, ...terms } = request;
  const days = departureDays(dateRulesOf(terms), month, todayAt(terms.origin_codes[0], sources.now()));
  const open = isPremium ? days : freeDays(days, around);
  if (open.length === 0) return { days: [], complete: true };

  const tripOn = (dates: string[]) => ({
    ...terms,
    depart_from: dates[0]!,
    depart_to: dates.at(-1)!,
    return_from: terms.return_from && laterDay(terms.return_from, dates[0]!),
  });
  const trip = tripOn(open);
  refuseProblems(tripProblems(trip, sources.now()));
  const asked = await askForPrices(sources, trip, caller);
  const { prices, complete } = asked ?? (await pricesSeen(sources, tripOn(days)));
  prices.sort((a, b) => a.price - b.price);
  return {
    complete,
    days: days.map((date) => {
      const found = prices.find((price) => price.date === date);
      // A day that premium would not price either has nothing to unlock.
      const locked = !open.includes(date) && (asked !== null || found !== undefined);
      const lowest = locked ? undefined : found;
      return {
        date,
        min_price: lowest?.price ?? null,
        currency: trip.currency,
        approx: lowest?.approx ?? false,
        seen_at: lowest?.seenAt ? toInstant(lowest.seenAt) : null,
        locked,
      };
    }),
  };
}
