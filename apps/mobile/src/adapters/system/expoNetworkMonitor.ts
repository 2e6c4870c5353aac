import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { createEventChannel } from '../../services/eventChannel';
import type { NetworkMonitor } from '../../services/networkMonitor';
import type { Services } from '../../services/services';

const STATE_KEYS = ['type', 'isConnected', 'isInternetReachable'] as const;

export function createExpoNetworkMonitor(reportError: Services['reportError']): NetworkMonitor {
  const changes = createEventChannel<boolean>();
  let latestState: NetworkState | null = null;

  // isInternetReachable is false on a workshop's Wi-Fi without internet, where the server may still answer.
  function isOnline(): boolean {
    return latestState?.isConnected ?? true;
  }

  function applyState(state: NetworkState): void {
    // Android repeats the state on every change of capabilities, such as bandwidth, which is often in a moving car.
    if (STATE_KEYS.every((key) => state[key] === latestState?.[key])) return;
    latestState = state;
    changes.emitEvent(isOnline());
  }

  addNetworkStateListener(applyState);
  // Android sends no event at launch when there is no network.
  getNetworkStateAsync().then(
    (initialState) => {
      if (latestState === null) applyState(initialState);
    },
    (error: unknown) => reportError('getNetworkState', error),
  );

  return { isOnline, subscribeToNetwork: changes.subscribe };
}
