/** How an offer stands to a trip. */
import { currentAirportCode } from '../airports';
import { clockOf, dayNumber, dayOf } from '../dates';
import {
  DEAL_BREAKER_FIELDS,
  daySpan,
  journeyFits,
  routeOf,
  TRIP_DEFAULTS,
  type Journey,
  type Trip,
} from '../trips';
import { endsOf, type OfferFacts } from './offer';

export function journeyOf(offer: OfferFacts): Journey {
  const { first, last } = endsOf(offer.segments);
  const homeward = offer.return_segments && endsOf(offer.return_segments);
  return {
    origin: currentAirportCode(first.from_code),
    dest: currentAirportCode(last.to_code),
    day: dayNumber(dayOf(first.depart_at)),
    departsAt: Date.parse(first.depart_at),
    returnDay: homeward ? dayNumber(dayOf(homeward.first.depart_at)) : null,
    returnOrigin: homeward ? currentAirportCode(homeward.first.from_code) : null,
    returnDest: homeward ? currentAirportCode(homeward.last.to_code) : null,
    stops: Math.max(offer.stops, offer.return_stops ?? 0),
    clock: clockOf(first.depart_at),
    returnClock: homeward ? clockOf(homeward.first.depart_at) : null,
    minutes: Math.max(offer.total_minutes, offer.return_total_minutes ?? 0),
    cabin: offer.cabin,
    hasCheckedBag: Boolean(offer.bags?.checked),
    isSelfTransfer: offer.self_transfer === true,
  };
}

/** With no `now`, a flight that has left fits too. */
export function fitsTrip(trip: Trip, now = -Infinity) {
  const route = routeOf(trip);
  const days = daySpan(trip.depart_from, trip.depart_to);
  return (journey: Journey) => journeyFits(journey, route, days, now);
}

const NO_DEAL_BREAKERS = Object.fromEntries(
  DEAL_BREAKER_FIELDS.map((field) => [field, TRIP_DEFAULTS[field]]),
);

/**
 * Whether an offer is for an alert's or a search's trip, which may have been edited since it named the offer.
 * The party and the deal-breakers do not count, as the traveller can choose otherwise on Flight detail.
 */
export const belongsTo = (offer: OfferFacts, trip: Trip): boolean =>
  offer.currency === trip.currency && fitsTrip({ ...trip, ...NO_DEAL_BREAKERS })(journeyOf(offer));
