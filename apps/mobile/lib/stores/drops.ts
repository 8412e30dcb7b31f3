import type { DropNotification, Message } from '@fpt/core/api';
import { replaceEqualDeep } from '@tanstack/react-query';
import { persistedStore } from './persisted';

export interface Drop extends DropNotification {
  isSeen: boolean;
  /** This device has shown it as a notification. */
  isRaised: boolean;
}

interface DropsState {
  /** The server's list, newest first. */
  drops: Drop[];
  /** Asked of the server and not yet raised. It stops offering a drop once asked, though its answer may be lost. */
  claimed: string[];
  /** The last notification tapped, which a remote push can bring before the list does. */
  tapped: Message | null;
}

export const useDrops = persistedStore<DropsState>(
  'drops',
  { drops: [], claimed: [], tapped: null },
  (stored) => ({
    tapped: stored.tapped,
    // 0.1.0 raised a drop as it listed it, and the next sync says which are over.
    drops: stored.drops.map((drop) => ({
      ...drop,
      price: null,
      currency: null,
      state: 'current',
      to_raise: false,
      isRaised: true,
    })),
  }),
);

export function receiveDrops(listed: DropNotification[]): void {
  const { drops: before } = useDrops.getState();
  const known = new Map(before.map((drop) => [drop.id, drop]));
  const drops = replaceEqualDeep(
    before,
    listed.map((drop) => {
      const { isSeen = false, isRaised = false } = known.get(drop.id) ?? {};
      return { ...drop, isSeen, isRaised };
    }),
  );
  if (drops !== before) useDrops.setState({ drops });
}

export function markDrops(mark: 'isSeen' | 'isRaised', isMeant: (drop: Drop) => boolean): void {
  const { drops } = useDrops.getState();
  if (drops.every((drop) => drop[mark] || !isMeant(drop))) return;
  useDrops.setState({ drops: drops.map((drop) => (isMeant(drop) ? { ...drop, [mark]: true } : drop)) });
}

export const markDropsSeen = (alertId: string): void =>
  markDrops('isSeen', (drop) => drop.alert_id === alertId);

export const useUnseenDrop = (alertId: string) =>
  useDrops((state) =>
    state.drops.find((drop) => drop.alert_id === alertId && !drop.isSeen && drop.state === 'current'),
  );

export const useMessageAbout = (offerId: string): Pick<Message, 'title' | 'body'> | undefined =>
  useDrops(({ drops, tapped }) =>
    tapped?.offer_id === offerId ? tapped : drops.find((drop) => drop.offer_id === offerId),
  );
