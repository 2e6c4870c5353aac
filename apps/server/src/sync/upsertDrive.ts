import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { DriveUpsertResult } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';

import type { Database } from '../database/database';
import { getOwnedDrive } from '../drives/driveAccess';
import { DRIVE_COLUMNS } from '../drives/driveQueries';
import { findOwnedVehicle } from '../vehicles/vehicleQueries';
import { findMissingChunkIndexes } from './chunkUpload';
import { runOwnerTransaction } from './ownerTransaction';
import { hasTombstone } from './tombstones';

/** Returns null for a vehicle that another of the owner's phones has deleted. */
async function resolveVehicleId(
  database: Database,
  ownerId: string,
  vehicleId: string | null,
): Promise<string | null> {
  if (vehicleId === null) return null;
  if ((await findOwnedVehicle(database, ownerId, vehicleId)) !== undefined) return vehicleId;
  if (await hasTombstone(database, { ownerId, tableName: 'vehicles', id: vehicleId })) return null;
  const message = 'The vehicle of this drive is not in your account. Assign another vehicle.';
  throw new ApiError({ status: 422, message, field: 'vehicleId' });
}

/** Starts or resumes an upload. Of an existing drive, a strictly newer row changes only the name and the vehicle. */
export function upsertDrive(database: Database, ownerId: string, drive: Drive): Promise<DriveUpsertResult> {
  const { id, name, updatedAt } = drive;
  return runOwnerTransaction(database, ownerId, async (transaction) => {
    if (await hasTombstone(transaction, { ownerId, tableName: 'drives', id })) return { status: 'deleted' };

    const vehicleId = await resolveVehicleId(transaction, ownerId, drive.vehicleId);
    await transaction
      .insertInto('drives')
      .values({ ...drive, ownerId, vehicleId, summary: JSON.stringify(drive.summary) })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ name, vehicleId, updatedAt })
          .where('drives.ownerId', '=', ownerId)
          .where('drives.updatedAt', '<', updatedAt),
      )
      .execute();

    const { sampleCount, isUploadComplete } = await getOwnedDrive(transaction, ownerId, id);
    if (sampleCount !== drive.sampleCount) {
      const message = 'The online copy of this drive has a different length, and samples cannot be replaced.';
      throw new ApiError({ status: 409, message, field: 'sampleCount' });
    }
    return {
      status: 'stored',
      drive: await transaction
        .selectFrom('drives')
        .select(DRIVE_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(),
      isUploadComplete,
      missingChunkIndexes: await findMissingChunkIndexes(transaction, id, sampleCount),
    };
  });
}
