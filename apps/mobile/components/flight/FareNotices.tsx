import { describeFlights } from '@fpt/core/itineraries';
import Clock from 'lucide-react-native/icons/clock';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { FareCheck } from '@/hooks/useConfirmation';
import { bookingLinkOf } from '@/lib/handoff/link';
import { isBookable } from '@/lib/handoff/standing';
import { describeMoves } from '@/lib/handoff/wording';
import { CopyNotice } from './CopyNotice';

/** What a confirmation found, beyond the price. */
export function FareNotices({ check: { standing, confirm } }: { check: FareCheck }) {
  const moves = describeMoves(standing);
  const flights = describeFlights(standing.offer).join('\n');
  return (
    <>
      {standing.state === 'unconfirmed' && (
        <Button kind="secondary" label="Retry" onPress={() => void confirm()} />
      )}
      {moves !== '' && <Notice glyph={Clock} title="The times moved" text={moves} />}
      {isBookable(standing) && !bookingLinkOf(standing.offer) && (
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
