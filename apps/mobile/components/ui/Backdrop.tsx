import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, GLOW_OPACITY, withOpacity } from '@/constants/colors';
import { timing } from '@/constants/motion';
import { useTheme } from '@/hooks/useTheme';
import { useAccount } from '@/lib/stores/account';

const DRIFT = 140;
const fading = (color: string) => [withOpacity(color, GLOW_OPACITY), withOpacity(color, 0)] as const;

/** The canvas, with the theme's glows from the top and the bottom left. Premium can set them drifting. */
export function Backdrop() {
  const { accent, glow } = useTheme();
  const isAnimated = useAccount((state) => state.preferences.animated_bg);
  const isFocused = useIsFocused();
  const isStill = useReducedMotion();
  const drifts = isAnimated && isFocused && !isStill;
  const shift = useSharedValue(0);
  useEffect(
    () => shift.set(drifts ? withRepeat(withTiming(DRIFT, timing.drift), -1, true) : 0),
    [drifts, shift],
  );
  const sink = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  const lift = useAnimatedStyle(() => ({ transform: [{ translateY: -shift.get() }] }));

  return (
    <View aria-hidden style={styles.canvas}>
      <Animated.View testID="glow" style={[styles.top, sink]}>
        <LinearGradient colors={fading(accent)} locations={[0.25, 1]} style={styles.fill} />
      </Animated.View>
      <Animated.View style={[styles.bottom, lift]}>
        <LinearGradient
          colors={fading(glow)}
          locations={[0, 0.8]}
          start={{ x: 0, y: 0.9 }}
          end={{ x: 0.4, y: 0.4 }}
          style={styles.fill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: colors.canvas,
  },
  top: { position: 'absolute', top: -DRIFT, left: 0, right: 0, height: 3 * DRIFT },
  bottom: { position: 'absolute', bottom: -DRIFT, left: 0, right: 0, height: 5 * DRIFT },
  fill: { flex: 1 },
});
