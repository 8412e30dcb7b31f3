import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { fitsTrip, flightsKey } from '@fpt/core/itineraries';
import type { Trip } from '@fpt/core/trips';
import { findOwnAlert } from '../alerts/queries';
import { splitList, tripOf } from '../alerts/rows';
import { storeResultFor } from '../alerts/storeResults';
import type { AlertRow } from '../db/schema';
import { cheapestFirst } from '../source/answer';
import type { TripResult } from '../source/tripResult';
import { distinctFares, type Fare } from '../source/fare';
import type { Services } from '../services';
import { loadFares, rowOf } from '../offers/store';

/** What a search found, with the trip that it speaks for. */
export interface Sighting extends TripResult {
  trip: Trip;
}

/** A sighting replaces the flights that it lists and, when it is complete, all others of its trip. */
function overlay(known: readonly Fare[], seen: Sighting): Fare[] {
  const wasSearched = fitsTrip(seen.trip);
  const seenFlights = new Set(seen.offers.map(({ facts }) => flightsKey(facts)));
  const standing = known.filter(
    (fare) => !(seen.complete && wasSearched(fare)) && !seenFlights.has(flightsKey(fare.facts)),
  );
  return [...seen.offers, ...standing];
}

/** The fares that fit an alert, cheapest first, once each sighting in turn has overruled what was known. */
export const faresForAlert = (alert: AlertRow, known: Fare[], sightings: Sighting[], now: number): Fare[] =>
  distinctFares(
    sightings
      .reduce(overlay, known)
      .filter(fitsTrip(tripOf(alert), now))
      .sort(cheapestFirst),
  );

/** Brings an alert's stored price and offers into line with `sightings`. It never notifies. */
export async function correctAlert(
  services: Services,
  alert: AlertRow,
  sightings: Sighting[],
): Promise<void> {
  const { db, now } = services;
  // A cycle may have stored other offers while the source was being asked.
  const current = await findOwnAlert(db, alert.user_id, alert.id);
  if (!current) return;
  const stored = await loadFares(db, splitList(current.offer_ids));
  const offers = faresForAlert(alert, stored, sightings, now()).slice(0, OFFERS_KEPT_PER_ALERT);
  if (offers.map((fare) => rowOf(fare).id).join() === current.offer_ids) return;
  const askedAt = Math.max(...sightings.map((seen) => seen.askedAt));
  await storeResultFor(services, alert, { offers, complete: true, askedAt });
}
