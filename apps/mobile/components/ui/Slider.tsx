import NativeSlider from '@react-native-community/slider';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { size } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  label: string;
  /** The value as it is said aloud. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** Colours the track after the thumb, for a value that allows what comes after it. */
  isLowerBound?: boolean;
  onChange: (value: number) => void;
}

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };

export function Slider({ label, valueText, value, min, max, step = 1, isLowerBound, onChange }: Props) {
  const { accent } = useTheme();
  const onWeb = {
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    // A drag must outlast the page's scrolling, which a notice about the new amount can set off.
    onResponderTerminationRequest: () => false,
    // The web slider can miss its own position when it is laid out. A scroll event makes it measure again.
    onPointerDown: ({ currentTarget }: { currentTarget: unknown }) =>
      (currentTarget as Element).dispatchEvent(new Event('scroll')),
    // The web slider has no keyboard control of its own.
    tabIndex: 0 as const,
    onKeyDown: ({ nativeEvent: { key } }: { nativeEvent: { key: string } }) => {
      if (KEY_STEPS[key]) onChange(Math.min(Math.max(value + KEY_STEPS[key] * step, min), max));
    },
  };
  // The native slider is no View, so nothing translates `aria-*` for it.
  const onPhones = { accessibilityLabel: label, accessibilityValue: { text: valueText } };
  return (
    <NativeSlider
      {...(Platform.OS === 'web' ? onWeb : onPhones)}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      // It also reports values that it was given, which would round a typed amount to a step.
      onValueChange={(moved) => moved !== value && onChange(moved)}
      minimumTrackTintColor={isLowerBound ? colors.thumb : accent}
      maximumTrackTintColor={isLowerBound ? accent : colors.thumb}
      thumbTintColor={colors.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.touch } });
