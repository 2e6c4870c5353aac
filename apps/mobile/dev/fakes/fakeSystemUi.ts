import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemUi } from '../../src/services/systemUi';

interface FakeSystemUiState {
  settingsOpenCount: number;
  copiedText: string | null;
  sharedText: string | null;
  appearance: string;
  isKeptAwake: boolean;
}

export interface FakeSystemUi extends SystemUi {
  store: StoreApi<FakeSystemUiState>;
}

export function createFakeSystemUi(): FakeSystemUi {
  const store = createStore<FakeSystemUiState>(() => ({
    settingsOpenCount: 0,
    copiedText: null,
    sharedText: null,
    appearance: 'system',
    isKeptAwake: false,
  }));
  const recordCall = (changes: Partial<FakeSystemUiState>): Promise<void> =>
    Promise.resolve(store.setState(changes));
  return {
    store,
    openAppSettings: () => recordCall({ settingsOpenCount: store.getState().settingsOpenCount + 1 }),
    copyText: (copiedText) => recordCall({ copiedText }),
    shareText: (sharedText) => recordCall({ sharedText }),
    setAppearance: (appearance) => store.setState({ appearance }),
    setKeepAwake: (isKeptAwake) => recordCall({ isKeptAwake }),
  };
}
