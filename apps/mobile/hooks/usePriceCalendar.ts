import { todayAt } from '@fpt/core/trips';
import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { correctedDays, readMonth } from '@/lib/browse/calendar';
import { calendarRequest, tripOnDay } from '@/lib/browse/calendarTrip';
import { readSearch, resultsHref, type SearchParams } from '@/lib/browse/links';
import { useSeenPrices } from '@/lib/browse/seenPrices';
import { paywallHref } from '@/lib/links';
import { useIsPremium, usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { useNow } from './useNow';

export type CalendarParams = SearchParams & { month?: string };

export function usePriceCalendar(params: CalendarParams) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const seen = useSeenPrices();
  const now = useNow();
  const trip = readSearch(params, usePreferences());
  const { origin_codes, dest_codes } = trip;
  const hasRoute =
    origin_codes.length > 0 &&
    dest_codes.length > 0 &&
    !dest_codes.some((code) => origin_codes.includes(code));
  const today = todayAt(origin_codes[0], now);
  const firstMonth = today.slice(0, 7);
  const month = readMonth(params.month ?? trip.depart_from.slice(0, 7), firstMonth);
  const request = calendarRequest(trip, month);
  const query = useQuery({
    // The server prices more days for premium.
    queryKey: ['calendar', request, isPremium],
    queryFn: () => api.calendar(request),
    enabled: isOnline && hasRoute,
  });
  const days = correctedDays(query.data?.days ?? [], query.dataUpdatedAt, trip, seen);

  /** The same terms as the day's price, so that the results agree with it. */
  function openDay(day: string) {
    countEvent('calendar_day_opened');
    router.push(resultsHref(tripOnDay(trip, day)));
  }

  return {
    request,
    hasRoute,
    now,
    today,
    month,
    firstMonth,
    query,
    days: days.filter(({ date }) => date >= today),
    /** The one day that the search or the card was for. */
    ownDay: trip.depart_from === trip.depart_to && trip.depart_from >= today ? trip.depart_from : null,
    setMonth: (next: string) => router.setParams({ month: next }),
    openDay,
    upgrade: () => router.push(paywallHref('calendar')),
    pickRoute: () => router.dismissTo('/search'),
  };
}
export type PriceCalendar = ReturnType<typeof usePriceCalendar>;
