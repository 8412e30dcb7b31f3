import { StyleSheet } from 'react-native';
import { colors, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { useToneColor } from '@/hooks/useTheme';
import type { Tone } from '@/lib/tone';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Touchable, type TouchableProps } from './Touchable';

/** Two fit side by side on the narrowest phone. */
const CHOICE_WIDTH = 130;

export function Chip({ label, tone, style, ...props }: TouchableProps & { label: string; tone?: Tone }) {
  const color = useToneColor(tone ?? 'text');
  return (
    <Touchable
      {...props}
      style={[styles.chip, tone && { borderColor: color, backgroundColor: tintOf(color) }, style]}
    >
      <AppText variant="row" tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChoiceProps<Value extends string> {
  label: string;
  /** Each value's label, in order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipChoice<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const flexBasis = useScaledWidth(CHOICE_WIDTH);
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          label={options[option]}
          tone={option === value ? 'accent' : undefined}
          onPress={() => onChange(option)}
          style={[styles.choice, { flexBasis }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '45%', alignSelf: 'stretch' },
  chip: {
    minHeight: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: size.chipOutline,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
});
