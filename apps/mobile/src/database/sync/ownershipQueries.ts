import type { Database } from '../database';
import { purgeDriveRows } from './mergeStatements';

export interface UnownedCounts {
  driveCount: number;
  vehicleCount: number;
}

/** Moves rows into and out of an account. */
export interface OwnershipQueries {
  countUnownedRows: () => Promise<UnownedCounts>;
  adoptUnownedRows: (ownerId: string) => Promise<void>;
  /** Turns the rows of a deleted account into unowned ones, and drops the drives whose samples were only online. */
  releaseOwnedRows: (ownerId: string) => Promise<void>;
}

export function createOwnershipQueries(database: Database): OwnershipQueries {
  return {
    async countUnownedRows() {
      const [counts] = await database.selectRows<UnownedCounts>(
        `SELECT (SELECT count(*) FROM drives WHERE owner_id IS NULL AND deleted = 0) AS driveCount,
           (SELECT count(*) FROM vehicles WHERE owner_id IS NULL AND deleted = 0) AS vehicleCount`,
      );
      return counts ?? { driveCount: 0, vehicleCount: 0 };
    },

    adoptUnownedRows: (ownerId) =>
      database.runTransaction(['vehicles', 'drives'], async (transaction) => {
        // These drives were sent without their vehicle, so the server needs a newer row.
        await transaction.runStatement(
          `UPDATE drives SET updated_at = updated_at + 1, sync_state = iif(sync_state = 'synced', 'pending', sync_state)
           WHERE owner_id = ? AND vehicle_id IN (SELECT id FROM vehicles WHERE owner_id IS NULL)`,
          [ownerId],
        );
        for (const tableName of ['vehicles', 'drives']) {
          await transaction.runStatement(
            `UPDATE ${tableName} SET owner_id = ? WHERE owner_id IS NULL AND deleted = 0`,
            [ownerId],
          );
        }
      }),

    releaseOwnedRows: (ownerId) =>
      database.runTransaction(
        ['vehicles', 'drives', 'drive_samples', 'alert_events'],
        async (transaction) => {
          const drivesWithoutSamples = await transaction.selectRows<{ id: string }>(
            'SELECT id FROM drives WHERE owner_id = ? AND has_local_samples = 0',
            [ownerId],
          );
          for (const { id } of drivesWithoutSamples) await purgeDriveRows(transaction, id);
          await transaction.runStatement(
            `UPDATE drives SET owner_id = NULL, synced_updated_at = NULL, sync_state = 'local', sync_error = NULL
           WHERE owner_id = ?`,
            [ownerId],
          );
          await transaction.runStatement('DELETE FROM vehicles WHERE owner_id = ? AND deleted = 1', [
            ownerId,
          ]);
          await transaction.runStatement(
            'UPDATE vehicles SET owner_id = NULL, synced_updated_at = NULL WHERE owner_id = ?',
            [ownerId],
          );
        },
      ),
  };
}
