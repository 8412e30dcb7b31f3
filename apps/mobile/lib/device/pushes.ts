import type { Message } from '@fpt/core/api';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from './notifier';
import { ensureChannel, messageOf } from './phoneNotifications';
import { NO_ADDRESS, type Pushes } from './pushes.types';

let muted: string[] = [];
let token: string | undefined;
/** What the running app has shown, by id. */
const shown = new Map<string, Message>();

const isPush = ({ request: { trigger } }: Notifications.Notification) =>
  trigger !== null && 'type' in trigger && trigger.type === 'push';

const isWanted = ({ id, alert_id = '' }: Message) => !shown.has(id) && !muted.includes(alert_id);

/** Android passes such a message to listeners, but with the app in front it neither shows it nor asks the handler. */
const isDataOnly = ({ request: { trigger } }: Notifications.Notification) =>
  (trigger as Notifications.PushNotificationTrigger | null)?.remoteMessage?.notification === null;

Notifications.setNotificationHandler({
  async handleNotification(notification) {
    const message = messageOf(notification);
    const isShown = !isPush(notification) || isWanted(message);
    if (isShown) shown.set(message.id, message);
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  },
});

export const pushes: Pushes = {
  host: () => (isRunningInExpoGo() ? 'expo_go' : 'phone'),

  async address() {
    // On iOS the token would be Expo Go's own, which no relay can push to, and on Android asking throws.
    if (isRunningInExpoGo()) return NO_ADDRESS;
    // Before Android 13 no permission is asked for, so nothing else has made the channel that pushes name.
    await ensureChannel();
    token = String((await Notifications.getDevicePushTokenAsync()).data);
    return { push_token: token, push_platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  received: async () => [
    ...shown.values(),
    ...(await Notifications.getPresentedNotificationsAsync()).map(messageOf),
  ],

  mute: async (alertIds) => void (muted = alertIds),

  listen({ onPush, onNewAddress }) {
    if (isRunningInExpoGo()) return () => {};
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) => {
        if (!isPush(notification)) return;
        const message = messageOf(notification);
        // Its alert's card shows the drop too, so one that cannot be raised is not lost.
        if (isDataOnly(notification) && isWanted(message)) notifier.raise(message).catch(() => {});
        onPush();
      }),
      Notifications.addPushTokenListener(({ data }) => {
        // Asking for the token also calls this listener.
        if (data === token) return;
        token = String(data);
        onNewAddress();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  stop: async () => shown.clear(),
};
