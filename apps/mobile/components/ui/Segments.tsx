import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '@/constants/colors';
import { timing } from '@/constants/motion';
import { radius, size, space } from '@/constants/spacing';
import { CappedText } from './CappedText';
import type { ChoiceProps } from './Chip';
import { Touchable } from './Touchable';

export function Segments<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const values = Object.keys(options) as Value[];
  const share = 100 / values.length;
  const left = `${values.indexOf(value) * share}%` as const;
  const slide = useAnimatedStyle(() => ({ left: withTiming(left, timing.quick) }));
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.thumb, { width: `${share}%` }, slide]} />
      {values.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <CappedText mostGrowth={1.3} variant="row" tone={option === value ? 'text' : 'muted'} centered>
            {options[option]}
          </CappedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.field, backgroundColor: colors.outline },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.field,
    borderWidth: space.xs - size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.thumb,
  },
  segment: { flex: 1, minHeight: size.touch, paddingVertical: space.xs, justifyContent: 'center' },
});
