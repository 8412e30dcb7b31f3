import type { Offer } from '@fpt/core/itineraries';
import { persistedStore } from './persisted';

const FLIGHTS_KEPT = 50;

export interface CachedFlight {
  offer: Offer;
  /** What the last confirmation found instead, so that a price known to be old is not shown again. */
  latest?: Offer;
}

export const useFlights = persistedStore<{ flights: CachedFlight[] }>('flights', { flights: [] });

export const useCachedFlight = (offerId: string) =>
  useFlights((state) => state.flights.find(({ offer }) => offer.id === offerId));

export function rememberFlight(offer: Offer, confirmed?: Offer): void {
  useFlights.setState(({ flights }) => {
    const latest = confirmed ?? flights.find((flight) => flight.offer.id === offer.id)?.latest;
    const entry =
      latest && (confirmed || latest.fetched_at > offer.fetched_at) ? { offer, latest } : { offer };
    return {
      flights: [entry, ...flights.filter((flight) => flight.offer.id !== offer.id)].slice(0, FLIGHTS_KEPT),
    };
  });
}
