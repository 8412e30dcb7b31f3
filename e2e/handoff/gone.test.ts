import { expect, test } from 'vitest';
import { LONDON_BARCELONA, offer, otherOffer } from '../../apps/server/src/testing/offers';
import { selling, status, type Responder } from '../../apps/server/src/testing/peer';
import { grantPremium } from '../../apps/server/src/testing/watch';
import { button, sees, seesNo } from '../support/app';
import { seriousAxeFindings } from '../support/browse';
import { bookButton, notifiedOfDrop, relisted } from '../support/handoff';

test('gone: it shows after one call, and the wider flights follow, through a failure', async () => {
  const { page, alert, gateway, answerWith, tap, opens } = await notifiedOfDrop();
  let answerWider: (reply: Responder) => void;
  const wider = new Promise<Responder>((resolve) => (answerWider = resolve));
  const sameDay = otherOffer(91.5, 'XY3');
  answerWith(async (call, response) =>
    call.body.purpose === 'browse' ? { offers: [sameDay] } : (await wider)(call, response),
  );
  await tap();
  await sees(page.getByRole('status'), 'This fare is gone');
  await sees(page, '€17.50 more');
  await sees(page, 'Looking for other flights');

  answerWider!(status(500));
  await sees(page, 'Prices unavailable, try again');
  gateway.respond = selling(sameDay, otherOffer(70, 'XY2', '2027-07-02'));
  await button(page, 'Retry').click();
  await sees(page, '€4 less');
  expect(await seriousAxeFindings(page)).toEqual([]);

  await button(page, /^Tell me again under €80/).click();
  await sees(page, "You'll hear of any fare at €80 or less");
  expect(await alert.read()).toMatchObject({ last_price: 70, last_notified_price: null });

  await button(page, /€4 less/).click();
  await sees(page, '€10 under your €80 budget');
  await bookButton(page).click();
  await opens('https://seller.example/book/XY2');
});

test('gone stays gone through failed checks, a new party and a restart', async () => {
  const { page, sell, answerWith, tap } = await notifiedOfDrop();
  answerWith((call, response) =>
    call.body.purpose === 'browse' ? { offers: [] } : status(500)(call, response),
  );
  await tap();
  await sees(page, 'Prices unavailable, try again');
  await seesNo(page, 'No other flight');
  await button(page, 'Back').click();
  await sees(page, 'Quiet until a fare is under €74');
  await seesNo(page, 'No fares found');

  answerWith(status(500));
  await tap();
  await page.waitForURL('**/flight/**');
  await page.reload();
  await button(page, 'More travellers').click();
  await sees(page, '2 travellers');
  await sees(page, 'Prices unavailable, try again');
  await sees(page, 'This fare is gone');
  expect(await bookButton(page).count()).toBe(0);
  sell(relisted(148));
  await button(page, 'Retry').click();
  await button(page, /^Book for €148/).waitFor();
});

test("gone from a search over two days: that search's other flights", async () => {
  const { page, user, server, sell } = await notifiedOfDrop();
  await grantPremium(server, user);
  const nextDay = otherOffer(88, 'XY2', '2027-07-10');
  sell(offer(74), nextDay);
  const trip = {
    ...LONDON_BARCELONA,
    max_price: undefined,
    depart_from: '2027-07-09',
    depart_to: '2027-07-10',
  };
  await page.goto(`/app/results?draft=${encodeURIComponent(JSON.stringify(trip))}`);
  await button(page, /€88/).waitFor();
  sell(nextDay);
  await button(page, /06:40.*€74/).click();
  await button(page, /Sat.10.Jul.*€14 more/).waitFor();
});
