import type { CalendarDay } from '@fpt/core/api';
import { HOUR_MS, toInstant } from '@fpt/core/dates';
import { TRIP_DEFAULTS, type Trip } from '@fpt/core/trips';
import { describe, expect, it } from 'vitest';
import { shortAgeOfPrice } from './age';
import { cellPrice, correctedDays } from './calendar';
import { calendarRequest, tripOnDay } from './calendarTrip';
import { notePrice, useSeenPrices } from './seenPrices';

const TRIP: Trip = {
  ...TRIP_DEFAULTS,
  origin_codes: ['LHR', 'LGW'],
  dest_codes: ['BCN'],
  dest_nearby_km: 100,
  depart_from: '2027-07-09',
  depart_to: '2027-07-09',
  currency: 'GBP',
  cabin: 'business',
  stops: 'direct',
  passengers: 3,
  checked_bag: true,
};
const back = (return_from: string | null, return_to = return_from) => ({ return_from, return_to });
const stay = (nights_min: number, nights_max = nights_min) => ({ nights_min, nights_max });

describe('a trip in the Calendar', () => {
  it.each([
    ['one way', {}, {}, {}],
    ['one day back', back('2027-07-16'), { ...back(null), ...stay(7) }, back('2027-07-29')],
    ['a stay', stay(7, 10), {}, {}],
    ['a range of returns', back('2027-07-20', '2027-07-25'), {}, { return_from: '2027-07-22' }],
  ])('with %s keeps all its terms, for the month and on another day', (_name, dates, asked, onDay) => {
    const trip = { ...TRIP, ...dates };
    const { depart_from, depart_to: _, ...terms } = trip;
    expect(calendarRequest(trip, '2027-08')).toEqual({
      ...terms,
      ...asked,
      month: '2027-08',
      around: depart_from,
    });
    expect(tripOnDay(trip, '2027-07-22')).toEqual({
      ...trip,
      ...onDay,
      depart_from: '2027-07-22',
      depart_to: '2027-07-22',
    });
  });
});

describe("a day's own flights", () => {
  const now = Date.now();
  function priceShown(fetchedAt: number, seenAt: number | null, trip = TRIP) {
    notePrice(tripOnDay(TRIP, '2027-07-12'), { min_price: 110, currency: 'GBP', approx: false });
    const day: CalendarDay = {
      date: '2027-07-12',
      min_price: 60,
      currency: 'GBP',
      approx: false,
      locked: false,
      seen_at: seenAt === null ? null : toInstant(seenAt),
    };
    return correctedDays([day], fetchedAt, trip, useSeenPrices.getState())[0]!.min_price;
  }

  it("outrank the source's calendar, also when that is fetched again within the hour", () => {
    expect([-1, 0.5, 2].map((hours) => priceShown(now + hours * HOUR_MS, null))).toEqual([110, 110, 60]);
  });

  it('outrank a price seen before them, and yield to one seen after', () => {
    expect([-5, 0.5].map((hours) => priceShown(now + HOUR_MS, now + hours * HOUR_MS))).toEqual([110, 60]);
  });

  it('say nothing of another cabin', () => {
    expect(priceShown(now, null, { ...TRIP, cabin: 'economy' })).toBe(60);
  });
});

it("a cell's price and age are short", () => {
  expect([cellPrice(980, 'JPY'), cellPrice(12_340, 'JPY'), cellPrice(74, 'CHF')]).toEqual([
    '¥980',
    '12.3k',
    '74',
  ]);
  expect([98_000, 999_600, 2_480_000].map((won) => cellPrice(won, 'KRW'))).toEqual(['98k', '1M', '2.48M']);
  expect([0.05, 0.5, 3, 60].map((hours) => shortAgeOfPrice(0, hours * HOUR_MS))).toEqual([
    null,
    '30m',
    '3h',
    '2d',
  ]);
});
