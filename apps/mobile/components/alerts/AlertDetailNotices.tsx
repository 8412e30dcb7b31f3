import type { Alert } from '@fpt/core/api';
import { useRouter } from 'expo-router';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { RuledOutNotice } from '@/components/trip/RuledOutNotice';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/ProblemNotices';
import { useAlertWarning } from '@/hooks/useAlertWarning';
import { dropHeading } from '@/lib/alerts/wording';
import { editAlertHref, flightHref } from '@/lib/links';
import { useUnseenDrop } from '@/lib/stores/drops';

export function AlertDetailNotices({ alert, now }: { alert: Alert; now: number }) {
  const router = useRouter();
  const drop = useUnseenDrop(alert.id);
  const warning = useAlertWarning(alert, now);
  return (
    <>
      <OfflineNotice text="This is the last price seen. Changing the alert needs a connection." />
      <RuledOutNotice
        ruledOut={alert.ruled_out}
        trip={alert}
        action={{ label: 'Change the trip', onPress: () => router.push(editAlertHref(alert.id)) }}
      />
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
