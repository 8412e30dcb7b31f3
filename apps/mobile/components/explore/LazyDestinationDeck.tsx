import { DownloadStatus } from '@/components/onDemand/DownloadStatus';
import { useOnDemand } from '@/hooks/useOnDemand';
import type { DestinationDeckProps } from './DestinationDeck';

export const loadDestinationDeck = () => import('./DestinationDeck');

export function LazyDestinationDeck(props: DestinationDeckProps) {
  const { code, ...download } = useOnDemand('deck', loadDestinationDeck);
  return code ? <code.DestinationDeck {...props} /> : <DownloadStatus name="the cards" {...download} />;
}
