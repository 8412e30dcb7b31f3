import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  amountAtPosition,
  convertToMinor,
  CURRENCY_CODES,
  fitsDecimals,
  formatAmount,
  formatMoney,
  LAST_SLIDER_POSITION,
  parseAmount,
  perPerson,
  positionOfAmount,
  subtractAmounts,
  toMajor,
  toMinor,
  type Currency,
} from './index';

const RUNS = { seed: 1, numRuns: 2000 };
const anyCurrency = fc.constantFrom(...CURRENCY_CODES);
const anyMinor = fc.oneof(fc.integer({ min: 1, max: 100_000 }), fc.integer({ min: 1, max: 1e11 }));

describe('amounts', () => {
  it('come in at least 20 currencies', () => {
    expect(CURRENCY_CODES.length).toBeGreaterThanOrEqual(20);
    expect(CURRENCY_CODES).toEqual(expect.arrayContaining('EUR USD GBP CHF CAD AUD JPY INR'.split(' ')));
  });

  it('survive the trip to major units and JSON', () => {
    const holds = fc.property(anyMinor, anyCurrency, (minor, currency) => {
      const amount = JSON.parse(JSON.stringify(toMajor(minor, currency)));
      expect([toMinor(amount, currency), fitsDecimals(amount, currency)]).toEqual([minor, true]);
    });
    fc.assert(holds, RUNS);
  });

  it('round half up as the decimal text reads', () => {
    expect([1.005, 8.345, 0.004, 1e-9].map((amount) => toMinor(amount, 'EUR'))).toEqual([101, 835, 0, 0]);
    const holds = fc.property(anyMinor, (thousandths) => {
      expect(toMinor(Number(`${thousandths}e-3`), 'EUR')).toBe(Math.floor((thousandths + 5) / 10));
    });
    fc.assert(holds, RUNS);
  });

  it('fit only the decimals of their currency', () => {
    expect([fitsDecimals(79.99, 'EUR'), fitsDecimals(79.999, 'EUR'), fitsDecimals(80.5, 'JPY')]).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('subtract and divide exactly', () => {
    expect([subtractAmounts(80, 79.9, 'EUR'), subtractAmounts(74, 110.1, 'EUR')]).toEqual([0.1, -36.1]);
    expect([perPerson(222, 3, 'EUR'), perPerson(100, 3, 'EUR'), perPerson(1001, 2, 'JPY')]).toEqual([
      74, 33.34, 501,
    ]);
  });

  it.each<[number, string, string]>([
    [74, 'EUR', '€74'],
    [79.9, 'GBP', '£79.90'],
    [1_234_567.05, 'USD', '$1,234,567.05'],
    [12_000, 'JPY', '¥12,000'],
    [80, 'CHF', 'CHF\u00a080'],
    [80.5, 'ISK', 'ISK\u00a080.50'],
  ])('%d %s reads %s', (amount, currency, text) => {
    expect([formatMoney(amount, currency), formatMoney(amount, currency, true)]).toEqual([
      text,
      `approx. ${text}`,
    ]);
  });
});

describe('conversion', () => {
  it.each<[number, number, number, Currency, number]>([
    [74, 1, 1.17, 'EUR', 8658],
    [68.5, 1, 1.17, 'EUR', 8015],
    [85, 1.3, 1.17, 'EUR', 7650],
    [0.5, 1, 177, 'JPY', 89],
    [1_500_000, 1, 5.5e-7, 'USD', 83],
  ])('of %d from a rate of %d to one of %d %s is %d', (amount, from, to, currency, minor) => {
    expect(convertToMinor(amount, from, to, currency)).toBe(minor);
  });

  it('agrees with whole-number arithmetic', () => {
    const upTo = (max: number) => fc.integer({ min: 1, max });
    const holds = fc.property(upTo(1e7), upTo(1e6), upTo(1e6), (cents, from, to) => {
      expect(convertToMinor(cents / 100, from / 1e4, to / 1e4, 'EUR')).toBe(
        Math.floor((2 * cents * to + from) / (2 * from)),
      );
    });
    fc.assert(holds, RUNS);
  });
});

describe('a typed amount', () => {
  it.each<[string, Currency, number]>([
    ['80', 'EUR', 80],
    ['79.99', 'EUR', 79.99],
    ['79,99', 'EUR', 79.99],
    ['1,200', 'EUR', 1200],
    ['1 200', 'EUR', 1200],
    ['1\u202f200,5', 'EUR', 1200.5],
    ['1.200,50', 'EUR', 1200.5],
    ['1,200.50', 'USD', 1200.5],
    ['1’200.-', 'CHF', 1200],
    ['1,20,000', 'INR', 120_000],
    ['12.000', 'JPY', 12_000],
    ['€80', 'EUR', 80],
    [' 80 euros ', 'EUR', 80],
    ['80eur', 'EUR', 80],
    ['$80', 'CAD', 80],
    ['８０', 'EUR', 80],
    ['￥１２，０００', 'JPY', 12_000],
    ['80.', 'EUR', 80],
    ['.5', 'EUR', 0.5],
  ])('"%s" in %s is %d', (typed, currency, amount) => {
    expect(parseAmount(typed, currency)).toEqual({ amount });
  });

  it.each([
    '',
    ' ',
    'cheap',
    '-80',
    '80-90',
    '1e5',
    '0x50',
    '8 0',
    '1,2,3',
    '1,200,50',
    '80k',
    '£80',
    '1.200',
    '9'.repeat(41),
  ])('"%s" is not guessed at', (typed) => {
    expect(parseAmount(typed, 'EUR')).toEqual({ problem: expect.any(String) });
  });

  it('reads back whatever the app writes', () => {
    const holds = fc.property(anyMinor, anyCurrency, (minor, currency) => {
      const amount = toMajor(minor, currency);
      for (const text of [formatMoney(amount, currency), formatAmount(amount, currency), String(amount)]) {
        expect(parseAmount(text, currency)).toEqual({ amount });
      }
    });
    fc.assert(holds, RUNS);
  });

  it('is a number or a problem, whatever the keys', () => {
    const holds = fc.property(fc.string({ unit: fc.constantFrom(..."019.,' -€e") }), (typed) => {
      const parsed = parseAmount(typed, 'EUR');
      expect('problem' in parsed || (Number.isFinite(parsed.amount) && parsed.amount >= 0)).toBe(true);
    });
    fc.assert(holds, RUNS);
  });
});

describe('the slider', () => {
  it('runs from 10 to 5,000, scaled for a small unit', () => {
    const ends = (currency: Currency) => [-1, 1e3].map((position) => amountAtPosition(position, currency));
    expect([ends('EUR'), ends('JPY')]).toEqual([
      [10, 5000],
      [1000, 500_000],
    ]);
  });

  it('has steps that never shrink, and finds each of its stops again', () => {
    const positions = Array.from({ length: LAST_SLIDER_POSITION + 1 }, (_, position) => position);
    const steps = positions
      .slice(1)
      .map((at) => amountAtPosition(at, 'EUR') - amountAtPosition(at - 1, 'EUR'));
    expect([steps[0], steps]).toEqual([1, steps.toSorted((a, b) => a - b)]);
    for (const currency of CURRENCY_CODES) {
      expect(positions.map((at) => positionOfAmount(amountAtPosition(at, currency), currency))).toEqual(
        positions,
      );
    }
    expect([positionOfAmount(1, 'EUR'), positionOfAmount(9999, 'EUR')]).toEqual([0, LAST_SLIDER_POSITION]);
  });
});
