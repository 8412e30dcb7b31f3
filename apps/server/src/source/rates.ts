import { DAY_MS, dayNumber, MINUTE_MS, utcDayAt } from '@fpt/core/dates';
import { convertToMinor, toMinor, type Currency } from '@fpt/core/money';
import { ratesReplySchema, readReply } from './replies';

export const MAX_RATE_AGE_DAYS = 7;
const RETRY_AFTER_MS = MINUTE_MS;

/** Units of each currency for one of some base. */
export type Rates = ReadonlyMap<string, number>;

/** An amount in minor units of `target`, or null when there is no rate for it. */
export function priceIn(
  target: Currency,
  amount: number,
  source: string,
  rates: Rates | undefined,
): number | null {
  if (source === target) return toMinor(amount, target);
  const sourceRate = rates?.get(source);
  const targetRate = rates?.get(target);
  return sourceRate && targetRate ? convertToMinor(amount, sourceRate, targetRate, target) : null;
}

export function readRates(reply: unknown): { day: number; rates: Rates } {
  const { date, base, rates } = readReply(ratesReplySchema, reply);
  const usable = Object.entries(rates).flatMap(([code, rate]) =>
    rate ? [[code.toUpperCase(), rate] as const] : [],
  );
  return { day: dayNumber(date), rates: new Map([...usable, [base, 1]]) };
}

export const ratesAreCurrent = (day: number, now: number): boolean =>
  utcDayAt(now) - day <= MAX_RATE_AGE_DAYS;

/** Rates are fetched when first needed and then daily. Without usable ones it asks again each minute. */
export function createRateBook(fetchRates: () => Promise<unknown>, now: () => number) {
  let latest: ReturnType<typeof readRates> | undefined;
  let askedAt = -Infinity;
  let waitMs = RETRY_AFTER_MS;
  let fetching: Promise<void> | undefined;

  const usable = () => (latest && ratesAreCurrent(latest.day, now()) ? latest.rates : undefined);

  async function refresh() {
    askedAt = now();
    waitMs = RETRY_AFTER_MS;
    latest = readRates(await fetchRates());
    if (usable()) waitMs = DAY_MS;
  }

  return async (onError: (error: unknown) => void): Promise<Rates | undefined> => {
    // Either way, since the clock may have been set back.
    if (Math.abs(now() - askedAt) >= waitMs) fetching = refresh().catch(onError);
    await fetching;
    return usable();
  };
}
