import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { flight, flightBack, offer } from '../../apps/server/src/testing/offers';
import { saveAlert } from '../../apps/server/src/testing/watch';
import { button, onboardedApp, sees, startProduct, text } from '../support/app';
import { seriousAxeFindings, SMALL_PHONE } from '../support/browse';
import { bookButton, notifiedOfDrop } from '../support/handoff';
import { clippedText, doubleTextSize } from '../support/layout';

const screenText = async (page: Page) =>
  (await page.getByRole('main').filter({ visible: true }).innerText()).replace(/\s+/g, ' ');

async function textOfFlight(options: Parameters<typeof notifiedOfDrop>[0]) {
  const { page, tap } = await notifiedOfDrop(options);
  await tap();
  await sees(page, 'Confirmed just now');
  return { page, shown: await screenText(page) };
}

const flying = (changes: Record<string, unknown>) => [offer(74, { segments: [flight(changes)] })];

test('a 00:30+09:00 departure on 9 July reads 9 July on a phone in Los Angeles', async () => {
  const { shown } = await textOfFlight({
    browser: { timezoneId: 'America/Los_Angeles' },
    alert: { origin_codes: ['HND'], dest_codes: ['LAX'] },
    offers: flying({
      from_code: 'HND',
      to_code: 'LAX',
      depart_at: '2027-07-09T00:30+09:00',
      arrive_at: '2027-07-08T18:40-07:00',
    }),
  });
  expect(shown).toMatch(/Fri 9 Jul 10 h 10 · Direct 00:30 .* 18:40 -1 .* Thu 8 Jul/);
  expect(shown).toContain('per person Fri 9 Jul Bags not stated');
  expect(shown).toContain('Seller Not stated Cabin Not stated Cabin bags Not stated Checked bags Not stated');
});

test('a converted price says "approx." and gives the original', async () => {
  const { shown } = await textOfFlight({
    offers: [offer(64, { currency: 'GBP' })],
    rates: { date: '2027-03-10', base: 'GBP', rates: { EUR: 1.17 } },
  });
  expect(shown).toContain('approx. €74.88 per person Converted from £64');
  expect(shown).toContain('Book for approx. €74.88');
});

test('an awkward trip shows each notice, whole at 320 wide with text at 200%', async () => {
  const leg = (from_code: string, to_code: string, depart_at: string, arrive_at: string, changes = {}) =>
    flight({
      from_code,
      to_code,
      depart_at: `2027-07-${depart_at}`,
      arrive_at: `2027-07-${arrive_at}`,
      ...changes,
    });
  const markup = '<img src=x> <b>Trips</b>';
  const awkward = offer(12345.67, {
    seller: markup,
    cabin: 'economy',
    self_transfer: true,
    bags: { cabin: 1, checked: 0 },
    segments: [
      leg('LGW', 'AMS', '09T17:00+01:00', '09T19:15+02:00', {
        airline_name: 'KLM',
        operated_by: 'KLM Cityhopper',
      }),
      leg('AMS', 'CDG', '09T19:55+02:00', '09T21:15+02:00', { flight_no: 'XY2', stops: 1 }),
      leg('ORY', 'BCN', '10T07:00+02:00', '10T08:40+02:00', { flight_no: 'XY3', aircraft: 'TRN' }),
    ],
    return_segments: [{ ...flightBack(), to_code: 'STN' }],
  });
  const { page, shown } = await textOfFlight({
    browser: SMALL_PHONE,
    offers: [awkward],
    alert: { max_price: 20000, origin_nearby_km: 100, return_from: '2027-07-20', return_to: '2027-07-20' },
  });
  for (const part of [
    'Short connection Only 40 min',
    'Change of airport You land at Paris Charles de Gaulle (CDG)',
    'Overnight layover 9 h 45',
    'Self-transfer',
    'Return to another airport You come back to London Stansted (STN)',
    'Nearby airport Leaves from London Gatwick (LGW), 41 km from London Heathrow (LHR)',
    'Operated by KLM Cityhopper',
    'Part by train',
    'Stop on the way XY2 makes 1 stop',
    '14 h 40 · 3 stops',
    markup,
    'Cabin Economy Cabin bags 1 bag included Checked bags None included',
  ])
    expect(shown).toContain(part);
  expect(await page.locator('img[src=x], b').count()).toBe(0);
  const bags = await text(page, 'Cabin bag only').boundingBox();
  expect(bags!.y).toBeLessThan(SMALL_PHONE.viewport.height / 2);
  expect(await seriousAxeFindings(page)).toEqual([]);

  await button(page, 'Back').click();
  await button(page, /^London to Barcelona/).click();
  const row = button(page, /^Fri.9.Jul/);
  for (const part of [
    '11 nights · Cabin bag only',
    'From London Gatwick (LGW)',
    'Change of airport and 5 more',
  ])
    await sees(row, part);
  await row.click();
  await sees(page, 'Confirmed');
  await doubleTextSize(page);
  expect(await clippedText(page)).toEqual([]);
});

test('sample fares that take 3 s: a tap at once waits, and the seller shows the fare that was picked', async () => {
  const server = await startProduct();
  const { page, user } = await onboardedApp(server);
  const alert = await saveAlert(server, user, { stops: 'direct' });
  const [sample] = (await alert.read()).offers;
  // Real seconds, since the popup blocker does not follow the test's clock.
  server.services.standIn!.script.delayMs = 3000;
  async function book() {
    const [seller] = await Promise.all([page.context().waitForEvent('page'), bookButton(page).click()]);
    return seller;
  }

  await page.goto(`/app/flight/${sample.id}?alert=${alert.id}`);
  await sees(page, 'Checking the price');
  const seller = await book();
  for (const shown of ['Sample fares', `€${sample.price} per person`, sample.segments[0].flight_no])
    await sees(seller, shown);
  await seller.close();

  await button(page, /^With a checked bag\s*\+€36/).click();
  await page.context().clock.fastForward(1000);
  await sees(await book(), `€${sample.price + 36} per person`);
});
