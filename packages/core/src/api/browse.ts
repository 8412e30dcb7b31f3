import * as z from 'zod';
import { offerSchema } from '../itineraries';
import { ruledOutSchema } from './alerts';
import { currency, day, price } from './values';

export const searchResultSchema = z.object({
  offers: z.array(offerSchema),
  /** True when dearer offers were left out. */
  has_more: z.boolean(),
  complete: z.boolean(),
  ruled_out: ruledOutSchema.nullable(),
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
