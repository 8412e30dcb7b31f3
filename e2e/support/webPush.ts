import type { BrowserContext, Page } from 'playwright-core';
import { expect } from 'vitest';
import type { PushService } from '../../apps/server/src/testing/pushService';
import type { TestServer } from '../../apps/server/src/testing/server';
import { onboard, openApp, userOf } from './app';

/** The real `subscribe` calls the browser maker's push service. This one gives the local service's address. */
function subscribeLocally(subscription: PushService['subscription']) {
  if (!window.PushManager) return;
  const local = {
    endpoint: subscription.endpoint,
    toJSON: () => subscription,
    unsubscribe: async () => true,
  };
  Object.assign(PushManager.prototype, {
    getSubscription: async () => (localStorage.getItem('subscribed with') ? local : null),
    async subscribe({ applicationServerKey }: { applicationServerKey: string }) {
      localStorage.setItem('subscribed with', applicationServerKey);
      return local;
    },
  });
}

/** The onboarded app, once the server knows its subscription. */
export async function subscribedApp(server: TestServer, service: PushService) {
  const page = await openApp(server);
  await page.context().addInitScript(subscribeLocally, service.subscription);
  await page.reload();
  await onboard(page);
  const user = await userOf(page, server);
  await expect.poll(() => user.get('/me')).toMatchObject({ push_subscription: service.subscription });
  return { page, user };
}

/** The browser's part: hands pushes to the worker, and stands for the notification tray. It opens no app page. */
export async function browserOf(context: BrowserContext, server: TestServer) {
  const devtools = await context.newCDPSession(await context.newPage());
  const registered = new Promise<string>((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations: [first] }) => {
      if (first) resolve(first.registrationId);
    }),
  );
  await devtools.send('ServiceWorker.enable');
  const registrationId = await registered;
  const worker = () => context.serviceWorkers().at(-1)!;

  return {
    deliver: (data: string) =>
      devtools.send('ServiceWorker.deliverPushMessage', { origin: server.url, registrationId, data }),

    shown: () =>
      worker().evaluate(async () =>
        (await (self as any).registration.getNotifications()).map(
          ({ title, body, silent }: Notification) => ({
            title,
            body,
            silent,
          }),
        ),
      ),

    /**
     * Taps the notification, in the worker's own handler. Only a person's tap may open or focus a window, so the
     * window that the worker asks for is opened here. Gives nothing when it chose a page that was open.
     */
    async tap(): Promise<Page | undefined> {
      const url = await worker().evaluate(async () => {
        const scope = self as any;
        const [notification] = await scope.registration.getNotifications();
        return new Promise<string | undefined>((resolve) => {
          scope.clients.openWindow = async (wanted: string) => resolve(wanted);
          scope.WindowClient.prototype.focus = async () => resolve(undefined);
          const event = new scope.NotificationEvent('notificationclick', { notification });
          scope.dispatchEvent(Object.assign(event, { waitUntil() {} }));
        });
      });
      if (!url) return undefined;
      const page = await context.newPage();
      await page.goto(url);
      return page;
    },
  };
}
