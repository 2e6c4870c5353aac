import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useStoreWhileVisible } from '../../ui/screenVisibility';

const POLL_INTERVAL_MS = 250;

/** Counts down the whole seconds, at least 1, until the monotonic time `targetTimeMs`. */
export function useSecondsUntil(targetTimeMs: number | null): number | null {
  const { clock } = useServices();
  const subscribeToTime = useCallback(
    (listener: () => void) => clock.startInterval(listener, POLL_INTERVAL_MS),
    [clock],
  );
  return useStoreWhileVisible({ getState: clock.getMonotonicMs, subscribe: subscribeToTime }, (timeMs) =>
    targetTimeMs === null ? null : Math.max(1, Math.ceil((targetTimeMs - timeMs) / 1_000)),
  );
}
