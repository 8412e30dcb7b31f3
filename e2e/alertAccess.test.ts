import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { appWithAlert, card, fillLondonBarcelona } from './support/alerts';
import { bringToFront, button, openApp, pickAirport, sees, startProduct } from './support/app';
import { seriousAxeFindings, SMALL_PHONE } from './support/browse';
import { brokenWords, doubleTextSize } from './support/layout';

const WIDER_THAN_A_ROW = ['Longdongbao', 'Longyearbyen', 'Longpahangai'];

const textOffScreen = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter((element) => element.checkVisibility())
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < 0 || right > window.innerWidth;
      })
      .map((element) => element.innerText),
  );

async function expectAccessible(page: Page, screen: string, mayBreak: string[] = []) {
  expect(await seriousAxeFindings(page), screen).toEqual([]);
  await doubleTextSize(page);
  await expect.poll(() => textOffScreen(page), { message: `${screen} at 200%` }).toEqual([]);
  const needlesslyBroken = async () => (await brokenWords(page)).filter((word) => !mayBreak.includes(word));
  await expect.poll(needlesslyBroken, { message: `${screen} at 200%` }).toEqual([]);
  await page.evaluate(() => void (document.documentElement.style.fontSize = ''));
}

const STILL_SMALL_PHONE = { ...SMALL_PHONE, reducedMotion: 'reduce' } as const;

test('onboarding, the empty list and Create have no serious axe finding, and fit a small phone at 200% text', async () => {
  const page = await openApp(await startProduct(), STILL_SMALL_PHONE);
  await pickAirport(page, 'Home airport', 'LHR', 'London Heathrow');
  for (const next of ['Continue', 'Continue', 'Not now']) {
    await expectAccessible(page, 'onboarding');
    await button(page, next).click();
  }
  await sees(page, 'No alerts yet');
  await expectAccessible(page, 'the empty list');

  await button(page, 'Create alert').click();
  await page.getByRole('switch', { name: /at the origin/ }).click();
  await button(page, 'Save').click();
  await sees(page, 'Pick an airport.');
  await expectAccessible(page, 'Create with errors');
  await fillLondonBarcelona(page);
  for (const field of ['To', 'Depart', 'Return', 'Currency']) {
    await button(page, new RegExp(`^${field}:`)).click();
    if (field === 'To') await page.getByLabel('City, airport or code').fill('lon');
    await expectAccessible(page, `the sheet of ${field}`, WIDER_THAN_A_ROW);
    await button(page, 'Close').click();
  }
  await button(page, 'Back').click();
  await sees(page, 'Discard this alert?');
  await expectAccessible(page, 'the question');
});

test('Alerts and Alert detail have no serious axe finding, and fit a small phone at 200% text', async () => {
  const { page, fareBecomes, addAlert } = await appWithAlert({ ...STILL_SMALL_PHONE, permissions: [] });
  await addAlert('Rio de Janeiro', {
    dest_codes: ['GIG'],
    currency: 'JPY',
    max_price: 1_000_000_000,
    status: 'paused',
  });
  await fareBecomes(74);
  await fareBecomes(95);
  await bringToFront(page);
  await sees(card(page), 'Fare rose');
  await expectAccessible(page, 'Alerts');
  await card(page).click();
  await sees(page, 'Best offer');
  await sees(page, 'Tell me again');
  await expectAccessible(page, 'Alert detail');
});
