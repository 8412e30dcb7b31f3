import { MAX_ALERTS_PER_USER } from '@fpt/core/alerts';
import { api } from '@/lib/api/endpoints';
import { notifier } from '@/lib/device/notifier';
import { useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { useDrops } from '@/lib/stores/drops';
import { rememberFlight } from '@/lib/stores/flights';

const FLIGHTS_PREFETCHED = 10;

/** Takes in new drops, and raises once each one that no remote push has brought. */
export async function syncDrops(): Promise<void> {
  const listed = await api.notifications(useDrops.getState().drops[0]?.created_at);
  const isNew = ({ id }: { id: string }) => !useDrops.getState().drops.some((drop) => drop.id === id);
  // Fetched first, so that a tap paints the flight at once, also offline.
  const flights = listed.filter(isNew).slice(0, FLIGHTS_PREFETCHED);
  await Promise.allSettled(flights.map(async ({ offer_id }) => rememberFlight(await api.offer(offer_id))));

  const fresh = listed.filter(isNew);
  if (fresh.length === 0) return;
  useDrops.setState(({ drops }) => ({
    drops: [...fresh.map((drop) => ({ ...drop, isSeen: false })), ...drops].slice(0, MAX_ALERTS_PER_USER),
  }));
  if (useDevice.getState().permission !== 'granted') return;
  const { deleting } = useAlerts.getState();
  // The card shows an unseen drop too, so one that cannot be raised is not lost.
  await Promise.allSettled(
    fresh
      .filter(({ pushed, alert_id }) => !pushed && !deleting.some(({ id }) => id === alert_id))
      .reverse()
      .map(notifier.raise),
  );
}
