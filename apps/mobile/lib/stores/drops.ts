import type { DropNotification } from '@fpt/core/api';
import type { DropMessage } from '@/lib/device/notifier.types';
import { persistedStore } from './persisted';

interface DropsState {
  /** Newest first. Each was raised, if at all, when it entered this list. */
  drops: (DropNotification & { isSeen: boolean })[];
  /** The last notification tapped, which a remote push can bring before the list does. */
  tapped: DropMessage | null;
}

export const useDrops = persistedStore<DropsState>('drops', { drops: [], tapped: null });

export const useUnseenDrop = (alertId: string) =>
  useDrops((state) => state.drops.find((drop) => drop.alert_id === alertId && !drop.isSeen));

export const useMessageAbout = (offerId: string): DropMessage | undefined =>
  useDrops(({ drops, tapped }) =>
    tapped?.offer_id === offerId ? tapped : drops.find((drop) => drop.offer_id === offerId),
  );

export function markDropsSeen(alertId: string): void {
  useDrops.setState(({ drops }) => ({
    drops: drops.map((drop) => (drop.alert_id === alertId ? { ...drop, isSeen: true } : drop)),
  }));
}
