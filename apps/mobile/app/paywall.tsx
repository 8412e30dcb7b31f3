import { useLocalSearchParams } from 'expo-router';
import { Benefits } from '@/components/paywall/Benefits';
import { OperatorOnly } from '@/components/paywall/OperatorOnly';
import { OptionCards } from '@/components/paywall/OptionCards';
import { PaywallFooter } from '@/components/paywall/PaywallFooter';
import { Pitch } from '@/components/paywall/Pitch';
import { Section } from '@/components/ui/Card';
import { Loading } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { usePaywall } from '@/hooks/usePaywall';

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const paywall = usePaywall();
  const { plans, isOperatorOnly } = paywall;
  return (
    <Screen name="paywall" kind="page" title="Premium" footer={<PaywallFooter paywall={paywall} />}>
      <Pitch reason={reason} />
      {isOperatorOnly && <OperatorOnly />}
      <Benefits />
      {!isOperatorOnly && (
        <Section title="Plans">
          {plans.isPending && <Loading label="Loading plans" />}
          <FailureNotice error={plans.error} onRetry={plans.refetch} />
          {plans.data && (
            <OptionCards
              label="Plan"
              options={plans.data}
              chosenId={paywall.planId}
              captionOf={({ days, price }) => `${days} days\n${price}`}
              onChoose={({ id }) => paywall.setPlanId(id)}
            />
          )}
        </Section>
      )}
    </Screen>
  );
}
