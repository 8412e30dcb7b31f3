import { expect, test } from 'vitest';
import { flight } from '../../apps/server/src/testing/offers';
import { selling, silence, status, type Responder } from '../../apps/server/src/testing/peer';
import { button, sees, seesNo } from '../support/app';
import { seriousAxeFindings } from '../support/browse';
import { bookButton, FRESH_LINK, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

const LATER = {
  segments: [flight({ depart_at: '2027-07-09T07:25+01:00', arrive_at: '2027-07-09T10:30+02:00' })],
};
const UNCONFIRMED = 'Book unconfirmed last seen at €74 on seller.example';

interface State {
  source: Responder;
  shows: string[];
  /** The Book button's name, and the link that it opens. Without a link it is off, and without a name not there. */
  book: [name?: string | RegExp, link?: string];
  /** Whether a tap from before the answer opens that link. */
  needsNoSecondTap?: true;
}

const STATES: State[] = [
  { source: status(500), shows: ['Prices unavailable, try again', 'Retry'], book: [UNCONFIRMED, OLD_LINK] },
  {
    source: selling(relisted(74)),
    shows: [
      'Confirmed just now',
      '€6 under your €80 budget',
      'Lowest so far',
      'Prices may change at the seller.',
    ],
    book: ['Book for €74 on seller.example', FRESH_LINK],
    needsNoSecondTap: true,
  },
  {
    source: selling(relisted(69.5)),
    shows: ['Down from €74 to €69.50'],
    book: [/^Book for €69.50/, FRESH_LINK],
    needsNoSecondTap: true,
  },
  {
    source: selling(relisted(95)),
    shows: ['Up from €74 to €95', '€15 over your €80 budget', 'Tell me again under €80'],
    book: [/^Book for €95/, FRESH_LINK],
  },
  {
    source: selling(relisted(74, LATER)),
    shows: ['XY412 was 06:40 – 09:45, now 07:25 – 10:30'],
    book: [/^Book for €74/, FRESH_LINK],
  },
  {
    source: selling(relisted(74, { seller: 'Kiwi' })),
    shows: ['Now from another seller', 'Kiwi has the same flights'],
    book: [/^Book for €74/, FRESH_LINK],
  },
  { source: selling(), shows: ['This fare is gone', 'No other flight fits this trip right now.'], book: [] },
  {
    source: selling(relisted(74, { booking_url: 'javascript:alert(1)' })),
    shows: ['no link that is safe to open', 'Copy flight numbers'],
    book: [/no link to open/],
  },
];

test.each([0, 3000])('every answer of a source that takes %d ms', async (delayMs) => {
  const { page, answerLater, openAfresh, opens, opensNothing } = await notifiedOfDrop();
  const { clock } = page.context();
  for (const { source, shows, book, needsNoSecondTap } of STATES) {
    const [name, link] = book;
    const release = answerLater(source);
    await openAfresh();
    await sees(page.getByRole('status'), 'Checking the price');
    const place = await bookButton(page).boundingBox();
    if (delayMs > 0) {
      await bookButton(page).click();
      // The page's clock stops when the answer is due, so a busy machine cannot make the tap wait too long.
      await clock.pauseAt((await page.evaluate(() => Date.now())) + delayMs);
      await sees(page, 'checking the price first');
      await opensNothing();
    }
    release();
    await seesNo(page, 'Checking the price');
    await clock.resume();
    for (const words of shows) await sees(page, words);
    if (delayMs > 0 && needsNoSecondTap) {
      await opens(link!);
      continue;
    }

    await opensNothing();
    if (name) expect(await button(page, name).boundingBox(), shows[0]).toEqual(place);
    else expect(await bookButton(page).count()).toBe(0);
    if (name && !link) expect(await bookButton(page).isDisabled()).toBe(true);
    if (!link) continue;
    await bookButton(page).click();
    await opens(link);
  }
});

test('with no answer in time nothing opens, and "Book unconfirmed" takes a tap of its own', async () => {
  const { page, answerWith, wait, tap, pass, opens, opensNothing } = await notifiedOfDrop();
  answerWith(silence);
  await wait(10);
  await tap();
  await sees(page, 'per person · last seen 10 min ago');
  await button(page, 'Share').click();
  await sees(page, 'Copied');
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'London to Barcelona',
    'XY412, Fri 9 Jul, London Heathrow (LHR) to Barcelona El Prat (BCN), 06:40 – 09:45',
    'Bags not stated',
    '€74 per person, unconfirmed (last seen 10 min ago)',
    OLD_LINK,
  ]);

  await bookButton(page).click();
  await sees(page, 'checking the price first');
  await pass(4500);
  await sees(page.getByRole('status'), 'The price check is taking too long');
  await opensNothing();
  expect(await seriousAxeFindings(page)).toEqual([]);
  await button(page, UNCONFIRMED).click();
  await opens(OLD_LINK);
});

test('offline, not reachable, no longer stored and departed each say so', async () => {
  const { page, server, alert, sell, tap, wait, openAfresh, confirms } = await notifiedOfDrop();
  await page.context().setOffline(true);
  await tap();
  await sees(page.getByRole('status'), "You're offline");
  for (const shown of ['06:40', 'Barcelona El Prat (BCN)', '2 h 05 · Airbus A320']) await sees(page, shown);
  expect(await bookButton(page).isDisabled()).toBe(true);
  sell(relisted(74));
  await page.context().setOffline(false);
  await sees(page, 'Confirmed just now');

  await page.route('**/offers/**', (route) => route.abort());
  await openAfresh();
  await sees(page, 'London to Barcelona: €74');
  await sees(page.getByRole('alert'), "Can't reach the server");
  expect(await bookButton(page).isDisabled()).toBe(true);
  await page.unroute('**/offers/**');
  await button(page, 'Retry').click();
  await sees(page, 'Confirmed just now');

  await server.services.db.deleteFrom('offers').execute();
  await wait(6);
  await sees(page.getByRole('status'), 'This flight is no longer stored');
  await button(page, UNCONFIRMED).waitFor();

  const asked = confirms().length;
  await wait(121 * 24 * 60);
  await sees(page.getByRole('status'), 'This flight has departed');
  expect([await bookButton(page).isDisabled(), confirms().length]).toEqual([true, asked]);

  await openAfresh();
  await sees(page, 'This flight is no longer stored');
  await button(page, 'Go to the alert').click();
  await page.waitForURL(`**/app/alert/${alert.id}`);
});
