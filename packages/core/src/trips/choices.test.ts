import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, dayFromNumber, dayNumber } from '../dates';
import {
  choicesRulingOut,
  daySpan,
  describeTripDates,
  describeTripOptions,
  journeyFits,
  nearestMiss,
  routeOf,
  tripProblems,
  tripRequestSchema,
  WEEKEND,
  type Choice,
  type Journey,
  type Trip,
} from './index';
import { allowedDatePairs } from './testing/datePairs';

const RUNS = { seed: 1, numRuns: 300 };
const NOW = Date.parse('2027-03-10T12:00Z');
const REQUEST = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-01',
  depart_to: '2027-07-15',
  currency: 'EUR',
};
const TRIP = tripRequestSchema.parse(REQUEST);
const DAYS = daySpan(TRIP.depart_from, TRIP.depart_to);
const FRIDAY = dayNumber('2027-07-09');
const JOURNEY: Journey = {
  origin: 'LHR',
  dest: 'BCN',
  day: FRIDAY,
  departsAt: Date.parse('2027-07-09T08:00Z'),
  returnDay: FRIDAY + 7,
  returnOrigin: 'BCN',
  returnDest: 'LHR',
  clock: '09:00',
  returnClock: '18:00',
  stops: 0,
  minutes: 120,
  cabin: 'economy',
  hasCheckedBag: false,
  isSelfTransfer: false,
};
const stay = (nights_min: number | null, nights_max = nights_min) => ({ nights_min, nights_max });
const back = (return_from: string, return_to = return_from) => ({ return_from, return_to });
const leaving = (depart_from: string, depart_to = depart_from) => ({ depart_from, depart_to });

describe('a request', () => {
  it('has its weekdays and times tidied', () => {
    const typed = { depart_weekdays: [7, 5, 5], earliest_departure: ' 7:30' };
    expect(tripRequestSchema.parse({ ...REQUEST, ...typed })).toMatchObject({
      depart_weekdays: [5, 7],
      earliest_departure: '07:30',
    });
  });

  it.each<[string, unknown]>([
    ['depart_weekdays', []],
    ['depart_weekdays', [0]],
    ['depart_weekdays', [8]],
    ['nights_min', -1],
    ['nights_max', 91],
    ['nights_max', 1.5],
    ['passengers', 10],
    ['earliest_departure', '24:00'],
    ['latest_departure', '7pm'],
    ['max_hours', 0],
    ['checked_bag', 'yes'],
  ])('is refused for %s %j', (field, value) => {
    expect(tripRequestSchema.safeParse({ ...REQUEST, [field]: value }).error?.issues[0]?.path[0]).toBe(field);
  });
});

describe('a trip that cannot be taken', () => {
  it.each<[Partial<Trip>, string, string]>([
    [stay(7, null), 'nights_max', 'A stay needs its most nights too.'],
    [stay(10, 7), 'nights_max', 'The longest stay is shorter than the shortest.'],
    [
      { ...leaving('2027-07-05', '2027-07-08'), ...WEEKEND },
      'depart_weekdays',
      'None of the departure days is a Friday.',
    ],
    [
      { ...stay(7), ...back('2027-07-02', '2027-07-07') },
      'nights_min',
      'A stay of 7 nights from any departure day ends outside the return dates.',
    ],
    [
      { ...WEEKEND, ...back('2027-07-05', '2027-07-10') },
      'nights_min',
      'A stay of 2 nights from a Friday departure ends outside the return dates.',
    ],
    [
      { depart_weekdays: [1], ...back('2027-07-04') },
      'return_to',
      'The return dates end before the first Monday to leave on.',
    ],
    [
      { earliest_departure: '18:00', latest_departure: '09:00' },
      'latest_departure',
      'The latest departure time is before the earliest.',
    ],
    [leaving('2028-09-11'), 'depart_to', 'A departure is at most 18 months ahead.'],
    [leaving('9000-01-01'), 'depart_to', 'A departure is at most 18 months ahead.'],
    [back('2027-07-20', '9000-01-01'), 'return_to', 'A return is at most 30 months ahead.'],
  ])('with %j is refused at %s', (changes, field, message) => {
    expect(tripProblems({ ...TRIP, ...changes }, NOW)).toEqual([{ field, message }]);
  });

  it('may stay as it was saved, but not be changed into one', () => {
    const saved = { ...TRIP, ...leaving('2027-03-01', '2027-03-11'), ...WEEKEND };
    expect(tripProblems({ ...saved, checked_bag: true }, NOW, saved)).toEqual([]);
    expect(tripProblems({ ...saved, nights_max: 3 }, NOW, saved)).toMatchObject([
      { field: 'depart_weekdays' },
    ]);
    const distant = { ...TRIP, ...leaving('9000-01-01'), ...back('9000-01-08') };
    expect(tripProblems(distant, NOW, distant)).toEqual([]);
  });
});

