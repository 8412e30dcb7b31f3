import type { PlanId } from '@fpt/core/accounts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { buyPlan, getPlans, restorePremium } from '@/lib/billing/premium';
import { feelSuccess } from '@/lib/device/haptics';
import { useAccount } from '@/lib/stores/account';
import { useIsOnline } from '@/lib/stores/device';
import { useNavigate } from './useNavigate';

export function usePaywall() {
  const { back } = useNavigate();
  const isOnline = useIsOnline();
  const isOperatorOnly = useAccount((state) => state.server?.demo === false);
  const expiry = useAccount(({ user }) => (user?.is_premium ? user.premium_expires_at : undefined));
  const [planId, setPlanId] = useState<PlanId>('month');
  const plans = useQuery({ queryKey: ['plans'], queryFn: getPlans });
  const purchase = useMutation({ mutationFn: buyPlan, onMutate: () => ({ expiry }) });
  const restoration = useMutation({ mutationFn: restorePremium });
  const isIdle = isOnline && !purchase.isPending && !restoration.isPending;

  // Passed to mutate, which drops it if the user has left meanwhile.
  function finish() {
    feelSuccess();
    back();
  }

  // A purchase whose answer was lost shows in the account at the next sync. It must not be offered again.
  const wentThrough = purchase.isError && expiry !== undefined && expiry !== purchase.context?.expiry;
  const finishLate = useEffectEvent(finish);
  useEffect(() => {
    if (wentThrough) finishLate();
  }, [wentThrough]);

  return {
    plans,
    planId,
    setPlanId,
    isOperatorOnly,
    purchase,
    restoration,
    canBuy: isIdle && !isOperatorOnly && plans.isSuccess,
    canRestore: isIdle,
    buy() {
      restoration.reset();
      purchase.mutate(planId, { onSuccess: finish });
    },
    restore() {
      purchase.reset();
      restoration.mutate(undefined, { onSuccess: ({ is_premium }) => is_premium && finish() });
    },
  };
}
