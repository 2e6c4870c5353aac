import { COLUMN_KEYS, type ColumnKey, type SampleChunk } from './sampleChunk';
import { SAMPLES_PER_CHUNK } from './sampleTiming';

/** The samples of a whole drive in memory. NaN stands for null, and for a chunk that has not been added. */
export interface DriveSamples {
  sampleCount: number;
  columns: Partial<Record<ColumnKey, Float64Array>>;
}

export function createDriveSamples(sampleCount: number): DriveSamples {
  return { sampleCount, columns: {} };
}

/** Copies `chunk` into `samples`. Chunks may be added in any order. */
export function addChunk(samples: DriveSamples, chunkIndex: number, chunk: SampleChunk): void {
  const firstSampleIndex = chunkIndex * SAMPLES_PER_CHUNK;
  for (const columnKey of COLUMN_KEYS) {
    const chunkColumn = chunk.columns[columnKey];
    if (chunkColumn === undefined) continue;
    const column = (samples.columns[columnKey] ??= new Float64Array(samples.sampleCount).fill(NaN));
    for (let index = 0; index < chunk.sampleCount; index += 1) {
      column[firstSampleIndex + index] = chunkColumn[index] ?? NaN;
    }
  }
}

export function getSampleValue(
  samples: DriveSamples,
  columnKey: ColumnKey,
  sampleIndex: number,
): number | null {
  const value = samples.columns[columnKey]?.[sampleIndex] ?? NaN;
  return Number.isNaN(value) ? null : value;
}
