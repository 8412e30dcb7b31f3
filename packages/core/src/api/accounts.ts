import * as z from 'zod';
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
  push_token: z.string().nullable(),
  push_platform: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;
