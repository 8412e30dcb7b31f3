import { expiryOf, type AlertFields, type AlertStatus } from '@fpt/core/alerts';
import type { Alert, RuledOut } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { toMajor, toMinor } from '@fpt/core/money';
import { pickTrip, TRIP_FIELDS, type Trip } from '@fpt/core/trips';
import type { AlertRow } from '../db/schema';
import type { TripColumns } from '../db/tables/alerts';

export const splitList = (list: string): string[] => (list ? list.split(',') : []);

export const NO_PRICE = {
  last_price: null,
  last_price_approx: 0,
  last_checked_at: null,
  asked_at: null,
  offer_ids: '',
  offers_kept_until: null,
  trend: '',
  ruled_out: null,
} satisfies Partial<AlertRow>;

export const REARMED = {
  last_notified_price: null,
} satisfies Partial<AlertRow>;

export const tripOf = (row: TripColumns): Trip =>
  pickTrip({
    ...row,
    origin_codes: splitList(row.origin_codes),
    dest_codes: splitList(row.dest_codes),
    depart_weekdays: row.depart_weekdays === null ? null : splitList(row.depart_weekdays).map(Number),
    checked_bag: row.checked_bag === 1,
    no_self_transfer: row.no_self_transfer === 1,
  });

export const tripColumnsOf = (trip: Trip): TripColumns => ({
  ...pickTrip(trip),
  origin_codes: trip.origin_codes.join(),
  dest_codes: trip.dest_codes.join(),
  depart_weekdays: trip.depart_weekdays?.join() ?? null,
  checked_bag: trip.checked_bag ? 1 : 0,
  no_self_transfer: trip.no_self_transfer ? 1 : 0,
});

export const fieldsOf = (row: Pick<AlertRow, keyof AlertFields>): AlertFields => ({
  ...tripOf(row),
  max_price: toMajor(row.max_price, row.currency),
});

export const columnsOf = (fields: AlertFields) => ({
  ...tripColumnsOf(fields),
  max_price: toMinor(fields.max_price, fields.currency),
  expires_at: expiryOf(fields),
});

/** An alert is expired from the moment its last day ends, before any cycle has stored that. */
export const statusOf = (row: Pick<AlertRow, 'status' | 'expires_at'>, now: number): AlertStatus =>
  row.expires_at <= now ? 'expired' : row.status;

export const SHOWN_COLUMNS = [
  ...TRIP_FIELDS,
  'id',
  'user_id',
  'max_price',
  'status',
  'paused_reason',
  'expires_at',
  'last_price',
  'last_price_approx',
  'last_checked_at',
  'trend',
  'ruled_out',
  'last_notified_price',
  'created_via',
  'created_at',
  'watching_since',
] as const;

export function alertOf(row: Pick<AlertRow, (typeof SHOWN_COLUMNS)[number]>, now: number): Alert {
  const status = statusOf(row, now);
  const major = (minor: number | null) => (minor === null ? null : toMajor(minor, row.currency));
  return {
    id: row.id,
    user_id: row.user_id,
    ...fieldsOf(row),
    status,
    paused_reason: status === 'paused' ? row.paused_reason : null,
    last_price: major(row.last_price),
    last_price_approx: row.last_price_approx === 1,
    last_checked_at: row.last_checked_at === null ? null : toInstant(row.last_checked_at),
    trend: splitList(row.trend).map((price) => toMajor(Number(price), row.currency)),
    ruled_out: row.ruled_out === null ? null : (JSON.parse(row.ruled_out) as RuledOut),
    last_notified_price: major(row.last_notified_price),
    created_via: row.created_via,
    created_at: toInstant(row.created_at),
    watching_since: toInstant(row.watching_since),
  };
}
