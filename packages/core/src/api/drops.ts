import * as z from 'zod';
import { currency, instant, price } from './values';

export const dropNotificationSchema = z.object({
  id: z.string(),
  alert_id: z.string(),
  offer_id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Null for an old drop whose offer was no longer stored when drops were given prices. */
  price: price.nullable(),
  currency: currency.nullable(),
  created_at: instant,
  /** `replaced` by a later drop, or `over`: the fare rose past the budget, or its alert was changed or stopped. */
  state: z.enum(['current', 'replaced', 'over']),
  /** A push of it left the server for the calling device. */
  pushed: z.boolean(),
  /** It is current, and no push will tell the calling device soon: the app should claim it and raise it. */
  to_raise: z.boolean(),
});
export type DropNotification = z.output<typeof dropNotificationSchema>;
export type DropState = DropNotification['state'];

/** A drop as it is told: at its alert's best fare at that moment. */
export const dropMessageSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  alert_id: z.string(),
  offer_id: z.string(),
  /** Per person, as an alert's prices are. */
  price,
  currency,
});
export type ToldDrop = z.output<typeof dropMessageSchema>;

const testMessageSchema = dropMessageSchema.pick({ id: true, title: true, body: true });
export type TestMessage = z.output<typeof testMessageSchema>;

/** What a notification says. Only a drop's has an offer. */
export type Message = TestMessage & Partial<ToldDrop>;

export const testResultSchema = z.object({
  /** `listed`: there is nothing to push to, so the app raises `message` itself. */
  status: z.enum(['pushed', 'listed', 'failed']),
  message: testMessageSchema,
});
export type TestResult = z.output<typeof testResultSchema>;
