import type { Locator, Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { saveAlert } from '../apps/server/src/testing/watch';
import { card, drag } from './support/alerts';
import {
  bringToFront,
  button,
  openApp,
  openTab,
  pickAirport,
  sees,
  startProduct,
  userOf,
} from './support/app';

const tapGuard = (page: Page) => page.getByTestId('tap-guard').first();

/** Two touches on one spot. The second comes as soon as the first has changed the screen. */
async function doubleTap(page: Page, control: Locator) {
  await control.click({ trial: true });
  const box = (await control.boundingBox())!;
  const tap = () => page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
  // The page's timers stand still, so that a slow machine cannot stretch the gap.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await tap();
  await expect.poll(() => page.clock.runFor(16).then(() => tapGuard(page).count())).toBe(1);
  await tap();
  await page.clock.resume();
  await tapGuard(page).waitFor({ state: 'detached' });
}

it('a double tap does one thing, and a sheet drags shut', async () => {
  const server = await startProduct();
  const page = await openApp(server, { hasTouch: true });
  const sheet = page.getByRole('dialog');

  await pickAirport(page, 'Home airport', 'LHR', 'London Heathrow');
  await doubleTap(page, button(page, 'Continue'));
  await doubleTap(page, button(page, /^Currency:/));
  expect(await sheet.count()).toBe(1);

  const title = sheet.getByRole('heading').first();
  await drag(page, title, 0, 40);
  expect(await sheet.count()).toBe(1);
  await drag(page, title, 0, 160);
  await sheet.waitFor({ state: 'detached' });

  await doubleTap(page, button(page, 'Continue'));
  await button(page, 'Not now').click();

  const user = await userOf(page, server);
  await saveAlert(server, user);
  await saveAlert(server, user, { dest_codes: ['MAD'] });
  await bringToFront(page);
  await card(page, 'Madrid').waitFor();
  await doubleTap(page, button(page, 'Create alert'));
  await sees(page, '365 days');
  expect((await user.get('/me')).is_premium).toBe(false);
  await button(page, 'Back').click();

  // A mouse's double click can be quicker than the next screen.
  await card(page, 'Madrid').dblclick();
  await button(page, 'Back').click();
  await openTab(page, 'Search');

  await button(page, 'More travellers').dblclick();
  await sees(page, /^3\b/);
});
