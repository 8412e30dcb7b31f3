import { isRunning } from '@fpt/core/alerts';
import { api } from '@/lib/api/endpoints';
import { notifier } from '@/lib/device/notifier';
import { pushes } from '@/lib/device/pushes';
import { findAlert } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { markDrops, useDrops } from '@/lib/stores/drops';
import { rememberFlight } from '@/lib/stores/flights';
import { mutedAlertIds } from './muted';

const FLIGHTS_PREFETCHED = 10;

function isWatched({ alert_id }: { alert_id: string }): boolean {
  const alert = findAlert(alert_id);
  return alert !== undefined && isRunning(alert.status) && !mutedAlertIds().includes(alert_id);
}

/** Raises, once each, the drops that no push has brought to this device. The server words them at today's fare. */
export async function raiseDrops(): Promise<void> {
  if (useDevice.getState().permission !== 'granted') return;
  const { drops, claimed, tapped } = useDrops.getState();
  const due = drops.filter(
    (drop) => (drop.to_raise || claimed.includes(drop.id)) && !drop.isRaised && isWatched(drop),
  );
  if (due.length === 0) return;

  const ids = due.map(({ id }) => id).reverse();
  await useDrops.setState({ claimed: [...new Set([...claimed, ...ids])] });
  const messages = await api.claimDrops(ids);
  // A relay can pass a push on and still answer with an error.
  const told = [tapped, ...(await pushes.received()), ...due.filter(({ isSeen }) => isSeen)].map(
    (drop) => drop?.id,
  );
  const heldBack: string[] = [];
  for (const message of messages) {
    // Asked again, since the user has had the length of a request to delete or pause it.
    if (!isWatched(message)) heldBack.push(message.id);
    else {
      if (!told.includes(message.id)) await notifier.raise(message);
      markDrops('isRaised', ({ id }) => id === message.id);
    }
  }
  useDrops.setState(({ claimed }) => ({
    claimed: claimed.filter((id) => !ids.includes(id) || heldBack.includes(id)),
  }));

  // So that a tap paints the flight at once, also offline.
  await Promise.allSettled(
    messages
      .slice(-FLIGHTS_PREFETCHED)
      .map(async ({ offer_id }) => rememberFlight(await api.offer(offer_id))),
  );
}
