import { useAccount, type Preferences } from '@/lib/stores/account';
import { sync } from '@/lib/sync/sync';

export function changePreferences(change: Partial<Preferences>): void {
  useAccount.setState(({ preferences, unsaved }) => ({
    preferences: { ...preferences, ...change },
    unsaved: { ...unsaved, ...change },
  }));
  void sync();
}
