import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { fareOn, july, ONE_DATE, sellingFares, type MarketFare } from '../testing/market';
import { status } from '../testing/peer';
import { grantPremium, saveAlert, startWithPeers } from '../testing/watch';
import { nextCycleAt } from './schedule';

const MIDNIGHT = Date.parse('2027-03-10T00:00Z');
const TEN_DAYS = { depart_to: july(10) };
/** Over the budget of 80 on each of ten days: just over on the 3rd, and far over on most. */
const FARES = [200, 200, 85, 200, 100, 200, 200, 200, 200, 200].map((price, index) =>
  fareOn(index + 1, price),
);

/** A one-date source on which `callsPerCycle` calls come due every two hours. The clock starts a minute before 2:00. */
async function startRationed(callsPerCycle: number, fares = FARES) {
  const env = { ...ONE_DATE, FARE_PROVIDER_CALLS_PER_DAY: String(Math.ceil((12 * callsPerCycle) / 0.9)) };
  const scene = await startWithPeers(sellingFares(fares), { env, startAt: MIDNIGHT - 60_000 });
  const { server, gateway, searches } = scene;

  /** Runs the next cycle, and gives the calls that it made. */
  async function nextCycle(selling?: MarketFare[]) {
    if (selling) gateway.respond = sellingFares(selling);
    gateway.calls.length = 0;
    server.advanceClock(2 * HOUR_MS);
    await server.check();
    return searches();
  }
  async function cycles(count: number) {
    const calls = [];
    for (let cycle = 0; cycle < count; cycle++) calls.push(...(await nextCycle()));
    return calls;
  }
  return { ...scene, nextCycle, cycles };
}

/** The same with one alert, all of whose dates its first price saw. */
async function startWithAlert(callsPerCycle: number, changes = {}) {
  const scene = await startRationed(callsPerCycle);
  const alert = await saveAlert(scene.server, scene.user, { ...TEN_DAYS, ...changes });
  for (let cycle = 0; (await alert.read()).freshness.dates_seen < 10 && cycle < 10; cycle++)
    await scene.nextCycle();
  return { ...scene, alert };
}

const withPrice = (day: number, price: number) => FARES.with(day - 1, fareOn(day, price));
const daysOf = (calls: { depart_from: string }[]) =>
  calls.map(({ depart_from }) => Number(depart_from.slice(-2)));
const timesAsked = (calls: { depart_from: string }[], day: number) =>
  daysOf(calls).filter((asked) => asked === day).length;

