/** A tombstone holds the id of a deleted row. No upsert can reuse that id, however new its `updatedAt`. */
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import { createNotFoundError } from '../http/httpErrors';
import { runOwnerTransaction } from './ownerTransaction';

type Tombstone = Tables['tombstones'];

export async function hasTombstone(
  database: Database,
  { ownerId, tableName, id }: Tombstone,
): Promise<boolean> {
  const tombstone = await database
    .selectFrom('tombstones')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('tableName', '=', tableName)
    .where('id', '=', id)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/**
 * Foreign keys remove a drive's samples, alert events and links, remove a vehicle's grants, and unassign its drives.
 * An unknown id gets a tombstone too, because its first upsert may still be in transit.
 */
export function deleteSyncedRow(database: Database, tombstone: Tombstone): Promise<void> {
  const { ownerId, tableName, id } = tombstone;
  return runOwnerTransaction(database, ownerId, async (transaction) => {
    const row = await transaction
      .selectFrom(tableName)
      .select('ownerId')
      .where('id', '=', id)
      .executeTakeFirst();
    if (row !== undefined && row.ownerId !== ownerId) throw createNotFoundError();

    await transaction.deleteFrom(tableName).where('id', '=', id).where('ownerId', '=', ownerId).execute();
    await transaction
      .insertInto('tombstones')
      .values(tombstone)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}
