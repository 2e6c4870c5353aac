import type { DriveCompletion } from '@engine-telemetry/core/api/syncEndpoints';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';

import type { SqlDatabase } from '../../services/sqlDatabase';
import { insertAlertEvent } from '../alertEventRepository';
import type { Database } from '../database';
import { writeChunk, writeOverview } from '../driveContents';

/** Stores a download. Nothing is written for a drive that was deleted in the meantime. */
export interface DownloadQueries {
  /** Returns the ids of the drives that need no download, because they have samples here or are deleted. */
  getDriveIdsWithoutDownload: () => Promise<Set<string>>;
  /** Chunks are stored in order, so this is also the index at which an interrupted download resumes. */
  countStoredChunks: (driveId: string) => Promise<number>;
  /** Resolves with false when the drive no longer needs them. */
  saveDownloadedChunks: (driveId: string, firstChunkIndex: number, chunks: SampleChunk[]) => Promise<boolean>;
  completeDownload: (driveId: string, completion: DriveCompletion) => Promise<void>;
}

async function needsDownload(transaction: SqlDatabase, driveId: string): Promise<boolean> {
  const rows = await transaction.selectRows(
    'SELECT 1 FROM drives WHERE id = ? AND deleted = 0 AND has_local_samples = 0',
    [driveId],
  );
  return rows.length > 0;
}

export function createDownloadQueries(database: Database): DownloadQueries {
  return {
    async getDriveIdsWithoutDownload() {
      const rows = await database.selectRows<{ id: string }>(
        'SELECT id FROM drives WHERE has_local_samples = 1 OR deleted = 1',
      );
      return new Set(rows.map(({ id }) => id));
    },

    async countStoredChunks(driveId) {
      const rows = await database.selectRows('SELECT 1 FROM drive_samples WHERE drive_id = ?', [driveId]);
      return rows.length;
    },

    saveDownloadedChunks: (driveId, firstChunkIndex, chunks) =>
      database.runTransaction(['drive_samples'], async (transaction) => {
        if (!(await needsDownload(transaction, driveId))) return false;
        for (const [offset, chunk] of chunks.entries()) {
          await writeChunk(transaction, driveId, firstChunkIndex + offset, chunk);
        }
        return true;
      }),

    completeDownload: (driveId, { overview, alertEvents }) =>
      database.runTransaction(['drives', 'drive_overviews', 'alert_events'], async (transaction) => {
        if (!(await needsDownload(transaction, driveId))) return;
        for (const alertEvent of alertEvents) await insertAlertEvent(transaction, { ...alertEvent, driveId });
        await writeOverview(transaction, driveId, overview);
      }),
  };
}