describe('a cycle', () => {
  it('spends what has come due, and what earlier cycles of the day left', async () => {
    const { server, user, nextCycle } = await startRationed(3);
    await saveAlert(server, user);
    expect(await nextCycle()).toHaveLength(3);
    expect(await server.check()).toMatchObject({ provider_calls: 0, failed: 0 });
    server.advanceClock(4 * HOUR_MS);
    expect(await nextCycle()).toHaveLength(9);
  });

  it('asks for each date once when there are calls to spare', async () => {
    const { server, user, nextCycle } = await startWithAlert(100);
    await saveAlert(server, user, { depart_from: july(8), depart_to: july(12), checked_bag: true });
    expect(daysOf(await nextCycle()).sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  it('asks most for the dates nearest the budget, and in the end for all', async () => {
    const { cycles } = await startWithAlert(1);
    const calls = await cycles(80);
    expect(Math.min(timesAsked(calls, 3), timesAsked(calls, 5))).toBeGreaterThan(4 * timesAsked(calls, 1));
    expect(new Set(daysOf(calls)).size).toBe(10);
  });

  it('does not spend every call on a date that always fails', async () => {
    const { gateway, cycles } = await startWithAlert(1);
    const sell = sellingFares(FARES);
    gateway.respond = (call, response) =>
      (call.body.depart_from === july(5) ? status(500) : sell)(call, response);
    expect(timesAsked(await cycles(12), 5)).toBeLessThanOrEqual(6);
  });

  it("is run before midnight too, so that the day's last calls are not lost", async () => {
    const { server, nextCycle } = await startWithAlert(1);
    server.advanceClock(DAY_MS - (server.now() % DAY_MS) + 18.5 * HOUR_MS);
    await nextCycle();
    await nextCycle();
    const next = await nextCycleAt(server.services.db, 2 * HOUR_MS, server.now());
    expect(new Date(next).toISOString()).toContain('T23:50');
  });
});

describe("an alert's price", () => {
  it('stays that of its cheapest date while only others are seen', async () => {
    const { alert, nextCycle } = await startWithAlert(1);
    let calls;
    while (daysOf((calls = await nextCycle())).includes(3));
    expect(calls).toHaveLength(1);
    expect(await alert.read()).toMatchObject({ last_price: 85 });
  });

  it.each([
    ['rises', withPrice(3, 300)],
    ['sells out', FARES.toSpliced(2, 1)],
  ])('falls back on the next date, and its age, when the cheapest %s', async (_name, fares) => {
    const { server, alert, nextCycle } = await startWithAlert(1);
    while (!daysOf(await nextCycle(fares)).includes(3));
    const { last_price, last_checked_at, offers } = await alert.read();
    expect([last_price, offers[0].price]).toEqual([100, 100]);
    expect(server.now() - Date.parse(last_checked_at)).toBeGreaterThanOrEqual(2 * HOUR_MS);
  });

  it('is kept from before there were watched dates, until its own date is seen', async () => {
    const { server, alert, nextCycle } = await startWithAlert(1);
    await server.services.db.deleteFrom('watched_dates').execute();
    expect(daysOf(await nextCycle(withPrice(3, 300)))).toEqual([1]);
    expect(await alert.read()).toMatchObject({ last_price: 85 });
  });

  it('does not go back to a fare that a confirm found gone', async () => {
    const { user, gateway, alert, nextCycle } = await startWithAlert(1);
    const [best] = (await alert.read()).offers;
    gateway.respond = sellingFares(FARES.toSpliced(2, 1));
    await user.post(`/offers/${best.id}/confirm`, { alert_id: alert.id });
    for (let cycle = 0; cycle < 3; cycle++) {
      await nextCycle();
      expect(await alert.read()).toMatchObject({ last_price: 100 });
    }
  });

  it('follows a call that was chosen for another alert', async () => {
    const { server, nextCycle, pushes, alert } = await startWithAlert(1);
    const other = await saveAlert(server, await server.signUp(), {
      depart_from: july(3),
      depart_to: july(3),
      max_price: 30,
    });
    while (!daysOf(await nextCycle(withPrice(3, 70))).includes(3));
    expect([await alert.read(), await other.read()]).toMatchObject([{ last_price: 70 }, { last_price: 70 }]);
    expect(pushes()).toHaveLength(1);
  });
});

describe('a remembered price that comes within the budget', () => {
  it.each([
    ['is told once it has been fetched again', FARES, 1],
    ['is not told when it has gone', withPrice(3, 150), 0],
  ])('%s', async (_name, fares, pushCount) => {
    const { alert, nextCycle, pushes } = await startWithAlert(1);
    await alert.edit({ max_price: 90 });
    expect(daysOf(await nextCycle(fares))).toEqual([3]);
    expect(pushes()).toHaveLength(pushCount);
  });

  it('is not told while its date cannot be fetched, and holds back no other drop', async () => {
    const { alert, gateway, nextCycle, pushes } = await startWithAlert(10);
    const failingThird = (fares: MarketFare[]) =>
      (gateway.respond = (call, response) =>
        (call.body.depart_from === july(3) ? status(500) : sellingFares(fares))(call, response));
    await alert.edit({ max_price: 90 });
    failingThird(FARES);
    await nextCycle();
    expect(pushes()).toEqual([]);
    failingThird(withPrice(5, 88));
    await nextCycle();
    expect(pushes()).toMatchObject([{ title: expect.stringContaining('€88') }]);
  });
});

it('no account takes over ten equal shares while others wait, however wide or many its alerts', async () => {
  const { server, user, cycles } = await startRationed(20, []);
  await grantPremium(server, user);
  for (const dest of ['JFK', 'BOS', 'LAX']) {
    await saveAlert(server, user, {
      dest_codes: [dest],
      origin_nearby_km: 300,
      depart_to: '2027-08-30',
      nights_min: 1,
      nights_max: 30,
    });
  }
  const others = 39;
  for (let count = 0; count < others; count++) {
    const day = july(1 + count);
    await saveAlert(server, await server.signUp(), { depart_from: day, depart_to: day });
  }
  const calls = await cycles(6);
  const greedy = calls.filter(({ dests }) => dests[0] !== 'BCN');
  expect(calls).toHaveLength(120);
  expect(greedy.length).toBeGreaterThan(0);
  expect(greedy.length).toBeLessThanOrEqual((10 * calls.length) / (others + 1));
});

describe('the detail', () => {
  it('says that a pass takes one interval when there is no quota', async () => {
    const { server, user } = await startWithPeers(sellingFares(FARES));
    const { freshness } = await (await saveAlert(server, user, TEN_DAYS)).read();
    expect(freshness).toEqual({ dates: 10, dates_seen: 10, pass_minutes: 120 });
  });

  it('counts the dates seen, and how long its share of calls takes to see them all', async () => {
    const { server, user, nextCycle } = await startRationed(1);
    const alert = await saveAlert(server, user, { depart_to: july(12), nights_min: 3, nights_max: 4 });
    const { dates_seen: before, pass_minutes } = (await alert.read()).freshness;
    expect(pass_minutes).toBeGreaterThan(24 * 100);
    await nextCycle();
    expect((await alert.read()).freshness).toEqual({
      dates: 24,
      dates_seen: before + 1,
      pass_minutes: 24 * 120,
    });
  });
});
