import type { SyncSnapshot } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { Database } from '../database';
import { DRIVE_TABLES } from '../driveContents';
import { mergeDriveRow, mergeVehicleRow, purgeDriveRows } from './mergeStatements';

/** Takes a JSON array of ids as one parameter. */
const ID_LIST_SQL = '(SELECT value FROM json_each(?))';

/** Stores what the server reports. */
export interface MergeQueries {
  /** Returns, by drive id, the `updatedAt` that the server last confirmed, or null if it has confirmed none. */
  getConfirmedDriveVersions: (ownerId: string) => Promise<Map<string, number | null>>;
  mergeVehicles: (ownerId: string, vehicles: Vehicle[]) => Promise<void>;
  mergeDrives: (ownerId: string, drives: Drive[]) => Promise<void>;
  /** Removes vehicles that the server has a tombstone for, and keeps their drives. */
  purgeVehicles: (ownerId: string, vehicleIds: string[]) => Promise<void>;
  /** Removes a drive that the server has a tombstone for. */
  purgeDrive: (driveId: string) => Promise<void>;
  /** Queues the synced rows that `snapshot` lacks, as after the server was restored from an older backup. */
  requeueAbsentRows: (ownerId: string, snapshot: SyncSnapshot) => Promise<void>;
}

export function createMergeQueries(database: Database): MergeQueries {
  return {
    async getConfirmedDriveVersions(ownerId) {
      const rows = await database.selectRows<{ id: string; syncedUpdatedAt: number | null }>(
        'SELECT id, synced_updated_at AS syncedUpdatedAt FROM drives WHERE owner_id = ?',
        [ownerId],
      );
      return new Map(rows.map(({ id, syncedUpdatedAt }) => [id, syncedUpdatedAt]));
    },

    mergeVehicles: (ownerId, vehicles) =>
      database.runTransaction(['vehicles'], async (transaction) => {
        for (const vehicle of vehicles) await mergeVehicleRow(transaction, ownerId, vehicle);
      }),

    mergeDrives: (ownerId, drives) =>
      database.runTransaction(['drives'], async (transaction) => {
        for (const drive of drives) await mergeDriveRow(transaction, ownerId, drive);
      }),

    purgeVehicles: (ownerId, vehicleIds) =>
      database.runTransaction(['vehicles', 'drives', 'interfaces'], async (transaction) => {
        const idList = JSON.stringify(vehicleIds);
        await transaction.runStatement(`DELETE FROM vehicles WHERE owner_id = ? AND id IN ${ID_LIST_SQL}`, [
          ownerId,
          idList,
        ]);
        for (const tableName of ['drives', 'interfaces']) {
          await transaction.runStatement(
            `UPDATE ${tableName} SET vehicle_id = NULL WHERE vehicle_id IN ${ID_LIST_SQL}`,
            [idList],
          );
        }
      }),

    purgeDrive: (driveId) =>
      database.runTransaction(DRIVE_TABLES, (transaction) => purgeDriveRows(transaction, driveId)),

    requeueAbsentRows: (ownerId, { vehicles, drives }) =>
      database.runTransaction(['vehicles', 'drives'], async (transaction) => {
        const isAbsentSql = `owner_id = ? AND synced_updated_at IS NOT NULL AND id NOT IN ${ID_LIST_SQL}`;
        await transaction.runStatement(`UPDATE vehicles SET synced_updated_at = NULL WHERE ${isAbsentSql}`, [
          ownerId,
          JSON.stringify(vehicles.map(({ id }) => id)),
        ]);
        await transaction.runStatement(
          `UPDATE drives SET synced_updated_at = NULL, sync_state = 'pending', sync_error = NULL
           WHERE has_local_samples = 1 AND ${isAbsentSql}`,
          [ownerId, JSON.stringify(drives.map(({ id }) => id))],
        );
      }),
  };
}
