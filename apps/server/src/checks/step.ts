import { isFailure } from '@fpt/core/alerts';
import pLimit from 'p-limit';
import type { Outcome } from '../alerts/storeResults';
import type { CheckCounts } from '../db/schema';
import type { Fare } from '../source/fare';
import { queryFor } from '../source/planCalls';
import { noCounts } from './cycleRow';
import { loadGroups, type CallForAlerts } from './groups';
import type { Job, StoredCall } from './jobs';
import type { Holder } from './leases';
import { createOutageWatch } from './outage';
import { priceAlerts, type MadeCall } from './pricing';
import { readSeen, type Seen } from './seen';
import type { CheckServices } from './services';
import { ALERTS_PER_WRITE, createWrites } from './writes';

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

  /** A job's calls, each with those of its alerts that still run and still have the trip that it was planned for. */
  async function callsOf(job: Job) {
    const seqs = new Set(job.calls.flatMap(({ alerts }) => alerts.map(([seq]) => seq)));
    const groups = await loadGroups(db, [...seqs], now());
    const running = new Map(groups.flatMap(({ alerts }) => alerts.map((alert) => [alert.seq, alert])));
    const unchanged = ([seq, version]: [number, number]) =>
      running.get(seq)?.trip_version === version ? running.get(seq)! : [];
    return job.calls
      .map((stored) => ({ stored, call: stored.call, alerts: stored.alerts.flatMap(unchanged) }))
      .filter(({ alerts }) => alerts.length > 0);
  }

  async function ask(stored: StoredCall, planned: CallForAlerts, counts: CheckCounts): Promise<Seen> {
    const caller = { urgency: 'check', account: planned.alerts[0]!.userId, signal: cancelsCalls } as const;
    return fares.search(queryFor(planned.call), caller, (answer) => {
      // A call that our own stop cut off is left for whoever goes on with the cycle.
      if (answer.outcome !== 'answered') halted.throwIfAborted();
      if (answer.outcome !== 'unsent') counts.provider_calls += 1;
      counts.malformed_offers += answer.malformed.length;
      outage.record(stored.job_id, answer);
      return readSeen(planned, answer, { isRemembered: fares.quota !== null, now: now() });
    });
  }

  async function makeCalls(job: Job, counts: CheckCounts) {
    const atHand: Fare[] = [];
    const limit = pLimit(settings.FARE_PROVIDER_CONCURRENCY);
    async function make({ stored, ...planned }: CallForAlerts & { stored: StoredCall }): Promise<MadeCall> {
      if (stored.outcome) return { ...planned, outcome: stored.outcome };
      const seen = await ask(stored, planned, counts);
      await writes.storeAnswer(stored, seen);
      atHand.push(...seen.fares);
      return { ...planned, outcome: seen.outcome };
    }
    const calls = (await callsOf(job)).map((call) => limit(() => make(call).catch(halt)));
    // The answers under way are paid for, so they are stored before a failure ends the step.
    await Promise.allSettled(calls);
    return { made: await Promise.all(calls), atHand };
  }

  async function step() {
    halted.throwIfAborted();
    const job = await writes.claimJob();
    if (!job) return null;
    const counts = noCounts();
    const { made, atHand } = await makeCalls(job, counts);

    const outcomes: Outcome[] = [];
    for await (const { alert, result, hasFailedCall } of priceAlerts(
      { db, shape: fares.shape, now },
      made,
      atHand,
    )) {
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
  return () => step().catch(halt);
}
