import { useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { AfterOnboarding } from '@/components/onboarding/AfterOnboarding';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useNavigate } from '@/hooks/useNavigate';
import { refreshDetail } from '@/lib/alerts/actions';
import { failedWith } from '@/lib/api/failure';

/** For an address whose alert is not in the cache. If the server has it, it is cached and takes this one's place. */
export function MissingAlert({ id }: { id: string }) {
  const { toAlerts } = useNavigate();
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['missing alert', id],
    queryFn: () => refreshDetail(id),
    staleTime: 0,
  });

  function outcome() {
    if (isFetching || !error) return <Loading label="Loading the alert" />;
    if (!failedWith(error, 'not_found', 'invalid'))
      return <FailureNotice error={error} onRetry={() => void refetch()} />;
    return (
      <EmptyState
        glyph={BellOff}
        title="This alert isn't here"
        text="It may have been deleted, or made on another device."
      >
        <Button label="See your alerts" onPress={toAlerts} />
      </EmptyState>
    );
  }

  return (
    <AfterOnboarding>
      <Screen name="alert_detail" kind="page" title="Alert">
        {outcome()}
      </Screen>
    </AfterOnboarding>
  );
}
