import type { ApiClient } from '@engine-telemetry/core/api/apiClient';
import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';

import type { SyncApi } from '../../services/syncApi';

export function createHttpSyncApi({ sendRequest }: ApiClient): SyncApi {
  return {
    getSnapshot: (sessionToken) => sendRequest(syncEndpoints.getSnapshot, { sessionToken }),
    upsertVehicle: (sessionToken, { id: vehicleId, ...body }) =>
      sendRequest(syncEndpoints.upsertVehicle, { sessionToken, params: { vehicleId }, body }),
    deleteVehicle: (sessionToken, vehicleId) =>
      sendRequest(syncEndpoints.deleteVehicle, { sessionToken, params: { vehicleId } }),
    upsertDrive: (sessionToken, { id: driveId, ...body }) =>
      sendRequest(syncEndpoints.upsertDrive, { sessionToken, params: { driveId }, body }),
    putChunk: (sessionToken, driveId, chunkIndex, chunk) =>
      sendRequest(syncEndpoints.putChunk, { sessionToken, params: { driveId, chunkIndex }, body: chunk }),
    completeDrive: (sessionToken, driveId, completion) =>
      sendRequest(syncEndpoints.completeDrive, { sessionToken, params: { driveId }, body: completion }),
    deleteDrive: (sessionToken, driveId) =>
      sendRequest(syncEndpoints.deleteDrive, { sessionToken, params: { driveId } }),
    async getDriveCompletion(sessionToken, driveId) {
      const { overview, alertEvents } = await sendRequest(driveEndpoints.getDrive, {
        sessionToken,
        params: { driveId },
      });
      return { overview, alertEvents };
    },
    async getChunks(sessionToken, driveId, range) {
      const { chunks } = await sendRequest(driveEndpoints.getChunks, {
        sessionToken,
        params: { driveId },
        query: range,
      });
      return chunks;
    },
  };
}
