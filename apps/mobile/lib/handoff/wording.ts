import type { Alert, PricePoint } from '@fpt/core/api';
import { formatAge } from '@fpt/core/dates';
import {
  describeBaggage,
  describeBags,
  describeFlights,
  describePartyPrice,
  isSameSeller,
  itineraryName,
  movedFlights,
  offerPrice,
  originalPrice,
  priceChange,
  priceEach,
  type Offer,
} from '@fpt/core/itineraries';
import { formatMoney, partyBudget } from '@fpt/core/money';
import { CABIN_NAMES, describeParty } from '@fpt/core/trips';
import { againstBudget } from '@/lib/alerts/wording';
import type { Tone } from '@/lib/tone';
import { describeAgainstHistory, describeLow } from './history';
import { fareStateOf, isConfirmed, isNoLongerSold, isPricedForParty, type HandOff } from './state';

interface Line {
  text: string;
  tone: Tone;
}

function describeChange({ before, offer }: HandOff): string {
  if (before.passengers === offer.passengers) return `from ${offerPrice(before)} to ${offerPrice(offer)}`;
  const share = (each: Offer) => formatMoney(priceEach(each), each.currency, each.approx);
  return `from ${share(before)} to ${share(offer)} each`;
}

/** The line under the price. */
export function describeState(handOff: HandOff, now: number): Line {
  const { passengers, goneFor, opened, trouble, seenAt } = handOff;
  const forParty = (count: number) => (count === opened.passengers ? '' : ` for ${describeParty(count)}`);
  const goodNews = isConfirmed(handOff, now) ? 'accent' : 'text';
  switch (fareStateOf(handOff, now)) {
    case 'checking':
      return { text: `Checking the price${forParty(passengers)}`, tone: 'text' };
    case 'same':
      return { text: `Confirmed ${formatAge(seenAt, now)}`, tone: goodNews };
    case 'cheaper':
      return { text: `Down ${describeChange(handOff)}`, tone: goodNews };
    case 'dearer':
      return { text: `Up ${describeChange(handOff)}`, tone: 'warning' };
    case 'gone':
      return { text: `This fare is gone${forParty(goneFor!)}`, tone: 'danger' };
    case 'unconfirmed':
      return { text: trouble!.reason, tone: 'warning' };
    case 'offline':
      return { text: "You're offline", tone: 'warning' };
    case 'departed':
      return { text: 'This flight has departed', tone: 'warning' };
  }
}

/** Whom the price is for, and how old it is where the line under it does not say. */
export function describePrice(handOff: HandOff, now: number): string {
  const { offer, seenAt } = handOff;
  const state = fareStateOf(handOff, now);
  const party = offer.passengers === 1 ? 'per person' : describePartyPrice(offer);
  const age = `${state === 'cheaper' || state === 'dearer' ? 'confirmed' : 'last seen'} ${formatAge(seenAt, now)}`;
  return state === 'same' ? party : `${party} · ${age}`;
}

/** The large price is the party's total, so it is held against the party's budget. */
export function describeBudget(handOff: HandOff, { max_price, currency }: Alert, now: number): Line {
  const { price, passengers } = handOff.offer;
  const budget = partyBudget(max_price, passengers, currency);
  const party = passengers > 1 ? ` for ${passengers}` : '';
  const { text, tone }: Line = isNoLongerSold(fareStateOf(handOff, now))
    ? { text: `Your budget is ${formatMoney(budget, currency)}`, tone: 'muted' }
    : againstBudget(price, budget, currency);
  return { text: text + party, tone };
}

/** There in every state once a history is known, so that the stepper under it stays put between two taps. */
export function describeHistory(handOff: HandOff, alert: Alert, history: PricePoint[], now: number) {
  const { offer } = handOff;
  if (history.length === 0) return null;
  if (offer.passengers !== alert.passengers)
    return describeLow(history, alert.passengers, ` for ${alert.passengers}`);
  return isNoLongerSold(fareStateOf(handOff, now))
    ? describeLow(history, alert.passengers)
    : describeAgainstHistory(priceEach(offer), history, alert.passengers, now);
}

export function describeConversion(offer: Offer): string | null {
  const original = originalPrice(offer);
  return original && `Converted from ${original}`;
}

