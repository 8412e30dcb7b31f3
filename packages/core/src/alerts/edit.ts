import { endOfDayAt, TRIP_FIELDS, type Trip } from '../trips';
import type { AlertChange, AlertFields } from './schemas';
import type { AlertStatus } from './status';

export const expiryOf = (trip: Pick<Trip, 'origin_codes' | 'depart_to'>): number =>
  endOfDayAt(trip.origin_codes[0], trip.depart_to);

// The same airports in another order are the same trip.
const comparable = (value: Trip[keyof Trip]) => (Array.isArray(value) ? [...value].sort().join() : value);

export const isSameTrip = (a: Trip, b: Trip): boolean =>
  TRIP_FIELDS.every((field) => comparable(a[field]) === comparable(b[field]));

export interface EditEffects {
  status: AlertStatus;
  /** Clears `last_notified_price`. */
  rearms: boolean;
  /** Clears the last price, the offers and the history. */
  tripChanged: boolean;
  revives: boolean;
  resumes: boolean;
}

export function editEffects(
  before: AlertFields & { status: AlertStatus },
  after: AlertFields,
  change: Pick<AlertChange, 'status' | 'last_notified_price'>,
  now: number,
): EditEffects {
  const tripChanged = !isSameTrip(before, after);
  const rearms = tripChanged || before.max_price !== after.max_price || change.last_notified_price === null;
  const status = ((): AlertStatus => {
    if (expiryOf(after) <= now) return 'expired';
    if ((change.status ?? before.status) === 'paused') return 'paused';
    return before.status === 'triggered' && !rearms ? 'triggered' : 'active';
  })();
  return {
    status,
    rearms,
    tripChanged,
    revives: before.status === 'expired' && status !== 'expired',
    resumes: before.status === 'paused' && status === 'active',
  };
}
