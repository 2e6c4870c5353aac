/** Statements on a drive's samples and overview, for use inside any repository's transaction. */
import type { DriveOverview } from '@engine-telemetry/core/drives/driveOverview';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';

import type { SqlDatabase } from '../services/sqlDatabase';
import type { TableName } from './database';

export const DRIVE_TABLES: TableName[] = ['drives', 'drive_overviews', 'drive_samples', 'alert_events'];

export async function writeChunk(
  transaction: SqlDatabase,
  driveId: string,
  chunkIndex: number,
  chunk: SampleChunk,
): Promise<void> {
  await transaction.runStatement(
    'REPLACE INTO drive_samples (drive_id, chunk_index, chunk) VALUES (?, ?, ?)',
    [driveId, chunkIndex, JSON.stringify(chunk)],
  );
}

/** Call it after the last chunk: it also records that the samples are on this phone, and their size. */
export async function writeOverview(
  transaction: SqlDatabase,
  driveId: string,
  overview: DriveOverview,
): Promise<void> {
  const overviewJson = JSON.stringify(overview);
  await transaction.runStatement('REPLACE INTO drive_overviews (drive_id, overview) VALUES (?, ?)', [
    driveId,
    overviewJson,
  ]);
  await transaction.runStatement(
    `UPDATE drives SET has_local_samples = 1,
       stored_byte_count = ? + (SELECT total(octet_length(chunk)) FROM drive_samples WHERE drive_id = drives.id)
     WHERE id = ?`,
    [overviewJson.length, driveId],
  );
}

export async function deleteSamplesAndOverview(transaction: SqlDatabase, driveId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM drive_samples WHERE drive_id = ?', [driveId]);
  await transaction.runStatement('DELETE FROM drive_overviews WHERE drive_id = ?', [driveId]);
  await transaction.runStatement(
    'UPDATE drives SET has_local_samples = 0, stored_byte_count = 0 WHERE id = ?',
    [driveId],
  );
}

/** Deletes everything of a drive. One that has an owner may be on the server, so its id stays as a tombstone. */
export async function deleteDriveRows(transaction: SqlDatabase, driveId: string): Promise<void> {
  await deleteSamplesAndOverview(transaction, driveId);
  await transaction.runStatement('DELETE FROM alert_events WHERE drive_id = ?', [driveId]);
  await transaction.runStatement('DELETE FROM drives WHERE id = ? AND owner_id IS NULL', [driveId]);
  await transaction.runStatement(
    "UPDATE drives SET deleted = 1, name = '', summary = NULL, updated_at = updated_at + 1 WHERE id = ?",
    [driveId],
  );
}
