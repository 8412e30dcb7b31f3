import { describeFlights } from '@fpt/core/itineraries';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Store from 'lucide-react-native/icons/store';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { HandOffControl } from '@/hooks/useHandOff';
import { bookingLinkOf } from '@/lib/handoff/link';
import { fareStateOf, isNoLongerSold } from '@/lib/handoff/state';
import { describeMoves, describeNewSeller } from '@/lib/handoff/wording';
import { alertHref } from '@/lib/links';
import { CopyNotice } from './CopyNotice';

/** What a confirmation found, beyond the price. */
export function FareNotices({ handOff, send, now, alertId }: HandOffControl & { alertId?: string }) {
  const router = useRouter();
  const state = fareStateOf(handOff, now);
  if (isNoLongerSold(state)) return null;
  const trouble = state === 'unconfirmed' ? handOff.trouble?.kind : undefined;
  const moves = describeMoves(handOff);
  const newSeller = describeNewSeller(handOff);
  const flights = describeFlights(handOff.offer).join('\n');
  return (
    <>
      {trouble === 'failed' && (
        <Button kind="secondary" label="Retry" onPress={() => send({ type: 'retried' })} />
      )}
      {trouble === 'not stored' && (
        <Button
          kind="secondary"
          label={alertId ? 'Go to the alert' : 'Search again'}
          onPress={() => (alertId ? router.replace(alertHref(alertId)) : router.dismissTo('/search'))}
        />
      )}
      {moves !== '' && <Notice glyph={Clock} title="The times moved" text={moves} />}
      {newSeller && <Notice glyph={Store} title="Now from another seller" text={newSeller} />}
      {!bookingLinkOf(handOff.offer) && (
        <CopyNotice
          title="The seller gave no link that is safe to open"
          text={`You can look these flights up at the airline:\n${flights}`}
          action="Copy flight numbers"
          copied={flights}
        />
      )}
    </>
  );
}
