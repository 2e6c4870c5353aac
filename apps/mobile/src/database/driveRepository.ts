import { type DriveOverview, driveOverviewSchema } from '@engine-telemetry/core/drives/driveOverview';
import type { DriveSummary } from '@engine-telemetry/core/drives/driveSummary';
import {
  type ChunkReader,
  type SampleChunk,
  sampleChunkSchema,
} from '@engine-telemetry/core/drives/sampleChunk';

import type { SqlValue } from '../services/sqlDatabase';
import type { Database } from './database';
import { deleteDriveRows, deleteSamplesAndOverview, DRIVE_TABLES, writeOverview } from './driveContents';
import {
  type DriveRow,
  parseJsonColumn,
  SELECT_DRIVES_SQL,
  type StoredDrive,
  toStoredDrive,
} from './driveRows';

/** Validating 2,000 summaries at once would stall the live pipeline. */
const DRIVES_PER_READ = 100;

/** The last drive of the previous page. */
export type DriveCursor = Pick<StoredDrive, 'startedAt' | 'id'>;

export interface StorageUsage {
  driveCount: number;
  byteCount: number;
  /** The part of `byteCount` that also has an online copy. */
  syncedByteCount: number;
}

/** Reads and edits the drives that have ended. */
export interface DriveRepository {
  /** Newest first. A `vehicleId` of null lists all drives, and a `cursor` of null gives the first page. */
  listDrives: (query: {
    vehicleId: string | null;
    cursor: DriveCursor | null;
    limit: number;
  }) => Promise<StoredDrive[]>;
  /** Newest first, and only those whose samples are on this phone. Null selects the drives without a vehicle. */
  listDrivesWithPulls: (vehicleId: string | null) => Promise<StoredDrive[]>;
  listLargestDrives: (limit: number) => Promise<StoredDrive[]>;
  findDrive: (driveId: string) => Promise<StoredDrive | null>;
  /** Resolves with null when the overview is damaged or not on this phone. */
  readOverview: (driveId: string) => Promise<DriveOverview | null>;
  createChunkReader: (driveId: string) => ChunkReader;
  getStorageUsage: () => Promise<StorageUsage>;
  /** Replaces a damaged overview with one that was computed again. */
  restoreOverview: (
    driveId: string,
    result: { summary: DriveSummary; overview: DriveOverview },
  ) => Promise<void>;
  renameDrive: (driveId: string, name: string, editedAt: number) => Promise<void>;
  assignVehicle: (driveId: string, vehicleId: string | null, editedAt: number) => Promise<void>;
  deleteDrive: (driveId: string) => Promise<void>;
  /** Rejects unless the drive has an online copy. */
  removeLocalSamples: (driveId: string) => Promise<void>;
}

