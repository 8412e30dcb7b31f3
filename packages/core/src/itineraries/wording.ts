import { placeName } from '../airports';
import { formatDay } from '../dates';
import { formatMoney, perPerson, subtractAmounts } from '../money';
import { countOf } from '../trips';
import { airportLabel } from './names';
import { endsOf, type Itinerary, type Offer, type OfferFacts } from './offer';
import { describeTimes, directionsOf, type TimelineFlight } from './timeline';

export function itineraryName({ segments }: Itinerary): string {
  const { first, last } = endsOf(segments);
  return `${placeName([first.from_code])} to ${placeName([last.to_code])}`;
}

export const priceEach = (offer: Pick<Offer, 'price' | 'passengers' | 'currency'>): number =>
  perPerson(offer.price, offer.passengers, offer.currency);

/** Above 0 for a rise. Totals are compared where they can be, since a small rise can round away in a share. */
export const priceChange = (from: OfferFacts, to: OfferFacts): number =>
  from.passengers === to.passengers
    ? subtractAmounts(to.price, from.price, to.currency)
    : subtractAmounts(priceEach(to), priceEach(from), to.currency);

export const offerPrice = (offer: Offer): string => formatMoney(offer.price, offer.currency, offer.approx);

/** "€74 per person" or "€74 each, €222 total" */
export const describePartyPrice = (offer: Offer): string =>
  offer.passengers === 1
    ? `${offerPrice(offer)} per person`
    : `${formatMoney(priceEach(offer), offer.currency, offer.approx)} each, ${offerPrice(offer)} total`;

export const originalPrice = ({ original_price, original_currency }: Offer): string | null =>
  original_price !== undefined && original_currency ? formatMoney(original_price, original_currency) : null;

export function describeBags(count: number | undefined): string | null {
  if (count === undefined) return null;
  return count === 0 ? 'None included' : `${countOf(count, 'bag')} included`;
}

/** "Vueling VY7821". An airline known only by its code is already in the number. */
export const flightLabel = ({ airline, number, vehicle }: TimelineFlight): string =>
  (number.startsWith(airline) ? number : `${airline} ${number}`) +
  (vehicle ? ` (${vehicle.toLowerCase()})` : '');

const describeFlight = (flight: TimelineFlight): string =>
  `${flightLabel(flight)}, ${formatDay(flight.departure.day)}, ` +
  `${airportLabel(flight.departure.code)} to ${airportLabel(flight.arrival.code)}, ` +
  // Day marks count from the direction's first day, which a line on its own does not show.
  describeTimes({
    departure: { ...flight.departure, dayMark: '' },
    arrival: { ...flight.arrival, dayMark: '' },
  }) +
  (flight.arrival.day === flight.departure.day ? '' : ` on ${formatDay(flight.arrival.day)}`);

/** A line for each flight, to share or to look up at a seller. */
export const describeFlights = (itinerary: Itinerary): string[] =>
  directionsOf(itinerary).flatMap(({ flights }) => flights.map(describeFlight));
