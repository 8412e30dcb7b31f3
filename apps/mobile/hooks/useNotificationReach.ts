import { pushes } from '@/lib/device/pushes';
import { addressOf } from '@/lib/device/pushes.types';
import { LEVELS, reachOf } from '@/lib/notifications/reach';
import { useAccount } from '@/lib/stores/account';
import { useDevice } from '@/lib/stores/device';

/** How drops reach this device. Null until its permission has been read. */
export function useNotificationReach(judge = reachOf) {
  const { permission, canRunInBackground, isRegisteringPush } = useDevice();
  const server = useAccount((state) => state.server);
  const hasAddress = useAccount(({ user }) => user !== null && addressOf(user) !== null);
  if (permission === null) return null;
  const reach = judge({ host: pushes.host(), permission, server, hasAddress, canRunInBackground });
  const isWaiting = reach.remedy === 'try_again' && isRegisteringPush;
  return {
    ...reach,
    ...LEVELS[reach.level],
    ...(isWaiting && { advice: 'Setting up pushes…', remedy: undefined }),
  };
}
