import type { Page, Request } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { card } from './support/alerts';
import { button, onboardedApp, pickAirport, pickDays, sees, seesNo, startProduct } from './support/app';
import { fullyDownloaded, seriousAxeFindings } from './support/browse';

const COMPLETE = 'direct flights London to Barcelona in July under 80 euros';

const sentenceField = (page: Page) => page.getByLabel('Your trip, in one sentence');
const chips = (page: Page) =>
  page.getByRole('group', { name: 'Your alert' }).getByRole('button').allInnerTexts();
const seesChips = (page: Page, ...wanted: string[]) =>
  expect.poll(() => chips(page)).toEqual(expect.arrayContaining(wanted));

async function withSentence(sentence: string) {
  const server = await startProduct();
  const { page, user } = await onboardedApp(server);
  await fullyDownloaded(page);
  const requests: Request[] = [];
  page.on('request', (request) => requests.push(request));
  await button(page, /^Copilot/).click();
  await sentenceField(page).fill(sentence);
  return { server, page, user, requests };
}

const pathOf = (request: Request) => new URL(request.url()).pathname;
const isPoll = (request: Request) => request.method() === 'GET' && pathOf(request) === '/sync';

describe('Copilot', () => {
  it('acceptance 6: Copilot parsing', async () => {
    const { page, user } = await withSentence(COMPLETE);
    await seesChips(
      page,
      'From: London (LON)',
      'To: Barcelona (BCN)',
      'Depart: 1–31 Jul',
      'Budget: €80',
      'Currency: EUR',
      'Stops: Direct',
    );

    await button(page, 'Confirm').click();
    await sees(page, 'London to Barcelona');
    expect((await user.get('/alerts')).alerts).toMatchObject([
      {
        origin_codes: expect.arrayContaining(['LHR', 'LGW', 'STN']),
        dest_codes: ['BCN'],
        depart_from: '2027-07-01',
        depart_to: '2027-07-31',
        max_price: 80,
        currency: 'EUR',
        stops: 'direct',
        created_via: 'copilot',
      },
    ]);
    await button(page, /^Copilot/).click();
    expect(await sentenceField(page).inputValue()).toBe('');
  });

  it('makes no request while a sentence is typed, and never sends it', async () => {
    const { page, requests } = await withSentence('Rome');
    await seesChips(page, 'From: missing');
    await expect
      .poll(() => requests.map((request) => request.postData()).join())
      .toContain('"screen":"copilot"');
    await sentenceField(page).clear();

    const before = requests.length;
    await sentenceField(page).pressSequentially('honeymoon from Dublin to Lisbon in July');
    await seesChips(page, 'To: Lisbon (LIS)', 'Depart: 1–31 Jul', 'Budget: missing');
    expect(
      requests
        .slice(before)
        .filter((request) => !isPoll(request))
        .map(pathOf),
    ).toEqual([]);

    await button(page, 'Confirm').click();
    await button(page, /^Save/).click();
    await sees(page, 'Last updated');
    const sent = requests.map((request) =>
      JSON.stringify([request.url(), request.headers(), request.postData()]),
    );
    expect(sent.filter((one) => one.includes('copilot') && one.includes('LIS'))).not.toEqual([]);
    expect(sent.filter((one) => /honeymoon|Lisbon/i.test(one))).toEqual([]);
  });

  it('starts the budget at the lowest price from the home airport, and offers 10% less', async () => {
    const { page, user } = await withSentence('to Lisbon in July');
    await button(page, 'Confirm').click();
    const { min_price } = await user.get(
      '/lowest?origin=LHR&dest=LIS&from=2027-07-01&to=2027-07-31&currency=EUR',
    );
    const budget = async () => Number(await page.getByLabel('Budget per person, in EUR').inputValue());
    await expect.poll(budget).toBe(min_price);
    await sees(page, 'Cheapest now');
    await button(page, '10% less').click();
    await expect.poll(budget).toBeLessThan(min_price * 0.91);
    expect((await user.get('/alerts')).alerts).toEqual([]);
  });

  it('shows what it did not understand, tells defaults apart, and leaves the rest to the form', async () => {
    const { page, user } = await withSentence('round trip Dublin to Sidney in June under 900 kr');
    await sees(page, '“900 kr”');
    await seesChips(
      page,
      'To: Sidney, United States (SDY)',
      'Return: missing',
      'Budget: missing',
      'Cabin: Economy (default)',
    );
    await button(page, /^Sydney, Australia/).click();
    expect(await seriousAxeFindings(page)).toEqual([]);

    await button(page, 'Confirm').click();
    await sees(page, 'Check Return and Budget');
    expect(await button(page, /^To:/).innerText()).toContain('SYD');
    await button(page, /^Save/).click();
    await sees(page, 'Check the return.');
    expect((await user.get('/alerts')).alerts).toEqual([]);
  });

  it('saves a stay, a party and deal-breakers, once the budget is said to be for all', async () => {
    const { page, user } = await withSentence(
      'Dublin to Faro any weekend in May for 4 people with a bag, €900',
    );
    await button(page, '€900 in all').click();
    await seesChips(
      page,
      'Return: Weekend',
      'Travellers: 4',
      'Budget: €225 each, €900 in all',
      'Deal-breakers: Checked bag',
    );
    await button(page, 'Confirm').click();
    await button(page, /^Dublin to Faro/).waitFor();
    expect((await user.get('/alerts')).alerts).toMatchObject([
      {
        depart_weekdays: [5],
        nights_min: 2,
        nights_max: 2,
        passengers: 4,
        max_price: 225,
        checked_bag: true,
      },
    ]);
  });

  it('names an unknown origin, and does not put the home airport in its place', async () => {
    const { page } = await withSentence('from Wakanda to Rome in June under €90');
    await sees(page, "Couldn't find that place");
    await seesChips(page, 'From: missing');
    expect(await seriousAxeFindings(page)).toEqual([]);

    await button(page, 'Confirm').click();
    await sees(page, 'Check From');
    expect(await button(page, /^From:/).innerText()).not.toContain('LHR');
    await button(page, 'Back').click();

    await button(page, /^Copilot/).click();
    await pickAirport(page, 'From', 'DUB', 'Dublin');
    await seesNo(page, "Couldn't find that place");
    await button(page, 'Confirm').click();
    await sees(page, 'Dublin to Rome');
  });

  it('keeps an edited chip until the sentence says otherwise or is erased', async () => {
    const { page } = await withSentence('flights to Rome');
    await pickAirport(page, 'From', 'DUB', 'Dublin');
    await pickDays(page, 'Depart', '5 April 2027', '9 April 2027');
    await button(page, /^Currency:/).click();
    await button(page, /GBP$/).click();
    await button(page, /^Budget:/).click();
    await page.getByLabel('Budget per person, in GBP').fill('120');
    await button(page, 'Done').click();
    await button(page, /^Cabin:/).click();
    await page.getByRole('radio', { name: 'Business' }).click();
    await button(page, 'Done').click();
    await seesChips(page, 'From: Dublin (DUB)', 'Depart: 5–9 Apr', 'Budget: £120', 'Cabin: Business');

    await sentenceField(page).fill('flights to Rome under 200');
    await seesChips(page, 'From: Dublin (DUB)', 'Budget: £200', 'Cabin: Business');
    await sentenceField(page).fill('Vienna in May');
    await seesChips(page, 'From: missing', 'Currency: EUR (default)', 'Cabin: Economy (default)');
  });

  it('offers examples that it can read, and says what is wrong with a sentence', async () => {
    const { page } = await withSentence('');
    expect(await button(page, 'Confirm').isDisabled()).toBe(true);
    expect(await seriousAxeFindings(page)).toEqual([]);
    await button(page, /^NYC to Tokyo/).click();
    await seesChips(page, 'From: New York (NYC)', 'Depart: 1–31 May', 'Budget: $900');

    await sentenceField(page).fill('Dublin to Rome from 1 May to 30 September under €90');
    await sees(page, 'The departure range is at most 60 days.');
    await sentenceField(page).fill('Rome '.repeat(101));
    await sees(page, 'That is too long');
    expect(await button(page, 'Confirm').isDisabled()).toBe(true);
  });

  it('saves once, though its answer is lost, the device goes offline and the sheet is closed', async () => {
    const { page, user } = await withSentence(COMPLETE);
    await page.route('**/alerts', (route) =>
      // The alert is saved, and the answer is lost.
      route.request().method() === 'POST' ? route.fetch().then(() => route.abort()) : route.continue(),
    );
    await page.route('**/sync', (route) => route.abort());
    await button(page, 'Confirm').click();
    await sees(page.getByRole('dialog'), "Can't reach the server");
    await page.unroute('**/alerts');

    await page.context().setOffline(true);
    await sees(page.getByRole('dialog'), "You're offline");
    expect(await button(page, 'Confirm').isDisabled()).toBe(true);
    await page.context().setOffline(false);

    await button(page, 'Close').click();
    await button(page, /^Copilot/).click();
    await button(page, 'Confirm').click();
    await card(page).waitFor();
    expect((await user.get('/alerts')).alerts).toHaveLength(1);
  });

  it('opens the Paywall for a third free alert, and saves it after the purchase', async () => {
    const { page, user } = await withSentence(COMPLETE);
    const trip = {
      origin_codes: ['DUB'],
      depart_from: '2027-07-01',
      depart_to: '2027-07-02',
      cabin: 'economy',
      stops: 'any',
    };
    for (const code of ['LIS', 'VIE'])
      await user.post('/alerts', { ...trip, dest_codes: [code], max_price: 50, currency: 'EUR' });
    await button(page, 'Confirm').click();
    await page.waitForURL('**/paywall?reason=alerts');
    expect((await user.get('/alerts')).alerts).toHaveLength(2);
    await button(page, /^Get premium/).click();
    await sees(page, 'London to Barcelona');
  });
});
