import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import { clientOf, startServer, type TestServer } from '../../apps/server/src/testing/server';
import { launchChromium, PHONE_VIEWPORT } from '../../scripts/chromium';
import { WEB_ROOT } from './webRoot';

let browser: Promise<Browser> | undefined;
afterAll(async () => (await browser)?.close());

/** The real server with the web build, on the tests' clock (10 March 2027). */
export const startProduct = (options: Parameters<typeof startServer>[0] = {}) =>
  startServer({ webRoot: WEB_ROOT, ...options });

/** Keeps each notification that the page raises, so that a test can read and tap it. */
function recordNotifications() {
  const raised: object[] = ((window as any).raised = []);
  if (!window.ServiceWorkerRegistration) return;
  // The real one calls the browser maker's push service.
  PushManager.prototype.subscribe = () => Promise.reject(new Error('No push service in tests.'));
  const { showNotification } = ServiceWorkerRegistration.prototype;
  ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
    await showNotification.call(this, title, options);
    const data = { type: 'tap', message: options?.data };
    const tap = () => navigator.serviceWorker.dispatchEvent(new MessageEvent('message', { data }));
    raised.push({ title, body: options?.body, tap });
  };
  window.Notification = new Proxy(Notification, {
    construct(target, [title, options]) {
      const notification = new target(title, options);
      raised.push({ title, body: options.body, tap: () => notification.dispatchEvent(new Event('click')) });
      return notification;
    },
  });
}

/** A fresh install on a phone-sized screen, at its first screen. An uncaught error in the page fails the test. */
export async function openApp(server: TestServer, options: BrowserContextOptions = {}): Promise<Page> {
  const context = await (
    await (browser ??= launchChromium())
  ).newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-IE',
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
    baseURL: server.url,
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const errors: Error[] = [];
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  await context.clock.setSystemTime(server.now());
  await context.addInitScript(recordNotifications);
  const page = await context.newPage();
  page.on('pageerror', (error) => errors.push(error));
  await page.goto('/');
  return page;
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Text on the screen in front. Screens behind it stay in the page, hidden. */
export const text = (page: Page | Locator, wanted: string | RegExp) =>
  page.getByText(wanted).filter({ visible: true });

export const sees = (page: Page | Locator, wanted: string | RegExp) =>
  expect.poll(() => text(page, wanted).count(), { message: `sees ${wanted}` }).toBeGreaterThan(0);

export const seesNo = (page: Page | Locator, wanted: string | RegExp) =>
  expect.poll(() => text(page, wanted).count(), { message: `sees no ${wanted}` }).toBe(0);

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function pickAirport(page: Page, field: string, typed: string, row: string) {
  await button(page, new RegExp(`^${field}:`)).click();
  await page.getByLabel('City, airport or code').fill(typed);
  await page.getByRole('dialog').getByRole('button', { name: row }).first().click();
}

/** Taps a day such as "9 July 2027" in the month grid in front, turning to its month first. */
export async function tapDay(page: Page, day: string) {
  const cell = button(page, new RegExp(`day ${day}`));
  await button(page, 'Next month').waitFor();
  for (let turns = 0; turns < 24 && (await cell.count()) === 0; turns++)
    await button(page, 'Next month').click();
  await cell.click();
}

export async function pickDays(page: Page, field: string, from: string, to: string) {
  await button(page, new RegExp(`^${field}:`)).click();
  await tapDay(page, from);
  await tapDay(page, to);
}

/** The API, as the user that the page has signed in. */
export async function userOf(page: Page, server: TestServer) {
  const session = await page.waitForFunction(() => localStorage.getItem('fpt.session'));
  const { token, user_id } = JSON.parse((await session.jsonValue())!);
  return { ...clientOf(server.url, token), id: user_id as string, token: token as string };
}

/** Goes through onboarding with Heathrow as home and euros, and ends on the Alerts tab. */
export async function onboard(page: Page) {
  await pickAirport(page, 'Home airport', 'LHR', 'London Heathrow');
  // By key, since a second tap on the same spot would wait for the tap guard.
  await button(page, 'Continue').press('Enter');
  await button(page, /^Currency:/).press('Enter');
  await button(page, /^Euro/).press('Enter');
  await button(page, 'Continue').press('Enter');
  await page.getByText(/^On this device/).waitFor();
  await button(page, /^(Turn on notifications|Continue)$/).click();
  await page.getByRole('tab', { name: 'Alerts' }).waitFor();
}

/** Starts where `onboard` ends, without the time that its screens take. */
export async function onboardedApp(server: TestServer, options?: BrowserContextOptions) {
  const preferences = {
    home_airport_code: 'LHR',
    currency: 'EUR',
    theme_id: 1,
    icon_id: 1,
    animated_bg: false,
  };
  const value = JSON.stringify({ version: 2, state: { isOnboarded: true, preferences } });
  const origins = [{ origin: server.url, localStorage: [{ name: 'fpt.account', value }] }];
  const page = await openApp(server, { storageState: { cookies: [], origins }, ...options });
  await text(page, 'No alerts yet').waitFor();
  const user = await userOf(page, server);
  await expect.poll(() => user.get('/me')).toMatchObject(preferences);
  return { page, user };
}

export const raisedNotifications = (page: Page): Promise<{ title: string; body: string }[]> =>
  page.evaluate(() => (window as any).raised.map(({ title, body }: Notification) => ({ title, body })));

export const tapNotification = (page: Page, index = 0) =>
  page.evaluate((at) => void (window as any).raised[at].tap(), index);

/** What coming back to the app does, without the wait for its next poll. */
export const bringToFront = (page: Page) =>
  page.evaluate(() => void document.dispatchEvent(new Event('visibilitychange')));
