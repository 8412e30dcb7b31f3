import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import { clientOf, signUp } from '../../apps/server/src/testing/server';
import { ONE_DATE, startExample, startRangeGateway } from './support/examples';
import { install, linesOf } from './support/processes';
import { alertTo, healthAt } from './support/world';

const TOKENS = { FARE_PROVIDER_TOKEN: 'gateway-key', PUSH_WEBHOOK_TOKEN: 'relay-key' };

test('provider test passes on a gateway written for 0.1.0, with its token, and makes no database', async () => {
  const gateway = await startRangeGateway(TOKENS);
  const site = install({ ...TOKENS, FARE_PROVIDER_URL: gateway.url });
  const { code, stdout } = await site.run(['provider', 'test']);
  expect(code).toBe(0);
  expect(stdout.match(/^ok /gm)).toHaveLength(9);
  expect(stdout).toContain('The gateway keeps to the contract');
  expect(existsSync(site.env.DATABASE_URL)).toBe(false);

  expect(await site.run(['provider', 'test'], { FARE_PROVIDER_TOKEN: 'wrong' })).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('BREACH GET /rates: it answered 401'),
    stderr: '11 breaches of the contract in docs/fare-gateway.md.\n',
  });
});

test('provider test says when there is no gateway to test', async () => {
  expect(await install().run(['provider', 'test'])).toEqual({
    code: 1,
    stdout: '',
    stderr: 'There is no fare gateway to test. Set FARE_PROVIDER_URL to its address.\n',
  });
});

test.for([
  { name: 'the example gateway', start: () => startExample('fare-gateway', TOKENS), shape: ONE_DATE },
  { name: 'a gateway written for 0.1.0', start: () => startRangeGateway(TOKENS), shape: {} },
])('a drop on $name reaches the example relay, which passes each id on once', async ({ start, shape }) => {
  const gateway = await start();
  const relay = await startExample('push-relay', TOKENS);
  const site = install({ ...TOKENS, ...shape, FARE_PROVIDER_URL: gateway.url, PUSH_WEBHOOK_URL: relay.url });
  const { url } = await site.serve();
  await expect.poll(() => healthAt(url)).toMatchObject({ demo: false, last_check: { checked: 0 } });
  const user = await signUp(url);
  await user.patch('/me', { push_token: 'device-token', push_platform: 'ios' });
  await user.post('/alerts', { ...alertTo('BCN'), max_price: 200, currency: 'GBP' });
  // The running server may send it before the command does.
  expect(await site.check()).toMatchObject({ failed: 0, pushes_failed: 0 });
  const drops = async () => (await user.get('/notifications')).notifications;
  await expect.poll(drops).toMatchObject([{ pushed: true }]);

  const [{ id, title, body, alert_id, offer_id }] = await drops();
  const data = { alert_id, offer_id };
  expect(await user.get(`/offers/${offer_id}`)).toMatchObject({ seller: 'Sample fare, not for sale' });

  const send = async (key: string, pushId: string) => {
    const push = { id: pushId, token: 'device-token', platform: 'android', title, body, data };
    return (await clientOf(relay.url, key).send('POST', '/', push)).status;
  };
  expect(await send('relay-key', id)).toBe(204);
  expect(await send('wrong', 'refused')).toBe(401);
  expect(await send('relay-key', 'another')).toBe(204);

  const passedOn = () =>
    linesOf(relay.output.stdout)
      .slice(1)
      .map((line) => JSON.parse(line));
  await expect.poll(passedOn).toMatchObject([
    { id, message: { aps: { alert: { title, body } }, body: data } },
    {
      id: 'another',
      message: {
        notification: { title, body },
        android: { notification: { channel_id: 'price-drops' } },
        data: { title, message: body, body: JSON.stringify(data), channelId: 'price-drops' },
      },
    },
  ]);
});
