import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { flight, flightBack, LONDON_BARCELONA, offer } from '../testing/offers';
import { status } from '../testing/peer';
import { clientOf } from '../testing/server';
import { pricesOf, PUSH_TOKEN, saveAlert, startWatching, startWithPeers } from '../testing/watch';

describe('a falling fare', () => {
  it.each([
    { prices: [90, 74, 73.5, 73], pushed: ['€74', '€73'] },
    { prices: [74, 74, 74], pushed: ['€74'] },
    { prices: [80.01, 80], pushed: ['€80'] },
    { prices: [74, 73.27, 73.26], pushed: ['€74', '€73.26'] },
    { prices: [74, 120, 74, 79], pushed: ['€74'] },
    { prices: [74, 73.6, 73.3, 73.2], pushed: ['€74', '€73.20'] },
    { prices: ['74.00', '9.99'], pushed: ['€74', '€9.99'] },
  ])('at $prices pushes $pushed', async ({ prices, pushed }) => {
    const { checkSelling, pushes } = await startWatching();
    for (const price of prices) await checkSelling(offer(price));
    expect(pushes().map(({ title }) => title)).toEqual(pushed.map((each) => `London to Barcelona: ${each}`));
    expect(new Set(pushes().map(({ id }) => id)).size).toBe(pushed.length);
  });

  it('triggers the alert and sends a push that opens the flight', async () => {
    const { checkSelling, pushes, alert, user } = await startWatching();
    expect(await checkSelling(offer(74))).toMatchObject({
      checked: 1,
      failed: 0,
      expired: 0,
      pushes_sent: 1,
      pushes_failed: 0,
      provider_calls: 1,
    });
    const detail = await alert.read();
    expect(detail).toMatchObject({ status: 'triggered', last_price: 74, last_notified_price: 74 });
    const { id, title, body } = pushes()[0];
    const data = { id, alert_id: alert.id, offer_id: detail.offers[0].id, price: 74, currency: 'EUR' };
    expect(pushes()).toEqual([{ id, title, body, data, token: PUSH_TOKEN, platform: 'ios' }]);
    expect((await user.get('/notifications')).notifications).toMatchObject([{ title, body, ...data }]);
    expect(await user.get(`/offers/${data.offer_id}`)).toMatchObject({ price: 74 });
  });

  it('is announced once across an error and a restart', async () => {
    const { server, gateway, checkSelling, pushes, startAnother } = await startWatching();
    await checkSelling(offer(74));
    gateway.respond = status(500);
    await server.check();
    await checkSelling(offer(74));
    await server.close();
    expect(await (await startAnother()).check()).toMatchObject({ checked: 1, failed: 0, pushes_sent: 0 });
    expect(pushes()).toHaveLength(1);
  });

  it('is announced again once the traveller asks to be told again', async () => {
    const { checkSelling, pushes, alert } = await startWatching();
    await checkSelling(offer(74));
    expect(await alert.edit({ last_notified_price: null })).toMatchObject({
      status: 'active',
      last_price: 74,
    });
    await checkSelling(offer(74));
    expect(new Set(pushes().map(({ id }) => id)).size).toBe(2);
  });

  it('is announced with the nearby airports that matched, both dates and the budget', async () => {
    const trip = {
      origin_nearby_km: 60,
      dest_nearby_km: 100,
      return_from: '2027-07-20',
      return_to: '2027-07-22',
    };
    const { checkSelling, pushes } = await startWatching([], trip);
    const segments = [flight({ from_code: 'LGW', to_code: 'GRO' })];
    await checkSelling(offer(74, { segments, return_segments: [flightBack()] }));
    expect(pushes()[0].body).toMatch(
      /^€74 per person, .*Gatwick.* \(LGW\) to Girona.* \(GRO\) on Fri 9 Jul, back Tue 20 Jul\. That is under your budget of €80\.$/,
    );
  });

  it('is judged in whole yen for an alert in yen', async () => {
    const { checkSelling, alert } = await startWatching([], { currency: 'JPY', max_price: 12_000 });
    const notified = [];
    for (const yen of [12_001, 12_000, 11_881, 11_880]) {
      await checkSelling(offer(yen, { currency: 'JPY' }));
      notified.push((await alert.read()).last_notified_price);
    }
    expect(notified).toEqual([null, 12_000, 12_000, 11_880]);
  });
});

