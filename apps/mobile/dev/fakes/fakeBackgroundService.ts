import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BackgroundService } from '../../src/services/backgroundService';

export interface FakeBackgroundService extends BackgroundService {
  store: StoreApi<{ isRunning: boolean; startCount: number }>;
}

export function createFakeBackgroundService(): FakeBackgroundService {
  const store = createStore(() => ({ isRunning: false, startCount: 0 }));
  return {
    store,
    startService() {
      store.setState(({ startCount }) => ({ isRunning: true, startCount: startCount + 1 }));
      return Promise.resolve();
    },
    stopService() {
      store.setState({ isRunning: false });
      return Promise.resolve();
    },
  };
}
