import { whatMakesRoom, type Room } from '@fpt/core/alerts';
import { useAccount } from '@/lib/stores/account';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';

/** What would make room on the free plan, as far as this device knows. The server has the last word. */
export function lackOfRoom(room: Room): string | null {
  const statuses = withoutDeleted(useAlerts.getState()).map(({ status }) => status);
  return useAccount.getState().user?.is_premium ? null : whatMakesRoom(room, statuses);
}
