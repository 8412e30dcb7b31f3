import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { timing } from '@/constants/motion';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const KNOB = size.icon;

interface Props {
  label: string;
  /** What screen readers say, where the visible label needs its context. */
  spokenLabel?: string;
  /** For a row that shows the label itself. */
  hidesLabel?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, spokenLabel = label, hidesLabel, isOn, onChange }: Props) {
  const { accent } = useTheme();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? KNOB : 0, timing.quick) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={spokenLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {!hidesLabel && (
        <AppText variant="row" tone={isOn ? 'text' : 'muted'} style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.track, isOn && { backgroundColor: accent }]}>
        <Animated.View style={[styles.knob, isOn && styles.knobOn, slide]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: {
    width: 2 * (KNOB + space.xs),
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
  },
  knob: { width: KNOB, height: KNOB, borderRadius: radius.pill, backgroundColor: colors.text },
  knobOn: { backgroundColor: colors.canvas },
});
