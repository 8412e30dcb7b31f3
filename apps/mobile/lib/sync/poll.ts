import { replaceEqualDeep } from '@tanstack/react-query';
import { api } from '@/lib/api/endpoints';
import { receiveUser, useAccount } from '@/lib/stores/account';
import { receiveAlerts, useAlerts } from '@/lib/stores/alerts';
import { receiveDrops } from '@/lib/stores/drops';
import { strandingWithPushes } from './toldWhileAway';

const whatServerLastSaid = () => JSON.stringify([useAccount.getState().user, useAlerts.getState().alerts]);

/** Asks the server for everything that the device shows of the account, and takes it in one step. */
export async function poll(): Promise<void> {
  const before = whatServerLastSaid();
  const { user, server, alerts, drops } = await api.sync();
  const hasNewAccount = useAlerts.getState().alerts.some(({ user_id }) => user_id !== user.id);
  const strand = hasNewAccount ? await strandingWithPushes() : undefined;
  // A save or a purchase that ended meanwhile is newer than this answer.
  if (whatServerLastSaid() !== before) return poll();

  useAccount.setState((state) => replaceEqualDeep(state, { server }));
  receiveUser(user);
  receiveAlerts(alerts, user.id, strand);
  receiveDrops(drops);
}
