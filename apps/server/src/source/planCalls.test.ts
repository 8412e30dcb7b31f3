import { allAirports } from '@fpt/core/airports';
import { dayFromNumber, dayNumber } from '@fpt/core/dates';
import { daySpan, hasDealBreakers, routeOf, TRIP_DEFAULTS, type Trip } from '@fpt/core/trips';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allowedDatePairs } from '../../../../packages/core/src/trips/testing/datePairs';
import { LONDON_BARCELONA } from '../testing/offers';
import { pairsOf } from './callAirports';
import { lengthOf } from './callDates';
import { countCalls, planCalls, queryFor, type PlannedCall } from './planCalls';
import { shapeOf, type SourceShape } from './shape';
import { widthProblems } from './tooWide';
import { callsFor } from './tripCalls';

const NOW = Date.parse('2027-03-10T12:00Z');
const JULY = dayNumber('2027-07-01');
const RANGES = shapeOf({});
const ONE_DATE = shapeOf({ FARE_PROVIDER_MAX_PAIRS: 1, FARE_PROVIDER_MAX_DAYS: 1 });
const CODES = allAirports()
  .slice(0, 200)
  .map(({ code }) => code);

const tripWith = (changes: Partial<Trip> = {}) =>
  ({ ...TRIP_DEFAULTS, ...LONDON_BARCELONA, ...changes }) as Trip;
const needOf = (trip: Trip) => ({ trip, days: [daySpan(trip.depart_from, trip.depart_to)] });
const queriesFor = (shape: SourceShape, ...trips: Trip[]) =>
  [...new Set([...planCalls(trips.map(needOf), shape).values()].flat())].map(queryFor);

const airports = fc.uniqueArray(fc.constantFrom(...CODES.slice(0, 5)), { minLength: 1, maxLength: 4 });
const span = (start: number, length: number) =>
  fc.tuple(fc.nat(start), fc.nat(length)).map(([from, more]) => [from, from + more]);
const anyTrip = fc
  .record({
    origin_codes: airports,
    dest_codes: airports,
    days: span(8, 9),
    back: fc.option(span(14, 4), { freq: 2 }),
    nights: fc.option(span(5, 2), { freq: 2 }),
    depart_weekdays: fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), { freq: 2 }),
    checked_bag: fc.boolean(),
    passengers: fc.constantFrom(1, 1, 1, 4),
  })
  .map(({ days, back, nights, ...fields }) =>
    tripWith({
      ...fields,
      depart_from: dayFromNumber(JULY + days[0]!),
      depart_to: dayFromNumber(JULY + days[1]!),
      return_from: back && dayFromNumber(JULY + back[0]!),
      return_to: back && dayFromNumber(JULY + back[1]!),
      nights_min: nights && nights[0]!,
      nights_max: nights && nights[1]!,
    }),
  );
const anyShape = fc
  .record({
    FARE_PROVIDER_MAX_PAIRS: fc.constantFrom(undefined, 1, 3),
    FARE_PROVIDER_MAX_DAYS: fc.constantFrom(undefined, 1, 3, 7),
  })
  .map(shapeOf);

/** Each pair with each departure and return day. */
const wantedBy = (trip: Trip) =>
  [...allowedDatePairs(routeOf(trip), needOf(trip).days[0]!)].flatMap(({ day, returnDay }) =>
    pairsOf(routeOf(trip)).map((pair) => `${pair} ${day} ${returnDay}`),
  );
const askedBy = (call: PlannedCall) =>
  [...allowedDatePairs({ returnDays: call.returnDays, nights: null, weekdays: null }, call.days)].flatMap(
    ({ day, returnDay }) => pairsOf(call).map((pair) => `${pair} ${day} ${returnDay}`),
  );

function expectToAnswer(calls: PlannedCall[], trip: Trip, shape: SourceShape) {
  const asked = new Set(calls.flatMap(askedBy));
  expect(wantedBy(trip).filter((date) => !asked.has(date))).toEqual([]);
  for (const call of calls) {
    const { terms, days, returnDays } = call;
    expect(call.origins.length * call.dests.length).toBeLessThanOrEqual(shape.maxPairs);
    expect(lengthOf(days)).toBeLessThanOrEqual(shape.maxDays);
    expect(lengthOf(returnDays)).toBeLessThanOrEqual(shape.maxReturnDays);
    expect(terms.passengers).toBe(trip.passengers);
    if (hasDealBreakers(trip)) expect(terms.purpose).toBe('browse');
    // A hint that the trip did not give would let the source leave its fares out.
    expect(trip).toMatchObject(terms.hints);
  }
}

describe('for any trips and any source', () => {
  it('shared calls fit the source and answer every trip', () => {
    fc.assert(
      fc.property(fc.array(anyTrip, { maxLength: 4 }), anyShape, (trips, shape) => {
        for (const [{ trip }, calls] of planCalls(trips.map(needOf), shape))
          expectToAnswer(calls, trip, shape);
        expect(countCalls(trips.map(needOf), shape)).toBe(queriesFor(shape, ...trips).length);
      }),
      { seed: 1, numRuns: 150 },
    );
  });

  it("one trip's calls do too, and are as many as counted", () => {
    fc.assert(
      fc.property(anyTrip, anyShape, (trip, shape) => {
        const plan = callsFor(trip, shape, NOW);
        expectToAnswer(plan.spread(Infinity), trip, shape);
        expect([plan.spread(Infinity).length, plan.nearest(JULY, Infinity).length]).toEqual([
          plan.count,
          plan.count,
        ]);
      }),
      { seed: 2, numRuns: 100 },
    );
  });

  it('a one-date source is asked for each wanted date once, and for no other', () => {
    fc.assert(
      fc.property(fc.array(anyTrip, { maxLength: 4 }), (drawn) => {
        const trips = drawn.map((trip) => ({ ...trip, passengers: 1 }));
        const calls = [...new Set([...planCalls(trips.map(needOf), ONE_DATE).values()].flat())];
        expect(calls.flatMap(askedBy).sort()).toEqual([...new Set(trips.flatMap(wantedBy))].sort());
        expect(calls).toHaveLength(calls.flatMap(askedBy).length);
      }),
      { seed: 3, numRuns: 100 },
    );
  });
});

