import type { Offer } from '@fpt/core/itineraries';
import { persistedStore } from './persisted';

const FLIGHTS_KEPT = 50;

export interface CachedFlight {
  offer: Offer;
  /** What the last confirmation showed instead, so that a price known to be old is not shown again. */
  latest?: Offer;
  /** When a confirmation found it no longer on sale. */
  goneAt?: string;
}

/** A seller's page was opened, and "Did you book?" has no answer. Phones often end the app meanwhile. */
export interface SellerVisit {
  /** The fare whose link was opened, for its party. */
  offer: Offer;
  /** The alert that it was opened from. */
  alertId?: string;
}

interface FlightsState {
  flights: CachedFlight[];
  /** Newest first: the last one of each alert, and the last of any search. */
  visits: SellerVisit[];
}

export const useFlights = persistedStore<
  FlightsState,
  { flights: (CachedFlight & { isAtSeller?: boolean })[] }
>('flights', { flights: [], visits: [] }, ({ flights }) => ({
  flights: flights.map(({ offer, latest, goneAt }) => ({ offer, latest, goneAt })),
  visits: flights
    .filter(({ isAtSeller }) => isAtSeller)
    .slice(0, 1)
    .map(({ offer, latest }) => ({ offer: latest ?? offer })),
}));

export const useCachedFlight = (offerId: string) =>
  useFlights((state) => state.flights.find(({ offer }) => offer.id === offerId));

/** `offer`, with whatever was learnt about it after it was fetched. */
export function withLaterNews(offer: Offer, known: CachedFlight | undefined): CachedFlight {
  const isLater = (instant?: string) => Date.parse(instant ?? '') >= Date.parse(offer.fetched_at);
  return {
    offer,
    latest: isLater(known?.latest?.fetched_at) ? known?.latest : undefined,
    goneAt: isLater(known?.goneAt) ? known?.goneAt : undefined,
  };
}

/** For a whole list of offers: gives what has since been learnt of each. */
export function useLaterNews(): (offer: Offer) => CachedFlight {
  const flights = useFlights((state) => state.flights);
  return (offer) =>
    withLaterNews(
      offer,
      flights.find((flight) => flight.offer.id === offer.id),
    );
}

function update(offer: Offer, change: (known: CachedFlight) => CachedFlight): void {
  useFlights.setState(({ flights }) => {
    const known = flights.find((flight) => flight.offer.id === offer.id);
    const others = flights.filter((flight) => flight !== known);
    return { flights: [change(known ?? { offer }), ...others].slice(0, FLIGHTS_KEPT) };
  });
}

export const rememberFlight = (offer: Offer): void => update(offer, (known) => withLaterNews(offer, known));

export const rememberLatest = (offer: Offer, latest: Offer): void =>
  update(offer, (known) => ({ offer: known.offer, latest }));

export const rememberGone = (offer: Offer, goneAt: string): void =>
  update(offer, (known) => ({ ...known, goneAt }));

export const forgetVisit = ({ alertId }: SellerVisit): void =>
  void useFlights.setState(({ visits }) => ({ visits: visits.filter((visit) => visit.alertId !== alertId) }));

/** Gives a way to take it back, for when no page opens after all. */
export function rememberVisit(visit: SellerVisit): () => void {
  const { visits } = useFlights.getState();
  useFlights.setState({ visits: [visit, ...visits.filter(({ alertId }) => alertId !== visit.alertId)] });
  return () => useFlights.setState({ visits });
}
