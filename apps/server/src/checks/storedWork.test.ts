import { HOUR_MS, MINUTE_MS } from '@fpt/core/dates';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { fareOn, july, ONE_DATE, sellingFares } from '../testing/market';
import type { Responder } from '../testing/peer';
import { clientOf } from '../testing/server';
import { grantPremium, holdFirstCall, saveAlert, startWithPeers, tablesOf } from '../testing/watch';
import { runCycle } from './cycle';
import { claimPlanning, joinCycle } from './cycleRow';
import { claimJobs } from './jobs';
import { LEASE_MS } from './leases';
import { planCycle } from './plan';
import { backoffMs } from './schedule';
import { createStep } from './step';

const DESTS = [
  'BCN',
  'MAD',
  'LIS',
  'FCO',
  'ATH',
  'VIE',
  'PRG',
  'OSL',
  'CPH',
  'DUB',
  'AMS',
  'CDG',
  'ZRH',
  'WAW',
  'BUD',
  'HEL',
];
const sellingAt = (price: number) => sellingFares(DESTS.map((to) => fareOn(2, price, { to })));

/** An alert at 90 to each of `dests`, all of which the gateway now sells at 74, one call at a time. */
async function startWithDrops(dests = DESTS, env = {}) {
  const scene = await startWithPeers(sellingAt(90), { env: { FARE_PROVIDER_CONCURRENCY: '1', ...env } });
  await grantPremium(scene.server, scene.user);
  const alerts = [];
  for (const dest of dests)
    alerts.push(await saveAlert(scene.server, scene.user, { dest_codes: [dest], depart_to: july(10) }));
  scene.server.advanceClock(1000);
  scene.gateway.calls.length = 0;
  scene.gateway.respond = sellingAt(74);
  return { ...scene, alerts };
}
type Scene = Awaited<ReturnType<typeof startWithDrops>>;

/** Stops the server while the gateway holds the call after the `answered` first ones. */
async function stopAfter({ server, gateway }: Scene, answered: number) {
  const sell = gateway.respond;
  gateway.respond = (call, response) =>
    gateway.calls.length > answered ? server.services.stop() : sell(call, response);
  await runCycle(server.services);
  await server.close();
  gateway.respond = sell;
}

/** A cycle that is planned, with no call made yet. */
async function planOnly({ server: { services, now } }: Scene) {
  const holder = await joinCycle(services.db, 2 * HOUR_MS, now());
  await claimPlanning(services.db, holder, now());
  await planCycle(services, holder);
  return holder;
}

it('a step, called alone, checks one job', async () => {
  const scene = await startWithDrops(['BCN', 'MAD']);
  const step = createStep(scene.server.services, await planOnly(scene));
  expect(await step()).toMatchObject({ checked: 1, provider_calls: 1 });
  expect((await scene.user.get('/notifications')).notifications).toHaveLength(1);
  expect([await step(), await step()]).toMatchObject([{ checked: 1 }, null]);
});

describe('a cycle that was cut short', () => {
  it.each([
    ['between alerts', DESTS, {}, 16],
    ["among one alert's dates", ['BCN'], ONE_DATE, 10],
  ])('%s resumes, and pays again only for the call that was under way', async (_name, dests, env, calls) => {
    const scene = await startWithDrops(dests, env);
    await stopAfter(scene, 6);
    const next = await scene.startAnother();
    expect(await next.check()).toMatchObject({ provider_calls: calls - 6, failed: 0 });
    expect(scene.searches()).toHaveLength(calls + 1);
    expect(scene.pushes()).toHaveLength(dests.length);
    expect((await clientOf(next.url).get('/health')).last_check).toMatchObject({ checked: dests.length });
    expect(await tablesOf(next)).toMatchObject({ check_cycles: [], check_jobs: [], check_calls: [] });
  });

  it('does not notify on an answer that has lain for an hour, and asks for it again next time', async () => {
    const scene = await startWithDrops(['BCN'], ONE_DATE);
    await stopAfter(scene, 9);
    const next = await scene.startAnother();
    next.advanceClock(HOUR_MS);
    expect(await next.check()).toMatchObject({ provider_calls: 1, pushes_sent: 0 });
    expect(await next.check()).toMatchObject({ pushes_sent: 1 });
  });

  it('is planned anew once a whole interval has gone by', async () => {
    const scene = await startWithDrops();
    await stopAfter(scene, 6);
    const next = await scene.startAnother();
    next.advanceClock(3 * HOUR_MS);
    expect(await next.check()).toMatchObject({ checked: 16, provider_calls: 16 });
  });
});

