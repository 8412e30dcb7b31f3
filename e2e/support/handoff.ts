import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect } from 'vitest';
import { offer } from '../../apps/server/src/testing/offers';
import { selling, startPeer, type Responder } from '../../apps/server/src/testing/peer';
import { holdFirstCall, saveAlert } from '../../apps/server/src/testing/watch';
import {
  bringToFront,
  button,
  onboardedApp,
  raisedNotifications,
  startProduct,
  tapNotification,
  text,
} from './app';

export const OLD_LINK = 'https://seller.example/book/81';
export const FRESH_LINK = 'https://seller.example/book/81?fresh=1&seat=a%20b';

/** The flight of `offer()`, as the source lists it when asked again. */
export const relisted = (price: number, changes: object = {}) =>
  offer(price, { booking_url: FRESH_LINK, ...changes });

export const bookButton = (page: Page) => button(page, /^Book/);

/** Answers for the sellers, so that no request leaves the machine, and lists the pages that were opened. */
async function watchSellers(page: Page) {
  const context = page.context();
  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => route.fulfill({ contentType: 'text/html', body: 'A seller' }),
  );
  const sellers = () => context.pages().filter((other) => other !== page);
  const opened = () => sellers().map((seller) => seller.url());
  return {
    sellers,
    opened,
    /** Exactly this page was opened. It is closed again. */
    async opens(address: string) {
      await expect.poll(opened).toEqual([address]);
      await sellers()[0]!.close();
    },
    /** Opening a page asks "Did you book?" at once, so this needs no wait. */
    async opensNothing() {
      expect([await text(page, 'Did you book?').count(), opened()]).toEqual([0, []]);
    },
  };
}

interface DropOptions {
  offers?: unknown[];
  alert?: object;
  browser?: BrowserContextOptions;
  rates?: object;
}

/** A traveller who has just been notified that a fare fell to 74, and has not tapped yet. */
export async function notifiedOfDrop({
  offers = [offer(74)],
  alert: changes,
  browser,
  rates,
}: DropOptions = {}) {
  const gateway = await startPeer((call) => (call.path === '/rates' ? rates : { offers }));
  const server = await startProduct({ env: { FARE_PROVIDER_URL: gateway.url, LOG_LEVEL: 'silent' } });
  const { page, user } = await onboardedApp(server, browser);
  const alert = await saveAlert(server, user, changes);
  expect((await server.check()).drops_listed).toBe(1);
  const [notified] = (await alert.read()).offers;
  await bringToFront(page);
  await expect.poll(() => raisedNotifications(page)).toHaveLength(1);
  gateway.calls.length = 0;

  const answerWith = (respond: Responder) => void (gateway.respond = respond);
  return {
    page,
    server,
    user,
    alert,
    gateway,
    answerWith,
    ...(await watchSellers(page)),
    confirms: () => gateway.calls.filter(({ body }) => body?.purpose === 'browse').map(({ body }) => body),
    sell: (...onSale: unknown[]) => answerWith(selling(...onSale)),
    /** The source keeps its next answer back until the function returned is called. */
    answerLater(respond: Responder) {
      const held = holdFirstCall(respond);
      answerWith(held.respond);
      return held.release;
    },
    /** Lets time pass for the page's timers and the server, at no cost to the test. */
    async pass(ms: number) {
      server.advanceClock(ms);
      await page.context().clock.fastForward(ms);
    },
    /** Opens the notified flight as if for the first time. */
    async openAfresh() {
      await page.evaluate(() => localStorage.removeItem('fpt.flights'));
      await page.goto(`/app/flight/${notified.id}?alert=${alert.id}`);
    },
    tap: () => tapNotification(page),
    async wait(minutes: number) {
      server.advanceClock(minutes * 60_000);
      await page.context().clock.setSystemTime(server.now());
      await bringToFront(page);
    },
  };
}
