import { HOUR_MS } from '@fpt/core/dates';
import { test } from 'vitest';
import { saveAlert } from '../../apps/server/src/testing/watch';
import { card } from '../support/alerts';
import { bringToFront, button, onboardedApp, sees, startProduct, tapNotification } from '../support/app';

test("the README's pictures, on sample fares", async () => {
  const server = await startProduct();
  const { page, user } = await onboardedApp(server, { deviceScaleFactor: 1.5, reducedMotion: 'reduce' });
  async function shoot(name: string, sign: string) {
    await sees(page, sign);
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }

  const returning = { return_from: '2027-07-20', return_to: '2027-07-27' };
  await saveAlert(server, user, { dest_codes: ['JFK'], max_price: 450, ...returning });
  await saveAlert(server, user, { stops: 'direct' });
  for (let cycle = 0; cycle < 20; cycle++) {
    server.advanceClock(12 * HOUR_MS);
    await server.check();
  }
  await page.context().clock.setSystemTime(server.now());
  await bringToFront(page);

  await card(page).click();
  await button(page, 'Simulate a drop').click();
  await sees(page, 'Under budget');
  await button(page, 'Back').click();
  await shoot('alerts', 'Under budget');
  await card(page).click();
  await shoot('alert', 'under your €80 budget');
  await button(page, 'Edit').click();
  await shoot('form', 'Depart');
  await tapNotification(page);
  await shoot('flight', 'Confirmed just now');
});
