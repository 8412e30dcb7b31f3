/** How much it is worth to ask for a date again. `npm run bench -- quota` measures any change to this rule. */
import { DAY_MS } from '@fpt/core/dates';
import type { WatchedDateRow } from '../db/schema';
import type { RunningAlert } from './groups';

/** Fares fall by about a fifth when they fall, so one that needs a fall of 15% or less is as likely a drop as any. */
const WITHIN_ONE_FALL = 0.85;
/** Past that the weight sinks with this power of the price: a fare of twice the budget has a 14th of it. */
const STEEPNESS = 5;
/** The least weight of any date. Its age grows until it is asked for, so none is starved. */
const LEAST_WEIGHT = 0.025;
/** A traveller who has been told of a drop can wait longer to hear of a further 1%. */
const WEIGHT_AFTER_A_DROP = 0.15;
/** A remembered price that would notify goes first, since only a fresh one may. */
const WEIGHT_OF_AN_UNTOLD_DROP = 1000;
/** A date never asked for starts well ahead, but gains slowly, or a very wide alert would never look at one twice. */
const AGE_OF_A_NEW_DATE_MS = DAY_MS;
const WEIGHT_OF_A_NEW_DATE = 0.25;

export type KnownDate = Pick<WatchedDateRow, 'price' | 'asked_at' | 'seen_at'>;
type Watching = Pick<RunningAlert, 'notifiesAt' | 'hasNotified' | 'watchingSince'>;

function weightOf({ price, asked_at, seen_at }: KnownDate, { notifiesAt, hasNotified }: Watching): number {
  if (seen_at === null) return 1;
  if (price === null) return LEAST_WEIGHT;
  // Not after a failed call, or a date that always fails would be asked for in every cycle.
  if (price <= notifiesAt && seen_at === asked_at) return WEIGHT_OF_AN_UNTOLD_DROP;
  const nearness = Math.min(notifiesAt / (price * WITHIN_ONE_FALL), 1) ** STEEPNESS;
  return Math.max(nearness * (hasNotified ? WEIGHT_AFTER_A_DROP : 1), LEAST_WEIGHT);
}

/** The date's age times its weight for one alert. A date asked for in the future, by a wrong clock, is as new. */
export function worthOf(date: KnownDate | undefined, alert: Watching, now: number): number {
  if (!date || date.asked_at > now)
    return AGE_OF_A_NEW_DATE_MS + Math.max(now - alert.watchingSince, 0) * WEIGHT_OF_A_NEW_DATE;
  return (now - date.asked_at + 1) * weightOf(date, alert);
}
