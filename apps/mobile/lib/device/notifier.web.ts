import type { Message } from '@fpt/core/api';
import { activeWorker, BASE_PATH, onWorkerMessage } from './browser';
import type { NotificationPermission, Notifier } from './notifier.types';

/** Long enough for every other tab to find the drop in the storage that they share. */
const CLAIM_MS = 60_000;
const PICTURES = { icon: `${BASE_PATH}/icon-192.png`, badge: `${BASE_PATH}/badge.png` };
const tapListeners = new Set<(message: Message) => void>();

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

/** For a page whose worker did not start. A tap then works only while the page is open. */
function raiseFromPage(message: Message) {
  const notification = new Notification(message.title, { body: message.body, tag: message.id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener(message);
  };
}

export const notifier: Notifier = {
  permission: async () => currentPermission(),

  async askPermission() {
    if (currentPermission() === 'undetermined') await Notification.requestPermission();
    return currentPermission();
  },

  async raise(message) {
    if (!(await claim(message.id))) return;
    const worker = await activeWorker().catch(() => null);
    // A push has the same tag, so one replaces the other.
    if (worker)
      await worker.showNotification(message.title, {
        body: message.body,
        tag: message.id,
        data: message,
        ...PICTURES,
      });
    else raiseFromPage(message);
  },

  async clear() {
    for (const notification of await (await activeWorker()).getNotifications()) notification.close();
  },

  onTap(listener) {
    tapListeners.add(listener);
    const stopHearingWorker = onWorkerMessage('tap', listener);
    return () => {
      tapListeners.delete(listener);
      stopHearingWorker();
    };
  },

  openSettings: null,
};
