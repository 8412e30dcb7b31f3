import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import type { Confirmation } from '@fpt/core/api';
import { dayFromNumber, toInstant } from '@fpt/core/dates';
import { flightsKey, movedFlights, priceEach } from '@fpt/core/itineraries';
import { daySpan, journeyFits, routeOf, type Trip } from '@fpt/core/trips';
import { splitList, tripOf } from '../alerts/rows';
import { refreshPrice } from '../checks/refreshPrice';
import { storeResultFor } from '../checks/storeResults';
import type { AlertRow } from '../db/schema';
import { cheapestFirst, type TripResult } from '../fares/answer';
import type { Fare } from '../fares/fare';
import { searchTrip } from '../fares/searchTrip';
import type { Services } from '../services';
import { distinctFares, loadFares, offerOf, rowOf, storeFares } from './store';

const MAX_ALTERNATIVES = 3;

function tripOfFare(fare: Fare): Trip {
  const day = dayFromNumber(fare.day);
  const returnDay = fare.returnDay === null ? null : dayFromNumber(fare.returnDay);
  return {
    origin_codes: [fare.origin],
    dest_codes: [fare.dest],
    origin_nearby_km: null,
    dest_nearby_km: null,
    depart_from: day,
    depart_to: day,
    return_from: returnDay,
    return_to: returnDay,
    currency: fare.facts.currency,
    cabin: fare.cabin,
    stops: (['direct', 'one'] as const)[fare.stops] ?? 'any',
  };
}

function fitsTrip(trip: Trip, now: number) {
  const [route, days] = [routeOf(trip), daySpan(trip.depart_from, trip.depart_to)];
  return (fare: Fare) => journeyFits(fare, route, days, now);
}

function compare(before: Fare, after: Fare): Confirmation['status'] {
  const [was, is] = [priceEach(before.facts), priceEach(after.facts)];
  const change = before.facts.passengers === after.facts.passengers ? after.price - before.price : is - was;
  return change === 0 ? 'same' : change < 0 ? 'cheaper' : 'dearer';
}

export function createConfirmer(services: Services) {
  const { db, now } = services;
  const underWay = new Map<string, Promise<TripResult>>();

  /** Confirms at the same moment share one call. A finished one is never reused. */
  function sharedSearch(trip: Trip, passengers: number, purpose: 'browse' | 'watch') {
    const key = JSON.stringify([trip, passengers, purpose]);
    const search =
      underWay.get(key) ??
      searchTrip(services, trip, { purpose, passengers }).finally(() => underWay.delete(key));
    underWay.set(key, search);
    return search;
  }

  /** The alert's offers, with those that `seen` speaks for replaced by what it found. */
  async function correctAlert(alert: AlertRow, seenTrip: Trip, seen: TripResult) {
    const stored = await loadFares(db, splitList(alert.offer_ids));
    const wasSearched = fitsTrip(seenTrip, -Infinity);
    const seenFlights = new Set(seen.offers.map(({ facts }) => flightsKey(facts)));
    const standing = stored.filter(
      (fare) => !(seen.complete && wasSearched(fare)) && !seenFlights.has(flightsKey(fare.facts)),
    );
    const offers = distinctFares(
      [...seen.offers, ...standing].filter(fitsTrip(tripOf(alert), now())).sort(cheapestFirst),
    );
    const kept = offers.slice(0, OFFERS_KEPT_PER_ALERT);
    if (kept.map((fare) => rowOf(fare).id).join() === alert.offer_ids) return;
    await storeResultFor(services, alert, { offers: kept, complete: true, askedAt: seen.askedAt });
  }

  /** What the whole alert still has, less what the narrower and fuller search just showed to be gone. */
  async function searchAlert(
    alert: AlertRow,
    gone: Fare,
    seen: TripResult,
    passengers: number,
  ): Promise<TripResult> {
    const found = await sharedSearch(tripOf(alert), passengers, 'watch');
    const wasSearched = fitsTrip(tripOfFare(gone), now());
    const elsewhere = found.offers.filter((fare) => !wasSearched(fare));
    return {
      ...found,
      offers: [...seen.offers.filter(fitsTrip(tripOf(alert), now())), ...elsewhere].sort(cheapestFirst),
    };
  }

  return async function confirm(old: Fare, passengers: number, ownAlert?: AlertRow): Promise<Confirmation> {
    // The alert may have been edited into another trip since it named this offer.
    const isRelated = ownAlert?.currency === old.facts.currency && fitsTrip(tripOf(ownAlert), -Infinity)(old);
    const alert = isRelated ? ownAlert : undefined;
    // A budget is for one adult, and a fare that is gone for three may stand for one.
    const alertToCorrect = passengers === 1 ? alert : undefined;

    const trip = tripOfFare(old);
    const seen = await sharedSearch(trip, passengers, 'browse');
    const sameFlights = seen.offers.filter(({ facts }) => flightsKey(facts) === flightsKey(old.facts));
    const fresh =
      sameFlights.find(
        (fare) => rowOf(fare).id === rowOf(old).id && fare.price === sameFlights[0]!.price && fare.link,
      ) ?? sameFlights[0];
    const status = fresh ? compare(old, fresh) : seen.complete ? 'gone' : 'unknown';

    let alternatives: Fare[] = [];
    if (status === 'gone' && alert) {
      const rest = await searchAlert(alert, old, seen, passengers);
      alternatives = rest.offers.slice(0, MAX_ALTERNATIVES);
      if (alertToCorrect)
        await correctAlert(alert, rest.complete ? tripOf(alert) : trip, { ...rest, complete: true });
    } else if (status === 'gone') {
      alternatives = seen.offers.filter(({ stops }) => stops <= old.stops).slice(0, MAX_ALTERNATIVES);
    } else if (fresh && alertToCorrect) {
      await correctAlert(alertToCorrect, trip, seen);
      // When one fare has risen, the alert's others are likely out of date too.
      if (status === 'dearer') refreshPrice(services, alertToCorrect);
    }
    await storeFares(db, fresh ? [fresh] : alternatives);

    return {
      status,
      offer: offerOf(fresh ?? old),
      previous_price: old.facts.price,
      schedule_changed: fresh !== undefined && movedFlights(old.facts, fresh.facts).length > 0,
      alternatives: distinctFares(alternatives).map(offerOf),
      checked_at: toInstant(now()),
    };
  };
}
