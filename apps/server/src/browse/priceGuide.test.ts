import { HOUR_MS, MINUTE_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { FIVE_TRIPS, marketBeforeDrops, sellingListings } from '../testing/fiveTrips';
import { offer, otherOffer } from '../testing/offers';
import { selling, status } from '../testing/peer';
import { grantPremium, holdFirstCall, refusal, saveAlert, startWithPeers } from '../testing/watch';

const tripOf = (alert: object) => ({ ...alert, currency: 'EUR', max_price: undefined });
const TOKYO = tripOf(FIVE_TRIPS.unknownPrice.alert);
const ONE_DAY = tripOf({
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-09',
  depart_to: '2027-07-09',
});
const ONE_DATE_SOURCE = { env: { FARE_PROVIDER_MAX_DAYS: '1' } };

it('gives the cheapest fare, its flight and what most days cost', async () => {
  const { user } = await startWithPeers(marketBeforeDrops);
  const guide = await user.post('/price-guide', TOKYO);
  expect(guide).toMatchObject({
    cheapest: { price: 964, depart_date: '2027-10-04' },
    most_days: { low: 1050, high: 1300 },
    complete: true,
    ruled_out: null,
  });
  expect(await user.get(`/offers/${guide.cheapest.offer.id}`)).toMatchObject({ price: 964 });
});

it('is per person, for a fare that fits the whole party', async () => {
  const { user } = await startWithPeers(marketBeforeDrops);
  const { cheapest } = await user.post('/price-guide', tripOf(FIVE_TRIPS.family.alert));
  expect(cheapest).toMatchObject({ price: 260, offer: { price: 1040, passengers: 4 } });
});

it('tells no fares from ruled-out fares and from a failure', async () => {
  const { alert, listings } = FIVE_TRIPS.family;
  const { server, user, gateway } = await startWithPeers();
  expect(await user.post('/price-guide', tripOf(alert))).toMatchObject({ cheapest: null, ruled_out: null });
  server.advanceClock(HOUR_MS);
  gateway.respond = sellingListings(listings.slice(-1));
  expect((await user.post('/price-guide', tripOf(alert))).ruled_out).toMatchObject({
    choices: ['departure_times'],
    price: 180,
  });
  server.advanceClock(HOUR_MS);
  gateway.respond = status(500);
  expect((await user.send('POST', '/price-guide', tripOf(alert))).body.error.code).toBe('prices_unavailable');
});

it('shares the calls of a search that still waits in the free queue, for ten minutes', async () => {
  const held = holdFirstCall(selling(offer(227)));
  const { server, user, searches } = await startWithPeers(held.respond);
  void user.post('/search', ONE_DAY).catch(() => {});
  await held.arrived;
  const guide = user.post('/price-guide', ONE_DAY);
  held.release();
  expect((await guide).cheapest.price).toBe(227);
  expect(searches()).toHaveLength(1);

  server.advanceClock(11 * MINUTE_MS);
  await user.post('/price-guide', ONE_DAY);
  expect(searches()).toHaveLength(2);
});

it('never gives an offer found gone, even while the source still lists it', async () => {
  const { server, user, gateway } = await startWithPeers(selling(offer(227), otherOffer(260, 'XY9')));
  await grantPremium(server, user);
  await saveAlert(server, user);
  const { offers } = await user.post('/search', ONE_DAY);
  const request = { ...ONE_DAY, outdated_offer_ids: [offers[0].id] };
  expect((await user.post('/price-guide', request)).cheapest.price).toBe(260);

  gateway.respond = selling(offer(240), otherOffer(260, 'XY9'));
  expect((await user.post('/price-guide', request)).cheapest.price).toBe(240);
});

it('under a quota looks at ten dates, and says that it is partial', async () => {
  const { user, searches } = await startWithPeers(selling(), ONE_DATE_SOURCE);
  const guide = await user.post('/price-guide', { ...ONE_DAY, depart_to: '2027-08-31' });
  expect(guide).toMatchObject({ cheapest: null, complete: false });
  expect(searches()).toHaveLength(10);
});

it('samples a wide trip with deal-breakers, whose replies are large', async () => {
  const { user, searches } = await startWithPeers();
  const wide = { ...ONE_DAY, depart_to: '2027-08-31', origin_nearby_km: 300, nights_min: 3, nights_max: 14 };
  expect(await user.post('/price-guide', { ...wide, checked_bag: true })).toMatchObject({ complete: false });
  const pairDates = searches().reduce(
    (sum, { origins, dests }) => sum + origins.length * dests.length * 12,
    0,
  );
  expect(pairDates).toBeGreaterThan(0);
  expect(pairDates).toBeLessThanOrEqual(600);
});

it('under a quota costs no call when checks know the trip, and shows their age', async () => {
  const { server, user, searches } = await startWithPeers(marketBeforeDrops, ONE_DATE_SOURCE);
  await saveAlert(server, user, FIVE_TRIPS.unknownPrice.alert);
  await server.check();
  const calls = searches().length;
  server.advanceClock(HOUR_MS);
  const { cheapest, most_days } = await (await server.signUp()).post('/price-guide', TOKYO);
  expect([cheapest.price, most_days]).toEqual([964, { low: 1050, high: 1300 }]);
  expect(server.now() - Date.parse(cheapest.seen_at)).toBeGreaterThanOrEqual(HOUR_MS);
  expect(searches()).toHaveLength(calls);
});

it('falls back on known prices when the source fails', async () => {
  const { server, user, gateway } = await startWithPeers(marketBeforeDrops);
  await saveAlert(server, user, FIVE_TRIPS.unknownPrice.alert);
  await server.check();
  gateway.respond = status(500);
  expect(await user.post('/price-guide', TOKYO)).toMatchObject({ cheapest: { price: 964 }, complete: false });
});

it('marks a known price that was converted, as the Calendar does', async () => {
  const rates = { date: '2027-03-10', base: 'GBP', rates: { EUR: 1.17 } };
  const { server, user, gateway } = await startWithPeers(() => ({
    offers: [offer(74, { currency: 'GBP' })],
    ...rates,
  }));
  await saveAlert(server, user);
  await server.check();
  gateway.respond = status(404);
  const converted = { approx: true, seen_at: expect.any(String) };
  expect((await user.post('/price-guide', ONE_DAY)).cheapest).toMatchObject({ price: 86.58, ...converted });
  await grantPremium(server, user);
  const { days } = await user.get('/calendar?origin=LHR&dest=BCN&currency=EUR&month=2027-07');
  expect(days[8]).toMatchObject({ min_price: 86.58, ...converted });
});

it('leaves calls for the first price of the alert, however often the form asks', async () => {
  const { server, user } = await startWithPeers(marketBeforeDrops, { env: { RATE_LIMIT_PER_MINUTE: '100' } });
  for (let edits = 0; edits < 4; edits++) await user.post('/price-guide', tripOf(FIVE_TRIPS.week.alert));
  expect(await (await saveAlert(server, user, FIVE_TRIPS.watchedSearch.alert)).read()).toMatchObject({
    last_price: 227,
  });
});

it('takes a trip that has begun, and refuses one that is wrong', async () => {
  const { user, searches } = await startWithPeers();
  await user.post('/price-guide', { ...ONE_DAY, depart_from: '2027-03-01', depart_to: '2027-03-20' });
  expect(searches()).toMatchObject([{ depart_from: '2027-03-10' }]);
  const distant = { ...ONE_DAY, depart_from: '9000-01-01', depart_to: '9000-01-01' };
  expect(await user.send('POST', '/price-guide', distant)).toMatchObject(
    refusal(400, 'invalid', 'depart_to'),
  );
});

it.for(['/price-guide', '/search'])(
  "%s pays for the alert's first price, which keeps its age",
  async (path) => {
    const { server, user, searches } = await startWithPeers(selling(offer(74)));
    await grantPremium(server, user);
    await user.post(path, ONE_DAY);
    server.advanceClock(9 * MINUTE_MS);
    const alert = await saveAlert(server, user, { ...ONE_DAY, max_price: 80 });
    expect(await alert.read()).toMatchObject({
      last_price: 74,
      last_checked_at: expect.stringContaining('T12:00'),
      offers: [{ price: 74 }],
    });
    expect(searches()).toHaveLength(1);
    expect((await user.get('/notifications')).notifications).toEqual([]);
  },
);

it('a first price is asked for anew once a confirm has found the fare gone', async () => {
  const { server, user, gateway } = await startWithPeers(selling(offer(227)));
  const { cheapest } = await user.post('/price-guide', ONE_DAY);
  gateway.respond = selling(otherOffer(260, 'XY9'));
  await user.post(`/offers/${cheapest.offer.id}/confirm`);
  const alert = await saveAlert(server, user, { ...ONE_DAY, max_price: 80 });
  expect(await alert.read()).toMatchObject({ last_price: 260 });
});
