import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allAirports } from '../airports';
import { addDays, dayNumber } from '../dates';
import {
  daySpan,
  describeNights,
  endOfDayAt,
  journeyFits,
  routeOf,
  todayAt,
  TRIP_DEFAULTS,
  tripProblems,
  tripRequestSchema,
  type Journey,
  type Trip,
} from './index';

const RUNS = { seed: 1, numRuns: 500 };
const NOW = Date.parse('2027-03-10T12:00Z');
const REQUEST = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-01',
  depart_to: '2027-07-15',
  currency: 'EUR',
};
const TRIP = tripRequestSchema.parse(REQUEST);
const returning = (return_from: string | null, return_to: string | null) => ({ return_from, return_to });

it('tidies a request and fills in its options', () => {
  const typed = { origin_codes: [' lhr', 'LHR'], currency: 'eur', cabin: 'Premium Economy' };
  expect(tripRequestSchema.parse({ ...REQUEST, ...typed })).toEqual({
    ...REQUEST,
    ...TRIP_DEFAULTS,
    cabin: 'premium_economy',
    stops: 'any',
  });
});

describe('the rules between fields', () => {
  const faultyFields = (changes: Partial<Trip>) =>
    tripProblems({ ...TRIP, ...changes }, NOW).map(({ field }) => field);

  it.each<[Partial<Trip>, string[]]>([
    [{ dest_codes: ['BCN', 'LHR'] }, ['dest_codes']],
    [{ dest_codes: ['LGW'], origin_nearby_km: 100 }, []],
    [returning('2027-07-01', '2027-07-01'), []],
    [returning('2027-06-30', '2027-07-20'), ['return_from']],
    [returning('2027-07-20', null), ['return_to']],
    [
      { depart_from: '2027-03-09', depart_to: '2027-03-08', dest_codes: ['LHR'] },
      ['dest_codes', 'depart_from', 'depart_to'],
    ],
  ])('find in %j the faults %j', (changes, fields) => {
    expect(faultyFields(changes)).toEqual(fields);
  });

  it('accept exactly the ranges that start today or later and end 0 to 60 days after', () => {
    const offset = fc.integer({ min: -5, max: 65 });
    const holds = fc.property(offset, offset, (start, length) => {
      const depart_from = addDays('2027-03-10', start);
      const faults = faultyFields({ depart_from, depart_to: addDays(depart_from, length) });
      expect(faults.length === 0).toBe(start >= 0 && length >= 0 && length <= 60);
    });
    fc.assert(holds, RUNS);
  });
});

describe('today', () => {
  it('is the date at the airport', () => {
    const at = Date.parse('2027-03-20T01:12Z');
    expect(['LAX', 'LHR', 'AKL'].map((code) => todayAt(code, at))).toEqual([
      '2027-03-19',
      '2027-03-20',
      '2027-03-20',
    ]);
  });

  it('turns at the end of the day there, also where the clocks change at midnight', () => {
    const turnsAtEnd = (code: string, day: string) => {
      const end = endOfDayAt(code, day);
      expect([todayAt(code, end - 1), todayAt(code, end)], code).toEqual([day, addDays(day, 1)]);
    };
    for (let count = 0; count < 365; count++) {
      for (const code of ['SCL', 'HAV', 'CAI', 'BEY', 'PDL']) turnsAtEnd(code, addDays('2027-01-01', count));
    }
    const holds = fc.property(fc.nat(allAirports().length - 1), fc.nat(365), (index, count) =>
      turnsAtEnd(allAirports()[index]!.code, addDays('2027-01-01', count)),
    );
    fc.assert(holds, RUNS);
  });
});

describe('a journey', () => {
  const day = dayNumber('2027-07-09');
  const journey: Journey = {
    origin: 'LHR',
    dest: 'BCN',
    day,
    departsAt: NOW + 1,
    returnDay: null,
    returnOrigin: null,
    returnDest: null,
    clock: '09:00',
    returnClock: null,
    stops: 1,
    minutes: 300,
    hasCheckedBag: false,
    isSelfTransfer: false,
    cabin: 'economy',
  };

  it.each<[Partial<Journey>, Partial<Trip>, boolean]>([
    [{}, {}, true],
    [{ day: dayNumber('2027-07-15') }, {}, true],
    [{ day: dayNumber('2027-07-16') }, {}, false],
    [{ departsAt: NOW }, {}, false],
    [{ origin: 'LGW' }, {}, false],
    [{ origin: 'LGW' }, { origin_nearby_km: 50 }, true],
    [{}, { stops: 'one' }, true],
    [{}, { stops: 'direct' }, false],
    [{}, { cabin: 'first' }, false],
    [{ returnDay: day }, {}, false],
    [{}, returning('2027-07-09', '2027-07-09'), false],
    [{ returnDay: day }, returning('2027-07-09', '2027-07-09'), true],
  ])('with %j fits a trip with %j: %s', (changes, trip, fits) => {
    const days = daySpan(TRIP.depart_from, TRIP.depart_to);
    expect(journeyFits({ ...journey, ...changes }, routeOf({ ...TRIP, ...trip }), days, NOW)).toBe(fits);
  });
});

it.each<[Partial<Trip>, string | null]>([
  [{}, null],
  [returning('2027-07-18', '2027-07-20'), '3 to 19 nights'],
  [returning('2027-07-05', '2027-07-08'), '0 to 7 nights'],
  [{ depart_to: '2027-07-01', ...returning('2027-07-02', '2027-07-02') }, '1 night'],
])('a trip with %j allows %s', (changes, nights) => {
  expect(describeNights({ ...TRIP, ...changes })).toBe(nights);
});
