import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../../services/services';
import type { WriteObserver } from './driveWriter';

export interface RecorderState {
  /** `waiting`: the inactivity timeout has completed the drive. Recording resumes when frames do. */
  status: 'idle' | 'recording' | 'waiting';
  driveId: string | null;
  /** `elapsedMs` and `sampleCount` change once a second. */
  elapsedMs: number;
  sampleCount: number;
  /** True while the latest write of any drive has failed, including one that has been stopped. */
  hasWriteError: boolean;
}

export const NO_DRIVE = { driveId: null, elapsedMs: 0, sampleCount: 0 };

/** Maintains `hasWriteError`, and reports only the first of consecutive failures. */
export function createWriteObserver(
  store: StoreApi<RecorderState>,
  reportError: Services['reportError'],
): WriteObserver {
  const failingDriveIds = new Set<string>();
  return {
    onWriteSuccess(driveId) {
      if (failingDriveIds.delete(driveId)) store.setState({ hasWriteError: failingDriveIds.size > 0 });
    },
    onWriteFailure(driveId, error) {
      if (failingDriveIds.has(driveId)) return;
      failingDriveIds.add(driveId);
      store.setState({ hasWriteError: true });
      reportError('writeDrive', error);
    },
  };
}
