import * as z from 'zod';
import { airportCodeSchema, currencySchema } from '../trips';

export const THEME_COUNT = 7;
export const ICON_COUNT = 6;
export const FREE_SEARCH_WAIT_MS = 10_000;
export const FREE_CALENDAR_DAYS = 7;

export const PLAN_DAYS = { week: 7, month: 30, year: 365 } as const;
export type PlanId = keyof typeof PLAN_DAYS;
export const planIdSchema = z.enum(['week', 'month', 'year']);

export const MAX_DEVICES_PER_USER = 20;

const base64url = z.string().regex(/^[\w-]{1,200}={0,2}$/, 'Give the key in base64url, as the browser does.');

/** What a browser's `PushSubscription.toJSON()` gives. */
export const pushSubscriptionSchema = z.object({
  endpoint: z.string().max(2048),
  keys: z.object({ p256dh: base64url, auth: base64url }),
});
export type WebPushSubscription = z.output<typeof pushSubscriptionSchema>;

/** The push fields and the name are the calling device's. The rest are the account's. */
export const userChangeSchema = z
  .strictObject({
    home_airport_code: airportCodeSchema.nullable(),
    currency: currencySchema,
    theme_id: z.int().min(1).max(THEME_COUNT),
    icon_id: z.int().min(1).max(ICON_COUNT),
    animated_bg: z.boolean(),
    push_token: z.string().min(1).max(4096).nullable(),
    push_platform: z.enum(['ios', 'android', 'web']).nullable(),
    push_subscription: pushSubscriptionSchema.nullable(),
    device_name: z.string().trim().min(1).max(60).nullable(),
  })
  .partial();
export type UserChange = z.output<typeof userChangeSchema>;
