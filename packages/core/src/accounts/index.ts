import * as z from 'zod';
import { airportCodeSchema, currencySchema } from '../trips';

export const THEME_COUNT = 7;
export const ICON_COUNT = 6;
export const FREE_SEARCH_WAIT_MS = 10_000;
export const FREE_CALENDAR_DAYS = 7;

export const PLAN_DAYS = { week: 7, month: 30, year: 365 } as const;
export type PlanId = keyof typeof PLAN_DAYS;
export const planIdSchema = z.enum(['week', 'month', 'year']);

export const userChangeSchema = z
  .strictObject({
    home_airport_code: airportCodeSchema.nullable(),
    currency: currencySchema,
    theme_id: z.int().min(1).max(THEME_COUNT),
    icon_id: z.int().min(1).max(ICON_COUNT),
    animated_bg: z.boolean(),
    push_token: z.string().min(1).max(4096).nullable(),
    push_platform: z.enum(['ios', 'android', 'web']).nullable(),
  })
  .partial();
export type UserChange = z.output<typeof userChangeSchema>;
