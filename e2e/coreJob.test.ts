import { expect, test } from 'vitest';
import { appWithFares, card, fillLondonBarcelona, refresh } from './support/alerts';
import {
  bringToFront,
  button,
  onboard,
  openApp,
  raisedNotifications,
  sees,
  startProduct,
  tapNotification,
  userOf,
} from './support/app';

test('on real fares, a budget of 80 is set, the fare falls to 74, and one notification opens that flight', async () => {
  const { page, fareBecomes } = await appWithFares();
  await button(page, 'Create alert').click();
  await fillLondonBarcelona(page);
  await button(page, 'Save').click();
  await sees(card(page), '€90');

  await fareBecomes(74);
  await fareBecomes(74);
  await bringToFront(page);
  await sees(card(page), '€74');
  await refresh(page);
  await expect
    .poll(() => raisedNotifications(page))
    .toEqual([
      {
        title: 'London to Barcelona: €74',
        body: '€74 per person, London Heathrow (LHR) to Barcelona El Prat (BCN) on Fri 9 Jul. That is under your budget of €80.',
      },
    ]);
  await tapNotification(page);
  await sees(page, 'XY412');
  await button(page, /^Book for €74/).waitFor();
});

test('in demo mode, a budget is set, the fare drops, and one notification leads to Book', async () => {
  const server = await startProduct();
  const page = await openApp(server);
  await onboard(page);
  const user = await userOf(page, server);
  await button(page, 'Create alert').click();
  await fillLondonBarcelona(page);
  await button(page, 'Save').click();
  await sees(page, 'Active');
  await sees(page, 'Sample fares');
  await card(page).click();
  await button(page, 'Simulate a drop').click();
  await sees(page, 'Under budget');
  await server.check();
  expect((await user.get('/notifications')).notifications).toHaveLength(1);
  await expect.poll(() => raisedNotifications(page)).toMatchObject([{ title: 'London to Barcelona: €74' }]);

  await tapNotification(page);
  await sees(page, 'Confirmed just now');
  const [seller] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, /^Book for €74/).click(),
  ]);
  await sees(seller, '€74 per person');
  expect(await seller.evaluate(() => window.opener)).toBeNull();
});
