import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, Notifier } from './notifier.types';
import { CHANNEL, ensureChannel, messageOf } from './phoneNotifications';

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await ensureChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async raise({ title, body, ...data }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: data.id,
      content: { title, body, sound: true, data },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },

  clear: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(messageOf(response.notification));
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
