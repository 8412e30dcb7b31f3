import { areSameFlights, type Offer } from '@fpt/core/itineraries';
import { skipToken, useQuery } from '@tanstack/react-query';
import { searchAlternatives } from '@/lib/handoff/confirm';
import type { HandOff } from '@/lib/handoff/state';
import type { FlightOrigin } from '@/lib/links';

/** The flights to offer for a fare that is gone: those of its own check at once, and the wider search's after. */
export function useAlternatives(handOff: HandOff, origin: FlightOrigin) {
  const { chosen, passengers, answeredAt, check, alternatives } = handOff;
  const hasWiderTrip = Boolean(origin.alertId ?? origin.search);
  const isDue = hasWiderTrip && answeredAt !== null && !check;
  const wider = useQuery({
    queryKey: ['alternatives', chosen.id, passengers, answeredAt],
    queryFn: isDue ? () => searchAlternatives(chosen, passengers, origin) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });

  const isOnSameFlights = (offer: Offer) => areSameFlights(offer, chosen);
  return {
    sameFlights: alternatives.filter(isOnSameFlights),
    // Later ones go below, so that no row moves under a finger.
    otherFlights: [
      ...alternatives.filter((offer) => !isOnSameFlights(offer)),
      ...(wider.data?.alternatives ?? []),
    ],
    isPartial: wider.data?.complete === false,
    isLooking: check !== null || wider.isFetching,
    error: wider.error,
    retry: () => void wider.refetch(),
  };
}
