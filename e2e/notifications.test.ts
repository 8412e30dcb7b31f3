import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { offer } from '../apps/server/src/testing/offers';
import { selling, startPeer } from '../apps/server/src/testing/peer';
import { startPushService } from '../apps/server/src/testing/pushService';
import { saveAlert } from '../apps/server/src/testing/watch';
import { appWithAlert, card, refresh } from './support/alerts';
import {
  bringToFront,
  button,
  onboardedApp,
  openTab,
  raisedNotifications,
  sees,
  startProduct,
  tapNotification,
  userOf,
} from './support/app';
import { seriousAxeFindings } from './support/browse';
import { browserOf, subscribedApp } from './support/webPush';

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

  it('is raised by the poll alone, not again after a reload, and waits behind the bell', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await sees(page, 'Drops arrive only while the app is open.');
    await fareBecomes(74);
    await expect.poll(() => titles(page), { timeout: 40_000 }).toEqual([AT_74]);
    await page.reload();
    await refresh(page);
    expect(await titles(page)).toEqual([]);

    await button(page, 'Drops, 1 unread').click();
    await button(page, /^London to Barcelona: €74/).waitFor();
    expect(await seriousAxeFindings(page)).toEqual([]);
    await button(page, /^London to Barcelona: €74/).click();
    await button(page, /^Book for €74/).waitFor();
    await page.goto('/');
    await button(page, 'Drops').waitFor();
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
      await button(tab, 'Drops, 1 unread').waitFor();
      await refresh(tab);
    }
    await expect.poll(async () => (await Promise.all(tabs.map(titles))).flat()).toEqual([AT_74]);
  });

  it('opens its flight in front of an open sheet when tapped', async () => {
    const { page, fareBecomes } = await appWithAlert();
    await openTab(page, 'Settings');
    await button(page, /^Theme/).click();
    await fareBecomes(74);
    await bringToFront(page);
    await expect.poll(() => titles(page)).toEqual([AT_74]);
    await tapNotification(page);
    await button(page, /^Book for €74/).click({ trial: true });
    expect(await page.getByRole('dialog').count()).toBe(0);
  });
});

it('with Web Push, a lost account repeats no push, and an alert deleted unknown to the server is silent', async () => {
  const gateway = await startPeer(selling(offer(90)));
  const service = await startPushService();
  const server = await startProduct({ env: { FARE_PROVIDER_URL: gateway.url, ...service.env } });
  const { page, user } = await subscribedApp(server, service);
  const browser = await browserOf(page.context(), server);
  function fareBecomes(price: number) {
    gateway.respond = selling(offer(price));
    return server.check();
  }
  await saveAlert(server, user);
  await refresh(page);
  await sees(page, 'Drops arrive at once');

  await page.goto('about:blank');
  await fareBecomes(74);
  await browser.deliver(service.received[0]!.text);
  await expect.poll(browser.shown).toMatchObject([{ title: AT_74 }]);
  await server.services.db.deleteFrom('users').execute();
  await page.goto('/');
  await sees(card(page), 'Under budget');
  await expect
    .poll(async () => (await (await userOf(page, server)).get('/me')).push_subscription)
    .not.toBeNull();
  await fareBecomes(74);
  expect(service.received).toHaveLength(1);

  await page.route('**/alerts/*', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.fallback(),
  );
  await card(page).click();
  await button(page, 'Delete').click();
  await fareBecomes(60);
  await page.evaluate(() => {
    (window as any).pushed = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('message', () => resolve(true)),
    );
  });
  await browser.deliver(service.received[1]!.text);
  await page.evaluate(() => (window as any).pushed);
  await expect.poll(browser.shown).toMatchObject([{ title: AT_74 }]);
});

it('an idle app asks once for everything, and is told in a few hundred bytes that nothing changed', async () => {
  const { page } = await appWithAlert();
  await refresh(page);
  const [reply] = await Promise.all([page.waitForResponse('**/sync'), bringToFront(page)]);
  expect(reply.status()).toBe(304);
  expect(JSON.stringify(await reply.allHeaders()).length).toBeLessThan(880);
});

it("an iPhone's browser keeps clear of the notch, and is shown the way to the Home Screen", async () => {
  const userAgent =
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_4 like Mac OS X) AppleWebKit/605.1.15 Safari/604.1';
  const { page } = await onboardedApp(await startProduct(), { userAgent });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.reload();
  const boxOf = async (role: 'heading' | 'tab') =>
    (await page.getByRole(role, { name: 'Alerts', exact: true }).boundingBox())!;
  await expect.poll(async () => (await boxOf('heading')).y).toBeGreaterThan(59);
  const tab = await boxOf('tab');
  expect(tab.y + tab.height).toBeLessThan(page.viewportSize()!.height - 34);

  await sees(page.getByRole('alert'), 'Notifications are off');
  await button(page, 'Show me how').click();
  await button(page, 'Make a link').click();
  await button(page, 'Copy link').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/\/app\/join#[\w-]{43}$/);
});
