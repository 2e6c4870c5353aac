import { gzipSync } from 'node:zlib';

import { createApiClient, type ApiClient } from '@engine-telemetry/core/api/apiClient';
import type { Session } from '@engine-telemetry/core/api/authEndpoints';
import {
  sharingEndpoints,
  type CreatedShareLink,
  type Grant,
  type ShareLinkRequest,
} from '@engine-telemetry/core/api/sharingEndpoints';
import { syncEndpoints } from '@engine-telemetry/core/api/syncEndpoints';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { DriveUpload } from '../dev/buildDriveUpload';
import { buildVehicle } from './testData';

/** A signed-in user, with the requests that tests use to arrange their data. All go through HTTP. */
export interface TestAccount extends Session, ApiClient {
  uploadVehicle: (overrides?: Partial<Vehicle>) => Promise<Vehicle>;
  uploadDrive: (upload: DriveUpload) => Promise<DriveUpload>;
  inviteGrantee: (vehicleId: string, email: string, includeRoute?: boolean) => Promise<Grant>;
  /** Invites `grantee` and has them list their shared vehicles, which activates the grant. */
  grantAccess: (vehicleId: string, grantee: TestAccount, includeRoute?: boolean) => Promise<Grant>;
  createShareLink: (
    driveId: string,
    request?: Partial<ShareLinkRequest>,
  ) => Promise<CreatedShareLink & { token: string }>;
}

export function createNodeApiClient(baseUrl: string): ApiClient {
  return createApiClient({
    baseUrl,
    fetch,
    createTimeoutSignal: (timeoutMs: number) => AbortSignal.timeout(timeoutMs),
    gzipText: (text) => gzipSync(text),
  });
}

export function createTestAccount(apiClient: ApiClient, session: Session): TestAccount {
  const sendRequest: ApiClient['sendRequest'] = (endpoint, input) =>
    apiClient.sendRequest(endpoint, { ...input, sessionToken: session.token });

  const inviteGrantee: TestAccount['inviteGrantee'] = (vehicleId, email, includeRoute) =>
    sendRequest(sharingEndpoints.createGrant, { params: { vehicleId }, body: { email, includeRoute } });

  return {
    ...session,
    sendRequest,
    inviteGrantee,

    async uploadVehicle(overrides) {
      const vehicle = buildVehicle(overrides);
      await sendRequest(syncEndpoints.upsertVehicle, { params: { vehicleId: vehicle.id }, body: vehicle });
      return vehicle;
    },

    async uploadDrive(upload) {
      const { drive, chunks, overview, alertEvents } = upload;
      const params = { driveId: drive.id };
      await sendRequest(syncEndpoints.upsertDrive, { params, body: drive });
      for (const [chunkIndex, chunk] of chunks.entries()) {
        await sendRequest(syncEndpoints.putChunk, { params: { ...params, chunkIndex }, body: chunk });
      }
      await sendRequest(syncEndpoints.completeDrive, { params, body: { overview, alertEvents } });
      return upload;
    },

    async grantAccess(vehicleId, grantee, includeRoute) {
      const grant = await inviteGrantee(vehicleId, grantee.user.email, includeRoute);
      await grantee.sendRequest(sharingEndpoints.listSharedVehicles, {});
      return grant;
    },

    async createShareLink(driveId, request) {
      const body = { expiresInDays: 7, ...request } as const;
      const shareLink = await sendRequest(sharingEndpoints.createShareLink, { params: { driveId }, body });
      return { ...shareLink, token: shareLink.url.replace(/^.*\//, '') };
    },
  };
}
