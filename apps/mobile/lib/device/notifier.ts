import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { DropMessage, NotificationPermission, Notifier } from './notifier.types';

const CHANNEL = 'price-drops';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Price drops',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

function messageOf({ notification }: Notifications.NotificationResponse): DropMessage | null {
  const { identifier, content } = notification.request;
  const { alert_id, offer_id } = content.data ?? {};
  if (typeof alert_id !== 'string' || typeof offer_id !== 'string') return null;
  return { id: identifier, alert_id, offer_id, title: content.title ?? '', body: content.body ?? '' };
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async pushToken() {
    try {
      return String((await Notifications.getDevicePushTokenAsync()).data);
    } catch {
      // Expo Go on Android, and a build without Firebase, have no token.
      return null;
    }
  },

  async raise({ id, title, body, alert_id, offer_id }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { alert_id, offer_id } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null) {
      const message = response && messageOf(response);
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      listener(message);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
