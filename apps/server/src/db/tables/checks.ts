import type { CycleReport } from '@fpt/core/api';
import type { Generated } from 'kysely';
import type { Flag } from './values';

/** What was last seen for one airport pair on one departure day. Days are day numbers. */
export interface WatchedDateRow {
  origin: string;
  dest: string;
  /** Stands for the cabin, stops, currency, party and deal-breakers. */
  terms: string;
  day: number;
  /** The return days that were asked for. Both are 0 for one way. */
  return_from: number;
  return_to: number;
  /** Of the cheapest fare that meets the terms, for the whole party. Null when there was none. */
  price: number | null;
  /** Whether that price was converted from another currency. */
  approx: Flag;
  /** The date's offers that some alert may show. */
  offer_ids: string;
  asked_at: number;
  /** When the price was asked for. Earlier than `asked_at`, or null, when the last call failed. */
  seen_at: number | null;
}

/** Work belongs to its holder until the lease runs out. */
export interface Lease {
  holder: string | null;
  leased_until: number;
}

export type CheckCounts = Pick<
  CycleReport,
  'checked' | 'failed' | 'expired' | 'provider_calls' | 'malformed_offers'
>;

/** The cycle under way, with its counts so far. Its lease is the right to plan it. */
export interface CheckCycleRow extends Lease, CheckCounts {
  id: string;
  /** Always 1, and unique, so that one cycle is open at a time. */
  slot: number;
  is_planned: Flag;
  /** When a process last worked on it. */
  active_at: number;
}

/** Some calls, and the alerts that wait for them. */
export interface CheckJobRow extends Lease {
  id: Generated<number>;
  cycle_id: string;
  /** Prices asked for since then may notify. */
  fresh_since: number | null;
  /** JSON of its alerts' `seq`s, and of the `trip_version` that each had when it was planned. */
  alerts: string;
}

export interface CheckCallRow {
  job_id: number;
  position: number;
  /** JSON of the planned call. */
  call: string;
  /** JSON of how it went. Null until it has been made. */
  outcome: string | null;
}

/** How many of a UTC day's checks were planned for an account. */
export interface CheckShareRow {
  user_id: string;
  day: number;
  calls: number;
}

export interface CheckTables {
  watched_dates: WatchedDateRow;
  check_cycles: CheckCycleRow;
  check_jobs: CheckJobRow;
  check_calls: CheckCallRow;
  check_shares: CheckShareRow;
}
