import { randomUUID } from 'node:crypto';

import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import type { DriveCompletion } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getDurationMs } from '@engine-telemetry/core/drives/sampleTiming';
import { summarizeDrive } from '@engine-telemetry/core/drives/summarizeDrive';

const DEFAULT_STARTED_AT = Date.parse('2026-06-13T14:20:00Z');

/** Everything that a phone sends for one drive. */
export interface DriveUpload extends DriveCompletion {
  drive: Drive;
  chunks: SampleChunk[];
}

export interface DriveUploadOptions extends Partial<Drive> {
  chunks: SampleChunk[];
  alertEvents?: AlertEvent[];
}

/** Derives the summary and the overview from `chunks`, as the phone does when a recording stops. */
export async function buildDriveUpload({
  chunks,
  alertEvents = [],
  startedAt = DEFAULT_STARTED_AT,
  ...overrides
}: DriveUploadOptions): Promise<DriveUpload> {
  const sampleCount = chunks.reduce((total, chunk) => total + chunk.sampleCount, 0);
  const { summary, overview } = await summarizeDrive({
    sampleCount,
    alertEvents,
    readChunks: (firstChunkIndex, chunkCount) =>
      Promise.resolve(chunks.slice(firstChunkIndex, firstChunkIndex + chunkCount)),
    yieldToEventLoop: () => Promise.resolve(),
  });
  const endedAt = startedAt + getDurationMs(sampleCount);
  const drive: Drive = {
    id: randomUUID(),
    vehicleId: null,
    name: 'Track session',
    startedAt,
    endedAt,
    state: 'complete',
    gpsEnabled: overview.route.length > 0,
    sampleCount,
    summary,
    updatedAt: endedAt,
    ...overrides,
  };
  return { drive, chunks, overview, alertEvents };
}
