import type { Message } from '@fpt/core/api';
import { MUTED_ALERTS, TOLD_CACHE } from '@/worker/messages';
import { activeWorker, isAppleTouchDevice, isOnHomeScreen, onWorkerMessage } from './browser';
import { type Host, type PushAddress, type Pushes } from './pushes.types';
import { acrossTabs } from './tabs';

function host(): Host {
  if (!window.isSecureContext) return 'insecure_page';
  if (isAppleTouchDevice() && !isOnHomeScreen()) return 'iphone_browser';
  return 'PushManager' in window ? 'browser' : 'browser_without_push';
}

async function subscribe(known: string | null, applicationServerKey: string): Promise<PushSubscription> {
  const { pushManager } = await activeWorker();
  const existing = await pushManager.getSubscription();
  // One that the server lacks was called dead by the push service, or belongs to another account or server.
  if (existing && existing.endpoint !== known) await existing.unsubscribe();
  return pushManager.subscribe({ userVisibleOnly: true, applicationServerKey });
}

export const pushes: Pushes = {
  host,

  async address(known, webPushKey) {
    if (webPushKey === null || host() !== 'browser') return null;
    const { endpoint, keys } = (await acrossTabs('subscribe', () => subscribe(known, webPushKey))).toJSON();
    return { push_subscription: { endpoint, keys } } as PushAddress;
  },

  async received() {
    const told = await window.caches?.open(TOLD_CACHE).then(
      (cache) => cache.matchAll(),
      () => [],
    );
    return Promise.all((told ?? []).map((entry) => entry.json() as Promise<Message>));
  },

  async mute(alertIds) {
    await (
      await window.caches?.open(MUTED_ALERTS.cache)
    )?.put(MUTED_ALERTS.url, new Response(JSON.stringify(alertIds)));
  },

  listen({ onPush }) {
    // Started here since it also keeps the app's files for offline use. Its first use tries again.
    activeWorker().catch(() => {});
    return onWorkerMessage('push', onPush);
  },

  async stop() {
    await caches.delete(TOLD_CACHE);
    await (await (await activeWorker()).pushManager.getSubscription())?.unsubscribe();
  },
};
