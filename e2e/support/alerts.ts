import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { offer } from '../../apps/server/src/testing/offers';
import { selling, startPeer } from '../../apps/server/src/testing/peer';
import type { TestServer } from '../../apps/server/src/testing/server';
import { saveAlert } from '../../apps/server/src/testing/watch';
import { bringToFront, button, onboardedApp, pickAirport, pickDays, startProduct } from './app';

/** The onboarded app on a real fare gateway, which sells London to Barcelona at €90 until `fareBecomes`. */
export async function appWithFares(options?: BrowserContextOptions) {
  const gateway = await startPeer(selling(offer(90)));
  const server = await startProduct({ env: { FARE_PROVIDER_URL: gateway.url, LOG_LEVEL: 'silent' } });
  const { page, user } = await onboardedApp(server, options);
  return {
    page,
    user,
    server,
    gateway,
    /** Runs one cycle at that price, and gives its report. */
    fareBecomes(price: number) {
      gateway.respond = selling(offer(price));
      return server.check();
    },
    /** Saves an alert through the API, and waits for its card. */
    async addAlert(city = 'Barcelona', changes: object = {}) {
      const alert = await saveAlert(server, user, changes);
      await bringToFront(page);
      await card(page, city).waitFor();
      return alert;
    },
  };
}

/** The same, with London to Barcelona saved at a budget of €80. */
export async function appWithAlert(options?: BrowserContextOptions) {
  const scene = await appWithFares(options);
  return { ...scene, alert: await scene.addAlert() };
}

export const card = (page: Page, city = 'Barcelona') =>
  button(page, new RegExp(`^London to ${city} .*Budget`));

export const budgetField = (page: Page) => page.getByRole('textbox', { name: /^Budget/ });

export const isDisabled = (control: Locator, wanted = true) =>
  expect.poll(() => control.isDisabled()).toBe(wanted);

export async function searchAirport(page: Page, code: string) {
  await page.getByLabel('City, airport or code').fill(code);
  await page.keyboard.press('Enter');
}

export async function chooseReturn(page: Page, kind: string) {
  await button(page, /^Return:/).click();
  await page.getByRole('radio', { name: kind }).click();
}

/** Fills Create with Heathrow to Barcelona, 1 to 15 July, €80. */
export async function fillLondonBarcelona(page: Page) {
  await pickAirport(page, 'To', 'barc', 'Barcelona El Prat');
  await pickDays(page, 'Depart', '1 July 2027', '15 July 2027');
  await budgetField(page).fill('80');
}

/** Refreshes Alerts, and waits until a sync that began after this call has ended. */
export async function refresh(page: Page) {
  const control = button(page, /Refresh$/);
  await Promise.all([page.waitForResponse('**/sync'), control.click()]);
  await page.getByText(/^Last updated/).waitFor();
}

export async function passTime(server: TestServer, page: Page, ms: number) {
  server.advanceClock(ms);
  await page.context().clock.setSystemTime(server.now());
}

const isApiCall = ({ pathname }: URL) => pathname !== '/' && !pathname.startsWith('/app');

/** The app's own files still load, as they do on a phone. Gives the way to put the server back. */
export async function cutOffServer(page: Page) {
  await page.context().route(isApiCall, (route) => route.abort('connectionrefused'));
  return () => page.context().unroute(isApiCall);
}

/** The next load of the page finds a device in airplane mode, with the app's files already on it. */
export async function startNextOffline(page: Page) {
  await cutOffServer(page);
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
}

/** Drags with a finger, from the middle of `target`. The context needs `hasTouch`. */
export async function drag(page: Page, target: Locator, right: number, down: number) {
  const box = (await target.boundingBox())!;
  const at = (share: number) => [
    { x: box.x + box.width / 2 + share * right, y: box.y + box.height / 2 + share * down },
  ];
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  // The finger rests at the end, so that the drag is judged by its length and not as a flick.
  for (const share of [0.1, 0.25, 0.5, 0.75, 1, 1]) {
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(share) });
    await page.waitForTimeout(60);
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
