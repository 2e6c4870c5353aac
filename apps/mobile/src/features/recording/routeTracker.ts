/** Runs location updates while a recording needs them, and passes each fix on by its own timestamp. */
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '../../services/clock';
import type { LocationAccess, LocationFix } from '../../services/locationProvider';
import type { Services } from '../../services/services';
import type { ParkedLock } from '../parkedLock/parkedLock';
import type { Preferences } from '../preferences/preferences';
import type { Recorder } from './recorder';

/** A less accurate fix comes from a cell tower or Wi-Fi, and would make the route jump. */
const MAX_ACCURACY_METRES = 50;
const SIGNAL_TIMEOUT_MS = 5_000;
const ACCESS_POLL_INTERVAL_MS = 5_000;
/** Updates cannot restart in the background, so they continue between stints, but not overnight. */
const MAX_WAITING_DURATION_MS = 2 * 60 * 60_000;

export type LocationProblem = Exclude<LocationAccess, 'granted' | 'undetermined'>;

/** `ready`: GPS starts with the next recording. `searching`: a recording has no current fix. */
export type RouteStatus = 'off' | 'ready' | 'searching' | 'active' | LocationProblem;

export interface RouteTracker {
  store: StoreApi<{ status: RouteStatus }>;
}

interface Dependencies extends Pick<Services, 'appLifecycle' | 'clock' | 'locationProvider' | 'reportError'> {
  parkedLock: ParkedLock;
  preferences: Preferences;
  recorder: Recorder;
}

export function createRouteTracker(dependencies: Dependencies): RouteTracker {
  const { appLifecycle, clock, locationProvider, parkedLock, preferences, recorder, reportError } =
    dependencies;
  const store = createStore<{ status: RouteStatus }>(() => ({ status: 'off' }));
  const mutex = new Mutex();
  let access: LocationAccess = 'undetermined';
  let isUpdating = false;
  let waitingStartTimeMs = Infinity;
  let cancelSignalTimeout: CancelTimer | null = null;

  function isEnabled(): boolean {
    return preferences.store.getState().gpsEnabled;
  }

  function needsUpdates(): boolean {
    const isWaitingExpired = clock.getMonotonicMs() - waitingStartTimeMs >= MAX_WAITING_DURATION_MS;
    return isEnabled() && recorder.store.getState().status !== 'idle' && !isWaitingExpired;
  }

  function getStatus(): RouteStatus {
    if (access === 'denied') return access;
    if (!isEnabled()) return 'off';
    if (access === 'approximate' || access === 'servicesOff') return access;
    if (!needsUpdates()) return 'ready';
    return cancelSignalTimeout === null ? 'searching' : 'active';
  }

  function publishStatus(): void {
    const status = getStatus();
    if (status !== store.getState().status) store.setState({ status });
  }

  function setSignalPresent(isPresent: boolean): void {
    cancelSignalTimeout?.();
    cancelSignalTimeout = isPresent
      ? clock.startTimeout(() => setSignalPresent(false), SIGNAL_TIMEOUT_MS)
      : null;
    publishStatus();
  }

  async function reconcileUpdates({ canPrompt }: { canPrompt: boolean }): Promise<void> {
    access = await locationProvider.getAccess();
    if (access === 'undetermined' && canPrompt) access = await locationProvider.requestAccess();
    publishStatus();

    const shouldUpdate = needsUpdates() && access === 'granted';
    if (shouldUpdate && !isUpdating && appLifecycle.isInForeground()) {
      await locationProvider.startUpdates();
      isUpdating = true;
    } else if (!shouldUpdate && isUpdating) {
      await locationProvider.stopUpdates();
      isUpdating = false;
      setSignalPresent(false);
    }
    if (access === 'denied' && isEnabled()) await preferences.updatePreferences({ gpsEnabled: false });
  }

  function enqueueTask(task: () => Promise<void>): void {
    mutex.runExclusive(task).catch((error: unknown) => reportError('trackRoute', error));
  }

  function refreshTracking(): void {
    enqueueTask(() => reconcileUpdates({ canPrompt: needsUpdates() && appLifecycle.isInForeground() }));
  }

  /** Android's quick settings switch location services without the app leaving the foreground. */
  function pollAccess(): void {
    const { status } = store.getState();
    if (status === 'searching' || status === 'servicesOff') {
      enqueueTask(() => reconcileUpdates({ canPrompt: false }));
    }
  }

  function handleFix(fix: LocationFix): void {
    if (!needsUpdates()) return refreshTracking();
    if (fix.accuracyMetres !== null && fix.accuracyMetres > MAX_ACCURACY_METRES) return;
    const ageMs = Math.max(clock.getEpochMs() - fix.measuredAt, 0);
    const timeMs = clock.getMonotonicMs() - ageMs;
    if (fix.speedKmh !== null) parkedLock.reportGpsSpeed(fix.speedKmh, timeMs);
    recorder.addPosition(fix, timeMs);
    if (ageMs < SIGNAL_TIMEOUT_MS) setSignalPresent(true);
  }

  locationProvider.subscribeToFixes(handleFix);
  appLifecycle.subscribeToForeground(refreshTracking);
  preferences.store.subscribe(({ gpsEnabled }, previous) => {
    if (gpsEnabled !== previous.gpsEnabled) enqueueTask(() => reconcileUpdates({ canPrompt: gpsEnabled }));
  });
  recorder.store.subscribe(({ status }, previous) => {
    if (status === previous.status) return;
    waitingStartTimeMs = status === 'waiting' ? clock.getMonotonicMs() : Infinity;
    refreshTracking();
  });
  clock.startInterval(pollAccess, ACCESS_POLL_INTERVAL_MS);
  // A killed process leaves its updates running.
  enqueueTask(locationProvider.stopUpdates);
  refreshTracking();

  return { store };
}
