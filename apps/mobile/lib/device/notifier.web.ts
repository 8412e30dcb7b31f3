import { flightHref } from '@/lib/links';
import type { DropMessage, NotificationPermission, Notifier } from './notifier.types';

const BASE_PATH = process.env.EXPO_BASE_URL ?? '';
/** Long enough for every other tab to find the drop in the storage that they share. */
const CLAIM_MS = 60_000;
const tapListeners = new Set<(message: DropMessage) => void>();

function currentPermission(): NotificationPermission {
  // Browsers withhold notifications from pages on plain HTTP, other than localhost.
  if (typeof Notification === 'undefined' || !window.isSecureContext) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Tabs that learn of a drop at the same moment all ask, and one is told yes. */
const claim = (dropId: string) =>
  new Promise<boolean>((answer) => {
    navigator.locks
      .request(`fpt.drop.${dropId}`, { ifAvailable: true }, (lock) => {
        answer(lock !== null);
        return lock && new Promise((release) => setTimeout(release, CLAIM_MS));
      })
      .catch(() => answer(true));
  });

/** Ends also when the worker fails to start, so that nothing waits on it for ever. */
async function started(registration: ServiceWorkerRegistration) {
  const starting = registration.installing ?? registration.waiting;
  while (starting && !registration.active && starting.state !== 'redundant')
    await new Promise((resolve) => starting.addEventListener('statechange', resolve, { once: true }));
}

async function raiseThroughWorker({ id, title, body, offer_id, alert_id }: DropMessage) {
  const worker = await navigator.serviceWorker.register(`${BASE_PATH}/notifications.js`);
  await started(worker);
  await worker.showNotification(title, {
    body,
    tag: id,
    data: BASE_PATH + flightHref(offer_id, { alertId: alert_id }),
  });
}

export const notifier: Notifier = {
  permission: async () => currentPermission(),

  async askPermission() {
    if (currentPermission() === 'undetermined') await Notification.requestPermission();
    return currentPermission();
  },

  pushToken: async () => null,

  async raise(message) {
    if (navigator.locks && !(await claim(message.id))) return;
    try {
      // In a browser with no locks, the tag makes a second tab's copy replace the first.
      const notification = new Notification(message.title, { body: message.body, tag: message.id });
      notification.onclick = () => {
        window.focus();
        notification.close();
        for (const listener of tapListeners) listener(message);
      };
    } catch {
      await raiseThroughWorker(message);
    }
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  openSettings: null,
};
