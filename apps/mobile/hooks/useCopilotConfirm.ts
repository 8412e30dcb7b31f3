import type { AlertFields } from '@fpt/core/alerts';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { createAlert } from '@/lib/alerts/actions';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { failedWith } from '@/lib/api/failure';
import { draftOfForm, tripToPrice } from '@/lib/copilot/form';
import { feelSuccess } from '@/lib/device/haptics';
import { newId } from '@/lib/device/newId';
import { paywallHref, type Draft } from '@/lib/links';
import type { AlertForm } from '@/lib/trips/form';
import { useNavigate } from './useNavigate';

async function draftWithBudget(form: AlertForm): Promise<Draft> {
  const draft = draftOfForm(form);
  const trip = draft.max_price === undefined ? tripToPrice(form, Date.now()) : undefined;
  // Without a price, Create starts its slider where it always does.
  const lowest = trip && (await api.lowest(trip).catch(() => undefined));
  return { ...draft, max_price: draft.max_price ?? lowest?.min_price ?? undefined };
}

/** Saves an alert that is complete, and opens Create for one that is not. */
export function useCopilotConfirm({ onSaved, onLeave }: { onSaved: () => void; onLeave: () => void }) {
  const router = useRouter();
  const { toNewAlert } = useNavigate();
  // One id for every try, so that a retry after a lost answer makes no second alert.
  const [id] = useState(newId);
  const saving = useMutation({
    mutationFn: (fields: AlertFields) => createAlert(id, fields, 'copilot'),
    onSuccess() {
      countEvent('alert_saved');
      feelSuccess();
      onSaved();
    },
  });
  const drafting = useMutation({ mutationFn: draftWithBudget });

  // Callbacks given to `mutate` are dropped once the sheet has closed, so a late answer moves nobody.
  function confirm(form: AlertForm, fields: AlertFields | undefined) {
    countEvent('copilot_confirmed');
    if (fields) {
      saving.mutate(fields, {
        onError(error) {
          if (!failedWith(error, 'alert_limit')) return;
          onLeave();
          router.push(paywallHref('alerts'));
        },
      });
    } else {
      drafting.mutate(form, {
        onSuccess(draft) {
          onLeave();
          toNewAlert(draft, 'copilot');
        },
      });
    }
  }

  return { confirm, isBusy: saving.isPending || drafting.isPending, error: saving.error };
}
