import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { LONDON_BARCELONA, offer, otherOffer } from '../testing/offers';
import { selling, status } from '../testing/peer';
import { grantPremium, refusal, saveAlert, startWatching, tablesOf } from '../testing/watch';

it('grows only history and notifications over a month of changing fares', async () => {
  const { server, user, checkSelling } = await startWatching();
  await grantPremium(server, user);
  const sizes = [];
  for (let cycle = 1; cycle <= 120; cycle++) {
    server.advanceClock(6 * HOUR_MS + 1000);
    await checkSelling(...[1, 2, 3, 4, 5, 6, 7].map((rank) => otherOffer(1000 * rank - cycle, `XY${rank}`)));
    await user.post('/search', { ...LONDON_BARCELONA, max_price: undefined, passengers: 2 });
    if (cycle % 60 > 0) continue;
    const tables = Object.entries(await tablesOf(server));
    sizes.push(Object.fromEntries(tables.map(([name, rows]) => [name, rows.length])));
  }
  expect(sizes[0]).toMatchObject({ offers: 5 + 7, price_points: 61 });
  expect(sizes[1]).toEqual({ ...sizes[0], price_points: expect.any(Number) });
});

it("keeps a notification's offer until its flight has left, even without its alert", async () => {
  const { server, user, alert, checkSelling, pushes } = await startWatching();
  await checkSelling(offer(74), otherOffer(95, 'XY2'));
  const unnamed = (await alert.read()).offers[1];
  await checkSelling(offer(74));
  await user.send('DELETE', alert.path);
  const notified = `/offers/${pushes()[0].data.offer_id}`;

  server.advanceClock(Date.parse('2027-07-09T06:39+01:00') - server.now());
  // The first cycle after a long gap deletes nothing, in case the clock is wrong.
  await server.check();
  await server.check();
  expect(await user.get(notified)).toMatchObject({ price: 74 });
  expect(await user.send('GET', `/offers/${unnamed.id}`)).toMatchObject(refusal(404, 'not_found'));

  server.advanceClock(3 * DAY_MS);
  await server.check();
  expect(await user.send('GET', notified)).toMatchObject(refusal(404, 'not_found'));
});

it('keeps the offers of an alert that is paused, failing or only partly answered', async () => {
  const { server, gateway, user, alert: paused } = await startWatching();
  await paused.edit({ status: 'paused' });
  gateway.respond = selling(otherOffer(91, 'XY2'));
  const running = await saveAlert(server, user);
  const partial = () => ({ offers: [otherOffer(99, 'XY3')], complete: false });
  for (const respond of [partial, status(500), partial]) {
    gateway.respond = respond;
    server.advanceClock(10 * DAY_MS);
    await server.check();
    expect([await paused.read(), await running.read()]).toMatchObject([
      { offers: [{ price: 90 }] },
      { offers: [{ price: 91 }] },
    ]);
  }
});
