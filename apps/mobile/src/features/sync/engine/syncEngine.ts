/**
 * Decides when to sync, and runs one sync at a time. All progress is in SQLite, so a run can stop at any point,
 * with the process too, and the next one continues from there.
 */
import { ApiError, isTransientError } from '@engine-telemetry/core/api/apiErrors';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../../../services/services';
import { getActiveUserId } from '../../account/accountSession';
import type { Preferences } from '../../preferences/preferences';
import { createRetryTimer } from './retryTimer';
import { createSyncContext, type SyncDependencies } from './syncContext';
import { getRetryAfterMs, isRefusal, SyncCancelledError } from './syncErrors';
import { runSync, type UploadProgress } from './syncRun';

export interface SyncEngineState {
  isRunning: boolean;
  upload: UploadProgress | null;
  /** The first error of the last run, or null. The refusal of a drive is stored with that drive instead. */
  error: unknown;
}

export interface SyncEngine {
  store: StoreApi<SyncEngineState>;
  /** Resolves when a run that started after this call has ended. It never rejects. */
  syncNow: () => Promise<void>;
  /** Queues the failed drive `driveId` again, or all failed drives for null, and syncs. It never rejects. */
  retryFailedDrives: (driveId: string | null) => Promise<void>;
}

interface Dependencies
  extends SyncDependencies, Pick<Services, 'appLifecycle' | 'networkMonitor' | 'reportError'> {
  preferences: Preferences;
}

export function createSyncEngine(dependencies: Dependencies): SyncEngine {
  const { accountSession, appLifecycle, clock, networkMonitor, preferences, reportError, syncRepository } =
    dependencies;
  const store = createStore<SyncEngineState>(() => ({ isRunning: false, upload: null, error: null }));
  const retryTimer = createRetryTimer(clock, () => void syncNow());
  let isRunRequested = false;
  let runLoop: Promise<void> | null = null;

  const getOwnerId = (): string | null => getActiveUserId(accountSession.store.getState());
  const isSyncEnabled = (): boolean => preferences.store.getState().syncEnabled;

  /** With an expired session the drives stay pending, because they upload after the next sign-in. */
  function queueDrives(): Promise<void> {
    const { user } = accountSession.store.getState();
    return syncRepository.queueDrives(user !== null && isSyncEnabled() ? user.id : null);
  }

  async function syncAccount(): Promise<unknown[]> {
    // No upload is in progress here, so a drive in that state is left over from a killed process.
    await syncRepository.resetUploadingDrives();
    await queueDrives();
    const ownerId = getOwnerId();
    if (ownerId === null) return [];

    const wasSyncEnabled = isSyncEnabled();
    const isCancelled = (): boolean => getOwnerId() !== ownerId || isSyncEnabled() !== wasSyncEnabled;
    const errors = await runSync(createSyncContext(dependencies, ownerId, isCancelled), {
      isSyncEnabled: wasSyncEnabled,
      onProgress: (upload) => store.setState({ upload }),
    });
    // The change that cancelled this run has requested the next one.
    if (isCancelled() || errors.at(-1) instanceof SyncCancelledError) return [];
    if (wasSyncEnabled && errors.length === 0) {
      await preferences.updatePreferences({ lastSyncAt: clock.getEpochMs() });
    }
    return errors;
  }

  function handleErrors(errors: unknown[]): void {
    const unexpectedError = errors.find((error) => !(error instanceof ApiError) && !isTransientError(error));
    if (unexpectedError !== undefined) reportError('sync', unexpectedError);
    if (errors.every(isRefusal)) retryTimer.resetBackoff();
    else retryTimer.scheduleRetry(getRetryAfterMs(errors.at(-1)));
    store.setState({ error: errors[0] ?? null });
  }

  async function runWhileRequested(): Promise<void> {
    store.setState({ isRunning: true });
    do {
      isRunRequested = false;
      const errors = await syncAccount().catch((error: unknown) => [error]);
      store.setState({ upload: null });
      handleErrors(errors);
    } while (isRunRequested && !retryTimer.isWithinRetryAfter());
    runLoop = null;
    store.setState({ isRunning: false });
  }

  function syncNow(): Promise<void> {
    isRunRequested = true;
    runLoop ??= runWhileRequested();
    return runLoop;
  }

  function syncAutomatically(): void {
    if (getOwnerId() !== null && !retryTimer.isWithinRetryAfter()) void syncNow();
  }

  async function handleLocalEdit(): Promise<void> {
    const { user } = accountSession.store.getState();
    if (user === null) return;
    await queueDrives();
    if (await syncRepository.hasUnsentChanges(user.id)) syncAutomatically();
  }

  async function retryFailedDrives(driveId: string | null): Promise<void> {
    const { user } = accountSession.store.getState();
    if (user !== null) await syncRepository.requeueFailedDrives(user.id, driveId);
    await syncNow();
  }

  syncRepository.subscribeToLocalEdits(() => {
    handleLocalEdit().catch((error: unknown) => handleErrors([error]));
  });
  networkMonitor.subscribeToNetwork((isOnline) => {
    if (isOnline) syncAutomatically();
  });
  appLifecycle.subscribeToForeground((isInForeground) => {
    if (isInForeground) syncAutomatically();
  });
  preferences.store.subscribe((values, previousValues) => {
    if (values.syncEnabled !== previousValues.syncEnabled) void syncNow();
  });
  accountSession.onAuthChange(() => void syncNow());
  void syncNow();

  return {
    store,
    syncNow,
    retryFailedDrives: (driveId) =>
      retryFailedDrives(driveId).catch((error: unknown) => handleErrors([error])),
  };
}
