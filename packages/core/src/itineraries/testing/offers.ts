import type { Offer, Segment } from '../offer';

/** A flight in July 2027, from ends written as `LHR 09T21:55+01:00`. */
export function leg(departure: string, arrival: string, changes: Partial<Segment> = {}): Segment {
  return {
    airline_code: 'BA',
    flight_no: 'BA478',
    from_code: departure.slice(0, 3),
    to_code: arrival.slice(0, 3),
    depart_at: `2027-07-${departure.slice(4)}`,
    arrive_at: `2027-07-${arrival.slice(4)}`,
    aircraft: null,
    layover_minutes: null,
    ...changes,
  };
}

export const LATE_FLIGHT = leg('LHR 09T21:55+01:00', 'BCN 10T01:15+02:00');

export const offerWith = (changes: Partial<Offer> = {}): Offer => ({
  id: 'offer',
  price: 74,
  currency: 'EUR',
  approx: false,
  passengers: 1,
  cabin: 'economy',
  cabin_stated: true,
  segments: [LATE_FLIGHT],
  total_minutes: 140,
  stops: 0,
  booking_url: null,
  fetched_at: '2027-03-10T12:00:00.000Z',
  ...changes,
});
