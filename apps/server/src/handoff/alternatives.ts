import type { Alternatives } from '@fpt/core/api';
import { daysBetween } from '@fpt/core/dates';
import { fitsTrip } from '@fpt/core/itineraries';
import { pricesUnavailable } from '../errors';
import { offerOf, storeFares } from '../offers/store';
import type { Caller } from '../source/callQueue';
import type { Fare } from '../source/fare';
import { searchTrip } from '../source/searchTrip';
import { firstFlights } from './chooseFare';
import { correctAlert } from './correctAlert';
import type { HandOffNeeds, Question } from './question';

export const MAX_ALTERNATIVES = 3;
/** On a source that answers one date a call, these are the dates nearest to the fare's own. */
const MAX_CALLS = 7;
const FARES_KEPT = 200;
/** Over a longer range, each day's cheapest flight gives choice enough. */
const MOST_DAYS_TO_BROWSE = 7;

/**
 * Searches the rest of the trip that a fare was found for, and corrects its alert. The fare's own airports and
 * days are left to its confirmation, since a wide search may lag behind and still list it.
 */
export async function searchWiderTrip(needs: HandOffNeeds, question: Question, caller: Caller) {
  const { fare, ownTrip, widerTrip, alert } = question;
  if (!widerTrip) return { offers: [], complete: true, hasFailures: false };
  const isShort = daysBetween(widerTrip.depart_from, widerTrip.depart_to) < MOST_DAYS_TO_BROWSE;
  let hasFailures = false;
  const result = await searchTrip(needs, widerTrip, {
    purpose: isShort ? 'browse' : 'watch',
    caller,
    limit: FARES_KEPT,
    partly: { day: fare.day, maxCalls: MAX_CALLS },
    onAnswer: (_call, answer) => void (hasFailures ||= !answer.complete),
  });
  const isOwn = fitsTrip(ownTrip);
  const covers = (other: Fare) => !isOwn(other);
  const offers = result.offers.filter(covers);
  if (alert) await correctAlert(needs, alert, { ...result, offers, covers, isWholeTrip: result.complete });
  const wasCut = result.calls.made < result.calls.needed;
  return { offers, complete: result.complete, hasFailures: wasCut ? hasFailures : !result.complete };
}

/** Finding none is news only when every call that was made got its answer. */
export async function findAlternatives(
  needs: HandOffNeeds,
  question: Question,
  caller: Caller,
): Promise<Alternatives> {
  const { offers, complete, hasFailures } = await searchWiderTrip(needs, question, caller);
  if (hasFailures && offers.length === 0) throw pricesUnavailable();
  const alternatives = firstFlights(offers, MAX_ALTERNATIVES);
  await storeFares(needs.db, alternatives);
  return { alternatives: alternatives.map(offerOf), complete };
}
