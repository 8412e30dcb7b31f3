/** With no quota a cycle asks for every date of every alert. */
import { writeState } from '../db/serverState';
import { planCalls, type PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import { loadGroups, type Group, type RunningAlert } from './groups';
import { plannedJob, type PlannedJob } from './jobs';
import { linked } from './linked';
import { daysAsked, wantsAnyOf } from './matching';
import type { CheckServices } from './services';
import type { Survey } from './survey';

function alertsByCall(groups: readonly Group[], shape: SourceShape): Map<PlannedCall, RunningAlert[]> {
  const needs = groups.map((group) => ({
    group,
    trip: group.trip,
    days: group.alerts.map(({ days }) => days),
  }));
  const served = new Map<PlannedCall, RunningAlert[]>();
  for (const [{ group }, calls] of planCalls(needs, shape)) {
    for (const call of calls) {
      const days = daysAsked(call, group, shape);
      if (!served.has(call)) served.set(call, []);
      for (const alert of group.alerts) if (wantsAnyOf(days, alert)) served.get(call)!.push(alert);
    }
  }
  return served;
}

/** Each job is as small as it can be, so that a slow call holds up only the alerts that are tied to it. */
export async function* planInFull(
  { db, fares, now }: Pick<CheckServices, 'db' | 'fares' | 'now'>,
  { sets }: Survey,
): AsyncGenerator<PlannedJob> {
  await writeState(db, 'equal_share', null);
  for (const set of sets) {
    const served = alertsByCall(await loadGroups(db, set, now()), fares.shape);
    for (const calls of await linked([...served.keys()], (call) => served.get(call)!)) {
      yield plannedJob(calls, new Set(calls.flatMap((call) => served.get(call)!)));
    }
  }
}
