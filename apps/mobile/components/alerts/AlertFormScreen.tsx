import { isSameTrip, type AlertFields } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import type { ReactNode } from 'react';
import { BudgetField } from '@/components/trip/BudgetField';
import { CabinAndStopsFields } from '@/components/trip/CabinAndStopsFields';
import { CurrencyField } from '@/components/trip/CurrencyField';
import { DateFields } from '@/components/trip/DateFields';
import { RouteFields } from '@/components/trip/RouteFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useAlertForm } from '@/hooks/useAlertForm';
import { useAlertSave } from '@/hooks/useAlertSave';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { feelSuccess } from '@/lib/device/haptics';
import type { Draft } from '@/lib/links';
import { useIsOnline } from '@/lib/stores/device';
import { whatToCheck } from '@/lib/trips/form';

interface Props {
  draft: Draft;
  /** Set for an edit. */
  saved?: Alert;
  onSave: (fields: AlertFields) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
  /** Above the fields. */
  children?: ReactNode;
}

export function AlertFormScreen({ draft, saved, onSave, onSaved, children }: Props) {
  const { form, errors, isChanged, change, changeCurrency, handleSubmit } = useAlertForm(draft, saved);
  const { leave, question } = useDiscardGuard(isChanged);
  const save = useAlertSave(onSave);
  const isOnline = useIsOnline();
  const toCheck = whatToCheck(errors);
  const losesHistory = saved !== undefined && saved.last_checked_at !== null && !isSameTrip(saved, form);
  const hint = toCheck ?? (losesHistory ? 'A changed trip starts a new price history.' : null);

  const submit = handleSubmit((fields) =>
    save.run(fields, () => {
      feelSuccess();
      leave(onSaved);
    }),
  );

  const footer = (
    <>
      <OfflineNotice text="You can save once you are back online." />
      {isOnline && <FailureNotice error={save.error} />}
      {hint && (
        <AppText variant="secondary" centered>
          {hint}
        </AppText>
      )}
      <Button
        label="Save"
        isBusy={save.isPending}
        disabled={!isOnline || toCheck !== null}
        onPress={submit}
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
      {children}
      <RouteFields trip={form} errors={errors} onChange={change} />
      <DateFields trip={form} errors={errors} onChange={change} />
      <BudgetField
        budget={form.budget}
        currency={form.currency}
        note={form.return_from === null ? undefined : 'For the whole trip, return included'}
        error={errors.budget}
        onChange={(budget) => change({ budget })}
      />
      <CurrencyField currency={form.currency} onChange={changeCurrency} />
      <CabinAndStopsFields trip={form} onChange={change} />
      {question && (
        <ConfirmSheet
          title={saved ? 'Discard your changes?' : 'Discard this alert?'}
          text="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...question}
        />
      )}
    </Screen>
  );
}
