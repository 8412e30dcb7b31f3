import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { clientOf, signUp } from '../../apps/server/src/testing/server';
import { createWorld, healthAt, sellingAt, UNDER_BUDGET } from './support/world';

test('logs hold no token, at their most talkative and when things go wrong', async () => {
  const keys = { FARE_PROVIDER_TOKEN: 'gw-secret', PUSH_WEBHOOK_TOKEN: 'relay-secret' };
  const world = await createWorld({ dests: ['BCN', 'MAD'], env: keys });
  const { token, pushToken } = world.users[0]!;
  const sell = sellingAt(() => UNDER_BUDGET);
  // Both peers answer with what they were sent.
  world.gateway.respond = (call, response) =>
    call.body.dests[0] === 'BCN' ? sell(call, response) : void response.end(call.headers.authorization);
  world.webhook.respond = (call, response) => void response.writeHead(500).end(JSON.stringify(call));

  const server = await world.serve({ LOG_LEVEL: 'debug' });
  await expect
    .poll(() => healthAt(server.url))
    .toMatchObject({ last_check: { failed: 1, pushes_failed: 1 } });
  const user = clientOf(server.url, token);
  const newcomer = await signUp(server.url);
  await newcomer.patch('/me', { push_token: 'new-push-token', push_platform: 'pager' });
  await clientOf(server.url, 'mistaken-token').get('/me');
  await clientOf(server.url).get(`/me?token=${token}`);
  await clientOf(server.url).get(`/nowhere?token=${token}`);

  new Sqlite(world.env.DATABASE_URL)
    .exec("create trigger broken before update on users begin select raise(fail, 'disk trouble'); end")
    .close();
  expect(await user.send('PATCH', '/me', { push_token: 'new-push-token' })).toMatchObject({ status: 500 });

  const { stdout, stderr } = await server.kill('SIGTERM');
  for (const event of ['The fare source failed', 'A push failed', 'disk trouble', '/auth/anonymous'])
    expect(stderr).toContain(event);
  const secrets = [token, pushToken, newcomer.token, 'new-push-token', 'mistaken-token'];
  for (const secret of [...secrets, ...Object.values(keys)]) expect(stdout + stderr).not.toContain(secret);
});
