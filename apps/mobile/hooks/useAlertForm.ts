import { isSameTrip, type AlertFields, type CreatedVia } from '@fpt/core/alerts';
import type { Currency } from '@fpt/core/money';
import type { Trip } from '@fpt/core/trips';
import { useCallback, useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Draft } from '@/lib/links';
import { usePreferences } from '@/lib/stores/account';
import { budgetOfEach, presetBudget, type TypedBudget } from '@/lib/trips/budget';
import { alertFormOf, errorsToShow, resolveAlertForm, type AlertForm } from '@/lib/trips/form';
import { suggestedBudget } from '@/lib/trips/guide';
import { usePriceGuide } from './usePriceGuide';

/** The state of Create and Edit. An edit passes the `saved` trip, whose days may stay though they have passed. */
export function useAlertForm(draft: Draft, { saved, via }: { saved?: Trip; via?: CreatedVia }) {
  const preferences = usePreferences();
  const [initial] = useState(() => alertFormOf(draft, preferences));
  const { control, setValue, trigger, handleSubmit, formState } = useForm<
    AlertForm,
    { saved?: Trip },
    AlertFields
  >({
    defaultValues: initial,
    resolver: resolveAlertForm,
    context: { saved },
  });
  const form = useWatch({ control }) as AlertForm;
  const messages = Object.entries(formState.errors).map(([field, error]) => [field, error.message]);
  const guide = usePriceGuide(form, saved);
  // A budget follows the guide until it is given, edited, or held by the cursor being in it.
  const [budgetState, setBudgetState] = useState<'following' | 'held' | 'edited'>(
    draft.max_price === undefined ? 'following' : 'held',
  );

  const change = useCallback(
    (values: Partial<AlertForm>) => {
      for (const [field, value] of Object.entries(values)) setValue(field as keyof AlertForm, value);
    },
    [setValue],
  );

  // The whole form each time, since its rules run between fields; and at the start, since a draft can be wrong.
  useEffect(() => void trigger(), [form, trigger]);

  const { currency } = form;
  const suggested = budgetState === 'following' ? suggestedBudget(guide, currency, via) : undefined;
  useEffect(() => {
    if (suggested !== undefined) change(budgetOfEach(suggested, currency));
  }, [suggested, currency, change]);

  return {
    form,
    guide,
    errors: errorsToShow(Object.fromEntries(messages), form, formState.isSubmitted),
    isChanged: !isSameTrip(initial, form) || (budgetState === 'edited' && form.budget !== initial.budget),
    change,
    changeCurrency: (chosen: Currency) =>
      change({
        currency: chosen,
        ...(budgetState === 'following' && budgetOfEach(presetBudget(chosen), chosen)),
      }),
    changeBudget(budget: TypedBudget) {
      setBudgetState('edited');
      change(budget);
    },
    holdBudget: () => setBudgetState((state) => (state === 'following' ? 'held' : state)),
    handleSubmit,
  };
}
