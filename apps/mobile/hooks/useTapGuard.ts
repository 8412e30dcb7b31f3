/**
 * Keeps the second tap of a double tap from landing on whatever the first one brought up. When a tap changes
 * what is under the finger, that spot is covered for a moment. The rest of the screen works at once, and so do
 * keys and screen readers, which have no spot.
 */
import { useId, useLayoutEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** Longer than a double tap, and shorter than it takes to read a new control. */
export const GUARD_MS = 400;
/** A change that comes later than this was not the tap's doing. */
const SLOWEST_CHANGE_MS = 1000;

interface Tap {
  control: string;
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;
let lifting: ReturnType<typeof setTimeout> | undefined;

/** The tap whose spot is covered now. */
export const useGuardedTap = create<Tap | null>(() => null);

function guardLastTap(): void {
  if (!lastTap || performance.now() - lastTap.at > SLOWEST_CHANGE_MS) return;
  useGuardedTap.setState(lastTap, true);
  clearTimeout(lifting);
  lifting = setTimeout(() => useGuardedTap.setState(null, true), GUARD_MS);
}

/** For a screen or a sheet: guards the last tap's spot as it comes to the front. */
export function useGuardOnAppearing(isInFront: boolean): void {
  useLayoutEffect(() => {
    if (isInFront) guardLastTap();
  }, [isInFront]);
}

/** For a control: guards its spot if its own tap removes it. The function says whether a press counts. */
export function useTapGuard(): (event: GestureResponderEvent) => boolean {
  const control = useId();
  useLayoutEffect(
    () => () => {
      if (lastTap?.control === control) guardLastTap();
    },
    [control],
  );
  return (event) => {
    const { pageX: x, pageY: y } = event.nativeEvent;
    if (!x && !y) {
      lastTap = undefined;
      return true;
    }
    // A phone aims a touch as it happens, so a second one can already be on its way to the old control.
    if (useGuardedTap.getState()?.control === control) return false;
    lastTap = { control, x, y, at: performance.now() };
    return true;
  };
}
