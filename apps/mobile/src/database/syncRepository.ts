import type { Unsubscribe } from '../services/eventChannel';
import type { Database, TableName } from './database';
import { createDownloadQueries, type DownloadQueries } from './sync/downloadQueries';
import { createMergeQueries, type MergeQueries } from './sync/mergeQueries';
import { createOwnershipQueries, type OwnershipQueries } from './sync/ownershipQueries';
import { createUploadQueries, type UploadQueries } from './sync/uploadQueries';

export interface SyncRepository extends UploadQueries, MergeQueries, DownloadQueries, OwnershipQueries {
  /** Calls `listener` after each commit to vehicles or drives, except those that sync itself made. */
  subscribeToLocalEdits: (listener: () => void) => Unsubscribe;
}

export function createSyncRepository(database: Database): SyncRepository {
  // A commit is announced with the array that its transaction was given, so the array identifies the commit.
  const syncCommits = new WeakSet<TableName[]>();
  const syncDatabase: Database = {
    ...database,
    runTransaction(changedTables, work) {
      syncCommits.add(changedTables);
      return database.runTransaction(changedTables, work);
    },
  };

  return {
    ...createUploadQueries(syncDatabase),
    ...createMergeQueries(syncDatabase),
    ...createDownloadQueries(syncDatabase),
    ...createOwnershipQueries(database),
    subscribeToLocalEdits: (listener) =>
      database.subscribeToChanges((changedTables) => {
        const hasSyncedTable = changedTables.includes('vehicles') || changedTables.includes('drives');
        if (hasSyncedTable && !syncCommits.has(changedTables)) listener();
      }),
  };
}
