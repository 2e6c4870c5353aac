/**
 * Runs reads and transactions one at a time, in call order. expo-sqlite's transactions are not exclusive,
 * so without the mutex a statement could join, or read the uncommitted rows of, an unrelated transaction.
 */
import { Mutex } from 'async-mutex';

import { createEventChannel, type Subscribe } from '../services/eventChannel';
import type { SqlDatabase } from '../services/sqlDatabase';
import { MIGRATIONS } from './migrations';

export type TableName =
  'preferences' | 'interfaces' | 'vehicles' | 'drives' | 'drive_overviews' | 'drive_samples' | 'alert_events';

/** `sync` marks a change that the sync engine made, which must not trigger another sync. */
type ChangeOrigin = 'local' | 'sync';

interface DatabaseChange {
  changedTables: TableName[];
  origin: ChangeOrigin;
}

export interface Database {
  selectRows: SqlDatabase['selectRows'];
  /** `work` must use only its `transaction` argument; a call on this `Database` from inside it deadlocks. */
  runTransaction: <Result>(
    changedTables: TableName[],
    work: (transaction: SqlDatabase) => Promise<Result>,
    origin?: ChangeOrigin,
  ) => Promise<Result>;
  /** Emits after each commit. */
  subscribeToChanges: Subscribe<DatabaseChange>;
}

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (storedVersion === MIGRATIONS.length) return;
  await database.runTransaction([], async (transaction) => {
    for (const migration of MIGRATIONS.slice(storedVersion)) await transaction.executeScript(migration);
    await transaction.executeScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

export async function openDatabase(connection: SqlDatabase): Promise<Database> {
  const mutex = new Mutex();
  const changes = createEventChannel<DatabaseChange>();

  async function commitWork<Result>(work: (transaction: SqlDatabase) => Promise<Result>): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await work(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or an I/O error SQLite may have rolled back already, and ROLLBACK then rejects.
      await Promise.allSettled([connection.executeScript('ROLLBACK')]);
      throw error;
    }
  }

  const database: Database = {
    selectRows: (sql, parameters) => mutex.runExclusive(() => connection.selectRows(sql, parameters)),
    async runTransaction(changedTables, work, origin = 'local') {
      const result = await mutex.runExclusive(() => commitWork(work));
      changes.emitEvent({ changedTables, origin });
      return result;
    },
    subscribeToChanges: changes.subscribe,
  };

  // auto_vacuum returns the pages of a deleted drive to the file system. It must precede the first table.
  await connection.executeScript('PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL');
  await migrateDatabase(database);
  return database;
}
