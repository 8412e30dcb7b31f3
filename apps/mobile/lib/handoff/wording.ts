import type { Confirmation } from '@fpt/core/api';
import { formatAge } from '@fpt/core/dates';
import { movedFlights, priceEach, type Offer } from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import { PRICES_UNAVAILABLE } from '@/lib/api/failure';
import type { Tone } from '@/lib/tone';

interface Check {
  offer: Offer;
  answer?: Confirmation;
  isChecking: boolean;
  hasLeft: boolean;
  isOnline: boolean;
  checkedAt: number;
  now: number;
}

/** Where a flight's confirmation stands, against the offer that was opened. */
export function describeCheck(check: Check, opened: Offer): { title: string; text?: string; tone: Tone } {
  const { offer, answer, now } = check;
  const text = `Last price, seen ${formatAge(offer.fetched_at, now)}.`;
  if (check.hasLeft) return { title: 'This flight has departed', tone: 'warning' };
  if (!check.isOnline) return { title: "You're offline", text, tone: 'warning' };
  if (check.isChecking) return { title: 'Checking the price', text, tone: 'text' };
  if (!answer) return { title: PRICES_UNAVAILABLE, text, tone: 'warning' };
  if (answer.status === 'gone') return { title: 'This fare is gone', tone: 'danger' };
  const confirmed = `Confirmed ${formatAge(check.checkedAt, now)}`;
  const moves = movedFlights(opened, offer)
    .map((flight) => `${flight.number} was ${flight.was}, now ${flight.now}.`)
    .join(' ');
  if (answer.status === 'same')
    return moves
      ? { title: 'The times moved', text: moves, tone: 'warning' }
      : { title: confirmed, tone: 'accent' };
  const [was, is] = [opened, offer].map((each) => formatMoney(priceEach(each), each.currency, each.approx));
  const isCheaper = answer.status === 'cheaper';
  return {
    title: `${isCheaper ? 'Down' : 'Up'} from ${was} to ${is}`,
    text: `${confirmed}. ${moves}`,
    tone: isCheaper ? 'accent' : 'warning',
  };
}
