import { FREE_CALENDAR_DAYS } from '@fpt/core/accounts';
import type { CalendarDay } from '@fpt/core/api';
import { daysOfMonth } from '@fpt/core/dates';
import type { Currency } from '@fpt/core/money';
import { todayAt } from '@fpt/core/trips';
import { ApiError, pricesUnavailable } from '../errors';
import type { Services } from '../services';
import type { Caller } from '../source/callQueue';

export async function monthOfPrices(
  { fares, now }: Services,
  { origin, dest, month, currency }: { origin: string; dest: string; month: string; currency: Currency },
  isPremium: boolean,
  caller: Caller,
): Promise<CalendarDay[]> {
  if (origin === dest) throw new ApiError('invalid', 'Origin and destination must differ.', 'dest');
  const today = todayAt(origin, now());
  const days = daysOfMonth(month).filter((day) => day >= today);
  const open = isPremium ? days : days.slice(0, FREE_CALENDAR_DAYS);
  if (open.length === 0) return [];
  const prices = await fares.calendar({ origin, dest, from: open[0]!, to: open.at(-1)!, currency }, caller);
  if (!prices) throw pricesUnavailable();
  prices.sort((a, b) => a.min_price - b.min_price);
  return days.map((date) => {
    const locked = !open.includes(date);
    const price = locked ? undefined : prices.find((entry) => entry.date === date);
    return { date, min_price: price?.min_price ?? null, currency, approx: price?.approx ?? false, locked };
  });
}
