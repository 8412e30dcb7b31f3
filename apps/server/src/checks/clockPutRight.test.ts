/** What else a clock 30 days ahead must not leave behind. Prices and alerts are in wrongClock.test.ts. */
import { DAY_MS, dayOf, MINUTE_MS, toInstant } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { endPremium } from '../accounts/premium';
import { LONDON_BARCELONA, offer } from '../testing/offers';
import { selling, status } from '../testing/peer';
import type { TestServer } from '../testing/server';
import { grantPremium, saveAlert, startWatching, startWithPeers } from '../testing/watch';

async function whileAhead(server: TestServer, act: () => Promise<unknown>) {
  server.advanceClock(30 * DAY_MS);
  await act();
  server.advanceClock(-30 * DAY_MS + MINUTE_MS);
}

it('premium that lapsed comes back, with the alerts that it paused', async () => {
  const { server, user, checkSelling } = await startWithPeers(selling(offer(90)));
  await grantPremium(server, user, 20 * DAY_MS);
  const pausedByHand = await saveAlert(server, user, { status: 'paused' });
  for (let count = 0; count < 3; count++) await saveAlert(server, user);
  await whileAhead(server, server.check);
  expect(await checkSelling(offer(60))).toMatchObject({ checked: 3, pushes_sent: 3 });
  expect(await user.get('/me')).toMatchObject({ is_premium: true });
  expect(await pausedByHand.read()).toMatchObject({ status: 'paused' });
});

it('premium that the operator ended stays ended', async () => {
  const { server, user } = await startWithPeers();
  await grantPremium(server, user, 20 * DAY_MS);
  await endPremium(server.services.db, user.id, server.now());
  await whileAhead(server, server.check);
  await server.check();
  expect(await user.get('/me')).toMatchObject({ is_premium: false });
});

it('exchange rates are fetched again', async () => {
  const { server, gateway, alert } = await startWatching();
  const date = dayOf(toInstant(server.now()));
  const poundAt = (EUR: number) => {
    gateway.respond = ({ path }) =>
      path === '/rates'
        ? { date, base: 'GBP', rates: { EUR } }
        : { offers: [offer(100, { currency: 'GBP' })] };
  };
  poundAt(1.2);
  await whileAhead(server, server.check);
  poundAt(1.1);
  await server.check();
  expect(await alert.read()).toMatchObject({ last_price: 110 });
});

it('a search does not stand in for the price guide', async () => {
  const { server, gateway, user } = await startWithPeers(selling(offer(90)));
  const trip = { ...LONDON_BARCELONA, max_price: undefined };
  await grantPremium(server, user);
  await whileAhead(server, () => user.post('/search', trip));
  gateway.respond = selling(offer(70));
  expect(await user.post('/price-guide', trip)).toMatchObject({ cheapest: { price: 70 } });
});

it('a call that the source did not offer is tried again', async () => {
  const { server, gateway, user } = await startWithPeers(status(404));
  const explore = () => user.get('/explore?origin=LHR&currency=EUR');
  await whileAhead(server, explore);
  gateway.respond = () => ({ destinations: [] });
  expect(await explore()).toMatchObject({ offered: true });
});
