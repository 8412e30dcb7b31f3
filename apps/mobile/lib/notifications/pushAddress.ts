import { api } from '@/lib/api/endpoints';
import { failedWith } from '@/lib/api/failure';
import { pushes } from '@/lib/device/pushes';
import { addressOf, NO_ADDRESS } from '@/lib/device/pushes.types';
import { receiveUser, useAccount } from '@/lib/stores/account';
import { useDevice } from '@/lib/stores/device';

/** What the last attempt started from. The next is made when any of it has changed. */
let attempted: string | undefined;
let lastSent: string | undefined;

export const retryPushAddress = (): void => void (attempted = undefined);

/** Tells the server where to push. An attempt that fails leaves the server with the address that it has. */
export async function registerPushAddress(): Promise<void> {
  const { user, server } = useAccount.getState();
  if (!user || !server) return;
  const isAllowed = useDevice.getState().permission === 'granted';
  const known = addressOf(user);
  const attempt = JSON.stringify([user.device_id, isAllowed, server.web_push_key, known]);
  if (attempted === attempt) return;
  attempted = attempt;

  useDevice.setState({ isRegisteringPush: true });
  try {
    const change = isAllowed ? await pushes.address(known, server.web_push_key) : NO_ADDRESS;
    if (!change) return;
    const sending = JSON.stringify([user.device_id, addressOf(change)]);
    // An address that was sent and is gone again is one that the push service called dead.
    if (addressOf(change) === known || (known === null && sending === lastSent)) return;
    const before = useAccount.getState().user;
    const saved = await api.changeMe(change).catch((error: unknown) => {
      if (failedWith(error, 'unreachable', 'internal', 'rate_limited')) retryPushAddress();
      throw error;
    });
    lastSent = sending;
    if (useAccount.getState().user === before) receiveUser(saved);
  } catch {
    // Settings says that pushes do not reach this device, and coming back to the app tries again.
  } finally {
    useDevice.setState({ isRegisteringPush: false });
  }
}
