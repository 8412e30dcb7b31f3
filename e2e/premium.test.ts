import { DAY_MS } from '@fpt/core/dates';
import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { selling, startPeer } from '../apps/server/src/testing/peer';
import { grantPremium, saveAlert } from '../apps/server/src/testing/watch';
import { button, onboardedApp, openTab, sees, seesNo, startProduct, text } from './support/app';

const startWithRealFares = async () =>
  startProduct({ env: { FARE_PROVIDER_URL: (await startPeer(selling())).url } });

async function openPaywall(page: Page) {
  await openTab(page, 'Settings');
  await button(page, /^Free plan/).click();
  await page.getByRole('radio', { name: 'Month' }).waitFor();
}

const buy = (page: Page) => button(page, /^Get premium/).click();
const animation = (page: Page) => page.getByRole('switch', { name: 'Animated background' });
const glowShift = (page: Page) =>
  page
    .getByTestId('glow')
    .filter({ visible: true })
    .last()
    .evaluate((glow) => new DOMMatrix(getComputedStyle(glow).transform).f);

describe('the Paywall', () => {
  it.each([
    ['Week', '17 Mar 2027'],
    ['Month', '9 Apr 2027'],
    ['Year', '9 Mar 2028'],
  ])('grants a %s without charge, and returns to where it was opened', async (plan, until) => {
    const { page, user } = await onboardedApp(await startProduct(), { timezoneId: 'UTC' });
    await openPaywall(page);
    await sees(page, 'nothing is charged');
    await page.getByRole('radio', { name: plan }).click();
    await buy(page);
    await button(page, `Premium until ${until}`).waitFor();
    expect(page.url()).toMatch(/\/settings$/);
    expect(await user.get('/me')).toMatchObject({ is_premium: true });
  });

  it('says why it opened, and leads home from a reloaded address', async () => {
    const { page } = await onboardedApp(await startProduct());
    for (const [reason, why] of [
      ['alerts', 'Watch more trips'],
      ['search', 'Skip the queue'],
      ['calendar', 'See every day priced'],
      ['constructor', 'Premium lifts the limits'],
    ] as const) {
      await page.goto(`/app/paywall?reason=${reason}`);
      await sees(page, why);
    }
    await button(page, 'Back').click();
    await sees(page, 'No alerts yet');
  });

  it('shows a refused purchase, and leaves the user free', async () => {
    const server = await startWithRealFares();
    const { page, user } = await onboardedApp(server);
    // As if the server had left demo mode since the app last asked.
    const before = await user.get('/sync');
    await page.route('**/sync', (route) =>
      route.fulfill({ json: { ...before, server: { ...before.server, demo: true } } }),
    );
    await page.reload();
    await openPaywall(page);
    await buy(page);
    await sees(page.getByRole('alert'), 'only its operator can grant premium');
    expect(await user.get('/me')).toMatchObject({ is_premium: false });
    await button(page, 'Back').click();
    await sees(page, 'Free plan');
  });

  it('buys once when an answer is lost and the purchase is tried again, and sells nothing offline', async () => {
    const { page } = await onboardedApp(await startProduct(), { timezoneId: 'UTC' });
    await openPaywall(page);
    await page.route('**/sync', (route) => route.abort());
    await page.route('**/billing/purchase', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await buy(page);
    await sees(page, "Can't reach the server");
    await page.context().setOffline(true);
    await sees(page, 'Reconnect to get or restore premium');
    expect(await button(page, /^Get premium/).isDisabled()).toBe(true);
    await page.context().setOffline(false);
    await buy(page);
    await button(page, 'Premium until 9 Apr 2027').waitFor();
  });

  it("with real fares points to the operator, and restores the operator's grant", async () => {
    const server = await startWithRealFares();
    const { page, user } = await onboardedApp(server);
    await openTab(page, 'Settings');
    await button(page, /^Free plan/).click();
    await sees(page, 'Only the operator can grant premium');
    expect(await page.getByRole('radio').count()).toBe(0);
    await sees(page, user.id);
    expect(await button(page, /^Get premium/).count()).toBe(0);
    await button(page, 'Restore purchases').click();
    await sees(page, 'Nothing to restore');

    await grantPremium(server, user);
    await button(page, 'Restore purchases').click();
    await button(page, /^Premium until/).waitFor();
    await seesNo(page, 'End premium now');
    await button(page, 'Restore purchases').click();
    await button(page, /^Restore purchases.*Premium restored/).waitFor();
  });
});

describe('premium', () => {
  it('sets the background drifting until it is ended from Settings', async () => {
    const { page, user } = await onboardedApp(await startProduct());
    await openTab(page, 'Settings');
    await animation(page).click();
    await sees(page, 'The animated background comes with premium');
    await buy(page);
    await expect.poll(() => user.get('/me')).toMatchObject({ animated_bg: true });
    await page.reload();
    await expect.poll(() => glowShift(page)).toBeGreaterThan(0);

    await button(page, /^End premium now/).click();
    await button(page, 'End premium').click();
    await sees(page, 'Free plan');
    expect(await animation(page).isChecked()).toBe(false);
    await expect.poll(() => glowShift(page)).toBe(0);
  });

  it('acceptance 12: premium lapse', async () => {
    const server = await startProduct();
    const { page, user } = await onboardedApp(server);
    await grantPremium(server, user, DAY_MS);
    for (const dest of ['BCN', 'MAD', 'FCO', 'LIS']) await saveAlert(server, user, { dest_codes: [dest] });
    await page.reload();
    await expect.poll(() => text(page, /^Active$/).count()).toBe(4);

    await page.goto('about:blank');
    server.advanceClock(2 * DAY_MS);
    await page.context().clock.setSystemTime(server.now());
    await page.goto('/');
    await expect.poll(() => text(page, /^Paused$/).count()).toBe(2);
    expect(await text(page, /^Active$/).count()).toBe(2);
    for (const oldest of [/BCN/, /MAD/]) await sees(button(page, oldest), 'Paused because premium ended');
    await openTab(page, 'Settings');
    await sees(page, 'Free plan');

    await openTab(page, 'Alerts');
    await button(page, 'Create alert').click();
    await sees(page, 'you have 4. Delete 3 to make room');
    await buy(page);
    await sees(page, 'New alert');
    await button(page, 'Back').click();
    await seesNo(page, 'Premium has ended');
    await expect.poll(() => text(page, /^Paused$/).count()).toBe(0);
  });
});
