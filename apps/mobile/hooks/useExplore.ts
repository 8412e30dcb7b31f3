import type { DestinationCard } from '@fpt/core/api';
import { HOUR_MS } from '@fpt/core/dates';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';

export function useDestinations() {
  const { home_airport_code: origin, currency } = usePreferences();
  const [isOnline, isFocused] = [useIsOnline(), useIsFocused()];
  const query = useQuery({
    queryKey: ['explore', origin, currency],
    queryFn: origin ? () => api.explore({ origin, currency }) : skipToken,
    // A tab stays mounted for days, so an old deck is renewed on coming back to it.
    enabled: isOnline && isFocused,
    staleTime: HOUR_MS,
  });
  return { origin, query };
}

const checkLivePrice: typeof api.lowest = (trip) => {
  countEvent('live_price_checked');
  return api.lowest(trip);
};

/** The fare of the flipped card, asked for afresh at each flip. */
export function useLivePrice(origin: string, card: DestinationCard | undefined) {
  const trip = card && {
    origin_codes: [origin],
    dest_codes: [card.dest_code],
    depart_from: card.depart_date,
    depart_to: card.depart_date,
    return_from: card.return_date,
    return_to: card.return_date,
    currency: card.currency,
  };
  return useQuery({
    queryKey: ['live-price', trip],
    queryFn: trip ? () => checkLivePrice(trip) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
}
