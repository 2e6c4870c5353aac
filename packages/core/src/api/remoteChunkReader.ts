import type { ChunkReader, SampleChunk } from '../drives/sampleChunk';
import { MAX_CHUNKS_PER_REQUEST, type ChunkRange } from './driveEndpoints';

/** Returns a `ChunkReader` that splits a range of any length into requests that the server accepts. */
export function createRemoteChunkReader(
  fetchChunks: (range: ChunkRange) => Promise<{ chunks: SampleChunk[] }>,
): ChunkReader {
  return async (firstChunkIndex, chunkCount) => {
    const chunks: SampleChunk[] = [];
    for (let offset = 0; offset < chunkCount; offset += MAX_CHUNKS_PER_REQUEST) {
      const response = await fetchChunks({
        firstChunkIndex: firstChunkIndex + offset,
        chunkCount: Math.min(MAX_CHUNKS_PER_REQUEST, chunkCount - offset),
      });
      chunks.push(...response.chunks);
    }
    return Array.from({ length: chunkCount }, (_entry, index) => chunks[index] ?? null);
  };
}
