import { MAX_PAGE_SIZE } from '@engine-telemetry/core/api/driveEndpoints';
import { createRemoteChunkReader } from '@engine-telemetry/core/api/remoteChunkReader';
import { useCallback } from 'react';

import { useRuntime } from '../../../runtime/RuntimeContext';
import { useServices } from '../../../services/ServicesContext';
import type { PullSource } from '../../drives/pulls/pullSource';
import { useSharingQueryKey } from '../useSharingQuery';

/** Reads shared drives from the server into memory. Nothing is written to the phone. */
export function useSharedDriveSource(): PullSource {
  const { sendAuthenticated } = useRuntime().accountSession;
  const { sharingApi } = useServices();
  return {
    queryKey: useSharingQueryKey([]),
    async listDrives(vehicleId) {
      if (vehicleId === null) return [];
      const query = { vehicleId, filter: 'withPulls', limit: MAX_PAGE_SIZE } as const;
      return (await sendAuthenticated((sessionToken) => sharingApi.listDrives(sessionToken, query))).drives;
    },
    readDrive: (driveId) => sendAuthenticated((sessionToken) => sharingApi.getDrive(sessionToken, driveId)),
    createChunkReader: useCallback(
      (driveId) =>
        createRemoteChunkReader((range) =>
          sendAuthenticated((sessionToken) => sharingApi.getChunks(sessionToken, driveId, range)),
        ),
      [sendAuthenticated, sharingApi],
    ),
  };
}
