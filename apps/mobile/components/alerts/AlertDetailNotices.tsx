import type { Alert } from '@fpt/core/api';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { FarUnderNotice } from '@/components/trip/FarUnderNotice';
import { RuledOutNotice } from '@/components/trip/RuledOutNotice';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { useAlertWarning } from '@/hooks/useAlertWarning';
import { changeAlert } from '@/lib/alerts/actions';
import { dropHeading } from '@/lib/alerts/wording';
import { editAlertHref, flightHref } from '@/lib/links';
import { useUnseenDrop } from '@/lib/stores/drops';
import { isFarUnderFares } from '@/lib/trips/guide';

export function AlertDetailNotices({ alert, now }: { alert: Alert; now: number }) {
  const router = useRouter();
  const drop = useUnseenDrop(alert.id);
  const warning = useAlertWarning(alert, now);
  const budget = useMutation({ mutationFn: (max_price: number) => changeAlert(alert.id, { max_price }) });
  return (
    <>
      <OfflineNotice text="This is the last price seen. Changing the alert needs a connection." />
      <RuledOutNotice
        ruledOut={alert.ruled_out}
        trip={alert}
        action={{ label: 'Change the trip', onPress: () => router.push(editAlertHref(alert.id)) }}
      />
      {isFarUnderFares(alert) && (
        <>
          <FarUnderNotice
            cheapest={{ price: alert.last_price!, approx: alert.last_price_approx }}
            trip={alert}
            onBudget={budget.mutate}
          />
          <FailureNotice error={budget.error} />
        </>
      )}
      {warning && <Notice title={warning} />}
      {drop && (
        <Notice
          tone="accent"
          glyph={TrendingDown}
          title={dropHeading(alert, drop, now)}
          text={drop.body}
          actions={[
            {
              label: 'See the flight',
              onPress: () => router.push(flightHref(drop.offer_id, { alertId: alert.id })),
            },
          ]}
        />
      )}
    </>
  );
}
