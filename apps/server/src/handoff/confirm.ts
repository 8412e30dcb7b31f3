import type { Confirmation } from '@fpt/core/api';
import { dayFromNumber, toInstant } from '@fpt/core/dates';
import { fitsTrip, flightsKey, movedFlights, priceEach } from '@fpt/core/itineraries';
import { type Trip, TRIP_DEFAULTS } from '@fpt/core/trips';
import { tripOf } from '../alerts/rows';
import type { AlertRow } from '../db/schema';
import { distinctFares, type Fare } from '../source/fare';
import { searchTrip } from '../source/searchTrip';
import type { Services } from '../services';
import { correctAlert, faresForAlert, type Sighting } from './correctAlert';
import { offerOf, rowOf, storeFares } from '../offers/store';

const MAX_ALTERNATIVES = 3;

function tripOfFare(fare: Fare): Trip {
  const day = dayFromNumber(fare.day);
  const returnDay = fare.returnDay === null ? null : dayFromNumber(fare.returnDay);
  return {
    ...TRIP_DEFAULTS,
    origin_codes: [fare.origin],
    dest_codes: [fare.dest],
    depart_from: day,
    depart_to: day,
    return_from: returnDay,
    return_to: returnDay,
    currency: fare.facts.currency,
    cabin: fare.cabin,
    stops: (['direct', 'one'] as const)[fare.stops] ?? 'any',
  };
}

function compare(before: Fare, after: Fare): Confirmation['status'] {
  const [was, is] = [priceEach(before.facts), priceEach(after.facts)];
  const change = before.facts.passengers === after.facts.passengers ? after.price - before.price : is - was;
  return change === 0 ? 'same' : change < 0 ? 'cheaper' : 'dearer';
}

/** The cheapest seller of the same flights. At an equal price the one asked about stays, if it has a link. */
function freshFareOf(old: Fare, onSale: readonly Fare[]): Fare | undefined {
  const sameFlights = onSale.filter(({ facts }) => flightsKey(facts) === flightsKey(old.facts));
  const [cheapest] = sameFlights;
  const isOld = (fare: Fare) => rowOf(fare).id === rowOf(old).id;
  return sameFlights.find((fare) => fare.price === cheapest?.price && fare.link && isOld(fare)) ?? cheapest;
}

export function createConfirmer(services: Services) {
  const { db, now } = services;
  const underWay = new Map<string, Promise<Sighting>>();

  /** Confirms at the same moment share one call. A finished one is never reused. */
  function sharedSearch(trip: Trip, passengers: number, purpose: 'browse' | 'watch') {
    const key = JSON.stringify([trip, passengers, purpose]);
    const search =
      underWay.get(key) ??
      searchTrip(
        services,
        { ...trip, passengers },
        { purpose, caller: { urgency: purpose === 'browse' ? 'confirm' : 'search' }, partly: {} },
      )
        .then((result) => ({ ...result, trip }))
        .finally(() => underWay.delete(key));
    underWay.set(key, search);
    return search;
  }

  return async function confirm(old: Fare, passengers: number, ownAlert?: AlertRow): Promise<Confirmation> {
    // The alert may have been edited into another trip since it named this offer.
    const isRelated = ownAlert?.currency === old.facts.currency && fitsTrip(tripOf(ownAlert))(old);
    const alert = isRelated ? ownAlert : undefined;
    // A budget is for one adult, and a fare that is gone for three may stand for one.
    const corrects = alert !== undefined && passengers === 1;

    const seen = await sharedSearch(tripOfFare(old), passengers, 'browse');
    const fresh = freshFareOf(old, seen.offers);
    const status = fresh ? compare(old, fresh) : seen.complete ? 'gone' : 'unknown';

    // The search of the whole alert may lag behind the narrow one, so `seen` always has the last word.
    let others: Fare[] = [];
    if (status === 'gone' && alert) {
      const whole = await sharedSearch(tripOf(alert), passengers, 'watch');
      others = faresForAlert(alert, [], [whole, seen], now());
      if (corrects) await correctAlert(services, alert, [whole, seen]);
    } else if (status === 'gone') {
      others = distinctFares(seen.offers.filter(({ stops }) => stops <= old.stops));
    } else if (fresh && corrects) {
      await correctAlert(services, alert, [seen]);
      // When one fare has risen, the alert's others are likely out of date too.
      if (status === 'dearer') {
        services.inBackground(async () =>
          correctAlert(services, alert, [await sharedSearch(tripOf(alert), passengers, 'watch'), seen]),
        );
      }
    }
    const alternatives = others.slice(0, MAX_ALTERNATIVES);
    await storeFares(db, fresh ? [fresh] : alternatives);

    return {
      status,
      offer: offerOf(fresh ?? old),
      previous_price: old.facts.price,
      schedule_changed: fresh !== undefined && movedFlights(old.facts, fresh.facts).length > 0,
      alternatives: alternatives.map(offerOf),
      checked_at: toInstant(now()),
    };
  };
}
