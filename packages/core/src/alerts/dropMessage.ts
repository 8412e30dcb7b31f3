import { placeName } from '../airports';
import { dayOf, formatDay } from '../dates';
import { airportLabel, endsOf, type Offer } from '../itineraries';
import { formatMoney } from '../money';

export function dropMessage(
  offer: Offer,
  budget: number,
  isSample: boolean,
): { title: string; body: string } {
  const { first, last } = endsOf(offer.segments);
  const price = formatMoney(offer.price, offer.currency, offer.approx);
  const homeward = offer.return_segments?.[0];
  const back = homeward ? `, back ${formatDay(dayOf(homeward.depart_at))}` : '';
  return {
    title: `${placeName([first.from_code])} to ${placeName([last.to_code])}: ${price}`,
    body:
      `${isSample ? 'Sample fare: ' : ''}${price} per person, ` +
      `${airportLabel(first.from_code)} to ${airportLabel(last.to_code)} ` +
      `on ${formatDay(dayOf(first.depart_at))}${back}. ` +
      `Your budget is ${formatMoney(budget, offer.currency)}.`,
  };
}
