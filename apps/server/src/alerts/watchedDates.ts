/** A watched date is one airport pair on one departure day, with the return days asked for beside it. */
import { hash } from 'node:crypto';
import { DEAL_BREAKER_FIELDS, type DaySpan, type Trip } from '@fpt/core/trips';
import type { Database } from '../db/schema';

export const TERM_FIELDS = ['cabin', 'stops', 'currency', 'passengers', ...DEAL_BREAKER_FIELDS] as const;

/** Trips with the same key pay the same for a date, so they share what is known of it. */
export const termsKey = (trip: Pick<Trip, (typeof TERM_FIELDS)[number]>): string =>
  hash('sha256', TERM_FIELDS.map((field) => trip[field]).join(), 'base64url').slice(0, 10);

export interface Pairs {
  origins: Iterable<string>;
  dests: Iterable<string>;
}

export const selectDates = (db: Database, terms: string, { origins, dests }: Pairs, days: DaySpan) =>
  db
    .selectFrom('watched_dates')
    .where('origin', 'in', [...origins])
    .where('dest', 'in', [...dests])
    .where('terms', '=', terms)
    .where('day', '>=', days.from)
    .where('day', '<=', days.to);
