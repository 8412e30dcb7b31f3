import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { THEMES } from '../apps/mobile/constants/colors';
import {
  bringToFront,
  button,
  onboardedApp,
  openTab,
  raisedNotifications,
  sees,
  startProduct,
} from './support/app';
import { seriousAxeFindings } from './support/browse';

async function openSettings(options?: Parameters<typeof onboardedApp>[1]) {
  const scene = await onboardedApp(await startProduct(), options);
  await openTab(scene.page, 'Settings');
  return scene;
}

async function choose(page: Page, row: string, option: string) {
  await button(page, new RegExp(`^${row}`)).click();
  await page.getByRole('radio', { name: option }).click();
  await page.getByRole('radio', { name: option, checked: true }).waitFor();
  await button(page, 'Close').click();
}

const favicon = (page: Page) => page.locator('link[rel~="icon"]').getAttribute('href');

describe('Settings', () => {
  it('keeps every choice over a reload, and copies them to the account', async () => {
    const { page, user } = await openSettings();
    await button(page, /^Home airport/).click();
    await page.getByLabel('City, airport or code').fill('barc');
    await button(page, /Barcelona El Prat/).click();
    await button(page, /^Currency/).click();
    await button(page, /JPY$/).click();
    await choose(page, 'Theme', 'Dusk');
    await choose(page, 'App icon', 'Peach');
    await expect
      .poll(() => user.get('/me'))
      .toMatchObject({ home_airport_code: 'BCN', currency: 'JPY', theme_id: 4, icon_id: 5 });

    await page.reload();
    for (const choice of ['Barcelona El Prat', 'JPY', 'Dusk', 'Peach']) await sees(page, choice);
  });

  it('shows the chosen icon as the favicon, on any screen after a reload', async () => {
    const { page } = await openSettings();
    await choose(page, 'App icon', 'Peach');
    expect(await favicon(page)).toContain('peach');
    await page.goto('/');
    await expect.poll(() => favicon(page)).toContain('peach');
    expect((await page.request.get((await favicon(page))!)).headers()['content-type']).toBe('image/png');
  });

  it('offers 7 themes and 6 icons', async () => {
    const { page } = await openSettings();
    for (const [row, count] of [
      [/^Theme/, 7],
      [/^App icon/, 6],
    ] as const) {
      await button(page, row).click();
      await expect.poll(() => page.getByRole('radio').count()).toBe(count);
      await button(page, 'Close').click();
    }
  });

  it('takes a choice offline, and sends it on reconnecting', async () => {
    const { page, user } = await openSettings();
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    await choose(page, 'Theme', 'Sky');
    await button(page, 'Restore purchases').click();
    await sees(page, "Can't reach the server");
    expect(await user.get('/me')).toMatchObject({ theme_id: 1 });
    await page.context().setOffline(false);
    await expect.poll(() => user.get('/me')).toMatchObject({ theme_id: 2 });
  });

  it('copies the account id', async () => {
    const { page, user } = await openSettings();
    await sees(page, user.id);
    await button(page, 'Copy').click();
    await sees(page, 'Copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(user.id);
  });

  it('credits its data, and says that it was modified', async () => {
    const { page } = await openSettings();
    await button(page, 'Data credits').click();
    for (const credit of [
      'Open Travel Data',
      'CC BY 4.0',
      'Modified',
      'Natural Earth',
      'Plus Jakarta Sans',
      'Inter,',
    ])
      await sees(page, credit);
  });

  it('follows the notification permission', async () => {
    const { page } = await openSettings({ permissions: [] });
    await sees(page, 'Price drops: off');
    await sees(page, "your browser's site settings");
    await page.context().grantPermissions(['notifications']);
    await bringToFront(page);
    await sees(page, 'Price drops: while open');
    await button(page, 'Send a test notification').click();
    await expect.poll(() => raisedNotifications(page)).toHaveLength(1);
  });
});

describe('axe', () => {
  it.each(THEMES)('finds nothing serious on Settings or the Paywall in $name', async ({ name }) => {
    const { page } = await openSettings();
    await choose(page, 'Theme', name);
    expect(await seriousAxeFindings(page)).toEqual([]);
    await button(page, /^Free plan/).click();
    await page.getByRole('radio', { name: 'Year' }).waitFor();
    expect(await seriousAxeFindings(page)).toEqual([]);
  });

  it('finds nothing serious in the sheets of Settings', async () => {
    const { page } = await openSettings({ viewport: { width: 320, height: 568 } });
    for (const row of [
      /^Theme/,
      /^App icon/,
      /^Add a device/,
      /^Your devices/,
      /^Delete my/,
      /^Data credits/,
    ]) {
      await button(page, row).click();
      await page.getByRole('dialog').waitFor();
      expect(await seriousAxeFindings(page)).toEqual([]);
      await button(page, 'Close').click();
    }
  });
});
