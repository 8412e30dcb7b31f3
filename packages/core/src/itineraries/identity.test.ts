import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { TRIP_DEFAULTS, type Trip } from '../trips';
import { areSameFlights, belongsTo, includesNoLess, isSameFare, tidyFlightNumber, type Offer } from './index';
import { LATE_FLIGHT, leg, offerWith } from './testing/offers';

describe('a flight number', () => {
  it.each([
    ['VY', '0178', 'VY178'],
    ['VY', ' vy-0178* ', 'VY178'],
    ['VY', '178.0', 'VY178'],
    ['VY', '\u200b178', 'VY178'],
    ['VY', 'VY178A', 'VY178A'],
    ['U2', 'U28001', 'U28001'],
    ['6E', '6E 0021', '6E21'],
    ['IB', 'VY1000', 'VY1000'],
    ['AF', 'open', 'OPEN'],
  ])('of %s written %j is %s', (airline, written, tidy) => {
    expect(tidyFlightNumber(airline, written)).toBe(tidy);
  });

  it('names the same flight however it is padded, and another number never does', () => {
    const stray = fc.constantFrom('', ' ', '-', '*', '#', '\u00a0', '\u200b', '/');
    const spelling = fc.tuple(stray, fc.constantFrom('', 'BA', 'ba', 'BAW'), stray, fc.nat(3), stray);
    const holds = fc.property(
      spelling,
      fc.integer({ min: 1, max: 9999 }),
      ([a, prefix, b, zeros, c], digits) => {
        const flight_no = `${a}${prefix}${b}${'0'.repeat(zeros)}${digits}${c}`;
        const respelt = { segments: [{ ...LATE_FLIGHT, flight_no }] };
        expect(areSameFlights(respelt, { segments: [LATE_FLIGHT] })).toBe(digits === 478);
        expect(areSameFlights(respelt, { segments: [{ ...LATE_FLIGHT, flight_no: `BA${digits}` }] })).toBe(
          true,
        );
      },
    );
    fc.assert(holds, { seed: 1, numRuns: 500 });
  });
});

describe('the same flights', () => {
  const connecting = (leaves: string) => ({
    segments: [
      leg('LHR 09T19:00+01:00', 'CDG 09T21:15+02:00'),
      leg(`CDG ${leaves}+02:00`, 'BCN 11T02:00+02:00'),
    ],
  });

  it("take in a connection that moved past midnight, but not the next day's", () => {
    const before = connecting('09T23:50');
    expect(['10T00:10', '10T23:50'].map((at) => areSameFlights(before, connecting(at)))).toEqual([
      true,
      false,
    ]);
  });

  it('are the same under a former airport code', () => {
    const from = (from_code: string) => ({ segments: [{ ...LATE_FLIGHT, from_code }] });
    expect(['DJT', 'MIA'].map((code) => areSameFlights(from('PBI'), from(code)))).toEqual([true, false]);
  });

  it('differ by their way back', () => {
    expect(areSameFlights(offerWith(), offerWith({ return_segments: [LATE_FLIGHT] }))).toBe(false);
  });
});

it.each<[Partial<Offer>, same: boolean, noLess: boolean]>([
  [{ price: 300, passengers: 3, booking_url: 'https://other.example/' }, true, true],
  [{ seller: 'VUELING ' }, true, true],
  [{ seller: 'An agency' }, false, true],
  [{ bags: { cabin: 1, checked: 2 } }, false, true],
  [{ bags: { cabin: 1, checked: 0 } }, false, false],
  [{ bags: { cabin: 0, checked: 1 } }, false, false],
  [{ bags: undefined }, false, false],
  [{ self_transfer: true }, false, false],
  [{ cabin: 'business' }, false, false],
])('a fare with %j is the same fare: %s, and includes no less: %s', (changes, same, noLess) => {
  const chosen = offerWith({ seller: 'Vueling', bags: { cabin: 1, checked: 1 } });
  const other = { ...chosen, ...changes };
  expect([isSameFare(other, chosen), includesNoLess(other, chosen)]).toEqual([same, noLess]);
});

describe('an offer belongs to an alert', () => {
  const alert: Trip = {
    ...TRIP_DEFAULTS,
    origin_codes: ['LHR'],
    dest_codes: ['BCN'],
    depart_from: '2027-07-01',
    depart_to: '2027-07-15',
    currency: 'EUR',
  };

  it.each<[Partial<Trip>, boolean]>([
    [{ passengers: 4, checked_bag: true, latest_departure: '12:00' }, true],
    [{ dest_codes: ['JFK'] }, false],
    [{ depart_from: '2027-07-10' }, false],
    [{ depart_weekdays: [1] }, false],
    [{ currency: 'GBP' }, false],
  ])('with %j: %s', (changes, expected) => {
    expect(belongsTo(offerWith(), { ...alert, ...changes })).toBe(expected);
  });

  it('under either code of a renamed airport', () => {
    const from = (from_code: string) => offerWith({ segments: [{ ...LATE_FLIGHT, from_code }] });
    expect(belongsTo(from('PBI'), { ...alert, origin_codes: ['DJT'] })).toBe(true);
    expect(belongsTo(from('RMO'), { ...alert, origin_codes: ['KIV'] })).toBe(true);
  });

  it.each<[string, string, Partial<Trip>, boolean]>([
    ['BCN', 'LHR', {}, true],
    ['GRO', 'MAN', {}, true],
    ['LHR', 'BCN', {}, false],
    ['MAD', 'LHR', {}, false],
    ['BCN', 'EDI', {}, false],
    ['BCN', 'QQQ', {}, false],
    ['MAD', 'EDI', { origin_codes: ['LHR', 'EDI'], dest_codes: ['BCN', 'MAD'] }, true],
  ])('with a way back from %s to %s and %j: %s', (from, to, changes, expected) => {
    const offer = offerWith({ return_segments: [leg(`${from} 16T10:00+02:00`, `${to} 16T12:00+01:00`)] });
    expect(belongsTo(offer, { ...alert, nights_min: 7, nights_max: 7, ...changes })).toBe(expected);
  });

  it('never with a second flight out for its way back, however short the route', () => {
    const out = (day: string) => leg(`LHR ${day}T10:00+01:00`, `MAN ${day}T11:00+01:00`);
    const offer = offerWith({ segments: [out('09')], return_segments: [out('16')] });
    expect(belongsTo(offer, { ...alert, dest_codes: ['MAN'], nights_min: 7, nights_max: 7 })).toBe(false);
  });
});
