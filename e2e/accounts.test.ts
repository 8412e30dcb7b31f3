import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA } from '../apps/server/src/testing/offers';
import type { TestServer } from '../apps/server/src/testing/server';
import { saveAlert, tablesOf } from '../apps/server/src/testing/watch';
import { appWithAlert, budgetField, card, refresh } from './support/alerts';
import { bringToFront, button, onboardedApp, openTab, sees, seesNo, userOf } from './support/app';
import { seriousAxeFindings } from './support/browse';

/** From here on the server answers this user's token with 401. */
async function loseAccount({ services }: TestServer, userId: string) {
  await services.db.deleteFrom('users').where('id', '=', userId).execute();
}

it('a link joins a second browser with its alert, and deleting the data wipes both', async () => {
  const { page, server } = await appWithAlert();
  await openTab(page, 'Settings');
  await button(page, /^Add a device/).click();
  await button(page, 'Make a link').click();
  const link = await page.getByText(/\/app\/join#/).innerText();
  await button(page, 'Close').click();

  const { page: second, user } = await onboardedApp(server);
  await saveAlert(server, user, { dest_codes: ['MAD'] });
  const asked: string[] = [];
  second.on('request', (request) => asked.push(request.url().split('#')[0]));
  await second.goto(link);
  await sees(second, 'The alert on this device comes along');
  expect(await seriousAxeFindings(second)).toEqual([]);
  expect((await userOf(second, server)).id).toBe(user.id);
  await button(second, 'Use these alerts here').click();
  for (const city of ['Barcelona', 'Madrid']) await card(second, city).waitFor();
  expect([...asked, second.url()].join()).not.toContain(link.split('#')[1]);

  await card(second, 'Madrid').click();
  await button(page, 'Delete my data').click();
  await button(page, 'Delete everything').click();
  await sees(page, 'Your data is deleted');
  await bringToFront(second);
  await sees(second, 'This device was signed out');
  await page.reload();
  await sees(page, 'Your data is deleted');
  expect(await tablesOf(server)).toMatchObject({ users: [], alerts: [] });
  for (const each of [page, second])
    expect(await each.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/BCN|LHR|session/);

  await button(second, 'Start again').click();
  await sees(second, 'Where do you fly from?');
  expect(new URL(second.url()).pathname).toBe('/app/onboarding');
});

describe('after a 401', () => {
  it('met by Save, the edit is saved, and the screen behind it follows the alert', async () => {
    const { page, server, user } = await appWithAlert();
    await card(page).click();
    await button(page, 'Edit').click();
    await budgetField(page).fill('66');
    await loseAccount(server, user.id);
    await button(page, 'Save').click();
    await button(page, 'Pause').click();
    await button(page, 'Resume').waitFor();
    await seesNo(page, "This alert isn't here");
    const { alerts } = await (await userOf(page, server)).get('/alerts');
    expect(alerts).toMatchObject([{ max_price: 66, status: 'paused' }]);
  });

  it('met by two tabs together, the account they end on has the alert once', async () => {
    const { page, server, user } = await appWithAlert();
    const tabs = [page, await page.context().newPage()];
    await tabs[1].goto('/');
    await card(tabs[1]).waitFor();
    await loseAccount(server, user.id);
    await Promise.all(tabs.map(bringToFront));
    await expect.poll(async () => (await userOf(page, server)).id).not.toBe(user.id);
    for (const tab of [...tabs, ...tabs]) await refresh(tab);
    expect((await (await userOf(page, server)).get('/alerts')).alerts).toMatchObject([LONDON_BARCELONA]);
    for (const tab of tabs) await expect.poll(() => card(tab).count()).toBe(1);
  });
});
