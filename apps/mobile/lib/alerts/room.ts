import { hasRoomToHold } from '@fpt/core/alerts';
import { useAccount } from '@/lib/stores/account';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';

/** The free limit as far as this device knows. The server has the last word. */
export function hasRoomForAlert(): boolean {
  const statuses = withoutDeleted(useAlerts.getState()).map(({ status }) => status);
  return useAccount.getState().user?.is_premium === true || hasRoomToHold(statuses);
}
