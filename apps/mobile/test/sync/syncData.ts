import type { SampleChunk } from '@engine-telemetry/core/drives/sampleChunk';

export const OWNER_CREDENTIALS = { email: 'owner@example.com', password: 'correct horse battery' };
export const OTHER_CREDENTIALS = { email: 'other@example.com', password: 'correct horse battery' };

export const THREE_CHUNKS: SampleChunk[] = [600, 600, 100].map((sampleCount, chunkIndex) => ({
  sampleCount,
  columns: { rpm: Array.from({ length: sampleCount }, (_sample, index) => 1_000 * (chunkIndex + 1) + index) },
}));
