import { setStringAsync } from 'expo-clipboard';
import { act, screen } from 'expo-router/testing-library';
import { openBrowserAsync, type WebBrowserResult } from 'expo-web-browser';
import { Platform } from 'react-native';
import { colors, THEMES } from '@/constants/colors';
import { flightHref } from '@/lib/links';
import { button, launchOnboarded, press, sees } from '@/testing/app';
import { ALERT, OFFER } from '@/testing/fixtures';
import { server } from '@/testing/server';

const openBrowser = jest.mocked(openBrowserAsync);
const THEME = THEMES[3]!;
const BOOK = /^Book for/;
const ending = (type: string) => ({ type }) as WebBrowserResult;

let closePage: () => void;
let uptime = 0;

/** iOS answers when its page is closed. Android answers as soon as it has opened one. */
beforeEach(() => {
  openBrowser
    .mockReset()
    .mockImplementation(() =>
      Platform.OS === 'ios'
        ? new Promise((resolve) => (closePage = () => resolve(ending('cancel'))))
        : Promise.resolve(ending('opened')),
    );
  closePage = () => {};
});
afterEach(() => act(async () => closePage()));

async function openFlight() {
  await launchOnboarded(flightHref(OFFER.id, { alertId: ALERT.id }), { theme_id: THEME.id });
  await sees(/confirmed/i);
  // The guard against double taps outlives a test, so each one starts a minute on.
  jest.spyOn(performance, 'now').mockReturnValue((uptime += 60_000));
}

it("Book opens the seller in the theme's colours", async () => {
  await openFlight();
  await press(BOOK);
  expect(openBrowser.mock.calls).toEqual([
    [OFFER.booking_url, expect.objectContaining({ toolbarColor: colors.card, controlsColor: THEME.accent })],
  ]);
});

it('asks "Did you book?" from the moment that the page opens, and a yes pauses the alert', async () => {
  await openFlight();
  await press(BOOK);
  await sees('Did you book?');
  await act(async () => closePage());
  await press(/^Yes/);
  await sees(/alert is paused/);
  expect(server.alert.status).toBe('paused');
});

it('a double tap opens one page', async () => {
  await openFlight();
  await press(BOOK);
  await press(BOOK);
  expect(openBrowser).toHaveBeenCalledTimes(1);
});

it('with no browser, offers the link to copy and lets Book be tried again', async () => {
  openBrowser.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await openFlight();
  await press(BOOK);
  await press('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(OFFER.booking_url);
  expect(screen.queryByText('Did you book?')).toBeNull();
  await press(BOOK);
  expect(openBrowser).toHaveBeenCalledTimes(2);
});

it.each([
  'javascript:alert(1)',
  'intent://seller.example/#Intent;scheme=https;end',
  'http://seller.example/book',
  'https://user@seller.example/book',
])('%s never reaches the browser', async (booking_url) => {
  server.offer = { ...OFFER, booking_url };
  await openFlight();
  await sees(/no link that is safe/);
  expect(await button(/^Book/)).toBeDisabled();
  await press(/^Book/);
  expect(openBrowser).not.toHaveBeenCalled();
});
