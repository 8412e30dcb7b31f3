import type { SearchResult } from '@fpt/core/api';
import { departureTime } from '@fpt/core/itineraries';
import { todayAt, type Trip } from '@fpt/core/trips';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { failedWith, toFailure } from '@/lib/api/failure';
import { readSearch, searchFormHref, type SearchParams } from '@/lib/browse/links';
import { describeSearch, fromToday, lowestOf, readOrder, sortOffers, type Order } from '@/lib/browse/results';
import { notePrice } from '@/lib/browse/seenPrices';
import { useIsPremium, usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { useLaterNews } from '@/lib/stores/flights';
import { tripErrors } from '@/lib/trips/form';
import { useNavigate } from './useNavigate';
import { useNow } from './useNow';

export type ResultsParams = SearchParams & { sort?: string };

/** Tells the Calendar and Explore what this search's flights cost, again when a confirmation changes that. */
function useNotedPrice(search: Trip, { data, dataUpdatedAt }: UseQueryResult<SearchResult>) {
  const laterNews = useLaterNews();
  const onSale = data?.offers
    .map(laterNews)
    .flatMap(({ offer, latest, goneAt }) => (goneAt ? [] : (latest ?? offer)));
  const lowest = onSale && lowestOf(onSale, data?.complete === true, search.currency);
  const note = useEffectEvent(() => lowest && notePrice(search, lowest));
  useEffect(() => void note(), [lowest?.min_price, dataUpdatedAt]);
}

export function useSearchResults(params: ResultsParams) {
  const router = useRouter();
  const { toNewAlert } = useNavigate();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const now = useNow();
  const asked = readSearch(params, usePreferences());
  const today = todayAt(asked.origin_codes[0], now);
  const search = fromToday(asked, today);
  const [mistake] = Object.values(tripErrors(search, now));
  const query = useQuery({
    // Upgrading in the queue asks again, without the wait.
    queryKey: ['search', asked, isPremium],
    queryFn() {
      countEvent('search_run');
      return api.search(search);
    },
    enabled: isOnline && !mistake,
    // One search a visit: none is reused later, and none repeats under the reader.
    staleTime: Infinity,
    gcTime: 0,
  });
  useNotedPrice(search, query);
  const order = readOrder(params.sort);
  const offers = mistake ? [] : (query.data?.offers ?? []).filter((offer) => departureTime(offer) > now);
  // Only the server knows how wide a search its source can afford.
  const refusal = failedWith(query.error, 'invalid') ? toFailure(query.error).message : undefined;

  return {
    search,
    problem: mistake ?? refusal,
    summary: describeSearch(search, today),
    canWatch: !mistake,
    query,
    isQueued: query.isFetching && !isPremium,
    offers: sortOffers(offers, order),
    order,
    setOrder: (sort: Order) => router.setParams({ sort }),
    watch: () => toNewAlert(search),
    changeSearch: () => router.dismissTo(searchFormHref(search)),
  };
}
export type SearchResults = ReturnType<typeof useSearchResults>;
