import type { Unsubscribe } from '../services/eventChannel';
import type { Database } from './database';
import { createDownloadQueries, type DownloadQueries } from './sync/downloadQueries';
import { createMergeQueries, type MergeQueries } from './sync/mergeQueries';
import { createOwnershipQueries, type OwnershipQueries } from './sync/ownershipQueries';
import { createUploadQueries, type UploadQueries } from './sync/uploadQueries';

export interface SyncRepository extends UploadQueries, MergeQueries, DownloadQueries, OwnershipQueries {
  /** Calls `listener` after each commit to vehicles or drives, except those that sync itself made. */
  subscribeToLocalEdits: (listener: () => void) => Unsubscribe;
}

export function createSyncRepository(database: Database): SyncRepository {
  const syncDatabase: Database = {
    ...database,
    runTransaction: (changedTables, work) => database.runTransaction(changedTables, work, 'sync'),
  };

  return {
    ...createUploadQueries(syncDatabase),
    ...createMergeQueries(syncDatabase),
    ...createDownloadQueries(syncDatabase),
    ...createOwnershipQueries(database),
    subscribeToLocalEdits: (listener) =>
      database.subscribeToChanges(({ changedTables, origin }) => {
        const hasSyncedTable = changedTables.includes('vehicles') || changedTables.includes('drives');
        if (hasSyncedTable && origin === 'local') listener();
      }),
  };
}
