import { LostPremiumNotice } from '@/components/account/LostPremiumNotice';
import { ReachNotice } from '@/components/drops/ReachNotice';
import { LastSellerVisit } from '@/components/flight/LastSellerVisit';
import { LapseNotice } from '@/components/paywall/LapseNotice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';
import { StrandedNotice } from './StrandedNotice';

export function AlertListNotices() {
  const { isOnline, syncFailure } = useDevice();
  return (
    <>
      <ReachNotice />
      <OfflineNotice text="Prices here will update once you are back online." />
      {isOnline && <FailureNotice error={syncFailure} onRetry={sync} />}
      <LastSellerVisit />
      <LostPremiumNotice />
      <LapseNotice />
      <StrandedNotice />
    </>
  );
}
