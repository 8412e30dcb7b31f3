import { expect, test } from 'vitest';
import { flight, offer, otherOffer } from '../../apps/server/src/testing/offers';
import { silence } from '../../apps/server/src/testing/peer';
import { button, sees, seesNo } from '../support/app';
import { bookButton, FRESH_LINK, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

/** Book has been tapped on an offer of 20 minutes ago, and the source has yet to answer with `onSale`. */
async function tappedStaleOffer(...onSale: unknown[]) {
  const scene = await notifiedOfDrop();
  const release = scene.sellSlowly(...onSale);
  await scene.wait(20);
  await scene.tap();
  await bookButton(scene.page).click();
  await sees(scene.page, 'checking the price first');
  return { ...scene, release };
}

test.each([74, 70])(
  'a tap on a stale offer waits, and opens the fresh link when the answer is %d',
  async (price) => {
    const { release, opened, opens, confirms } = await tappedStaleOffer(relisted(price));
    expect(opened()).toEqual([]);
    release();
    await opens(FRESH_LINK);
    expect(confirms()).toHaveLength(1);
  },
);

test('a tap on a stale offer opens the last link when no answer comes', async () => {
  const { opens } = await tappedStaleOffer(relisted(74));
  await opens(OLD_LINK);
});

test.each([
  ['Up from €74 to €74.01', [relisted(74.01)]],
  ['This fare is gone', []],
  ['The times moved', [relisted(74, { segments: [flight({ depart_at: '2027-07-09T06:00+01:00' })] })]],
  ['no link that is safe', [relisted(74, { booking_url: null })]],
])('a tap that waited opens nothing when the answer is "%s"', async (news, onSale) => {
  const { page, release, opensNothing } = await tappedStaleOffer(...onSale);
  release();
  await sees(page, news);
  await opensNothing();
});

test('a tap that waited is dropped when the traveller leaves the screen', async () => {
  const { page, release, opensNothing } = await tappedStaleOffer(relisted(74));
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Alerts' }).waitFor();
  release();
  await opensNothing();
});

test('a tap under way when the price rises does not open it, and the next one does', async () => {
  const { page, sellSlowly, tap, opens, opensNothing } = await notifiedOfDrop();
  const release = sellSlowly(relisted(110));
  await tap();
  await bookButton(page).hover();
  await page.mouse.down();
  await page.waitForTimeout(200);
  release();
  await sees(page, 'Book for €110');
  await expect.poll(() => bookButton(page).isEnabled()).toBe(true);
  await page.mouse.up();
  await opensNothing();
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('a confirmation that has gone stale on screen is made again by the tap', async () => {
  const { page, server, sell, tap, opens } = await notifiedOfDrop();
  await tap();
  await sees(page, 'Confirmed just now');
  sell(relisted(74));
  await page.context().clock.setSystemTime(server.now() + 16 * 60_000);
  await bookButton(page).click();
  await opens(FRESH_LINK);
});

test('coming back confirms again after more than 5 minutes, and not before', async () => {
  const { page, sell, wait, tap, confirms } = await notifiedOfDrop();
  await tap();
  await sees(page, 'Confirmed just now');
  sell(relisted(79));
  await wait(4);
  await sees(page, 'Confirmed 4 min ago');
  expect(confirms()).toHaveLength(1);
  await wait(2);
  await sees(page, 'Up from €74 to €79');
});

test('Book calls the browser with no request before it, and a double tap opens one page', async () => {
  const { page, answerWith, tap, opens } = await notifiedOfDrop();
  answerWith(silence);
  await tap();
  await bookButton(page).waitFor();
  await page.evaluate(() => {
    const [open, steps] = [window.open, ((window as any).steps = [] as string[])];
    window.open = (...args) => (steps.push(`open during ${window.event?.type}`), open(...args));
  });
  await bookButton(page).dblclick();
  await opens(OLD_LINK);
  expect(await page.evaluate(() => (window as any).steps)).toEqual(['open during click']);
});

test('when no browser opens, it says so and offers the link', async () => {
  const { page, tap } = await notifiedOfDrop();
  await tap();
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No windows here.');
    };
  });
  await bookButton(page).click();
  await sees(page.getByRole('alert'), 'No browser opened');
  await seesNo(page, 'Did you book?');
  await button(page, 'Copy link').click();
  await sees(page, 'Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(OLD_LINK);
});

test('two offers that share a source id keep their own links', async () => {
  const { page, opens } = await notifiedOfDrop({ offers: [otherOffer(74, 'XY1'), otherOffer(77, 'XY2')] });
  await button(page, /^London to Barcelona/).click();
  await button(page, /Jul.*€77/).click();
  await bookButton(page).click();
  await opens('https://seller.example/book/XY2');
  await button(page, 'Back').click();
  await page.waitForTimeout(1000);
  await button(page, /06:40.*€74/).click();
  await bookButton(page).click();
  await opens('https://seller.example/book/XY2', 'https://seller.example/book/XY1');
});

test('3 travellers read "74 each, 222 total", from one more call, and Book opens their link', async () => {
  const { page, answerWith, tap, opens, confirms } = await notifiedOfDrop();
  answerWith(({ body: { passengers } }) => ({
    offers: [offer(74 * passengers, { booking_url: `${OLD_LINK}?adults=${passengers}` })],
  }));
  await tap();
  await sees(page, 'Confirmed just now');
  await button(page, 'More travellers').dblclick();
  await sees(page, '€74 each, €222 total');
  await sees(page, '€6 under your €80 budget');
  expect(confirms().map(({ passengers }) => passengers)).toEqual([1, 3]);
  await button(page, /^Book for €222/).click();
  await opens(`${OLD_LINK}?adults=3`);
});

test('a last seat is gone for two, stands for one, and stays on its alert', async () => {
  const { page, alert, answerWith, tap } = await notifiedOfDrop();
  answerWith(({ body }) => ({ offers: [body.passengers === 1 ? offer(74) : otherOffer(180, 'XY2')] }));
  await tap();
  await button(page, 'More travellers').click();
  await sees(page, 'This fare is gone for 2 travellers');
  await sees(page, '€16 more each');
  expect((await alert.read()).last_price).toBe(74);
  await button(page, 'Fewer travellers').click();
  await sees(page, 'Confirmed just now');
  await button(page, /^Book for €74/).waitFor();
});

test('Share copies the itinerary, price and link where the browser cannot share', async () => {
  const { page, tap } = await notifiedOfDrop();
  await tap();
  await button(page, 'Share').click();
  await sees(page, 'Copied');
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    'London to Barcelona',
    'XY412, Fri 9 Jul, London Heathrow (LHR) to Barcelona El Prat (BCN), 06:40 – 09:45',
    '€74 per person',
    OLD_LINK,
  ]);
});
