import { useEffect, useState } from 'react';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import { useIsScreenVisible } from '../../ui/screenVisibility';
import { useConnectionState } from '../connection/useConnectionState';
import { useLinkRssi } from '../connection/useLinkRssi';
import type { DiagnosticsState } from './formatDiagnosticsReport';

const REFRESH_INTERVAL_MS = 1_000;

/** Polls the counters while the screen is visible, so that a notification never causes a render. */
export function useDiagnosticsState(): DiagnosticsState {
  const { diagnostics } = useRuntime().connection;
  const { clock } = useServices();
  const connectionState = useConnectionState((state) => state);
  const rssiDbm = useLinkRssi();
  const [snapshot, setSnapshot] = useState(diagnostics.getSnapshot);
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return;
    const refreshSnapshot = (): void => setSnapshot(diagnostics.getSnapshot());
    refreshSnapshot();
    return clock.startInterval(refreshSnapshot, REFRESH_INTERVAL_MS);
  }, [clock, diagnostics, isVisible]);

  const framesPerSecond = connectionState.status === 'live' ? snapshot.framesPerSecond : 0;
  return { ...connectionState, ...snapshot, framesPerSecond, rssiDbm };
}