export const describeMoves = ({ opened, offer }: HandOff): string =>
  movedFlights(opened, offer)
    .map(({ number, was, now }) => `${number} was ${was}, now ${now}`)
    .join('\n');

export function describeNewSeller({ chosen, offer }: HandOff): string | null {
  if (isSameSeller(chosen, offer)) return null;
  const now = `${offer.seller ?? 'Another seller'} has the same flights, and includes no less.`;
  return chosen.seller ? `${chosen.seller} no longer sells this fare. ${now}` : now;
}

export function describePriceGap(other: Offer, gone: Offer): string {
  const gap = priceChange(gone, other);
  if (gap === 0) return 'same price';
  const each = other.passengers === gone.passengers ? '' : ' each';
  return `${formatMoney(Math.abs(gap), gone.currency)} ${gap < 0 ? 'less' : 'more'}${each}`;
}

function describeDifference(other: Offer, offer: Offer): string {
  const bags = other.bags?.checked ?? 0;
  if (bags === 1 && !offer.bags?.checked) return 'With a checked bag';
  if (bags > (offer.bags?.checked ?? 0)) return `With ${describeBaggage(other)}`;
  if (describeBaggage(other) !== describeBaggage(offer)) return describeBaggage(other);
  if (other.self_transfer !== offer.self_transfer && (other.self_transfer || offer.self_transfer))
    return other.self_transfer ? 'On separate tickets' : 'With no self-transfer stated';
  return isSameSeller(other, offer) ? 'Another fare' : `From ${other.seller ?? 'another seller'}`;
}

/** "With a checked bag" and "+€36": how another fare on the same flights differs from the one shown. */
export function describeOtherFare(other: Offer, offer: Offer) {
  const gap = priceChange(offer, other);
  const title = describeDifference(other, offer);
  const details = [
    !isSameSeller(other, offer) && !title.startsWith('From ') && `From ${other.seller ?? 'another seller'}`,
    other.self_transfer && !offer.self_transfer && title !== 'On separate tickets' && 'Separate tickets',
    other.booking_url === null && 'No link to book',
  ];
  return {
    title,
    detail: details.filter(Boolean).join(' · '),
    gap: gap === 0 ? 'Same price' : `${gap < 0 ? '−' : '+'}${formatMoney(Math.abs(gap), offer.currency)}`,
  };
}

export function describeBookButton(handOff: HandOff, site: string | undefined) {
  const { offer, passengers, trouble, isWaiting } = handOff;
  if (!isPricedForParty(handOff)) {
    const state = handOff.check ? 'checking the price' : 'no price';
    return { label: 'Book', caption: `${state} for ${describeParty(passengers)}` };
  }
  const label = `Book for ${offerPrice(offer)}`;
  if (!site) return { label, caption: 'no link to open' };
  if (isWaiting) return { label, caption: 'checking the price first' };
  const where = `${passengers > 1 ? `for ${describeParty(passengers)} ` : ''}on ${site}`;
  return trouble
    ? { label: 'Book unconfirmed', caption: `last seen at ${offerPrice(offer)} ${where}` }
    : { label, caption: where };
}

export const fareDetails = (offer: Offer): [label: string, value: string | null][] => [
  ['Seller', offer.seller ?? null],
  ['Cabin', offer.cabin_stated ? CABIN_NAMES[offer.cabin] : null],
  ['Cabin bags', describeBags(offer.bags?.cabin)],
  ['Checked bags', describeBags(offer.bags?.checked)],
];

export function textToShare(
  handOff: HandOff,
  url: string | undefined,
  isSample: boolean,
  now: number,
): string {
  const { offer, seenAt } = handOff;
  const price = `${isSample ? 'Sample fare: ' : ''}${describePartyPrice(offer)}`;
  const doubt = isConfirmed(handOff, now) ? '' : `, unconfirmed (last seen ${formatAge(seenAt, now)})`;
  const ending = isNoLongerSold(fareStateOf(handOff, now))
    ? [`${price}, no longer on sale`]
    : [price + doubt, ...(url ? [url] : [])];
  return [itineraryName(offer), ...describeFlights(offer), describeBaggage(offer), ...ending].join('\n');
}
