import { DAY_MS } from '@fpt/core/dates';
import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { offer, otherOffer } from '../apps/server/src/testing/offers';
import { selling } from '../apps/server/src/testing/peer';
import { grantPremium, tablesOf } from '../apps/server/src/testing/watch';
import { appWithAlert, budgetField, card, cutOffServer, passTime, refresh } from './support/alerts';
import { bringToFront, button, pickAirport, pickDays, sees, seesNo } from './support/app';

const chart = (page: Page) => page.getByRole('img', { name: /^Price history/ });
const offerRows = (page: Page) => page.getByRole('button', { name: /06:40.*LHR → BCN/ });

describe('Alert detail', () => {
  it('shows the price against the budget, its history and the offers, which lead to the flight', async () => {
    const { page, server, gateway } = await appWithAlert();
    await passTime(server, page, DAY_MS);
    gateway.respond = selling(otherOffer(120, 'XY500'), offer(86));
    await server.check();
    await card(page).click();
    for (const shown of ['€6 over your €80 budget', 'per person, one way', 'Next alert at €80 or less'])
      await sees(page, shown);
    await expect
      .poll(() => chart(page).getAttribute('aria-label'))
      .toBe('Price history. Since 10 Mar. Low €86 · High €90. Budget €80.');
    await expect
      .poll(() => offerRows(page).allInnerTexts())
      .toEqual([expect.stringContaining('€86'), expect.stringContaining('€120')]);
    await offerRows(page).first().click();
    await button(page, /^Book for €86/).waitFor();
  });

  it('has no "Simulate a drop" and no sample label on real fares', async () => {
    const { page } = await appWithAlert();
    await card(page).click();
    await sees(page, 'Best offer');
    await seesNo(page, /Simulate a drop|Sample fare/);
  });

  it('says when the fare is back above the budget, and can be told to notify again', async () => {
    const { page, fareBecomes, alert } = await appWithAlert();
    await fareBecomes(74);
    await card(page).click();
    await sees(page, 'Next alert at €73.26 or less');
    await seesNo(page, 'Tell me again');

    await fareBecomes(95);
    await bringToFront(page);
    await sees(page, 'The fare is back above your budget');
    await sees(page, 'Next alert at €73.26 or less');
    await button(page, 'Tell me again under €80').click();
    await sees(page, 'Next alert at €80 or less');
    expect(await alert.read()).toMatchObject({ status: 'active', last_notified_price: null });
    expect(await fareBecomes(78)).toMatchObject({ drops_listed: 1 });
  });

  it('never shows cached offers under a price that has moved since', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await card(page).click();
    await sees(offerRows(page), '€90');
    await button(page, 'Back').click();
    await fareBecomes(110);
    await refresh(page);
    await cutOffServer(page);
    await card(page).click();
    await sees(page, '€30 over your €80 budget');
    await sees(page, "Can't reach the server");
    expect(await offerRows(page).count()).toBe(0);
  });
});

describe('Edit', () => {
  it('of the budget keeps the history, and of the trip starts a new one', async () => {
    const { page, alert, fareBecomes } = await appWithAlert();
    await fareBecomes(74);
    await card(page).click();
    await button(page, 'Edit').click();
    await budgetField(page).fill('70');
    await button(page, 'Save').click();
    await sees(page, '€4 over your €70 budget');
    await sees(page, 'Low €74 · High €90');
    expect(await alert.read()).toMatchObject({ max_price: 70, status: 'active', last_notified_price: null });

    await button(page, 'Edit').click();
    await pickAirport(page, 'To', 'MAD', 'Madrid');
    await sees(page, 'A changed trip starts a new price history.');
    await button(page, 'Save').click();
    await sees(page, 'No fares found');
    await sees(page, 'London to Madrid');
    expect([await chart(page).count(), await offerRows(page).count()]).toEqual([0, 0]);
  });

  it('that changes nothing clears nothing, also after its first day has passed', async () => {
    const { page, server, alert, fareBecomes } = await appWithAlert();
    await fareBecomes(74);
    await passTime(server, page, Date.parse('2027-07-03T12:00Z') - server.now());
    await page.goto(`/app/alert/${alert.id}/edit`);
    await button(page, 'Save').click();
    await sees(card(page), 'Under budget');
    expect(await alert.read()).toMatchObject({ depart_from: '2027-07-01', last_notified_price: 74 });
  });

  it('revives an expired alert, which cannot be resumed', async () => {
    const { page, server, alert } = await appWithAlert();
    await passTime(server, page, Date.parse('2027-07-20T12:00Z') - server.now());
    await page.goto(`/app/alert/${alert.id}`);
    await sees(page, 'Its dates have passed');
    expect(await button(page, /^(Pause|Resume)$/).count()).toBe(0);
    await button(page, 'Edit').click();
    await pickDays(page, 'Depart', '2 August 2027', '9 August 2027');
    await button(page, 'Save').click();
    await sees(page, /^Active$/);
    expect(await alert.read()).toMatchObject({ status: 'active', depart_to: '2027-08-09' });
  });
});

describe('Pause and Delete', () => {
  it('Pause stops the checks until Resume, and each act is counted by its name alone', async () => {
    const { page, server, user, fareBecomes } = await appWithAlert();
    await card(page).click();
    await button(page, 'Pause').click();
    await sees(page, 'No checks until you resume it');
    expect(await fareBecomes(74)).toMatchObject({ checked: 0, drops_listed: 0 });
    await button(page, 'Resume').click();
    await sees(page, /^Active$/);
    expect(await fareBecomes(74)).toMatchObject({ checked: 1, drops_listed: 1 });

    await button(page, 'Delete').click();
    await sees(page, 'Alert deleted');
    await expect.poll(() => user.get('/alerts')).toEqual({ alerts: [] });
    const counted = ['alert_paused', 'alert_resumed', 'alert_deleted'].map((name) => ({
      day: '2027-03-10',
      name,
      screen: '',
      count: 1,
    }));
    expect((await tablesOf(server)).event_counts).toEqual(expect.arrayContaining(counted));
  });

  it('Resume past the free limit opens the Paywall', async () => {
    const { page, server, user, alert, addAlert } = await appWithAlert();
    await grantPremium(server, user, DAY_MS);
    await addAlert('Madrid', { dest_codes: ['MAD'] });
    await addAlert('Lisbon', { dest_codes: ['LIS'] });
    await passTime(server, page, 2 * DAY_MS);
    await page.reload();
    await sees(page, 'No longer checked: London to Barcelona.');
    await card(page).click();
    await button(page, 'Resume').click();
    await page.getByRole('heading', { name: 'Premium', exact: true }).waitFor();
    expect((await alert.read()).status).toBe('paused');
  });
});

describe('a link to an alert', () => {
  it('opens it though the device has not listed it yet, with Alerts as the way back', async () => {
    const { page, alert } = await appWithAlert();
    await page.goto('/health');
    await page.evaluate(() => localStorage.removeItem('fpt.alerts'));
    await page.route('**/sync', (route) => route.abort());
    await page.goto(`/app/alert/${alert.id}`);
    await sees(page, '€10 over your €80 budget');
    await button(page, 'Back').click();
    await card(page).waitFor();
  });

  it.for(['no-such-alert', '7b0c1c7e-52a5-4b53-9a53-0f6c8f1f2a10/edit'])(
    'says that %s is not here',
    async (path) => {
      const { page } = await appWithAlert();
      await page.goto(`/app/alert/${path}`);
      await sees(page, "This alert isn't here");
      await button(page, 'See your alerts').click();
      await card(page).waitFor();
    },
  );
});
