import { api } from '@/lib/api/endpoints';
import { ignoring } from '@/lib/api/failure';
import { deviceName } from '@/lib/device/deviceName';
import { receiveUser, useAccount } from '@/lib/stores/account';
import { useAlerts } from '@/lib/stores/alerts';
import { storedSession, storeSession } from '@/lib/stores/session';

/** Sends the preferences chosen here, and the device's name if the server lacks it. */
export async function sendChoices(): Promise<void> {
  const { user, unsaved } = useAccount.getState();
  const change = { ...unsaved, ...(user?.device_name === null && { device_name: deviceName() }) };
  if (Object.keys(change).length === 0) return;
  const saved = await api.changeMe(change);
  // A purchase that ended meanwhile is newer than this answer, and the next poll brings both.
  if (useAccount.getState().user === user) receiveUser(saved);
}

/** Without this, the server would go on checking and pushing the alerts that the device took with it. */
export async function leaveFormerAccounts(): Promise<void> {
  const stored = await storedSession();
  if (!stored?.former) return;
  const { former, ...session } = stored;
  const { stranded } = useAlerts.getState();
  const haveAlertsMoved =
    useAccount.getState().user?.id === session.user_id && stranded.every(({ refusal }) => refusal);
  if (!haveAlertsMoved) return;
  for (const left of former) await api.signOut(left).catch(ignoring('unauthorized', 'account_deleted'));
  if ((await storedSession())?.token === session.token) await storeSession(session);
}
