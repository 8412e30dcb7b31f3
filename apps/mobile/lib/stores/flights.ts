import type { Confirmation } from '@fpt/core/api';
import type { Offer } from '@fpt/core/itineraries';
import { persistedStore } from './persisted';

const FLIGHTS_KEPT = 50;

export interface CachedFlight {
  offer: Offer;
  /** What the last confirmation found instead, so that a price known to be old is not shown again. */
  latest?: Offer;
  /** When a confirmation found it no longer on sale. */
  goneAt?: string;
  /** The seller was opened and "Did you book?" has no answer. Phones often end the app meanwhile. */
  isAtSeller?: boolean;
}

export const useFlights = persistedStore<{ flights: CachedFlight[] }>('flights', { flights: [] });

export const useCachedFlight = (offerId: string) =>
  useFlights((state) => state.flights.find(({ offer }) => offer.id === offerId));

/** `offer`, with whatever was learnt about it after it was fetched. */
export function withLaterNews(offer: Offer, known: CachedFlight | undefined): CachedFlight {
  const isLater = (instant?: string) => Date.parse(instant ?? '') >= Date.parse(offer.fetched_at);
  return {
    ...known,
    offer,
    latest: isLater(known?.latest?.fetched_at) ? known?.latest : undefined,
    goneAt: isLater(known?.goneAt) ? known?.goneAt : undefined,
  };
}

function update(offer: Offer, change: (known: CachedFlight) => CachedFlight): void {
  useFlights.setState(({ flights }) => {
    const known = flights.find((flight) => flight.offer.id === offer.id);
    const others = flights.filter((flight) => flight !== known);
    return { flights: [change(known ?? { offer }), ...others].slice(0, FLIGHTS_KEPT) };
  });
}

export const rememberFlight = (offer: Offer): void => update(offer, (known) => withLaterNews(offer, known));

export const rememberConfirmation = (offer: Offer, answer: Confirmation): void =>
  update(offer, (known) =>
    answer.status === 'gone'
      ? { ...known, goneAt: answer.checked_at }
      : { ...known, latest: answer.offer, goneAt: undefined },
  );

export const rememberAtSeller = (offer: Offer, isAtSeller: boolean): void =>
  update(offer, (known) => ({ ...known, isAtSeller }));
