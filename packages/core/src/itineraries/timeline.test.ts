import { afterEach, describe, expect, it, vi } from 'vitest';
import { formatDuration } from '../dates';
import {
  areSameFlights,
  describeBags,
  describeFlights,
  describePartyPrice,
  describeTimes,
  directionsOf,
  movedFlights,
  originalPrice,
  type Segment,
} from './index';
import { LATE_FLIGHT, leg, offerWith } from './testing/offers';

afterEach(() => void vi.unstubAllEnvs());

describe('a timeline', () => {
  it.each([
    ['21:55 – 01:15 +1', '2 h 20', LATE_FLIGHT],
    ['22:30 – 06:30 +2', '15 h', leg('LAX 09T22:30-07:00', 'SYD 11T06:30+10:00')],
    ['00:30 – 18:30 -1', '10 h', leg('HND 09T00:30+09:00', 'LAX 08T18:30-07:00')],
    ['08:00 – 09:55', '1 h 40', leg('DEL 09T08:00+05:30', 'KTM 09T09:55+05:45')],
  ])('reads %s and takes %s', (times, duration, flight) => {
    const [outbound] = directionsOf({ segments: [flight] });
    expect([describeTimes(outbound), formatDuration(outbound.minutes)]).toEqual([times, duration]);
  });

  it("keeps the airport's day on a phone in Los Angeles", () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const [line] = describeFlights({ segments: [leg('HND 09T00:30+09:00', 'LAX 08T18:30-07:00')] });
    expect(line).toMatch(
      /^British Airways BA478, Fri 9 Jul, .*\(HND\) to .*\(LAX\), 00:30 – 18:30 on Thu 8 Jul$/,
    );
  });

  it('counts day marks from the start of each direction, and has the layovers', () => {
    const segments = [LATE_FLIGHT, leg('BCN 10T07:00+02:00', 'PMI 10T07:50+02:00')];
    const [outbound, homeward] = directionsOf({
      segments,
      return_segments: [leg('PMI 20T10:00+02:00', 'LHR 20T11:30+01:00')],
    });
    expect(outbound).toMatchObject({
      minutes: 535,
      stops: 1,
      flights: [
        { minutes: 140, layover: { minutes: 345 } },
        { minutes: 50, departure: { dayMark: '+1' }, layover: null },
      ],
    });
    expect(homeward).toMatchObject({ name: 'Return', minutes: 150, stops: 0, arrival: { dayMark: '' } });
  });

  it.each<[Partial<Segment>, object]>([
    [{ aircraft: '32n' }, { airline: 'British Airways', operator: null, aircraft: 'Airbus A320neo' }],
    [
      { airline_code: 'XY', aircraft: 'Twin Otter' },
      { airline: 'XY', aircraft: 'Twin Otter' },
    ],
    [{ operated_by: 'VY' }, { operator: 'Vueling', aircraft: null }],
    [
      { operated_by: 'BA', airline_name: 'BA Euroflyer' },
      { airline: 'BA Euroflyer', operator: null },
    ],
    [{ operated_by: 'British Airways' }, { operator: null }],
  ])('names %j as %j', (changes, names) => {
    expect(directionsOf({ segments: [{ ...LATE_FLIGHT, ...changes }] })[0].flights).toMatchObject([names]);
  });
});

it('knows the same flights at other times, but not on another day', () => {
  const before = { segments: [LATE_FLIGHT] };
  const moved = { segments: [leg('LHR 09T20:00+01:00', 'BCN 09T23:20+02:00')] };
  const nextDay = { segments: [leg('LHR 10T21:55+01:00', 'BCN 11T01:15+02:00')] };
  expect([moved, nextDay].map((after) => areSameFlights(after, before))).toEqual([true, false]);
  expect(movedFlights(before, moved)).toEqual([
    { number: 'BA478', was: '21:55 – 01:15 +1', now: '20:00 – 23:20' },
  ]);
  expect(movedFlights(before, before)).toEqual([]);
});

it('words the price of a party, and of a conversion', () => {
  const converted = offerWith({ price: 86.58, approx: true, original_price: 74, original_currency: 'GBP' });
  expect([offerWith(), offerWith({ price: 222, passengers: 3 }), converted].map(describePartyPrice)).toEqual([
    '€74 per person',
    '€74 each, €222 total',
    'approx. €86.58 per person',
  ]);
  expect([converted, offerWith()].map(originalPrice)).toEqual(['£74', null]);
});

it('tells bags that are not stated from none', () => {
  expect([undefined, 0, 2].map(describeBags)).toEqual([null, 'None included', '2 bags included']);
});
