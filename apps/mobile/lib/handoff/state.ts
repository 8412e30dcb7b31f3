/** What Flight detail knows about a fare, and what follows from it. `reducer.ts` has how it changes. */
import { MINUTE_MS } from '@fpt/core/dates';
import { departureTime, priceChange, resolveBookingLink, type Offer } from '@fpt/core/itineraries';

export const CONFIRMED_FOR_MS = 5 * MINUTE_MS;

/** Why a fare could not be confirmed. */
export interface Trouble {
  kind: 'slow' | 'failed' | 'not stored';
  reason: string;
}

/** Times are on the device's clock, which may be off the server's. */
export interface HandOff {
  /** The offer that the screen was opened on. */
  opened: Offer;
  /** The fare that each check asks about: the one opened, or another picked on the same flights. */
  chosen: Offer;
  /** That fare as it is shown. Until a new party has been priced, it is still for the last one. */
  offer: Offer;
  /** What was shown before the last answer. A change is told against it. */
  before: Offer;
  seenAt: number;
  passengers: number;
  /** When the last check ended with an answer, or null when it got none. */
  answeredAt: number | null;
  /** The smallest party that the fare was found gone for. */
  goneFor: number | null;
  otherFares: Offer[];
  alternatives: Offer[];
  /** The check under way. Its answer counts only while it is this very object. */
  check: Check | null;
  trouble: Trouble | null;
  isOnline: boolean;
  /** A tap on Book is waiting for the check. */
  isWaiting: boolean;
  /** The last time that Book came to mean something worse. It is off while that is new. */
  surprise: { at: number; isNew: boolean } | null;
  /** A new object each time that a seller's page is to open. */
  opening: { offer: Offer } | null;
}

export interface Check {
  offer: Offer;
  passengers: number;
}

export type FareState =
  'checking' | 'same' | 'cheaper' | 'dearer' | 'gone' | 'unconfirmed' | 'offline' | 'departed';

const hasLink = (offer: Offer): boolean => resolveBookingLink(offer.booking_url, '') !== null;

export const isPricedForParty = ({ offer, passengers }: HandOff): boolean => offer.passengers === passengers;

export const isGone = ({ goneFor, passengers }: HandOff): boolean =>
  goneFor !== null && passengers >= goneFor;

export const hasDeparted = ({ offer }: HandOff, now: number): boolean => departureTime(offer) <= now;

export const isRecentlyAnswered = ({ answeredAt }: HandOff, now: number): boolean =>
  answeredAt !== null && Math.abs(now - answeredAt) <= CONFIRMED_FOR_MS;

/** Whether the offer shown was found on sale, for this party, in the last 5 minutes. */
export const isConfirmed = (handOff: HandOff, now: number): boolean =>
  isRecentlyAnswered(handOff, now) && isPricedForParty(handOff) && !isGone(handOff);

export function fareStateOf(handOff: HandOff, now: number): FareState {
  if (hasDeparted(handOff, now)) return 'departed';
  if (isGone(handOff)) return 'gone';
  if (!handOff.isOnline) return 'offline';
  if (handOff.trouble) return 'unconfirmed';
  if (handOff.check) return 'checking';
  const change = priceChange(handOff.before, handOff.offer);
  return change === 0 ? 'same' : change < 0 ? 'cheaper' : 'dearer';
}

export const isNoLongerSold = (state: FareState): boolean => state === 'gone' || state === 'departed';

/** Whether a tap on Book is taken. The button is for `offer`, and reads "unconfirmed" while there is `trouble`. */
export const canBook = (handOff: HandOff, now: number): boolean =>
  handOff.isOnline &&
  !isNoLongerSold(fareStateOf(handOff, now)) &&
  isPricedForParty(handOff) &&
  hasLink(handOff.offer) &&
  !handOff.surprise?.isNew;
