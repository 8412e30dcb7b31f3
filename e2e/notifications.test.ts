import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { offer } from '../apps/server/src/testing/offers';
import { saveAlert } from '../apps/server/src/testing/watch';
import { appWithAlert, card, refresh } from './support/alerts';
import {
  bringToFront,
  button,
  onboardedApp,
  raisedNotifications,
  sees,
  seesNo,
  startProduct,
  text,
} from './support/app';

const titles = async (page: Page) => (await raisedNotifications(page)).map(({ title }) => title);
const AT_74 = 'London to Barcelona: €74';

describe('a drop', () => {
  it('acceptance 5: price drop', async () => {
    const server = await startProduct();
    const { page, user } = await onboardedApp(server);
    await saveAlert(server, user);
    server.services.standIn!.script.offers = [offer(74)];
    expect(await server.check()).toMatchObject({ drops_listed: 1 });
    await refresh(page);
    for (const shown of ['Under budget', '€74']) await sees(card(page), shown);
    await expect.poll(() => titles(page)).toEqual([AT_74]);

    expect(await server.check()).toMatchObject({ checked: 1, drops_listed: 0 });
    await refresh(page);
    expect(await titles(page)).toEqual([AT_74]);
  });

  it('is raised by the poll alone, and again only at 1% lower', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await fareBecomes(74);
    await expect.poll(() => titles(page), { timeout: 40_000 }).toEqual([AT_74]);
    await fareBecomes(73.5);
    await fareBecomes(73);
    await refresh(page);
    await expect.poll(() => titles(page)).toEqual([AT_74, 'London to Barcelona: €73']);
  });

  it('found while the app was closed is raised at the next start, and not at the one after', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await page.goto('about:blank');
    await fareBecomes(74);
    await page.goto('/');
    await expect.poll(() => titles(page)).toEqual([AT_74]);
    await page.reload();
    await refresh(page);
    await sees(card(page), 'New drop');
    expect(await titles(page)).toEqual([]);
  });

  it('is raised by one of two tabs that learn of it together', async () => {
    const { page, fareBecomes } = await appWithAlert();
    const tabs = [page, await page.context().newPage()];
    await tabs[1].goto('/');
    await card(tabs[1]).waitFor();
    // Neither tab hears of the other's writes, as when both write in the same instant.
    for (const tab of tabs) await tab.evaluate(() => void (Storage.prototype.setItem = () => {}));
    await fareBecomes(74);
    await Promise.all(tabs.map(bringToFront));
    for (const tab of tabs) {
      await sees(card(tab), 'New drop');
      await refresh(tab);
    }
    await expect.poll(async () => (await Promise.all(tabs.map(titles))).flat()).toEqual([AT_74]);
  });

  it('is not raised for an alert deleted while the server could not be told', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await page.route('**/alerts/*', (route) =>
      route.request().method() === 'DELETE' ? route.abort() : route.fallback(),
    );
    await card(page).click();
    await button(page, 'Delete').click();
    expect(await fareBecomes(74)).toMatchObject({ drops_listed: 1 });
    await bringToFront(page);
    await page.waitForFunction(() => localStorage.getItem('fpt.drops')?.includes('€74'));
    await refresh(page);
    expect(await titles(page)).toEqual([]);
  });
});

describe('a tap with the app closed', () => {
  it("in a phone's browser opens that flight, with Alerts as the way back", async () => {
    const { page, fareBecomes, addAlert } = await appWithAlert();
    // Two drops at once, which both have to wait for the worker to start.
    await addAlert('Barcelona(?=.*€75)', { max_price: 75 });
    // Phone browsers refuse the constructor, and show notifications only through a service worker.
    await page.evaluate(() => {
      window.Notification = new Proxy(Notification, {
        construct() {
          throw new TypeError('Illegal constructor');
        },
      });
      const shown: object[] = ((window as any).shown = []);
      const { showNotification } = ServiceWorkerRegistration.prototype;
      ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
        await showNotification.call(this, title, options);
        shown.push({ title, address: options?.data });
      };
    });
    await fareBecomes(74);
    await bringToFront(page);
    const shown = () => page.evaluate(() => (window as any).shown);
    await expect.poll(shown).toMatchObject([{ title: AT_74 }, { title: AT_74 }]);
    const [{ address }] = await shown();

    const opened = await page.context().newPage();
    await page.close();
    await opened.goto(address);
    await button(opened, /^Book for €74/).waitFor();
    await button(opened, 'Back').click();
    await sees(card(opened), 'Under budget');
    await expect.poll(() => text(opened, 'New drop').count()).toBe(1);
  });
});

describe('with notifications denied', () => {
  it('Alerts says so, and a drop waits on its card until it has been seen', async () => {
    const { page, fareBecomes } = await appWithAlert({ permissions: [] });
    await sees(page.getByRole('alert'), 'Notifications are off');
    await sees(page, "your browser's site settings");
    await fareBecomes(74);
    await refresh(page);
    await sees(card(page), 'New drop');
    expect(await titles(page)).toEqual([]);

    await page.reload();
    await card(page).click();
    await button(page, 'See the flight').click();
    await button(page, /^Book for €74/).waitFor();
    await page.goto('/');
    await card(page).waitFor();
    await seesNo(page, 'New drop');

    await page.context().grantPermissions(['notifications']);
    await bringToFront(page);
    await seesNo(page, 'Notifications are off');
  });
});
