import { routeName } from '@fpt/core/trips';
import BellOff from 'lucide-react-native/icons/bell-off';
import { LastSellerVisit } from '@/components/flight/LastSellerVisit';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';
import { StrandedNotice } from './StrandedNotice';

const ROUTES_NAMED = 3;

function LapseNotice() {
  const routes = withoutDeleted(useAlerts())
    .filter((alert) => alert.paused_reason === 'premium_lapsed')
    .map(routeName);
  if (routes.length === 0) return null;
  const more = routes.length > ROUTES_NAMED ? ` and ${routes.length - ROUTES_NAMED} more` : '';
  return (
    <Notice
      title="Premium has ended"
      text={`No longer checked: ${routes.slice(0, ROUTES_NAMED).join(', ')}${more}.`}
    />
  );
}

export function AlertListNotices() {
  const stranded = useAlerts((state) => state.stranded);
  const { isOnline, syncFailure } = useDevice();
  const { isOff, text, action } = useNotificationStatus();
  return (
    <>
      <OfflineNotice text="Prices here will update once you are back online." />
      {isOnline && <FailureNotice error={syncFailure} onRetry={sync} />}
      <LastSellerVisit />
      {isOff && (
        <Notice glyph={BellOff} title="Notifications are off" text={text} actions={action && [action]} />
      )}
      <LapseNotice />
      {stranded.map((entry) => (
        <StrandedNotice key={entry.alert.id} {...entry} />
      ))}
    </>
  );
}
