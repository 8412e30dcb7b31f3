import { MAX_OUTDATED_OFFERS } from '@fpt/core/api';
import { DAY_MS } from '@fpt/core/dates';
import { belongsTo, type Offer } from '@fpt/core/itineraries';
import type { Trip } from '@fpt/core/trips';
import type { CachedFlight } from '@/lib/stores/flights';

/** By then a source has caught up, and an offer that it lists again is on sale again. */
const OUTDATED_FOR_MS = DAY_MS;

function outdatedOf({ offer, latest, goneAt }: CachedFlight, now: number): Offer[] {
  const isRecent = (instant: string) => now - Date.parse(instant) < OUTDATED_FOR_MS;
  if (goneAt) return isRecent(goneAt) ? [offer, ...(latest ? [latest] : [])] : [];
  const wasRepriced = latest?.passengers === offer.passengers && latest.id !== offer.id;
  return wasRepriced && isRecent(latest.fetched_at) ? [offer] : [];
}

/** The trip's offers that Flight detail has lately found gone, or at another price. */
export function outdatedOfferIds(flights: CachedFlight[], trip: Trip, now: number): string[] {
  return flights
    .flatMap((flight) => outdatedOf(flight, now))
    .filter((offer) => belongsTo(offer, trip))
    .map(({ id }) => id)
    .slice(0, MAX_OUTDATED_OFFERS);
}
