import { MINUTE_MS } from '@fpt/core/dates';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf, startServer, type TestServer } from '../testing/server';
import { refusal } from '../testing/watch';

function lockFromElsewhere({ services }: TestServer) {
  const other = new Sqlite(services.settings.DATABASE_URL);
  onTestFinished(() => void other.close());
  other.exec('begin immediate');
  return () => other.exec('rollback');
}

it('answers reads, and refuses writes, while another process holds the write lock', async () => {
  const server = await startServer();
  const user = await server.signUp();
  const unlock = lockFromElsewhere(server);
  const answered: string[] = [];
  const write = user.send('PATCH', '/me', { theme_id: 2 }).finally(() => answered.push('write'));
  await user.get('/me');
  expect(await user.send('GET', '/alerts').finally(() => answered.push('read'))).toMatchObject({
    status: 200,
  });
  expect(await write).toMatchObject(refusal(503, 'storage_unavailable'));
  expect(answered).toEqual(['read', 'write']);
  expect(await user.get('/health')).toMatchObject({ status: 'failing', storage: 'locked' });

  unlock();
  expect(await user.patch('/me', { theme_id: 3 })).toMatchObject({ theme_id: 3 });
  expect(await user.get('/health')).toMatchObject({ status: 'ok', storage: 'ok' });
});

it("lets the server's own writes outwait a lock that requests give up on", async () => {
  const server = await startServer();
  const unlock = lockFromElsewhere(server);
  const { db } = server.services;
  const background = db
    .transaction()
    .execute((trx) => trx.insertInto('server_state').values({ name: 'a', value: '1' }).execute());
  expect(await clientOf(server.url).send('POST', '/auth/anonymous')).toMatchObject({ status: 503 });
  unlock();
  await background;
  expect(await db.selectFrom('server_state').select('value').where('name', '=', 'a').execute()).toEqual([
    { value: '1' },
  ]);
});

it('reports a full disk until a write has succeeded a minute later', async () => {
  const server = await startServer();
  const user = await server.signUp();
  const { db } = server.services;
  await sql`pragma max_page_count = 1`.execute(db);
  const large = { name: 'large', value: 'x'.repeat(1_000_000) };
  await expect(
    db.transaction().execute((trx) => trx.insertInto('server_state').values(large).execute()),
  ).rejects.toMatchObject({ fault: 'full' });

  await user.patch('/me', { theme_id: 2 });
  server.advanceClock(MINUTE_MS);
  expect(await user.get('/health')).toMatchObject({ status: 'failing', storage: 'full' });
  await sql`pragma max_page_count = 1000000`.execute(db);
  await user.patch('/me', { theme_id: 3 });
  expect(await user.get('/health')).toMatchObject({ status: 'ok', storage: 'ok' });
});
