import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@fpt/core/dates';
import { readState } from '../db/serverState';
import type { Services } from '../services';
import { runCycle } from './cycle';

// Short naps notice a cycle run by `check`, and a machine that has slept.
const LONGEST_NAP_MS = MINUTE_MS;

async function timeToNextCycle({ db, now, settings }: Services): Promise<number> {
  const last = await readState(db, 'last_cycle');
  // An end in the future means that the clock was set back.
  if (!last || last.ended_at > now() + LONGEST_NAP_MS) return 0;
  return last.ended_at + settings.CHECK_INTERVAL_MINUTES * MINUTE_MS - now();
}

/** Runs a cycle whenever one is due, until the server stops. */
export async function runSchedule(services: Services): Promise<void> {
  const { log, stopping } = services;
  while (!stopping.aborted) {
    let wait = LONGEST_NAP_MS;
    try {
      wait = await timeToNextCycle(services);
      if (wait <= 0) {
        const report = await runCycle(services);
        log[report.checked > 0 ? 'info' : 'debug'](report, 'Check cycle ended');
      }
    } catch (error) {
      wait = LONGEST_NAP_MS;
      log.error({ err: error }, 'The check cycle broke off, and will run again in a minute');
    }
    if (wait > 0)
      await sleep(Math.min(wait, LONGEST_NAP_MS), undefined, { signal: stopping }).catch(() => {});
  }
}
