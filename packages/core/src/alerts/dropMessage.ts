import { placeName } from '../airports';
import { dayOf, formatDay } from '../dates';
import { airportLabel, endsOf, type Offer } from '../itineraries';
import { formatMoney, partyBudget, perPerson } from '../money';

/**
 * `budget` is for one person, and a party is told its total and each one's share. It never says that the fare fell,
 * since it may have been under the budget from the start.
 */
export function dropMessage(
  offer: Offer,
  budget: number,
  isSample: boolean,
): { title: string; body: string } {
  const { passengers, currency, approx } = offer;
  const { first, last } = endsOf(offer.segments);
  const forParty = passengers > 1 ? ` for ${passengers}` : '';
  const total = formatMoney(offer.price, currency, approx) + forParty;
  const share = perPerson(offer.price, passengers, currency);
  const price =
    passengers > 1 ? `${total}, ${formatMoney(share, currency, approx)} each` : `${total} per person`;
  const homeward = offer.return_segments?.[0];
  const back = homeward ? `, back ${formatDay(dayOf(homeward.depart_at))}` : '';
  return {
    title: `${placeName([first.from_code])} to ${placeName([last.to_code])}: ${total}`,
    body:
      `${isSample ? 'Sample fare: ' : ''}${price}, ` +
      `${airportLabel(first.from_code)} to ${airportLabel(last.to_code)} ` +
      `on ${formatDay(dayOf(first.depart_at))}${back}. ` +
      `That is ${share < budget ? 'under' : 'exactly'} your budget of ${formatMoney(partyBudget(budget, passengers, currency), currency)}${forParty}.`,
  };
}
