/** A watched date is one airport pair on one departure day, with the return days asked for beside it. */
import { hash } from 'node:crypto';
import { utcDayAt } from '@fpt/core/dates';
import { allowedDepartures, DEAL_BREAKER_FIELDS, type DaySpan, type Route, type Trip } from '@fpt/core/trips';
import { sql } from 'kysely';
import { listOf, pages, selectRows } from '../db/bulk';
import type { Database, WatchedDateRow } from '../db/schema';
import { returnSpansFor } from '../source/callDates';
import { offerIdOf, type Fare } from '../source/fare';
import type { PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';

const TERM_FIELDS = ['cabin', 'stops', 'currency', 'passengers', ...DEAL_BREAKER_FIELDS] as const;
const KEY = ['origin', 'dest', 'terms', 'return_from', 'return_to', 'day'] as const;
const COLUMNS = [...KEY, 'price', 'approx', 'offer_ids', 'asked_at', 'seen_at'] as const;
const ROWS_PER_PAGE = 5000;

/** Trips with the same key pay the same for a date, so they share what is known of it. */
export const termsKey = (trip: Pick<Trip, (typeof TERM_FIELDS)[number]>): string =>
  hash('sha256', TERM_FIELDS.map((field) => trip[field]).join(), 'base64url').slice(0, 10);

export type ReturnColumns = Pick<WatchedDateRow, 'return_from' | 'return_to'>;

export const returnColumnsOf = (returnDays: DaySpan | null): ReturnColumns => ({
  return_from: returnDays?.from ?? 0,
  return_to: returnDays?.to ?? 0,
});

function returnStarts(route: Route, days: DaySpan): DaySpan {
  if (!route.nights) return route.returnDays ?? { from: 0, to: 0 };
  const starts = allowedDepartures({ ...route, weekdays: null }, days).map(({ returnDays }) => returnDays!);
  return { from: starts[0]?.from ?? 0, to: starts.at(-1)?.to ?? -1 };
}

/** The dates of a route's pairs on these days. It may include some that other trips ask with other return days. */
export function selectDates(db: Database, terms: string, route: Route, days: DaySpan) {
  const returns = returnStarts(route, days);
  return db
    .selectFrom('watched_dates')
    .where('origin', 'in', [...route.origins])
    .where('dest', 'in', [...route.dests])
    .where(
      sql<boolean>`terms = ${terms} and day between ${days.from} and ${days.to}
        and return_from between ${returns.from} and ${returns.to}`,
    );
}

/** Tells whether a date has the return days that this route is asked with. No other is kept current for it. */
export function hasOwnReturns(route: Route, shape: SourceShape) {
  if (!route.nights && !route.returnDays) return () => true;
  const rules = { ...route, weekdays: null };
  const spansOfDay = new Map<number, (DaySpan | null)[]>();
  return ({ day, return_from, return_to }: ReturnColumns & { day: number }): boolean => {
    if (!spansOfDay.has(day)) spansOfDay.set(day, returnSpansFor(rules, day, shape));
    return spansOfDay.get(day)!.some((span) => span?.from === return_from && span.to === return_to);
  };
}

/**
 * A date that was asked for and not seen keeps its price. One asked for later stands,
 * unless that time has not come yet, which means that the clock was wrong.
 */
export async function storeDates(db: Database, dates: readonly WatchedDateRow[], now: number): Promise<void> {
  if (dates.length === 0) return;
  await sql`
    insert into watched_dates (${sql.raw(COLUMNS.join())}) ${selectRows(dates, COLUMNS)} where true
    on conflict do update set
      price = iif(excluded.seen_at is null, price, excluded.price),
      approx = iif(excluded.seen_at is null, approx, excluded.approx),
      offer_ids = iif(excluded.seen_at is null, offer_ids, excluded.offer_ids),
      seen_at = coalesce(excluded.seen_at, seen_at),
      asked_at = excluded.asked_at
    where excluded.asked_at >= asked_at or asked_at > ${now}`.execute(db);
}

export interface AskedDates {
  call: PlannedCall;
  terms: string;
  askedAt: number;
}

/** Deletes what was known of a call's dates before it was made. */
export async function clearDates(
  db: Database,
  { call, terms, askedAt }: AskedDates,
  now: number,
): Promise<void> {
  const { return_from, return_to } = returnColumnsOf(call.returnDays);
  await sql`
    delete from watched_dates
    where origin in ${listOf(call.origins)} and dest in ${listOf(call.dests)} and terms = ${terms}
      and return_from = ${return_from} and return_to = ${return_to} and day between ${call.days.from} and ${call.days.to}
      and (asked_at <= ${askedAt} or asked_at > ${now})`.execute(db);
}

/** Forgets the dates that list these fares, so that no alert takes them up again and they are soon asked for. */
export async function forgetDatesOf(db: Database, fares: readonly Fare[]): Promise<void> {
  for (const fare of fares) {
    await db
      .deleteFrom('watched_dates')
      .where(({ and }) => and({ origin: fare.origin, dest: fare.dest, day: fare.day }))
      .where(sql<boolean>`instr(offer_ids, ${offerIdOf(fare)})`)
      .execute();
  }
}

/** Deletes the dates that have passed everywhere, and those that no alert has asked for in `idleMs`. */
export async function pruneDates(
  db: Database,
  now: number,
  idleMs: number,
  stopping: AbortSignal,
): Promise<void> {
  type Place = Pick<WatchedDateRow, 'origin' | 'dest' | 'terms'>;
  const isAfter = ({ origin, dest, terms }: Place) =>
    sql<boolean>`(origin, dest, terms) > (${origin}, ${dest}, ${terms})`;
  const isUpTo = ({ origin, dest, terms }: Place) =>
    sql<boolean>`(origin, dest, terms) <= (${origin}, ${dest}, ${terms})`;
  const isOld = sql<boolean>`(day < ${utcDayAt(now) - 1} or asked_at < ${now - idleMs})`;

  let start: Place = { origin: '', dest: '', terms: '' };
  const pageEnds = pages<Place>(() =>
    db
      .selectFrom('watched_dates')
      .select(['origin', 'dest', 'terms'])
      .where(isAfter(start))
      .orderBy(sql`origin, dest, terms`)
      .limit(1)
      .offset(ROWS_PER_PAGE)
      .execute(),
  );
  for await (const [end] of pageEnds) {
    if (stopping.aborted) return;
    await db.deleteFrom('watched_dates').where(isAfter(start)).where(isUpTo(end!)).where(isOld).execute();
    start = end!;
  }
  await db.deleteFrom('watched_dates').where(isAfter(start)).where(isOld).execute();
}
