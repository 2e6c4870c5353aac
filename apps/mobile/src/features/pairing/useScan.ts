import { useFocusEffect } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import { useServices } from '../../services/ServicesContext';
import type { ScanState } from '../connection/scanner';
import { useConnectionState } from '../connection/useConnectionState';
import { useLinkRssi } from '../connection/useLinkRssi';

/** Scans while the screen is focused and the app is in the foreground. */
export function useScan(): ScanState {
  const { scanner } = useRuntime().connection;
  const { appLifecycle } = useServices();
  const isInForeground = useSyncExternalStore(
    appLifecycle.subscribeToForeground,
    appLifecycle.isInForeground,
  );
  const scanState = useStore(scanner.store);
  const rememberedInterface = useConnectionState((state) => state.rememberedInterface);
  const rssiDbm = useLinkRssi();

  useFocusEffect(
    useCallback(() => {
      if (isInForeground) scanner.startScan();
      return scanner.stopScan;
    }, [scanner, isInForeground]),
  );

  if (rememberedInterface === null || rssiDbm === null) return scanState;

  // A linked interface does not advertise, so the scan cannot find it.
  const { id, displayName } = rememberedInterface;
  const otherResults = scanState.results.filter((result) => result.id !== id);
  return { ...scanState, results: [{ id, displayName, rssiDbm, isRecognized: true }, ...otherResults] };
}