it('asks a one-date source 9 times for nine weekends', () => {
  const weekends = tripWith({ depart_to: '2027-08-30', depart_weekdays: [5], nights_min: 2, nights_max: 2 });
  const queries = queriesFor(ONE_DATE, weekends);
  expect(queries).toHaveLength(9);
  expect(queries[0]).toMatchObject({
    depart_from: '2027-07-02',
    depart_to: '2027-07-02',
    return_from: '2027-07-04',
    return_to: '2027-07-04',
  });
});

it('asks for a stay with the return days of each departure, since a watch gives only the cheapest return', () => {
  expect(
    queriesFor(RANGES, tripWith({ depart_to: '2027-07-02', nights_min: 7, nights_max: 10 })),
  ).toMatchObject([
    {
      depart_to: '2027-07-01',
      return_from: '2027-07-08',
      return_to: '2027-07-11',
      purpose: 'watch',
      nights_min: 7,
    },
    { depart_from: '2027-07-02', return_from: '2027-07-09', return_to: '2027-07-12', purpose: 'watch' },
  ]);
});

it('asks for a stated return range in one call, however long it is', () => {
  const back = { return_from: '2027-07-05', return_to: '9000-01-01' };
  expect(queriesFor(RANGES, tripWith(back))).toMatchObject([
    { depart_from: '2027-07-01', depart_to: '2027-07-15', ...back },
  ]);
  expect(callsFor(tripWith(back), ONE_DATE, NOW).count).toBeLessThan(15 * 600);
});

it('browses for the whole party with deal-breakers as hints, and keeps only the hints that sharers agree on', () => {
  const family = tripWith({ passengers: 4, checked_bag: true, earliest_departure: '08:00' });
  const [alone] = queriesFor(RANGES, family);
  expect(alone).toMatchObject({
    purpose: 'browse',
    passengers: 4,
    checked_bag: true,
    earliest_departure: '08:00',
  });
  expect(queriesFor(RANGES, family, { ...family, earliest_departure: '06:00' })).toEqual([
    { ...alone, earliest_departure: undefined },
  ]);
});

it('takes 100 calls for the widest trip, and smaller ones when deal-breakers need every offer', () => {
  const widest = tripWith({
    origin_codes: CODES.slice(0, 100),
    dest_codes: CODES.slice(100),
    depart_to: '2027-08-30',
  });
  const searched = callsFor(widest, RANGES, NOW, 'browse').spread(Infinity);
  expect(searched.map(({ terms }) => terms.purpose)).toEqual(Array(100).fill('watch'));
  expect(callsFor({ ...widest, checked_bag: true }, RANGES, NOW).count).toBe(1250);
});

it('splits the departure days of a wide return with deal-breakers, so that each reply can be read', () => {
  const trip = tripWith({
    depart_to: '2027-07-30',
    return_from: '2027-08-01',
    return_to: '2027-09-19',
    max_hours: 5,
  });
  expect(queriesFor(RANGES, trip).map((query) => query.depart_to)).toEqual([
    '2027-07-10',
    '2027-07-20',
    '2027-07-30',
  ]);
  expect(callsFor(trip, RANGES, NOW).count).toBe(3);
});

it('takes a part of a trip evenly with the picked airports first, or nearest to a day', () => {
  const plan = callsFor(tripWith({ origin_nearby_km: 100 }), ONE_DATE, NOW);
  const described = (calls: PlannedCall[]) =>
    calls.map(({ origins, days }) => `${origins} ${days.from - JULY + 1}`);
  expect(described(plan.spread(3))).toEqual(['LHR 1', 'LHR 6', 'LHR 11']);
  expect(described(plan.nearest(JULY + 8, 1))).toEqual(['LHR 9']);
});

it.for<[Partial<Trip>, number, string, string]>([
  [
    {},
    10,
    'depart_to',
    'it takes 15 fare look-ups, and one search may take 10. To narrow it, pick at most 10 departure days.',
  ],
  [{ dest_codes: ['BCN', 'MAD'] }, 10, 'depart_to', 'pick at most 5 departure days or pick fewer airports.'],
  [
    { depart_to: '2027-07-01', dest_nearby_km: 300 },
    2,
    'dest_nearby_km',
    'To narrow it, leave out nearby airports.',
  ],
  [
    { nights_min: 1, nights_max: 20 },
    10,
    'depart_to',
    'pick fewer departure days or pick fewer return days.',
  ],
])('says how to narrow %j to %i calls', ([changes, limit, field, advice]) => {
  expect(widthProblems('search', tripWith(changes), ONE_DATE, NOW, limit)).toEqual([
    { field, message: expect.stringContaining(advice) },
  ]);
});
