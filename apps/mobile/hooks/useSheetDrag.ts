import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FLICK_SECONDS, timing } from '@/constants/motion';
import { size, space } from '@/constants/spacing';

/** A sheet rises as it opens, follows a drag down, and closes after a long or a quick one. */
export function useSheetDrag(onClose: () => void) {
  const { height } = useWindowDimensions();
  const lowered = useSharedValue<number>(size.row);
  useEffect(() => lowered.set(withTiming(0, timing.settle)), [lowered]);

  function close() {
    onClose();
    // A sheet may stay, to ask a question first.
    lowered.set(withTiming(0, timing.settle));
  }

  const gesture = usePanGesture({
    activeOffsetY: space.sm,
    onUpdate: ({ translationY }) => {
      'worklet';
      lowered.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isShut = !canceled && translationY + velocityY * FLICK_SECONDS > size.drag;
      if (isShut)
        lowered.set(withTiming(height, timing.quick, (isFinished) => isFinished && scheduleOnRN(close)));
      else lowered.set(withTiming(0, timing.settle));
    },
  });

  return { gesture, position: useAnimatedStyle(() => ({ transform: [{ translateY: lowered.get() }] })) };
}