describe('two servers', () => {
  it('share the calls of one cycle', async () => {
    const { server, gateway, startAnother, searches, pushes } = await startWithDrops();
    const other = await startAnother();
    const held = holdFirstCall(sellingAt(74));
    gateway.respond = held.respond;
    const first = server.check();
    await held.arrived;
    const second = other.check();
    await expect.poll(() => searches().length).toBeGreaterThan(1);
    held.release();
    const calls = (await Promise.all([first, second])).map(({ provider_calls }) => provider_calls);
    expect(Math.min(...calls)).toBeGreaterThan(0);
    expect(
      searches()
        .map(({ dests }) => dests[0])
        .sort(),
    ).toEqual(DESTS.toSorted());
    expect(pushes()).toHaveLength(16);
  });

  it.each([
    ['has run out', LEASE_MS + 1],
    ['was given by a clock that ran ahead', -HOUR_MS],
  ])("take over a dead one's jobs when its lease %s", async (_name, laterMs) => {
    const scene = await startWithDrops(['BCN', 'MAD']);
    const { db } = scene.server.services;
    const dead = await planOnly(scene);
    const now = scene.server.now();
    await claimJobs(db, dead, 2, now);
    const alive = { ...dead, id: 'alive' };
    expect(await claimJobs(db, alive, 2, now + LEASE_MS - 1)).toEqual([]);
    expect(await claimJobs(db, alive, 2, now + laterMs)).toHaveLength(2);
  });

  it('plan again what a dead one left half planned', async () => {
    const scene = await startWithDrops(['BCN', 'MAD']);
    await planOnly(scene);
    await scene.server.services.db.updateTable('check_cycles').set({ is_planned: 0 }).execute();
    scene.server.advanceClock(LEASE_MS + 1);
    expect(await scene.server.check()).toMatchObject({ checked: 2, provider_calls: 2 });
  });
});

it('no call is made for an alert that was paused, deleted or given another trip after the planning', async () => {
  const scene = await startWithDrops(DESTS.slice(0, 4));
  const { server, user, gateway, alerts, searches } = scene;
  await planOnly(scene);
  await alerts[0].edit({ status: 'paused' });
  await user.send('DELETE', alerts[1].path);
  await alerts[2].edit({ stops: 'direct' });
  await server.services.settled();
  gateway.calls.length = 0;
  await server.check();
  expect(searches()).toMatchObject([{ dests: [DESTS[3]] }]);
});

it("a trip's first price is cancelled when the trip is replaced", async () => {
  const { server, user, gateway, searches } = await startWithDrops([], ONE_DATE);
  const held = holdFirstCall(sellingAt(90));
  gateway.respond = held.respond;
  const { id } = await user.post('/alerts', {
    origin_codes: ['LHR'],
    dest_codes: ['MAD'],
    depart_from: july(1),
    depart_to: july(10),
    max_price: 80,
    currency: 'EUR',
  });
  await held.arrived;
  await user.patch(`/alerts/${id}`, { dest_codes: ['BCN'], depart_to: july(2) });
  await server.services.settled();
  expect(searches().map(({ dests }) => dests[0])).toEqual(['MAD', 'BCN', 'BCN']);
});

describe('on a full disk', () => {
  it('a cycle stops paying for calls, and goes on from there when there is room', async () => {
    const { server, gateway, searches, pushes } = await startWithDrops(['BCN'], ONE_DATE);
    const { db } = server.services;
    const hugeLink = `https://seller.example/${'x'.repeat(1500)}`;
    const sell: Responder = async (call, response) => {
      const { offers } = (await sellingFares(
        [1, 2, 3, 4, 5].map((rank) => fareOn(Number(call.body.depart_from.slice(-2)), 70 + rank)),
      )(call, response)) as any;
      return { offers: offers.map((offer: object) => ({ ...offer, booking_url: hugeLink })) };
    };
    gateway.respond = async (call, response) => {
      await sql`pragma max_page_count = 1`.execute(db);
      return sell(call, response);
    };
    await expect(server.check()).rejects.toMatchObject({ fault: 'full' });
    const paid = searches().length;
    expect(paid).toBeLessThan(6);

    gateway.respond = sell;
    await sql`pragma max_page_count = 1000000`.execute(db);
    await server.check();
    expect(searches().length).toBeLessThanOrEqual(11);
    expect(pushes()).toHaveLength(1);
  });

  it('the schedule waits twice as long after each failure, up to two hours', () => {
    expect([1, 2, 3, 7, 8, 2000].map((failures) => backoffMs(failures) / MINUTE_MS)).toEqual([
      1, 2, 4, 64, 120, 120,
    ]);
  });
});
