import { todayAt } from '@fpt/core/trips';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { readSearch, searchFormHref, type SearchParams } from '@/lib/browse/links';
import { describeSearch, readOrder, sortOffers, type Order } from '@/lib/browse/results';
import { useIsPremium, usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { tripErrors } from '@/lib/trips/form';
import { useNavigate } from './useNavigate';
import { useNow } from './useNow';

export type ResultsParams = SearchParams & { sort?: string };

export function useSearchResults(params: ResultsParams) {
  const [router, { toNewAlert }] = [useRouter(), useNavigate()];
  const [isOnline, isPremium, now] = [useIsOnline(), useIsPremium(), useNow()];
  const search = readSearch(params, usePreferences());
  const [problem] = Object.values(tripErrors(search, now));
  const query = useQuery({
    // Upgrading in the queue asks again, without the wait.
    queryKey: ['search', search, isPremium],
    queryFn() {
      countEvent('search_run');
      return api.search(search);
    },
    enabled: isOnline && !problem,
    // One search a visit: none is reused later, and none repeats under the reader.
    staleTime: Infinity,
    gcTime: 0,
  });
  const order = readOrder(params.sort);

  return {
    search,
    problem,
    summary: problem ? '' : describeSearch(search, todayAt(search.origin_codes[0], now)),
    query,
    isQueued: query.isFetching && !isPremium,
    offers: sortOffers(query.data?.offers ?? [], order),
    order,
    setOrder: (sort: Order) => router.setParams({ sort }),
    watch: () => toNewAlert(search),
    changeSearch: () => router.dismissTo(searchFormHref(search)),
  };
}
export type SearchResults = ReturnType<typeof useSearchResults>;
