import {
  amountAtPosition,
  CURRENCIES,
  formatAmount,
  formatMoney,
  LAST_SLIDER_POSITION,
  positionOfAmount,
} from '@fpt/core/money';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { Slider } from '@/components/ui/Slider';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import { useFocusRing } from '@/hooks/useFocusRing';
import { useTheme } from '@/hooks/useTheme';
import { budgetOfEach, readBudget, type BudgetForm, type TypedBudget } from '@/lib/trips/budget';

interface Props {
  form: BudgetForm;
  /** What the budget covers. */
  note?: string;
  error?: string;
  onChange: (budget: TypedBudget) => void;
  onFocus?: () => void;
  /** Under the slider. */
  children?: ReactNode;
}

/** Room for ten figures. It grows with the text size, so that two amounts stack before either is cut short. */
const AMOUNT_WIDTH = 112;

function AmountInput({ onFocus, style, ...props }: TextInputProps) {
  const { accent } = useTheme();
  const { ring, handlers } = useFocusRing();
  return (
    <TextInput
      {...props}
      {...handlers}
      onFocus={(event) => {
        handlers.onFocus();
        onFocus?.(event);
      }}
      inputMode="decimal"
      returnKeyType="done"
      keyboardAppearance="dark"
      selectTextOnFocus
      selectionColor={accent}
      style={[styles.amount, style, ring]}
    />
  );
}

export function BudgetField({ form, note, error, onChange, onFocus, children }: Props) {
  const { currency, passengers } = form;
  const { symbol } = CURRENCIES[currency];
  const { fontScale } = useWindowDimensions();
  const flexBasis = Platform.OS === 'web' ? `${AMOUNT_WIDTH / 16}rem` : AMOUNT_WIDTH * fontScale;
  const amounts = readBudget(form);
  const each = 'each' in amounts ? amounts.each : 0;
  const amountAt = (position: number) => amountAtPosition(position, currency);

  function inputFor(whom: TypedBudget['budget_for']): TextInputProps {
    const follows = 'problem' in amounts ? '' : formatAmount(amounts[whom], currency);
    return {
      'aria-label': `Budget ${whom === 'each' ? 'per person' : 'in all'}, in ${currency}`,
      value: form.budget_for === whom ? form.budget : follows,
      onChangeText: (budget) => onChange({ budget, budget_for: whom }),
      onFocus,
    };
  }

  return (
    <Card style={[styles.card, Boolean(error) && styles.invalid]}>
      <AppText variant="label" centered>
        {passengers > 1 ? `Budget, in ${symbol}` : `Budget per person, in ${symbol}`}
      </AppText>
      {passengers > 1 ? (
        <Row wrap style={styles.pair}>
          {(['each', 'all'] as const).map((whom) => (
            <Column key={whom} gap="xs" style={[styles.half, { flexBasis }]}>
              <AmountInput {...inputFor(whom)} style={styles.boxed} />
              <AppText variant="secondary" centered>
                {whom === 'each' ? 'each' : `in all, for ${passengers}`}
              </AppText>
            </Column>
          ))}
        </Row>
      ) : (
        <AmountInput {...inputFor('each')} />
      )}
      {note && (
        <AppText variant="secondary" centered>
          {note}
        </AppText>
      )}
      <FieldError message={error} centered />
      <Slider
        label="Budget slider"
        valueText={`${formatMoney(each, currency)} per person`}
        value={positionOfAmount(each, currency)}
        min={0}
        max={LAST_SLIDER_POSITION}
        onChange={(position) => onChange(budgetOfEach(amountAt(position), currency))}
      />
      <Row spread wrap>
        <AppText variant="secondary">{formatMoney(amountAt(0), currency)}</AppText>
        <AppText variant="secondary">Slide, or tap to type</AppText>
        <AppText variant="secondary">{formatMoney(amountAt(LAST_SLIDER_POSITION), currency)}</AppText>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  invalid: { borderColor: colors.danger },
  pair: { marginTop: space.xs, alignItems: 'flex-start' },
  half: { flexGrow: 1 },
  amount: {
    ...typography.headlinePrice,
    color: colors.text,
    textAlign: 'center',
    padding: 0,
    borderRadius: radius.field,
    borderWidth: size.hairline,
    borderColor: colors.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  boxed: {
    ...typography.cardPrice,
    minHeight: size.field,
    backgroundColor: colors.field,
    borderColor: colors.outline,
  },
});
