/** Which alerts a call answers. It is worked out when needed, since one call may answer thousands. */
import { isWithin } from '@fpt/core/trips';
import { returnSpansFor } from '../source/callDates';
import type { PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import { termsOf, type Hints, type Terms } from '../source/terms';
import type { Group, RunningAlert } from './groups';

/** The departure days on which a call asks for one of a group's pairs, with the return days that it needs. */
export function daysAsked(
  { origins, dests, days, returnDays }: PlannedCall,
  { route }: Group,
  shape: SourceShape,
): number[] {
  if (!origins.some((code) => route.origins.has(code)) || !dests.some((code) => route.dests.has(code)))
    return [];
  const asked: number[] = [];
  for (let day = days.from; day <= days.to; day++) {
    const spans = returnSpansFor(route, day, shape);
    if (spans.some((span) => span?.from === returnDays?.from && span?.to === returnDays?.to)) asked.push(day);
  }
  return asked;
}

/** Whether a reply on the terms `asked` holds every offer that a trip on the terms `needed` could want. */
const isEnough = (asked: Terms, needed: Terms) =>
  (asked.purpose === 'browse' || needed.purpose === 'watch') &&
  Object.entries(asked.hints).every(
    ([field, value]) => String(value) === String(needed.hints[field as keyof Hints]),
  );

export const daysAnswered = (call: PlannedCall, group: Group, shape: SourceShape): number[] =>
  isEnough(call.terms, termsOf(group.trip)) ? daysAsked(call, group, shape) : [];

export const wantsAnyOf = (days: readonly number[], alert: RunningAlert): boolean =>
  days.some((day) => isWithin(day, alert.days));

/** The groups must have the call's cabin, stops, currency and party. */
export const alertsAnswered = (
  call: PlannedCall,
  groups: readonly Group[],
  shape: SourceShape,
): RunningAlert[] =>
  groups.flatMap((group) => {
    const days = daysAnswered(call, group, shape);
    return days.length === 0 ? [] : group.alerts.filter((alert) => wantsAnyOf(days, alert));
  });
