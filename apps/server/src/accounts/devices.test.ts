import { MAX_DEVICES_PER_USER } from '@fpt/core/accounts';
import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { addDevice } from '../testing/devices';
import { offer } from '../testing/offers';
import { clientOf, startServer } from '../testing/server';
import { PUSH_TOKEN, refusal, saveAlert, startWatching, tablesOf } from '../testing/watch';

const GONE = refusal(410, 'account_deleted');

describe('a key', () => {
  it('signs another device in to the same alerts, is not stored, and is ended by the next', async () => {
    const { server, user, alert } = await startWatching();
    const signIn = (key: string) => clientOf(server.url).send('POST', '/auth/key', { key });
    const { key } = await user.post('/me/key');
    const { body } = await signIn(` ${key}\n`);
    expect(body.user_id).toBe(user.id);
    const other = clientOf(server.url, body.token);
    expect(await other.get('/alerts')).toMatchObject({ alerts: [{ id: alert.id }] });
    expect(await other.get('/me')).toMatchObject({ has_key: true, push_token: null });
    expect(JSON.stringify(await tablesOf(server))).not.toContain(key);

    await other.post('/me/key');
    for (const refused of [key, user.token, ''])
      expect(await signIn(refused)).toMatchObject(refusal(401, 'unauthorized'));
    expect(await user.get('/me')).toMatchObject({ push_token: PUSH_TOKEN });
  });

  it('is no token, and guessing at it counts against the limit on sign-ins', async () => {
    const server = await startServer({ env: { RATE_LIMIT_PER_MINUTE: '15' } });
    const { key } = await (await server.signUp()).post('/me/key');
    expect(await clientOf(server.url, key).send('GET', '/me')).toMatchObject({ status: 401 });
    const guess = async () => (await clientOf(server.url).send('POST', '/auth/key', { key: 'guess' })).status;
    expect([await guess(), await guess(), await guess()]).toEqual([401, 401, 429]);
  });

  it('takes the place of the device unseen for longest in a full account', async () => {
    const server = await startServer();
    const user = await server.signUp();
    server.advanceClock(HOUR_MS);
    const forgotten = await addDevice(server, user);
    server.advanceClock(HOUR_MS);
    await user.get('/sync');
    for (let count = 2; count <= MAX_DEVICES_PER_USER; count++) await addDevice(server, user);
    expect((await user.get('/me/devices')).devices).toHaveLength(MAX_DEVICES_PER_USER);
    expect(await forgotten.send('GET', '/me')).toMatchObject(GONE);
  });
});

describe('two devices', () => {
  it('share preferences, each changing only what it names', async () => {
    const { server, user } = await startWatching();
    const laptop = await addDevice(server, user, { device_name: ' Laptop ' });
    await Promise.all([
      user.patch('/me', { theme_id: 3 }),
      laptop.patch('/me', { currency: 'GBP', push_token: null }),
    ]);
    expect(await user.get('/me')).toMatchObject({ theme_id: 3, currency: 'GBP', push_token: PUSH_TOKEN });
    expect((await laptop.get('/me/devices')).devices).toMatchObject([
      { name: 'Laptop', is_current: true, gets_pushes: false },
      { name: null, is_current: false, gets_pushes: true },
    ]);
  });

  it('can remove each other, but not the last, and no stranger can', async () => {
    const { server, user, checkSelling, pushes } = await startWatching();
    const laptop = await addDevice(server, user);
    const [phonePath, laptopPath] = await Promise.all(
      [user, laptop].map(async (device) => `/me/devices/${(await device.get('/me')).device_id}`),
    );
    expect(await (await server.signUp()).send('DELETE', phonePath!)).toMatchObject(refusal(404, 'not_found'));
    expect(await laptop.send('DELETE', phonePath!)).toMatchObject({ status: 204 });
    expect(await user.send('GET', '/sync')).toMatchObject(GONE);
    expect(await laptop.send('DELETE', laptopPath!)).toMatchObject(refusal(400, 'invalid'));
    await checkSelling(offer(74));
    expect(pushes()).toEqual([]);
  });
});

it('deleting an account removes all that names it, stops its checks and tells its devices', async () => {
  const { server, user, alert, checkSelling } = await startWatching();
  const laptop = await addDevice(server, user, { device_name: 'Work laptop' });
  const { key } = await user.post('/me/key');
  const stranger = await server.signUp();
  const kept = await saveAlert(server, stranger, { dest_codes: ['MAD'] });
  await checkSelling(offer(74));

  expect(await user.send('DELETE', '/me')).toEqual({ status: 204 });
  const tables = await tablesOf(server);
  for (const trace of [user.id, alert.id, PUSH_TOKEN, 'Work laptop'])
    expect(JSON.stringify(tables)).not.toContain(trace);
  expect(tables).toMatchObject({ drops: [], deliveries: [], price_points: [] });
  for (const device of [user, laptop]) expect(await device.send('GET', '/alerts')).toMatchObject(GONE);
  expect(await clientOf(server.url).send('POST', '/auth/key', { key })).toMatchObject({ status: 401 });
  expect(await server.check()).toMatchObject({ checked: 1 });
  expect(await kept.read()).toMatchObject({ status: 'active' });
});
