import type { AlertEvent } from '@engine-telemetry/core/alerts/alertEvent';
import { truncateChunk } from '@engine-telemetry/core/drives/chunkBuilder';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import {
  getChunkCount,
  getChunkSampleCount,
  SAMPLES_PER_CHUNK,
} from '@engine-telemetry/core/drives/sampleTiming';

import type { AlertEventRepository } from '../../database/alertEventRepository';
import type { DriveRepository } from '../../database/driveRepository';
import type { RecordingRepository } from '../../database/recordingRepository';
import { summarizeStoredDrive } from '../../database/summarizeStoredDrive';
import type { Services } from '../../services/services';

export interface StorageDependencies extends Pick<Services, 'clock'> {
  alertEventRepository: AlertEventRepository;
  driveRepository: DriveRepository;
  recordingRepository: RecordingRepository;
}

export async function readStoredChunk(
  { driveRepository }: StorageDependencies,
  driveId: string,
  chunkIndex: number,
): Promise<SampleChunk | null> {
  const [chunk] = await driveRepository.createChunkReader(driveId)(chunkIndex, 1);
  return chunk ?? null;
}

async function truncateSamples(
  storage: StorageDependencies,
  driveId: string,
  sampleCount: number,
): Promise<void> {
  const chunkIndex = getChunkCount(sampleCount) - 1;
  // Later chunks go first, so that an app killed between the two writes leaves no short chunk before them.
  await storage.recordingRepository.deleteChunksAfter(driveId, chunkIndex);

  const chunkSampleCount = getChunkSampleCount(chunkIndex, sampleCount);
  const chunk = await readStoredChunk(storage, driveId, chunkIndex);
  if (chunk === null || chunk.sampleCount <= chunkSampleCount) return;
  truncateChunk(chunk, chunkSampleCount);
  await storage.recordingRepository.saveChunk(driveId, chunkIndex, chunk);
}

/** Keeps the first `sampleCount` stored samples, computes their totals and ends the drive. It is idempotent. */
export async function finishDrive(
  storage: StorageDependencies,
  { id, state, sampleCount }: Pick<Drive, 'id' | 'state' | 'sampleCount'>,
  ongoingAlerts: AlertEvent[] = [],
): Promise<void> {
  await truncateSamples(storage, id, sampleCount);
  const alertEvents = [...ongoingAlerts, ...(await storage.alertEventRepository.listAlertEvents(id))];
  const { summary, overview } = await summarizeStoredDrive(storage, { id, sampleCount }, alertEvents);
  await storage.recordingRepository.saveResult({ id, state, sampleCount, summary, overview });
}

/** Ends the drives that an earlier process left in state `recording`. Call it before starting a drive. */
export async function finishInterruptedDrives(storage: StorageDependencies): Promise<void> {
  for (const { id, lastChunkIndex } of await storage.recordingRepository.listUnfinishedDrives()) {
    const chunkIndex = lastChunkIndex ?? 0;
    const lastChunk = await readStoredChunk(storage, id, chunkIndex);
    const sampleCount = chunkIndex * SAMPLES_PER_CHUNK + (lastChunk?.sampleCount ?? 0);
    await finishDrive(storage, { id, state: 'interrupted', sampleCount });
  }
}
