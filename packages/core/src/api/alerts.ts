import * as z from 'zod';
import { ALERT_STATUSES } from '../alerts';
import { offerSchema } from '../itineraries';
import { CHOICES, tripRequestSchema, tripSchema } from '../trips';
import { currency, day, instant, price } from './values';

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

/** A date here is one airport pair on one departure day, with the return days that one call asks about. */
const freshnessSchema = z.object({
  dates: z.int(),
  /** How many of them the price rests on. */
  dates_seen: z.int(),
  /** About how long it takes to look at all of them once. */
  pass_minutes: z.number(),
});
export type Freshness = z.output<typeof freshnessSchema>;

export const alertDetailSchema = alertSchema.extend({
  history: z.array(pricePointSchema),
  offers: z.array(offerSchema),
  freshness: freshnessSchema,
});
export type AlertDetail = z.output<typeof alertDetailSchema>;

export const MAX_OUTDATED_OFFERS = 50;

export const priceGuideRequestSchema = tripRequestSchema.extend({
  /** Offers that the traveller has seen go or change price, and that a source may still list. */
  outdated_offer_ids: z.array(z.string()).max(MAX_OUTDATED_OFFERS).default([]),
});
export type PriceGuideRequest = z.output<typeof priceGuideRequestSchema>;

/** What a trip costs, to choose a budget by. Its prices are per person. */
export const priceGuideSchema = z.object({
  currency,
  cheapest: z
    .object({
      price,
      approx: z.boolean(),
      depart_date: day,
      seen_at: instant,
      /** Null when only the price is known. Its own price is the party's. */
      offer: offerSchema.nullable(),
    })
    .nullable(),
  /** Null when too few days are priced to tell. */
  most_days: z.object({ low: price, high: price }).nullable(),
  /** False when some of the trip's dates or airports were not looked at. */
  complete: z.boolean(),
  ruled_out: ruledOutSchema.nullable(),
});
export type PriceGuide = z.output<typeof priceGuideSchema>;
