import { judgeBudget, tenPercentUnder } from '@fpt/core/alerts';
import type { PriceGuide } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import { pickTrip } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import { Notice } from '@/components/ui/Notice';
import { useNavigate } from '@/hooks/useNavigate';
import { useSettled } from '@/hooks/useSettled';
import { resultsHref } from '@/lib/browse/links';
import { budgetOfEach, readBudget, type TypedBudget } from '@/lib/trips/budget';
import type { AlertForm } from '@/lib/trips/form';
import { priceForOne } from '@/lib/trips/guide';
import { FarUnderNotice } from './FarUnderNotice';

/** On the way to 900 a budget is 9 and then 90, which deserve no warning. */
const TYPING_PAUSE_MS = 500;

interface Props {
  form: AlertForm;
  cheapest: NonNullable<PriceGuide['cheapest']>;
  onChange: (budget: TypedBudget) => void;
}

/** Speaks up when the budget is already met, or far under every fare. */
export function BudgetAdvice({ form, cheapest, onChange }: Props) {
  const router = useRouter();
  const { toFlight } = useNavigate();
  const amounts = readBudget(form);
  const verdict = 'each' in amounts ? judgeBudget(amounts.each, cheapest.price) : null;
  const isSettled = useSettled(verdict, TYPING_PAUSE_MS) === verdict;
  if (!isSettled || verdict === null || verdict === 'plausible') return null;

  const take = (each: number) => onChange(budgetOfEach(each, form.currency));
  if (verdict === 'farUnder') return <FarUnderNotice cheapest={cheapest} trip={form} onBudget={take} />;

  const lower = tenPercentUnder(cheapest.price, form.currency);
  const { offer, depart_date } = cheapest;
  const seeFlight = () =>
    offer
      ? toFlight(offer, { search: pickTrip(form) })
      : router.push(resultsHref({ ...pickTrip(form), depart_from: depart_date, depart_to: depart_date }));
  return (
    <Notice
      tone="accent"
      title="This budget is already met"
      text={`We found a flight at ${priceForOne(cheapest, form)}. Book it, or watch for less.`}
      actions={[
        { label: 'See the flight', onPress: seeFlight },
        { label: `10% less: ${formatMoney(lower, form.currency)}`, onPress: () => take(lower) },
      ]}
    />
  );
}
