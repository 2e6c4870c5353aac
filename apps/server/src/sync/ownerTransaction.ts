import type { Database } from '../database/database';
import { createUnauthenticatedError } from '../http/httpErrors';

/**
 * Runs one owner's metadata writes one at a time, by locking the owner's row. Without it, an upsert from one
 * phone could recreate a row whose tombstone another phone has not yet committed.
 */
export function runOwnerTransaction<TResult>(
  database: Database,
  ownerId: string,
  callback: (transaction: Database) => Promise<TResult>,
): Promise<TResult> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', ownerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createUnauthenticatedError);
    return callback(transaction);
  });
}
