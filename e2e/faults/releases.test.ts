import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ALERT_STATUSES, isRunning } from '@fpt/core/alerts';
import Sqlite from 'better-sqlite3';
import { describe, expect, test } from 'vitest';
import { selling, startPeer } from '../../apps/server/src/testing/peer';
import { clientOf, startServer, temporaryFolder } from '../../apps/server/src/testing/server';
import { version } from '../../package.json';
import { damageIn } from './support/world';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const RELEASES = readdirSync(FIXTURES).flatMap((file) => (file.endsWith('.db') ? basename(file, '.db') : []));

test('this release has kept a database', () => {
  expect(RELEASES).toContain(version);
});

describe.for(RELEASES)('the database written by %s', (release) => {
  const { now, answers }: { now: number; answers: { token: string; path: string; body: any }[] } = JSON.parse(
    readFileSync(join(FIXTURES, `${release}.json`), 'utf8'),
  );
  const alertLists = answers.filter(({ path }) => path === '/alerts');
  const alerts = alertLists.flatMap(({ body }) => body.alerts);

  function copy() {
    const path = join(temporaryFolder(), 'fares.db');
    copyFileSync(join(FIXTURES, `${release}.db`), path);
    return path;
  }

  test('has rows in every table and alerts in every status', () => {
    const database = new Sqlite(copy());
    const tables = database.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
    const empty = tables.filter((name) => !database.prepare(`select 1 from ${name}`).get());
    database.close();
    expect(empty).toEqual([]);
    expect(new Set(alerts.map(({ status }) => status))).toEqual(new Set(ALERT_STATUSES));
  });

  test('gives the answers that it gave then, and goes on being checked', async () => {
    const path = copy();
    const server = await startServer({ env: { DATABASE_URL: path }, startAt: now });
    for (const { token, path, body } of answers)
      expect(await clientOf(server.url, token).get(path), path).toMatchObject(body);

    const running = alerts.filter(({ status }) => isRunning(status));
    expect(await server.check()).toMatchObject({ checked: running.length, failed: 0, expired: 0 });
    await server.close();
    expect(damageIn(path)).toEqual([]);
  });

  test('moves to real fares with its alerts and none of its sample prices', async () => {
    const gateway = await startPeer(selling());
    const env = { DATABASE_URL: copy(), FARE_PROVIDER_URL: gateway.url };
    const { url } = await startServer({ env, startAt: now });
    for (const { token, body } of alertLists) {
      expect(await clientOf(url, token).get('/me')).toMatchObject({ is_premium: false });
      for (const { id, max_price, status } of body.alerts) {
        expect(await clientOf(url, token).get(`/alerts/${id}`)).toMatchObject({
          max_price,
          status: status === 'triggered' ? 'active' : status,
          last_price: null,
          last_notified_price: null,
          history: [],
          offers: [],
        });
      }
    }
  });
});
