import type { DestinationCard, LowestPrice } from '@fpt/core/api';
import { formatDay } from '@fpt/core/dates';
import { formatMoney, subtractAmounts } from '@fpt/core/money';
import { toFailure } from '@/lib/api/failure';
import type { Tone } from '@/lib/tone';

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

const faceWithPrice = (label: string, amount: number, { currency, approx }: LowestPrice): CardFace => ({
  label: approx ? `${label}, approx.` : label,
  price: formatMoney(amount, currency),
});

export const frontOf = (card: DestinationCard): CardFace =>
  faceWithPrice('Lowest price', card.min_price, card);

function describeChange({ min_price, currency }: DestinationCard, livePrice: number): Partial<CardFace> {
  const rise = subtractAmounts(livePrice, min_price, currency);
  if (rise === 0) return { note: 'Same as listed' };
  const change = `${formatMoney(Math.abs(rise), currency)} from ${formatMoney(min_price, currency)}`;
  return rise < 0
    ? { note: `Down ${change}`, noteTone: 'accent' }
    : { note: `Up ${change}`, noteTone: 'warning' };
}

export function backOf(card: DestinationCard, live: LowestPrice | undefined, error: unknown): CardFace {
  const label = 'Live price';
  if (error) return { label, note: toFailure(error).message, noteTone: 'warning' };
  if (!live) return { label, note: 'Checking the fare…' };
  if (live.min_price === null) return { label, note: 'No fares left on these dates. Try other days.' };
  return { ...faceWithPrice(label, live.min_price, live), ...describeChange(card, live.min_price) };
}
