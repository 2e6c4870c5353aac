import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getDurationMs } from '@engine-telemetry/core/drives/sampleTiming';

import type { Database } from './database';
import { writeChunk, writeOverview } from './driveContents';

export interface NewDrive extends Pick<Drive, 'id' | 'vehicleId' | 'name' | 'startedAt' | 'gpsEnabled'> {
  ownerId: string | null;
}

interface DriveResult extends Pick<Drive, 'id' | 'state' | 'sampleCount' | 'summary'> {
  overview: DriveOverview;
}

/** Writes a drive while its state is `recording`. */
export interface RecordingRepository {
  createDrive: (drive: NewDrive) => Promise<void>;
  /** Replaces an earlier version of the chunk. */
  saveChunk: (driveId: string, chunkIndex: number, chunk: SampleChunk) => Promise<void>;
  deleteChunksAfter: (driveId: string, lastChunkIndex: number) => Promise<void>;
  /** Ends the drive, which makes it visible in History. */
  saveResult: (result: DriveResult) => Promise<void>;
  /** `lastChunkIndex` is null for a drive without a stored chunk. */
  listUnfinishedDrives: () => Promise<{ id: string; lastChunkIndex: number | null }[]>;
}

export function createRecordingRepository(database: Database): RecordingRepository {
  return {
    async createDrive({ id, ownerId, vehicleId, name, startedAt, gpsEnabled }) {
      await database.runTransaction(['drives'], (transaction) =>
        transaction.runStatement(
          `INSERT INTO drives (id, owner_id, vehicle_id, name, started_at, updated_at, gps_enabled, state)
           VALUES (?, ?, ?, ?, ?, ?, ?, 'recording')`,
          [id, ownerId, vehicleId, name, startedAt, startedAt, Number(gpsEnabled)],
        ),
      );
    },

    saveChunk: (driveId, chunkIndex, chunk) =>
      database.runTransaction(['drive_samples'], (transaction) =>
        writeChunk(transaction, driveId, chunkIndex, chunk),
      ),

    async deleteChunksAfter(driveId, lastChunkIndex) {
      await database.runTransaction(['drive_samples'], (transaction) =>
        transaction.runStatement('DELETE FROM drive_samples WHERE drive_id = ? AND chunk_index > ?', [
          driveId,
          lastChunkIndex,
        ]),
      );
    },

    saveResult: ({ id, state, sampleCount, summary, overview }) =>
      database.runTransaction(['drives', 'drive_overviews', 'drive_samples'], async (transaction) => {
        const durationMs = getDurationMs(sampleCount);
        const hasRoute = overview.route.length > 0;
        await transaction.runStatement(
          `UPDATE drives SET state = ?, sample_count = ?, summary = ?, gps_enabled = gps_enabled OR ?,
             ended_at = started_at + ?, updated_at = max(started_at + ?, updated_at + 1)
           WHERE id = ?`,
          [state, sampleCount, JSON.stringify(summary), Number(hasRoute), durationMs, durationMs, id],
        );
        await writeOverview(transaction, id, overview);
      }),

    listUnfinishedDrives: () =>
      database.selectRows(
        `SELECT id, (SELECT max(chunk_index) FROM drive_samples WHERE drive_id = drives.id) AS lastChunkIndex
         FROM drives WHERE state = 'recording' AND deleted = 0`,
      ),
  };
}
