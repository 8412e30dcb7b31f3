import { useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { timing } from '@/constants/motion';
import { panned, zoomed, type Camera } from '@/lib/map/camera';
import type { Size } from '@/lib/map/projection';

const DRAG_DISTANCE = 6;

/** Gestures and glides move the camera on the UI thread, and the map is redrawn as often as it can follow. */
export function useMapCamera(start: Camera, { width, height }: Size) {
  const [camera, setCamera] = useState(start);
  const [target, setTarget] = useState<Camera | null>(null);
  const lon = useSharedValue(start.lon);
  const lat = useSharedValue(start.lat);
  const zoom = useSharedValue(start.zoom);
  const lastTouchDragged = useSharedValue(false);

  const live = (): Camera => {
    'worklet';
    return { lon: lon.get(), lat: lat.get(), zoom: zoom.get() };
  };
  const jumpTo = (next: Camera) => {
    'worklet';
    lon.set(next.lon);
    lat.set(next.lat);
    zoom.set(next.zoom);
  };
  useAnimatedReaction(
    () => ({ lon: lon.get(), lat: lat.get(), zoom: zoom.get() }),
    (next) => scheduleOnRN(setCamera, next),
    [],
  );

  const pan = usePanGesture({
    minDistance: DRAG_DISTANCE,
    averageTouches: true,
    onBegin: () => {
      'worklet';
      lastTouchDragged.set(false);
    },
    onActivate: () => {
      'worklet';
      lastTouchDragged.set(true);
      scheduleOnRN(setTarget, null);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      jumpTo(panned(live(), changeX, changeY));
    },
  });
  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(setTarget, null);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      jumpTo(zoomed(live(), Math.log2(scaleChange), focalX - width / 2, focalY - height / 2));
    },
  });

  function glideTo(next: Camera) {
    setTarget(next);
    lon.set(withTiming(next.lon, timing.settle));
    lat.set(withTiming(next.lat, timing.settle));
    zoom.set(withTiming(next.zoom, timing.settle));
  }

  return {
    camera,
    isGliding: target !== null && target.zoom !== camera.zoom,
    gesture: useSimultaneousGestures(pan, pinch),
    wasDragged: () => lastTouchDragged.get(),
    glideTo,
    // From where a glide will end, so that quick taps add up.
    zoomBy: (levels: number) => glideTo(zoomed(target ?? camera, levels, 0, 0)),
  };
}
