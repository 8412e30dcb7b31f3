import { DownloadStatus } from '@/components/onDemand/DownloadStatus';
import { useOnDemand } from '@/hooks/useOnDemand';
import type { AirportMapProps } from './AirportMap';

export const loadAirportMap = () => import('./AirportMap');

export function LazyAirportMap(props: AirportMapProps) {
  const { code, ...download } = useOnDemand('map', loadAirportMap);
  return code ? <code.AirportMap {...props} /> : <DownloadStatus name="the map" {...download} />;
}
