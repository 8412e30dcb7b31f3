/** Stand-ins for the phone's own services, written from the libraries' types, documentation and native source. */
import type {
  Notification,
  NotificationHandler,
  NotificationPermissionsStatus,
  NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

type Permission = Pick<NotificationPermissionsStatus, 'granted' | 'canAskAgain'>;

const freshPhone = () => ({
  permission: { granted: true, canAskAgain: true } as Permission,
  pushToken: null as string | null,
  isExpoGo: false,
  allowsBackgroundWork: true,
  lastTap: null as NotificationResponse | null,
  /** The notifications that have been shown. */
  tray: [] as Notification[],
  listeners: { tap: new Set<Function>(), received: new Set<Function>(), token: new Set<Function>() },
  secrets: new Map<string, string>(),
});

export const phone = freshPhone();
export const resetPhone = () => void Object.assign(phone, freshPhone());

export const secureStore = {
  AFTER_FIRST_UNLOCK: 'after first unlock',
  getItemAsync: async (key: string) => phone.secrets.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => void phone.secrets.set(key, value)),
  deleteItemAsync: async (key: string) => void phone.secrets.delete(key),
};

export const tasks = new Map<string, () => Promise<number>>();
export const taskManager = {
  defineTask: (name: string, task: () => Promise<number>) => tasks.set(name, task),
};

export const backgroundTasks = {
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  getStatusAsync: async () => (phone.allowsBackgroundWork ? 2 : 1),
  registerTaskAsync: jest.fn(async () => {}),
};

let handler: NotificationHandler;

const listening = (event: keyof typeof phone.listeners) => (listener: Function) => {
  phone.listeners[event].add(listener);
  return { remove: () => phone.listeners[event].delete(listener) };
};

/** With the app in front. Android's NotificationsHandler.kt drops a data-only push, which only listeners then hear. */
async function arrive(request: any) {
  const notification = { request } as Notification;
  for (const listener of phone.listeners.received) listener(notification);
  if (request.trigger?.remoteMessage?.notification === null) return;
  if ((await handler.handleNotification(notification)).shouldShowBanner) phone.tray.push(notification);
}

export function changePushToken(data: string): void {
  phone.pushToken = data;
  for (const listener of phone.listeners.token) listener({ data });
}

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: (given: NotificationHandler) => void (handler = given),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: jest.fn(async () => (phone.permission = { granted: true, canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(async () => {
    if (phone.pushToken === null) throw new Error('Default FirebaseApp is not initialized.');
    changePushToken(phone.pushToken);
    return { data: phone.pushToken };
  }),
  scheduleNotificationAsync: jest.fn(arrive),
  getPresentedNotificationsAsync: async () => phone.tray,
  dismissAllNotificationsAsync: async () => void (phone.tray = []),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener: listening('tap'),
  addNotificationReceivedListener: listening('received'),
  addPushTokenListener: listening('token'),
};

/** A relay's push, as it reaches an app that is in front. */
export function receivePush(
  { title, body, ...data }: { id: string; title: string; body: string },
  isDataOnly = false,
) {
  const remoteMessage =
    Platform.OS === 'android' ? { notification: isDataOnly ? null : { title, body } } : undefined;
  return arrive({
    identifier: data.id,
    content: { title, body, data },
    trigger: { type: 'push', remoteMessage },
  });
}

/** Before the app is launched, this is the tap that starts it. */
export function tapNotification(data: object): void {
  const request = { identifier: 'drop-1', content: { title: 'Price drop', body: 'Under your budget', data } };
  const tap = (phone.lastTap = { notification: { request } } as NotificationResponse);
  for (const listener of phone.listeners.tap) listener(tap);
}
