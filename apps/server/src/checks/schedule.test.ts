import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { readState } from '../db/serverState';
import { offer } from '../testing/offers';
import { selling } from '../testing/peer';
import { clientOf, type TestServer } from '../testing/server';
import { holdFirstCall, startWatching } from '../testing/watch';
import { runSchedule } from './schedule';

const PATIENTLY = { timeout: 20_000 };

const schedule = ({ services }: TestServer) => services.inBackground(() => runSchedule(services));
const lastCheckOf = async ({ url }: TestServer) => (await clientOf(url).get('/health')).last_check_at;

it('runs a cycle at the first start, and again after each interval', async () => {
  const env = { CHECK_INTERVAL_MINUTES: '0.001' };
  const { server, gateway, pushes } = await startWatching([offer(74)], {}, { env });
  schedule(server);
  await expect.poll(pushes, PATIENTLY).toHaveLength(1);
  gateway.respond = selling(offer(60));
  await expect.poll(pushes, PATIENTLY).toHaveLength(2);
});

describe('after a restart', () => {
  async function restartLater(ms: number) {
    const scene = await startWatching();
    await scene.server.check();
    const lastCheck = await lastCheckOf(scene.server);
    await scene.server.close();
    scene.gateway.respond = selling(offer(74));
    const server = await scene.startAnother();
    server.advanceClock(ms);
    schedule(server);
    return { ...scene, server, lastCheck };
  }

  it('waits out the rest of the interval, then runs', async () => {
    const { server, lastCheck, pushes } = await restartLater(120 * MINUTE_MS - 1500);
    await expect.poll(pushes, PATIENTLY).toHaveLength(1);
    const [{ last_checked_at }] = await server.services.db.selectFrom('alerts').selectAll().execute();
    expect(last_checked_at! - Date.parse(lastCheck)).toBeGreaterThanOrEqual(120 * MINUTE_MS);
  });

  it.each([
    ['cycles were missed', 3 * DAY_MS],
    ['the clock was set back', -DAY_MS],
  ])('runs one cycle at once when %s', async (_name, ms) => {
    const { server, lastCheck, searches } = await restartLater(ms);
    await expect.poll(() => lastCheckOf(server), PATIENTLY).not.toBe(lastCheck);
    await server.close();
    // The first price, the cycle before the restart, and this one.
    expect(searches()).toHaveLength(3);
  });

  it('runs again a cycle that the stop cut short', async () => {
    const { server, gateway, pushes, startAnother } = await startWatching();
    const call = holdFirstCall(selling(offer(74)));
    gateway.respond = call.respond;
    schedule(server);
    await call.arrived;
    await server.close();
    const next = await startAnother();
    expect(await readState(next.services.db, 'last_cycle')).toBeUndefined();
    schedule(next);
    await expect.poll(pushes, PATIENTLY).toHaveLength(1);
  });
});
