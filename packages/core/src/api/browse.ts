import * as z from 'zod';
import { offerSchema } from '../itineraries';
import { daySchema, tripRequestSchema } from '../trips';
import { ruledOutSchema } from './alerts';
import { currency, day, instant, price } from './values';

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

/** A trip with a month in place of its departure range. */
export const calendarRequestSchema = tripRequestSchema.omit({ depart_from: true, depart_to: true }).extend({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Give a month as YYYY-MM.'),
  /** A free account's priced days lie around this one. */
  around: daySchema.nullable().default(null),
});
export type CalendarRequest = z.output<typeof calendarRequestSchema>;

const calendarDaySchema = lowestPriceSchema.extend({
  date: day,
  locked: z.boolean(),
  /** Null for a price from the source's own calendar, which states no age. */
  seen_at: instant.nullable(),
});
export type CalendarDay = z.output<typeof calendarDaySchema>;

export const calendarMonthSchema = z.object({
  days: z.array(calendarDaySchema),
  /** False when a day with no price may still have fares. */
  complete: z.boolean(),
});
export type CalendarMonth = z.output<typeof calendarMonthSchema>;

const destinationCardSchema = z.object({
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

export const destinationsSchema = z.object({
  destinations: z.array(destinationCardSchema),
  /** False when the fare source has no list of destinations. */
  offered: z.boolean(),
});
export type Destinations = z.output<typeof destinationsSchema>;
