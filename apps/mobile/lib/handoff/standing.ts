/** The rules of the hand-off: where a fare stands, and what a tap on Book may open. */
import type { Confirmation } from '@fpt/core/api';
import { MINUTE_MS } from '@fpt/core/dates';
import { departureTime, movedFlights, priceEach, type Offer } from '@fpt/core/itineraries';
import type { CachedFlight } from '@/lib/stores/flights';

/** Real offers and their links live from 15 minutes up. */
const TRUSTED_FOR_MS = 15 * MINUTE_MS;

/** A confirmation that knew the answer. `receivedAt` is on the device's clock, which may be off the server's. */
export type Answer = Confirmation & { status: 'same' | 'cheaper' | 'dearer' | 'gone'; receivedAt: number };

export type FareState = Answer['status'] | 'checking' | 'unconfirmed' | 'offline' | 'departed';

export interface Situation {
  flight: CachedFlight;
  passengers: number;
  /** The last answer for this party. */
  answer?: Answer;
  /** The last answer for another party, shown until this one's arrives. */
  earlierAnswer?: Answer;
  request: 'under way' | 'failed' | 'answered';
  isOnline: boolean;
  now: number;
}

export interface Standing {
  state: FareState;
  /** The offer that the screen was opened on. Changes are told against it. */
  opened: Offer;
  /** The best that is known of it now. */
  offer: Offer;
  seenAt: number;
  passengers: number;
  alternatives: Offer[];
}

function stateOf({ flight, passengers, answer, request, isOnline, now }: Situation, offer: Offer): FareState {
  if (departureTime(offer) <= now) return 'departed';
  // Only a newer answer brings back a fare found gone: a failed check must not.
  const isGone = answer ? answer.status === 'gone' : flight.goneAt && passengers === flight.offer.passengers;
  if (isGone) return 'gone';
  if (!isOnline) return 'offline';
  if (request === 'failed') return 'unconfirmed';
  return request === 'answered' && answer ? answer.status : 'checking';
}

export function standingOf(situation: Situation): Standing {
  const { flight, passengers, answer, earlierAnswer } = situation;
  const found = [answer, earlierAnswer].find((each) => each && each.status !== 'gone');
  const offer = found?.offer ?? flight.latest ?? flight.offer;
  return {
    state: stateOf(situation, offer),
    opened: flight.offer,
    offer,
    seenAt: found?.receivedAt ?? Date.parse(offer.fetched_at),
    passengers,
    alternatives: answer?.alternatives ?? [],
  };
}

export const isConfirmed = ({ state }: Standing): boolean =>
  state === 'same' || state === 'cheaper' || state === 'dearer';

export const isBookable = (standing: Standing): boolean =>
  isConfirmed(standing) || standing.state === 'checking' || standing.state === 'unconfirmed';

export const isNoLongerSold = ({ state }: Standing): boolean => state === 'gone' || state === 'departed';

export const isForAnotherParty = ({ offer, passengers }: Standing): boolean =>
  offer.passengers !== passengers;

/** Once a check has failed there is nothing to wait for. */
export const mustWaitForAnswer = (standing: Standing, now: number): boolean =>
  standing.state !== 'unconfirmed' && (now - standing.seenAt > TRUSTED_FOR_MS || isForAnotherParty(standing));

/** Totals where they compare, since a small rise can round away in a share. */
export const hasRisen = (from: Offer, to: Offer): boolean =>
  from.passengers === to.passengers ? to.price > from.price : priceEach(to) > priceEach(from);

/** What a tap that waited opens: nothing that the traveller should look at first. */
export function offerAfterWait(tapped: Standing, answer: Answer | undefined): Offer | null {
  if (!answer) return isForAnotherParty(tapped) ? null : tapped.offer;
  const isAsTapped =
    answer.status !== 'gone' &&
    !hasRisen(tapped.offer, answer.offer) &&
    movedFlights(tapped.offer, answer.offer).length === 0;
  return isAsTapped ? answer.offer : null;
}
