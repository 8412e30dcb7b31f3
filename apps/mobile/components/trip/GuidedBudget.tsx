import { isReturnTrip } from '@fpt/core/trips';
import { useState } from 'react';
import { Column } from '@/components/ui/Flex';
import type { TypedBudget } from '@/lib/trips/budget';
import type { AlertForm } from '@/lib/trips/form';
import type { GuideState } from '@/lib/trips/guide';
import { BudgetAdvice } from './BudgetAdvice';
import { BudgetField } from './BudgetField';
import { GuideLine } from './GuideLine';
import { RuledOutNotice } from './RuledOutNotice';

interface Props {
  form: AlertForm;
  guide: GuideState;
  error?: string;
  onChange: (budget: TypedBudget) => void;
  onFocus: () => void;
}

/** The budget, with what the trip costs and any advice that follows from the two. */
export function GuidedBudget({ guide, ...field }: Props) {
  const { form, onChange } = field;
  const prices = guide.status === 'ready' ? guide.guide : undefined;
  // A tap on a deal-breaker below reloads the guide, which must not pull that control from under the finger.
  const [height, setHeight] = useState(0);
  return (
    <Column
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={guide.status === 'loading' && { minHeight: height }}
    >
      <BudgetField {...field} note={isReturnTrip(form) ? 'For the whole trip, return included' : undefined}>
        <GuideLine state={guide} trip={form} />
      </BudgetField>
      {prices?.cheapest && <BudgetAdvice form={form} cheapest={prices.cheapest} onChange={onChange} />}
      <RuledOutNotice ruledOut={prices?.ruled_out} trip={form} />
    </Column>
  );
}
