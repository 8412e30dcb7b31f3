import * as z from 'zod';
import { offerSchema } from '../itineraries';
import { passengersSchema, tripRequestSchema } from '../trips';
import { instant, price } from './values';

/** Who is flying, and where the offer was found: on an alert, or by a search. */
export const confirmRequestSchema = z.strictObject({
  passengers: passengersSchema.optional(),
  alert_id: z.string().nullish(),
  search: tripRequestSchema.nullish(),
});
export type ConfirmRequest = z.input<typeof confirmRequestSchema>;

export const confirmationSchema = z.object({
  status: z.enum(['same', 'cheaper', 'dearer', 'gone', 'unknown']),
  offer: offerSchema,
  previous_price: price,
  schedule_changed: z.boolean(),
  /** True when the fare's seller no longer has it, and `offer` is another's that includes no less. */
  seller_changed: z.boolean(),
  /** The other fares on the same flights, cheapest first. */
  other_fares: z.array(offerSchema),
  /** When the fare is gone: what the same call found on its airports and days. */
  alternatives: z.array(offerSchema),
  checked_at: instant,
});
export type Confirmation = z.output<typeof confirmationSchema>;

export const alternativesSchema = z.object({
  alternatives: z.array(offerSchema),
  /** False when only some of the trip's dates were searched. */
  complete: z.boolean(),
});
export type Alternatives = z.output<typeof alternativesSchema>;
