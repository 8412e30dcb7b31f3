import * as z from 'zod';
import { instant } from './values';

export const cycleReportSchema = z.object({
  checked: z.int(),
  failed: z.int(),
  expired: z.int(),
  /** Pushes that the relay or a browser's push service took. */
  pushes_sent: z.int(),
  pushes_failed: z.int(),
  /** Drops that went only to the list, since their account had nothing to push to. */
  drops_listed: z.int(),
  provider_calls: z.int(),
  malformed_offers: z.int(),
});
export type CycleReport = z.output<typeof cycleReportSchema>;

/** What the app needs to know of its server. None of it changes while the server runs. */
export const serverFactsSchema = z.object({
  demo: z.boolean(),
  push: z.enum(['local', 'webhook']),
  /** The key that a browser subscribes with. Null when Web Push is off. */
  web_push_key: z.string().nullable(),
  check_interval_minutes: z.number(),
  /** Whether fare calls have a daily limit, so that an alert may wait longer than the interval. */
  has_quota: z.boolean(),
});
export type ServerFacts = z.output<typeof serverFactsSchema>;

export const healthSchema = z.object({
  /** `failing` while the database takes no writes, and `storage` then says why. */
  status: z.enum(['ok', 'failing']),
  storage: z.enum(['ok', 'locked', 'full', 'broken']),
  /** Today's calls against the daily limit, or null with no limit. */
  fare_calls: z.object({ today: z.int(), limit: z.int() }).nullable(),
  ...serverFactsSchema.shape,
  last_check_at: instant.nullable(),
  last_check: cycleReportSchema.nullable(),
  pushes_waiting: z.int(),
  /** When the drop behind the oldest waiting push was found. */
  oldest_waiting_push_at: instant.nullable(),
});
export type Health = z.output<typeof healthSchema>;