export function createDriveRepository(database: Database): DriveRepository {
  async function selectDrives(clauses: string, parameters: SqlValue[]): Promise<StoredDrive[]> {
    const rows = await database.selectRows<DriveRow>(`${SELECT_DRIVES_SQL} ${clauses}`, parameters);
    return rows.map(toStoredDrive);
  }

  function selectPage(
    conditions: string,
    parameters: SqlValue[],
    cursor: DriveCursor | null,
    limit: number,
  ): Promise<StoredDrive[]> {
    const { startedAt, id } = cursor ?? { startedAt: Number.MAX_SAFE_INTEGER, id: '' };
    return selectDrives(
      `${conditions} AND (started_at, id) < (?, ?) ORDER BY started_at DESC, id DESC LIMIT ?`,
      [...parameters, startedAt, id, limit],
    );
  }

  async function readChunks(
    driveId: string,
    firstChunkIndex: number,
    chunkCount: number,
  ): Promise<(SampleChunk | null)[]> {
    const rows = await database.selectRows<{ chunkIndex: number; chunk: string }>(
      `SELECT chunk_index AS chunkIndex, chunk FROM drive_samples
       WHERE drive_id = ? AND chunk_index >= ? AND chunk_index < ?`,
      [driveId, firstChunkIndex, firstChunkIndex + chunkCount],
    );
    const chunks = new Array<SampleChunk | null>(chunkCount).fill(null);
    for (const row of rows) {
      chunks[row.chunkIndex - firstChunkIndex] = parseJsonColumn(sampleChunkSchema, row.chunk);
    }
    return chunks;
  }

  /** `updated_at` always grows, so that a slow clock cannot make the edit lose against the server's row. */
  async function editDrive(
    driveId: string,
    columnName: 'name' | 'vehicle_id',
    value: SqlValue,
    editedAt: number,
  ): Promise<void> {
    await database.runTransaction(['drives'], (transaction) =>
      transaction.runStatement(
        `UPDATE drives SET ${columnName} = ?, updated_at = max(?, updated_at + 1), sync_error = NULL,
           sync_state = iif(sync_state = 'local', 'local', 'pending')
         WHERE id = ? AND deleted = 0`,
        [value, editedAt, driveId],
      ),
    );
  }

  return {
    listDrives: ({ vehicleId, cursor, limit }) =>
      vehicleId === null
        ? selectPage('', [], cursor, limit)
        : selectPage('AND vehicle_id = ?', [vehicleId], cursor, limit),

    async listDrivesWithPulls(vehicleId) {
      const conditions = 'AND vehicle_id IS ? AND has_local_samples = 1';
      const drives: StoredDrive[] = [];
      let page: StoredDrive[];
      do {
        page = await selectPage(conditions, [vehicleId], drives.at(-1) ?? null, DRIVES_PER_READ);
        drives.push(...page);
      } while (page.length === DRIVES_PER_READ);
      return drives.filter(({ summary }) => summary.pullCount > 0);
    },

    listLargestDrives: (limit) =>
      selectDrives('AND has_local_samples = 1 ORDER BY stored_byte_count DESC LIMIT ?', [limit]),

    async findDrive(driveId) {
      const [drive] = await selectDrives('AND id = ?', [driveId]);
      return drive ?? null;
    },

    async readOverview(driveId) {
      const [row] = await database.selectRows<{ overview: string }>(
        'SELECT overview FROM drive_overviews WHERE drive_id = ?',
        [driveId],
      );
      return parseJsonColumn(driveOverviewSchema, row?.overview);
    },

    createChunkReader: (driveId) => (firstChunkIndex, chunkCount) =>
      readChunks(driveId, firstChunkIndex, chunkCount),

    async getStorageUsage() {
      const [usage] = await database.selectRows<StorageUsage>(
        `SELECT count(*) AS driveCount, total(stored_byte_count) AS byteCount,
           total(stored_byte_count) FILTER (WHERE synced_updated_at IS NOT NULL) AS syncedByteCount
         FROM drives WHERE deleted = 0 AND has_local_samples = 1 AND state != 'recording'`,
      );
      return usage ?? { driveCount: 0, byteCount: 0, syncedByteCount: 0 };
    },

    restoreOverview: (driveId, { summary, overview }) =>
      database.runTransaction(['drives', 'drive_overviews'], async (transaction) => {
        const changedRowCount = await transaction.runStatement(
          'UPDATE drives SET summary = ? WHERE id = ? AND has_local_samples = 1',
          [JSON.stringify(summary), driveId],
        );
        if (changedRowCount > 0) await writeOverview(transaction, driveId, overview);
      }),

    renameDrive: (driveId, name, editedAt) => editDrive(driveId, 'name', name, editedAt),

    assignVehicle: (driveId, vehicleId, editedAt) => editDrive(driveId, 'vehicle_id', vehicleId, editedAt),

    deleteDrive: (driveId) =>
      database.runTransaction(DRIVE_TABLES, (transaction) => deleteDriveRows(transaction, driveId)),

    removeLocalSamples: (driveId) =>
      database.runTransaction(DRIVE_TABLES, async (transaction) => {
        const rows = await transaction.selectRows(
          'SELECT 1 FROM drives WHERE id = ? AND synced_updated_at IS NOT NULL',
          [driveId],
        );
        if (rows.length === 0) throw new Error(`driveId ${driveId} has no online copy`);
        await deleteSamplesAndOverview(transaction, driveId);
      }),
  };
}
