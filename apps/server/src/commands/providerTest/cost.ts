import { countOf } from '@fpt/core/trips';
import { loadGroups } from '../../checks/groups';
import { surveyAlerts } from '../../checks/survey';
import type { Database } from '../../db/schema';
import { countCalls } from '../../source/planCalls';
import { reserveOf } from '../../source/quota';
import type { SourceShape } from '../../source/shape';

const MINUTES_A_DAY = 24 * 60;
const figure = (count: number) => count.toLocaleString('en');

/** The running alerts, and the calls that would check every date of theirs once. */
export async function countFullCheck(db: Database, shape: SourceShape, now: number) {
  const { sets } = await surveyAlerts(db, now, new AbortController().signal);
  const count = { alerts: 0, calls: 0 };
  for (const set of sets) {
    const groups = await loadGroups(db, set, now);
    const needs = groups.map(({ trip, alerts }) => ({ trip, days: alerts.map(({ days }) => days) }));
    count.alerts += set.length;
    count.calls += countCalls(needs, shape);
  }
  return count;
}

export async function describeCost(
  db: Database | undefined,
  shape: SourceShape,
  intervalMinutes: number,
): Promise<string> {
  const { alerts, calls } = db ? await countFullCheck(db, shape, Date.now()) : { alerts: 0, calls: 0 };
  if (alerts === 0) return 'No alert is running, so a full check takes 0 calls a day.';
  const perDay = Math.ceil((calls * MINUTES_A_DAY) / intervalMinutes);
  const cost =
    `A full check of today's ${countOf(alerts, 'alert')} takes ${figure(calls)} ${calls === 1 ? 'call' : 'calls'}: ` +
    `${figure(perDay)} a day, with one every ${countOf(intervalMinutes, 'minute')}.`;
  if (shape.callsPerDay === null) return `${cost} Calls have no daily limit.`;
  const forChecks = shape.callsPerDay - reserveOf(shape.callsPerDay);
  const verdict = perDay <= forChecks ? 'which is enough' : 'so they will look where a drop is likeliest';
  return `${cost} Checks get ${figure(forChecks)} of the day's ${figure(shape.callsPerDay)} calls, ${verdict}.`;
}
