import * as z from 'zod';
import { ALERT_STATUSES } from '../alerts';
import { offerSchema } from '../itineraries';
import { CABINS, STOP_LIMITS } from '../trips';
import { currency, day, instant, price } from './values';

export const alertSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  origin_codes: z.array(z.string()),
  dest_codes: z.array(z.string()),
  origin_nearby_km: z.int().nullable(),
  dest_nearby_km: z.int().nullable(),
  depart_from: day,
  depart_to: day,
  return_from: day.nullable(),
  return_to: day.nullable(),
  max_price: price,
  currency,
  cabin: z.enum(CABINS),
  stops: z.enum(STOP_LIMITS),
  status: z.enum(ALERT_STATUSES),
  paused_reason: z.literal('premium_lapsed').nullable(),
  last_price: price.nullable(),
  last_price_approx: z.boolean(),
  last_checked_at: instant.nullable(),
  last_notified_price: price.nullable(),
  created_via: z.enum(['form', 'copilot']),
  created_at: instant,
  /** When it was created, resumed or given this trip, whichever is last. */
  watching_since: instant,
});
export type Alert = z.output<typeof alertSchema>;

const pricePointSchema = z.object({
  alert_id: z.string(),
  checked_at: instant,
  price,
  currency,
  offer_id: z.string(),
});
export type PricePoint = z.output<typeof pricePointSchema>;

export const alertDetailSchema = alertSchema.extend({
  history: z.array(pricePointSchema),
  offers: z.array(offerSchema),
});
export type AlertDetail = z.output<typeof alertDetailSchema>;
