import { eachDay } from '@fpt/core/dates';
import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { status, type Responder } from '../apps/server/src/testing/peer';
import { holdFirstCall } from '../apps/server/src/testing/watch';
import {
  bringToFront,
  button,
  onboardedApp,
  openTab,
  pickAirport,
  sees,
  seesNo,
  startProduct,
  tapDay,
} from './support/app';
import { appOnGateway, openWithDraft, seriousAxeFindings, SMALL_PHONE } from './support/browse';
import { doubleTextSize } from './support/layout';

const ROUTE = { origin_codes: ['LHR'], dest_codes: ['BCN'] };

/** Prices for the first days of July. */
const july =
  (prices: number[], currency = 'EUR'): Responder =>
  () => ({
    days: eachDay('2027-07-01', '2027-07-31')
      .slice(0, prices.length)
      .map((date, index) => ({ date, min_price: prices[index], currency })),
    date: '2027-03-10',
    base: 'GBP',
    rates: { EUR: 1.17 },
  });

const openJuly = (page: Page, draft = {}) =>
  openWithDraft(page, '/calendar', { ...ROUTE, ...draft }, { month: '2027-07' });
const pricedDays = (page: Page) => button(page, /2027, €\d/);
const lockedDays = (page: Page) => button(page, /2027, price shown with Premium/);

describe('the Calendar', () => {
  it('acceptance 8: calendar gating', async () => {
    const { page, user } = await onboardedApp(await startProduct());
    await openTab(page, 'Search');
    await pickAirport(page, 'To', 'BCN', 'Barcelona El Prat');
    await button(page, 'Price calendar').click();
    await sees(page, 'March 2027');
    await button(page, 'Next month').click();
    await expect.poll(() => lockedDays(page).count()).toBe(23);
    expect(await pricedDays(page).count()).toBe(7);
    const blurs = await page
      .getByTestId('locked-price')
      .evaluateAll((cells) =>
        cells.map((cell) => getComputedStyle(cell.lastElementChild!).backdropFilter + cell.textContent),
      );
    expect(blurs).toEqual(Array(23).fill(expect.stringMatching(/blur\(.*\)###$/)));
    await sees(page, 'See every day with Premium');
    await sees(page, 'Sample fares');
    expect(await seriousAxeFindings(page)).toEqual([]);

    await user.post('/billing/purchase', { plan_id: 'month' });
    await bringToFront(page);
    await expect.poll(() => pricedDays(page).count()).toBe(30);
    expect(await lockedDays(page).count()).toBe(0);
    await seesNo(page, 'See every day with Premium');
    expect(await seriousAxeFindings(page)).toEqual([]);
  });

  it('marks the cheapest days with a star and in words', async () => {
    const { page, gateway } = await appOnGateway(july([90, 61.5, 120, 70, 88, 140]));
    await openJuly(page);
    await sees(page, 'Cheapest shown: €61.50 on Fri 2 Jul');
    const cheapest = button(page, /among the cheapest$/);
    expect(await cheapest.allInnerTexts()).toEqual(['2\n€62', '4\n€70']);
    expect(await cheapest.getByTestId('cheapest-mark').count()).toBe(2);
    expect(await button(page, /7 July 2027, no fare found/).count()).toBe(1);

    gateway.respond = july([80, 80, 80]);
    await page.reload();
    await sees(page, 'Cheapest shown: €80');
    expect(await cheapest.count()).toBe(0);
  });

  it("opens a day's search, and the Paywall from a locked day or the prompt", async () => {
    const { page } = await appOnGateway(july([90, 61]));
    await openJuly(page);
    await sees(page, 'Cheapest shown');
    for (const open of [() => tapDay(page, '20 July 2027'), () => button(page, /^See every day/).click()]) {
      await open();
      await page.waitForURL(/\/paywall\?reason=calendar/);
      await page.goBack();
      await sees(page, 'Cheapest shown');
    }
    await tapDay(page, '2 July 2027');
    await sees(page, '2 Jul · One way');
    await sees(page, 'Free searches wait 10 seconds');
  });

  it('keeps its month over a reload, and never offers a past one', async () => {
    const { page } = await appOnGateway(july([]));
    await openJuly(page);
    await button(page, 'Next month').click();
    await page.waitForURL(/month=2027-08/);
    await page.reload();
    await sees(page, 'August 2027');
    for (const month of ['2026-12', '2027-13']) {
      await openWithDraft(page, '/calendar', ROUTE, { month });
      await sees(page, 'March 2027');
    }
    await button(page, /day 10 March 2027, no fare/).waitFor();
    expect(await button(page, /day 9 March 2027/).isDisabled()).toBe(true);
    expect(await button(page, 'Previous month').isDisabled()).toBe(true);
  });

  it('shows loading, unavailable, empty, converted, offline and no route', async () => {
    const held = holdFirstCall(status(500));
    const { page, gateway } = await appOnGateway(held.respond);
    await openJuly(page);
    await sees(page, 'Loading prices');
    held.release();
    await sees(page, 'Prices unavailable, try again');
    gateway.respond = july([]);
    await button(page, 'Retry').click();
    await sees(page, 'No fares found for these days');
    expect(await seriousAxeFindings(page)).toEqual([]);

    gateway.respond = july([74], 'GBP');
    await page.reload();
    await sees(page, 'Cheapest shown: approx. €86.58');
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    expect(await button(page, /day 1 July 2027, approx. €86.58/).isDisabled()).toBe(true);

    await page.context().setOffline(false);
    await page.goto('/app/calendar');
    await button(page, 'Pick a route').click();
    await button(page, 'Search flights').waitFor();
  });

  it('fits long prices on a small phone, with large text too', async () => {
    const { page } = await appOnGateway(july([980, 88_800, 2_480_000], 'JPY'), SMALL_PHONE);
    await openJuly(page, { currency: 'JPY' });
    await sees(page, 'Cheapest shown');
    await doubleTextSize(page);
    for (const price of ['¥980', '88.8k', '2.48M']) {
      const cell = button(page, /July 2027/).getByText(price, { exact: true });
      expect(await cell.evaluate(({ scrollWidth, clientWidth }) => scrollWidth - clientWidth)).toBe(0);
    }
  });
});
