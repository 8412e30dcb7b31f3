import { eachDay, HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { flightBack, offer, otherOffer } from '../testing/offers';
import { selling, status, type Responder } from '../testing/peer';
import { grantPremium, refusal, saveAlert, startWithPeers } from '../testing/watch';

const JULY = { origin_codes: ['LHR'], dest_codes: ['BCN'], currency: 'EUR', month: '2027-07' };
const ONE_DATE_A_CALL = { env: { FARE_PROVIDER_MAX_DAYS: '1', FARE_PROVIDER_MAX_PAIRS: '1' } };

const everyDay = () => ({
  days: eachDay('2027-03-01', '2027-07-31').map((date) => ({ date, min_price: 55.5, currency: 'EUR' })),
});
const priced = ({ days }: any) => days.filter((day: any) => day.min_price !== null);
const pricedDays = (month: any) => priced(month).map(({ date }: any) => date);
const withNoCalendar =
  (respond: Responder): Responder =>
  (call, response) =>
    (call.path === '/search' ? respond : status(404))(call, response);

describe('the calendar of one pair', () => {
  const CALENDAR = '/calendar?origin=LHR&dest=BCN&currency=EUR&month=';

  it.each([
    ['2027-03', '2027-03-10', '2027-03-16', '2027-03-31'],
    ['2027-07', '2027-07-01', '2027-07-07', '2027-07-31'],
  ])('of %s has 7 prices for a free user, and all for premium', async (month, first, seventh, last) => {
    const { server, user } = await startWithPeers(everyDay);
    const free = await user.get(CALENDAR + month);
    expect(pricedDays(free)).toEqual(eachDay(first, seventh));
    expect(free.days).toEqual(
      eachDay(first, last).map((date) => expect.objectContaining({ date, locked: date > seventh })),
    );
    await grantPremium(server, user);
    expect(pricedDays(await user.get(CALENDAR + month))).toEqual(eachDay(first, last));
  });

  it('of a month that has passed is empty', async () => {
    const { user, gateway } = await startWithPeers(everyDay);
    expect([await user.get(`${CALENDAR}2027-02`), gateway.calls]).toEqual([{ days: [], complete: true }, []]);
  });

  it('converts prices, and leaves a day with no sound price empty but not locked', async () => {
    const days = [
      { date: '2027-07-01', min_price: 74, currency: 'GBP' },
      { date: '2027-07-02', min_price: 0, currency: 'EUR' },
    ];
    const { user } = await startWithPeers(() => ({
      days,
      date: '2027-03-10',
      base: 'GBP',
      rates: { EUR: 1.17 },
    }));
    expect((await user.get(`${CALENDAR}2027-07`)).days.slice(0, 2)).toMatchObject([
      { min_price: 86.58, currency: 'EUR', approx: true },
      { min_price: null, locked: false },
    ]);
  });

  it('has no prices, and no error, when nothing is on sale', async () => {
    const { user } = await startWithPeers(() => ({
      days: [{ date: '2027-07-01', min_price: null, currency: 'EUR' }],
    }));
    expect(pricedDays(await user.get(`${CALENDAR}2027-07`))).toEqual([]);
  });
});

describe("a free account's days", () => {
  it.each([
    ['2027-07-20', '2027-07-17', '2027-07-23'],
    ['2027-07-02', '2027-07-01', '2027-07-07'],
    ['2027-07-31', '2027-07-25', '2027-07-31'],
    ['2027-08-20', '2027-07-01', '2027-07-07'],
  ])('around %s run from %s to %s', async (around, first, last) => {
    const { user } = await startWithPeers(everyDay);
    expect(pricedDays(await user.post('/calendar', { ...JULY, around }))).toEqual(eachDay(first, last));
  });

  it('are only those that the trip may leave on', async () => {
    const { user } = await startWithPeers(everyDay);
    const month = await user.post('/calendar', { ...JULY, depart_weekdays: [5] });
    expect(month.days.map(({ date }: any) => Number(date.slice(8)))).toEqual([2, 9, 16, 23, 30]);
    expect(priced(month)).toHaveLength(5);
  });
});

describe('the calendar of a whole trip', () => {
  it('is searched for on its terms, and priced per person', async () => {
    const { user, gateway, searches } = await startWithPeers(
      selling(offer(300, { return_segments: [flightBack()] }), otherOffer(40, 'XY2')),
    );
    const terms = { stops: 'direct', passengers: 2, return_from: '2027-07-20', return_to: '2027-07-21' };
    const trip = { ...JULY, ...terms, origin_codes: ['LHR', 'LGW'], around: '2027-07-09' };
    const month = await user.post('/calendar', trip);
    expect(month.complete).toBe(true);
    expect(priced(month)).toMatchObject([
      { date: '2027-07-09', min_price: 150, seen_at: expect.any(String) },
    ]);
    expect(month.days.at(-1).date).toBe('2027-07-21');
    expect(gateway.calls).toHaveLength(1);
    expect(searches()).toMatchObject([
      {
        ...terms,
        origins: expect.arrayContaining(['LHR', 'LGW']),
        depart_from: '2027-07-06',
        depart_to: '2027-07-12',
      },
    ]);
  });

  it('refuses a trip that makes no sense', async () => {
    const { user } = await startWithPeers();
    const ask = (change: object) => user.send('POST', '/calendar', { ...JULY, ...change });
    expect(await ask({ dest_codes: ['LHR'] })).toMatchObject(refusal(400, 'invalid', 'dest_codes'));
    expect(await ask({ nights_min: 3 })).toMatchObject(refusal(400, 'invalid', 'nights_max'));
  });

  it('makes no call on a source that answers one date at a time', async () => {
    const { server, user, gateway } = await startWithPeers(selling(), ONE_DATE_A_CALL);
    await grantPremium(server, user);
    const month = await user.post('/calendar', { ...JULY, nights_min: 7, nights_max: 10 });
    expect([month.complete, priced(month), gateway.calls]).toEqual([false, [], []]);
  });
});

it('shows the prices that checks have seen, with their time, when the source has no calendar', async () => {
  const { server, user, searches } = await startWithPeers(withNoCalendar(selling(offer(90))));
  await saveAlert(server, user);
  await server.check();
  const checkedAt = server.now();
  const callsOfChecks = searches().length;
  server.advanceClock(3 * HOUR_MS);

  const month = await user.post('/calendar', { ...JULY, around: '2027-07-09' });
  expect(month.complete).toBe(false);
  expect(priced(month)).toMatchObject([{ date: '2027-07-09', min_price: 90 }]);
  expect(Date.parse(priced(month)[0].seen_at)).toBeLessThanOrEqual(checkedAt);
  expect(searches()).toHaveLength(callsOfChecks);
});

it('with only prices already seen, locks no day that has none', async () => {
  const { server, user } = await startWithPeers(withNoCalendar(selling(offer(90))));
  await saveAlert(server, user);
  const { days } = await user.post('/calendar', JULY);
  expect(days.filter(({ locked }: any) => locked)).toMatchObject([{ date: '2027-07-09', min_price: null }]);
});
