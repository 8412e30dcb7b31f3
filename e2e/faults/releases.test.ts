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

const answersOf = (release: string): { now: number; answers: { token: string; path: string; body: any }[] } =>
  JSON.parse(readFileSync(join(FIXTURES, `${release}.json`), 'utf8'));

function copyOf(release: string) {
  const path = join(temporaryFolder(), 'fares.db');
  copyFileSync(join(FIXTURES, `${release}.db`), path);
  return path;
}

test('this release has kept a database', () => {
  expect(RELEASES).toContain(version);
});

describe.for(RELEASES)('the database written by %s', (release) => {
  const { now, answers } = answersOf(release);
  const alertLists = answers.filter(({ path }) => path === '/alerts');
  // Two devices of an account list the same alerts.
  const alerts = [
    ...new Map<string, any>(
      alertLists.flatMap(({ body }) => body.alerts.map((alert: any) => [alert.id, alert])),
    ).values(),
  ];

  test('has rows in every table and alerts in every status', () => {
    const database = new Sqlite(copyOf(release));
    const tables = database.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
    const empty = tables.filter((name) => !database.prepare(`select 1 from ${name}`).get());
    database.close();
    // These hold the work of a cycle that is under way.
    expect(empty.filter((name) => !/^check_/.test(name as string))).toEqual([]);
    expect(new Set(alerts.map(({ status }) => status))).toEqual(new Set(ALERT_STATUSES));
  });

  test('gives the answers that it gave then, and goes on being checked', async () => {
    const path = copyOf(release);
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
    const env = { DATABASE_URL: copyOf(release), FARE_PROVIDER_URL: gateway.url };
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

describe('a 0.1.0 database with a push relay', () => {
  const { now, answers } = answersOf('0.1.0');
  const { token } = answers.find(({ body }) => body.push_token)!;

  async function upgrade(change = '') {
    const path = copyOf('0.1.0');
    const database = new Sqlite(path);
    database.exec(change);
    database.close();
    const relay = await startPeer();
    const server = await startServer({
      env: { DATABASE_URL: path, PUSH_WEBHOOK_URL: relay.url },
      startAt: now,
    });
    return { server, user: clientOf(server.url, token), pushes: () => relay.calls.map(({ body }) => body) };
  }

  test('repeats no old drop, and pushes the next to the token that it had', async () => {
    const { server, user, pushes } = await upgrade('update notifications set pushed = 1');
    await server.services.outbox.sendAll(server.now());
    const { drops } = await user.get('/sync');
    expect(drops).toMatchObject([
      { price: 73, currency: 'EUR', state: 'current', pushed: true, to_raise: false },
    ]);
    expect(pushes()).toEqual([]);
    await user.post('/demo/drop', { alert_id: drops[0].alert_id });
    expect(pushes()).toMatchObject([{ token: 'sample-device-token', platform: 'ios' }]);
  });

  test('pushes a drop that a crash had left unrecorded, under the id that the relay may have seen', async () => {
    const [told] = answers.find((answer) => answer.token === token && answer.path === '/notifications')!.body
      .notifications;
    const { server, user, pushes } = await upgrade(`
      delete from notifications;
      update alerts set status = 'active', last_notified_price = null, drop_serial = drop_serial - 1,
        claim_id = '${told.id}', claimed_until = ${now + 30_000}
      where id = '${told.alert_id}'`);
    await server.services.outbox.sendDue();
    expect(pushes()).toMatchObject([
      { id: told.id, title: told.title, body: expect.stringMatching(/^Sample fare: €73/) },
    ]);
    expect(await user.get(`/alerts/${told.alert_id}`)).toMatchObject({
      status: 'triggered',
      last_notified_price: 73,
    });
  });
});
