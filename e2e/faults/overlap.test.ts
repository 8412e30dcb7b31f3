import { expect, test } from 'vitest';
import { install } from './support/processes';
import { createGate, createWorld, DESTS, healthAt, sellingAt, UNDER_BUDGET } from './support/world';

test('two check commands and a server at once send one push a drop', async () => {
  const world = await createWorld({
    dests: DESTS.slice(0, 20),
    travellers: 5,
    env: { FARE_PROVIDER_TIMEOUT_MS: '100000' },
  });
  const gate = createGate();
  world.gateway.respond = gate.before(sellingAt(() => UNDER_BUDGET));

  const checks = ['first', 'second'].map((name) => world.check({ FARE_PROVIDER_TOKEN: name }));
  const server = await world.serve({ FARE_PROVIDER_TOKEN: 'server' });
  // All three learn of the drops in the same instant.
  const askers = () => new Set(world.gateway.calls.map(({ headers }) => headers.authorization));
  await expect.poll(() => askers().size).toBe(3);
  gate.open();

  for (const report of await Promise.all(checks))
    expect(report).toMatchObject({ checked: 100, failed: 0, pushes_failed: 0 });
  await expect.poll(() => world.notificationsAt(server.url)).toHaveLength(100);
  await server.kill('SIGTERM');
  expect(world.pushedAlertIds()).toEqual(world.alertIds.toSorted());
});

test('commands that start together on a new database all run', async () => {
  const site = install();
  const [server, ...reports] = await Promise.all([site.serve(), site.check(), site.check(), site.check()]);
  expect(reports).toMatchObject([{ checked: 0 }, { checked: 0 }, { checked: 0 }]);
  expect(await healthAt(server.url)).toMatchObject({ status: 'ok' });
});
