import { formatAge } from '@fpt/core/dates';
import {
  describeBags,
  describeFlights,
  describePartyPrice,
  itineraryName,
  movedFlights,
  offerPrice,
  originalPrice,
  priceEach,
  type Offer,
} from '@fpt/core/itineraries';
import { formatMoney, subtractAmounts } from '@fpt/core/money';
import { CABIN_NAMES, countOf } from '@fpt/core/trips';
import { againstBudget } from '@/lib/alerts/wording';
import { PRICES_UNAVAILABLE } from '@/lib/api/failure';
import type { Tone } from '@/lib/tone';
import { isConfirmed, isForAnotherParty, isNoLongerSold, type Standing } from './standing';

const travellers = (count: number) => countOf(count, 'traveller');

function priceChange({ opened, offer }: Standing): string {
  if (opened.passengers === offer.passengers) return `from ${offerPrice(opened)} to ${offerPrice(offer)}`;
  const share = (each: Offer) => formatMoney(priceEach(each), each.currency, each.approx);
  return `from ${share(opened)} to ${share(offer)} each`;
}

/** The line under the price. */
export function describeStanding(standing: Standing, now: number): { text: string; tone: Tone } {
  const { passengers } = standing;
  const party = passengers === standing.opened.passengers ? '' : ` for ${travellers(passengers)}`;
  switch (standing.state) {
    case 'checking':
      return { text: `Checking the price${party}`, tone: 'text' };
    case 'same':
      return { text: `Confirmed ${formatAge(standing.seenAt, now)}`, tone: 'accent' };
    case 'cheaper':
      return { text: `Down ${priceChange(standing)}`, tone: 'accent' };
    case 'dearer':
      return { text: `Up ${priceChange(standing)}`, tone: 'warning' };
    case 'gone':
      return { text: `This fare is gone${party}`, tone: 'danger' };
    case 'unconfirmed':
      return { text: PRICES_UNAVAILABLE, tone: 'warning' };
    case 'offline':
      return { text: "You're offline", tone: 'warning' };
    case 'departed':
      return { text: 'This flight has departed', tone: 'warning' };
  }
}

/** Whom the price is for, and how old it is where the line under it does not say. */
export function describePrice(standing: Standing, now: number): string {
  const { offer, state, seenAt } = standing;
  const party = offer.passengers === 1 ? 'per person' : describePartyPrice(offer);
  const age = `${isConfirmed(standing) ? 'confirmed' : 'last seen'} ${formatAge(seenAt, now)}`;
  return state === 'same' ? party : `${party} · ${age}`;
}

/** There in every state, so that the stepper under it stays put between two taps. */
export function describeBudget(standing: Standing, budget: number): { text: string; tone: Tone } {
  const { offer } = standing;
  return isNoLongerSold(standing)
    ? { text: `Your budget is ${formatMoney(budget, offer.currency)}`, tone: 'muted' }
    : againstBudget(priceEach(offer), budget, offer.currency);
}

export function describeConversion(offer: Offer): string | null {
  const original = originalPrice(offer);
  return original && `Converted from ${original}`;
}

export const describeMoves = ({ opened, offer }: Standing): string =>
  movedFlights(opened, offer)
    .map(({ number, was, now }) => `${number} was ${was}, now ${now}`)
    .join('\n');

export function describePriceGap(other: Offer, gone: Offer): string {
  const gap = subtractAmounts(priceEach(other), priceEach(gone), gone.currency);
  if (gap === 0) return 'same price';
  const each = other.passengers > 1 ? ' each' : '';
  return `${formatMoney(Math.abs(gap), gone.currency)} ${gap < 0 ? 'less' : 'more'}${each}`;
}

export function describeBookTarget(standing: Standing, site: string | undefined): string {
  if (!site) return 'no link to open';
  if (isForAnotherParty(standing)) return `on ${site} · for ${travellers(standing.offer.passengers)}`;
  return standing.state === 'unconfirmed' ? `on ${site} · unconfirmed` : `on ${site}`;
}

export const fareDetails = (offer: Offer): [label: string, value: string | null][] => [
  ['Seller', offer.seller ?? null],
  ['Cabin', offer.cabin_stated ? CABIN_NAMES[offer.cabin] : null],
  ['Cabin bags', describeBags(offer.bags?.cabin)],
  ['Checked bags', describeBags(offer.bags?.checked)],
];

export function textToShare(standing: Standing, url: string | undefined, isSample: boolean): string {
  const { offer } = standing;
  const price = `${isSample ? 'Sample fare: ' : ''}${describePartyPrice(offer)}`;
  const ending = isNoLongerSold(standing) ? [`${price}, no longer on sale`] : [price, ...(url ? [url] : [])];
  return [itineraryName(offer), ...describeFlights(offer), ...ending].join('\n');
}
