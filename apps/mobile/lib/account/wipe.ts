import { queryClient } from '@/lib/api/queryClient';
import { notifier } from '@/lib/device/notifier';
import { pushes } from '@/lib/device/pushes';
import { useAccount, type WipedBy } from '@/lib/stores/account';
import { resetStores } from '@/lib/stores/persisted';
import { forgetSession } from '@/lib/stores/session';

/** Forgets the account and all that the device kept of it. No new one is made until `startAgain`. */
export async function wipeDevice(wipedBy: WipedBy): Promise<void> {
  // The stores go first: cached alerts with no session would be saved under a new account.
  await Promise.all([resetStores(), useAccount.setState({ wipedBy })]);
  await forgetSession();
  queryClient.clear();
  await Promise.allSettled([notifier.clear(), pushes.stop()]);
}