describe('the allowed dates', () => {
  const pairsOf = (trip: Trip) => [
    ...allowedDatePairs(routeOf(trip), daySpan(trip.depart_from, trip.depart_to)),
  ];

  it('of two months of weekends are nine pairs', () => {
    const pairs = pairsOf({ ...TRIP, ...leaving('2027-04-01', '2027-05-31'), ...WEEKEND });
    expect(pairs).toHaveLength(9);
    expect([pairs[0]!.day, pairs[0]!.returnDay!].map(dayFromNumber)).toEqual(['2027-04-02', '2027-04-04']);
  });

  const span = (most: number) =>
    fc.tuple(fc.nat(most), fc.nat(6)).map(([from, length]) => [from, from + length]);
  const anyTrip = fc
    .tuple(
      fc.nat(14),
      fc.option(fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 })),
      fc.option(span(10), { freq: 2 }),
      fc.option(span(20), { freq: 2 }),
    )
    .map(([length, depart_weekdays, nights, returning]): Trip => ({
      ...TRIP,
      depart_to: addDays(TRIP.depart_from, length),
      depart_weekdays,
      ...(nights && stay(nights[0], nights[1])),
      ...(returning &&
        back(addDays(TRIP.depart_from, returning[0]), addDays(TRIP.depart_from, returning[1]))),
    }));

  it('are exactly those on which a journey fits, and a trip is refused exactly when it has none', () => {
    const holds = fc.property(anyTrip, (trip) => {
      const route = routeOf(trip);
      const days = daySpan(trip.depart_from, trip.depart_to);
      const fitting = [];
      for (let day = days.from - 1; day <= days.to + 1; day++) {
        for (const returnDay of [null, ...Array.from({ length: 30 }, (_, nights) => day + nights)]) {
          if (journeyFits({ ...JOURNEY, day, returnDay }, route, days, NOW)) fitting.push({ day, returnDay });
        }
      }
      expect(pairsOf(trip)).toEqual(fitting);
      expect(tripProblems(trip, NOW).length > 0).toBe(fitting.length === 0);
      for (const { day } of fitting) {
        const weekday = new Date(dayFromNumber(day)).getUTCDay() || 7;
        expect(trip.depart_weekdays ?? [weekday]).toContain(weekday);
      }
    });
    fc.assert(holds, RUNS);
  });
});

describe('a choice', () => {
  const routeWith = (changes: Partial<Trip>) => routeOf({ ...TRIP, ...stay(7, 10), ...changes });

  it.each<[Partial<Trip>, Partial<Journey>, Choice[]]>([
    [{}, { returnDay: FRIDAY + 10 }, []],
    [{}, { returnDay: FRIDAY + 11 }, ['nights']],
    [{}, { returnDay: FRIDAY + 6 }, ['nights']],
    [{ depart_weekdays: [5] }, {}, []],
    [{ depart_weekdays: [4, 6] }, {}, ['weekdays']],
    [{ earliest_departure: '09:00', latest_departure: '18:00' }, {}, []],
    [{ earliest_departure: '09:01' }, {}, ['departure_times']],
    [{ earliest_departure: '08:00' }, { returnClock: '06:35' }, ['departure_times']],
    [{ latest_departure: '17:59' }, {}, ['departure_times']],
    [{ max_hours: 2 }, {}, []],
    [{ max_hours: 2 }, { minutes: 121 }, ['max_hours']],
    [{ checked_bag: true }, { hasCheckedBag: true }, []],
    [{}, { isSelfTransfer: true }, []],
    [
      { checked_bag: true, no_self_transfer: true },
      { isSelfTransfer: true },
      ['checked_bag', 'no_self_transfer'],
    ],
  ])('of %j against a journey with %j rules out by %j', (changes, differences, choices) => {
    const journey = { ...JOURNEY, ...differences };
    expect(choicesRulingOut(journey, routeWith(changes), DAYS, NOW)).toEqual(choices);
    expect(journeyFits(journey, routeWith(changes), DAYS, NOW)).toBe(choices.length === 0);
  });

  it('is blamed with the cheapest fare that the fewest choices rule out, and never for another trip', () => {
    const fares = [
      { ...JOURNEY, price: 10, dest: 'MAD' },
      { ...JOURNEY, price: 20, returnDay: null },
      { ...JOURNEY, price: 30, minutes: 600 },
      { ...JOURNEY, price: 70, minutes: 600, hasCheckedBag: true },
      { ...JOURNEY, price: 50 },
    ];
    const route = routeWith({ checked_bag: true, max_hours: 5 });
    expect(nearestMiss(fares, route, DAYS, NOW)).toMatchObject({
      fare: { price: 50 },
      choices: ['checked_bag'],
    });
    expect(nearestMiss(fares.slice(0, 3), route, DAYS, NOW)).toMatchObject({
      fare: { price: 30 },
      choices: ['max_hours', 'checked_bag'],
    });
    expect(nearestMiss(fares.slice(0, 2), route, DAYS, NOW)).toBeNull();
  });
});

it.each<[Partial<Trip>, string]>([
  [{}, '1–15 Jul'],
  [stay(7, 10), '1–15 Jul, 7 to 10 nights'],
  [WEEKEND, '1–15 Jul, Friday to Sunday'],
  [{ depart_weekdays: [4, 5], ...back('2027-07-20') }, '1–15 Jul, on a Thursday or Friday, back 20 Jul'],
  [leaving('2028-01-05'), '5 Jan 2028'],
  [
    { passengers: 4, stops: 'direct', earliest_departure: '08:00', checked_bag: true },
    '1–15 Jul · 4 travellers · Direct · Leave from 08:00 · Checked bag',
  ],
])('a trip with %j reads "%s"', (changes, words) => {
  const trip = { ...TRIP, ...changes };
  expect([describeTripDates(trip, '2027-03-10'), ...describeTripOptions(trip)].join(' · ')).toBe(words);
});
