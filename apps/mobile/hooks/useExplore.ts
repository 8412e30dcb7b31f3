import type { DestinationCard } from '@fpt/core/api';
import { HOUR_MS } from '@fpt/core/dates';
import { todayAt, type Trip } from '@fpt/core/trips';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { tripOfCard } from '@/lib/browse/explore';
import { notePrice } from '@/lib/browse/seenPrices';
import { usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { useNow } from './useNow';

export function useDestinations() {
  const { home_airport_code: origin, currency } = usePreferences();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const today = todayAt(origin ?? undefined, useNow());
  const query = useQuery({
    queryKey: ['explore', origin, currency],
    queryFn: origin ? () => api.explore({ origin, currency }) : skipToken,
    // A tab stays mounted for days, so an old deck is renewed on coming back to it.
    enabled: isOnline && isFocused,
    staleTime: HOUR_MS,
  });
  return { origin, query, cards: query.data?.destinations.filter(({ depart_date }) => depart_date >= today) };
}

async function checkLivePrice(trip: Trip) {
  countEvent('live_price_checked');
  const price = await api.lowest(trip);
  notePrice(trip, price);
  return price;
}

/** The fare of the flipped card, asked for afresh at each flip. */
export function useLivePrice(origin: string, card: DestinationCard | undefined) {
  const trip = card && tripOfCard(origin, card);
  return useQuery({
    queryKey: ['live-price', trip],
    queryFn: trip ? () => checkLivePrice(trip) : skipToken,
    staleTime: 0,
    gcTime: 0,
  });
}
