import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import { backgroundTask } from '@/lib/device/backgroundTask';
import { pushes } from '@/lib/device/pushes';
import { keepPushesMuted } from '@/lib/notifications/muted';
import { retryPushAddress } from '@/lib/notifications/pushAddress';
import { endUndo, useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sync } from './sync';

const POLL_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const waitAfter = (failures: number) =>
  failures === 0 ? POLL_MS : Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

/** Syncs now, on a timer, on a push, on reconnecting and on coming to the front. Returns the way to stop. */
export function keepInSync(): () => void {
  let isStopped = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function syncAndWait() {
    await sync();
    failures = useDevice.getState().syncFailure ? failures + 1 : 0;
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(syncAndWait, waitAfter(failures));
  }

  function followNetwork({ isConnected }: NetworkState) {
    // Not isInternetReachable: the server may be on the local network.
    useDevice.setState({ isOnline: isConnected !== false });
    retryPushAddress();
    void syncAndWait();
  }

  function followAppState(state: AppStateStatus) {
    // An app that has left the screen may not run again for days, while a deleted alert went on notifying.
    const leavesDeletes = state === 'background' && useAlerts.getState().deleting.length > 0;
    if (leavesDeletes) endUndo(Infinity);
    if (state === 'active') retryPushAddress();
    if (leavesDeletes || state === 'active') void syncAndWait();
  }

  getNetworkStateAsync().then(followNetwork, syncAndWait);
  void backgroundTask.start().then((canRunInBackground) => useDevice.setState({ canRunInBackground }));
  const subscriptions = [
    addNetworkStateListener(followNetwork),
    AppState.addEventListener('change', followAppState),
  ];
  const stopMuting = keepPushesMuted();
  const stopListening = pushes.listen({
    onPush: () => void sync(),
    onNewAddress() {
      retryPushAddress();
      void sync();
    },
  });
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const subscription of subscriptions) subscription.remove();
    stopMuting();
    stopListening();
  };
}
