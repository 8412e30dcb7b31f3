import type { Currency } from '@fpt/core/money';
import type { Hints, Terms } from './terms';

export interface FareQuery extends Omit<Terms, 'hints'>, Hints {
  origins: string[];
  dests: string[];
  depart_from: string;
  depart_to: string;
  return_from?: string;
  return_to?: string;
}

export interface CalendarQuery {
  origin: string;
  dest: string;
  from: string;
  to: string;
  currency: Currency;
}

export interface ExploreQuery {
  origin: string;
  currency: Currency;
}

/** A source of fares. Its replies are `unknown`, since none is trusted, and may still be a `JsonBody`. */
export interface FareProvider {
  readonly isSample: boolean;
  search(query: FareQuery, signal: AbortSignal): Promise<unknown>;
  calendar(query: CalendarQuery, signal: AbortSignal): Promise<unknown>;
  explore(query: ExploreQuery, signal: AbortSignal): Promise<unknown>;
  rates(signal: AbortSignal): Promise<unknown>;
}

export class SlowDownError extends Error {
  constructor(readonly waitMs: number) {
    super('it answered 429');
  }
}

/** The source does not have this call. */
export class NotOfferedError extends Error {
  constructor() {
    super('it answered 404');
  }
}
