/** What the web twins in this folder share. */
import { WORKER_FILE, type WorkerMessage } from '@/worker/messages';

export const BASE_PATH = process.env.EXPO_BASE_URL ?? '';

/** An iPad's Safari says that it is a Mac, but no Mac has a touch screen. */
export const isAppleTouchDevice = (): boolean =>
  /iPhone|iPad/.test(navigator.userAgent) ||
  (/Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1);

export const isOnHomeScreen = (): boolean => matchMedia('(display-mode: standalone)').matches;

let registering: Promise<ServiceWorkerRegistration> | undefined;

async function register() {
  const registration = await navigator.serviceWorker.register(`${BASE_PATH}/${WORKER_FILE}`);
  const starting = registration.installing ?? registration.waiting;
  while (starting && !registration.active && starting.state !== 'redundant')
    await new Promise((resolve) => starting.addEventListener('statechange', resolve, { once: true }));
  if (!registration.active) throw new Error('The service worker did not start.');
  return registration;
}

/** The app's service worker, once it runs. Rejects where there is none, as on plain HTTP. */
export function activeWorker(): Promise<ServiceWorkerRegistration> {
  registering ??= register();
  registering.catch(() => (registering = undefined));
  return registering;
}

/** Returns the way to stop listening. */
export function onWorkerMessage(
  type: WorkerMessage['type'],
  listener: (message: WorkerMessage['message']) => void,
) {
  const hear = ({ data }: MessageEvent<WorkerMessage>) => data.type === type && listener(data.message);
  navigator.serviceWorker?.addEventListener('message', hear);
  return () => navigator.serviceWorker?.removeEventListener('message', hear);
}
