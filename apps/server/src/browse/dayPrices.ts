/** Where the Calendar's prices come from: the source's calendar, a search, or what checks have already seen. */
import { isFailure } from '@fpt/core/alerts';
import { dayFromNumber } from '@fpt/core/dates';
import { priceEach } from '@fpt/core/itineraries';
import { perPersonMinor, toMajor } from '@fpt/core/money';
import { TRIP_DEFAULTS, type Trip, type TripOptions } from '@fpt/core/trips';
import { knownPrices } from '../alerts/knownPrices';
import type { Database } from '../db/schema';
import { pricesUnavailable } from '../errors';
import { offerOf } from '../offers/store';
import type { Caller } from '../source/callQueue';
import { searchTrip } from '../source/searchTrip';
import type { FareSource } from '../source/source';
import { callsFor } from '../source/tripCalls';

/** The most calls that one month may take. Under a quota they are better spent on the day that is tapped. */
const MOST_CALLS = { unlimited: 31, underQuota: 3 };

export interface PriceSources {
  db: Database;
  fares: FareSource;
  now(): number;
}

interface DayPrice {
  date: string;
  /** Per person, in major units. */
  price: number;
  approx: boolean;
  /** Null when the source does not say. */
  seenAt: number | null;
}

interface DayPrices {
  prices: DayPrice[];
  /** Whether a day with no price has no fare. */
  complete: boolean;
}

/** A source's calendar is for one pair, one way, for one person in economy. It serves any weekday. */
const suitsSourceCalendar = (trip: Trip): boolean =>
  trip.origin_codes.length === 1 &&
  trip.dest_codes.length === 1 &&
  Object.entries(TRIP_DEFAULTS).every(
    ([field, value]) => field === 'depart_weekdays' || trip[field as keyof TripOptions] === value,
  );

async function listed({ fares }: PriceSources, trip: Trip, caller: Caller): Promise<DayPrices | null> {
  const { origin_codes, dest_codes, depart_from: from, depart_to: to, currency } = trip;
  const days = await fares.calendar(
    { origin: origin_codes[0]!, dest: dest_codes[0]!, from, to, currency },
    caller,
  );
  const prices = days?.map(({ date, min_price, approx }) => ({
    date,
    price: min_price,
    approx,
    seenAt: null,
  }));
  return prices ? { prices, complete: true } : null;
}

async function searched(sources: PriceSources, trip: Trip, caller: Caller): Promise<DayPrices | null> {
  const { shape, quota, shares } = sources.fares;
  // Half of the caller's share is left for the search that follows.
  const affordable = Math.min(quota ? MOST_CALLS.underQuota : MOST_CALLS.unlimited, shares.left(caller) / 2);
  if (callsFor(trip, shape, sources.now()).count > affordable) return null;
  const result = await searchTrip(sources, trip, { purpose: 'watch', caller, limit: 1 });
  if (isFailure(result)) throw pricesUnavailable();
  const prices = result.dailyLows.map((fare) => {
    const offer = offerOf(fare);
    return {
      date: dayFromNumber(fare.day),
      price: priceEach(offer),
      approx: offer.approx,
      seenAt: result.askedAt,
    };
  });
  return { prices, complete: result.complete };
}

export async function pricesSeen({ db, now }: PriceSources, trip: Trip): Promise<DayPrices> {
  const prices = (await knownPrices(db, trip, now())).map(({ date, price, approx, seenAt }) => ({
    date,
    price: toMajor(perPersonMinor(price, trip.passengers), trip.currency),
    approx,
    seenAt,
  }));
  return { prices, complete: false };
}

/** Null when the source has no calendar, or the calls cannot be afforded. */
export function askForPrices(sources: PriceSources, trip: Trip, caller: Caller): Promise<DayPrices | null> {
  const ask = suitsSourceCalendar(trip) ? listed : searched;
  return ask(sources, trip, caller);
}
