import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useIsScreenVisible } from '../../ui/screenVisibility';
import type { ScanState } from '../connection/scanner';
import { useConnectionState } from '../connection/useConnectionState';
import { useLinkRssi } from '../connection/useLinkRssi';

/** Scans while the screen is visible. */
export function useScan(): ScanState {
  const { scanner } = useRuntime().connection;
  const isVisible = useIsScreenVisible();
  const scanState = useStore(scanner.store);
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  const rssiDbm = useLinkRssi();

  useEffect(() => {
    if (isVisible) scanner.startScan();
    return scanner.stopScan;
  }, [scanner, isVisible]);

  if (rememberedInterface === null || rssiDbm === null) return scanState;

  // A linked interface does not advertise, so the scan cannot find it.
  const { id, displayName } = rememberedInterface;
  const otherResults = scanState.results.filter((result) => result.id !== id);
  return { ...scanState, results: [{ id, displayName, rssiDbm, isRecognized: true }, ...otherResults] };
}
