/** The web app's service worker. scripts/buildWeb.ts bundles it, and defines SHELL. */
import type { Message } from '@fpt/core/api';
import { openTapped, showPush, type MessagePush } from './notifications';
import { fromShell, removeOldShells, storeShell, type Shell } from './shell';

declare const self: ServiceWorkerGlobalScope;
declare const SHELL: Shell;

self.addEventListener('install', (event) =>
  event.waitUntil(storeShell(SHELL).then(() => self.skipWaiting())),
);

self.addEventListener('activate', (event) => event.waitUntil(removeOldShells(SHELL)));

self.addEventListener('fetch', (event) => {
  const { method, url } = event.request;
  if (method === 'GET' && url.startsWith(self.registration.scope))
    event.respondWith(fromShell(SHELL, event.request));
});

self.addEventListener('push', (event) => event.waitUntil(showPush(event as MessagePush)));

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTapped(event.notification.data as Message));
});
