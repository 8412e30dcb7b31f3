import { useMutation } from '@tanstack/react-query';
import { failedWith } from '@/lib/api/failure';
import type { PaywallReason } from '@/lib/links';
import { useAccount } from '@/lib/stores/account';
import { useOpenPaywall } from './useOpenPaywall';

/** Runs a save of an alert. When the free limit refuses it, the Paywall opens, and premium finishes the save. */
export function useAlertSave<Input>(
  save: (input: Input) => Promise<unknown>,
  reason: PaywallReason = 'alerts',
) {
  const openPaywall = useOpenPaywall();
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: save });

  // Callbacks given to `mutate` are dropped once the screen has closed, so a late answer moves nobody.
  function run(input: Input, onSuccess?: () => void) {
    mutate(input, {
      onSuccess,
      onError(refusal) {
        if (useAccount.getState().user?.is_premium || !failedWith(refusal, 'alert_limit')) return;
        reset();
        openPaywall(reason, () => run(input, onSuccess));
      },
    });
  }
  return { run, isPending, error };
}
