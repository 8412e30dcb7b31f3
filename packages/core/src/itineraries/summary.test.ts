import { expect, it } from 'vitest';
import { describeBaggage, describeTimeAway, unexpectedAirports, worstWarning } from './index';
import { leg, offerWith } from './testing/offers';

const backOn = (day: string, from = 'BCN') => ({
  return_segments: [leg(`${from} ${day}T23:00+02:00`, `LHR ${day}T23:59+01:00`)],
});

it('counts the nights of a return', () => {
  expect(
    [{}, backOn('09'), backOn('10'), backOn('16')].map((back) => describeTimeAway(offerWith(back))),
  ).toEqual([null, 'Day trip', '1 night', '7 nights']);
});

it.each([
  [undefined, 'Bags not stated'],
  [{ cabin: 1 }, 'Cabin bag, checked bags not stated'],
  [{ checked: 0 }, 'No checked bag'],
  [{ cabin: 1, checked: 0 }, 'Cabin bag only'],
  [{ cabin: 0, checked: 0 }, 'No bags included'],
  [{ cabin: 1, checked: 2 }, '2 checked bags'],
  [{ cabin: 0, checked: 1 }, '1 checked bag, no cabin bag'],
])('words bags of %j, and never takes silence for none', (bags, line) => {
  expect(describeBaggage({ bags })).toBe(line);
});

it('names each airport that is not the one asked for', () => {
  const names = (origin_codes: string[], dest_codes: string[], changes = {}) =>
    unexpectedAirports(offerWith(changes), { origin_codes, dest_codes });
  expect(names(['LHR'], ['BCN'], backOn('16'))).toEqual([]);
  expect(names(['LHR'], ['GRO'])).toEqual(['To Barcelona El Prat (BCN)']);
  expect(names(['LHR', 'LGW'], ['BCN'])).toEqual(['From London Heathrow (LHR)']);
  expect(names(['LHR'], ['BCN'], backOn('16', 'GRO'))).toEqual([expect.stringMatching(/^Back from Girona/)]);
});

it('gives the worst warning, and counts the others', () => {
  const segments = [
    leg('LHR 09T06:00+01:00', 'CDG 09T08:00+02:00'),
    leg('CDG 09T08:30+02:00', 'BCN 09T10:00+02:00'),
  ];
  const offers = [{}, { segments }, { segments, self_transfer: true }].map(offerWith);
  expect(offers.map(worstWarning)).toEqual([null, 'Short connection', 'Self-transfer and 1 more']);
});
