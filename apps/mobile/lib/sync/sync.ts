import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import { toFailure } from '@/lib/api/failure';
import { notifier } from '@/lib/device/notifier';
import { endUndo, useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { syncAccount, syncServerInfo } from './syncAccount';
import { syncAlerts } from './syncAlerts';
import { syncDrops } from './syncDrops';

const POLL_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const SERVER_INFO_MS = 5 * 60_000;

let isStarted = false;
let failures = 0;
let serverInfoAt = -Infinity;
let timer: ReturnType<typeof setTimeout> | undefined;
let running = Promise.resolve();
let queued: Promise<void> | undefined;

async function syncOnce() {
  clearTimeout(timer);
  endUndo(Date.now());
  try {
    useDevice.setState({ permission: await notifier.permission() });
    if (!useDevice.getState().isOnline) return;
    // First, so that sample prices are never shown before they can be labelled.
    if (failures > 0 || Date.now() - serverInfoAt > SERVER_INFO_MS) {
      await syncServerInfo();
      serverInfoAt = Date.now();
    }
    const results = await Promise.allSettled([syncAccount(), syncAlerts(), syncDrops()]);
    for (const result of results) if (result.status === 'rejected') throw result.reason;
    failures = 0;
    useDevice.setState({ syncFailure: null });
  } catch (error) {
    failures += 1;
    useDevice.setState({ syncFailure: toFailure(error) });
  } finally {
    const wait = failures === 0 ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    if (isStarted) timer = setTimeout(sync, wait);
  }
}

/** Brings the device and the server into step. Never rejects; calls made during a sync share the next one. */
export function sync(): Promise<void> {
  return (queued ??= running.then(() => {
    queued = undefined;
    return (running = syncOnce());
  }));
}

function followNetwork({ isConnected }: NetworkState) {
  // Not isInternetReachable: the server may be on the local network.
  useDevice.setState({ isOnline: isConnected !== false });
  void sync();
}

function followAppState(state: AppStateStatus) {
  // An app that has left the screen may not run again for days, while a deleted alert went on notifying.
  const leavesDeletes = state === 'background' && useAlerts.getState().deleting.length > 0;
  if (leavesDeletes) endUndo(Infinity);
  if (leavesDeletes || state === 'active') void sync();
}

/** Syncs now, on a timer, on reconnecting and on coming to the front. Returns the way to stop. */
export function keepInSync(): () => void {
  isStarted = true;
  getNetworkStateAsync().then(followNetwork, sync);
  const subscriptions = [
    addNetworkStateListener(followNetwork),
    AppState.addEventListener('change', followAppState),
  ];
  return () => {
    isStarted = false;
    serverInfoAt = -Infinity;
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
  };
}
