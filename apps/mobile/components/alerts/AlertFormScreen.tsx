import { isSameTrip, type AlertFields, type CreatedVia } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import type { ReactNode } from 'react';
import { BudgetSummary } from '@/components/trip/BudgetSummary';
import { CurrencyField } from '@/components/trip/CurrencyField';
import { DealBreakersSection } from '@/components/trip/DealBreakersSection';
import { GuidedBudget } from '@/components/trip/GuidedBudget';
import { TripFields } from '@/components/trip/TripFields';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { SampleFaresTag } from '@/components/ui/Tag';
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
  via?: CreatedVia;
  onSave: (fields: AlertFields) => Promise<void>;
  /** Leaves the screen. */
  onSaved: () => void;
  /** Above the fields. */
  children?: ReactNode;
}

export function AlertFormScreen({ draft, saved, via, onSave, onSaved, children }: Props) {
  const { form, guide, errors, isChanged, change, changeCurrency, changeBudget, holdBudget, handleSubmit } =
    useAlertForm(draft, { saved, via });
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
      {toCheck === null && <BudgetSummary form={form} guide={guide} onChange={changeBudget} />}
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
      accessory={guide.status === 'ready' && <SampleFaresTag />}
      footer={footer}
    >
      {children}
      <TripFields trip={form} errors={errors} onChange={change} />
      <GuidedBudget
        form={form}
        guide={guide}
        error={errors.budget}
        onChange={changeBudget}
        onFocus={holdBudget}
      />
      <CurrencyField currency={form.currency} onChange={changeCurrency} />
      <DealBreakersSection trip={form} errors={errors} onChange={change} />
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
