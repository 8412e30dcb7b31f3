import { notifier } from '@/lib/device/notifier';
import { askForNotifications } from '@/lib/preferences';
import { useDevice } from '@/lib/stores/device';

/** Whether notifications reach this device, in words, and what the user can do about it. */
export function useNotificationStatus(): {
  isOff: boolean;
  label: string;
  text: string;
  action?: { label: string; onPress: () => void };
} {
  const permission = useDevice((state) => state.permission);
  const { openSettings } = notifier;
  const off = { isOff: true, label: 'Off', text: 'Drops show only on your alert cards.' };
  if (permission === 'undetermined')
    return { ...off, action: { label: 'Turn on', onPress: () => void askForNotifications() } };
  if (permission === 'denied' && openSettings)
    return { ...off, action: { label: 'Open settings', onPress: () => void openSettings() } };
  if (permission === 'denied')
    return { ...off, text: `${off.text} Allow notifications in your browser's site settings.` };
  if (permission === 'unsupported')
    return { ...off, text: `${off.text} This browser gives this page no notifications.` };
  return { isOff: false, label: 'On', text: 'You hear once when a fare falls under a budget.' };
}
