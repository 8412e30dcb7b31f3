/** Stand-ins for the phone's own services, written from the libraries' types and documentation. */
import type { NotificationPermissionsStatus, NotificationResponse } from 'expo-notifications';

type Permission = Pick<NotificationPermissionsStatus, 'granted' | 'canAskAgain'>;
type TapListener = (response: NotificationResponse) => void;

const freshPhone = () => ({
  permission: { granted: true, canAskAgain: true } as Permission,
  pushToken: null as string | null,
  lastTap: null as NotificationResponse | null,
  tapListeners: new Set<TapListener>(),
  secrets: new Map<string, string>(),
});

export const phone = freshPhone();
export const resetPhone = () => void Object.assign(phone, freshPhone());

export const secureStore = {
  getItemAsync: async (key: string) => phone.secrets.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => void phone.secrets.set(key, value),
};

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler() {},
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: jest.fn(async () => (phone.permission = { granted: true, canAskAgain: true })),
  getDevicePushTokenAsync: jest.fn(async () => {
    if (phone.pushToken === null) throw new Error('Default FirebaseApp is not initialized.');
    return { data: phone.pushToken };
  }),
  scheduleNotificationAsync: jest.fn(async () => 'scheduled'),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
  addNotificationResponseReceivedListener(listener: TapListener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

/** Before the app is launched, this is the tap that starts it. */
export function tapNotification(data: object): void {
  const request = { identifier: 'drop-1', content: { title: 'Price drop', body: 'Under your budget', data } };
  const tap = (phone.lastTap = { notification: { request } } as NotificationResponse);
  for (const listener of phone.tapListeners) listener(tap);
}
