import * as z from 'zod';
import { CURRENCY_CODES } from '../money';
import { CABINS } from '../trips';

const segmentSchema = z.object({
  airline_code: z.string(),
  airline_name: z.string().optional(),
  operated_by: z.string().optional(),
  flight_no: z.string(),
  from_code: z.string(),
  to_code: z.string(),
  depart_at: z.string(),
  arrive_at: z.string(),
  aircraft: z.string().nullable(),
  /** Landings on the way, under the one flight number. */
  stops: z.int().optional(),
  layover_minutes: z.int().nullable(),
});
export type Segment = z.output<typeof segmentSchema>;

export const offerSchema = z.object({
  id: z.string(),
  price: z.number(),
  currency: z.enum(CURRENCY_CODES),
  approx: z.boolean(),
  original_price: z.number().optional(),
  original_currency: z.string().optional(),
  passengers: z.int(),
  cabin: z.enum(CABINS),
  /** False when the source named no cabin, so `cabin` is only the one asked for. */
  cabin_stated: z.boolean(),
  segments: z.array(segmentSchema),
  total_minutes: z.int(),
  stops: z.int(),
  return_segments: z.array(segmentSchema).optional(),
  return_total_minutes: z.int().optional(),
  return_stops: z.int().optional(),
  seller: z.string().optional(),
  self_transfer: z.boolean().optional(),
  bags: z.object({ cabin: z.int().optional(), checked: z.int().optional() }).optional(),
  booking_url: z.string().nullable(),
  fetched_at: z.string(),
});
export type Offer = z.output<typeof offerSchema>;

/** Everything that an offer's id stands for. */
export type OfferFacts = Omit<Offer, 'id' | 'booking_url' | 'fetched_at'>;

export type Itinerary = Pick<Offer, 'segments' | 'return_segments'> &
  Partial<Pick<Offer, 'stops' | 'return_stops'>>;

/** A direction always has at least one flight. */
export const endsOf = (segments: readonly Segment[]) => ({
  first: segments[0]!,
  last: segments[segments.length - 1]!,
});

export const allSegments = (itinerary: Itinerary): Segment[] => [
  ...itinerary.segments,
  ...(itinerary.return_segments ?? []),
];

export const departureTime = (itinerary: Itinerary): number =>
  Date.parse(endsOf(itinerary.segments).first.depart_at);
