/** When two offers are for the same flights, and when they are the same fare on them. */
import { currentAirportCode } from '../airports';
import { dayOf, HOUR_MS } from '../dates';
import { readFlightNumber } from './flightNumber';
import type { Itinerary, Offer, Segment } from './offer';

/** A daily flight that moves further than this is nearer to another day's. */
const FURTHEST_MOVE_MS = 12 * HOUR_MS;

const isSameFlight = (a: Segment, b: Segment) =>
  a.airline_code === b.airline_code &&
  currentAirportCode(a.from_code) === currentAirportCode(b.from_code) &&
  currentAirportCode(a.to_code) === currentAirportCode(b.to_code) &&
  readFlightNumber(a.flight_no).digits === readFlightNumber(b.flight_no).digits &&
  (dayOf(a.depart_at) === dayOf(b.depart_at) ||
    Math.abs(Date.parse(a.depart_at) - Date.parse(b.depart_at)) < FURTHEST_MOVE_MS);

const isSameDirection = (a: Segment[] = [], b: Segment[] = []) =>
  a.length === b.length && a.every((segment, index) => isSameFlight(segment, b[index]!));

/** Whatever their exact times, seller or price. */
export const areSameFlights = (a: Itinerary, b: Itinerary): boolean =>
  isSameDirection(a.segments, b.segments) && isSameDirection(a.return_segments, b.return_segments);

export type FareTerms = Pick<Offer, 'seller' | 'cabin' | 'bags' | 'self_transfer'>;

const sellerName = ({ seller }: FareTerms) => seller?.toLowerCase().replace(/\s/g, '');

export const isSameSeller = (a: FareTerms, b: FareTerms): boolean => sellerName(a) === sellerName(b);

/** What is not stated counts as not included. */
export const includesNoLess = (fare: FareTerms, than: FareTerms): boolean =>
  fare.cabin === than.cabin &&
  (fare.bags?.cabin ?? 0) >= (than.bags?.cabin ?? 0) &&
  (fare.bags?.checked ?? 0) >= (than.bags?.checked ?? 0) &&
  (!fare.self_transfer || than.self_transfer === true);

export const includesTheSame = (a: FareTerms, b: FareTerms): boolean =>
  includesNoLess(a, b) && includesNoLess(b, a);

/** A fare is its flights, its seller and what it includes. Its price, party and link may change. */
export const isSameFare = (a: Itinerary & FareTerms, b: Itinerary & FareTerms): boolean =>
  isSameSeller(a, b) && includesTheSame(a, b) && areSameFlights(a, b);
