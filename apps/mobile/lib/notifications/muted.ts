import { pushes } from '@/lib/device/pushes';
import { useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';

/** The alerts that were deleted or paused here, which the server may not know yet. */
export const mutedAlertIds = (): string[] => [
  ...useAlerts.getState().deleting.map(({ id }) => id),
  ...useDevice.getState().pausing,
];

/** Keeps the receiver of pushes told of them. Returns the way to stop. */
export function keepPushesMuted(): () => void {
  let told: string | undefined;
  function tell() {
    const ids = mutedAlertIds();
    if (told === ids.join()) return;
    told = ids.join();
    pushes.mute(ids).catch(() => (told = undefined));
  }
  tell();
  const stops = [useAlerts.subscribe(tell), useDevice.subscribe(tell)];
  return () => stops.forEach((stop) => stop());
}
