import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../apps/server/src/testing/server';
import { saveAlert } from '../apps/server/src/testing/watch';
import { buildWorker } from '../scripts/buildWeb';
import { card } from './support/alerts';
import { bringToFront, button, onboardedApp, sees, startProduct } from './support/app';
import { WEB_ROOT } from './support/webRoot';

const shellsOf = (page: Page) =>
  page.evaluate(async () => (await caches.keys()).filter((name) => name.startsWith('fpt-shell-')));

/** Resolves once the newest worker that the server has is the one at work. */
const workerIsCurrent = (page: Page) =>
  expect
    .poll(() =>
      page.evaluate(async () => {
        const registration = await navigator.serviceWorker.ready;
        await registration.update();
        return !registration.installing && !registration.waiting && registration.active?.state;
      }),
    )
    .toBe('activated');

test('the web app can be installed, updates itself, and opens with no server, also at a deep link', async () => {
  const webRoot = join(temporaryFolder(), 'web');
  cpSync(WEB_ROOT, webRoot, { recursive: true });
  const server = await startProduct({ webRoot });
  const { page, user } = await onboardedApp(server);
  const alert = await saveAlert(server, user);
  await bringToFront(page);
  await card(page).waitFor();
  await workerIsCurrent(page);

  const devtools = await page.context().newCDPSession(page);
  const { errors, manifest } = await devtools.send('Page.getAppManifest');
  expect([errors, manifest]).toMatchObject([[], { display: 'kStandalone', scope: `${server.url}/app/` }]);
  for (const { url } of manifest.icons!)
    expect((await fetch(url)).headers.get('content-type')).toBe('image/png');
  expect(page.url()).toBe(`${server.url}/app/`);

  const index = join(webRoot, 'index.html');
  for (const release of ['second', 'third']) {
    writeFileSync(
      index,
      readFileSync(index, 'utf8').replace(/<html[^>]*>/, `<html lang="en" id="${release}">`),
    );
    await buildWorker(webRoot);
    await workerIsCurrent(page);
  }
  expect(await shellsOf(page)).toHaveLength(2);

  await server.close();
  await devtools.send('Network.clearBrowserCache');
  await page.reload();
  await card(page).waitFor();
  expect(await page.locator('html').getAttribute('id')).toBe('third');
  await page.goto(`/app/alert/${alert.id}`);
  await sees(page, 'London to Barcelona');
  await button(page, 'Edit').waitFor();
});
