import type { Locator, Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { offer } from '../apps/server/src/testing/offers';
import { selling, status, type Responder } from '../apps/server/src/testing/peer';
import { holdFirstCall } from '../apps/server/src/testing/watch';
import { button, onboardedApp, openTab, pickAirport, sees, seesNo, startProduct } from './support/app';
import { appOnGateway, restartWithPreferences, seriousAxeFindings, SMALL_PHONE } from './support/browse';
import { doubleTextSize } from './support/layout';

const THREE_PLACES: Responder = () => ({
  destinations: [
    { dest_code: 'BCN', min_price: 74, currency: 'EUR', depart_date: '2027-07-09' },
    {
      dest_code: 'LIS',
      min_price: 99,
      currency: 'EUR',
      depart_date: '2027-05-03',
      return_date: '2027-05-10',
    },
    { dest_code: 'JFK', min_price: 320, currency: 'EUR', depart_date: '2027-06-01' },
  ],
});

/** Only the card in front is offered to screen readers. */
const card = (page: Page) => page.getByRole('button', { name: 'See the price calendar' });

/** Drags well past half a card and rests there, so that the turn depends on distance and not on speed. */
async function swipe(page: Page, by: number) {
  await card(page).hover();
  const { x, y, width } = (await card(page).boundingBox())!;
  const start = x + width / 2 - by / 2;
  await page.mouse.move(start, y + 150);
  await page.mouse.down();
  for (const share of [0.1, 0.2, 0.5, 0.99, 1]) {
    await page.mouse.move(start + by * share, y + 150);
    await page.waitForTimeout(60);
  }
  await page.mouse.up();
}

async function exploring(...setup: Parameters<typeof appOnGateway>) {
  const scene = await appOnGateway(...setup);
  await openTab(scene.page, 'Explore');
  return scene;
}

describe('Explore', () => {
  it('deals sample fares from home, and a card leads to its Calendar', async () => {
    const { page } = await onboardedApp(await startProduct());
    await openTab(page, 'Explore');
    await sees(page, /, 1 of \d+$/);
    await sees(page, 'Sample fares');
    expect(await seriousAxeFindings(page)).toEqual([]);
    const [, dest] = /LHR → (\w{3})/.exec(await card(page).innerText())!;
    await card(page).getByTestId('route-map').waitFor();
    await card(page).click();
    await sees(page, `LHR → ${dest} · `);
    await sees(page, 'Cheapest shown');
  });

  it.each(['no-preference', 'reduce'] as const)(
    'moves by swipes and by buttons (motion: %s)',
    async (reducedMotion) => {
      const { page } = await exploring(THREE_PLACES, { reducedMotion });
      await sees(page, 'Barcelona, 1 of 3');
      expect(await card(page).innerText()).toMatch(/Spain\sBarcelona.*€74\sFri 9 Jul, one way/is);
      expect(await button(page, 'Previous destination').isDisabled()).toBe(true);
      await swipe(page, -330);
      await sees(page, 'Lisbon, 2 of 3');
      expect(page.url()).toMatch(/\/explore$/);
      await button(page, 'Next destination').click();
      await sees(page, 'New York, 3 of 3');
      expect(await button(page, 'Next destination').isDisabled()).toBe(true);
      await button(page, 'Previous destination').click();
      await sees(page, 'Lisbon, 2 of 3');
      expect(await card(page).innerText()).toContain('Mon 3 May to Mon 10 May');

      await card(page).press('Enter');
      await sees(page, 'May 2027');
      await button(page, 'Back').click();
      await sees(page, 'Lisbon, 2 of 3');
      expect(await card(page).innerText()).toContain('Lisbon');
    },
  );

  it('fetches the live price at each flip, and only then', async () => {
    const { page, gateway } = await exploring(THREE_PLACES);
    await sees(page, 'Barcelona, 1 of 3');
    expect(gateway.calls.map(({ path }) => path)).toEqual(['/explore']);
    const held = holdFirstCall(selling(offer(68.5)));
    gateway.respond = held.respond;
    await button(page, 'Flip for live price').click();
    await sees(page, 'Checking the fare');
    held.release();
    await sees(page, 'Down €5.50 from €74');
    expect(await card(page).innerText()).toMatch(/Live price\s€68.50/i);
    expect(await seriousAxeFindings(page)).toEqual([]);

    await button(page, 'Flip back').click();
    gateway.respond = status(500);
    await button(page, 'Flip for live price').click();
    await sees(page, 'Prices unavailable, try again');
    gateway.respond = selling();
    await button(page, 'Retry').click();
    await sees(page, 'No fares left on these dates');
    await button(page, 'Next destination').click();
    await sees(page, 'Lisbon, 2 of 3');
    await seesNo(page, /^Live price/);
    expect(gateway.calls).toHaveLength(4);
  });

  it('fits its cards to the room and to their text, as either changes', async () => {
    const { page } = await exploring(THREE_PLACES);
    await sees(page, 'Barcelona, 1 of 3');
    const isAbove = (upper: Locator, lower: Locator) =>
      expect
        .poll(async () => {
          const { y, height } = (await upper.boundingBox())!;
          return (await lower.boundingBox())!.y - (y + height);
        })
        .toBeGreaterThanOrEqual(0);
    const flip = button(page, /^Flip/);
    await page.setViewportSize(SMALL_PHONE.viewport);
    await isAbove(card(page), flip);
    await flip.click();
    await sees(page, 'Prices unavailable, try again');
    await isAbove(button(page, 'Retry'), page.getByRole('tablist'));

    await doubleTextSize(page);
    const bottomOf = async (part: Locator) => part.boundingBox().then((box) => box!.y + box!.height);
    const lastLine = card(page).getByText('See the price calendar');
    await expect.poll(async () => (await card(page).boundingBox())!.height).toBeGreaterThan(400);
    await expect
      .poll(async () => (await bottomOf(card(page))) - (await bottomOf(lastLine)))
      .toBeGreaterThan(0);
  });

  it('shows loading, unavailable and empty', async () => {
    const held = holdFirstCall(status(500));
    const { page, gateway } = await exploring(held.respond);
    await sees(page, 'Finding destinations');
    held.release();
    await sees(page, 'Prices unavailable, try again');
    gateway.respond = () => ({ destinations: [] });
    await button(page, 'Retry').click();
    await sees(page, 'No destinations found');
    expect(await seriousAxeFindings(page)).toEqual([]);
  });

  it('is disabled offline, and loads on reconnecting', async () => {
    const { page } = await appOnGateway(THREE_PLACES);
    await page.context().setOffline(true);
    await openTab(page, 'Explore');
    await sees(page, 'Explore needs a connection');
    await page.context().setOffline(false);
    await sees(page, 'Barcelona, 1 of 3');
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    for (const control of [card(page), button(page, 'Flip for live price'), button(page, 'Next destination')])
      expect(await control.isDisabled()).toBe(true);
  });

  it('asks for a home airport when there is none', async () => {
    const { page, user, gateway } = await appOnGateway(THREE_PLACES);
    await page.goto('/health');
    await user.patch('/me', { home_airport_code: null });
    await restartWithPreferences(page, { home_airport_code: null });
    await openTab(page, 'Explore');
    await sees(page, 'Where do you fly from?');
    await pickAirport(page, 'Home airport', 'DUB', 'Dublin');
    await sees(page, 'DUB → BCN');
    expect(gateway.calls).toMatchObject([{ body: { origin: 'DUB' } }]);
  });
});
