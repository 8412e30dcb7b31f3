import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { FlightDetail } from '@/components/flight/FlightDetail';
import { api } from '@/lib/api/endpoints';
import { failedWith } from '@/lib/api/failure';
import { alertHref, readFlightOrigin } from '@/lib/links';
import { markDropsSeen, useMessageAbout } from '@/lib/stores/drops';
import { rememberFlight, useCachedFlight } from '@/lib/stores/flights';

export default function FlightScreen() {
  const { id, ...params } = useLocalSearchParams<{
    id: string;
    alert?: string;
    from?: string;
    to?: string;
  }>();
  const origin = readFlightOrigin(params);
  const { alertId } = origin;
  const [router, flight, message] = [useRouter(), useCachedFlight(id), useMessageAbout(id)];
  const load = useQuery({
    queryKey: ['offer', id],
    enabled: !flight,
    gcTime: 0,
    queryFn: () =>
      api.offer(id).then((offer) => {
        rememberFlight(offer);
        return offer;
      }),
  });
  useEffect(() => {
    if (alertId) markDropsSeen(alertId);
  }, [alertId]);
  if (flight) return <FlightDetail key={id} flight={flight} origin={origin} />;
  const isLost = load.isError && failedWith(load.error, 'not_found');
  return (
    <Screen
      name="flight_detail"
      kind="page"
      title="Flight"
      footer={<Button label="Book" disabled onPress={() => {}} />}
    >
      {message && <Notice tone="text" title={message.title} text={message.body} isStatic />}
      {load.isFetching ? (
        <Loading label="Loading the flight" />
      ) : (
        <FailureNotice error={load.error} onRetry={isLost ? undefined : () => void load.refetch()} />
      )}
      {isLost && alertId && (
        <Button kind="secondary" label="Go to the alert" onPress={() => router.replace(alertHref(alertId))} />
      )}
    </Screen>
  );
}
