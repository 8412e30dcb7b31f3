import { MINUTE_MS } from '@fpt/core/dates';
import { departureTime, priceEach, resolveBookingLink } from '@fpt/core/itineraries';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { API_URL } from '@/lib/api/address';
import { api } from '@/lib/api/endpoints';
import { openSeller } from '@/lib/device/sellerBrowser';
import { useIsOnline } from '@/lib/stores/device';
import { rememberFlight, type CachedFlight } from '@/lib/stores/flights';
import { sync } from '@/lib/sync/sync';
import { useNow } from './useNow';
import { useTheme } from './useTheme';

const STALE_OFFER_MS = 15 * MINUTE_MS;
const LONGEST_WAIT_MS = 5000;

/** Confirms a flight's price, and opens its seller. */
export function useHandoff({ offer: opened, latest }: CachedFlight, alertId: string | undefined) {
  const [now, isOnline, theme] = [useNow(), useIsOnline(), useTheme()];
  const [passengers, setPassengers] = useState(opened.passengers);
  const [visit, setVisit] = useState<'opened' | 'failed' | null>(null);
  const [waitEndedFor, setWaitEndedFor] = useState<number | null>(null);
  const priceAtTouch = useRef(Infinity);
  const hasLeft = departureTime(latest ?? opened) <= now;
  const check = useQuery({
    queryKey: ['confirm', opened.id, alertId, passengers],
    enabled: isOnline && !hasLeft,
    gcTime: 0,
    refetchOnWindowFocus: true,
    async queryFn() {
      const answer = await api.confirm(opened.id, { alert_id: alertId, passengers });
      if (answer.status !== 'unknown' && passengers === opened.passengers)
        rememberFlight(opened, answer.offer);
      if (alertId) void sync();
      return answer;
    },
  });
  const isChecking = check.isFetching;
  useEffect(() => {
    const timer = setTimeout(() => setWaitEndedFor(passengers), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [passengers]);

  const known = check.data?.status === 'unknown' ? undefined : check.data;
  const answer = isChecking || check.isError ? undefined : known;
  const offer = known?.offer ?? latest ?? opened;
  const link = resolveBookingLink(offer.booking_url, API_URL);
  const isDoubtful = now - Date.parse(offer.fetched_at) > STALE_OFFER_MS || offer.passengers !== passengers;
  return {
    offer,
    answer,
    link,
    now,
    isChecking,
    hasLeft,
    isOnline,
    passengers,
    setPassengers,
    visit,
    setVisit,
    checkedAt: check.dataUpdatedAt,
    isGone: known?.status === 'gone',
    mustWait: isChecking && isDoubtful && waitEndedFor !== passengers,
    recheck: () => void check.refetch(),
    noteTouch() {
      priceAtTouch.current = priceEach(offer);
    },
    book() {
      // A tap that began at a lower price was not meant for this one.
      const hasRisen = priceEach(offer) > priceAtTouch.current;
      priceAtTouch.current = Infinity;
      if (link && !hasRisen)
        void openSeller(link.url, theme).then((end) => end !== 'ignored' && setVisit(end));
    },
  };
}
export type Handoff = ReturnType<typeof useHandoff>;
