import { TRIP_DEFAULTS, WEEKEND } from '@fpt/core/trips';
import { describe, expect, it } from 'vitest';
import { offerWith } from '../../../../packages/core/src/itineraries/testing/offers';
import { readBudget } from './budget';
import { alertFormOf, readAlertForm, whatToCheck } from './form';
import { describeGuide, describeRuledOut, suggestedBudget, summariseBudget } from './guide';
import { outdatedOfferIds } from './outdatedOffers';
import { describeDays, describeReturn, switchReturn } from './returns';

const TODAY = '2027-03-10';
const INSTANT = `${TODAY}T12:00:00.000Z`;
const NOW = Date.parse(INSTANT);
const FORM = alertFormOf(
  { dest_codes: ['BCN'], depart_from: '2027-07-01', depart_to: '2027-07-15' },
  { home_airport_code: 'LHR', currency: 'EUR' },
);

describe('the budget', () => {
  it.each([
    ['79,99', 79.99],
    ['1,200', 1200],
    ['1 203', 1203],
    ['€7', 7],
    ['８０', 80],
    ['9000', 9000],
  ])('typed as %s is saved as %d', (budget, amount) => {
    expect(readAlertForm({ ...FORM, budget }, NOW).fields?.max_price).toBe(amount);
  });

  it.each([
    ['', 'Type an amount'],
    ['0', 'more than 0'],
    ['79.9999', 'EUR has 2 decimals'],
    ['£80', 'This budget is in EUR'],
  ])('typed as "%s" is refused, each or in all', (budget, error) => {
    for (const budget_for of ['each', 'all']) {
      expect(readAlertForm({ ...FORM, passengers: 3, budget, budget_for }, NOW)).toEqual({
        errors: { budget: expect.stringContaining(error) },
      });
    }
  });

  it('keeps the amount that was typed when the party changes', () => {
    const amounts = (budget_for, passengers) =>
      readBudget({ ...FORM, budget: '900', budget_for, passengers });
    expect(amounts('all', 4)).toEqual({ each: 225, all: 900 });
    expect(amounts('all', 7)).toEqual({ each: 128.58, all: 900 });
    expect(amounts('all', 1)).toEqual({ each: 900, all: 900 });
    expect(amounts('each', 4)).toEqual({ each: 900, all: 3600 });
  });
});

it('names every part of the form that is wrong', () => {
  const wrong = {
    ...FORM,
    ...WEEKEND,
    depart_to: '2027-07-01',
    earliest_departure: '20:00',
    latest_departure: '08:00',
  };
  expect(whatToCheck(readAlertForm(wrong, NOW).errors)).toBe(
    'Check the departure dates and the departure times.',
  );
});

it('shows the year of a day only when it is not this one', () => {
  expect([
    describeDays('2027-07-09', '2027-07-09', TODAY),
    describeDays('2028-01-03', '2028-01-20', TODAY),
    describeDays('2027-07-10', '2027-07-05', TODAY),
  ]).toEqual(['Fri 9 Jul', '3–20 Jan 2028', '10 Jul – 5 Jul']);
});

it('leaves nothing of one kind of return in the next', () => {
  const weekend = { ...FORM, return_from: '2027-07-04', return_to: '2027-07-04' };
  Object.assign(weekend, switchReturn(weekend, 'weekend'));
  const stay = { ...weekend, ...switchReturn(weekend, 'stay') };
  expect([weekend, stay].map((trip) => describeReturn(trip, TODAY))).toEqual([
    'Weekend',
    'Stay 7 to 10 nights',
  ]);
  expect({ ...stay, ...switchReturn(stay, 'oneWay') }).toMatchObject(TRIP_DEFAULTS);
});

describe('the guide', () => {
  const cheapest = { price: 964, approx: false, seen_at: INSTANT };
  const guide = { cheapest, most_days: { low: 1050, high: 1300 }, complete: true, ruled_out: null };

  it.each([
    [{}, 0, 'Cheapest now €964; most days €1,050 to €1,300'],
    [{ most_days: { low: 964, high: 964 } }, 0, 'Cheapest now €964; most days €964'],
    [{ most_days: null, complete: false }, 0, 'Cheapest seen €964'],
    [{ most_days: null }, 3, 'Cheapest seen 3 h ago €964'],
    [{ cheapest: null }, 0, 'No fares found for this trip yet'],
    [{ cheapest: null, complete: false }, 0, 'No price known for this trip yet'],
  ])('with %j, %d hours on, reads "%s"', (changes, hours, words) => {
    expect(
      describeGuide({ ...guide, ...changes }, FORM, NOW + hours * 3_600_000).replaceAll('\u00a0', ' '),
    ).toBe(words);
  });

  it("puts an untouched budget 10% under the cheapest fare, and Copilot's at that fare", () => {
    const ready = { status: 'ready', guide };
    expect([suggestedBudget(ready, 'EUR', 'form'), suggestedBudget(ready, 'EUR', 'copilot')]).toEqual([
      867, 964,
    ]);
    expect([
      suggestedBudget({ status: 'loading' }, 'SEK'),
      suggestedBudget({ status: 'failed' }, 'SEK'),
    ]).toEqual([undefined, 1500]);
  });

  it('compares each with each for a party', () => {
    const form = { ...FORM, passengers: 4, budget: '900', budget_for: 'all' };
    expect(summariseBudget(form, { status: 'ready', guide })).toEqual({
      text: 'Budget €225 each · cheapest €964 each',
      tone: 'warning',
    });
  });

  it('names the choices that rule every fare out', () => {
    const trip = { ...FORM, checked_bag: true, earliest_departure: '08:00' };
    expect(
      describeRuledOut({ choices: ['departure_times', 'checked_bag'], price: 150, approx: true }, trip),
    ).toEqual({
      title: '“Leave from 08:00” and “Checked bag” rule out every fare',
      text: 'Without them, the cheapest is approx. €150.',
    });
  });

  it("is told of this trip's offers that were lately found gone or repriced", () => {
    const offer = (id: string, changes = {}) => offerWith({ id, fetched_at: INSTANT, ...changes });
    const flights = [
      { offer: offer('gone'), goneAt: INSTANT },
      { offer: offer('dearer'), latest: offer('new price') },
      { offer: offer('same'), latest: offer('same') },
      { offer: offer('priced for three'), latest: offer('three', { passengers: 3 }) },
      { offer: offer('gone last week'), goneAt: '2027-03-01T12:00:00.000Z' },
      { offer: offer('other cabin', { cabin: 'first' }), goneAt: INSTANT },
    ];
    expect(outdatedOfferIds(flights, FORM, NOW)).toEqual(['gone', 'dearer']);
  });
});
