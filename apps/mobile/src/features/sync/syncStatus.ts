import { formatTimeAgo } from '@engine-telemetry/core/format/dates';
import { formatCount } from '@engine-telemetry/core/format/numbers';

import type { SyncCounts } from '../../database/sync/uploadQueries';
import { getErrorAdvice } from '../account/describeRequestError';
import type { SyncEngineState } from './engine/syncEngine';

export interface SyncStatus {
  kind: 'expired' | 'off' | 'running' | 'offline' | 'error' | 'waiting' | 'synced';
  title: string;
  detail: string;
}

interface SyncConditions extends SyncEngineState, SyncCounts {
  isSessionExpired: boolean;
  isSyncEnabled: boolean;
  isOnline: boolean;
  lastSyncAt: number | null;
}

/** Describes the one condition that matters most to the user. */
export function getSyncStatus(conditions: SyncConditions, nowEpochMs: number): SyncStatus {
  const { error, failedDriveCount, lastSyncAt, unsentDriveCount, upload } = conditions;
  if (conditions.isSessionExpired) {
    return { kind: 'expired', title: 'Sign in again to sync', detail: 'New drives wait on this phone.' };
  }
  if (!conditions.isSyncEnabled) {
    return { kind: 'off', title: 'Sync is off', detail: 'New drives stay on this phone only.' };
  }
  // Before `isRunning`, so that the text does not flicker on each retry.
  if (error !== null && !conditions.isOnline && upload === null) {
    return {
      kind: 'offline',
      title: 'Waiting for a connection',
      detail: "Sync continues once you're back online.",
    };
  }
  if (conditions.isRunning) {
    const title =
      upload === null ? 'Syncing…' : `Uploading drive ${upload.driveIndex + 1} of ${upload.driveCount}`;
    return { kind: 'running', title, detail: 'You can keep using the app.' };
  }
  if (error !== null) {
    return {
      kind: 'error',
      title: "Can't sync right now",
      detail: getErrorAdvice(error),
    };
  }
  if (failedDriveCount > 0) {
    const title = `${formatCount(failedDriveCount, 'drive')} didn't sync`;
    return { kind: 'error', title, detail: 'Open a failed drive in History to see why.' };
  }
  if (unsentDriveCount > 0 || lastSyncAt === null) {
    return { kind: 'waiting', title: 'Waiting to sync', detail: 'Sync starts by itself in a moment.' };
  }
  return {
    kind: 'synced',
    title: `Synced ${formatTimeAgo(lastSyncAt, nowEpochMs)}`,
    detail: 'Your account is up to date.',
  };
}
