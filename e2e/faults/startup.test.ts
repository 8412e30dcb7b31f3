import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { startPeer } from '../../apps/server/src/testing/peer';
import { install, linesOf, type Installation } from './support/processes';

async function refusal(running: ReturnType<Installation['run']>): Promise<string | undefined> {
  const { code, stdout, stderr } = await running;
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(linesOf(stderr)).toHaveLength(1);
  return linesOf(stderr)[0];
}

test('a port in use gives one line', async () => {
  const { port } = new URL((await startPeer()).url);
  expect(await refusal(install({ PORT: port }).run(['serve']))).toBe(
    `Cannot listen on 127.0.0.1:${port} (HOST, PORT): the port is in use.`,
  );
});

// Permissions do not stop root, so these are places where nobody can make a folder.
test('a folder that cannot be written gives one line', async () => {
  const site = install();
  writeFileSync(join(site.folder, 'file'), '');
  for (const path of [join(site.folder, 'file/data/fares.db'), '/proc/fares/fares.db']) {
    expect(await refusal(site.run(['serve'], { DATABASE_URL: path }))).toContain(
      `Cannot use the database at ${path} (DATABASE_URL)`,
    );
  }
});

test('a database from a newer version gives one line, and is left as it was', async () => {
  const site = install();
  await site.check();
  const database = new Sqlite(site.env.DATABASE_URL);
  database.exec("insert into kysely_migration values ('999_future', '2099-01-01T00:00:00.000Z')").close();
  const before = readFileSync(site.env.DATABASE_URL);

  for (const command of ['serve', 'check'])
    expect(await refusal(site.run([command]))).toContain('written by a newer version');
  expect(readFileSync(site.env.DATABASE_URL).equals(before)).toBe(true);
});

test('a file that is not a database gives one line, and is left as it was', async () => {
  const site = install();
  writeFileSync(site.env.DATABASE_URL, 'My holiday plans');
  expect(await refusal(site.run(['serve']))).toContain('not a database');
  expect(readFileSync(site.env.DATABASE_URL, 'utf8')).toBe('My holiday plans');
});

test('a database that refuses a write gives one line', async () => {
  const site = install();
  await site.check();
  new Sqlite(site.env.DATABASE_URL)
    .exec("create trigger full before insert on server_state begin select raise(fail, 'disk is full'); end")
    .close();
  expect(await refusal(site.run(['check']))).toBe(
    `The database at ${site.env.DATABASE_URL} failed: disk is full`,
  );
});

test('a database of real fares is not served in demo mode', async () => {
  const site = install();
  await site.check({ FARE_PROVIDER_URL: (await startPeer()).url });
  expect(await refusal(site.run(['serve']))).toContain('Set FARE_PROVIDER_URL');
});

test('a wrong setting in .env gives one line', async () => {
  const site = install();
  writeFileSync(join(site.folder, '.env'), 'FARE_PROVIDER_TIMEOUT_MS=20.000\n');
  expect(await refusal(site.run(['serve']))).toContain('FARE_PROVIDER_TIMEOUT_MS must be a whole number');
});

test('a misspelt setting in .env does not lead to demo mode', async () => {
  const site = install();
  writeFileSync(join(site.folder, '.env'), 'FARE_PROVIDER_URI=http://127.0.0.1:1\n');
  expect(await refusal(site.run(['check']))).toBe(
    '.env line 1: FARE_PROVIDER_URI is not a setting. Did you mean FARE_PROVIDER_URL?',
  );
});
