import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { DISABLED_OPACITY, press } from '@/constants/motion';
import { useTapGuard } from '@/hooks/useTapGuard';
import { feelTap } from '@/lib/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** Whether the last touch was a drag. In a browser a drag ends with a click, which is no tap. */
  wasDragged?: () => boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A key's click has a `detail` of 0, and a phone's press has none. */
const isPointerClick = (event: GestureResponderEvent) => 'detail' in event && Boolean(event.detail);

/** Everything that can be tapped. */
export function Touchable({ onPress, wasDragged, style, role = 'button', ...props }: TouchableProps) {
  const isStill = useReducedMotion();
  const counts = useTapGuard();
  return (
    <Pressable
      {...props}
      role={role}
      onPress={(event) => {
        if (wasDragged?.() && isPointerClick(event)) return;
        if (!counts(event)) return;
        onPress();
        if (!isStill) feelTap();
      }}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
        props.disabled && !props['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: press.opacity },
  shrunk: { transform: [{ scale: press.scale }] },
  disabled: { opacity: DISABLED_OPACITY },
});
