import { expect, test } from 'vitest';
import { status } from '../../apps/server/src/testing/peer';
import { install } from './support/processes';
import {
  createGate,
  createWorld,
  DESTS,
  healthAt,
  OVER_BUDGET,
  sellingAt,
  UNDER_BUDGET,
} from './support/world';

test('two check commands and a server at once send one push a drop, whether it is waiting or new', async () => {
  const dests = DESTS.slice(0, 40);
  const world = await createWorld({ dests, travellers: 10 });
  world.gateway.respond = sellingAt((dest) => (dests.indexOf(dest) % 2 ? UNDER_BUDGET : OVER_BUDGET));
  world.webhook.respond = status(503);
  await world.check();
  expect(new Set(world.pushedAlertIds()).size).toBe(200);

  world.webhook.calls.length = 0;
  const gate = createGate();
  world.webhook.respond = gate.before(status(200));
  world.dropFares();
  const checks = [world.check(), world.check()];
  const server = await world.serve();
  // One process sends 100 at a time, so another has joined in.
  await expect.poll(() => world.pushes().length).toBeGreaterThan(100);
  gate.open();

  for (const report of await Promise.all(checks))
    expect(report).toMatchObject({ failed: 0, pushes_failed: 0 });
  await expect.poll(() => healthAt(server.url)).toMatchObject({ pushes_waiting: 0 });
  await server.kill('SIGTERM');
  expect(world.pushedAlertIds()).toEqual(world.alertIds.toSorted());
});

test('commands that start together on a new database all run', async () => {
  const site = install();
  const [server, ...reports] = await Promise.all([site.serve(), site.check(), site.check(), site.check()]);
  expect(reports).toMatchObject([{ checked: 0 }, { checked: 0 }, { checked: 0 }]);
  expect(await healthAt(server.url)).toMatchObject({ status: 'ok' });
});
