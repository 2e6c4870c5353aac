import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InterfaceIdentity } from '../../database/interfaceRepository';
import type { Advertisement } from '../../services/bluetoothAdapter';
import type { LinkServices } from './peripheralLink';
import { advertisesProfile } from './profileMatching';

const PUBLISH_INTERVAL_MS = 500;
const ADVERTISEMENT_TIMEOUT_MS = 10_000;
const SEARCH_TIMEOUT_MS = 10_000;
/** Android delivers no result to an app that starts more scans than this within the window. */
const SCAN_LIMIT = { startCount: 5, windowMs: 30_000 };
const UNNAMED_DEVICE = 'Unnamed device';

export interface ScanResult extends InterfaceIdentity {
  rssiDbm: number;
  /** The advertised name or a service matches a profile. */
  isRecognized: boolean;
}

export interface ScanState {
  /** In order of discovery, so that a row does not move while the user reaches for it. */
  results: ScanResult[];
  /** An interface in range would have been found by now. The scan continues. */
  hasTimedOut: boolean;
  hasFailed: boolean;
}

export interface Scanner {
  store: StoreApi<ScanState>;
  /** Replaces a running scan. */
  startScan: () => void;
  stopScan: () => void;
}

interface Dependencies extends LinkServices {
  onError: (error: unknown) => void;
}

const INITIAL_STATE: ScanState = { results: [], hasTimedOut: false, hasFailed: false };

export function createScanner(dependencies: Dependencies): Scanner {
  const { bluetoothAdapter, bluetoothProfiles, clock, reportError, onError } = dependencies;
  const store = createStore(() => INITIAL_STATE);
  const entriesById = new Map<string, { result: ScanResult; advertisementTimeMs: number }>();
  let recentStartTimesMs: number[] = [];
  let cleanups: (() => void)[] = [];

  /** A peripheral can send its name and its services in different advertisements. */
  function addAdvertisement(advertisement: Advertisement): void {
    const { peripheralId: id, name, rssiDbm } = advertisement;
    const previousResult = entriesById.get(id)?.result;
    const displayName = name ?? previousResult?.displayName ?? UNNAMED_DEVICE;
    const isRecognized = previousResult?.isRecognized || advertisesProfile(bluetoothProfiles, advertisement);
    entriesById.set(id, {
      result: { id, displayName, rssiDbm, isRecognized },
      advertisementTimeMs: clock.getMonotonicMs(),
    });
  }

  function publishResults(): void {
    for (const [id, { advertisementTimeMs }] of entriesById) {
      if (clock.getMonotonicMs() - advertisementTimeMs > ADVERTISEMENT_TIMEOUT_MS) entriesById.delete(id);
    }
    store.setState({ results: Array.from(entriesById.values(), ({ result }) => result) });
  }

  function stopScan(): void {
    cleanups.forEach((runCleanup) => runCleanup());
    cleanups = [];
  }

  function handleError(error: unknown): void {
    onError(error);
    stopScan();
    store.setState({ hasFailed: true });
  }

  function stopAdapterScan(): void {
    bluetoothAdapter.stopScan().catch((error: unknown) => reportError('stopScan', error));
  }

  function startAdapterScan(): void {
    recentStartTimesMs = [...recentStartTimesMs, clock.getMonotonicMs()].slice(-SCAN_LIMIT.startCount);
    cleanups.push(
      bluetoothAdapter.subscribeToAdvertisements(addAdvertisement),
      bluetoothAdapter.subscribeToScanErrors(handleError),
      clock.startInterval(publishResults, PUBLISH_INTERVAL_MS),
      clock.startTimeout(() => store.setState({ hasTimedOut: true }), SEARCH_TIMEOUT_MS),
      stopAdapterScan,
    );
    bluetoothAdapter.startScan().catch(handleError);
  }

  function startScan(): void {
    stopScan();
    entriesById.clear();
    store.setState(INITIAL_STATE);
    const windowStartTimeMs = recentStartTimesMs.at(-SCAN_LIMIT.startCount) ?? -Infinity;
    const delayMs = windowStartTimeMs + SCAN_LIMIT.windowMs - clock.getMonotonicMs();
    cleanups.push(clock.startTimeout(startAdapterScan, Math.max(delayMs, 0)));
  }

  return { store, startScan, stopScan };
}
