import { describe, expect, it } from 'vitest';
import { button, onboardedApp, openApp, openTab, sees, startProduct } from './support/app';
import { fullyDownloaded } from './support/browse';

describe("the web app's download", () => {
  it('starts without the map, the Copilot or the deck', async () => {
    const { url } = await startProduct();
    const read = async (path: string) => (await fetch(url + path)).text();
    const scripts = [...(await read('/app')).matchAll(/<script src="(.+?)"/g)];
    const first = (await Promise.all(scripts.map(([, path]) => read(path!)))).join();
    const everything =
      first + (await Promise.all(first.match(/\/app\/_expo\/[\w/-]+\.js/g)!.map(read))).join();

    for (const sign of ['stepsPerDegree', 'maundy', 'abandoning', 'Flip for live price'])
      expect([first.includes(sign), everything.includes(sign)], sign).toEqual([false, true]);
  });

  it('opens the map and the Copilot offline, though neither was used before', async () => {
    const { page } = await onboardedApp(await startProduct());
    await page.reload();
    await fullyDownloaded(page);
    await page.context().setOffline(true);

    await button(page, /^Copilot/).click();
    await page.getByLabel('Your trip, in one sentence').fill('Dublin to Lisbon');
    await sees(page, 'To: Lisbon (LIS)');
    await button(page, 'Close').click();

    await openTab(page, 'Settings');
    await button(page, /^Home airport/).click();
    await button(page, /^Map/).click();
    await button(page, /airports around London/).waitFor();
  });

  it('fetches the rest on reconnecting, when it failed at first', async () => {
    const page = await openApp(await startProduct());
    await page.route('**/maps-*', (route) => route.abort());
    await Promise.all([
      page.waitForEvent('requestfailed', (one) => one.url().includes('maps')),
      page.reload(),
    ]);
    await page.context().setOffline(true);
    await page.unrouteAll();
    const download = page.waitForEvent('requestfinished', (one) => one.url().includes('maps'));
    await page.context().setOffline(false);
    expect((await (await download).response())?.status()).toBe(200);
  });
});
