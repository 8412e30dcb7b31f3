import { EventEmitter, once } from 'node:events';
import { isFailure, OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import type { CycleReport } from '@fpt/core/api';
import type { Route } from '@fpt/core/trips';
import { createBatcher } from '../db/batcher';
import { resultFor, type Answer } from '../fares/answer';
import { overlap, planCalls, queryFor, type PlannedCall } from '../fares/planCalls';
import { createCourier } from '../push/courier';
import type { Services } from '../services';
import { watchGroups, type Demand, type Watcher, type WatchGroup } from './demand';
import { storeResults, type Outcome } from './storeResults';

const ALERTS_PER_WRITE = 250;
/** No more fares are asked for while this many answered alerts wait, so a drop is sent soon after it is found. */
const MAX_BACKLOG = 1000;

/** Watchers that depend on the same calls, so that a slow call holds up only those that need it. */
function byCallsNeeded(watchers: Watcher[], calls: PlannedCall[]) {
  const sets = new Map<string, { calls: PlannedCall[]; watchers: Watcher[] }>();
  for (const watcher of watchers) {
    const key = calls.map((call) => Number(overlap(call.days, watcher))).join('');
    const set = sets.get(key) ?? { calls: calls.filter((call) => overlap(call.days, watcher)), watchers: [] };
    sets.set(key, set);
    set.watchers.push(watcher);
  }
  return sets.values();
}

/** Asks for the fares that `demand` needs, stores each alert's result and sends its drop. */
export async function checkDemand(services: Services, demand: Demand): Promise<CycleReport> {
  const { db, fares, now, log, stopping } = services;
  const report = {
    checked: 0,
    failed: 0,
    expired: 0,
    pushes_sent: 0,
    pushes_failed: 0,
    provider_calls: 0,
    malformed_offers: 0,
  };
  const store = createBatcher((outcomes: Outcome[]) => storeResults(db, outcomes, now()), {
    size: ALERTS_PER_WRITE,
    lingerMs: 10,
  });
  const deliver = createCourier(services);
  const progress = new EventEmitter();
  const pending = { calls: 0, alerts: 0, sets: 0 };

  function finish(kind: keyof typeof pending) {
    pending[kind] -= 1;
    progress.emit('step');
  }

  async function until(condition: () => boolean) {
    while (!condition()) await once(progress, 'step');
  }

  async function checkAlert(alert: Watcher, route: Route, answers: Answer[]) {
    const result = resultFor(answers, route, alert, now(), OFFERS_KEPT_PER_ALERT);
    try {
      if (isFailure(result)) report.failed += 1;
      else if (await store({ alert, result })) {
        const delivery = await deliver(alert);
        if (delivery !== 'skipped') report[delivery === 'delivered' ? 'pushes_sent' : 'pushes_failed'] += 1;
      }
    } catch (error) {
      report.failed += 1;
      log.error({ err: error }, 'A result could not be stored');
    }
    report.checked += 1;
    finish('alerts');
  }

  async function checkSet(watchers: Watcher[], route: Route, asked: Promise<Answer>[]) {
    pending.sets += 1;
    const answers = await Promise.all(asked);
    pending.alerts += watchers.length;
    for (let at = 0; at < watchers.length; at += ALERTS_PER_WRITE) {
      for (const watcher of watchers.slice(at, at + ALERTS_PER_WRITE))
        void checkAlert(watcher, route, answers);
      if (at + ALERTS_PER_WRITE < watchers.length) await new Promise(setImmediate);
    }
    finish('sets');
  }

  function checkGroup({ terms, needs }: WatchGroup) {
    const asked = new Map<PlannedCall, Promise<Answer>>();
    async function ask(call: PlannedCall) {
      pending.calls += 1;
      const answer = await fares.search(
        queryFor(call, terms, 'watch'),
        'background',
        () => (report.provider_calls += 1),
      );
      report.malformed_offers += answer.malformed.length;
      finish('calls');
      return answer;
    }
    for (const [need, calls] of planCalls(needs)) {
      for (const call of calls) if (!asked.has(call)) asked.set(call, ask(call));
      for (const set of byCallsNeeded(need.days, calls)) {
        void checkSet(
          set.watchers,
          need.route,
          set.calls.map((call) => asked.get(call)!),
        );
      }
    }
  }

  const maxCalls = 2 * services.settings.FARE_PROVIDER_CONCURRENCY;
  for (const group of watchGroups(demand, now)) {
    await until(() => pending.calls < maxCalls && pending.alerts < MAX_BACKLOG);
    if (stopping.aborted) break;
    checkGroup(group);
  }
  await until(() => pending.sets === 0 && pending.alerts === 0);
  return report;
}
