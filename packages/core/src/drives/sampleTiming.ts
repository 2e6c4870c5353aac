/** Sample `i` of a drive has the time `t = i * SAMPLE_INTERVAL_MS` and lies in chunk `floor(i / SAMPLES_PER_CHUNK)`. */
import * as v from 'valibot';

export const SAMPLE_INTERVAL_MS = 100;
export const SAMPLES_PER_CHUNK = 600;
export const MAX_DRIVE_DURATION_MS = 4 * 60 * 60 * 1_000;
export const MAX_SAMPLE_COUNT = MAX_DRIVE_DURATION_MS / SAMPLE_INTERVAL_MS;
export const MAX_CHUNK_COUNT = MAX_SAMPLE_COUNT / SAMPLES_PER_CHUNK;

/** Milliseconds since the start of a drive. */
export const elapsedMsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_DRIVE_DURATION_MS),
);

export const sampleCountSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SAMPLE_COUNT));

export function getChunkCount(sampleCount: number): number {
  return Math.ceil(sampleCount / SAMPLES_PER_CHUNK);
}

/** Returns the number of samples in chunk `chunkIndex` of a drive with `sampleCount` samples. */
export function getChunkSampleCount(chunkIndex: number, sampleCount: number): number {
  return Math.min(SAMPLES_PER_CHUNK, sampleCount - chunkIndex * SAMPLES_PER_CHUNK);
}

export function getDurationMs(sampleCount: number): number {
  return sampleCount * SAMPLE_INTERVAL_MS;
}
