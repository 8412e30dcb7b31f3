import { Button } from '@/components/ui/Button';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import type { AlertFields } from '@fpt/core/alerts';
import { formatAmount, parseAmount, rescaleAmount, type Currency } from '@fpt/core/money';
import type { DepartureRange } from '@fpt/core/trips';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { BudgetField } from '@/components/trip/BudgetField';
import { CabinAndStopsFields } from '@/components/trip/CabinAndStopsFields';
import { CurrencyField } from '@/components/trip/CurrencyField';
import { DateFields } from '@/components/trip/DateFields';
import { RouteFields } from '@/components/trip/RouteFields';
import { useNow } from '@/hooks/useNow';
import { failedWith } from '@/lib/api/failure';
import { paywallHref, type Draft } from '@/lib/links';
import { usePreferences } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { alertFormOf, errorsToShow, readAlertForm, type AlertForm } from '@/lib/trips/form';

interface Props {
  draft: Draft;
  /** Set for an edit. */
  saved?: DepartureRange;
  onSave: (fields: AlertFields) => Promise<void>;
}

export function AlertFormScreen({ draft, saved, onSave }: Props) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { control, setValue, handleSubmit, formState } = useForm<AlertForm>({
    defaultValues: alertFormOf(draft, usePreferences()),
  });
  const form = useWatch({ control }) as AlertForm;
  const { fields, errors: allErrors } = readAlertForm(form, useNow(), saved);
  const errors = errorsToShow(allErrors, form, formState.isSubmitted);
  const save = useMutation({
    mutationFn: onSave,
    onError: (error) => {
      if (failedWith(error, 'alert_limit')) router.push(paywallHref('alerts'));
    },
  });

  function change(values: Partial<AlertForm>) {
    for (const [name, value] of Object.entries(values)) setValue(name as keyof AlertForm, value);
  }
  function changeCurrency(currency: Currency) {
    const typed = parseAmount(form.budget, form.currency);
    change({
      currency,
      budget:
        'amount' in typed
          ? formatAmount(rescaleAmount(typed.amount, form.currency, currency), currency)
          : form.budget,
    });
  }

  const footer = (
    <>
      <OfflineNotice text="You can save once you are back online." />
      <FailureNotice error={save.error} />
      <Button
        label="Save"
        isBusy={save.isPending}
        disabled={!isOnline || Object.keys(errors).length > 0}
        onPress={handleSubmit(() => fields && save.mutate(fields))}
      />
    </>
  );
  return (
    <Screen
      name={saved ? 'edit_alert' : 'create_alert'}
      kind="page"
      title={saved ? 'Edit alert' : 'New alert'}
      footer={footer}
    >
      <RouteFields trip={form} errors={errors} onChange={change} />
      <DateFields trip={form} errors={errors} onChange={change} />
      <BudgetField
        budget={form.budget}
        currency={form.currency}
        error={errors.budget}
        onChange={(budget) => change({ budget })}
      />
      <CurrencyField currency={form.currency} onChange={changeCurrency} />
      <CabinAndStopsFields trip={form} onChange={change} />
    </Screen>
  );
}
