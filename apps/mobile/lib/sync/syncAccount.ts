import type { UserChange } from '@fpt/core/accounts';
import type { User } from '@fpt/core/api';
import { Platform } from 'react-native';
import { api } from '@/lib/api/endpoints';
import { notifier } from '@/lib/device/notifier';
import { receiveUser, useAccount, type Preferences } from '@/lib/stores/account';
import { useDevice } from '@/lib/stores/device';

let registered: string | undefined;

export async function syncServerInfo(): Promise<void> {
  const { demo, push, check_interval_minutes } = await api.health();
  useAccount.setState({ server: { demo, push, check_interval_minutes } });
}

function unsavedPreferences(user: User): UserChange {
  const { preferences } = useAccount.getState();
  return Object.fromEntries(
    Object.entries(preferences).filter(([name, value]) => user[name as keyof Preferences] !== value),
  );
}

/** Once a launch for each account and permission: a token that the relay called dead must not keep coming back. */
async function registerPushToken(user: User) {
  const isAllowed = useDevice.getState().permission === 'granted';
  const attempt = `${user.id} ${isAllowed}`;
  if (registered === attempt) return;
  registered = attempt;
  const push_token = isAllowed ? await notifier.pushToken() : null;
  if (push_token === user.push_token) return;
  const push_platform = push_token === null ? null : Platform.OS === 'ios' ? 'ios' : 'android';
  await api.changeMe({ push_token, push_platform }).catch(() => (registered = undefined));
}

export async function syncAccount(): Promise<void> {
  const before = useAccount.getState().user;
  const user = await api.me();
  // A purchase that ended meanwhile is newer than this answer.
  if (useAccount.getState().user === before) receiveUser(user);
  const change = unsavedPreferences(user);
  if (Object.keys(change).length > 0) await api.changeMe(change);
  // Not awaited: with no network to the push service, the token can take for ever.
  void registerPushToken(user);
}
