import { StyleSheet, View } from 'react-native';
import { useGuardedTap } from '@/hooks/useTapGuard';

const WIDTH = 64;

/** The cover over a tap's spot. It goes last in each window: the app's own, and each sheet's. */
export function TapGuard() {
  const tap = useGuardedTap();
  if (!tap) return null;
  return (
    <View
      aria-hidden
      testID="tap-guard"
      onStartShouldSetResponder={() => true}
      style={[styles.cover, { left: tap.x - WIDTH / 2, top: tap.y - WIDTH / 2 }]}
    />
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', width: WIDTH, height: WIDTH } });
