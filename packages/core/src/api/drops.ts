import * as z from 'zod';
import { instant } from './values';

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
