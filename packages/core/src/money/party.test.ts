import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CURRENCY_CODES, currencyOfCountry, partyBudget, perPerson, perPersonMinor, toMajor } from './index';

const RUNS = { seed: 1, numRuns: 1000 };
const party = fc.integer({ min: 1, max: 9 });
const currency = fc.constantFrom(...CURRENCY_CODES);

it('a fare is within a budget per person exactly when its total is within the budget times the party', () => {
  const holds = fc.property(
    fc.integer({ min: 20, max: 1e7 }),
    fc.integer({ min: -12, max: 12 }),
    party,
    (each, gap, size) => {
      expect(perPersonMinor(each * size + gap, size) <= each).toBe(gap <= 0);
    },
  );
  fc.assert(holds, RUNS);
});

it('a round budget in all reads the same after it was stored per person', () => {
  expect([perPerson(1000, 3, 'EUR'), partyBudget(333.34, 3, 'EUR'), partyBudget(79.99, 4, 'EUR')]).toEqual([
    333.34, 1000, 319.96,
  ]);
  const holds = fc.property(fc.integer({ min: 1, max: 1e6 }), party, currency, (hundreds, size, code) => {
    const total = toMajor(hundreds * 100, code);
    expect(partyBudget(perPerson(total, size, code), size, code)).toBe(total);
  });
  fc.assert(holds, RUNS);
});

it('any budget per person is the share of its own total', () => {
  const holds = fc.property(fc.integer({ min: 1, max: 1e7 }), party, currency, (minor, size, code) => {
    const each = toMajor(minor, code);
    expect(perPerson(partyBudget(each, size, code), size, code)).toBe(each);
  });
  fc.assert(holds, RUNS);
});

it('a country has its currency, when that is one of ours', () => {
  expect(['GB', 'SE', 'IE', 'PR', 'JP', 'CH', 'IS', ''].map(currencyOfCountry)).toEqual([
    'GBP',
    'SEK',
    'EUR',
    'USD',
    'JPY',
    'CHF',
    undefined,
    undefined,
  ]);
});
