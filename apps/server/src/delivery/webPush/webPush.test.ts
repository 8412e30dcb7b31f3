import dns from 'node:dns';
import { HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { generateVAPIDKeys } from 'web-push';
import { parseSettings } from '../../settings';
import { dropsOf } from '../../testing/devices';
import { offer } from '../../testing/offers';
import { startPushService } from '../../testing/pushService';
import { clientOf, startServer } from '../../testing/server';
import { refusal, startWatching } from '../../testing/watch';
import { isPublicAddress, judgeEndpoint } from './endpoints';
import { createSigner } from './keys';

async function startSubscribed(env = {}) {
  const service = await startPushService();
  const scene = await startWatching([offer(90)], {}, { env: { ...service.env, ...env } });
  await scene.user.patch('/me', { push_token: null, push_subscription: service.subscription });
  return { ...scene, service };
}

const keyOf = async ({ url }: { url: string }) => (await clientOf(url).get('/health')).web_push_key;

describe('a drop', () => {
  it("reaches the push service once: encrypted, signed with the server's key and living a day", async () => {
    const { server, user, alert, service, checkSelling } = await startSubscribed();
    await fetch(`${server.url}/me`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${user.token}`, origin: 'https://fares.example' },
      body: JSON.stringify({ push_subscription: { ...service.subscription, expirationTime: null } }),
    });
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 1, drops_listed: 0 });
    await checkSelling(offer(74));

    const [{ id, title, body, offer_id, pushed }] = await dropsOf(user);
    expect(pushed).toBe(true);
    expect(service.received).toMatchObject([
      {
        headers: { ttl: '86400', urgency: 'high', topic: alert.id.replaceAll('-', '') },
        vapid: {
          key: await keyOf(server),
          claims: { aud: `http://127.0.0.1:${service.port}`, sub: service.env.WEB_PUSH_CONTACT },
        },
      },
    ]);
    expect(service.notifications()).toEqual([
      {
        title,
        body,
        tag: id,
        navigate: `https://fares.example/app/flight/${offer_id}?alert=${alert.id}`,
        data: { id, title, body, offer_id, alert_id: alert.id, price: 74, currency: 'EUR' },
      },
    ]);
  });

  it.each([404, 410])('answered %i ends the subscription, and is left to the list', async (status) => {
    const { user, service, checkSelling } = await startSubscribed();
    service.status = status;
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 0, drops_listed: 1 });
    expect(await user.get('/me')).toMatchObject({ push_subscription: null });
    expect(await dropsOf(user)).toMatchObject([{ to_raise: true }]);
  });

  it.each([302, 307, 403, 429, 500])('answered %i goes nowhere else, and is tried again', async (status) => {
    const { service, checkSelling } = await startSubscribed();
    service.status = status;
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_failed: 1 });
    service.status = 201;
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 1 });
    expect(service.received.map(({ path }) => path)).toEqual(['/browser-1', '/browser-1']);
  });

  it('is only listed while Web Push is off', async () => {
    const { server, service, checkSelling } = await startSubscribed({ WEB_PUSH_CONTACT: '' });
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_sent: 0, drops_listed: 1 });
    expect([await keyOf(server), service.connections]).toEqual([null, 0]);
  });

  it('goes to the account that subscribed last in that browser', async () => {
    const { server, service, checkSelling } = await startSubscribed();
    await (await server.signUp()).patch('/me', { push_subscription: service.subscription });
    await checkSelling(offer(74));
    expect(service.received).toEqual([]);
  });
});

it('keeps its key across restarts, and makes another for another database', async () => {
  const { server, service, startAnother } = await startSubscribed();
  const key = await keyOf(server);
  expect(Buffer.from(key, 'base64url')).toHaveLength(65);
  expect(await keyOf(await startAnother())).toBe(key);
  expect(await keyOf(await startServer({ env: service.env }))).not.toBe(key);
});

it('signs for each push service apart, and anew every hour', () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const signFor = createSigner('mailto:operator@fares.example', generateVAPIDKeys());
  const first = signFor('https://push.example/1');
  expect(signFor('https://push.example/2')).toEqual(first);
  expect(signFor('https://other.example/1')).not.toEqual(first);
  vi.setSystemTime(Date.now() + HOUR_MS + 1);
  expect(signFor('https://push.example/1')).not.toEqual(first);
});

it('sends a test by the same way, and says when it failed', async () => {
  const { user, service } = await startSubscribed();
  const { status, message } = await user.post('/notifications/test');
  expect(status).toBe('pushed');
  expect(service.notifications()).toMatchObject([{ title: 'Test notification', data: message }]);
  service.status = 410;
  expect(await user.post('/notifications/test')).toMatchObject({ status: 'failed' });
  expect(await user.post('/notifications/test')).toMatchObject({ status: 'listed' });
  expect(await dropsOf(user)).toEqual([]);
});

