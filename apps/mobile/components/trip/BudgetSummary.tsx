import { tenPercentUnder } from '@fpt/core/alerts';
import { StyleSheet } from 'react-native';
import { CappedText } from '@/components/ui/CappedText';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { budgetOfEach, readBudget, type BudgetForm, type TypedBudget } from '@/lib/trips/budget';
import { summariseBudget, type GuideState } from '@/lib/trips/guide';

interface Props {
  form: BudgetForm;
  guide: GuideState;
  onChange: (budget: TypedBudget) => void;
}

/** Stands beside Save, since the budget itself may be scrolled out of sight. */
export function BudgetSummary({ form, guide, onChange }: Props) {
  const summary = summariseBudget(form, guide);
  if (!summary) return null;
  const amounts = readBudget(form);
  const cheapest = guide.status === 'ready' ? guide.guide.cheapest?.price : undefined;
  const isAtCheapest = 'each' in amounts && amounts.each === cheapest;
  return (
    <Row style={styles.row}>
      <CappedText mostGrowth={1.3} variant="secondary" tone={summary.tone} centered style={styles.text}>
        {summary.text}
      </CappedText>
      {isAtCheapest && (
        <Chip
          label="10% less"
          onPress={() => onChange(budgetOfEach(tenPercentUnder(cheapest, form.currency), form.currency))}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' }, text: { flexShrink: 1 } });
