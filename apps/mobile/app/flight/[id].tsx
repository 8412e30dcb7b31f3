import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { FlightDetail } from '@/components/flight/FlightDetail';
import { MissingFlight } from '@/components/flight/MissingFlight';
import { useFlight } from '@/hooks/useFlight';
import { readFlightOrigin } from '@/lib/links';

type Params = { id: string; alert?: string; search?: string };

export default function FlightScreen() {
  const { id, alert, search } = useLocalSearchParams<Params>();
  const origin = useMemo(() => readFlightOrigin({ alert, search }), [alert, search]);
  const { flight, failure, retry } = useFlight(id, origin.alertId);
  return flight ? (
    <FlightDetail key={id} flight={flight} origin={origin} />
  ) : (
    <MissingFlight offerId={id} alertId={origin.alertId} failure={failure} onRetry={retry} />
  );
}
