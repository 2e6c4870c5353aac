import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns 0 unless `driveId` is uploading, so other drives' badges do not render during an upload. */
export function useUploadPercent(driveId: string): number {
  return useStore(useRuntime().syncEngine.store, ({ upload }) =>
    upload?.driveId === driveId ? Math.floor(upload.driveFraction * 100) : 0,
  );
}
