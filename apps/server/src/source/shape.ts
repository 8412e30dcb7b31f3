import { MAX_RANGE_DAYS } from '@fpt/core/trips';
import type { Settings } from '../settings';

export const MAX_PAIRS_PER_CALL = 100;
export const MAX_DAYS_PER_CALL = MAX_RANGE_DAYS + 1;
/** A source that answers only narrow questions bills for each, so it is never left without a limit. */
const DEFAULT_CALLS_PER_DAY = 5000;

/** How much the fare source answers in one call, and how many calls it may get. */
export interface SourceShape {
  maxPairs: number;
  maxDays: number;
  maxReturnDays: number;
  callsPerDay: number | null;
}

export function shapeOf({
  FARE_PROVIDER_MAX_PAIRS: maxPairs,
  FARE_PROVIDER_MAX_DAYS: maxDays,
  FARE_PROVIDER_CALLS_PER_DAY: callsPerDay,
}: Partial<Settings>): SourceShape {
  return {
    maxPairs: maxPairs ?? MAX_PAIRS_PER_CALL,
    maxDays: maxDays ?? MAX_DAYS_PER_CALL,
    maxReturnDays: maxDays ?? Infinity,
    callsPerDay: callsPerDay ?? (maxPairs || maxDays ? DEFAULT_CALLS_PER_DAY : null),
  };
}
