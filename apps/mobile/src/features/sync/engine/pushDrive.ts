/** Uploads one drive in three idempotent steps: upsert its row, put each missing chunk, complete. */
import { type DriveCompletion, MAX_ALERT_EVENT_COUNT } from '@engine-telemetry/core/api/syncEndpoints';
import type { Drive } from '@engine-telemetry/core/drives/drive';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getChunkCount, getChunkSampleCount } from '@engine-telemetry/core/drives/sampleTiming';

import { summarizeStoredDrive } from '../../../database/summarizeStoredDrive';
import type { SyncContext } from './syncContext';
import { isRefusal } from './syncErrors';

type ProgressListener = (fraction: number) => void;

/** The server needs samples that this phone does not have. `message` is user-facing. */
class MissingSamplesError extends Error {
  override name = 'MissingSamplesError';
  override message = 'The online copy of this drive is incomplete. Sync the phone that recorded it.';
}

/** Call it after reading: samples on the server are immutable, so absent ones must never be sent as a gap. */
async function assertSamplesExist({ driveRepository }: SyncContext, driveId: string): Promise<void> {
  const drive = await driveRepository.findDrive(driveId);
  if (drive === null || !drive.hasLocalSamples) throw new MissingSamplesError();
}

/** A damaged chunk becomes a gap, so that the rest of the drive still gets an online copy. */
async function readChunk(context: SyncContext, drive: Drive, chunkIndex: number): Promise<SampleChunk> {
  const [chunk] = await context.driveRepository.createChunkReader(drive.id)(chunkIndex, 1);
  const sampleCount = getChunkSampleCount(chunkIndex, drive.sampleCount);
  if (chunk?.sampleCount === sampleCount) return chunk;
  await assertSamplesExist(context, drive.id);
  return { sampleCount, columns: {} };
}

/** A damaged overview is computed again from the samples. */
async function readCompletion(context: SyncContext, { id, sampleCount }: Drive): Promise<DriveCompletion> {
  const { alertEventRepository, driveRepository } = context;
  // A sensor with a loose wire can fire every second, and the server would then refuse the whole drive.
  const alertEvents = (await alertEventRepository.listAlertEvents(id)).slice(0, MAX_ALERT_EVENT_COUNT);
  const storedOverview = await driveRepository.readOverview(id);
  if (storedOverview !== null) return { overview: storedOverview, alertEvents };

  const { overview } = await summarizeStoredDrive(context, { id, sampleCount }, alertEvents);
  await assertSamplesExist(context, id);
  return { overview, alertEvents };
}

async function uploadDrive(context: SyncContext, drive: Drive, onProgress: ProgressListener): Promise<void> {
  const { ownerId, sendRequest, syncApi, syncRepository } = context;
  const result = await sendRequest((sessionToken) => syncApi.upsertDrive(sessionToken, drive));
  if (result.status === 'deleted') return syncRepository.purgeDrive(drive.id);

  if (!result.isUploadComplete) {
    await syncRepository.setDriveSyncState(drive.id, 'uploading');
    for (const chunkIndex of result.missingChunkIndexes) {
      const chunk = await readChunk(context, drive, chunkIndex);
      await sendRequest((sessionToken) => syncApi.putChunk(sessionToken, drive.id, chunkIndex, chunk));
      onProgress((chunkIndex + 1) / getChunkCount(drive.sampleCount));
    }
    const completion = await readCompletion(context, drive);
    await sendRequest((sessionToken) => syncApi.completeDrive(sessionToken, drive.id, completion));
  }
  await syncRepository.mergeDrives(ownerId, [result.drive]);
}

/** A refusal marks the drive as failed and resolves. Any other error leaves it pending and rejects. */
export async function pushDrive(
  context: SyncContext,
  drive: Drive,
  onProgress: ProgressListener,
): Promise<void> {
  const { syncRepository } = context;
  try {
    await uploadDrive(context, drive, onProgress);
  } catch (error) {
    if (isRefusal(error) || error instanceof MissingSamplesError) {
      return syncRepository.markDriveFailed(drive.id, drive.updatedAt, error.message);
    }
    await syncRepository.setDriveSyncState(drive.id, 'pending');
    throw error;
  }
}
