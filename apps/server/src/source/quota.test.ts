import { DAY_MS, HOUR_MS } from '@fpt/core/dates';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '../db/open';
import { temporaryFolder } from '../testing/server';
import type { Urgency } from './callQueue';
import { createQuota, type Quota } from './quota';
import { shapeOf } from './shape';

const MIDNIGHT = Date.parse('2027-03-10T00:00Z');

/** Each `start` is another process, or a restart, on one database. */
function limitOf(callsPerDay: number) {
  const path = join(temporaryFolder(), 'fares.db');
  const clock = { now: MIDNIGHT };
  async function start() {
    const db = await openDatabase(path);
    onTestFinished(() => db.destroy());
    return createQuota(db, () => clock.now, callsPerDay);
  }
  return { clock, start };
}

async function takeAll(quota: Quota, urgency: Urgency): Promise<number> {
  let taken = 0;
  while (await quota.take(urgency)) taken += 1;
  return taken;
}

it('has no limit until a setting says that the source is narrow', () => {
  expect(shapeOf({})).toEqual({ maxPairs: 100, maxDays: 61, maxReturnDays: Infinity, callsPerDay: null });
  expect(shapeOf({ FARE_PROVIDER_MAX_PAIRS: 100 }).callsPerDay).toBe(5000);
  expect(shapeOf({ FARE_PROVIDER_MAX_DAYS: 7 })).toMatchObject({ maxReturnDays: 7, callsPerDay: 5000 });
  expect(shapeOf({ FARE_PROVIDER_MAX_DAYS: 1, FARE_PROVIDER_CALLS_PER_DAY: 80 }).callsPerDay).toBe(80);
});

it('lets checks come due evenly, keeps unused ones for that day only, and leaves a tenth', async () => {
  const { clock, start } = limitOf(100);
  const quota = await start();
  const checksAt = async (time: number) => {
    clock.now = MIDNIGHT + time;
    const due = await quota.due();
    expect(await takeAll(quota, 'check')).toBe(due);
    return due;
  };
  expect(await checksAt(4 * HOUR_MS)).toBe(15);
  expect(await checksAt(16 * HOUR_MS)).toBe(45);
  expect(await checksAt(DAY_MS - 1)).toBe(30);
  expect(await takeAll(quota, 'search')).toBe(10);
  expect(await takeAll(quota, 'confirm')).toBe(0);
  expect(await checksAt(2 * DAY_MS + 4 * HOUR_MS)).toBe(15);
});

it("keeps searches from the checks' later calls, which only a confirm may take", async () => {
  const { clock, start } = limitOf(100);
  const quota = await start();
  clock.now += 4 * HOUR_MS;
  expect(await takeAll(quota, 'search')).toBe(10 + 15);
  clock.now += 4 * HOUR_MS;
  expect(await takeAll(quota, 'check')).toBe(15);
  expect(await takeAll(quota, 'confirm')).toBe(60);
  clock.now += 4 * HOUR_MS;
  expect(await quota.due()).toBe(0);
});

it('holds across processes and restarts', async () => {
  const { start } = limitOf(50);
  const processes = [await start(), await start()];
  const taken = await Promise.all(processes.map((quota) => takeAll(quota, 'confirm')));
  expect(taken[0]! + taken[1]!).toBe(50);
  expect(await (await start()).take('confirm')).toBe(false);
});
