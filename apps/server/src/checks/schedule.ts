import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import type { Database } from '../db/schema';
import { readState } from '../db/serverState';
import { runCycle } from './cycle';
import { findOpenCycle } from './cycleRow';
import type { CheckServices } from './services';

// Short naps notice a cycle run by `check`, and a machine that has slept.
const LONGEST_NAP_MS = MINUTE_MS;
/** A UTC day's unspent calls are lost at midnight, so a server that is short of calls spends them just before. */
const LAST_CYCLE_OF_A_DAY_MS = DAY_MS - 10 * MINUTE_MS;
const LONGEST_BACKOFF_MS = 120 * MINUTE_MS;

/** When the next cycle is due. One that is open is joined at once. */
export async function nextCycleAt(db: Database, intervalMs: number, now: number): Promise<number> {
  const last = await readState(db, 'last_cycle');
  // An end in the future means that the clock was set back.
  if (!last || last.ended_at > now + LONGEST_NAP_MS || (await findOpenCycle(db))) return now;
  const regular = last.ended_at + intervalMs;
  const lastOfDay = last.ended_at - (last.ended_at % DAY_MS) + LAST_CYCLE_OF_A_DAY_MS;
  const isShortOfCalls = Boolean(await readState(db, 'equal_share'));
  return isShortOfCalls && lastOfDay > last.ended_at ? Math.min(regular, lastOfDay) : regular;
}

/** A minute after the first failure, and twice as long after each that follows. */
export const backoffMs = (failures: number): number =>
  Math.min(MINUTE_MS * 2 ** (failures - 1), LONGEST_BACKOFF_MS);

/** Runs a cycle whenever one is due, until the server stops. */
export async function runSchedule(services: CheckServices): Promise<void> {
  const { db, log, now, settings, stopping } = services;
  const nap = (ms: number) => sleep(ms, undefined, { signal: stopping }).catch(() => {});
  let failures = 0;
  while (!stopping.aborted) {
    try {
      const wait = (await nextCycleAt(db, settings.CHECK_INTERVAL_MINUTES * MINUTE_MS, now())) - now();
      if (wait > 0) {
        await nap(Math.min(wait, LONGEST_NAP_MS));
        continue;
      }
      const report = await runCycle(services);
      log[report.checked > 0 ? 'info' : 'debug'](report, 'Check cycle ended');
      failures = 0;
    } catch (error) {
      const wait = backoffMs((failures += 1));
      log.error({ err: error }, `The check cycle broke off, and will go on in ${wait / MINUTE_MS} min`);
      await nap(wait);
    }
  }
}
