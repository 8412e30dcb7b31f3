import { isSameFare } from '@fpt/core/itineraries';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, useStore } from 'zustand';
import { runCheck } from '@/lib/handoff/confirm';
import { nextHandOff, startHandOff, type HandOffEvent } from '@/lib/handoff/reducer';
import type { Check } from '@/lib/handoff/state';
import type { FlightOrigin } from '@/lib/links';
import { useDevice, useIsOnline } from '@/lib/stores/device';
import { rememberGone, rememberLatest, useFlights, type CachedFlight } from '@/lib/stores/flights';
import { useNow } from './useNow';
import { useSeller } from './useSeller';

/** Browsers honour a tap for 5 s, and block a page opened later. */
const LONGEST_WAIT_MS = 4500;
/** A finger already on its way to the button lands within this. */
const REACTION_MS = 600;
/** Stepping from 1 to 4 travellers should cost one fare call, not three. */
const STEPPER_REST_MS = 350;

function createHandOff({ offer: opened, latest, goneAt }: CachedFlight, { alertId }: FlightOrigin) {
  // Someone back from the seller finds the party that they left with.
  const visited = useFlights.getState().visits.find((visit) => visit.alertId === alertId)?.offer;
  const isForVisit = visited && isSameFare(visited, opened) && visited.passengers !== opened.passengers;
  const shown = isForVisit ? visited : (latest ?? opened);
  const { isOnline } = useDevice.getState();
  const store = createStore(() =>
    startHandOff({ opened, shown, wasGone: Boolean(goneAt), isOnline }, Date.now()),
  );
  const send = (event: HandOffEvent) =>
    store.setState((state) => nextHandOff(state, event, Date.now()), true);
  return { store, send };
}

/** Lists show what was found for the party that they list. */
function rememberAnswer(event: HandOffEvent) {
  if (event.type !== 'answered') return;
  const { check, answer } = event;
  if (answer.isGone && check.passengers <= check.offer.passengers)
    rememberGone(check.offer, answer.checked_at);
  if (!answer.isGone && check.passengers === check.offer.passengers)
    rememberLatest(check.offer, answer.offer);
}

/** Runs the reducer in lib/handoff: its checks, its timers and the pages that it opens. */
export function useHandOff(flight: CachedFlight, origin: FlightOrigin) {
  const [{ store, send }] = useState(() => createHandOff(flight, origin));
  const handOff = useStore(store);
  const { check, isWaiting, surprise } = handOff;
  const isOnline = useIsOnline();
  const seller = useSeller(origin.alertId);

  const startCheck = useEffectEvent((started: Check) => runCheck(started, origin));
  useEffect(() => {
    if (!check) return;
    let isWanted = true;
    async function run(started: Check) {
      const event = await startCheck(started);
      if (!isWanted) return;
      rememberAnswer(event);
      send(event);
    }
    const isNewParty = check.passengers !== store.getState().offer.passengers;
    const timer = setTimeout(run, isNewParty ? STEPPER_REST_MS : 0, check);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [check, send, store]);

  // A subscriber runs within the tap, which a browser demands of whatever opens a page.
  const open = useEffectEvent(seller.open);
  useEffect(
    () =>
      store.subscribe(({ opening }, before) => opening && opening !== before.opening && open(opening.offer)),
    [store],
  );

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(send, LONGEST_WAIT_MS, { type: 'waited too long' });
    return () => clearTimeout(timer);
  }, [isWaiting, send]);

  useEffect(() => {
    if (!surprise?.isNew) return;
    const timer = setTimeout(send, REACTION_MS, { type: 'surprise passed' });
    return () => clearTimeout(timer);
  }, [surprise, send]);

  useEffect(() => send({ type: 'connection changed', isOnline }), [isOnline, send]);

  useFocusEffect(
    useCallback(() => {
      send({ type: 'returned' });
      const subscription = AppState.addEventListener('change', (state) =>
        send({ type: state === 'active' ? 'returned' : 'left' }),
      );
      return () => {
        subscription.remove();
        send({ type: 'left' });
      };
    }, [send]),
  );

  return { handOff, send, now: useNow(), unopened: seller.unopened };
}

export type HandOffControl = ReturnType<typeof useHandOff>;
