import { isFailure } from '@fpt/core/alerts';
import pLimit from 'p-limit';
import type { Outcome } from '../alerts/storeResults';
import { giveWay } from '../db/bulk';
import type { CheckCounts } from '../db/schema';
import { queryFor } from '../source/planCalls';
import { noCounts } from './cycleRow';
import type { Group, RunningAlert } from './groups';
import { groupsOf, type Job, type StoredCall } from './jobs';
import type { Holder } from './leases';
import { alertsAnswered } from './matching';
import { createOutageWatch } from './outage';
import { priceAlerts, type MadeCalls } from './pricing';
import { readSeen, type Seen } from './seen';
import type { CheckServices } from './services';
import { ALERTS_PER_WRITE, createWrites } from './writes';

/** A job holds its alerts in memory, and under a quota the most popular routes all come at once. */
const ALERTS_OF_A_LARGE_JOB = 1000;
const LARGE_JOBS_AT_ONCE = 2;

type Services = Pick<CheckServices, 'db' | 'fares' | 'settings' | 'log' | 'now' | 'stopping'>;

/**
 * Gives the step of a planned cycle: claim a job, make its calls, price its alerts. The step resolves with its
 * counts, or with null when no job is free. Any number may run at once, in any number of processes.
 */
export function createStep(services: Services, holder: Holder): () => Promise<CheckCounts | null> {
  const { db, fares, settings, log, now } = services;
  // After one failed write no more calls are paid for, since their answers would be lost too.
  const fault = new AbortController();
  const halted = AbortSignal.any([services.stopping, fault.signal]);
  function halt(error: unknown): never {
    fault.abort(error);
    throw halted.reason;
  }
  const writes = createWrites(services, holder);
  const outage = createOutageWatch(settings.FARE_PROVIDER_TIMEOUT_MS, log, now);
  const cancelsCalls = AbortSignal.any([halted, outage.signal]);

  const largeJobs = pLimit(LARGE_JOBS_AT_ONCE);

  function ask({ job_id, call }: StoredCall, alerts: RunningAlert[], counts: CheckCounts): Promise<Seen> {
    const caller = { urgency: 'check', account: alerts[0]!.userId, signal: cancelsCalls } as const;
    return fares.search(queryFor(call), caller, (answer) => {
      // A call that our own stop cut off is left for whoever goes on with the cycle.
      if (answer.outcome !== 'answered') halted.throwIfAborted();
      if (answer.outcome !== 'unsent') counts.provider_calls += 1;
      counts.malformed_offers += answer.malformed.length;
      outage.record(job_id, answer);
      return readSeen(call, alerts, answer, { isRemembered: fares.quota !== null, now: now() });
    });
  }

  async function makeCalls(job: Job, groups: Group[], counts: CheckCounts): Promise<MadeCalls> {
    const calls: MadeCalls = { made: [], atHand: [] };
    async function make(stored: StoredCall) {
      const { call, outcome } = stored;
      if (outcome) return void calls.made.push({ call, outcome });
      await giveWay();
      const alerts = alertsAnswered(call, groups, fares.shape);
      if (alerts.length === 0) return;
      const seen = await ask(stored, alerts, counts);
      await writes.storeAnswer(stored, seen);
      calls.made.push({ call, outcome: seen.outcome });
      calls.atHand.push(...seen.fares);
    }
    const limit = pLimit(settings.FARE_PROVIDER_CONCURRENCY);
    const making = job.calls.map((stored) => limit(() => make(stored).catch(halt)));
    // The answers under way are paid for, so they are stored before a failure ends the step.
    await Promise.allSettled(making);
    await Promise.all(making);
    return calls;
  }

  async function run(job: Job): Promise<CheckCounts> {
    halted.throwIfAborted();
    const counts = noCounts();
    const groups = await groupsOf(db, job, now());
    const calls = await makeCalls(job, groups, counts);

    const outcomes: Outcome[] = [];
    const priced = priceAlerts({ db, shape: fares.shape, now }, groups, calls);
    for await (const { alert, result, hasFailedCall } of priced) {
      const hasFreshPrice = (result?.offers[0]?.fetchedAt ?? 0) >= job.freshSince;
      counts.checked += 1;
      if (!result || isFailure(result) || (hasFailedCall && !hasFreshPrice)) counts.failed += 1;
      if (result) outcomes.push({ alert, result, freshSince: job.freshSince });
      if (outcomes.length < ALERTS_PER_WRITE) continue;
      await writes.storePrices(outcomes.splice(0));
      halted.throwIfAborted();
    }
    await writes.storePrices(outcomes, { job, counts });
    return counts;
  }

  async function step() {
    halted.throwIfAborted();
    const job = await writes.claimJob();
    if (!job) return null;
    return job.alerts.seqs.length < ALERTS_OF_A_LARGE_JOB ? run(job) : largeJobs(run, job);
  }
  return () => step().catch(halt);
}
