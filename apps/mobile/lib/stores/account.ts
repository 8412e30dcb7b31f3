import type { Health, User } from '@fpt/core/api';
import type { Currency } from '@fpt/core/money';
import { persistedStore } from './persisted';

/** Chosen on the device, and copied to the account whenever the server can be reached. */
export interface Preferences {
  home_airport_code: string | null;
  currency: Currency;
  theme_id: number;
  icon_id: number;
  animated_bg: boolean;
}

interface AccountState {
  isOnboarded: boolean;
  preferences: Preferences;
  user: Pick<User, 'id' | 'is_premium' | 'premium_expires_at'> | null;
  server: Pick<Health, 'demo' | 'push' | 'check_interval_minutes'> | null;
}

export const useAccount = persistedStore<AccountState>('account', {
  isOnboarded: false,
  preferences: { home_airport_code: null, currency: 'EUR', theme_id: 1, icon_id: 1, animated_bg: false },
  user: null,
  server: null,
});

export function receiveUser({ id, is_premium, premium_expires_at }: User): void {
  useAccount.setState(({ preferences }) => ({
    user: { id, is_premium, premium_expires_at },
    preferences:
      preferences.animated_bg && !is_premium ? { ...preferences, animated_bg: false } : preferences,
  }));
}

export const usePreferences = () => useAccount((state) => state.preferences);
export const useIsPremium = () => useAccount((state) => state.user?.is_premium ?? false);
export const useIsDemo = () => useAccount((state) => state.server?.demo ?? false);
