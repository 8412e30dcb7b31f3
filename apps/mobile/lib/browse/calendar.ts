import type { CalendarDay, CalendarRequest } from '@fpt/core/api';
import { formatDayRange, laterDay, toInstant } from '@fpt/core/dates';
import { CURRENCIES, formatMoney, type Currency } from '@fpt/core/money';
import {
  daySchema,
  describeStay,
  describeTripOptions,
  describeWeekdays,
  isReturnTrip,
  type Trip,
} from '@fpt/core/trips';
import { ageOfPrice } from './age';
import { tripOnDay } from './calendarTrip';
import { LIST_AGE_MS, priceSeen, type SeenPrices } from './seenPrices';

export type PricedDay = CalendarDay & { min_price: number };

const SHARE_MARKED = 1 / 5;

/** The month of an address, or `firstMonth` when that has passed or cannot be read. */
export const readMonth = (param: string | undefined, firstMonth: string): string =>
  param && daySchema.safeParse(`${param}-01`).success ? laterDay(param, firstMonth) : firstMonth;

/** The days, each with the price of its own flights where the traveller has seen those more recently. */
export const correctedDays = (
  days: CalendarDay[],
  fetchedAt: number,
  trip: Trip,
  seen: SeenPrices,
): CalendarDay[] =>
  days.map((day) => {
    const since = day.seen_at ? Math.min(Date.parse(day.seen_at), fetchedAt) : fetchedAt - LIST_AGE_MS;
    const price = day.locked ? undefined : priceSeen(seen, tripOnDay(trip, day.date), since);
    return price
      ? { ...day, min_price: price.min_price, approx: price.approx, seen_at: toInstant(price.at) }
      : day;
  });

export const isPriced = (day: CalendarDay): day is PricedDay => day.min_price !== null;

/** Cheapest first. */
export const pricedDays = (days: CalendarDay[]): PricedDay[] =>
  days.filter(isPriced).sort((a, b) => a.min_price - b.min_price);

/** The cheapest fifth of the priced days. Days that cost the same are marked alike, and a flat month has none. */
export function cheapestDates(days: CalendarDay[]): string[] {
  const priced = pricedDays(days);
  const prices = priced.map(({ min_price }) => min_price);
  if (prices[0] === prices.at(-1)) return [];
  const firstUnmarked = prices[Math.ceil(prices.length * SHARE_MARKED)]!;
  return priced
    .filter(({ min_price }) => min_price === prices[0] || min_price < firstUnmarked)
    .map(({ date }) => date);
}

/** "€74", "74" when the symbol is long, "12.3k" or "1.25M": a cell is 41 points wide on a small phone. */
export function cellPrice(amount: number, currency: Currency): string {
  const { symbol } = CURRENCIES[currency];
  const whole = Math.round(amount);
  if (whole < 1e3) return `${symbol.length === 1 ? symbol : ''}${whole}`;
  const rounded = Number(whole.toPrecision(3));
  return rounded < 1e6 ? `${rounded / 1e3}k` : `${rounded / 1e6}M`;
}

export const describeDayPrice = ({ min_price, currency, approx }: PricedDay): string =>
  formatMoney(min_price, currency, approx);

/** ", seen 3 h ago", or nothing while the price is current. */
export function describeDayAge({ seen_at }: CalendarDay, now: number): string {
  const age = seen_at && ageOfPrice(Date.parse(seen_at), now);
  return age ? `, seen ${age}` : '';
}

/** "Return, 7 nights", "Business", "Per person, in EUR" */
export function describeCalendar(request: CalendarRequest, today: string): string[] {
  const { return_from, return_to } = request;
  const weekdays = describeWeekdays(request.depart_weekdays);
  const dates = [
    isReturnTrip(request) ? 'Return' : 'One way',
    weekdays && `on a ${weekdays}`,
    describeStay(request),
    return_from && return_to && `back ${formatDayRange(return_from, return_to, today)}`,
  ];
  return [
    dates.filter(Boolean).join(', '),
    ...describeTripOptions({ ...request, depart_from: today, depart_to: today }),
    `Per person, in ${request.currency}`,
  ];
}
