import * as z from 'zod';
import { clockOf, dayNumber, dayOf } from '../dates';
import { CURRENCY_CODES } from '../money';
import { CABINS, daySpan, journeyFits, routeOf, type Journey, type Trip } from '../trips';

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

export type Itinerary = Pick<Offer, 'segments' | 'return_segments'>;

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

/** Equal for the same flights on the same days, whatever their times, seller or price. */
export const flightsKey = (itinerary: Itinerary): string =>
  allSegments(itinerary)
    .map((flight) => `${flight.flight_no}/${flight.from_code}/${flight.to_code}/${dayOf(flight.depart_at)}`)
    .join(' ');

export function journeyOf(offer: Omit<Offer, 'id' | 'booking_url' | 'fetched_at'>): Journey {
  const { first, last } = endsOf(offer.segments);
  const homeward = offer.return_segments?.[0];
  return {
    origin: first.from_code,
    dest: last.to_code,
    day: dayNumber(dayOf(first.depart_at)),
    departsAt: departureTime(offer),
    returnDay: homeward ? dayNumber(dayOf(homeward.depart_at)) : null,
    stops: Math.max(offer.segments.length, offer.return_segments?.length ?? 0) - 1,
    clock: clockOf(first.depart_at),
    returnClock: homeward ? clockOf(homeward.depart_at) : null,
    minutes: Math.max(offer.total_minutes, offer.return_total_minutes ?? 0),
    cabin: offer.cabin,
    hasCheckedBag: Boolean(offer.bags?.checked),
    isSelfTransfer: offer.self_transfer === true,
  };
}

/** With no `now`, a flight that has left fits too. */
export function fitsTrip(trip: Trip, now = -Infinity) {
  const [route, days] = [routeOf(trip), daySpan(trip.depart_from, trip.depart_to)];
  return (journey: Journey) => journeyFits(journey, route, days, now);
}
