import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { clientOf } from '../../apps/server/src/testing/server';
import { install } from './support/processes';
import { createWorld, damageIn, DESTS, healthAt, NONSTOP, sellingAt, UNDER_BUDGET } from './support/world';

test('a backup taken during cycles restores whole, and goes on where it was', async () => {
  const world = await createWorld({ dests: DESTS.slice(0, 10), travellers: 3 });
  world.dropFares();
  await world.check();

  // A new price on every call keeps the cycles writing for as long as the backup takes.
  let cents = 10_000;
  world.gateway.respond = sellingAt(() => ++cents / 100);
  const server = await world.serve(NONSTOP);
  await expect.poll(() => healthAt(server.url)).toMatchObject({ last_check: { pushes_sent: 0 } });
  const file = join(world.folder, 'backup.db');
  const centsBefore = cents;
  expect(await world.run(['backup', file])).toMatchObject({ code: 0, stderr: '' });
  expect(cents).toBeGreaterThan(centsBefore);
  await server.kill('SIGKILL');

  expect(statSync(file).mode & 0o077).toBe(0);
  expect(damageIn(file)).toEqual([]);
  // The backup may hold a cycle under way, which is resumed.
  await world.check({ DATABASE_URL: file });
  const { url } = await world.serve({ DATABASE_URL: file });
  for (const { token, alertIds } of world.users) {
    for (const id of alertIds) {
      const alert = await clientOf(url, token).get(`/alerts/${id}`);
      expect(alert).toMatchObject({ status: 'triggered', last_notified_price: UNDER_BUDGET });
      expect(alert.last_price).toBeGreaterThan(100);
      expect(alert.history.at(-1).price).toBe(alert.last_price);
      expect(alert.offers[0].price).toBe(alert.last_price);
    }
  }
  expect(await world.notificationsAt(url)).toHaveLength(30);

  world.dropFares();
  expect(await world.check({ DATABASE_URL: file })).toMatchObject({ checked: 30, pushes_sent: 0 });
});

test('a backup that cannot be made says why, and leaves nothing behind', async () => {
  const site = install();
  const failure = (text: string) => ({ code: 1, stderr: expect.stringContaining(text) });
  expect(await site.run(['backup', 'new.db'])).toMatchObject(failure('There is no database'));

  await site.check();
  writeFileSync(join(site.folder, 'old.db'), 'an earlier backup');
  expect(await site.run(['backup', 'old.db'])).toMatchObject(failure('already exists'));
  expect(await site.run(['backup', 'missing/new.db'])).toMatchObject(failure('Cannot write the backup'));
  expect(readFileSync(join(site.folder, 'old.db'), 'utf8')).toBe('an earlier backup');
  expect(readdirSync(site.folder).sort()).toEqual(['fares.db', 'old.db']);
});
