import { backgroundTask } from '@/lib/device/backgroundTask';
import { useAccount } from '@/lib/stores/account';
import { useDevice } from '@/lib/stores/device';
import { storesLoaded } from '@/lib/stores/persisted';
import { sync } from './sync';

backgroundTask.define(async () => {
  await storesLoaded();
  if (!useAccount.getState().isOnboarded) return true;
  // The system starts the task only with a network, and a suspended app has not heard it come back.
  useDevice.setState({ isOnline: true });
  await sync();
  return useDevice.getState().syncFailure === null;
});
