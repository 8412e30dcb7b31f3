import { useRouter } from 'expo-router';
import { alertHref, flightHref } from '@/lib/links';
import { useAlerts } from '@/lib/stores/alerts';
import { markDrops, useDrops, type Drop } from '@/lib/stores/drops';

export function useDropList() {
  const router = useRouter();
  const deleting = useAlerts((state) => state.deleting);
  const drops = useDrops((state) => state.drops).filter(
    (drop) => !deleting.some(({ id }) => id === drop.alert_id),
  );
  return {
    drops,
    unread: drops.filter(({ isSeen }) => !isSeen).length,
    markAllRead: () => markDrops('isSeen', () => true),
    /** A fare that is no longer the news leads to its alert, which has today's. */
    open({ id, state, alert_id, offer_id }: Drop) {
      markDrops('isSeen', (drop) => drop.id === id);
      router.push(state === 'current' ? flightHref(offer_id, { alertId: alert_id }) : alertHref(alert_id));
    },
  };
}
