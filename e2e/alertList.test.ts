import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { offer } from '../apps/server/src/testing/offers';
import { status } from '../apps/server/src/testing/peer';
import { grantPremium } from '../apps/server/src/testing/watch';
import {
  appWithAlert,
  appWithFares,
  budgetField,
  card,
  drag,
  fillLondonBarcelona,
  passTime,
  refresh,
} from './support/alerts';
import { button, onboard, openApp, sees, seesNo, startProduct, text, userOf } from './support/app';
import { SMALL_PHONE } from './support/browse';

const TOUCH = { hasTouch: true };

describe('Alerts', () => {
  it('acceptance 1: empty start', async () => {
    const server = await startProduct();
    const page = await openApp(server);
    await onboard(page);
    await sees(page, 'No alerts yet');
    const user = await userOf(page, server);
    await expect.poll(() => user.get('/me')).toMatchObject({ home_airport_code: 'LHR', currency: 'EUR' });
    await page.reload();
    await button(page, 'Create alert').click();
    await button(page, 'From: London Heathrow (LHR)').waitFor();
  });

  it('is refreshed by a pull', async () => {
    const { page, fareBecomes } = await appWithAlert(TOUCH);
    await refresh(page);
    // With the page's timers stopped, no poll can bring the new price.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 1000);
    await fareBecomes(85);
    const listed = page.waitForResponse('**/sync');
    await drag(page, card(page), 0, 150);
    expect((await (await listed).json()).alerts).toMatchObject([{ last_price: 85 }]);
    await page.clock.resume();
    await sees(card(page), '€85');
  });

  it('keeps the add button off every price, and the last card clear of it', async () => {
    const { page, server, user, addAlert } = await appWithAlert(SMALL_PHONE);
    await grantPremium(server, user);
    for (const max_price of [70, 60, 50]) await addAlert(`Barcelona(?=.*€${max_price})`, { max_price });
    const add = (await button(page, 'Create alert').boundingBox())!;
    const prices = await text(page, /^€90$/).all();
    expect(prices).toHaveLength(4);
    expect(add.x).toBeGreaterThan(SMALL_PHONE.viewport.width / 2);
    for (const price of prices) {
      const { x, width } = (await price.boundingBox())!;
      expect(x + width).toBeLessThan(add.x);
    }

    await card(page).first().hover();
    await page.mouse.wheel(0, 5000);
    const footOfLast = async () =>
      card(page)
        .last()
        .boundingBox()
        .then((box) => box!.y + box!.height);
    await expect.poll(footOfLast).toBeLessThan(add.y);
  });
});

describe('a card', () => {
  it('says so when it has gone unchecked for three cycles', async () => {
    const { page, server, gateway, fareBecomes } = await appWithAlert();
    gateway.respond = status(500);
    await passTime(server, page, 5 * HOUR_MS);
    await server.check();
    await page.reload();
    await refresh(page);
    await seesNo(page, 'Not checked');

    await passTime(server, page, 2 * HOUR_MS);
    await server.check();
    await page.reload();
    await sees(card(page), 'Not checked lately: this price is from 7 h ago.');
    await fareBecomes(90);
    await refresh(page);
    await seesNo(page, 'Not checked');
  });

  it('marks a converted price, and says when there is no fare', async () => {
    const { page, server, gateway, addAlert } = await appWithFares();
    const rates = { date: '2027-03-10', base: 'GBP', rates: { EUR: 1.17 } };
    gateway.respond = ({ path }) =>
      path === '/rates' ? rates : { offers: [offer(74, { currency: 'GBP' })] };
    await addAlert();
    await addAlert('Madrid', { dest_codes: ['MAD'] });
    await server.check();
    await expect.poll(() => card(page).innerText()).toMatch(/approx\.\s€86.58/);
    await sees(card(page, 'Madrid'), 'No fares found');
  });
});

describe('a swipe', () => {
  it('deletes the alert once the chance to undo has passed', async () => {
    const { page, user } = await appWithAlert(TOUCH);
    await drag(page, card(page), -150, 0);
    await sees(page, 'Alert deleted');
    await sees(page, 'No alerts yet');
    await expect.poll(() => user.get('/alerts')).toEqual({ alerts: [] });
    await seesNo(page, 'Undo');
  });

  it('is undone with the history kept', async () => {
    const { page, alert } = await appWithAlert(TOUCH);
    const before = await alert.read();
    await drag(page, card(page), -150, 0);
    await button(page, 'Undo').click();
    await page.clock.fastForward(60_000);
    await refresh(page);
    await sees(card(page), '€90');
    expect(await alert.read()).toEqual(before);
  });

  it('by mouse neither deletes nor opens the card when it is taken back', async () => {
    const { page } = await appWithAlert();
    async function dragMouse(...lefts: number[]) {
      await card(page).hover();
      const { x, y, width, height } = (await card(page).boundingBox())!;
      await page.mouse.down();
      for (const left of lefts) {
        await page.mouse.move(x + width / 2 - left, y + height / 2, { steps: 5 });
        await page.waitForTimeout(150);
      }
      await page.mouse.up();
    }
    await dragMouse(100, 0, 0);
    await refresh(page);
    await card(page).click();
    await button(page, 'Back').click();
    await dragMouse(160, 160);
    await sees(page, 'Alert deleted');
  });

  it('makes room for a new alert at once', async () => {
    const { page, user, addAlert } = await appWithAlert(TOUCH);
    await addAlert('Madrid', { dest_codes: ['MAD'] });
    await drag(page, card(page), -150, 0);
    await sees(page, 'Alert deleted');
    await button(page, 'Create alert').click();
    await fillLondonBarcelona(page);
    await budgetField(page).fill('66');
    await button(page, 'Save').click();
    await sees(card(page), 'Budget €66');
    expect((await user.get('/alerts')).alerts).toMatchObject([{ max_price: 66 }, { dest_codes: ['MAD'] }]);
  });
});
