import { expect, test } from 'vitest';
import { saveAlert } from '../../apps/server/src/testing/watch';
import { button, sees, seesNo } from '../support/app';
import { bookButton, FRESH_LINK, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

test('"Did you book?" outlives a price change and the app, and Yes pauses the alert booked from', async () => {
  const { page, server, user, alert, sell, tap, opens } = await notifiedOfDrop();
  const twin = await saveAlert(server, user, { max_price: 60 });
  await tap();
  await sees(page, 'Confirmed just now');
  const place = await bookButton(page).boundingBox();
  await bookButton(page).click();
  await opens(OLD_LINK);
  await sees(page, 'Did you book?');
  expect(await bookButton(page).boundingBox()).toEqual(place);

  sell(relisted(76));
  await button(page, 'Not yet').click();
  await sees(page, 'Up from €74 to €76');
  await seesNo(page, 'Did you book?');
  await page.context().clock.fastForward(1000);
  await bookButton(page).click();
  await opens(FRESH_LINK);

  sell(relisted(78));
  await server.check();
  await page.goto('/');
  await sees(page, 'London to Barcelona, Fri 9 Jul, €76. Yes pauses its alert.');
  await button(page, /^London to Barcelona.*€60/).click();
  await button(page, /06:40.*€78/).click();
  await sees(page, 'Confirmed just now');

  await page.route('**/alerts/*', (route) => route.abort());
  await button(page, 'Yes').click();
  await sees(page, "Can't reach the server");
  await page.unroute('**/alerts/*');
  await button(page, 'Yes').click();
  await sees(page, 'Your alert is paused.');
  await seesNo(page, 'Did you book?');
  expect([(await alert.read()).status, (await twin.read()).status]).toEqual(['paused', 'active']);
});

test('an alert since edited into another trip, or deleted, is neither compared with nor paused', async () => {
  const { page, user, alert, wait, tap, openAfresh } = await notifiedOfDrop();
  await alert.edit({ dest_codes: ['JFK'], max_price: 400 });
  await wait(0);
  await sees(page, 'London to New York');
  await tap();
  await sees(page, 'Confirmed just now');
  await seesNo(page, /your €400 budget|Nearby airport/);
  await bookButton(page).click();
  await button(page, 'Yes').click();
  await sees(page, 'Have a good trip');
  expect((await alert.read()).status).toBe('active');

  await user.send('DELETE', alert.path);
  await openAfresh();
  await sees(page, 'Confirmed just now');
  await seesNo(page, 'budget');
});
