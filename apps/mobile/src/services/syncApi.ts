import type { ChunkRange } from '@engine-telemetry/core/api/driveEndpoints';
import type {
  DriveCompletion,
  DriveUpsertResult,
  SyncSnapshot,
  VehicleUpsertResult,
} from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

/** Each method is one idempotent request, and rejects with the classes of core's `apiErrors`. */
export interface SyncApi {
  getSnapshot: (sessionToken: string) => Promise<SyncSnapshot>;
  upsertVehicle: (sessionToken: string, vehicle: Vehicle) => Promise<VehicleUpsertResult>;
  deleteVehicle: (sessionToken: string, vehicleId: string) => Promise<void>;
  upsertDrive: (sessionToken: string, drive: Drive) => Promise<DriveUpsertResult>;
  putChunk: (sessionToken: string, driveId: string, chunkIndex: number, chunk: SampleChunk) => Promise<void>;
  completeDrive: (sessionToken: string, driveId: string, completion: DriveCompletion) => Promise<void>;
  deleteDrive: (sessionToken: string, driveId: string) => Promise<void>;
  /** Resolves with the overview and the alert events that `completeDrive` stored. */
  getDriveCompletion: (sessionToken: string, driveId: string) => Promise<DriveCompletion>;
  getChunks: (sessionToken: string, driveId: string, range: ChunkRange) => Promise<SampleChunk[]>;
}
