import { DownloadStatus } from '@/components/onDemand/DownloadStatus';
import { useOnDemand } from '@/hooks/useOnDemand';
import type { AirportMapProps } from './AirportMap';
import type { RouteMapProps } from './RouteMap';

export const loadAirportMap = () => import('./maps');

export function LazyAirportMap(props: AirportMapProps) {
  const { code, ...download } = useOnDemand('map', loadAirportMap);
  return code ? <code.AirportMap {...props} /> : <DownloadStatus name="the map" {...download} />;
}

/** Only a backdrop, so nothing stands in for it. */
export function LazyRouteMap(props: RouteMapProps) {
  const { code } = useOnDemand('map', loadAirportMap);
  return code ? <code.RouteMap {...props} /> : null;
}
