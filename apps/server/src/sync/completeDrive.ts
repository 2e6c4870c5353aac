import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { DriveCompletion } from '@engine-telemetry/core/api/syncEndpoints';

import type { Database } from '../database/database';
import { getOwnedDrive } from '../drives/driveAccess';
import { findMissingChunkIndexes } from './chunkUpload';
import { runOwnerTransaction } from './ownerTransaction';

/** A PostgreSQL statement takes at most 65,535 parameters. */
const ALERT_EVENTS_PER_INSERT = 1_000;

/** Makes the drive readable and shareable, once every chunk is stored. */
export function completeDrive(
  database: Database,
  ownerId: string,
  { driveId, overview, alertEvents }: DriveCompletion & { driveId: string },
): Promise<void> {
  return runOwnerTransaction(database, ownerId, async (transaction) => {
    const { sampleCount, isUploadComplete } = await getOwnedDrive(transaction, ownerId, driveId);
    if (isUploadComplete) return;

    const missingChunkIndexes = await findMissingChunkIndexes(transaction, driveId, sampleCount);
    if (missingChunkIndexes.length > 0) {
      throw new ApiError({
        status: 409,
        message: 'Part of this drive has not been uploaded yet. Sync it again.',
      });
    }

    await transaction
      .updateTable('drives')
      .set({ overview: JSON.stringify(overview) })
      .where('id', '=', driveId)
      .execute();
    const rows = alertEvents.map((alertEvent) => ({ ...alertEvent, driveId }));
    for (let offset = 0; offset < rows.length; offset += ALERT_EVENTS_PER_INSERT) {
      await transaction
        .insertInto('alertEvents')
        .values(rows.slice(offset, offset + ALERT_EVENTS_PER_INSERT))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
}
