/**
 * Run once for each release: uses its web build for a while, and keeps what the app then has in storage.
 * The file is named after the argument, or else the version in package.json.
 */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@fpt/core/dates';
import { runCycle } from '../../apps/server/src/checks/cycle';
import { bindToFareSource } from '../../apps/server/src/commands/bindToFareSource';
import { buildApp } from '../../apps/server/src/http/app';
import { openServices } from '../../apps/server/src/services';
import { parseSettings } from '../../apps/server/src/settings';
import { LONDON_BARCELONA } from '../../apps/server/src/testing/offers';
import { version } from '../../package.json';
import { buildWeb } from '../../scripts/buildWeb';
import { launchChromium, PHONE_VIEWPORT } from '../../scripts/chromium';
import { ROOT, WEB_BUILD } from '../../scripts/paths';

await buildWeb();
const folder = mkdtempSync(join(tmpdir(), 'fpt-'));
let now = Date.parse('2027-03-10T12:00Z');
const services = await openServices(parseSettings({ DATABASE_URL: join(folder, 'fares.db') }), () => now);
await bindToFareSource(services);
const app = await buildApp(services, WEB_BUILD);
const baseURL = await app.listen({ host: '127.0.0.1', port: 0 });
const browser = await launchChromium();
const page = await browser.newPage({
  baseURL,
  viewport: PHONE_VIEWPORT,
  locale: 'en-IE',
  permissions: ['notifications'],
});
const press = (name: string | RegExp) => page.getByRole('button', { name }).first().click();

await page.clock.setSystemTime(now);
await page.goto('/');
await press(/^Home airport/);
await page.getByLabel('City, airport or code').fill('LHR');
for (const name of ['London Heathrow', 'Continue', 'Continue', 'Not now']) await press(name);
await page.getByText('No alerts yet').waitFor();
const { token } = JSON.parse(await page.evaluate(() => localStorage.getItem('fpt.session')!));

async function post(url: string, body: object) {
  const reply = await app.inject({
    method: 'POST',
    url,
    body,
    headers: { authorization: `Bearer ${token}` },
  });
  if (reply.statusCode >= 300) throw new Error(`POST ${url}: ${reply.body}`);
  await services.settled();
  return reply.json();
}
const save = (changes: object) => post('/alerts', { ...LONDON_BARCELONA, max_price: 40, ...changes });

await post('/billing/purchase', { plan_id: 'year' });
await save({ dest_codes: ['FCO'], depart_from: '2027-03-11', depart_to: '2027-03-11', max_price: 10 });
await save({ dest_codes: ['HND'], currency: 'JPY', max_price: 90_000, cabin: 'business', status: 'paused' });
await save({ dest_codes: ['ATH'], passengers: 3, nights_min: 6, nights_max: 8, checked_bag: true });
await save({ dest_codes: ['LIS'], origin_nearby_km: 50, return_from: '2027-07-18', return_to: '2027-07-20' });
const seen = await save({ max_price: 39.99 });
const unseen = await save({ dest_codes: ['MAD'] });
for (let day = 0; day < 3; day++) {
  now += DAY_MS;
  await runCycle(services);
}
for (const { id } of [seen, unseen]) await post('/demo/drop', { alert_id: id });

await page.clock.setSystemTime(now);
await page.reload();
await press(/^London to Barcelona.*New drop/);
await page.getByRole('img', { name: /^Price history/ }).waitFor();
await press('See the flight');
await page.getByText('Confirmed just now').waitFor();

// The session is not part of the cache: a phone keeps it in its keychain.
const stored = await page.evaluate(() =>
  Object.entries(localStorage).filter(([key]) => key !== 'fpt.session'),
);
const fixtures = join(ROOT, 'e2e/fixtures/app-cache');
mkdirSync(fixtures, { recursive: true });
writeFileSync(
  join(fixtures, `${process.argv[2] ?? version}.json`),
  `${JSON.stringify({ now, storage: Object.fromEntries(stored) })}\n`,
);

await browser.close();
await app.close();
await services.close();
rmSync(folder, { recursive: true });
