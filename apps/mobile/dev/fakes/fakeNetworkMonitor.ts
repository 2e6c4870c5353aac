import { NetworkError } from '@engine-telemetry/core/api/apiErrors';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkMonitor } from '../../src/services/networkMonitor';

export interface FakeNetworkMonitor extends NetworkMonitor {
  store: StoreApi<{ isOnline: boolean }>;
  setOnline: (isOnline: boolean) => void;
  /** Calls `sendRequest` while online, and otherwise rejects as a request does in flight mode. */
  sendIfOnline: <Result>(sendRequest: () => Promise<Result>) => Promise<Result>;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore(() => ({ isOnline: true }));
  return {
    store,
    isOnline: () => store.getState().isOnline,
    subscribeToNetwork: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
    setOnline: (isOnline) => store.setState({ isOnline }),
    async sendIfOnline(sendRequest) {
      if (!store.getState().isOnline) throw new NetworkError('The simulated network is offline');
      return sendRequest();
    },
  };
}
