import { randomUUID } from 'node:crypto';

import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getDurationMs } from '@engine-telemetry/core/drives/sampleTiming';
import { summarizeDrive } from '@engine-telemetry/core/drives/summarizeDrive';

import { insertAlertEvent } from '../../src/database/alertEventRepository';
import type { Database } from '../../src/database/database';
import { writeChunk, writeOverview } from '../../src/database/driveContents';
import type { SqlValue } from '../../src/services/sqlDatabase';

export interface DriveOptions {
  name?: string;
  startedAt?: number;
  chunks?: SampleChunk[];
  alertEvents?: AlertEvent[];
  /** Further values by column name of the `drives` table. */
  row?: Record<string, SqlValue>;
}

export const OIL_ALERT_EVENT: AlertEvent = {
  id: randomUUID(),
  channel: 'oilTemp',
  value: 121,
  threshold: 120,
  at: 0,
  elapsedMs: 100,
};

const SHORT_CHUNK = {
  sampleCount: 2,
  columns: { rpm: [900, 3450], oilTemp: [98, 99], coolantTemp: [88, 88] },
};

/** Stores an ended drive with exactly the given samples, and returns its id. */
export async function storeDrive(
  database: Database,
  {
    name = 'Track session',
    startedAt = Date.parse('2027-01-08T11:05Z'),
    chunks = [SHORT_CHUNK],
    alertEvents = [],
    row,
  }: DriveOptions = {},
): Promise<string> {
  const id = randomUUID();
  const sampleCount = chunks.reduce((sum, chunk) => sum + chunk.sampleCount, 0);
  const { summary, overview } = await summarizeDrive({
    sampleCount,
    alertEvents,
    readChunks: async (firstIndex, chunkCount) => chunks.slice(firstIndex, firstIndex + chunkCount),
    yieldToEventLoop: () => Promise.resolve(),
  });
  const endedAt = startedAt + getDurationMs(sampleCount);
  await database.runTransaction(['drives'], async (transaction) => {
    await transaction.runStatement(
      `INSERT INTO drives (id, name, started_at, ended_at, updated_at, sample_count, summary, state, gps_enabled)
       VALUES (?, ?, ?, ?, ?, ?, ?, 'complete', 0)`,
      [id, name, startedAt, endedAt, endedAt, sampleCount, JSON.stringify(summary)],
    );
    for (const [chunkIndex, chunk] of chunks.entries()) await writeChunk(transaction, id, chunkIndex, chunk);
    await writeOverview(transaction, id, overview);
    for (const event of alertEvents) await insertAlertEvent(transaction, { ...event, driveId: id });
    for (const [columnName, value] of Object.entries(row ?? {})) {
      await transaction.runStatement(`UPDATE drives SET ${columnName} = ? WHERE id = ?`, [value, id]);
    }
  });
  return id;
}
