import type { Offer } from '@fpt/core/itineraries';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { countEvent } from '@/lib/analytics';
import { openSeller } from '@/lib/device/sellerBrowser';
import { bookingLinkOf } from '@/lib/handoff/link';
import { hasRisen, mustWaitForAnswer, offerAfterWait } from '@/lib/handoff/standing';
import { pause } from '@/lib/pause';
import { useDevice } from '@/lib/stores/device';
import { rememberAtSeller } from '@/lib/stores/flights';
import type { FareCheck } from './useConfirmation';
import { useTheme } from './useTheme';

/** Browsers honour a tap for 5 s, and block a page opened later. */
const LONGEST_WAIT_MS = 4500;
/** A finger already on its way to the button lands within this. */
const REACTION_MS = 600;

function useHasJustRisen(offer: Offer): boolean {
  const [noticed, setNoticed] = useState(offer);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(offer), REACTION_MS);
    return () => clearTimeout(timer);
  }, [offer]);
  return hasRisen(noticed, offer);
}

/** A tap that waits is dropped when the traveller leaves the screen or the app, or changes the party. */
function useWaitingTap(passengers: number) {
  const [isWaiting, setIsWaiting] = useState(false);
  const drop = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener(
        'change',
        (state) => state !== 'active' && drop.current?.(),
      );
      return () => {
        subscription.remove();
        drop.current?.();
      };
      // eslint-disable-next-line react-hooks/exhaustive-deps -- a new party must run the clean-up
    }, [passengers]),
  );
  async function wait<Result>(work: Promise<Result>) {
    setIsWaiting(true);
    const dropped = new Promise<'dropped'>((resolve) => (drop.current = () => resolve('dropped')));
    const result = await Promise.race([dropped, work, pause(LONGEST_WAIT_MS)]);
    setIsWaiting(false);
    return result;
  }
  return { isWaiting, wait };
}

/** What a tap on Book does. */
export function useBook({ standing, confirm }: FareCheck) {
  const theme = useTheme();
  const [hasFailed, setHasFailed] = useState(false);
  const { isWaiting, wait } = useWaitingTap(standing.passengers);
  const touched = useRef<Offer>(undefined);

  async function open(offer: Offer | null) {
    const link = offer && bookingLinkOf(offer);
    if (!link || !useDevice.getState().isOnline) return;
    const ending = await openSeller(link.url, theme);
    if (ending === 'ignored') return;
    setHasFailed(ending === 'failed');
    if (ending === 'failed') return;
    rememberAtSeller(standing.opened, true);
    countEvent('book_opened');
  }

  return {
    isWaiting,
    hasFailed,
    hasJustRisen: useHasJustRisen(standing.offer),
    touch() {
      touched.current = standing.offer;
    },
    async press() {
      const beganAt = touched.current ?? standing.offer;
      touched.current = undefined;
      if (hasRisen(beganAt, standing.offer)) return;
      if (!mustWaitForAnswer(standing, Date.now())) return open(standing.offer);
      const answer = await wait(confirm());
      if (answer !== 'dropped') return open(offerAfterWait(standing, answer));
    },
  };
}
