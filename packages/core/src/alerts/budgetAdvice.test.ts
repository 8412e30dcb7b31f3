import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CURRENCY_CODES, fitsDecimals, toMajor } from '../money';
import { judgeBudget, tenPercentUnder, usualRange } from './index';

it('suggests a whole budget 10% under a fare', () => {
  expect([964, 227, 100, 74.5, 0.5].map((price) => tenPercentUnder(price, 'EUR'))).toEqual([
    867, 204, 90, 67, 0.45,
  ]);
});

it('suggests a budget that can be saved, is not met yet, and earns no warning', () => {
  const holds = fc.property(
    fc.integer({ min: 500, max: 1e9 }),
    fc.constantFrom(...CURRENCY_CODES),
    (minor, currency) => {
      const price = toMajor(minor, currency);
      const budget = tenPercentUnder(price, currency);
      expect([fitsDecimals(budget, currency), judgeBudget(budget, price)]).toEqual([true, 'plausible']);
    },
  );
  fc.assert(holds, { seed: 1, numRuns: 500 });
});

it('calls a budget met at the fare itself, and far under below 60% of it', () => {
  expect([101, 100, 99.99, 60, 59.99].map((budget) => judgeBudget(budget, 100))).toEqual([
    'met',
    'met',
    'plausible',
    'plausible',
    'farUnder',
  ]);
});

it('leaves the cheapest and dearest fifth of days out of what most days cost', () => {
  expect(usualRange([1200, 964, 1050, 4000, 1300])).toEqual({ low: 1050, high: 1300 });
  expect(usualRange([964, 1050, 1300])).toBeNull();
});
