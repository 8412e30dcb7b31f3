import type { Currency } from '@fpt/core/money';
import type { Cabin, StopLimit } from '@fpt/core/trips';

export const MAX_PAIRS_PER_CALL = 100;

export interface FareQuery {
  origins: string[];
  dests: string[];
  depart_from: string;
  depart_to: string;
  return_from?: string;
  return_to?: string;
  cabin: Cabin;
  stops: StopLimit;
  currency: Currency;
  passengers: number;
  purpose: 'watch' | 'browse';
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

/** A source of fares. Replies are `unknown` because no source is trusted: the fare desk reads them. */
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
