import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA } from '../apps/server/src/testing/offers';
import { selling } from '../apps/server/src/testing/peer';
import { holdFirstCall } from '../apps/server/src/testing/watch';
import {
  appWithAlert,
  appWithFares,
  budgetField,
  card,
  chooseReturn,
  fillLondonBarcelona,
  isDisabled,
  searchAirport,
} from './support/alerts';
import {
  button,
  onboard,
  onboardedApp,
  openApp,
  pickAirport,
  pickDays,
  sees,
  seesNo,
  startProduct,
  tapDay,
  text,
  userOf,
} from './support/app';
import { openWithDraft } from './support/browse';

describe('Create', () => {
  it('acceptance 2: create an alert', async () => {
    const { page, user } = await appWithFares();
    await button(page, 'Create alert').click();
    await fillLondonBarcelona(page);
    await button(page, 'Save').click();
    for (const shown of ['LHR → BCN', '1–15 Jul', 'Budget €80 per person', 'Active', '€90'])
      await sees(card(page), shown);
    expect((await user.get('/alerts')).alerts).toMatchObject([
      { ...LONDON_BARCELONA, status: 'active', created_via: 'form' },
    ]);
  });

  it('acceptance 3: free limit', async () => {
    const { page, user, addAlert } = await appWithAlert();
    await addAlert('Madrid', { dest_codes: ['MAD'] });
    await button(page, 'Create alert').click();
    await page.getByRole('heading', { name: 'Premium', exact: true }).waitFor();
    expect(await button(page, 'Save').count()).toBe(0);
    expect((await user.get('/alerts')).alerts).toHaveLength(2);
  });

  it('acceptance 4: date validation', async () => {
    const { page } = await appWithFares();
    await button(page, 'Create alert').click();
    await fillLondonBarcelona(page);
    await pickDays(page, 'Depart', '10 July 2027', '5 July 2027');
    await sees(page.getByRole('alert'), 'The last departure day is before the first.');
    await isDisabled(button(page, 'Save'));

    await pickDays(page, 'Depart', '10 July 2027', '12 July 2027');
    await seesNo(page, 'The last departure day');
    await isDisabled(button(page, 'Save'), false);
  });

  it('acceptance 9: airport search', async () => {
    const { page } = await appWithFares();
    await button(page, 'Create alert').click();
    await button(page, /^To:/).click();
    const firstRow = page
      .getByRole('dialog')
      .getByRole('button', { name: /^[A-Z]{3} / })
      .first();
    for (const [typed, found] of [
      ['barc', 'Barcelona El Prat'],
      ['NYC', 'New York, all airports'],
      ['BCN', 'Barcelona El Prat'],
      ['london', 'London, all airports'],
      ['sao paulo', 'São Paulo'],
    ]) {
      await page.getByLabel('City, airport or code').fill(typed);
      await sees(firstRow, found);
    }
    await page.getByLabel('City, airport or code').fill('qqzzx');
    await sees(page, 'No airport found');
  });

  it('says what is missing only once Save is tried', async () => {
    const { page, user } = await appWithFares();
    await button(page, 'Create alert').click();
    await budgetField(page).fill('95');
    expect(await page.getByRole('alert').count()).toBe(0);
    await button(page, 'Save').click();
    await sees(page, 'Check the destination and the departure dates.');
    await pickAirport(page, 'To', 'LHR', 'London Heathrow');
    await sees(page, 'Origin and destination must differ');
    expect((await user.get('/alerts')).alerts).toEqual([]);
  });

  it('saves every option, and says how many nights the dates allow', async () => {
    const { page, user } = await appWithFares();
    await button(page, 'Create alert').click();
    await fillLondonBarcelona(page);
    await page.getByRole('switch', { name: /at the destination/ }).click();
    await page.getByRole('slider', { name: 'Radius at the destination' }).press('ArrowRight');
    await sees(page, /Within 105 km: .*GRO/);
    await button(page, 'Add another origin airport').click();
    await searchAirport(page, 'MAN');
    await button(page, 'Add or remove origin airports').press('Enter');
    await button(page, 'Add an airport').click();
    await searchAirport(page, 'BHX');
    await button(page, /^Remove Manchester/).click();
    await button(page, 'Done').click();
    await chooseReturn(page, 'Exact dates');
    await tapDay(page, '18 July 2027');
    await tapDay(page, '22 July 2027');
    await sees(page, '3 to 21 nights');
    await sees(page, 'return included');
    await button(page, /^Currency:/).click();
    await button(page, /JPY/).click();
    expect(await budgetField(page).inputValue()).toBe('80');
    await budgetField(page).fill('8000');
    await button(page, /^Cabin and deal-breakers/).click();
    await page.getByRole('switch', { name: 'No separate tickets' }).click();
    await page.getByRole('checkbox', { name: 'Thursday' }).click();
    for (const name of ['Latest departure', 'Longest journey'])
      await page.getByRole('slider', { name }).press('ArrowLeft');
    await page.getByRole('radio', { name: 'Business' }).click();
    await page.getByRole('radio', { name: 'Up to 1 stop' }).click();
    await sees(
      page,
      'Business · Up to 1 stop · Leave by 23:00 · Up to 36 hours · No separate tickets · Leave on a Thursday',
    );
    await button(page, 'Save').click();
    await page.getByRole('tab', { name: 'Alerts' }).waitFor();
    expect((await user.get('/alerts')).alerts).toMatchObject([
      {
        origin_codes: ['LHR', 'BHX'],
        origin_nearby_km: null,
        dest_nearby_km: 105,
        return_from: '2027-07-18',
        return_to: '2027-07-22',
        max_price: 8000,
        currency: 'JPY',
        cabin: 'business',
        stops: 'one',
        depart_weekdays: [4],
        latest_departure: '23:00',
        max_hours: 36,
        no_self_transfer: true,
      },
    ]);
  });

  it('makes one alert when the answer to Save is lost and it is tried again', async () => {
    const { page, user } = await appWithFares();
    await button(page, 'Create alert').click();
    await fillLondonBarcelona(page);
    await page.route('**/alerts', async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      await route.fetch();
      await route.abort();
    });
    await button(page, 'Save').click();
    await sees(page, "Can't reach the server");
    await page.unroute('**/alerts');
    await budgetField(page).fill('85');
    await button(page, 'Save').click();
    await sees(card(page), 'Budget €85');
    expect((await user.get('/alerts')).alerts).toMatchObject([{ max_price: 85 }]);
  });
});

