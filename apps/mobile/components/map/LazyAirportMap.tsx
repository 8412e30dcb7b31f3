import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useOnDemand } from '@/hooks/useOnDemand';
import type { AirportMapProps } from './AirportMap';

export const loadAirportMap = () => import('./AirportMap');

export function LazyAirportMap(props: AirportMapProps) {
  const { code, hasFailed, retry } = useOnDemand('map', loadAirportMap);
  if (code) return <code.AirportMap {...props} />;
  return hasFailed ? (
    <Notice
      title="Couldn't load the map"
      text="Check your connection, or search by name."
      actions={[{ label: 'Retry', onPress: retry }]}
    />
  ) : (
    <Loading label="Loading the map" />
  );
}
