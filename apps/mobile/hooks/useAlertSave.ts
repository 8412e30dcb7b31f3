import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { failedWith } from '@/lib/api/failure';
import { paywallHref } from '@/lib/links';
import { useIsPremium } from '@/lib/stores/account';

/** Runs a save of an alert. When the free limit refuses it, the Paywall opens in place of an error. */
export function useAlertSave<Input>(save: (input: Input) => Promise<unknown>) {
  const [router, isPremium] = [useRouter(), useIsPremium()];
  const { mutate, reset, isPending, error } = useMutation({ mutationFn: save });

  // Callbacks given to `mutate` are dropped once the screen has closed, so a late answer moves nobody.
  function run(input: Input, onSuccess?: () => void) {
    mutate(input, {
      onSuccess,
      onError(refusal) {
        if (isPremium || !failedWith(refusal, 'alert_limit')) return;
        reset();
        router.push(paywallHref('alerts'));
      },
    });
  }
  return { run, isPending, error };
}
