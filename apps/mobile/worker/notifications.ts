import type { DropState, Message } from '@fpt/core/api';
import { screenOf } from '@fpt/core/drops';
import { MUTED_ALERTS, TOLD_CACHE, type WorkerMessage } from './messages';

declare const self: ServiceWorkerGlobalScope;

const STATE_WAIT_MS = 3000;

/** Safari reads a declarative push itself, and hands over a notification in place of the data. */
export type MessagePush = PushEvent & { notification?: { data: Message } };

/** The app's pages, the last used first. */
async function openPages() {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return pages.filter(({ url }) => `${url}/`.startsWith(self.registration.scope));
}

/** A push can wait a day for a device that is offline. With no answer from the server, it is taken at its word. */
async function isStillCurrent({ id, offer_id }: Message): Promise<boolean> {
  if (!offer_id) return true;
  try {
    const reply = await fetch(`/notifications/${id}/state`, { signal: AbortSignal.timeout(STATE_WAIT_MS) });
    return !reply.ok || ((await reply.json()) as { state: DropState }).state === 'current';
  } catch {
    return true;
  }
}

async function isMuted({ alert_id }: Message): Promise<boolean> {
  const muted = await caches.match(MUTED_ALERTS.url, { cacheName: MUTED_ALERTS.cache });
  return muted !== undefined && ((await muted.json()) as unknown[]).includes(alert_id);
}

/** Notes a drop as told. False when it was told before: a sender that crashed pushes it again. */
async function noteAsTold(message: Message): Promise<boolean> {
  if (!message.alert_id) return true;
  const told = await caches.open(TOLD_CACHE);
  const key = `told/${message.alert_id}`;
  const earlier = (await (await told.match(key))?.json()) as Message | undefined;
  await told.put(key, Response.json(message));
  return earlier?.id !== message.id;
}

/** Browsers end a subscription whose pushes show nothing, so one that is late or repeated is shown without a sound. */
export async function showPush(event: MessagePush): Promise<void> {
  const { data: message } = event.notification ?? (event.data!.json() as Required<MessagePush>).notification;
  const isUnwanted = await isMuted(message).catch(() => false);
  const isCurrent = !isUnwanted && (await isStillCurrent(message));
  const isNews = isCurrent && (await noteAsTold(message).catch(() => true));
  const options = {
    body: isCurrent
      ? message.body
      : `${message.title} was found earlier. The fare or its alert has changed since.`,
    tag: message.id,
    data: message,
    silent: !isNews,
    icon: 'icon-192.png',
    badge: 'badge.png',
    // Safari requires it of a notification that replaces a declarative one.
    ...(event.notification && { navigate: self.registration.scope + screenOf(message) }),
  };
  await self.registration.showNotification(isCurrent ? message.title : 'A price drop has passed', options);
  if (isUnwanted)
    for (const shown of await self.registration.getNotifications({ tag: message.id })) shown.close();
  for (const page of await openPages()) page.postMessage({ type: 'push', message } satisfies WorkerMessage);
}

/** An open page goes to the flight itself, so that nothing typed in it is lost. */
export async function openTapped(message: Message): Promise<void> {
  const [page] = await openPages();
  page?.postMessage({ type: 'tap', message } satisfies WorkerMessage);
  await (page ? page.focus() : self.clients.openWindow(self.registration.scope + screenOf(message)));
}
