import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import type { usePaywall } from '@/hooks/usePaywall';
import { describeRestored } from '@/lib/billing/wording';
import { useIsPremium } from '@/lib/stores/account';

/** The two buttons, under whatever came of pressing them, so that it is never scrolled out of sight. */
export function PaywallFooter({ paywall }: { paywall: ReturnType<typeof usePaywall> }) {
  const { purchase, restoration } = paywall;
  const isPremium = useIsPremium();
  return (
    <>
      <OfflineNotice text="Reconnect to get or restore premium." />
      <FailureNotice error={purchase.error ?? restoration.error} />
      {restoration.data?.is_premium === false && <Notice title={describeRestored(restoration.data)} />}
      {!paywall.isOperatorOnly && (
        <Button
          label={isPremium ? 'Extend premium' : 'Get premium'}
          caption="Demo: nothing is charged"
          isBusy={purchase.isPending}
          disabled={!paywall.canBuy}
          onPress={paywall.buy}
        />
      )}
      <Button
        kind={paywall.isOperatorOnly ? 'primary' : 'quiet'}
        label="Restore purchases"
        isBusy={restoration.isPending}
        disabled={!paywall.canRestore}
        onPress={paywall.restore}
      />
    </>
  );
}
