import { expect, test } from 'vitest';
import { silence } from '../../apps/server/src/testing/peer';
import { clientOf } from '../../apps/server/src/testing/server';
import { alertTo, createGate, createWorld, DESTS, healthAt } from './support/world';

const refusesCalls = (url: string) =>
  healthAt(url).then(
    () => false,
    () => true,
  );

test.for(['SIGTERM', 'SIGINT'] as const)('%s lets the sends under way finish', async (signal) => {
  const world = await createWorld({ dests: DESTS.slice(0, 3) });
  const gate = createGate();
  world.dropFares();
  world.webhook.respond = gate.before(() => ({}));
  const server = await world.serve();
  await expect.poll(world.pushes).toHaveLength(3);

  const ended = server.kill(signal);
  await expect.poll(() => refusesCalls(server.url)).toBe(true);
  // A launcher such as npm sends it a second time.
  void server.kill(signal);
  gate.open();
  expect(await ended).toMatchObject({ code: 0 });

  expect(await world.check()).toMatchObject({ checked: 3, pushes_sent: 0 });
  expect(world.pushes()).toHaveLength(3);
  expect(await world.notificationsAt((await world.serve()).url)).toHaveLength(3);
});

test('a check that is stopped says so, and is not recorded as a cycle', async () => {
  const world = await createWorld({ env: { FARE_PROVIDER_TIMEOUT_MS: '600000' } });
  world.gateway.respond = silence;
  const check = world.start(['check']);
  await expect.poll(() => world.gateway.calls).toHaveLength(1);
  // The only line: the call that the stop cut off is not logged as a failure of the source.
  expect(await check.kill('SIGTERM')).toMatchObject({
    code: 1,
    stderr: 'The cycle was stopped before its end.\n',
  });

  world.dropFares();
  await world.serve();
  await expect.poll(world.pushes).toHaveLength(1);
});

test('a restart does not repeat a cycle that has ended', async () => {
  const world = await createWorld();
  const first = await world.serve();
  await expect.poll(() => healthAt(first.url)).toMatchObject({ last_check: { checked: 1 } });
  const health = await healthAt(first.url);
  await first.kill('SIGKILL');

  const second = await world.serve();
  // A cycle at the start would have asked before this alert's first fetch does.
  await clientOf(second.url, world.users[0]!.token).post('/alerts', alertTo('MAD'));
  await expect.poll(() => world.gateway.calls.map(({ body }) => body.dests)).toEqual([['BCN'], ['MAD']]);
  expect(await healthAt(second.url)).toEqual(health);
});
