import type {
  ChunkRange,
  DriveDetail,
  DriveListQuery,
  DrivePage,
} from '@engine-telemetry/core/api/driveEndpoints';
import type {
  CreatedShareLink,
  Grant,
  GrantRequest,
  SharedVehicle,
  ShareLink,
  ShareLinkRequest,
} from '@engine-telemetry/core/api/sharingEndpoints';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';

/** Each method is one request, independent of the sync switch, and rejects with the classes of core's `apiErrors`. */
export interface SharingApi {
  listGrants: (sessionToken: string, vehicleId: string) => Promise<Grant[]>;
  createGrant: (sessionToken: string, vehicleId: string, request: GrantRequest) => Promise<Grant>;
  revokeGrant: (sessionToken: string, grantId: string) => Promise<void>;
  listShareLinks: (sessionToken: string, driveId: string) => Promise<ShareLink[]>;
  createShareLink: (
    sessionToken: string,
    driveId: string,
    request: ShareLinkRequest,
  ) => Promise<CreatedShareLink>;
  revokeShareLink: (sessionToken: string, shareLinkId: string) => Promise<void>;
  listSharedVehicles: (sessionToken: string) => Promise<SharedVehicle[]>;
  listDrives: (sessionToken: string, query: Partial<DriveListQuery>) => Promise<DrivePage>;
  getDrive: (sessionToken: string, driveId: string) => Promise<DriveDetail>;
  getChunks: (sessionToken: string, driveId: string, range: ChunkRange) => Promise<{ chunks: SampleChunk[] }>;
}
