import { useRouter } from 'expo-router';
import { notifier } from '@/lib/device/notifier';
import { askForNotifications, tryPushAgain } from '@/lib/notifications/actions';
import type { Remedy } from '@/lib/notifications/reach';

/** The button for what would improve this device's notifications. */
export function useNotificationRemedy(remedy: Remedy | undefined) {
  const router = useRouter();
  const actions = {
    allow: { label: 'Turn on', onPress: () => void askForNotifications() },
    open_settings: { label: 'Open settings', onPress: () => void notifier.openSettings?.() },
    add_to_home_screen: { label: 'Show me how', onPress: () => router.push('/home-screen') },
    try_again: { label: 'Try again', onPress: tryPushAgain },
  };
  return remedy && actions[remedy];
}
