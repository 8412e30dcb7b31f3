import type { Destinations } from '@fpt/core/api';
import { HOUR_MS } from '@fpt/core/dates';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { api } from '@/lib/api/endpoints';
import { ApiFailure, unreachable } from '@/lib/api/failure';
import { useSeenPrices } from '@/lib/browse/seenPrices';
import { draftHref, type Draft } from '@/lib/links';
import { rememberLatest } from '@/lib/stores/flights';
import { button, launchOnboarded, press, sees, syncNow } from './app';
import { ALERT, NOW, OFFER } from './fixtures';
import { server } from './server';

const TRIP: Draft = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-09',
  depart_to: '2027-07-09',
  currency: 'EUR',
};
const euros = (min_price: number) => ({ min_price, currency: 'EUR', approx: false }) as const;
const seesNo = (text: string | RegExp) => expect(screen.queryByText(text)).toBeNull();

/** Moves the clock, and lets the screen's own tick notice. */
const leaveOpenUntil = (time: number) =>
  act(async () => {
    jest.setSystemTime(time);
    await jest.advanceTimersByTimeAsync(15_000);
  });
const leaveOpenFor = (ms: number) => leaveOpenUntil(Date.now() + ms);

beforeEach(() => {
  server.user.is_premium = true;
  useSeenPrices.setState({}, true);
});
afterEach(() => jest.restoreAllMocks());

describe('Explore', () => {
  it('stops calling a flipped price live once it is old, and checks it again', async () => {
    const lowest = jest.spyOn(api, 'lowest').mockResolvedValue(euros(50));
    await launchOnboarded('/explore');
    await press('Flip for live price');
    await sees('Down €8 from €58');

    await leaveOpenFor(3 * HOUR_MS);
    await sees('Price 3 h ago');
    await sees('Prices from 3 h ago');
    seesNo(/Live price|Down €/);
    expect(lowest).toHaveBeenCalledTimes(1);

    lowest.mockResolvedValue(euros(125));
    await press('Check again');
    await sees('Up €67 from €58');
    await press('Flip back');
    await sees('€125');
  });

  it("leads to a card's own flights, with its return", async () => {
    const card = { dest_code: 'LIS', city: 'Lisbon', country: 'Portugal', ...euros(99) };
    const deck: Destinations = {
      offered: true,
      destinations: [{ ...card, depart_date: '2027-05-20', return_date: '2027-05-27' }],
    };
    jest.spyOn(api, 'explore').mockResolvedValue(deck);
    const calendar = jest.spyOn(api, 'calendar');
    const search = jest.spyOn(api, 'search');
    await launchOnboarded('/explore');
    await press(/Lisbon/);
    await press('See flights on Thu 20 May');
    await sees(/20 May, back 27 May/);
    expect(calendar.mock.lastCall).toMatchObject([{ month: '2027-05', around: '2027-05-20', nights_max: 7 }]);
    expect(search.mock.lastCall).toMatchObject([{ depart_to: '2027-05-20', return_from: '2027-05-27' }]);
  });

  it('says when the source has no destinations', async () => {
    jest.spyOn(api, 'explore').mockResolvedValue({ offered: false, destinations: [] });
    await launchOnboarded('/explore');
    await sees(/fare source has no list of destinations/);
  });
});

describe('the Calendar', () => {
  it("takes the price of a day's own flights, and keeps the search's terms for them", async () => {
    const search = jest.spyOn(api, 'search');
    const terms: Draft = { origin_codes: ['LHR', 'LGW'], cabin: 'business', stops: 'direct' };
    await launchOnboarded(draftHref('/calendar', { ...TRIP, ...terms }));
    await press(/ 1 July 2027, €61, among the cheapest/);
    await sees(/21:55/);
    expect(search.mock.lastCall).toMatchObject([{ ...terms, depart_from: '2027-07-01' }]);

    await act(() => router.back());
    expect(await button(/ 1 July 2027, €74$/)).toBeOnTheScreen();
    await sees('Cheapest shown: €62 on Fri 2 Jul');
  });

  it("follows a confirmation that found the day's fare dearer", async () => {
    await launchOnboarded(draftHref('/calendar', TRIP));
    await press(/ 1 July 2027/);
    await sees(/21:55/);
    await act(async () => rememberLatest(OFFER, { ...OFFER, price: 110 }));
    await act(() => router.back());
    expect(await button(/ 1 July 2027, €110$/)).toBeOnTheScreen();
  });

  it('gives the age of each price that was already known', async () => {
    const seen_at = new Date(Date.parse(NOW) - 5 * HOUR_MS).toISOString();
    jest.spyOn(api, 'calendar').mockResolvedValue({
      complete: false,
      days: [
        { date: '2027-07-01', ...euros(90), seen_at, locked: false },
        { date: '2027-07-02', ...euros(0), min_price: null, seen_at: null, locked: false },
      ],
    });
    await launchOnboarded(draftHref('/calendar', TRIP));
    await sees('5h');
    await sees('Cheapest shown: €90 on Thu 1 Jul, seen 5 h ago');
    expect(await button(/ 2 July 2027, price not known/)).toBeEnabled();
  });
});

describe('results left open', () => {
  it('show their age, and go on from today past midnight', async () => {
    const search = jest.spyOn(api, 'search');
    await launchOnboarded(draftHref('/results', { ...TRIP, depart_from: '2027-07-05' }));
    await sees(/21:55/);
    search.mockClear();
    await leaveOpenUntil(Date.parse('2027-07-06T01:00Z'));
    for (const shown of ['London to Barcelona', /^6–9 Jul/, /^Prices from \d+ days ago/, /21:55/])
      await sees(shown);
    expect(search).not.toHaveBeenCalled();

    await press('Refresh');
    await waitFor(() => seesNo(/^Prices from/));
    expect(search.mock.lastCall).toMatchObject([{ depart_from: '2027-07-06' }]);
  });

  it('keep their header once every day has passed', async () => {
    await launchOnboarded(draftHref('/results', TRIP));
    await sees(/21:55/);
    await leaveOpenUntil(Date.parse('2027-07-10T01:00Z'));
    for (const shown of ['London to Barcelona', /^9 Jul/, /departure day has passed/]) await sees(shown);
    seesNo(/21:55/);
  });
});

it("a search that is too wide shows the server's advice, and the way back to the form", async () => {
  const advice = 'This search is too wide. To narrow it, pick at most 3 departure days.';
  jest.spyOn(api, 'search').mockRejectedValue(new ApiFailure('invalid', advice, 'depart_to'));
  await launchOnboarded(draftHref('/results', TRIP));
  await sees(advice);
  expect(await button('Change search')).toBeOnTheScreen();
  seesNo('Retry');
});

describe('Alert detail', () => {
  it('loads by itself once the server can be reached again', async () => {
    const detail = jest.spyOn(api, 'alert').mockRejectedValue(unreachable());
    await launchOnboarded(`/alert/${ALERT.id}`);
    await sees(/Can't reach the server/);
    detail.mockRestore();
    jest.setSystemTime(Date.now() + 30_000);
    await syncNow();
    await sees(/21:55/);
    seesNo(/Can't reach the server/);
  });

  it('draws no chart while there is one price', async () => {
    const { history, ...detail } = await launchOnboarded().then(() => api.alert(ALERT.id));
    jest
      .spyOn(api, 'alert')
      .mockResolvedValue({ ...detail, history: history.filter(({ price }) => price === OFFER.price) });
    await press(/^London to Barcelona/);
    await sees(/21:55/);
    expect(screen.queryByLabelText(/^Price history/)).toBeNull();
  });
});
