import { HOUR_MS } from '@fpt/core/dates';
import { TRIP_DEFAULTS } from '@fpt/core/trips';
import { describe, expect, it } from 'vitest';
import { FIVE_TRIPS, marketAfterDrops, marketBeforeDrops, sellingListings } from '../testing/fiveTrips';
import { LONDON_BARCELONA } from '../testing/offers';
import { grantPremium, refusal, saveAlert, startWatching, startWithPeers } from '../testing/watch';

const GATEWAYS = {
  'a range gateway that knows no hints': {},
  'a one-date gateway': { FARE_PROVIDER_MAX_PAIRS: '1', FARE_PROVIDER_MAX_DAYS: '1' },
};

describe.each(Object.entries(GATEWAYS))('with %s', (_name, env) => {
  it('five trips notify only on a fare that fits', async () => {
    const { server, user, gateway, pushes } = await startWithPeers(marketBeforeDrops, { env });
    await grantPremium(server, user);
    const trips = Object.values(FIVE_TRIPS);
    const alerts = [];
    for (const { alert } of trips) alerts.push(await saveAlert(server, user, alert));
    const prices = () => Promise.all(alerts.map(async ({ read }) => (await read()).last_price));

    await server.check();
    expect(await prices()).toEqual(trips.map(({ listings }) => listings[0].price));
    expect(pushes()).toEqual([]);

    gateway.respond = marketAfterDrops;
    server.advanceClock(3 * HOUR_MS);
    await server.check();
    expect(await prices()).toEqual(trips.map(({ dropsTo }) => dropsTo));
    expect(
      pushes()
        .map(({ title }) => title.split(': ')[1])
        .sort(),
    ).toEqual(['€110', '€140', '€199', '€808 for 4', '€850']);
  });

  it('an alert and a search say which choice ruled every fare out', async () => {
    const { alert: family, listings } = FIVE_TRIPS.family;
    const { server, user } = await startWithPeers(sellingListings(listings.slice(1)), { env });
    await grantPremium(server, user);
    const ruled_out = { choices: ['checked_bag'], price: 150, approx: false };
    const alert = await saveAlert(server, user, family);
    expect(await alert.read()).toMatchObject({ last_price: null, ruled_out });
    const search = await user.post('/search', { ...family, currency: 'EUR', max_price: undefined });
    expect(search).toMatchObject({ offers: [], ruled_out });

    await alert.edit({ checked_bag: false });
    await server.services.settled();
    expect(await alert.read()).toMatchObject({ last_price: 150, ruled_out: null });
  });
});

it('an alert saved without the choices has none made', async () => {
  const { alert } = await startWatching();
  expect(await alert.read()).toMatchObject({ ...TRIP_DEFAULTS, last_price: 90 });
});

it('each choice is stored as given, and changing it is a change of trip', async () => {
  const { server, alert, gateway } = await startWatching();
  gateway.respond = () => ({ offers: [], complete: false });
  for (const change of [
    { depart_weekdays: [5, 6] },
    { nights_min: 0, nights_max: 3 },
    { passengers: 3 },
    { earliest_departure: '06:00' },
    { latest_departure: '22:30' },
    { max_hours: 9 },
    { checked_bag: true },
    { no_self_transfer: true },
  ]) {
    const before = await alert.read();
    server.advanceClock(1000);
    await alert.edit(change);
    const after = await alert.read();
    expect(after).toMatchObject({ ...change, last_price: null, history: [] });
    expect(after.watching_since).not.toBe(before.watching_since);
  }
  const { watching_since } = await alert.read();
  expect(await alert.edit({ ...LONDON_BARCELONA, depart_weekdays: [6, 5] })).toMatchObject({
    watching_since,
    passengers: 3,
  });
});

it('a trip that no date satisfies is refused as an alert, an edit and a search', async () => {
  const { user, alert, searches } = await startWatching();
  const noFriday = { depart_from: '2027-07-05', depart_to: '2027-07-08', depart_weekdays: [5] };
  const refused = refusal(400, 'invalid', 'depart_weekdays');
  const trip = { ...LONDON_BARCELONA, ...noFriday };
  expect(await user.send('POST', '/alerts', trip)).toMatchObject(refused);
  expect(await user.send('PATCH', alert.path, noFriday)).toMatchObject(refused);
  expect(await user.send('POST', '/search', { ...trip, max_price: undefined })).toMatchObject(refused);
  expect(searches()).toHaveLength(1);
});

it('a restored alert keeps dates that have passed, and needs no room once expired', async () => {
  const { server, user } = await startWatching();
  const restore = (depart_from: string, depart_to: string) =>
    user.send('POST', '/alerts', { ...LONDON_BARCELONA, depart_from, depart_to, restored: true });
  expect((await restore('2027-03-01', '2027-03-20')).body).toMatchObject({
    status: 'active',
    depart_from: '2027-03-01',
  });
  expect((await restore('2027-02-01', '2027-02-05')).body).toMatchObject({ status: 'expired' });
  expect(await restore('9000-01-01', '9000-01-01')).toMatchObject(refusal(400, 'invalid', 'depart_to'));
  expect(await server.check()).toMatchObject({ checked: 2 });
});
