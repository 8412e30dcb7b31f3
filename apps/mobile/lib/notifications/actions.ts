import type { TestResult } from '@fpt/core/api';
import { api } from '@/lib/api/endpoints';
import { notifier } from '@/lib/device/notifier';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';
import { retryPushAddress } from './pushAddress';

export async function askForNotifications(): Promise<void> {
  useDevice.setState({ permission: await notifier.askPermission() });
  void sync();
}

export function tryPushAgain(): void {
  retryPushAddress();
  void sync();
}

/** Goes the way that a drop would: pushed if the server can reach this device, and else raised by the app. */
export async function sendTestNotification(): Promise<TestResult['status']> {
  const { status, message } = await api.testNotification();
  if (status === 'listed') await notifier.raise(message);
  // The server may have just found the address dead.
  if (status !== 'pushed') void sync();
  return status;
}
