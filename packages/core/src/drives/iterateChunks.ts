import type { ChunkReader, SampleChunk } from './sampleChunk';
import { getChunkCount } from './sampleTiming';

/** Small enough that parsing one batch does not delay the phone's live pipeline. */
const CHUNKS_PER_READ = 4;

/** Yields every chunk of a drive in order, with only one batch in memory. A damaged or missing chunk is null. */
export async function* iterateChunks(
  readChunks: ChunkReader,
  sampleCount: number,
): AsyncGenerator<{ chunkIndex: number; chunk: SampleChunk | null }> {
  const chunkCount = getChunkCount(sampleCount);
  for (let firstIndex = 0; firstIndex < chunkCount; firstIndex += CHUNKS_PER_READ) {
    const chunks = await readChunks(firstIndex, Math.min(CHUNKS_PER_READ, chunkCount - firstIndex));
    for (const [offset, chunk] of chunks.entries()) yield { chunkIndex: firstIndex + offset, chunk };
  }
}
