import type { AlertStatus, CreatedVia } from '@fpt/core/alerts';
import type { Trip } from '@fpt/core/trips';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './values';

/** A list is stored as text with commas between its items, and true or false as 1 or 0. */
type Stored<Value> = Value extends unknown[] ? string : Value extends boolean ? Flag : Value;
export type TripColumns = { [Field in keyof Trip]: Stored<Trip[Field]> };

interface AlertTable extends TripColumns {
  seq: Generated<number>;
  id: string;
  user_id: string;
  /** Per person, as `last_price` and `last_notified_price` are. */
  max_price: number;
  status: AlertStatus;
  paused_reason: 'premium_lapsed' | null;
  created_via: CreatedVia;
  created_at: number;
  watching_since: number;
  expires_at: number;
  /** Rises with each edit of the trip, so a result asked for an older trip is thrown away. */
  trip_version: number;
  last_price: number | null;
  last_price_approx: Flag;
  last_checked_at: number | null;
  /** When the stored price was asked for. */
  asked_at: number | null;
  offer_ids: string;
  /** When its offers leave the cache unless they are pinned first. Null when there is nothing to pin. */
  offers_kept_until: number | null;
  /** The last few prices of its history, oldest first. */
  trend: string;
  /** JSON of the choices that ruled every fare out, with the cheapest price without them. */
  ruled_out: string | null;
  /** Kept so that an alert which a wrong clock expired can go on as it was. */
  status_before_expiry: AlertStatus | null;
  last_notified_price: number | null;
  /** Rises each time the alert is re-armed, so that a drop found before no longer speaks for it. */
  drop_serial: number;
}
export type AlertRow = Selectable<AlertTable>;

export interface PricePointRow {
  seq: Generated<number>;
  alert_seq: number;
  checked_at: number;
  price: number;
  offer_id: string;
}

export interface AlertTables {
  alerts: AlertTable;
  price_points: PricePointRow;
}
