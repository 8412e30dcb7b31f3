import { expect, test } from 'vitest';
import { MUTED_ALERTS } from '../apps/mobile/worker/messages';
import { offer } from '../apps/server/src/testing/offers';
import { selling, startPeer } from '../apps/server/src/testing/peer';
import { startPushService } from '../apps/server/src/testing/pushService';
import { clientOf } from '../apps/server/src/testing/server';
import { saveAlert } from '../apps/server/src/testing/watch';
import { button, sees, startProduct } from './support/app';
import { browserOf, subscribedApp } from './support/webPush';

test('with no page of the app open, the fare falls, one notification appears, and its tap opens that flight', async () => {
  const gateway = await startPeer(selling(offer(90)));
  const service = await startPushService();
  const server = await startProduct({ env: { FARE_PROVIDER_URL: gateway.url, ...service.env } });
  const { page, user } = await subscribedApp(server, service);
  const { web_push_key } = await clientOf(server.url).get('/health');
  expect(await page.evaluate(() => localStorage.getItem('subscribed with'))).toBe(web_push_key);
  const alert = await saveAlert(server, user);
  const browser = await browserOf(page.context(), server);
  await page.close();
  async function faresBecome(...prices: number[]) {
    for (const price of prices) {
      gateway.respond = selling(offer(price));
      await server.check();
    }
  }

  await faresBecome(74, 74);
  expect(service.received).toMatchObject([{ vapid: { key: web_push_key } }]);
  await browser.deliver(service.received[0]!.text);
  const notification = {
    title: 'London to Barcelona: €74',
    body: '€74 per person, London Heathrow (LHR) to Barcelona El Prat (BCN) on Fri 9 Jul. That is under your budget of €80.',
  };
  await expect.poll(browser.shown).toEqual([{ ...notification, silent: false }]);

  // As after a sender's crash.
  await browser.deliver(service.received[0]!.text);
  await expect.poll(browser.shown).toEqual([{ ...notification, silent: true }]);

  const flight = (await browser.tap())!;
  expect(flight.url()).toBe(service.notifications()[0].navigate);
  await sees(flight, 'XY412');
  await button(flight, /^Book for €74/).waitFor();
  expect(await browser.shown()).toEqual([]);

  // A page that is open takes the tap itself.
  await faresBecome(60);
  await browser.deliver(service.received[1]!.text);
  await expect.poll(browser.shown).toMatchObject([{ title: 'London to Barcelona: €60' }]);
  expect(await browser.tap()).toBeUndefined();
  await button(flight, /^Book for €60/).waitFor();

  // As the page lists an alert whose deletion has not reached the server.
  await faresBecome(50);
  const mute = (ids: string[]) =>
    flight.evaluate(async ({ cache, url, ids }) => (await caches.open(cache)).put(url, Response.json(ids)), {
      ...MUTED_ALERTS,
      ids,
    });
  await mute([alert.id]);
  const heard = await flight.evaluateHandle(() => ({
    push: new Promise((resolve) => navigator.serviceWorker.addEventListener('message', resolve)),
  }));
  await browser.deliver(service.received[2]!.text);
  await heard.evaluate(async ({ push }) => void (await push));
  await expect.poll(browser.shown).toEqual([]);
  await mute([]);

  // The push service held this one while the device was offline.
  await flight.close();
  await faresBecome(40, 95);
  await browser.deliver(service.received[3]!.text);
  await expect.poll(browser.shown).toMatchObject([{ title: 'A price drop has passed', silent: true }]);
});
