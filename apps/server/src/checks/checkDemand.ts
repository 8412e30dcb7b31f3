import { isFailure, OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import type { CycleReport } from '@fpt/core/api';
import type { Route } from '@fpt/core/trips';
import { createBatcher } from '../db/batcher';
import type { Answer } from '../source/answer';
import { resultFor } from '../source/tripResult';
import { queryFor, type PlannedCall } from '../source/planCalls';
import { recordDrops } from '../delivery/recordDrops';
import type { Services } from '../services';
import type { Demand, Watcher } from './demand';
import { createGauge } from './gauge';
import { jobsOf, type Job } from './jobs';
import { createOutageWatch } from './outage';
import { storeResults, type Outcome } from '../alerts/storeResults';

/** A write blocks the event loop, so its size sets how long a request may wait. */
const WRITES = { size: 100, lingerMs: 40 };
/** No more fares are asked for while this many answered alerts wait, so a drop is sent soon after it is found. */
const MAX_BACKLOG = 1000;

const emptyReport = (): CycleReport => ({
  checked: 0,
  failed: 0,
  expired: 0,
  pushes_sent: 0,
  pushes_failed: 0,
  drops_listed: 0,
  provider_calls: 0,
  malformed_offers: 0,
});

/** Asks for the fares that `demand` needs, stores each alert's result and sends its drop. */
export async function checkDemand(services: Services, demand: Demand): Promise<CycleReport> {
  const { db, fares, now, log, outbox, settings, stopping } = services;
  const report = emptyReport();
  const store = createBatcher(
    (outcomes: Outcome[]) => storeResults(db, outcomes, now(), recordDrops),
    WRITES,
  );
  const underWay = { jobs: createGauge(), calls: createGauge(), alerts: createGauge() };
  const outage = createOutageWatch(services);
  let unasked = 0;
  // Weak, so that an answer is freed once the last job that needs it is done.
  const answers = new WeakMap<PlannedCall, Promise<Answer>>();

  async function ask(call: PlannedCall, job: Job) {
    const answer = await fares.search(queryFor(call), { urgency: 'check' }, (whole) => whole);
    if (answer.outcome !== 'unsent') report.provider_calls += 1;
    report.malformed_offers += answer.malformed.length;
    outage.record(job, answer);
    return answer;
  }

  function askOnce(call: PlannedCall, job: Job) {
    if (!answers.has(call)) answers.set(call, underWay.calls.track(ask(call, job)));
    return answers.get(call)!;
  }

  async function checkAlert(alert: Watcher, route: Route, answered: Answer[]) {
    report.checked += 1;
    try {
      const result = resultFor(answered, route, alert, now(), OFFERS_KEPT_PER_ALERT);
      if (isFailure(result)) report.failed += 1;
      else if (await store({ alert, result })) void outbox.sendDue();
    } catch (error) {
      report.failed += 1;
      log.error({ err: error }, 'A result could not be stored');
    }
  }

  async function runJob(job: Job) {
    const { route, calls, watchers } = job;
    const answered = await Promise.all(calls.map((call) => askOnce(call, job)));
    for (const watcher of watchers) {
      await underWay.alerts.below(MAX_BACKLOG);
      if (stopping.aborted) return;
      void underWay.alerts.track(checkAlert(watcher, route, answered));
    }
  }

  for await (const job of jobsOf(demand, fares.shape, now)) {
    // Twice what the source takes at once, so that its queue is never empty.
    await underWay.calls.below(2 * settings.FARE_PROVIDER_CONCURRENCY);
    await underWay.alerts.below(MAX_BACKLOG / 2);
    if (stopping.aborted) break;
    if (outage.isOutage() && !job.calls.every((call) => answers.has(call))) unasked += job.watchers.length;
    else void underWay.jobs.track(runJob(job));
  }
  await underWay.jobs.below(1);
  await underWay.alerts.below(1);
  if (unasked > 0)
    log.warn({ alerts: unasked }, 'The fare source fails every call, so the rest wait for the next cycle');
  return { ...report, checked: report.checked + unasked, failed: report.failed + unasked };
}
