import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CompanionDisplay,
  CompanionDisplayKind,
  CompanionSnapshot,
} from '../../src/services/companionDisplay';

interface FakeDisplayState {
  lastSnapshot: CompanionSnapshot | null;
  snapshotCount: number;
}

export interface FakeCompanionDisplay extends CompanionDisplay {
  /** The display's name in the simulator controls. */
  label: string;
  store: StoreApi<FakeDisplayState>;
}

function createFakeCompanionDisplay(kind: CompanionDisplayKind, label: string): FakeCompanionDisplay {
  const store = createStore<FakeDisplayState>(() => ({ lastSnapshot: null, snapshotCount: 0 }));
  return {
    kind,
    label,
    store,
    showSnapshot(snapshot) {
      store.setState(({ snapshotCount }) => ({ lastSnapshot: snapshot, snapshotCount: snapshotCount + 1 }));
      return Promise.resolve();
    },
  };
}

/** Creates the displays of both platforms. */
export function createFakeCompanionDisplays(): FakeCompanionDisplay[] {
  return [
    createFakeCompanionDisplay('watch', 'Watch'),
    createFakeCompanionDisplay('liveActivity', 'Live Activity'),
    createFakeCompanionDisplay('ongoingNotification', 'Ongoing notification'),
    createFakeCompanionDisplay('widget', 'Widget'),
  ];
}
