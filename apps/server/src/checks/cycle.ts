import { setTimeout as sleep } from 'node:timers/promises';
import type { CycleReport } from '@fpt/core/api';
import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { KNOWN_FOR_MS } from '../alerts/knownPrices';
import { pruneDates } from '../alerts/watchedDates';
import type { CheckCounts } from '../db/schema';
import { readState } from '../db/serverState';
import { pruneOffers } from '../offers/prune';
import { addCounts, claimPlanning, closeCycle, joinCycle, needsPlan, noCounts } from './cycleRow';
import { removeDepartedOffers } from './departed';
import { hasJobs } from './jobs';
import { giveUpLeases, RENEW_EVERY_MS, renewLeases, type Holder } from './leases';
import { planCycle } from './plan';
import type { CheckServices } from './services';
import { createStep } from './step';

/** More steps run than the source takes calls, so that its queue is not empty while some of them write. */
const STEPS_PER_CALL = 6;
const WAIT_FOR_OTHERS_MS = 100;
/** Under a quota a watched date can wait weeks for its turn. */
const RATIONED_DATE_IDLE_MS = 60 * DAY_MS;
const LONGEST_PLAUSIBLE_GAP_MS = 8 * DAY_MS;

async function awaitPlan(services: CheckServices, holder: Holder, counts: CheckCounts) {
  const { db, now, stopping } = services;
  while (await needsPlan(db, holder)) {
    if (await claimPlanning(db, holder, now())) counts.expired += await planCycle(services, holder);
    else await sleep(WAIT_FOR_OTHERS_MS, undefined, { signal: stopping });
  }
}

/** Returns when no job is left. Until then one that another process holds may still come free. */
async function runJobs(services: CheckServices, holder: Holder, counts: CheckCounts) {
  const { db, settings, stopping } = services;
  const step = createStep(services, holder);
  async function keepStepping() {
    for (let done; (done = await step());) addCounts(counts, done);
  }
  for (;;) {
    const loops = Array.from({ length: STEPS_PER_CALL * settings.FARE_PROVIDER_CONCURRENCY }, keepStepping);
    await Promise.allSettled(loops);
    await Promise.all(loops);
    if (!(await hasJobs(db, holder))) return;
    await sleep(WAIT_FOR_OTHERS_MS, undefined, { signal: stopping });
  }
}

async function prune({ db, fares, now, stopping }: CheckServices) {
  const last = await readState(db, 'last_cycle');
  // So long a gap may be a wrong clock, and what is deleted cannot come back. The next cycle prunes.
  if (last && now() - last.ended_at > LONGEST_PLAUSIBLE_GAP_MS) return;
  await removeDepartedOffers(db, now, stopping);
  await pruneOffers(db, now(), stopping);
  await pruneDates(db, now(), fares.quota ? RATIONED_DATE_IDLE_MS : KNOWN_FOR_MS, stopping);
}

/**
 * Sees a cycle to its end: the one that is open, in this process or another, or else a new one.
 * The report counts this process's part. When the server stops, the cycle stays open for the next to resume.
 */
export async function runCycle(services: CheckServices): Promise<CycleReport> {
  const { db, log, now, outbox, settings, stopping } = services;
  const startedAt = now();
  const counts = noCounts();
  const holder = await joinCycle(db, settings.CHECK_INTERVAL_MINUTES * MINUTE_MS, startedAt);
  const warn = (error: unknown) => log.debug({ err: error }, 'A lease could not be written');
  let renewal = Promise.resolve();
  const heartbeat = setInterval(() => {
    renewal = renewLeases(db, holder, now()).catch(warn);
    // The drops found so far do not wait for the cycle's end.
    void outbox.sendDue();
  }, RENEW_EVERY_MS);
  try {
    await awaitPlan(services, holder, counts);
    await runJobs(services, holder, counts);
  } catch (error) {
    if (!stopping.aborted) throw error;
  } finally {
    clearInterval(heartbeat);
    await renewal;
    await giveUpLeases(db, holder, now()).catch(warn);
  }

  await outbox.sendAll(startedAt);
  const report = { ...counts, ...outbox.takeCounts() };
  if (stopping.aborted) return report;
  await prune(services);
  await closeCycle(db, holder, report, now());
  return report;
}
