import { useRef } from 'react';
import type { HandOffControl } from '@/hooks/useHandOff';
import { bookingLinkOf } from '@/lib/handoff/link';
import { canBook, fareStateOf } from '@/lib/handoff/state';
import { describeBookButton } from '@/lib/handoff/wording';
import { BookButton, PriceCaveat } from './BookButton';
import { CopyNotice } from './CopyNotice';

export function BookFooter({ handOff, send, now, unopened }: HandOffControl) {
  const touchedAt = useRef<number>(undefined);
  const link = bookingLinkOf(handOff.offer);
  const state = fareStateOf(handOff, now);
  if (state === 'gone') return <PriceCaveat />;

  function tap() {
    send({ type: 'tapped', touchedAt: touchedAt.current ?? Date.now() });
    touchedAt.current = undefined;
  }
  return (
    <>
      {unopened === handOff.offer && link && (
        <CopyNotice
          title="No browser opened"
          text="Tap Book again, or copy the link."
          action="Copy link"
          copied={link.url}
        />
      )}
      <BookButton
        {...describeBookButton(handOff, link?.site)}
        kind={state === 'unconfirmed' ? 'secondary' : 'primary'}
        disabled={!canBook(handOff, now)}
        isBusy={handOff.isWaiting}
        onPressIn={() => (touchedAt.current = Date.now())}
        onPress={tap}
      />
    </>
  );
}
