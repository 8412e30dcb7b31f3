/** What a row in a list says of an offer beside its times, so that nothing awkward waits for Flight detail. */
import { currentAirportCode } from '../airports';
import { daysBetween, formatDay } from '../dates';
import { countOf } from '../trips';
import { airportLabel } from './names';
import { tripNotices, type PickedAirports } from './notices';
import type { Itinerary, Offer } from './offer';
import { directionsOf } from './timeline';

/** From the day out to the day back, as a trip's stay counts them. */
export function describeTimeAway(itinerary: Itinerary): string | null {
  const [outbound, homeward] = directionsOf(itinerary);
  if (!homeward) return null;
  const nights = daysBetween(outbound.departure.day, homeward.departure.day);
  return nights === 0 ? 'Day trip' : countOf(nights, 'night');
}

/** "Fri 9 Jul" or "Fri 9 Jul, 7 nights" */
export const describeDates = (itinerary: Itinerary): string =>
  [formatDay(directionsOf(itinerary)[0].departure.day), describeTimeAway(itinerary)]
    .filter(Boolean)
    .join(', ');

/** One line, led by the checked bags, which decide most fares. */
export function describeBaggage({ bags }: Pick<Offer, 'bags'>): string {
  const { cabin, checked } = bags ?? {};
  if (checked) return countOf(checked, 'checked bag') + (cabin === 0 ? ', no cabin bag' : '');
  if (checked === 0)
    return cabin === undefined ? 'No checked bag' : cabin ? 'Cabin bag only' : 'No bags included';
  if (cabin === undefined) return 'Bags not stated';
  return `${cabin ? 'Cabin bag' : 'No cabin bag'}, checked bags not stated`;
}

/** The name of each end that is not the one airport asked for, or where the way back differs. */
export function unexpectedAirports(itinerary: Itinerary, picked?: PickedAirports): string[] {
  const [outbound, homeward] = directionsOf(itinerary);
  const unless = (expected: readonly string[] | undefined, lead: string, code: string) =>
    expected?.some((each) => currentAirportCode(each) !== code) ? [`${lead} ${airportLabel(code)}`] : [];
  return [
    ...unless(picked?.origin_codes, 'From', outbound.departure.code),
    ...unless(picked?.dest_codes, 'To', outbound.arrival.code),
    ...(homeward ? unless([outbound.arrival.code], 'Back from', homeward.departure.code) : []),
    ...(homeward ? unless([outbound.departure.code], 'Back to', homeward.arrival.code) : []),
  ];
}

/** "Self-transfer", or "Self-transfer and 2 more". Airports are left to `unexpectedAirports`. */
export function worstWarning(offer: Offer): string | null {
  const titles = tripNotices(offer).flatMap(({ kind, title }) =>
    kind === 'other_return_airport' ? [] : title,
  );
  const [worst, ...others] = new Set(titles);
  return worst ? worst + (others.length > 0 ? ` and ${others.length} more` : '') : null;
}
