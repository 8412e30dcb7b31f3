import { expect, test } from 'vitest';
import {
  button,
  onboardedApp,
  pickAirport,
  pickDays,
  raisedNotifications,
  sees,
  startProduct,
  tapNotification,
} from './support/app';

test('a budget is set, the fare drops, and one notification leads to Book', async () => {
  const server = await startProduct();
  const { page } = await onboardedApp(server);
  await button(page, 'Create alert').click();
  await pickAirport(page, 'To', 'barc', 'Barcelona El Prat');
  await pickDays(page, 'Depart from', '1 July 2027', '15 July 2027');
  await page.getByRole('textbox', { name: /Budget/ }).fill('80');
  await button(page, 'Save').click();
  await sees(page, 'Active');
  await button(page, /^London to Barcelona €/).click();
  await button(page, 'Simulate a drop').click();
  await sees(page, 'Triggered');
  expect((await server.check()).pushes_sent).toBe(0);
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
