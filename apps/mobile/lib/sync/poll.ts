import { MINUTE_MS } from '@fpt/core/dates';
import { replaceEqualDeep } from '@tanstack/react-query';
import { api } from '@/lib/api/endpoints';
import { receiveUser, useAccount } from '@/lib/stores/account';
import { receiveAlerts, useAlerts } from '@/lib/stores/alerts';
import { receiveDrops } from '@/lib/stores/drops';

const whatServerLastSaid = () => JSON.stringify([useAccount.getState().user, useAlerts.getState().alerts]);

/** A relay pushes to this device, and the app has been away for long enough not to know what it pushed. */
function mayHaveMissedPushes(): boolean {
  const { server, user } = useAccount.getState();
  const away = Date.now() - (useAlerts.getState().updatedAt ?? 0);
  return server?.push === 'webhook' && user?.push_token !== null && away > MINUTE_MS;
}

/** Asks the server for everything that the device shows of the account, and takes it in one step. */
export async function poll(): Promise<void> {
  const before = whatServerLastSaid();
  const { user, server, alerts, drops } = await api.sync();
  // A save or a purchase that ended meanwhile is newer than this answer.
  if (whatServerLastSaid() !== before) return poll();

  const hadRelay = mayHaveMissedPushes();
  useAccount.setState((state) => replaceEqualDeep(state, { server }));
  receiveUser(user);
  receiveAlerts(alerts, user.id, hadRelay);
  receiveDrops(drops);
}
