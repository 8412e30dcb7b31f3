import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { signUp, temporaryFolder } from '../apps/server/src/testing/server';
import { LONDON_BARCELONA } from '../apps/server/src/testing/offers';
import { ROOT } from '../scripts/paths';
import { listening, startNode } from './faults/support/processes';

test('the tarball, with only its declared dependencies, serves the web app and runs the core job', async () => {
  const folder = temporaryFolder();
  const packed = execFileSync('npm', ['pack', '--pack-destination', folder], { cwd: ROOT, encoding: 'utf8' });
  execFileSync('tar', ['-xzf', packed.trim().split('\n').at(-1)!], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(join(folder, 'package/package.json'), 'utf8'));
  mkdirSync(join(folder, 'node_modules'));
  for (const name of Object.keys(dependencies))
    symlinkSync(join(ROOT, 'node_modules', name), join(folder, 'node_modules', name), 'junction');

  const command = join(folder, 'package', bin['flight-price-tracker']);
  const settings = { DATABASE_URL: join(folder, 'fares.db'), PORT: '0' };
  const { url } = await listening(startNode([command, 'serve'], settings, folder));
  const page = await (await fetch(url)).text();
  const files = [...page.matchAll(/src="([^"]+\.js)"/g)].map(([, path]) => path);
  expect(files).not.toEqual([]);
  for (const path of files)
    expect((await fetch(url + path)).headers.get('content-type')).toMatch(/javascript/);

  const user = await signUp(url);
  const day = new Date(Date.now() + 30 * 86_400_000).toISOString().slice(0, 10);
  const alert = await user.post('/alerts', {
    ...LONDON_BARCELONA,
    depart_from: day,
    depart_to: day,
    max_price: 20,
  });
  expect(await user.post('/demo/drop', { alert_id: alert.id })).toMatchObject({ status: 'triggered' });
  const { notifications } = await user.get('/notifications');
  expect(notifications).toHaveLength(1);
  const { offer } = await user.post(`/offers/${notifications[0].offer_id}/confirm`);
  expect(await (await fetch(url + offer.booking_url)).text()).toContain(offer.segments[0].flight_no);
});
