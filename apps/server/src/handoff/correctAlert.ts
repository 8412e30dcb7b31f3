import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { fitsTrip, isSameFare } from '@fpt/core/itineraries';
import { findOwnAlert } from '../alerts/queries';
import { splitList, tripOf } from '../alerts/rows';
import { storeCorrection } from '../alerts/storeResults';
import type { AlertRow } from '../db/schema';
import { loadFares } from '../offers/store';
import { cheapestFirst } from '../source/answer';
import { offerIdOf, type Fare } from '../source/fare';
import type { TripResult } from '../source/tripResult';
import { firstFlights } from './chooseFare';
import type { HandOffNeeds } from './question';

/** What a search of a part of an alert's trip found. */
export interface Findings extends TripResult {
  /** Whether a fare is in that part. */
  covers(fare: Fare): boolean;
  /** True when nothing of the trip is left unsearched. */
  isWholeTrip?: boolean;
}

/** Findings replace the fares that they list and, when they are complete, all others that they cover. */
function overlay(known: Fare[], { offers, complete, covers }: Findings): Fare[] {
  const isReplaced = (fare: Fare) =>
    complete ? covers(fare) : offers.some(({ facts }) => isSameFare(facts, fare.facts));
  return [...offers, ...known.filter((fare) => !isReplaced(fare))];
}

/** Brings an alert's stored price and offers into line with `findings`. It never notifies. */
export async function correctAlert(
  { db, now }: Pick<HandOffNeeds, 'db' | 'now'>,
  alert: AlertRow,
  findings: Findings,
): Promise<void> {
  // A check may have stored other offers while the source was being asked.
  const current = await findOwnAlert(db, alert.user_id, alert.id);
  if (!current) return;
  const known = await loadFares(db, splitList(current.offer_ids));
  const fitting = overlay(known, findings).filter(fitsTrip(tripOf(alert), now()));
  const offers = firstFlights(fitting.sort(cheapestFirst), OFFERS_KEPT_PER_ALERT);
  if (offers.map(offerIdOf).join() === current.offer_ids && !findings.isWholeTrip) return;
  await storeCorrection(db, alert, { ...findings, offers }, now());
}
