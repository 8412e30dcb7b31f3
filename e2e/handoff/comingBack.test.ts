import { expect, test } from 'vitest';
import { button, sees, seesNo } from '../support/app';
import { bookButton, notifiedOfDrop, OLD_LINK, relisted } from '../support/handoff';

async function backFromSeller() {
  const scene = await notifiedOfDrop();
  await scene.tap();
  await sees(scene.page, 'Confirmed just now');
  await seesNo(scene.page, 'Did you book?');
  const place = await bookButton(scene.page).boundingBox();
  await bookButton(scene.page).click();
  await scene.opens(OLD_LINK);
  await scene.sellers()[0].close();
  await sees(scene.page, 'Did you book?');
  expect(await bookButton(scene.page).boundingBox()).toEqual(place);
  return scene;
}

test('"Yes" pauses the alert, even if the app was ended meanwhile', async () => {
  const { page, alert } = await backFromSeller();
  await page.reload();
  await button(page, 'Yes').click();
  await sees(page, 'Your alert is paused.');
  expect((await alert.read()).status).toBe('paused');
  await seesNo(page, 'Did you book?');
});

test('a "Yes" that cannot be saved says so, and can be given again', async () => {
  const { page, alert } = await backFromSeller();
  await page.route('**/alerts/*', (route) => route.abort());
  await button(page, 'Yes').click();
  await sees(page, "Can't reach the server");
  await page.unroute('**/alerts/*');
  await button(page, 'Yes').click();
  await sees(page, 'Your alert is paused.');
  expect((await alert.read()).status).toBe('paused');
});

test('"Not yet" keeps watching and confirms again', async () => {
  const { page, alert, sell } = await backFromSeller();
  sell(relisted(76));
  await button(page, 'Not yet').click();
  await sees(page, 'Up from €74 to €76');
  await seesNo(page, 'Did you book?');
  expect((await alert.read()).status).toBe('triggered');
});

test('a notification whose alert was deleted still shows its flight', async () => {
  const { page, user, alert, wait, tap, opens } = await notifiedOfDrop();
  await user.send('DELETE', alert.path);
  await wait(0);
  await sees(page, 'No alerts yet');
  await tap();
  await sees(page, 'Confirmed just now');
  await seesNo(page, 'budget');
  await bookButton(page).click();
  await opens(OLD_LINK);
});

test('an alert since edited into another trip is neither compared with nor paused', async () => {
  const { page, alert, wait, tap } = await notifiedOfDrop();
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
});

test('a flight that is no longer stored says so and leads to its alert', async () => {
  const { page, alert } = await notifiedOfDrop();
  await page.goto(`/app/flight/pruned?alert=${alert.id}`);
  await sees(page, 'This flight is no longer stored');
  await button(page, 'Go to the alert').click();
  await page.waitForURL(`**/app/alert/${alert.id}`);
  await button(page, 'Pause').waitFor();
});
