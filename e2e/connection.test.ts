import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA } from '../apps/server/src/testing/offers';
import {
  appWithAlert,
  budgetField,
  card,
  cutOffServer,
  isDisabled,
  passTime,
  startNextOffline,
} from './support/alerts';
import {
  bringToFront,
  button,
  onboard,
  openApp,
  openTab,
  sees,
  seesNo,
  startProduct,
  userOf,
} from './support/app';
import { openWithDraft } from './support/browse';

describe('offline', () => {
  it('acceptance 11: offline', async () => {
    const { page, server } = await appWithAlert();
    await page.goto('about:blank');
    await passTime(server, page, 9.5 * HOUR_MS);
    await startNextOffline(page);
    await page.goto('/');
    await sees(card(page), '€90');
    await sees(page, "You're offline");
    await sees(page, 'Last updated 9 h ago');
    await seesNo(page, /Not checked|Can't reach/);
    await openTab(page, 'Search');
    await isDisabled(button(page, 'Search flights'));
  });

  it('Save waits for the connection, with what was typed', async () => {
    const { page } = await appWithAlert();
    await openWithDraft(page, '/alert/new', { ...LONDON_BARCELONA, dest_codes: ['MAD'] });
    await budgetField(page).fill('64');
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    await isDisabled(button(page, 'Save'));
    await page.context().setOffline(false);
    await button(page, 'Save').click();
    await sees(card(page, 'Madrid'), 'Budget €64');
  });

  it('an alert opens from the cache, and its delete is sent on reconnecting', async () => {
    const { page, user } = await appWithAlert();
    await card(page).click();
    await sees(page, 'Best offer');
    await button(page, 'Back').click();
    await page.context().setOffline(true);
    await card(page).click();
    await sees(page, 'Best offer');
    await isDisabled(button(page, 'Pause'));
    await button(page, 'Delete').click();
    await sees(page, 'Undo');
    await seesNo(page, 'Undo');
    expect((await user.get('/alerts')).alerts).toHaveLength(1);
    await page.context().setOffline(false);
    await expect.poll(() => user.get('/alerts')).toEqual({ alerts: [] });
  });
});

describe('a server that cannot be reached', () => {
  it('does not hold up onboarding, is never shown as an empty list, and is tried again unasked', async () => {
    const server = await startProduct();
    const page = await openApp(server);
    await userOf(page, server);
    await page.goto('/health');
    await page.evaluate(() => localStorage.clear());
    const reconnect = await cutOffServer(page);
    await page.goto('/');
    await onboard(page);
    await sees(page, "Can't reach the server");
    await seesNo(page, 'No alerts yet');

    await reconnect();
    await page.getByText('No alerts yet').waitFor({ timeout: 45_000 });
    await seesNo(page, "Can't reach the server");
    expect(await (await userOf(page, server)).get('/me')).toMatchObject({ home_airport_code: 'LHR' });
  });

  it.for([
    ["a proxy's error page", { status: 502, contentType: 'text/html', body: '<h1>Bad gateway</h1>' }],
    ["a Wi-Fi's sign-in page", { status: 200, contentType: 'text/html', body: '<h1>Sign in</h1>' }],
    ["some other service's JSON", { status: 200, json: { ok: true } }],
  ] as const)('behind %s leaves the cached alerts in place', async ([, reply]) => {
    const { page, fareBecomes } = await appWithAlert();
    await page.route('**/sync', (route) => route.fulfill(reply));
    await bringToFront(page);
    await button(page, 'Retry').waitFor();
    await page.reload();
    await button(page, 'Retry').waitFor();
    await sees(card(page), '€90');

    await fareBecomes(85);
    await page.unrouteAll();
    await bringToFront(page);
    await sees(card(page), '€85');
    await seesNo(page, 'Retry');
  });
});
