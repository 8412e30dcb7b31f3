import { offerPrice } from '@fpt/core/itineraries';
import { useBook } from '@/hooks/useBook';
import type { FareCheck } from '@/hooks/useConfirmation';
import { bookingLinkOf } from '@/lib/handoff/link';
import { isBookable } from '@/lib/handoff/standing';
import { describeBookTarget } from '@/lib/handoff/wording';
import { BookButton, PriceCaveat } from './BookButton';
import { CopyNotice } from './CopyNotice';

export function BookFooter({ check }: { check: FareCheck }) {
  const { standing } = check;
  const book = useBook(check);
  const link = bookingLinkOf(standing.offer);
  if (standing.state === 'gone') return <PriceCaveat />;
  return (
    <>
      {book.hasFailed && link && (
        <CopyNotice
          title="No browser opened"
          text="Tap Book again, or copy the link."
          action="Copy link"
          copied={link.url}
        />
      )}
      <BookButton
        label={`Book for ${offerPrice(standing.offer)}`}
        caption={book.isWaiting ? 'checking the price first' : describeBookTarget(standing, link?.site)}
        disabled={!link || !isBookable(standing) || book.hasJustRisen}
        isBusy={book.isWaiting}
        onPressIn={book.touch}
        onPress={() => void book.press()}
      />
    </>
  );
}