describe('the guard', () => {
  /** Every name is unknown, or leads to loopback. No resolver is asked. */
  function fakeNames() {
    const names = { areKnown: false };
    const lookup = vi
      .spyOn(dns, 'lookup')
      .mockImplementation(((_name: string, _options: object, done: any) =>
        names.areKnown
          ? done(null, [{ address: '127.0.0.1', family: 4 }])
          : done(new Error('unknown'))) as any);
    onTestFinished(() => lookup.mockRestore());
    return names;
  }

  it('refuses every spelling of a loopback service that is not trusted', async () => {
    const { user, service } = await startSubscribed({ WEB_PUSH_TRUSTED_HOSTS: '' });
    fakeNames().areKnown = true;
    const hosts = [
      '127.0.0.1',
      '127.1',
      '2130706433',
      '0x7f.0.0.1',
      '[::ffff:127.0.0.1]',
      'localhost',
      'push.test',
    ];
    for (const endpoint of [
      service.subscription.endpoint,
      ...hosts.map((host) => `https://${host}:${service.port}/`),
    ]) {
      const reply = await user.send('PATCH', '/me', {
        theme_id: 2,
        push_subscription: { ...service.subscription, endpoint },
      });
      expect(reply, endpoint).toMatchObject(refusal(400, 'invalid', 'push_subscription'));
    }
    expect(await user.get('/me')).toMatchObject({ theme_id: 1, push_subscription: null });
  });

  it('does not connect when a name has come to lead to loopback', async () => {
    const { user, service, checkSelling } = await startSubscribed();
    const names = fakeNames();
    const push_subscription = { ...service.subscription, endpoint: `https://push.test:${service.port}/` };
    expect(await user.patch('/me', { push_subscription })).toMatchObject({ push_subscription });
    names.areKnown = true;
    expect(await checkSelling(offer(74))).toMatchObject({ pushes_failed: 1 });
    expect(service.connections).toBe(0);
  });

  it('does not connect to a host that is trusted no longer', async () => {
    const { server, user, service } = await startSubscribed();
    const { DATABASE_URL, FARE_PROVIDER_URL } = server.services.settings;
    const env = { ...service.env, WEB_PUSH_TRUSTED_HOSTS: '', LOG_LEVEL: 'silent' };
    const { url } = await startServer({
      env: { ...env, DATABASE_URL, FARE_PROVIDER_URL: FARE_PROVIDER_URL! },
    });
    expect(await clientOf(url, user.token).post('/notifications/test')).toMatchObject({ status: 'failed' });
    expect(service.connections).toBe(0);
  });

  it('refuses keys that nothing could be encrypted for', async () => {
    const { user, service } = await startSubscribed();
    const { endpoint, keys } = service.subscription;
    const offCurve = Buffer.alloc(65, 4).toString('base64url');
    for (const change of [
      { p256dh: offCurve },
      { p256dh: 'AAAA' },
      { auth: 'AAAA' },
      { auth: 'not base64' },
    ]) {
      const reply = await user.send('PATCH', '/me', {
        push_subscription: { endpoint, keys: { ...keys, ...change } },
      });
      expect(reply).toMatchObject(refusal(400, 'invalid', 'push_subscription'));
    }
  });

  it.each([
    ['https://push.example.com/a', 'public'],
    ['https://own.example/a', 'trusted'],
    ['http://own.example:443/a', 'trusted'],
    ['http://own.example/a', 'refused'],
    ['https://user:secret@push.example.com/', 'refused'],
    ['https://printer/', 'refused'],
    ['https://printer.local./', 'refused'],
    ['https://[::1]/', 'refused'],
    ['file:///push', 'refused'],
    ['push.example.com', 'refused'],
  ])('reads the text %s as %s', (endpoint, verdict) => {
    expect(judgeEndpoint(endpoint, ['own.example:443'])).toBe(verdict);
  });

  it('tells public addresses from the ranges that are not', () => {
    const ipv4 = [
      '0.0.0.0',
      '10.0.0.0',
      '100.64.0.0',
      '169.254.0.0',
      '172.16.0.0',
      '192.168.0.0',
      '224.0.0.0',
    ];
    const ipv6 = [
      '::',
      '::a00:0',
      '::ffff:10.0.0.0',
      '64:ff9b::a00:0',
      '2002:a00::',
      'fc00::',
      'fe80::',
      'fec0::',
    ];
    expect([...ipv4, ...ipv6, '172.32.0.0', '2a00::'].filter(isPublicAddress)).toEqual([
      '172.32.0.0',
      '2a00::',
    ]);
  });
});

it.each([
  ['WEB_PUSH_CONTACT', 'operator@fares.example'],
  ['WEB_PUSH_CONTACT', 'mailto:operator@localhost'],
  ['WEB_PUSH_CONTACT', 'http://fares.example'],
  ['WEB_PUSH_TRUSTED_HOSTS', 'push.example'],
  ['WEB_PUSH_TRUSTED_HOSTS', 'https://push.example:443'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({ [name]: value })).toThrow(name);
});
