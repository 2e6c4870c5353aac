import { addChunk, createDriveSamples, type DriveSamples } from '../src/drives/driveSamples';
import type { ChunkReader, SampleChunk, SampleColumn } from '../src/drives/sampleChunk';
import { getChunkCount, getChunkSampleCount, SAMPLES_PER_CHUNK } from '../src/drives/sampleTiming';

/** The columns of a whole drive. */
export type Columns = SampleChunk['columns'];

export function repeatValue(value: number | null, sampleCount: number): SampleColumn {
  return new Array(sampleCount).fill(value);
}

export function createColumn(sampleCount: number, getValue: (index: number) => number | null): SampleColumn {
  return Array.from({ length: sampleCount }, (_element, index) => getValue(index));
}

/** Returns `sampleCount` evenly spaced integers from `first` to `last`. */
export function createRamp(first: number, last: number, sampleCount: number): SampleColumn {
  return createColumn(sampleCount, (index) =>
    Math.round(first + ((last - first) * index) / (sampleCount - 1)),
  );
}

export function countSamples(columns: Columns): number {
  return Math.max(0, ...Object.values(columns).map((column) => column.length));
}

export function toDriveSamples(columns: Columns): DriveSamples {
  const samples = createDriveSamples(countSamples(columns));
  addChunk(samples, 0, { sampleCount: samples.sampleCount, columns });
  return samples;
}

export function toChunks(columns: Columns): SampleChunk[] {
  const sampleCount = countSamples(columns);
  return Array.from({ length: getChunkCount(sampleCount) }, (_element, chunkIndex) => ({
    sampleCount: getChunkSampleCount(chunkIndex, sampleCount),
    columns: Object.fromEntries(
      Object.entries(columns).map(([key, column]) => [
        key,
        column.slice(chunkIndex * SAMPLES_PER_CHUNK, (chunkIndex + 1) * SAMPLES_PER_CHUNK),
      ]),
    ),
  }));
}

export function toChunkReader(columns: Columns, damagedChunkIndexes: number[] = []): ChunkReader {
  const chunks = toChunks(columns).map((chunk, index) =>
    damagedChunkIndexes.includes(index) ? null : chunk,
  );
  return async (firstChunkIndex, chunkCount) => chunks.slice(firstChunkIndex, firstChunkIndex + chunkCount);
}

export async function yieldImmediately(): Promise<void> {
  await Promise.resolve();
}
