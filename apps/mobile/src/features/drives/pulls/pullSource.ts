import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import type { ChunkReader } from '@engine-telemetry/core/drives/sampleChunk';

/** Where Compare pulls reads its drives: this phone, or the server for a shared vehicle. */
export interface PullSource {
  /** The prefix of the source's query keys. */
  queryKey: readonly unknown[];
  /** Resolves with the vehicle's drives that have pulls, newest first. */
  listDrives: (vehicleId: string | null) => Promise<Drive[]>;
  readDrive: (driveId: string) => Promise<{ drive: Drive; overview: DriveOverview }>;
  createChunkReader: (driveId: string) => ChunkReader;
}
