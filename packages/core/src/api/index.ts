/** The shapes that the server answers with. The app imports only their types. */
import * as z from 'zod';
import { ALERT_STATUSES } from '../alerts';
import { offerSchema } from '../itineraries';
import { CURRENCY_CODES } from '../money';
import { CABINS, STOP_LIMITS } from '../trips';

const currency = z.enum(CURRENCY_CODES);
const price = z.number();
const day = z.string().meta({ format: 'date' });
const instant = z.string().meta({ format: 'date-time' });

export const ERROR_STATUSES = {
  invalid: 400,
  unauthorized: 401,
  alert_limit: 402,
  premium_required: 402,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  prices_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    field: z.string().optional(),
  }),
});
export type ErrorBody = z.output<typeof errorSchema>;

export const cycleReportSchema = z.object({
  checked: z.int(),
  failed: z.int(),
  expired: z.int(),
  pushes_sent: z.int(),
  pushes_failed: z.int(),
  provider_calls: z.int(),
  malformed_offers: z.int(),
});
export type CycleReport = z.output<typeof cycleReportSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  demo: z.boolean(),
  push: z.enum(['local', 'webhook']),
  last_check_at: instant.nullable(),
  last_check: cycleReportSchema.nullable(),
  check_interval_minutes: z.number(),
});
export type Health = z.output<typeof healthSchema>;

export const sessionSchema = z.object({ token: z.string(), user_id: z.string() });
export type Session = z.output<typeof sessionSchema>;

export const userSchema = z.object({
  id: z.string(),
  created_at: instant,
  home_airport_code: z.string().nullable(),
  currency,
  theme_id: z.int(),
  icon_id: z.int(),
  animated_bg: z.boolean(),
  is_premium: z.boolean(),
  premium_expires_at: instant.nullable(),
  push_token: z.string().nullable(),
  push_platform: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;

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

export const dropNotificationSchema = z.object({
  id: z.string(),
  alert_id: z.string(),
  offer_id: z.string(),
  title: z.string(),
  body: z.string(),
  created_at: instant,
  /** True when the push relay took it, so the app need not raise it. */
  pushed: z.boolean(),
});
export type DropNotification = z.output<typeof dropNotificationSchema>;

export const confirmationSchema = z.object({
  status: z.enum(['same', 'cheaper', 'dearer', 'gone', 'unknown']),
  offer: offerSchema,
  previous_price: price,
  schedule_changed: z.boolean(),
  alternatives: z.array(offerSchema),
  checked_at: instant,
});
export type Confirmation = z.output<typeof confirmationSchema>;

export const searchResultSchema = z.object({
  offers: z.array(offerSchema),
  /** True when dearer offers were left out. */
  has_more: z.boolean(),
  complete: z.boolean(),
});
export type SearchResult = z.output<typeof searchResultSchema>;

export const lowestPriceSchema = z.object({ min_price: price.nullable(), currency, approx: z.boolean() });
export type LowestPrice = z.output<typeof lowestPriceSchema>;

export const calendarDaySchema = lowestPriceSchema.extend({ date: day, locked: z.boolean() });
export type CalendarDay = z.output<typeof calendarDaySchema>;

export const destinationCardSchema = z.object({
  dest_code: z.string(),
  city: z.string(),
  country: z.string(),
  min_price: price,
  currency,
  approx: z.boolean(),
  depart_date: day,
  return_date: day.nullable(),
});
export type DestinationCard = z.output<typeof destinationCardSchema>;
