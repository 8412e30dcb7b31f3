import { AxeBuilder } from '@axe-core/playwright';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect } from 'vitest';
import { startPeer, type Responder } from '../../apps/server/src/testing/peer';
import { grantPremium } from '../../apps/server/src/testing/watch';
import { onboardedApp, startProduct } from './app';

export const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** The app on a server whose fares come from `respond`. */
export async function appOnGateway(respond: Responder, options?: BrowserContextOptions) {
  const gateway = await startPeer(respond);
  const server = await startProduct({ env: { FARE_PROVIDER_URL: gateway.url, LOG_LEVEL: 'silent' } });
  const { page, user } = await onboardedApp(server, options);
  return { page, user, gateway, grantPremium: () => grantPremium(server, user) };
}

/** Loads a screen by its address, as a reload or a shared link does. */
export const openWithDraft = (page: Page, path: string, draft: object, query: Record<string, string> = {}) =>
  page.goto(`/app${path}?${new URLSearchParams({ draft: JSON.stringify(draft), ...query })}`);

/** Changes what the app has stored, and starts it again on the Alerts tab. */
export async function restartWithPreferences(page: Page, change: object) {
  await page.goto('/health');
  await page.evaluate((preferences) => {
    const account = JSON.parse(localStorage.getItem('fpt.account')!);
    Object.assign(account.state.preferences, preferences);
    localStorage.setItem('fpt.account', JSON.stringify(account));
  }, change);
  await page.goto('/');
}

/** The code that is kept out of the first download. */
const LATER_CODE = ['maps', 'DestinationDeck', 'ruleParser'];

/** Waits until the browser has fetched all of the app. */
export async function fullyDownloaded(page: Page) {
  async function sizeFetched(name: string) {
    const requests = await page.requests();
    const sinceLoad = requests.slice(requests.findLastIndex((request) => request.isNavigationRequest()));
    const response = await sinceLoad.find((request) => request.url().includes(`/${name}-`))?.response();
    return (await response?.body())?.length ?? 0;
  }
  for (const name of LATER_CODE)
    await expect.poll(() => sizeFetched(name), { message: name }).toBeGreaterThan(0);
}

export async function seriousAxeFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
