import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { flight, flightBack, offer } from '../apps/server/src/testing/offers';
import { selling, silence, status, type Responder } from '../apps/server/src/testing/peer';
import { holdFirstCall } from '../apps/server/src/testing/watch';
import {
  bringToFront,
  button,
  onboardedApp,
  openTab,
  pickAirport,
  pickDays,
  sees,
  seesNo,
  startProduct,
} from './support/app';
import { appOnGateway, openWithDraft, seriousAxeFindings } from './support/browse';

const TRIP = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-09',
  depart_to: '2027-07-10',
};

const timed = (price: number, leaves: string, lands: string) =>
  offer(price, {
    segments: [
      flight({
        flight_no: `XY${price}`,
        depart_at: `2027-07-09T${leaves}+01:00`,
        arrive_at: `2027-07-09T${lands}+02:00`,
      }),
    ],
  });
const THREE_FLIGHTS = selling(
  timed(120, '18:00', '21:00'),
  timed(74, '12:00', '17:00'),
  timed(95, '06:00', '10:00'),
);

const rows = (page: Page) => page.getByRole('button', { name: /LHR → BCN/ });
const prices = async (page: Page) => (await rows(page).allInnerTexts()).map((row) => /€\d+/.exec(row)?.[0]);
const queue = (page: Page) => page.getByRole('progressbar', { name: 'Search queue' });

/** The server lets premium skip the queue, so these tests need not sit through it. */
async function premiumApp(respond: Responder) {
  const scene = await appOnGateway(respond);
  await scene.grantPremium();
  await bringToFront(scene.page);
  await scene.page.waitForFunction(() => localStorage.getItem('fpt.account')!.includes('"is_premium":true'));
  return scene;
}

describe('the Search form', () => {
  it('starts from home, and a free user waits in the queue for sample fares', async () => {
    const { page } = await onboardedApp(await startProduct());
    await openTab(page, 'Search');
    await button(page, /^From: .*LHR/).waitFor();
    expect(await seriousAxeFindings(page)).toEqual([]);
    await pickAirport(page, 'To', 'BCN', 'Barcelona El Prat');
    await pickDays(page, 'Depart', '9 April 2027', '10 April 2027');
    await button(page, 'Search flights').click();

    await queue(page).waitFor();
    await sees(page, 'Free searches wait 10 seconds');
    expect(await seriousAxeFindings(page)).toEqual([]);
    await rows(page).first().waitFor();
    await sees(page, '9–10 Apr · One way');
    await sees(page, 'Sample fares');
    expect(await queue(page).count()).toBe(0);

    await button(page, 'Back').click();
    await button(page, 'Search flights').click();
    await queue(page).waitFor();
  });

  it('sends nearby airports, the return, cabin, stops and the party', async () => {
    const { page, gateway } = await premiumApp(selling(offer(222, { return_segments: [flightBack()] })));
    await openWithDraft(page, '/search', { ...TRIP, return_from: '2027-07-20', return_to: '2027-07-21' });
    await page.getByRole('switch', { name: 'Include nearby airports at the origin' }).click();
    await button(page, /^Cabin and deal-breakers/).click();
    await page.getByRole('radio', { name: 'Business' }).click();
    await page.getByRole('radio', { name: 'Direct' }).click();
    await button(page, 'More travellers').click();
    await button(page, 'More travellers').click();
    await button(page, 'Search flights').click();

    await sees(page, '9–10 Jul, back 20–21 Jul · 3 travellers · Business · Direct · With nearby airports');
    await sees(page, 'for 3');
    expect(gateway.calls.map(({ body }) => body)).toMatchObject([
      {
        origins: expect.arrayContaining(['LHR', 'LGW']),
        return_from: '2027-07-20',
        cabin: 'business',
        stops: 'direct',
        passengers: 3,
      },
    ]);
  });

  it('says what is missing, and asks only for a route before the Calendar', async () => {
    const { page, gateway } = await appOnGateway(selling());
    await openTab(page, 'Search');
    await button(page, 'Price calendar').click();
    await sees(page, 'Pick an airport.');
    await seesNo(page, 'Pick a date.');
    await button(page, 'Search flights').click();
    await sees(page, 'Pick a date.');
    await pickAirport(page, 'To', 'LHR', 'London Heathrow');
    await sees(page, 'Origin and destination must differ');
    expect(gateway.calls).toEqual([]);
  });

  it('is disabled offline, and works again on reconnecting', async () => {
    const { page } = await appOnGateway(selling());
    await openTab(page, 'Search');
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    expect(await button(page, 'Search flights').isDisabled()).toBe(true);
    expect(await button(page, 'Price calendar').isDisabled()).toBe(true);
    await page.context().setOffline(false);
    await expect.poll(() => button(page, 'Search flights').isEnabled()).toBe(true);
  });
});

