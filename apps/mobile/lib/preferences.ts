import { notifier } from '@/lib/device/notifier';
import { useAccount, type Preferences } from '@/lib/stores/account';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';

export function changePreferences(change: Partial<Preferences>): void {
  useAccount.setState(({ preferences }) => ({ preferences: { ...preferences, ...change } }));
  void sync();
}

export async function askForNotifications(): Promise<void> {
  useDevice.setState({ permission: await notifier.askPermission() });
  void sync();
}
