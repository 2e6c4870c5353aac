import { ApiError } from '@engine-telemetry/core/api/apiErrors';
import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';
import { getChunkCount, getChunkSampleCount } from '@engine-telemetry/core/drives/sampleTiming';

import type { Database } from '../database/database';
import { getOwnedDrive } from '../drives/driveAccess';
import { encodeChunk } from '../drives/storedChunk';
import { formatRefusal } from '../http/httpErrors';

interface ChunkUpload {
  driveId: string;
  chunkIndex: number;
  chunk: SampleChunk;
  /** The request body that `chunk` was parsed from. Storing it saves serializing and compressing again. */
  gzippedBody?: Buffer | null;
}

/** Samples are immutable: a chunk that is already stored is kept. */
export async function putChunk(
  database: Database,
  ownerId: string,
  { driveId, chunkIndex, chunk, gzippedBody }: ChunkUpload,
): Promise<void> {
  const drive = await getOwnedDrive(database, ownerId, driveId);
  const chunkCount = getChunkCount(drive.sampleCount);
  if (chunkIndex >= chunkCount) {
    const message = formatRefusal('chunkIndex', `expected <${chunkCount}`);
    throw new ApiError({ status: 422, message, field: 'chunkIndex' });
  }
  const sampleCount = getChunkSampleCount(chunkIndex, drive.sampleCount);
  if (chunk.sampleCount !== sampleCount) {
    const message = formatRefusal('sampleCount', `expected ${sampleCount}`);
    throw new ApiError({ status: 422, message, field: 'sampleCount' });
  }

  await database
    .insertInto('driveSamples')
    .values({ driveId, chunkIndex, sampleCount, gzippedChunk: gzippedBody ?? (await encodeChunk(chunk)) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the indexes at which no chunk with the expected number of samples is stored. */
export async function findMissingChunkIndexes(
  database: Database,
  driveId: string,
  sampleCount: number,
): Promise<number[]> {
  const rows = await database
    .selectFrom('driveSamples')
    .select(['chunkIndex', 'sampleCount'])
    .where('driveId', '=', driveId)
    .execute();
  const storedSampleCounts = new Map(rows.map((row) => [row.chunkIndex, row.sampleCount]));
  return Array.from({ length: getChunkCount(sampleCount) }, (_entry, chunkIndex) => chunkIndex).filter(
    (chunkIndex) => storedSampleCounts.get(chunkIndex) !== getChunkSampleCount(chunkIndex, sampleCount),
  );
}