describe('the first price', () => {
  it('lands after the save, and leaves the push to the cycle', async () => {
    const { server, alert, pushes } = await startWatching([offer(74)]);
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: 74, last_notified_price: null });
    expect(pushes()).toEqual([]);
    await server.check();
    expect(pushes()).toHaveLength(1);
    expect(pricesOf((await alert.read()).history)).toEqual([74]);
  });

  it('never fails the save', async () => {
    const { server, user } = await startWithPeers(status(500));
    const alert = await saveAlert(server, user);
    expect(await alert.read()).toMatchObject({ status: 'active', last_price: null, last_checked_at: null });
  });

  it('is skipped past the limit on fare look-ups', async () => {
    const { server, alert, searches } = await startWatching(
      [offer(90)],
      {},
      { env: { RATE_LIMIT_PER_MINUTE: '5' } },
    );
    expect(await alert.edit({ stops: 'direct' })).toMatchObject({ stops: 'direct', last_price: null });
    await server.services.settled();
    expect(searches()).toHaveLength(1);
  });
});

describe('today', () => {
  const fromLosAngeles = {
    origin_codes: ['LAX'],
    dest_codes: ['SFO'],
    depart_from: '2027-03-19',
    depart_to: '2027-03-19',
  };
  const lateFlight = flight({
    from_code: 'LAX',
    to_code: 'SFO',
    depart_at: '2027-03-19T21:00-07:00',
    arrive_at: '2027-03-19T22:30-07:00',
  });
  const startAt = Date.parse('2027-03-20T01:12Z');

  it('is the date at the origin, though UTC has moved on', async () => {
    const offers = [offer(74, { segments: [lateFlight] })];
    const { server, alert } = await startWatching(offers, fromLosAngeles, { startAt });
    expect(await server.check()).toMatchObject({ expired: 0, pushes_sent: 1 });
    server.advanceClock(5.5 * HOUR_MS);
    expect(await alert.read()).toMatchObject({ status: 'triggered', offers: [] });
    server.advanceClock(0.5 * HOUR_MS);
    expect(await server.check()).toMatchObject({ expired: 1, checked: 0 });
    expect(await alert.read()).toMatchObject({ status: 'expired' });
  });

  it('is the date at the origin, though UTC lags behind', async () => {
    const { user } = await startWithPeers(undefined, { startAt: Date.parse('2027-03-19T13:00Z') });
    const trip = { ...LONDON_BARCELONA, ...fromLosAngeles, origin_codes: ['AKL', 'LAX'] };
    expect(await user.post('/alerts', trip)).toMatchObject({ error: { field: 'depart_from' } });
  });

  it('ends a paused alert too, and counts it once', async () => {
    const { server, alert } = await startWatching();
    await alert.edit({ status: 'paused' });
    server.advanceClock(128 * DAY_MS);
    expect(await alert.read()).toMatchObject({ status: 'expired' });
    expect([(await server.check()).expired, (await server.check()).expired]).toEqual([1, 0]);
  });

  it('is the first day asked for once the range has begun', async () => {
    const { server, searches } = await startWatching();
    server.advanceClock(Date.parse('2027-07-05T12:00Z') - server.now());
    await server.check();
    expect(searches().at(-1)).toMatchObject({ depart_from: '2027-07-05', depart_to: '2027-07-15' });
  });
});

it('reports the last cycle on /health', async () => {
  const { server } = await startWatching();
  const health = () => clientOf(server.url).get('/health');
  expect(await health()).toMatchObject({ status: 'ok', demo: false, push: 'webhook', last_check_at: null });
  await server.check();
  expect(await health()).toMatchObject({
    last_check_at: expect.stringMatching(/^2027-03-10T12:/),
    last_check: { checked: 1 },
  });
});
