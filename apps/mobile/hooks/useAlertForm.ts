import type { AlertFields } from '@fpt/core/alerts';
import type { Currency } from '@fpt/core/money';
import type { Trip } from '@fpt/core/trips';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { Draft } from '@/lib/links';
import { usePreferences } from '@/lib/stores/account';
import { alertFormOf, budgetIn, errorsToShow, resolveAlertForm, type AlertForm } from '@/lib/trips/form';

/** The state of Create and Edit. An edit passes the `saved` days, which may stay though they have passed. */
export function useAlertForm(draft: Draft, saved?: Trip) {
  const { control, setValue, trigger, handleSubmit, formState } = useForm<
    AlertForm,
    { saved?: Trip },
    AlertFields
  >({ defaultValues: alertFormOf(draft, usePreferences()), resolver: resolveAlertForm, context: { saved } });
  const form = useWatch({ control }) as AlertForm;
  const messages = Object.entries(formState.errors).map(([field, error]) => [field, error.message]);

  // The whole form each time, since its rules run between fields; and at the start, since a draft can be wrong.
  useEffect(() => void trigger(), [form, trigger]);

  function change(values: Partial<AlertForm>) {
    for (const [field, value] of Object.entries(values))
      setValue(field as keyof AlertForm, value, { shouldDirty: true });
  }

  return {
    form,
    errors: errorsToShow(Object.fromEntries(messages), form, formState.isSubmitted),
    isChanged: formState.isDirty,
    change,
    changeCurrency: (currency: Currency) => change({ currency, budget: budgetIn(currency, form) }),
    handleSubmit,
  };
}
