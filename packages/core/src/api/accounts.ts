import * as z from 'zod';
import { pushSubscriptionSchema } from '../accounts';
import { currency, instant } from './values';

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
  has_key: z.boolean(),
  // From here on, the calling device's.
  device_id: z.string(),
  device_name: z.string().nullable(),
  push_token: z.string().nullable(),
  push_platform: z.string().nullable(),
  push_subscription: pushSubscriptionSchema.nullable(),
});
export type User = z.output<typeof userSchema>;

export const accountKeySchema = z.object({ key: z.string() });
export type AccountKey = z.output<typeof accountKeySchema>;

export const deviceSchema = z.object({
  id: z.string(),
  name: z.string().nullable(),
  created_at: instant,
  /** Up to an hour behind. */
  last_seen_at: instant,
  is_current: z.boolean(),
  /** It has a push token or subscription that this server can send to. */
  gets_pushes: z.boolean(),
});
export type Device = z.output<typeof deviceSchema>;