describe('the results', () => {
  it('come to premium with no queue, sort three ways, and survive a reload', async () => {
    const held = holdFirstCall(THREE_FLIGHTS);
    const { page } = await premiumApp(held.respond);
    await openWithDraft(page, '/results', TRIP);
    await sees(page, 'Finding flights');
    expect(await queue(page).count()).toBe(0);
    held.release();

    await expect.poll(() => prices(page)).toEqual(['€74', '€95', '€120']);
    await seesNo(page, 'Sample fares');
    expect(await seriousAxeFindings(page)).toEqual([]);
    await page.getByRole('radio', { name: 'Duration' }).click();
    await expect.poll(() => prices(page)).toEqual(['€120', '€95', '€74']);
    await page.getByRole('radio', { name: 'Departure' }).click();
    await expect.poll(() => prices(page)).toEqual(['€95', '€74', '€120']);
    await page.reload();
    await expect.poll(() => prices(page)).toEqual(['€95', '€74', '€120']);
  });

  it('lead to Flight detail, and to Create filled in', async () => {
    const { page } = await premiumApp(THREE_FLIGHTS);
    await openWithDraft(page, '/results', TRIP);
    await rows(page).first().click();
    await sees(page, 'XY74');
    const foundBy = JSON.parse(new URL(page.url()).searchParams.get('search')!);
    expect(foundBy).toMatchObject({ origin_codes: ['LHR'], dest_codes: ['BCN'] });
    await button(page, 'Back').click();
    await button(page, 'Watch this trip').click();
    await button(page, /^To: .*BCN/).waitFor();
    await button(page, /^Depart: .*10 Jul/).waitFor();
    await expect.poll(() => page.getByRole('textbox', { name: /budget/i }).inputValue()).toBe('66');
  });

  it('offer Premium in the queue, and ask again without it after an upgrade', async () => {
    const { page, gateway, grantPremium } = await appOnGateway(silence);
    await openWithDraft(page, '/results', TRIP);
    await button(page, 'Skip the wait with Premium').click();
    await page.waitForURL(/\/paywall\?reason=search/);
    await expect.poll(() => gateway.calls.length).toBe(1);
    gateway.respond = THREE_FLIGHTS;
    await grantPremium();
    await bringToFront(page);
    await page.goBack();
    await expect.poll(() => prices(page)).toEqual(['€74', '€95', '€120']);
  });

  it('say when prices are unavailable, partial or none, and go back to the form filled in', async () => {
    const { page, gateway } = await premiumApp(status(500));
    await openWithDraft(page, '/results', { ...TRIP, passengers: 2 });
    await sees(page, 'Prices unavailable, try again');
    expect(await seriousAxeFindings(page)).toEqual([]);
    gateway.respond = () => ({ offers: [offer(74)], complete: false });
    await button(page, 'Retry').click();
    await sees(page, 'Some fares may be missing');
    expect(await prices(page)).toEqual(['€74']);

    gateway.respond = selling();
    await page.reload();
    await sees(page, 'No flights found');
    await button(page, 'Change search').click();
    await button(page, /^To: .*BCN/).waitFor();
    await sees(page, /^2 travellers$/);
  });

  it('stay on screen offline, and are not asked for again on reconnecting', async () => {
    const { page, gateway } = await premiumApp(THREE_FLIGHTS);
    await openWithDraft(page, '/results', TRIP);
    await rows(page).first().waitFor();
    await page.context().setOffline(true);
    await sees(page, "You're offline");
    expect(await rows(page).count()).toBe(3);
    await page.context().setOffline(false);
    await seesNo(page, "You're offline");
    expect(gateway.calls).toHaveLength(1);
  });

  it('explain an address that is out of date or broken, and search nothing', async () => {
    const { page, gateway } = await appOnGateway(THREE_FLIGHTS);
    await openWithDraft(page, '/results', { ...TRIP, depart_from: '2027-03-01', depart_to: '2027-03-02' });
    await sees(page, 'departure day has passed');
    await page.goto('/app/results?draft=%7B&sort=toString');
    await sees(page, 'This search needs a change');
    expect(gateway.calls).toEqual([]);
  });
});
