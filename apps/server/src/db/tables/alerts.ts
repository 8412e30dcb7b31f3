import type { AlertStatus, CreatedVia } from '@fpt/core/alerts';
import type { Currency } from '@fpt/core/money';
import type { Cabin, StopLimit } from '@fpt/core/trips';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './values';

interface AlertTable {
  seq: Generated<number>;
  id: string;
  user_id: string;
  origin_codes: string;
  dest_codes: string;
  origin_nearby_km: number | null;
  dest_nearby_km: number | null;
  depart_from: string;
  depart_to: string;
  return_from: string | null;
  return_to: string | null;
  currency: Currency;
  cabin: Cabin;
  stops: StopLimit;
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
  last_notified_price: number | null;
  /** Rises whenever a push would be about another drop. It goes into the notification's id. */
  drop_serial: number;
  /** The notification that some process is sending now. */
  claim_id: string | null;
  claimed_until: number | null;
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
