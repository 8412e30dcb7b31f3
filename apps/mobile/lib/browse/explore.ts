import type { DestinationCard, LowestPrice } from '@fpt/core/api';
import { formatDay } from '@fpt/core/dates';
import { formatMoney, subtractAmounts } from '@fpt/core/money';
import { TRIP_DEFAULTS, type Trip } from '@fpt/core/trips';
import { toFailure } from '@/lib/api/failure';
import type { Tone } from '@/lib/tone';
import { ageOfPrice } from './age';
import type { SeenPrice } from './seenPrices';

/** What one side of a destination card says about the fare. */
export interface CardFace {
  label: string;
  price?: string;
  note?: string;
  noteTone?: Tone;
}

export const describeCardDates = ({ depart_date, return_date }: DestinationCard): string =>
  return_date
    ? `${formatDay(depart_date)} to ${formatDay(return_date)}`
    : `${formatDay(depart_date)}, one way`;

export const tripOfCard = (origin: string, card: DestinationCard): Trip => ({
  ...TRIP_DEFAULTS,
  origin_codes: [origin],
  dest_codes: [card.dest_code],
  depart_from: card.depart_date,
  depart_to: card.depart_date,
  return_from: card.return_date,
  return_to: card.return_date,
  currency: card.currency,
});

function faceOf(label: string, { min_price, currency, approx }: LowestPrice): CardFace {
  if (min_price === null) return { label, note: 'No fares left on these dates. Try other days.' };
  return { label: approx ? `${label}, approx.` : label, price: formatMoney(min_price, currency) };
}

function faceOfSeen(labelWhileCurrent: string, seen: SeenPrice, now: number): CardFace {
  const age = ageOfPrice(seen.at, now);
  return faceOf(age ? `Price ${age}` : labelWhileCurrent, seen);
}

/** The listed price, until the card's own flights have been seen at another. */
export const frontOf = (card: DestinationCard, seen: SeenPrice | undefined, now: number): CardFace =>
  seen ? faceOfSeen('Lowest price', seen, now) : faceOf('Lowest price', card);

function describeChange({ min_price, currency }: DestinationCard, livePrice: number): Partial<CardFace> {
  const rise = subtractAmounts(livePrice, min_price, currency);
  if (rise === 0) return { note: 'Same as listed' };
  const change = `${formatMoney(Math.abs(rise), currency)} from ${formatMoney(min_price, currency)}`;
  return rise < 0
    ? { note: `Down ${change}`, noteTone: 'accent' }
    : { note: `Up ${change}`, noteTone: 'warning' };
}

/** `seen` is missing while the fare is being checked. */
export function backOf(
  card: DestinationCard,
  seen: SeenPrice | undefined,
  error: unknown,
  now: number,
): CardFace {
  const label = 'Live price';
  if (error) return { label, note: toFailure(error).message, noteTone: 'warning' };
  if (!seen) return { label, note: 'Checking the fare…' };
  const face = faceOfSeen(label, seen, now);
  if (seen.min_price === null || ageOfPrice(seen.at, now)) return face;
  return { ...face, ...describeChange(card, seen.min_price) };
}
