import { expect, test } from 'vitest';
import { flight, offer, otherOffer } from '../../apps/server/src/testing/offers';
import { silence, status } from '../../apps/server/src/testing/peer';
import { button, sees, seesNo } from '../support/app';
import { seriousAxeFindings } from '../support/browse';
import { bookButton, FRESH_LINK, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

const LATER = {
  segments: [flight({ depart_at: '2027-07-09T07:25+01:00', arrive_at: '2027-07-09T10:30+02:00' })],
};

test('checking: the last price and its age show, and Book works', async () => {
  const { page, answerWith, wait, tap, opens } = await notifiedOfDrop();
  answerWith(silence);
  await wait(10);
  await tap();
  await sees(page.getByRole('status'), 'Checking the price');
  await sees(page, 'per person · last seen 10 min ago');
  await button(page, 'Book for €74 on seller.example').click();
  await seesNo(page, 'checking the price first');
  await opens(OLD_LINK);
});

test('same: it says so, and Book opens the fresh link', async () => {
  const { page, alert, sell, tap, opens, sellers } = await notifiedOfDrop();
  sell(relisted(74));
  await tap();
  await sees(page.getByRole('status'), 'Confirmed just now');
  await sees(page, '€6 under your €80 budget');
  await sees(page, 'Prices may change at the seller.');
  expect(new URL(page.url()).searchParams.get('alert')).toBe(alert.id);
  expect(await seriousAxeFindings(page)).toEqual([]);
  await bookButton(page).click();
  await opens(FRESH_LINK);
  expect(await sellers()[0].evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
});

test('cheaper: old and new price, and the fresh link', async () => {
  const { page, sell, tap, opens } = await notifiedOfDrop();
  sell(relisted(69.5));
  await tap();
  await sees(page.getByRole('status'), 'Down from €74 to €69.50');
  await button(page, /^Book for €69.50/).click();
  await opens(FRESH_LINK);
});

test.each([
  [78, '€2 under your €80 budget'],
  [110, '€30 over your €80 budget'],
])('dearer: 74 pushed and now %d shows that before Book', async (price, againstBudget) => {
  const { page, server, alert, sell, tap, opens } = await notifiedOfDrop();
  sell(relisted(price));
  await tap();
  await sees(page.getByRole('status'), `Up from €74 to €${price}`);
  await sees(page.getByRole('status'), againstBudget);
  await button(page, `Book for €${price} on seller.example`).click();
  await opens(FRESH_LINK);

  await server.services.settled();
  expect(await alert.read()).toMatchObject({ last_price: price, last_notified_price: 74 });
  await button(page, 'Back').click();
  await button(page, new RegExp(`^London to Barcelona.*€${price}`)).waitFor();
});

test('times moved: old and new times, and the fresh link', async () => {
  const { page, sell, tap, opens } = await notifiedOfDrop();
  sell(relisted(74, LATER));
  await tap();
  await sees(page.getByRole('alert'), 'XY412 was 06:40 – 09:45, now 07:25 – 10:30');
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('gone: up to 3 flights from anywhere in the alert replace Book, and each can be booked', async () => {
  const { page, sell, tap, opens } = await notifiedOfDrop();
  sell(
    otherOffer(70, 'XY2', '2027-07-02'),
    otherOffer(74, 'XY3'),
    otherOffer(91.5, 'XY4', '2027-07-14'),
    otherOffer(95, 'XY5'),
    otherOffer(20, 'XY6', '2027-07-20'),
  );
  await tap();
  await sees(page.getByRole('status'), 'This fare is gone');
  await sees(page, '€4 less');
  expect(await button(page, /Jul/).allInnerTexts()).toEqual([
    expect.stringMatching(/2\sJul.*€70\s+€4 less/s),
    expect.stringMatching(/9\sJul.*€74\s+same price/s),
    expect.stringMatching(/14\sJul.*€91.50\s+€17.50 more/s),
  ]);
  expect(await bookButton(page).count()).toBe(0);
  expect(await seriousAxeFindings(page)).toEqual([]);

  await button(page, /€4 less/).click();
  await sees(page, '€10 under your €80 budget');
  await bookButton(page).click();
  await opens('https://seller.example/book/XY2');
});

test('gone: a later check that fails does not bring Book back, and one that finds the fare does', async () => {
  const { page, sell, answerWith, tap } = await notifiedOfDrop();
  sell();
  await tap();
  await sees(page, 'No other flight fits this trip right now.');
  answerWith(status(500));
  await page.reload();
  await sees(page, 'Prices unavailable, try again');
  await sees(page, 'This fare is gone');
  expect(await bookButton(page).count()).toBe(0);
  sell(relisted(74));
  await button(page, 'Retry').click();
  await button(page, /^Book for €74/).waitFor();
});

test.each([
  ['the source fails', status(500)],
  ['its reply is incomplete', () => ({ offers: [], complete: false })],
])('could not check (%s): Book works, marked unconfirmed', async (_cause, respond) => {
  const { page, answerWith, sell, wait, tap, opens } = await notifiedOfDrop();
  answerWith(respond);
  await wait(90);
  await tap();
  await sees(page.getByRole('status'), 'Prices unavailable, try again');
  await sees(page, 'last seen 1 h ago');
  await button(page, 'Book for €74 on seller.example · unconfirmed').click();
  await opens(OLD_LINK);
  sell(relisted(74));
  await button(page, 'Retry').click();
  await sees(page, 'Confirmed just now');
});

test.each([
  null,
  'javascript:alert(1)',
  'intent://seller.example/#Intent;scheme=https;end',
  'http://seller.example/book',
  'https://user@seller.example/book',
])('no usable link (%s): Book is off, and the flight numbers can be copied', async (booking_url) => {
  const { page, tap, opensNothing } = await notifiedOfDrop({ offers: [offer(74, { booking_url })] });
  await tap();
  await sees(page, 'Confirmed just now');
  await sees(page.getByRole('alert'), 'no link that is safe to open');
  await button(page, 'Copy flight numbers').click();
  await sees(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^XY412, Fri 9 Jul, London Heathrow/,
  );
  expect(await bookButton(page).isDisabled()).toBe(true);
  await bookButton(page).click({ force: true });
  await opensNothing();
});

test('offline: the whole itinerary shows with Book off, and is confirmed on reconnecting', async () => {
  const { page, sell, tap, opens } = await notifiedOfDrop();
  await page.context().setOffline(true);
  await tap();
  await sees(page.getByRole('status'), "You're offline");
  for (const shown of ['06:40', 'Barcelona El Prat (BCN)', '2 h 05 · Airbus A320']) await sees(page, shown);
  expect(await bookButton(page).isDisabled()).toBe(true);
  sell(relisted(74));
  await page.context().setOffline(false);
  await sees(page, 'Confirmed just now');
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('departed: the whole itinerary shows with Book off, and the source is not asked', async () => {
  const { page, wait, tap, confirms } = await notifiedOfDrop();
  await wait(121 * 24 * 60);
  await tap();
  await sees(page.getByRole('status'), 'This flight has departed');
  await sees(page, 'Barcelona El Prat (BCN)');
  expect(await bookButton(page).isDisabled()).toBe(true);
  expect(confirms()).toEqual([]);
});

test("not cached and not reachable: the notification's own text, and Retry", async () => {
  const { page, sell, tap, opens } = await notifiedOfDrop();
  await tap();
  await sees(page, 'Confirmed just now');
  await page.evaluate(() => localStorage.removeItem('fpt.flights'));
  await page.route('**/offers/**', (route) => route.abort());
  await page.reload();
  await sees(page, 'London to Barcelona: €74');
  await sees(page.getByRole('alert'), "Can't reach the server");
  expect(await bookButton(page).isDisabled()).toBe(true);
  await page.unroute('**/offers/**');
  sell(relisted(74));
  await button(page, 'Retry').click();
  await sees(page, 'Confirmed just now');
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('no state moves the Book button', async () => {
  const { page, sell, sellSlowly, answerWith, wait, tap } = await notifiedOfDrop();
  const release = sellSlowly(relisted(74));
  await tap();
  await sees(page, 'Checking the price');
  const place = await bookButton(page).boundingBox();
  release();
  const changes: [() => void, string][] = [
    [() => {}, 'Confirmed'],
    [() => sell(relisted(1110.5, LATER)), 'Up from'],
    [() => sell(relisted(60)), 'Down from'],
    [() => answerWith(status(500)), 'Prices unavailable'],
    [() => sell(relisted(74, { booking_url: null })), 'no link that is safe'],
  ];
  for (const [change, shown] of changes) {
    change();
    await wait(6);
    await sees(page, shown);
    expect(await bookButton(page).boundingBox(), shown).toEqual(place);
  }
});
