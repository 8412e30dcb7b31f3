import { routeName } from '@fpt/core/trips';
import { LostPremiumNotice } from '@/components/account/LostPremiumNotice';
import { ReachNotice } from '@/components/drops/ReachNotice';
import { LastSellerVisit } from '@/components/flight/LastSellerVisit';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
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
  return (
    <>
      <ReachNotice />
      <OfflineNotice text="Prices here will update once you are back online." />
      {isOnline && <FailureNotice error={syncFailure} onRetry={sync} />}
      <LastSellerVisit />
      <LostPremiumNotice />
      <LapseNotice />
      {stranded.map((entry) => (
        <StrandedNotice key={entry.alert.id} {...entry} />
      ))}
    </>
  );
}
