/** Run once for each release: keeps a database that it wrote, and what its API said about it. */
import { createECDH, randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@fpt/core/dates';
import { runCycle } from '../../../apps/server/src/checks/cycle';
import { backup } from '../../../apps/server/src/commands/backup';
import { bindToFareSource } from '../../../apps/server/src/commands/bindToFareSource';
import { buildApp } from '../../../apps/server/src/http/app';
import { openServices } from '../../../apps/server/src/services';
import { parseSettings } from '../../../apps/server/src/settings';
import { LONDON_BARCELONA } from '../../../apps/server/src/testing/offers';
import { version } from '../../../package.json';
import { ROOT } from '../../../scripts/paths';

const folder = mkdtempSync(join(tmpdir(), 'fpt-'));
let now = Date.parse('2027-03-10T12:00Z');

async function open(env: Record<string, string>) {
  const services = await openServices(
    parseSettings({ DATABASE_URL: join(folder, 'fares.db'), ...env }),
    () => now,
  );
  await bindToFareSource(services);
  return { services, app: await buildApp(services, folder) };
}

// At first with the settings that leave rows of their own. The answers are taken without them, as the test asks them.
let { services, app } = await open({
  FARE_PROVIDER_CALLS_PER_DAY: '5000',
  WEB_PUSH_CONTACT: 'mailto:operator@fares.example',
});

async function call(token: string, method: 'GET' | 'POST' | 'PATCH' | 'DELETE', url: string, body?: object) {
  const reply = await app.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } });
  if (reply.statusCode >= 300) throw new Error(`${method} ${url}: ${reply.body}`);
  await services.settled();
  return reply.body && reply.json();
}

const signUp = async (): Promise<string> => (await call('', 'POST', '/auth/anonymous')).token;
const save = (token: string, changes: object) =>
  call(token, 'POST', '/alerts', { ...LONDON_BARCELONA, max_price: 10, ...changes });

const premium = await signUp();
const lapsed = await signUp();
for (const token of [premium, lapsed])
  await call(token, 'POST', '/billing/purchase', { plan_id: 'year', purchase_id: randomUUID() });
await call(premium, 'PATCH', '/me', {
  home_airport_code: 'LHR',
  currency: 'GBP',
  theme_id: 3,
  icon_id: 2,
  animated_bg: true,
  push_token: 'sample-device-token',
  push_platform: 'ios',
});
const dropping = await save(premium, { max_price: 79.99 });
const pausing = await save(premium, { dest_codes: ['HND'], currency: 'JPY', cabin: 'business' });
await save(premium, { depart_from: '2027-03-11', depart_to: '2027-03-11' });
await save(premium, {
  origin_nearby_km: 50,
  dest_codes: ['LIS', 'OPO'],
  return_from: '2027-07-18',
  return_to: '2027-07-20',
  stops: 'one',
  created_via: 'copilot',
});
for (const dest of ['MAD', 'FCO', 'AMS']) await save(lapsed, { dest_codes: [dest] });
await runCycle(services);
await services.close();

// Web Push is off now, so nothing is sent to this address.
({ services, app } = await open({ WEB_PUSH_TRUSTED_HOSTS: 'push.example:443' }));
const browser = (await call('', 'POST', '/auth/key', await call(premium, 'POST', '/me/key'))).token;
const keys = {
  p256dh: createECDH('prime256v1').generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};
await call(browser, 'PATCH', '/me', {
  device_name: 'Laptop',
  push_subscription: { endpoint: 'https://push.example/1', keys },
});
await call(await signUp(), 'DELETE', '/me');

now += 2 * DAY_MS;
await call(premium, 'PATCH', `/alerts/${pausing.id}`, { status: 'paused' });
await call(premium, 'POST', '/demo/drop', { alert_id: dropping.id });
await call(lapsed, 'POST', '/demo/lapse');
await call('', 'POST', '/events', { events: [{ name: 'screen_view', screen: 'alerts' }] });
await runCycle(services);

const answers = [];
for (const token of [premium, browser, lapsed]) {
  const { alerts } = await call(token, 'GET', '/alerts');
  const { notifications } = await call(token, 'GET', '/notifications');
  const paths = new Set<string>([
    ...['/health', '/me', '/me/devices', '/alerts', '/notifications'],
    ...alerts.map(({ id }: any) => `/alerts/${id}`),
    ...notifications.map(({ offer_id }: any) => `/offers/${offer_id}`),
  ]);
  for (const path of paths) answers.push({ token, path, body: await call(token, 'GET', path) });
}

const name = join(ROOT, 'e2e/faults/fixtures', version);
await backup(services, `${name}.db`);
writeFileSync(`${name}.json`, `${JSON.stringify({ now, answers })}\n`);
await services.close();
rmSync(folder, { recursive: true });
