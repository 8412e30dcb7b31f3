import * as z from 'zod';
import { ALERT_STATUSES } from '../alerts';
import { offerSchema } from '../itineraries';
import { CHOICES, tripSchema } from '../trips';
import { currency, instant, price } from './values';

/** When fares exist and none fits: the choices that ruled them out, and the cheapest price without those. */
export const ruledOutSchema = z.object({
  choices: z.array(z.enum(CHOICES)),
  /** Per person. */
  price,
  approx: z.boolean(),
});
export type RuledOut = z.output<typeof ruledOutSchema>;

export const alertSchema = z.object({
  id: z.string(),
  user_id: z.string(),
  ...tripSchema.shape,
  // A stored code may since have left the airport list.
  origin_codes: z.array(z.string()),
  dest_codes: z.array(z.string()),
  /** Per person, as `last_price` and `last_notified_price` are. */
  max_price: price,
  status: z.enum(ALERT_STATUSES),
  paused_reason: z.literal('premium_lapsed').nullable(),
  last_price: price.nullable(),
  last_price_approx: z.boolean(),
  last_checked_at: instant.nullable(),
  /** The last few prices of its history, oldest first. */
  trend: z.array(price),
  ruled_out: ruledOutSchema.nullable(),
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
