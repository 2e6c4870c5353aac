import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlarmPlayer } from '../../src/services/alarmPlayer';

export interface FakeAlarmPlayer extends AlarmPlayer {
  store: StoreApi<{ isPlaying: boolean }>;
}

export function createFakeAlarmPlayer(): FakeAlarmPlayer {
  const store = createStore(() => ({ isPlaying: false }));
  return {
    store,
    startAlarm: () => Promise.resolve(store.setState({ isPlaying: true })),
    stopAlarm: () => Promise.resolve(store.setState({ isPlaying: false })),
  };
}
