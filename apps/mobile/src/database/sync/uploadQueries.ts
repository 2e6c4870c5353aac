/** Finds the rows that the server does not have yet, and records each drive's `sync_state`. */
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { SqlValue } from '../../services/sqlDatabase';
import type { Database } from '../database';

export interface SyncCounts {
  syncedDriveCount: number;
  /** Drives with samples or an edit to send, apart from the failed ones. */
  unsentDriveCount: number;
  failedDriveCount: number;
}

export const NO_SYNC_COUNTS: SyncCounts = { syncedDriveCount: 0, unsentDriveCount: 0, failedDriveCount: 0 };

export interface UploadQueries {
  /** Makes the ended drives of `syncingOwnerId` pending, and every other drive without an online copy local. */
  queueDrives: (syncingOwnerId: string | null) => Promise<void>;
  resetUploadingDrives: () => Promise<void>;
  /** A `driveId` of null selects all of the owner's failed drives. */
  requeueFailedDrives: (ownerId: string, driveId: string | null) => Promise<void>;
  setDriveSyncState: (driveId: string, syncState: 'pending' | 'uploading') => Promise<void>;
  /** A drive that was edited after `sentUpdatedAt` becomes pending instead: the edit may remove the cause. */
  markDriveFailed: (driveId: string, sentUpdatedAt: number, syncError: string) => Promise<void>;
  hasUnsentChanges: (ownerId: string) => Promise<boolean>;
  /** Newest first. */
  listPendingDriveIds: (ownerId: string) => Promise<string[]>;
  listUnsentVehicles: (ownerId: string) => Promise<Vehicle[]>;
  listTombstones: (ownerId: string) => Promise<{ kind: 'vehicle' | 'drive'; id: string }[]>;
  /** `outsideAccount`: the vehicle is deleted, unowned or another account's. */
  getVehicleStatus: (
    ownerId: string,
    vehicleId: string | null,
  ) => Promise<'online' | 'unsent' | 'outsideAccount'>;
  getSyncCounts: (ownerId: string) => Promise<SyncCounts>;
  /** Counts the deleted drives and vehicles that are still online. An `ownerId` of null selects all accounts. */
  countPendingDeletes: (ownerId: string | null) => Promise<number>;
}

export function createUploadQueries(database: Database): UploadQueries {
  async function updateDrives(clauses: string, parameters: SqlValue[] = []): Promise<void> {
    await database.runTransaction(['drives'], (transaction) =>
      transaction.runStatement(`UPDATE drives ${clauses}`, parameters),
    );
  }

  return {
    queueDrives: (syncingOwnerId) =>
      updateDrives(
        `SET sync_state = iif(owner_id = ?, 'pending', 'local')
         WHERE state != 'recording' AND synced_updated_at IS NULL
           AND sync_state = iif(owner_id = ?, 'local', 'pending')`,
        [syncingOwnerId, syncingOwnerId],
      ),

    resetUploadingDrives: () => updateDrives("SET sync_state = 'pending' WHERE sync_state = 'uploading'"),

    requeueFailedDrives: (ownerId, driveId) =>
      updateDrives(
        `SET sync_state = 'pending', sync_error = NULL
         WHERE sync_state = 'failed' AND owner_id = ? AND id = coalesce(?, id)`,
        [ownerId, driveId],
      ),

    setDriveSyncState: (driveId, syncState) =>
      updateDrives('SET sync_state = ? WHERE id = ? AND owner_id IS NOT NULL', [syncState, driveId]),

    markDriveFailed: (driveId, sentUpdatedAt, syncError) =>
      updateDrives(
        `SET sync_state = iif(updated_at = ?, 'failed', 'pending'), sync_error = iif(updated_at = ?, ?, NULL)
         WHERE id = ? AND owner_id IS NOT NULL`,
        [sentUpdatedAt, sentUpdatedAt, syncError, driveId],
      ),

    async hasUnsentChanges(ownerId) {
      const rows = await database.selectRows(
        `SELECT 1 FROM vehicles WHERE owner_id = ? AND (deleted = 1 OR synced_updated_at IS NOT updated_at)
         UNION ALL SELECT 1 FROM drives WHERE owner_id = ? AND (deleted = 1 OR sync_state = 'pending') LIMIT 1`,
        [ownerId, ownerId],
      );
      return rows.length > 0;
    },

    async listPendingDriveIds(ownerId) {
      const rows = await database.selectRows<{ id: string }>(
        "SELECT id FROM drives WHERE owner_id = ? AND deleted = 0 AND sync_state = 'pending' ORDER BY started_at DESC",
        [ownerId],
      );
      return rows.map(({ id }) => id);
    },

    listUnsentVehicles: (ownerId) =>
      database.selectRows(
        `SELECT id, name, make, model, year, created_at AS createdAt, updated_at AS updatedAt
         FROM vehicles WHERE owner_id = ? AND deleted = 0 AND synced_updated_at IS NOT updated_at`,
        [ownerId],
      ),

    listTombstones: (ownerId) =>
      database.selectRows(
        `SELECT 'vehicle' AS kind, id FROM vehicles WHERE owner_id = ? AND deleted = 1
         UNION ALL SELECT 'drive', id FROM drives WHERE owner_id = ? AND deleted = 1`,
        [ownerId, ownerId],
      ),

    async getVehicleStatus(ownerId, vehicleId) {
      const [row] = await database.selectRows<{ status: 'online' | 'unsent' }>(
        `SELECT iif(synced_updated_at IS NULL, 'unsent', 'online') AS status
         FROM vehicles WHERE id = ? AND owner_id = ? AND deleted = 0`,
        [vehicleId, ownerId],
      );
      return row?.status ?? 'outsideAccount';
    },

    async getSyncCounts(ownerId) {
      const [counts] = await database.selectRows<SyncCounts>(
        `SELECT count(*) FILTER (WHERE sync_state = 'synced') AS syncedDriveCount,
           count(*) FILTER (WHERE sync_state NOT IN ('synced', 'failed')) AS unsentDriveCount,
           count(*) FILTER (WHERE sync_state = 'failed') AS failedDriveCount
         FROM drives WHERE owner_id = ? AND deleted = 0 AND state != 'recording'`,
        [ownerId],
      );
      return counts ?? NO_SYNC_COUNTS;
    },

    async countPendingDeletes(ownerId) {
      const conditionSql =
        'deleted = 1 AND synced_updated_at IS NOT NULL AND owner_id = coalesce(?, owner_id)';
      const rows = await database.selectRows(
        `SELECT 1 FROM vehicles WHERE ${conditionSql} UNION ALL SELECT 1 FROM drives WHERE ${conditionSql}`,
        [ownerId, ownerId],
      );
      return rows.length;
    },
  };
}
