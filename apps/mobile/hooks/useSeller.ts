import type { Offer } from '@fpt/core/itineraries';
import { useState } from 'react';
import { countEvent } from '@/lib/analytics';
import { openSeller } from '@/lib/device/sellerBrowser';
import { bookingLinkOf } from '@/lib/handoff/link';
import { rememberVisit } from '@/lib/stores/flights';
import { useTheme } from './useTheme';

/** Opens an offer's link. `unopened` is the offer that no browser opened for. */
export function useSeller(alertId: string | undefined) {
  const theme = useTheme();
  const [unopened, setUnopened] = useState<Offer>();

  async function open(offer: Offer) {
    // Remembered first, since on iOS the wait lasts until the page is closed, and the app may be ended before.
    const takeBack = rememberVisit({ offer, alertId });
    const ending = await openSeller(bookingLinkOf(offer)!.url, theme);
    if (ending === 'opened') countEvent('book_opened');
    else takeBack();
    if (ending !== 'ignored') setUnopened(ending === 'failed' ? offer : undefined);
  }

  return { open, unopened };
}
