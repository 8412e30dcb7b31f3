import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { FIVE_TRIPS, marketAfterDrops, marketBeforeDrops } from '../apps/server/src/testing/fiveTrips';
import { grantPremium } from '../apps/server/src/testing/watch';
import { appWithFares, budgetField, chooseReturn, searchAirport } from './support/alerts';
import { bringToFront, button, sees, tapDay } from './support/app';
import { openWithDraft } from './support/browse';

const budgetIs = (page: Page, amount: string) =>
  expect.poll(() => budgetField(page).first().inputValue()).toBe(amount);

/** Opens Create with a route, and the departure picker on a month of 2027. */
async function begin(page: Page, airports: { From?: string; To: string }, month: string) {
  await button(page, 'Create alert').click();
  for (const [field, code] of Object.entries(airports)) {
    await button(page, new RegExp(`^${field}:`)).click();
    await searchAirport(page, code);
  }
  await button(page, /^Depart:/).click();
  await button(page, /choose a month$/).click();
  await button(page, `${month} 2027`).click();
}

async function stay(page: Page, length: string) {
  await chooseReturn(page, 'Length of stay');
  await button(page, length).click();
  await button(page, 'Done').click();
}

it(
  'five trips are set through the form, and notify only on a fare that fits',
  { timeout: 180_000 },
  async () => {
    const { page, server, user, gateway } = await appWithFares();
    gateway.respond = marketBeforeDrops;
    await grantPremium(server, user);
    await page.reload();
    const save = () => button(page, 'Save').click();

    await begin(page, { To: 'LIS' }, 'July');
    await button(page, 'All of July').click();
    await stay(page, '1 week');
    await budgetField(page).fill('150');
    await save();

    await begin(page, { From: 'BER', To: 'LIS' }, 'May');
    await button(page, 'All of May').click();
    await chooseReturn(page, 'Weekend');
    await budgetField(page).fill('120');
    await save();

    await begin(page, { To: 'PMI' }, 'August');
    await tapDay(page, '2 August 2027');
    await tapDay(page, '4 August 2027');
    await stay(page, '1 week');
    await button(page, 'More travellers').click({ clickCount: 3 });
    await page.getByLabel('Budget in all').fill('900');
    await budgetIs(page, '225');
    await button(page, /^Cabin and deal-breakers/).click();
    await page.getByRole('switch', { name: 'Checked bag included' }).click();
    for (let hour = 0; hour < 8; hour++)
      await page.getByRole('slider', { name: 'Earliest departure' }).press('ArrowRight');
    await sees(page, 'Cheapest now €260 each');
    await save();

    await begin(page, { From: 'JFK', To: 'HND' }, 'October');
    await tapDay(page, '4 October 2027');
    await tapDay(page, '8 October 2027');
    await stay(page, '2 weeks');
    await sees(page, 'Cheapest now €964; most days €1,050 to €1,300');
    await budgetIs(page, '867');
    await budgetField(page).fill('150');
    await sees(page, 'Far under the fares we see');
    await button(page, 'Use €867').click();
    await save();
    await page.getByRole('tab', { name: 'Alerts' }).waitFor();

    await openWithDraft(page, '/results', { ...FIVE_TRIPS.watchedSearch.alert, max_price: undefined });
    await sees(page, '€227');
    await button(page, 'Watch this trip').click();
    await budgetIs(page, '204');
    await save();
    await page.getByRole('tab', { name: 'Alerts' }).waitFor();

    const trips = Object.values(FIVE_TRIPS);
    const saved = async () => (await user.get('/alerts')).alerts.reverse();
    await server.check();
    expect(await saved()).toMatchObject(trips.map(({ alert }) => ({ ...alert, last_notified_price: null })));

    gateway.respond = marketAfterDrops;
    await server.check();
    expect(await saved()).toMatchObject(trips.map(({ dropsTo }) => ({ last_notified_price: dropsTo })));
    await bringToFront(page);
    await sees(button(page, /^London to Palma/), '€202');
  },
);
