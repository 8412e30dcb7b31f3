import { returnSpansFor } from '../source/callDates';
import { planCalls, type PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import type { CallForAlerts, Group, RunningAlert } from './groups';

/** Whether a call asks for some of an alert's dates. Its airports and terms are for the caller to match. */
export function asksDatesOf(
  { days, returnDays }: PlannedCall,
  alert: RunningAlert,
  shape: SourceShape,
): boolean {
  const last = Math.min(days.to, alert.days.to);
  for (let day = Math.max(days.from, alert.days.from); day <= last; day++) {
    const spans = returnSpansFor(alert.group.route, day, shape);
    if (spans.some((span) => span?.from === returnDays?.from && span?.to === returnDays?.to)) return true;
  }
  return false;
}

/** The calls that check these alerts in full. */
export function planInFull(groups: readonly Group[], shape: SourceShape): CallForAlerts[] {
  const needs = groups.map(({ trip, alerts }) => ({ trip, alerts, days: alerts.map(({ days }) => days) }));
  const served = new Map<PlannedCall, RunningAlert[]>();
  for (const [{ alerts }, calls] of planCalls(needs, shape)) {
    for (const call of calls) {
      if (!served.has(call)) served.set(call, []);
      for (const alert of alerts) if (asksDatesOf(call, alert, shape)) served.get(call)!.push(alert);
    }
  }
  return [...served].map(([call, alerts]) => ({ call, alerts }));
}
