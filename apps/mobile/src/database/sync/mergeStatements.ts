/**
 * Applies one row of the server inside a transaction. The server's row wins unless the local one is strictly
 * newer, which mirrors the server's own rule, so all phones converge. A local tombstone always wins.
 */
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { Vehicle } from '@engine-telemetry/core/vehicles/vehicle';

import type { SqlDatabase } from '../../services/sqlDatabase';
import { deleteDriveRows } from '../driveContents';

export async function mergeVehicleRow(
  transaction: SqlDatabase,
  ownerId: string,
  vehicle: Vehicle,
): Promise<void> {
  const { id, name, make, model, year, createdAt, updatedAt } = vehicle;
  await transaction.runStatement(
    `INSERT INTO vehicles (id, name, make, model, year, created_at, updated_at) VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, make = excluded.make, model = excluded.model,
       year = excluded.year, updated_at = excluded.updated_at
     WHERE deleted = 0 AND updated_at <= excluded.updated_at`,
    [id, name, make, model, year, createdAt, updatedAt],
  );
  await transaction.runStatement(
    'UPDATE vehicles SET owner_id = ?, synced_updated_at = ? WHERE id = ? AND deleted = 0',
    [ownerId, updatedAt, id],
  );
}

export async function mergeDriveRow(transaction: SqlDatabase, ownerId: string, drive: Drive): Promise<void> {
  const { id, vehicleId, name, startedAt, endedAt, state, sampleCount, updatedAt } = drive;
  const gpsEnabled = Number(drive.gpsEnabled);
  const summary = JSON.stringify(drive.summary);
  // A vehicle outside the account is sent as null, so a null from the server must not unassign it.
  await transaction.runStatement(
    `INSERT INTO drives (id, vehicle_id, name, started_at, ended_at, state, gps_enabled, sample_count, summary,
       updated_at, has_local_samples)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, 0)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, updated_at = excluded.updated_at,
       vehicle_id = coalesce(excluded.vehicle_id,
         (SELECT id FROM vehicles WHERE vehicles.id = drives.vehicle_id AND vehicles.owner_id IS NOT ?))
     WHERE deleted = 0 AND updated_at <= excluded.updated_at`,
    [id, vehicleId, name, startedAt, endedAt, state, gpsEnabled, sampleCount, summary, updatedAt, ownerId],
  );
  await transaction.runStatement(
    `UPDATE drives SET owner_id = ?, synced_updated_at = ?, sync_error = NULL,
       sync_state = iif(updated_at = ?, 'synced', 'pending')
     WHERE id = ? AND deleted = 0`,
    [ownerId, updatedAt, updatedAt, id],
  );
}

/** Deletes everything of a drive and leaves no tombstone. */
export async function purgeDriveRows(transaction: SqlDatabase, driveId: string): Promise<void> {
  await deleteDriveRows(transaction, driveId);
  await transaction.runStatement('DELETE FROM drives WHERE id = ?', [driveId]);
}
