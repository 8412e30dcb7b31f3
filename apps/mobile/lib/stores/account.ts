import type { Sync, User } from '@fpt/core/api';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { persistedStore } from './persisted';

export type Preferences = Pick<
  User,
  'home_airport_code' | 'currency' | 'theme_id' | 'icon_id' | 'animated_bg'
>;

export type WipedBy = 'this_device' | 'another_device';

interface AccountState {
  isOnboarded: boolean;
  /** The account's, with `unsaved` laid over them. */
  preferences: Preferences;
  /** Chosen here and not yet on the server. Only these are sent, so another device's choices stand. */
  unsaved: Partial<Preferences>;
  /** A cache from 0.1.0 holds only the first three fields until the next sync. */
  user: (Pick<User, 'id' | 'is_premium' | 'premium_expires_at'> & Partial<User>) | null;
  server: Sync['server'] | null;
  /** The account that this device had before was premium, and the present one is not. */
  hasLostPremium: boolean;
  wipedBy: WipedBy | null;
}

export const useAccount = persistedStore<AccountState>(
  'account',
  {
    isOnboarded: false,
    preferences: { home_airport_code: null, currency: 'EUR', theme_id: 1, icon_id: 1, animated_bg: false },
    unsaved: {},
    user: null,
    server: null,
    hasLostPremium: false,
    wipedBy: null,
  },
  (stored) => ({
    ...stored,
    unsaved: stored.isOnboarded ? stored.preferences : {},
    server: stored.server && { ...stored.server, web_push_key: null, has_quota: false },
  }),
);

const preferencesOf = ({
  home_airport_code,
  currency,
  theme_id,
  icon_id,
  animated_bg,
}: User): Preferences => ({
  home_airport_code,
  currency,
  theme_id,
  icon_id,
  animated_bg,
});

/** What the device has to tell this account: everything if it is a blank one, and nothing if it was joined. */
function choicesFor(user: User, state: AccountState): Partial<Preferences> {
  if (state.isOnboarded && user.home_airport_code === null) return state.preferences;
  return state.user && state.user.id !== user.id ? {} : state.unsaved;
}

export function receiveUser(user: User): void {
  useAccount.setState((state) => {
    const unsaved = Object.fromEntries(
      Object.entries(choicesFor(user, state)).filter(
        ([name, value]) =>
          value !== user[name as keyof Preferences] && (name !== 'animated_bg' || user.is_premium),
      ),
    );
    const leftPremium = state.user?.is_premium === true && state.user.id !== user.id;
    return replaceEqualDeep(state, {
      user,
      unsaved,
      preferences: {
        ...preferencesOf(user),
        ...unsaved,
        // A phone's icon changes only when it is picked on that phone.
        ...(Platform.OS !== 'web' && { icon_id: state.preferences.icon_id }),
      },
      hasLostPremium: !user.is_premium && (state.hasLostPremium || leftPremium),
    });
  });
}

export const usePreferences = () => useAccount((state) => state.preferences);
export const useIsPremium = () => useAccount((state) => state.user?.is_premium ?? false);
export const useIsDemo = () => useAccount((state) => state.server?.demo ?? false);
