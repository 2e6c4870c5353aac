import type { SyncSnapshot } from '@engine-telemetry/core/api/syncEndpoints';

import type { Database } from '../database/database';
import type { SyncedTableName } from '../database/tables';
import { DRIVE_COLUMNS } from '../drives/driveQueries';
import { VEHICLE_COLUMNS } from '../vehicles/vehicleQueries';

/** Returns everything from one snapshot. A timestamp or sequence cursor would skip a row that commits late. */
export function readSnapshot(database: Database, ownerId: string): Promise<SyncSnapshot> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => {
      const vehicles = await transaction
        .selectFrom('vehicles')
        .select(VEHICLE_COLUMNS)
        .where('ownerId', '=', ownerId)
        .execute();
      const drives = await transaction
        .selectFrom('drives')
        .select(DRIVE_COLUMNS)
        .where('ownerId', '=', ownerId)
        .where('isUploadComplete', '=', true)
        .execute();
      const tombstones = await transaction
        .selectFrom('tombstones')
        .select(['tableName', 'id'])
        .where('ownerId', '=', ownerId)
        .execute();

      const getDeletedIds = (tableName: SyncedTableName): string[] =>
        tombstones.filter((tombstone) => tombstone.tableName === tableName).map(({ id }) => id);
      return {
        vehicles,
        deletedVehicleIds: getDeletedIds('vehicles'),
        drives,
        deletedDriveIds: getDeletedIds('drives'),
      };
    });
}
