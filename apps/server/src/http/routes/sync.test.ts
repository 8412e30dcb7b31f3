import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { HOUR_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { dropsOf } from '../../testing/devices';
import { offer } from '../../testing/offers';
import { startWatching } from '../../testing/watch';

async function startPolling() {
  const scene = await startWatching();
  const authorization = `Bearer ${scene.user.token}`;
  let etag = '';
  async function poll() {
    const reply = await fetch(`${scene.server.url}/sync`, {
      headers: { authorization, 'if-none-match': etag },
    });
    etag = reply.headers.get('etag')!;
    return reply.status;
  }
  /** The whole reply to a poll, as it crosses the network. */
  function rawPoll() {
    const socket = connect(Number(new URL(scene.server.url).port), '127.0.0.1');
    const headers = [
      `authorization: ${authorization}`,
      `if-none-match: ${etag}`,
      'host: x',
      'connection: close',
    ];
    socket.write(`GET /sync HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
    return text(socket);
  }
  await poll();
  return { ...scene, poll, rawPoll };
}

it('gives in one reply what the separate routes give', async () => {
  const { user, checkSelling } = await startPolling();
  await checkSelling(offer(74));
  expect(await user.get('/sync')).toEqual({
    user: await user.get('/me'),
    server: {
      demo: false,
      push: 'webhook',
      web_push_key: null,
      check_interval_minutes: 120,
      has_quota: false,
    },
    alerts: (await user.get('/alerts')).alerts,
    drops: await dropsOf(user),
  });
});

it('answers 304 until something has changed, however much time passes', async () => {
  const { server, user, alert, poll, checkSelling } = await startPolling();
  server.advanceClock(5 * HOUR_MS);
  await (await server.signUp()).patch('/me', { theme_id: 2 });
  expect(await poll()).toBe(304);
  for (const change of [
    () => user.patch('/me', { theme_id: 2 }),
    () => checkSelling(offer(74)),
    () => alert.edit({ status: 'paused' }),
    () => user.send('DELETE', alert.path),
  ]) {
    await change();
    expect([await poll(), await poll()]).toEqual([200, 304]);
  }
});

it('keeps a 304 under 400 bytes, and out of shared caches', async () => {
  const reply = await (await startPolling()).rawPoll();
  expect(reply).toMatch(/^HTTP\/1.1 304.*cache-control: private/is);
  expect(reply.length).toBeLessThan(400);
});

it('leaves out old drops, but never one still to be raised', async () => {
  const { server, user, checkSelling } = await startPolling();
  await user.patch('/me', { push_token: null });
  await checkSelling(offer(74));
  const { db } = server.services;
  const { seq, ...drop } = await db.selectFrom('drops').selectAll().executeTakeFirstOrThrow();
  const later = Array.from({ length: 150 }, (_, index) => ({
    ...drop,
    id: `later-${seq + index}`,
    alert_seq: null,
  }));
  await db.insertInto('drops').values(later).execute();
  const { drops } = await user.get('/sync');
  expect([drops.length, drops[0].id, drops[100]]).toMatchObject([
    101,
    'later-150',
    { id: drop.id, to_raise: true },
  ]);
});
