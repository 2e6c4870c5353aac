import type { ApiClient } from '@engine-telemetry/core/api/apiClient';
import { driveEndpoints } from '@engine-telemetry/core/api/driveEndpoints';
import { sharingEndpoints } from '@engine-telemetry/core/api/sharingEndpoints';

import type { SharingApi } from '../../services/sharingApi';

export function createHttpSharingApi({ sendRequest }: ApiClient): SharingApi {
  return {
    listGrants: async (sessionToken, vehicleId) =>
      (await sendRequest(sharingEndpoints.listGrants, { sessionToken, params: { vehicleId } })).grants,
    createGrant: (sessionToken, vehicleId, body) =>
      sendRequest(sharingEndpoints.createGrant, { sessionToken, params: { vehicleId }, body }),
    revokeGrant: (sessionToken, grantId) =>
      sendRequest(sharingEndpoints.revokeGrant, { sessionToken, params: { grantId } }),
    listShareLinks: async (sessionToken, driveId) =>
      (await sendRequest(sharingEndpoints.listShareLinks, { sessionToken, params: { driveId } })).shareLinks,
    createShareLink: (sessionToken, driveId, body) =>
      sendRequest(sharingEndpoints.createShareLink, { sessionToken, params: { driveId }, body }),
    revokeShareLink: (sessionToken, shareLinkId) =>
      sendRequest(sharingEndpoints.revokeShareLink, { sessionToken, params: { shareLinkId } }),
    listSharedVehicles: async (sessionToken) =>
      (await sendRequest(sharingEndpoints.listSharedVehicles, { sessionToken })).vehicles,
    listDrives: (sessionToken, query) => sendRequest(driveEndpoints.listDrives, { sessionToken, query }),
    getDrive: (sessionToken, driveId) =>
      sendRequest(driveEndpoints.getDrive, { sessionToken, params: { driveId } }),
    getChunks: (sessionToken, driveId, query) =>
      sendRequest(driveEndpoints.getChunks, { sessionToken, params: { driveId }, query }),
  };
}
