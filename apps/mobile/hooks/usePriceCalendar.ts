import { todayAt } from '@fpt/core/trips';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { readMonth } from '@/lib/browse/calendar';
import { readSearch, resultsHref, type SearchParams } from '@/lib/browse/links';
import { paywallHref } from '@/lib/links';
import { useIsPremium, usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { tripFormOf } from '@/lib/trips/form';
import { useNow } from './useNow';

export type CalendarParams = SearchParams & { month?: string };

export function usePriceCalendar(params: CalendarParams) {
  const router = useRouter();
  const [isOnline, isPremium, preferences] = [useIsOnline(), useIsPremium(), usePreferences()];
  const { origin_codes, dest_codes, currency, passengers } = readSearch(params, preferences);
  // A calendar is for one pair of airports, so a city is shown by its main one.
  const [origin = '', dest = ''] = [origin_codes[0], dest_codes[0]];
  const hasRoute = origin !== '' && dest !== '' && origin !== dest;
  const firstMonth = todayAt(origin, useNow()).slice(0, 7);
  const month = readMonth(params.month, firstMonth);
  const request = { origin, dest, month, currency };
  const query = useQuery({
    // The server prices more days for premium.
    queryKey: ['calendar', request, isPremium],
    queryFn: () => api.calendar(request),
    enabled: isOnline && hasRoute,
  });

  /** The same terms as the day's price, so that the results agree with it. */
  function openDay(day: string) {
    const trip = { origin_codes: [origin], dest_codes: [dest], depart_from: day, depart_to: day, currency };
    countEvent('calendar_day_opened');
    router.push(resultsHref({ ...tripFormOf(trip, preferences), passengers }));
  }

  return {
    ...request,
    hasRoute,
    firstMonth,
    query,
    days: query.data ?? [],
    setMonth: (next: string) => router.setParams({ month: next }),
    openDay,
    upgrade: () => router.push(paywallHref('calendar')),
    pickRoute: () => router.dismissTo('/search'),
  };
}
export type PriceCalendar = ReturnType<typeof usePriceCalendar>;
