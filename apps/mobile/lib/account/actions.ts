import { API_URL } from '@/lib/api/address';
import { api } from '@/lib/api/endpoints';
import { ApiFailure, failedWith, ignoring } from '@/lib/api/failure';
import { useAccount } from '@/lib/stores/account';
import { markDrops } from '@/lib/stores/drops';
import { storedSession, storeSession } from '@/lib/stores/session';
import { poll } from '@/lib/sync/poll';
import { sync } from '@/lib/sync/sync';
import { keyLink } from './keyLink';
import { wipeDevice } from './wipe';

const DEAD_KEY = 'This link no longer works. Make a new one in Settings, on a device that has your alerts.';

/** Ends the account's earlier link. */
export async function makeKeyLink(): Promise<string> {
  const link = keyLink(API_URL, await api.newKey());
  void sync();
  return link;
}

/** Moves this device to the key's account. Its own alerts follow as stranded ones do. */
export async function joinAccount(key: string): Promise<void> {
  // The account that it leaves is then deleted, so the cache must hold all of its alerts.
  if (await storedSession()) await poll();
  const joined = await api.signInWithKey(key).catch((error: unknown) => {
    throw failedWith(error, 'unauthorized', 'invalid') ? new ApiFailure('unauthorized', DEAD_KEY) : error;
  });
  const left = await storedSession();
  const former = left ? [...(left.former ?? []), { token: left.token, user_id: left.user_id }] : [];
  await storeSession({ ...joined, former });
  await sync();
  markDrops('isSeen', ({ state }) => state !== 'current');
  useAccount.setState({ isOnboarded: true });
}

export const removeDevice = (id: string): Promise<void> => api.removeDevice(id).catch(ignoring('not_found'));

export async function deleteMyData(): Promise<void> {
  // "Already deleted" is the answer to a second try, after the first one's answer was lost.
  await api.deleteMe().catch(ignoring('account_deleted'));
  await wipeDevice('this_device');
}

export function startAgain(): void {
  useAccount.setState({ wipedBy: null });
  void sync();
}
