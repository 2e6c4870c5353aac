import { createDriveSamples, getSampleValue, type DriveSamples } from '../drives/driveSamples';
import {
  getChunkCount,
  getChunkSampleCount,
  getDurationMs,
  SAMPLE_INTERVAL_MS,
  SAMPLES_PER_CHUNK,
} from '../drives/sampleTiming';
import { formatDuration } from '../format/durations';
import { CHANNEL_KEYS, type ChannelValues } from '../telemetry/channels';
import type { TimeRange } from './viewport';

export type ChunkStatus = 'pending' | 'loaded' | 'damaged';

/** A snapshot of a sample loader. `samples` is the same object in every snapshot and fills as chunks load. */
export interface SampleLoadState {
  samples: DriveSamples;
  chunkStatuses: readonly ChunkStatus[];
  /** The read error that stopped the loader. */
  error: Error | null;
}

export function createSampleLoadState(sampleCount: number): SampleLoadState {
  return {
    samples: createDriveSamples(sampleCount),
    chunkStatuses: new Array<ChunkStatus>(getChunkCount(sampleCount)).fill('pending'),
    error: null,
  };
}

function getChunkIndex(sampleIndex: number): number {
  return Math.floor(sampleIndex / SAMPLES_PER_CHUNK);
}

/** Returns the first pending chunk among those needed to draw `range`, or null when there is none. */
export function findPendingChunkIndex({ chunkStatuses }: SampleLoadState, range: TimeRange): number | null {
  const firstChunkIndex = getChunkIndex(Math.floor(range.startMs / SAMPLE_INTERVAL_MS));
  const lastChunkIndex = getChunkIndex(Math.ceil(range.endMs / SAMPLE_INTERVAL_MS));
  const chunkIndex = chunkStatuses.indexOf('pending', firstChunkIndex);
  return chunkIndex !== -1 && chunkIndex <= lastChunkIndex ? chunkIndex : null;
}

export function isRangeLoaded(state: SampleLoadState, range: TimeRange): boolean {
  return findPendingChunkIndex(state, range) === null;
}

/** Returns the part of the chunks that has been read, from 0 to 1. */
export function getLoadProgress({ chunkStatuses }: SampleLoadState): number {
  const pendingCount = chunkStatuses.filter((status) => status === 'pending').length;
  return pendingCount === 0 ? 1 : 1 - pendingCount / chunkStatuses.length;
}

/** Returns the raw values of sample `sampleIndex`, or null while its chunk is pending. */
export function getCursorValues(
  { samples, chunkStatuses }: SampleLoadState,
  sampleIndex: number,
): ChannelValues | null {
  if (chunkStatuses[getChunkIndex(sampleIndex)] === 'pending') return null;
  const entries = CHANNEL_KEYS.map((key) => [key, getSampleValue(samples, key, sampleIndex)]);
  return Object.fromEntries(entries) as ChannelValues;
}

/** Returns the user-facing message about damaged chunks, or null when none has been found. */
export function describeDamagedChunks({ samples, chunkStatuses }: SampleLoadState): string | null {
  const damagedIndexes = chunkStatuses.flatMap((status, index) => (status === 'damaged' ? [index] : []));
  const [firstIndex] = damagedIndexes;
  if (firstIndex === undefined) return null;
  const startMs = getDurationMs(firstIndex * SAMPLES_PER_CHUNK);
  const endMs = startMs + getDurationMs(getChunkSampleCount(firstIndex, samples.sampleCount));
  const problem =
    damagedIndexes.length === 1
      ? `The data from ${formatDuration(startMs)} to ${formatDuration(endMs)} can't be read and shows as a gap.`
      : `${damagedIndexes.length} parts, the first at ${formatDuration(startMs)}, can't be read and show as gaps.`;
  return `${problem} The rest of the drive is intact.`;
}
