/** Cuts a trip's dates into what one call may hold. */
import {
  allowedDepartures,
  hasDealBreakers,
  type DateRules,
  type DaySpan,
  type Route,
} from '@fpt/core/trips';
import type { SourceShape } from './shape';

/** No airline sells a longer stay, and an old alert may hold any return range. */
const MAX_STAY_DAYS = 550;
/** At fifty offers for each pair and date, a `browse` reply of this many stays under the limit on its size. */
export const MAX_BROWSED_PAIR_DATES = 500;

/** Some departure days, with the days to come back on. */
export interface CallDates {
  days: DaySpan;
  returnDays: DaySpan | null;
}

/** The departure days that are wanted with one range of return days. */
export interface WantedDates {
  days: readonly DaySpan[];
  returnDays: DaySpan | null;
}

export const overlap = (a: DaySpan, b: DaySpan): boolean => a.from <= b.to && b.from <= a.to;

export const lengthOf = (span: DaySpan | null): number => (span ? span.to - span.from + 1 : 1);

/** The fewest windows of at most `length` days that hold every day of `spans`. */
export function windowsOver(spans: readonly DaySpan[], length: number): DaySpan[] {
  const windows: DaySpan[] = [];
  for (const span of spans.toSorted((a, b) => a.from - b.from)) {
    if (span.from > span.to) continue;
    let last = windows.at(-1);
    if (last && span.from < last.from + length) {
      last.to = Math.max(last.to, Math.min(span.to, last.from + length - 1));
    }
    while (!last || last.to < span.to) {
      const from = Math.max(span.from, (last?.to ?? -Infinity) + 1);
      windows.push((last = { from, to: Math.min(span.to, from + length - 1) }));
    }
  }
  return windows;
}

/**
 * The return days of each call for a departure `day`: null for one way, and no call when the trip cannot leave then.
 * A `watch` reply holds only the cheapest return for each departure day, so a stay in nights is asked for with
 * exactly the days that this departure allows. A stated return range is the same for all, so they can share a call.
 */
export function returnSpansFor(
  rules: DateRules,
  day: number,
  { maxReturnDays }: SourceShape,
): (DaySpan | null)[] {
  const [departure] = allowedDepartures(rules, { from: day, to: day });
  if (!departure) return [];
  const allowed = departure.returnDays;
  if (!allowed) return [null];
  const { from, to } = rules.nights ? allowed : rules.returnDays!;
  const lastStart = Math.min(to, day + MAX_STAY_DAYS);
  const spans: DaySpan[] = [];
  for (let start = from; start <= lastStart; start += maxReturnDays) {
    const span = { from: start, to: Math.min(start + maxReturnDays - 1, to) };
    if (span.to >= allowed.from) spans.push(span);
  }
  return spans;
}

/** A trip's departure days, grouped by the return days that they are asked with. */
export function wantedDates(rules: DateRules, days: readonly DaySpan[], shape: SourceShape): WantedDates[] {
  if (!rules.weekdays && !rules.nights && !rules.returnDays) return [{ days, returnDays: null }];
  const wanted = new Map<number, { days: DaySpan[]; returnDays: DaySpan | null }>();
  for (const oneDay of windowsOver(days, 1)) {
    for (const returnDays of returnSpansFor(rules, oneDay.from, shape)) {
      // A number, since a wide return trip on a one-date source comes here 30,000 times.
      const key = returnDays ? returnDays.from + returnDays.to / 1e7 : 0;
      if (!wanted.has(key)) wanted.set(key, { days: [], returnDays });
      wanted.get(key)!.days.push(oneDay);
    }
  }
  return [...wanted.values()];
}

/** How many departure days a call may hold. Deal-breakers need every offer of each departure and return. */
export function maxDaysFor(route: Route, returnDays: DaySpan | null, { maxDays }: SourceShape): number {
  if (!hasDealBreakers(route)) return maxDays;
  return Math.min(maxDays, Math.floor(MAX_BROWSED_PAIR_DATES / lengthOf(returnDays)) || 1);
}

/** The dates of each call that a trip needs for one set of airports. On a one-date source, its allowed pairs. */
export const datesToAsk = (route: Route, days: readonly DaySpan[], shape: SourceShape): CallDates[] =>
  wantedDates(route, days, shape).flatMap((wanted) =>
    windowsOver(wanted.days, maxDaysFor(route, wanted.returnDays, shape)).map((window) => ({
      ...wanted,
      days: window,
    })),
  );
