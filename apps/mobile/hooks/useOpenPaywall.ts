import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';
import { paywallHref, type PaywallReason } from '@/lib/links';
import { useAccount } from '@/lib/stores/account';

/** Opens the Paywall. `finish` is what the user was doing: it runs if they come back to this screen with premium. */
export function useOpenPaywall() {
  const router = useRouter();
  const interrupted = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      const finish = interrupted.current;
      interrupted.current = undefined;
      if (useAccount.getState().user?.is_premium) finish?.();
    }, []),
  );
  return (reason: PaywallReason, finish?: () => void): void => {
    interrupted.current = finish;
    router.push(paywallHref(reason));
  };
}
