import type { Confirmation } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { areSameFlights, fitsTrip, isSameSeller, movedFlights, priceChange } from '@fpt/core/itineraries';
import { ApiError } from '../errors';
import { offerOf, storeFares } from '../offers/store';
import type { Caller } from '../source/callQueue';
import type { Fare } from '../source/fare';
import { searchTrip } from '../source/searchTrip';
import type { TripResult } from '../source/tripResult';
import { MAX_ALTERNATIVES, searchWiderTrip } from './alternatives';
import { chooseFare, firstFlights } from './chooseFare';
import { correctAlert } from './correctAlert';
import type { HandOffNeeds, Question } from './question';

const MAX_OTHER_FARES = 20;

function statusOf(asked: Fare, fresh: Fare | undefined, found: TripResult): Confirmation['status'] {
  if (!fresh) return found.complete ? 'gone' : 'unknown';
  const change = priceChange(asked.facts, fresh.facts);
  return change === 0 ? 'same' : change < 0 ? 'cheaper' : 'dearer';
}

/** Other fares on the same flights come first, but leave a place for another flight. */
function alternativesIn(
  found: TripResult,
  otherFares: Fare[],
  { fare, ownTrip, widerTrip }: Question,
): Fare[] {
  const fits = fitsTrip(widerTrip ?? ownTrip);
  const onOtherFlights = found.offers.filter(
    (other) => fits(other) && !areSameFlights(other.facts, fare.facts),
  );
  const onSameFlights = otherFares.slice(0, MAX_ALTERNATIVES - Math.min(onOtherFlights.length, 1));
  return [...onSameFlights, ...firstFlights(onOtherFlights, MAX_ALTERNATIVES - onSameFlights.length)];
}

export function createConfirmer(needs: HandOffNeeds & { inBackground(work: () => Promise<void>): void }) {
  const { db, now } = needs;
  const underWay = new Map<string, Promise<TripResult>>();

  /** Confirms at the same moment share one call, so none of them may cancel it. A finished one is never reused. */
  function searchOwnTrip({ ownTrip }: Question, payer: Omit<Caller, 'urgency'>) {
    const key = JSON.stringify(ownTrip);
    const caller: Caller = { ...payer, urgency: 'confirm', signal: undefined };
    const search =
      underWay.get(key) ??
      searchTrip(needs, ownTrip, { purpose: 'browse', caller }).finally(() => underWay.delete(key));
    underWay.set(key, search);
    return search;
  }

  /** When one fare has risen, the alert's others are likely out of date too. */
  async function refreshAlert(question: Question, payer: Omit<Caller, 'urgency'>) {
    await searchWiderTrip(needs, question, { ...payer, urgency: 'search', signal: undefined }).catch(
      (error) => {
        if (!(error instanceof ApiError)) throw error;
      },
    );
  }

  /** Answers after one call, whatever that finds. */
  return async function confirm(question: Question, payer: Omit<Caller, 'urgency'>): Promise<Confirmation> {
    const { fare: asked, ownTrip, alert } = question;
    const found = await searchOwnTrip(question, payer);
    const { fresh, others } = chooseFare(asked, found);
    const status = statusOf(asked, fresh, found);
    const otherFares = others.slice(0, MAX_OTHER_FARES);
    const alternatives = status === 'gone' ? alternativesIn(found, otherFares, question) : [];
    await storeFares(db, [...(fresh ? [fresh] : []), ...otherFares, ...alternatives]);

    if (status !== 'same' && status !== 'unknown') needs.fares.recentSearches.forget(asked);
    if (alert && status !== 'unknown')
      await correctAlert(needs, alert, { ...found, covers: fitsTrip(ownTrip) });
    if (alert && status === 'dearer') needs.inBackground(() => refreshAlert(question, payer));

    return {
      status,
      offer: offerOf(fresh ?? asked),
      previous_price: asked.facts.price,
      schedule_changed: fresh !== undefined && movedFlights(asked.facts, fresh.facts).length > 0,
      seller_changed: fresh !== undefined && !isSameSeller(asked.facts, fresh.facts),
      other_fares: otherFares.map(offerOf),
      alternatives: alternatives.map(offerOf),
      checked_at: toInstant(now()),
    };
  };
}
