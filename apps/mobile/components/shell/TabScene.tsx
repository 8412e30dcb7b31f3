import { BlurTargetView, type BlurViewProps } from 'expo-blur';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export type BlurTarget = NonNullable<BlurViewProps['blurTarget']>;

/** Android blurs only a view that it is pointed at, which must not hold the blur: so each tab is its own. */
export function TabScene({
  onFocus,
  children,
}: {
  onFocus: (target: BlurTarget) => void;
  children: ReactNode;
}) {
  const target: BlurTarget = useRef(null);
  useFocusEffect(useCallback(() => onFocus(target), [onFocus]));
  return (
    <BlurTargetView ref={target} style={styles.scene}>
      {children}
    </BlurTargetView>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
