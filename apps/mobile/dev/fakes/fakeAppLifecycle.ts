import type { AppLifecycle } from '../../src/services/appLifecycle';
import { createEventChannel } from '../../src/services/eventChannel';

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground: (isInForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundChanges = createEventChannel<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    isVisible: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setInForeground(value) {
      isInForeground = value;
      foregroundChanges.emitEvent(value);
    },
  };
}
