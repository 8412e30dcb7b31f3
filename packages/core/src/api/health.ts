import * as z from 'zod';
import { instant } from './values';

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
