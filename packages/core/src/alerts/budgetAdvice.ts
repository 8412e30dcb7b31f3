import { toMajor, toMinor, type Currency } from '../money';

/** A budget under this share of the cheapest fare is unlikely ever to be met. */
const FAR_UNDER_SHARE = 0.6;

/** 10% less, rounded down to whole units while that leaves any. */
export function tenPercentUnder(price: number, currency: Currency): number {
  const less = toMajor(Math.max(Math.floor((toMinor(price, currency) * 9) / 10), 1), currency);
  return Math.floor(less) || less;
}

/** How a budget stands against the cheapest fare, both per person. */
export function judgeBudget(budget: number, cheapest: number): 'met' | 'plausible' | 'farUnder' {
  if (cheapest <= budget) return 'met';
  return budget < cheapest * FAR_UNDER_SHARE ? 'farUnder' : 'plausible';
}

const FEWEST_DAYS_FOR_RANGE = 4;

/** What most days cost: the range left when the cheapest fifth and the dearest fifth of them are set aside. */
export function usualRange(dailyLows: readonly number[]): { low: number; high: number } | null {
  if (dailyLows.length < FEWEST_DAYS_FOR_RANGE) return null;
  const sorted = [...dailyLows].sort((a, b) => a - b);
  const fifth = Math.floor(sorted.length / 5);
  return { low: sorted[fifth]!, high: sorted[sorted.length - 1 - fifth]! };
}
