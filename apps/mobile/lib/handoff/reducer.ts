/** Every change of state on Flight detail. It is pure: the screen runs the checks and opens the pages it names. */
import type { Confirmation } from '@fpt/core/api';
import { includesNoLess, isSameSeller, movedFlights, priceChange, type Offer } from '@fpt/core/itineraries';
import {
  canBook,
  hasDeparted,
  isConfirmed,
  isGone,
  isPricedForParty,
  isRecentlyAnswered,
  type Check,
  type HandOff,
  type Trouble,
} from './state';

/** A confirmation that knew the answer. */
export type Answer = Pick<Confirmation, 'offer' | 'other_fares' | 'alternatives' | 'checked_at'> & {
  isGone: boolean;
};

export type HandOffEvent =
  | { type: 'answered'; check: Check; answer: Answer }
  | { type: 'failed'; check: Check; trouble: Trouble }
  /** `touchedAt` is when the finger came down. */
  | { type: 'tapped'; touchedAt: number }
  | { type: 'waited too long' }
  | { type: 'surprise passed' }
  | { type: 'party changed'; passengers: number }
  | { type: 'fare picked'; fare: Offer }
  | { type: 'retried' }
  | { type: 'left' }
  | { type: 'returned' }
  | { type: 'connection changed'; isOnline: boolean };

const TOO_SLOW: Trouble = { kind: 'slow', reason: 'The price check is taking too long' };

export interface Opening {
  opened: Offer;
  /** The fare as it was last shown, perhaps for another party. */
  shown: Offer;
  /** It was found gone for the party of `opened`. */
  wasGone: boolean;
  isOnline: boolean;
}

export function startHandOff({ opened, shown, wasGone, isOnline }: Opening, now: number): HandOff {
  const handOff: HandOff = {
    opened,
    chosen: opened,
    offer: shown,
    before: shown,
    seenAt: Date.parse(shown.fetched_at),
    passengers: shown.passengers,
    answeredAt: null,
    goneFor: wasGone ? opened.passengers : null,
    otherFares: [],
    alternatives: [],
    check: null,
    trouble: null,
    isOnline,
    isWaiting: false,
    surprise: null,
    opening: null,
  };
  return withNewCheck(handOff, now);
}

function withNewCheck(handOff: HandOff, now: number): HandOff {
  const { chosen: offer, passengers, isOnline } = handOff;
  const check = isOnline && !hasDeparted(handOff, now) ? { offer, passengers } : null;
  return { ...handOff, check, trouble: null };
}

const withCheck = (handOff: HandOff, now: number) => (handOff.check ? handOff : withNewCheck(handOff, now));

const withOpening = (handOff: HandOff): HandOff => ({ ...handOff, opening: { offer: handOff.offer } });

const withTrouble = (handOff: HandOff, trouble: Trouble, now: number): HandOff => ({
  ...handOff,
  trouble,
  answeredAt: null,
  isWaiting: false,
  surprise: handOff.trouble ? handOff.surprise : { at: now, isNew: true },
});

/** Whether the traveller should look at `after` before it can be booked. */
const isSurprising = (before: Offer, after: Offer) =>
  priceChange(before, after) > 0 ||
  !isSameSeller(before, after) ||
  !includesNoLess(after, before) ||
  movedFlights(before, after).length > 0;

function withAnswer(asking: HandOff, answer: Answer, now: number): HandOff {
  const { passengers, goneFor, offer: before } = asking;
  const handOff = { ...asking, check: null, trouble: null, answeredAt: now, isWaiting: false };
  if (answer.isGone) {
    const smallest = Math.min(passengers, goneFor ?? passengers);
    return { ...handOff, goneFor: smallest, otherFares: [], alternatives: answer.alternatives };
  }
  const found: HandOff = {
    ...handOff,
    offer: answer.offer,
    before,
    seenAt: now,
    goneFor: isGone(asking) ? null : goneFor,
    otherFares: answer.other_fares,
    alternatives: [],
    surprise: isSurprising(before, answer.offer) ? { at: now, isNew: true } : asking.surprise,
  };
  return asking.isWaiting && canBook(found, now) ? withOpening(found) : found;
}

function withTap(handOff: HandOff, touchedAt: number, now: number): HandOff {
  const isForOlderButton =
    handOff.surprise !== null && touchedAt <= handOff.surprise.at && handOff.surprise.at <= now;
  if (!canBook(handOff, now) || handOff.isWaiting || isForOlderButton) return handOff;
  if (handOff.trouble || isConfirmed(handOff, now)) return withOpening(handOff);
  return { ...withCheck(handOff, now), isWaiting: true };
}

function withParty(handOff: HandOff, passengers: number, now: number): HandOff {
  if (passengers === handOff.passengers) return handOff;
  // An answer that the fare is gone says nothing of the offer shown.
  const answeredAt = isGone(handOff) ? null : handOff.answeredAt;
  const changed = { ...handOff, passengers, answeredAt, alternatives: [], isWaiting: false };
  return isConfirmed(changed, now) ? { ...changed, check: null } : withNewCheck(changed, now);
}

function withFare(handOff: HandOff, fare: Offer, now: number): HandOff {
  if (!handOff.otherFares.includes(fare) || !isPricedForParty(handOff)) return handOff;
  const otherFares = [handOff.offer, ...handOff.otherFares.filter((other) => other !== fare)];
  otherFares.sort((a, b) => a.price - b.price);
  const picked = {
    ...handOff,
    chosen: fare,
    offer: fare,
    before: fare,
    otherFares,
    goneFor: null,
    isWaiting: false,
  };
  return isConfirmed(picked, now) ? { ...picked, check: null } : withNewCheck(picked, now);
}

export function nextHandOff(handOff: HandOff, event: HandOffEvent, now: number): HandOff {
  switch (event.type) {
    case 'answered':
      return event.check === handOff.check ? withAnswer(handOff, event.answer, now) : handOff;
    case 'failed':
      return event.check === handOff.check
        ? withTrouble({ ...handOff, check: null }, event.trouble, now)
        : handOff;
    case 'tapped':
      return withTap(handOff, event.touchedAt, now);
    case 'waited too long':
      return handOff.isWaiting ? withTrouble(handOff, TOO_SLOW, now) : handOff;
    case 'surprise passed':
      return { ...handOff, surprise: handOff.surprise && { ...handOff.surprise, isNew: false } };
    case 'party changed':
      return withParty(handOff, event.passengers, now);
    case 'fare picked':
      return withFare(handOff, event.fare, now);
    case 'retried':
      return withCheck(handOff, now);
    case 'left':
      return handOff.isWaiting ? { ...handOff, isWaiting: false } : handOff;
    case 'returned':
      return isRecentlyAnswered(handOff, now) ? handOff : withCheck(handOff, now);
    case 'connection changed':
      if (event.isOnline === handOff.isOnline) return handOff;
      return withNewCheck({ ...handOff, isOnline: event.isOnline, isWaiting: false }, now);
  }
}
