import { toFailure } from '@/lib/api/failure';
import { notifier } from '@/lib/device/notifier';
import { registerPushAddress } from '@/lib/notifications/pushAddress';
import { raiseDrops } from '@/lib/notifications/raiseDrops';
import { useAccount } from '@/lib/stores/account';
import { endUndo } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { leaveFormerAccounts, sendChoices } from './account';
import { sendDeletes } from './deletes';
import { poll } from './poll';
import { restoreStranded } from './restore';

/** Each makes a request only when it has work, and one that fails does not hold up the others. */
const AFTER_POLL = [raiseDrops, sendChoices, restoreStranded, leaveFormerAccounts];

let running = Promise.resolve();
let queued: Promise<void> | undefined;

async function syncOnce() {
  endUndo(Date.now());
  const errors: unknown[] = [];
  const note = (error: unknown) => void errors.push(error);
  try {
    useDevice.setState({ permission: await notifier.permission() });
    if (!useDevice.getState().isOnline || useAccount.getState().wipedBy) return;
    // First, since an app that is leaving the screen may have time for only one request.
    await sendDeletes().catch(note);
    await poll();
    // Not awaited: with no network to the push service, an address can take for ever.
    void registerPushAddress();
    for (const step of AFTER_POLL) await step().catch(note);
  } catch (error) {
    note(error);
  }
  const hasFailed = errors.length > 0 && !useAccount.getState().wipedBy;
  useDevice.setState({ syncFailure: hasFailed ? toFailure(errors[0]) : null });
}

/** Brings the device and the server into step. Never rejects; calls made during a sync share the next one. */
export function sync(): Promise<void> {
  return (queued ??= running.then(() => {
    queued = undefined;
    return (running = syncOnce());
  }));
}
