import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA } from '../apps/server/src/testing/offers';
import type { TestServer } from '../apps/server/src/testing/server';
import { grantPremium, tablesOf } from '../apps/server/src/testing/watch';
import { appWithAlert, card, passTime, refresh } from './support/alerts';
import { bringToFront, button, sees, seesNo, userOf } from './support/app';
import { openWithDraft } from './support/browse';

/** From here on the server answers this user's token with 401. */
async function loseAccount({ services }: TestServer, userId: string) {
  await services.db.deleteFrom('users').where('id', '=', userId).execute();
}

async function newUserOf(page: Page, server: TestServer, lostId: string) {
  await expect.poll(async () => (await userOf(page, server)).id).not.toBe(lostId);
  return userOf(page, server);
}

describe('after a 401', () => {
  it('the app registers once, silently, and saves its alerts from today on, paused ones paused', async () => {
    const { page, server, user, alert, addAlert } = await appWithAlert();
    await addAlert('Madrid', { dest_codes: ['MAD'], max_price: 55.5, status: 'paused' });
    await page.goto('about:blank');
    await passTime(server, page, Date.parse('2027-07-05T12:00Z') - server.now());
    await loseAccount(server, user.id);
    await page.goto('/');

    const renewed = await newUserOf(page, server, user.id);
    const byCity = async () =>
      (await renewed.get('/alerts')).alerts.sort((a: any, b: any) => b.max_price - a.max_price);
    await expect.poll(byCity).toMatchObject([
      {
        ...LONDON_BARCELONA,
        depart_from: '2027-07-05',
        status: 'active',
        id: expect.not.stringContaining(alert.id),
      },
      { dest_codes: ['MAD'], max_price: 55.5, depart_from: '2027-07-05', status: 'paused' },
    ]);
    await sees(card(page), '5–15 Jul');
    await sees(card(page, 'Madrid'), 'Paused');
    expect(await page.getByRole('alert').count()).toBe(0);
    await expect.poll(() => renewed.get('/me')).toMatchObject({ home_airport_code: 'LHR' });
    expect((await tablesOf(server)).users).toHaveLength(1);
  });

  it('a drop already told is not told again, and a deeper one is', async () => {
    const { page, server, user, fareBecomes } = await appWithAlert();
    await fareBecomes(74);
    await refresh(page);
    await sees(card(page), 'Under budget');
    await loseAccount(server, user.id);
    await bringToFront(page);
    const renewed = await newUserOf(page, server, user.id);
    await expect.poll(() => renewed.get('/alerts')).toMatchObject({ alerts: [{ status: 'triggered' }] });
    expect((await fareBecomes(74)).drops_listed).toBe(0);
    expect((await fareBecomes(73)).drops_listed).toBe(1);
  });

  it('met by Save, both the new alert and the cached one are kept', async () => {
    const { page, server, user } = await appWithAlert();
    await openWithDraft(page, '/alert/new', { ...LONDON_BARCELONA, dest_codes: ['MAD'] });
    await button(page, 'Save').waitFor();
    await loseAccount(server, user.id);
    await button(page, 'Save').click();
    await card(page, 'Madrid').waitFor();
    await refresh(page);
    const renewed = await newUserOf(page, server, user.id);
    const cities = async () =>
      (await renewed.get('/alerts')).alerts.flatMap((alert: any) => alert.dest_codes).sort();
    await expect.poll(cities).toEqual(['BCN', 'MAD']);
  });

  it('met by two tabs together, the account they end on has the alert once', async () => {
    const { page, server, user } = await appWithAlert();
    const tabs = [page, await page.context().newPage()];
    await tabs[1].goto('/');
    await card(tabs[1]).waitFor();
    await loseAccount(server, user.id);
    await Promise.all(tabs.map(bringToFront));
    await newUserOf(page, server, user.id);
    for (const tab of [...tabs, ...tabs]) await refresh(tab);
    expect((await (await userOf(page, server)).get('/alerts')).alerts).toMatchObject([LONDON_BARCELONA]);
    for (const tab of tabs) await expect.poll(() => card(tab).count()).toBe(1);
  });

  it('alerts that the limit refuses stay on the device until they are created again or removed', async () => {
    const { page, server, user, addAlert } = await appWithAlert();
    await grantPremium(server, user);
    await addAlert('Rome', { dest_codes: ['FCO'], status: 'paused' });
    await addAlert('Madrid', { dest_codes: ['MAD'] });
    await addAlert('Lisbon', { dest_codes: ['LIS'], max_price: 61 });
    await loseAccount(server, user.id);
    await bringToFront(page);
    const noticeOf = (city: string) =>
      page.getByRole('alert').filter({ hasText: `London to ${city} is only on this device` });
    await sees(noticeOf('Rome'), 'The free plan has room for 2 alerts.');
    await page.reload();
    await button(noticeOf('Rome'), 'Remove').click();

    await card(page, 'Madrid').click();
    await button(page, 'Delete').click();
    await button(noticeOf('Lisbon'), 'Create again').click();
    await button(page, 'Save').click();
    await sees(card(page, 'Lisbon'), 'Budget €61');
    await seesNo(page, 'only on this device');
    const { alerts } = await (await userOf(page, server)).get('/alerts');
    expect(alerts).toMatchObject([{ dest_codes: ['LIS'] }, { dest_codes: ['BCN'] }]);
  });

  it('that a new account gets too, it stops registering and keeps its alerts', async () => {
    const { page, server } = await appWithAlert();
    await page.route(/\/(me|alerts|notifications)/, (route) =>
      route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer refused' } }),
    );
    for (let tries = 0; tries < 3; tries++) await refresh(page);
    await button(page, 'Retry').waitFor();
    await sees(card(page), '€90');
    expect((await tablesOf(server)).users).toHaveLength(2);
  });
});
