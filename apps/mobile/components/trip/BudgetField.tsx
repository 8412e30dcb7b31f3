import {
  amountAtPosition,
  CURRENCIES,
  formatAmount,
  formatMoney,
  LAST_SLIDER_POSITION,
  parseAmount,
  positionOfAmount,
  type Currency,
} from '@fpt/core/money';
import { StyleSheet, TextInput } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import { Slider } from '@/components/ui/Slider';
import { colors } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useFocusRing } from '@/hooks/useFocusRing';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  /** As typed. */
  budget: string;
  currency: Currency;
  /** What the budget covers. */
  note?: string;
  error?: string;
  onChange: (budget: string) => void;
}

export function BudgetField({ budget, currency, note, error, onChange }: Props) {
  const { accent } = useTheme();
  const { ring, handlers } = useFocusRing();
  const typed = parseAmount(budget, currency);
  const amount = 'amount' in typed ? typed.amount : 0;
  const amountAt = (position: number) => amountAtPosition(position, currency);
  return (
    <Card style={[styles.card, ring, Boolean(error) && styles.invalid]}>
      <AppText variant="label" centered>
        Budget per person, in {CURRENCIES[currency].symbol}
      </AppText>
      <TextInput
        {...handlers}
        aria-label={`Budget per person, in ${currency}`}
        value={budget}
        onChangeText={onChange}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance="dark"
        selectTextOnFocus
        selectionColor={accent}
        style={styles.amount}
      />
      {note && (
        <AppText variant="secondary" centered>
          {note}
        </AppText>
      )}
      <FieldError message={error} centered />
      <Slider
        label="Budget slider"
        valueText={formatMoney(amount, currency)}
        value={positionOfAmount(amount, currency)}
        min={0}
        max={LAST_SLIDER_POSITION}
        onChange={(position) => onChange(formatAmount(amountAt(position), currency))}
      />
      <Row>
        <AppText variant="secondary">{formatMoney(amountAt(0), currency)}</AppText>
        <AppText variant="secondary" centered style={styles.hint}>
          Slide, or tap to type
        </AppText>
        <AppText variant="secondary">{formatMoney(amountAt(LAST_SLIDER_POSITION), currency)}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  hint: { flex: 1 },
  invalid: { borderColor: colors.danger },
  amount: {
    ...typography.headlinePrice,
    color: colors.text,
    textAlign: 'center',
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
