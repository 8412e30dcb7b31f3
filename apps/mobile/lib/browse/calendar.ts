import type { CalendarDay } from '@fpt/core/api';
import { laterDay } from '@fpt/core/dates';
import { CURRENCIES, type Currency } from '@fpt/core/money';
import { daySchema } from '@fpt/core/trips';

export type PricedDay = CalendarDay & { min_price: number };

const SHARE_MARKED = 1 / 5;

/** The month of an address, or `firstMonth` when that has passed or cannot be read. */
export const readMonth = (param: string | undefined, firstMonth: string): string =>
  param && daySchema.safeParse(`${param}-01`).success ? laterDay(param, firstMonth) : firstMonth;

/** Cheapest first. */
export const pricedDays = (days: CalendarDay[]): PricedDay[] =>
  days.filter((day): day is PricedDay => day.min_price !== null).sort((a, b) => a.min_price - b.min_price);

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
