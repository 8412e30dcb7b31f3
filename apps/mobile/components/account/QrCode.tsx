import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toQR } from 'toqr';
import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';

/** The light border that scanners need, in modules. */
const QUIET_ZONE = 4;
const WIDTH = 220;

export function QrCode({ text, label }: { text: string; label: string }) {
  const modules = useMemo(() => toQR(text), [text]);
  const side = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, at) =>
    isDark ? `M${at % side} ${Math.floor(at / side)}h1v1h-1z` : '',
  );
  const whole = side + 2 * QUIET_ZONE;
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={WIDTH} height={WIDTH} viewBox={`${-QUIET_ZONE} ${-QUIET_ZONE} ${whole} ${whole}`}>
        <Path d={squares.join('')} fill={colors.canvas} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', borderRadius: radius.field, backgroundColor: colors.text },
});