describe('the budget', () => {
  it('is saved as typed, also between the steps of the slider, and refused beside the field', async () => {
    const { page, alert } = await appWithAlert();
    await card(page).click();
    await button(page, 'Edit').click();
    await budgetField(page).fill('£80');
    await sees(page.getByRole('alert'), 'This budget is in EUR');
    await isDisabled(button(page, 'Save'));
    await budgetField(page).blur();
    await budgetField(page).click();
    // A tap selects the old amount, so that typing replaces it.
    await expect
      .poll(() =>
        budgetField(page).evaluate((field: HTMLInputElement) => field.selectionEnd! - field.selectionStart!),
      )
      .toBe(3);
    await page.keyboard.type('79,99');
    await button(page, 'Save').click();
    await button(page, 'Edit').waitFor();
    expect((await alert.read()).max_price).toBe(79.99);
  });

  it('never waits for the guide, which never changes an amount under the cursor', async () => {
    const { page, gateway, user } = await appWithFares();
    const draft = { ...LONDON_BARCELONA, max_price: undefined };
    const slow = holdFirstCall(gateway.respond);
    gateway.respond = slow.respond;
    await openWithDraft(page, '/alert/new', draft);
    await sees(page, 'Checking what this trip costs');
    await budgetField(page).focus();
    slow.release();
    await sees(page, 'This budget is already met');
    expect(await budgetField(page).inputValue()).toBe('150');
    await button(page, 'See the flight').click();
    await button(page, /^Book/).waitFor();
    await button(page, 'Back').click();
    await button(page, '10% less: €81').click();

    gateway.respond = holdFirstCall(selling()).respond;
    await button(page, 'More travellers').click();
    await sees(page, 'Checking what this trip costs');
    await button(page, 'Save').click();
    await card(page).waitFor();
    expect((await user.get('/alerts')).alerts).toMatchObject([{ max_price: 81, passengers: 2 }]);
  });

  it('is not rewritten by a currency, and when untouched follows a search that is still queued', async () => {
    const { page, gateway } = await appWithFares();
    await openWithDraft(page, '/results', { ...LONDON_BARCELONA, max_price: undefined });
    await sees(page, /^Results in/);
    await button(page, 'Watch this trip').click();
    await expect.poll(() => budgetField(page).inputValue()).toBe('81');
    expect(gateway.calls.filter(({ path }) => path === '/search')).toHaveLength(1);

    await budgetField(page).fill('1500');
    await button(page, /^Currency:/).click();
    await button(page, /SEK/).click();
    await sees(page, 'Budget SEK 1,500');
  });

  it('follows the slider from 10 to 5,000, wherever that has moved since it was laid out', async () => {
    const { page } = await appWithFares();
    await button(page, 'Create alert').click();
    const slider = page.getByRole('slider', { name: 'Budget slider' });
    await slider.hover();
    await slider.evaluate((element) => void (element.style.translate = '-30px'));
    const { x, y, width, height } = (await slider.boundingBox())!;
    for (const [end, amount] of [
      [x + width + 2, '5,000'],
      [x - 2, '10'],
    ] as const) {
      await page.mouse.move(x + width / 2, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(end, y + height / 2, { steps: 5 });
      await page.mouse.up();
      await expect.poll(() => budgetField(page).inputValue()).toBe(amount);
    }
  });
});

describe('leaving the form', () => {
  it('asks nothing when nothing is changed', async () => {
    const { page } = await appWithFares();
    await button(page, 'Create alert').click();
    await budgetField(page).fill('95');
    await budgetField(page).fill('150');
    await button(page, 'Back').click();
    await sees(page, 'No alerts yet');
  });

  it.for(['its own button', "the browser's button", 'its own button after a reload'])(
    'by %s asks before a change is lost',
    async (way) => {
      const { page } = await appWithFares();
      await button(page, 'Create alert').click();
      await page.waitForURL('**/alert/new');
      if (way.endsWith('reload')) await page.reload();
      const leave = () =>
        way.includes('browser') ? page.evaluate(() => history.back()) : button(page, 'Back').click();
      await budgetField(page).fill('95');
      await leave();
      await button(page, 'Keep editing').click();
      expect(await budgetField(page).inputValue()).toBe('95');
      await page.waitForURL('**/alert/new');
      await leave();
      await button(page, 'Discard').click();
      await sees(page, 'No alerts yet');
    },
  );
});

describe('a link to Create', () => {
  it('onboards a newcomer, and then opens its draft', async () => {
    const server = await startProduct();
    const page = await openApp(server);
    await openWithDraft(page, '/alert/new', LONDON_BARCELONA);
    await pickAirport(page, 'Home airport', 'DUB', 'Dublin');
    await button(page, 'Continue').click();
    await button(page, 'Continue').click();
    await button(page, 'Not now').click();
    await button(page, 'Save').click();
    await sees(card(page), 'Active');
    expect((await (await userOf(page, server)).get('/alerts')).alerts).toMatchObject([LONDON_BARCELONA]);
  });

  it('at the free limit leads from Save to the Paywall, and keeps the form for after it', async () => {
    const server = await startProduct();
    const { page, user } = await onboardedApp(server);
    for (const dest of ['MAD', 'LIS'])
      await user.post('/alerts', { ...LONDON_BARCELONA, dest_codes: [dest] });
    await page.reload();
    await card(page, 'Lisbon').waitFor();
    await openWithDraft(page, '/alert/new', LONDON_BARCELONA);
    await sees(page, 'No room on the free plan');
    await budgetField(page).fill('77');
    await button(page, 'Save').click();
    await page.getByRole('heading', { name: 'Premium', exact: true }).waitFor();
    expect((await user.get('/alerts')).alerts).toHaveLength(2);

    await user.post('/billing/purchase', { plan_id: 'week' });
    await button(page, 'Back').click();
    await button(page, 'Save').click();
    await sees(card(page), 'Budget €77');
  });

  it('keeps what it can read of a draft, and points at what is wrong', async () => {
    const page = await openApp(await startProduct());
    await onboard(page);
    await openWithDraft(page, '/alert/new', {
      ...LONDON_BARCELONA,
      dest_codes: ['???'],
      depart_from: '2027-03-01',
    });
    await sees(page, 'The first departure day has passed');
    expect(await text(page, 'Pick an airport').count()).toBe(1);
    expect(await budgetField(page).inputValue()).toBe('80');
    await isDisabled(button(page, 'Save'));
  });
});
