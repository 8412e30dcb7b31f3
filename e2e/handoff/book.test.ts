import { expect, test } from 'vitest';
import { offer } from '../../apps/server/src/testing/offers';
import { selling, status } from '../../apps/server/src/testing/peer';
import { button, sees, seesNo } from '../support/app';
import { bookButton, FRESH_LINK, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

test('a confirmed fare opens within the tap, once for a double tap, with no handle on the app', async () => {
  const { page, tap, sellers, opens } = await notifiedOfDrop();
  await tap();
  await sees(page, 'Confirmed just now');
  await page.evaluate(() => {
    const open = window.open;
    const steps: string[] = ((window as any).steps = []);
    window.open = (...args) => {
      steps.push(`open during ${window.event?.type}`);
      if (steps.length === 1) throw new Error('No windows here.');
      return open(...args);
    };
  });
  await bookButton(page).click();
  await sees(page.getByRole('alert'), 'No browser opened');
  await seesNo(page, 'Did you book?');
  await button(page, 'Copy link').click();
  await sees(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(OLD_LINK);

  await bookButton(page).dblclick();
  await expect.poll(() => sellers()[0]?.url()).toBe(OLD_LINK);
  expect(await sellers()[0].evaluate(() => [window.opener, document.referrer])).toEqual([null, '']);
  await opens(OLD_LINK);
  expect(await page.evaluate(() => (window as any).steps)).toEqual([
    'open during click',
    'open during click',
  ]);
  await sees(page, 'Did you book?');
});

test('a screen left open: the tap checks again, and a rise is told against the price on screen', async () => {
  const { page, sell, answerLater, tap, pass, opens, opensNothing } = await notifiedOfDrop();
  sell(relisted(55));
  await tap();
  await sees(page, 'Down from €74 to €55');
  await pass(20 * 60_000);
  sell(relisted(72));
  await bookButton(page).click();
  await sees(page, 'Up from €55 to €72');
  await opensNothing();

  // A finger that is already down when the price rises does not book it.
  const release = answerLater(selling(relisted(79)));
  await page.reload();
  await bookButton(page).hover();
  await page.mouse.down();
  await pass(200);
  release();
  await sees(page, 'Up from €72 to €79');
  await expect.poll(() => bookButton(page).isEnabled()).toBe(true);
  await page.mouse.up();
  await opensNothing();
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('a tap that waited is dropped when the traveller leaves the screen', async () => {
  const { page, answerLater, tap, opensNothing } = await notifiedOfDrop();
  const release = answerLater(selling(relisted(70)));
  await tap();
  await bookButton(page).click();
  await button(page, 'Back').click();
  release();
  await button(page, /^London to Barcelona.*€70/).waitFor();
  await opensNothing();
});

test("an alert's party carries to Book, and another party never gets its link", async () => {
  const forParty = (passengers: number) =>
    offer(202 * passengers, { booking_url: `${OLD_LINK}?adults=${passengers}` });
  const { page, answerWith, tap, opens, confirms } = await notifiedOfDrop({
    offers: [forParty(4)],
    alert: { passengers: 4, max_price: 225 },
  });
  await tap();
  await sees(page, 'Confirmed just now');
  for (const shown of ['€202 each, €808 total', '€92 under your €900 budget for 4']) await sees(page, shown);
  await button(page, 'Book for €808 for 4 travellers on seller.example').waitFor();

  answerWith(status(500));
  await button(page, 'More travellers').dblclick();
  await sees(page, 'Prices unavailable, try again');
  expect(await button(page, 'Book no price for 6 travellers').isDisabled()).toBe(true);
  expect(confirms().map(({ passengers }) => passengers)).toEqual([4, 6]);

  answerWith(({ body }) => ({ offers: [forParty(body.passengers)] }));
  await button(page, 'Retry').click();
  await button(page, /^Book for €1,212/).click();
  await opens(`${OLD_LINK}?adults=6`);

  await page.reload();
  await sees(page, 'London to Barcelona, Fri 9 Jul, €1,212 for 6 travellers.');
  await button(page, /^Book for €1,212/).waitFor();
});
