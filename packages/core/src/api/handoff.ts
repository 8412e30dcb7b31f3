import * as z from 'zod';
import { offerSchema } from '../itineraries';
import { instant, price } from './values';

export const confirmationSchema = z.object({
  status: z.enum(['same', 'cheaper', 'dearer', 'gone', 'unknown']),
  offer: offerSchema,
  previous_price: price,
  schedule_changed: z.boolean(),
  alternatives: z.array(offerSchema),
  checked_at: instant,
});
export type Confirmation = z.output<typeof confirmationSchema>;
