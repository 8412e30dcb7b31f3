import type { AlertFields } from '@fpt/core/alerts';
import { useMutation } from '@tanstack/react-query';
import { createAlert } from '@/lib/alerts/actions';
import { countEvent } from '@/lib/analytics';
import { failedWith } from '@/lib/api/failure';
import { beginAttempt } from '@/lib/copilot/entry';
import { feelSuccess } from '@/lib/device/haptics';
import { useIsPremium } from '@/lib/stores/account';
import type { CopilotOutcome } from './useCopilot';
import { useNavigate } from './useNavigate';
import { useOpenPaywall } from './useOpenPaywall';

/** Saves an alert that is complete and wholly understood, and opens Create for any other. */
export function useCopilotConfirm({ close, reopen }: { close: () => void; reopen: () => void }) {
  const { toNewAlert } = useNavigate();
  const openPaywall = useOpenPaywall();
  const isPremium = useIsPremium();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: ({ id, fields }: { id: string; fields: AlertFields }) => createAlert(id, fields, 'copilot'),
    onSuccess() {
      countEvent('alert_saved');
      feelSuccess();
      close();
    },
  });

  function confirm({ form, fields, draft, unread, toCheck }: CopilotOutcome) {
    countEvent('copilot_confirmed');
    const { alertId } = beginAttempt(form, { unread, toCheck });
    if (!fields) {
      close();
      toNewAlert(draft, 'copilot');
      return;
    }
    const request = { id: alertId, fields };
    mutate(request, {
      onError(refusal) {
        if (isPremium || !failedWith(refusal, 'alert_limit')) return;
        reset();
        close();
        openPaywall('alerts', () => mutate(request, { onError: reopen }));
      },
    });
  }

  return { confirm, isBusy: isPending, error, forgetError: reset };
}

export type CopilotConfirmation = ReturnType<typeof useCopilotConfirm>;
