/** A drive's channels reduced to a fixed number of buckets. The first chart is drawn from this alone. */
import * as v from 'valibot';

import type { DriveSamples } from '../drives/driveSamples';
import { sampleColumnSchema } from '../drives/sampleChunk';
import { CHANNEL_KEYS, type ChannelKey } from '../telemetry/channels';
import { NO_INDEX, scanBucket } from './bucketScan';

const MAX_OVERVIEW_BUCKET_COUNT = 480;

const bucketIndexSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.ltValue(MAX_OVERVIEW_BUCKET_COUNT),
);

const channelOverviewSchema = v.object({
  /** Two entries per bucket: its minimum and maximum in order of occurrence, or two nulls without data. */
  extremes: v.pipe(sampleColumnSchema, v.maxLength(2 * MAX_OVERVIEW_BUCKET_COUNT)),
  /** The buckets that have both values and missing samples. */
  gapBucketIndexes: v.pipe(v.array(bucketIndexSchema), v.maxLength(MAX_OVERVIEW_BUCKET_COUNT)),
});

/** A channel without data is omitted. */
export const minMaxOverviewSchema = v.record(v.picklist(CHANNEL_KEYS), channelOverviewSchema);

export type ChannelOverview = v.InferOutput<typeof channelOverviewSchema>;
export type MinMaxOverview = v.InferOutput<typeof minMaxOverviewSchema>;

/** Returns the number of samples per bucket. The last bucket may have fewer. */
export function getOverviewBucketSize(sampleCount: number): number {
  return Math.max(1, Math.ceil(sampleCount / MAX_OVERVIEW_BUCKET_COUNT));
}

/** Returns one channel's entry of a `MinMaxOverview`, or null when the channel has no data. */
export function buildChannelOverview(samples: DriveSamples, channelKey: ChannelKey): ChannelOverview | null {
  const column = samples.columns[channelKey];
  if (column === undefined) return null;
  const bucketSize = getOverviewBucketSize(samples.sampleCount);
  const overview: ChannelOverview = { extremes: [], gapBucketIndexes: [] };
  for (let startIndex = 0; startIndex < samples.sampleCount; startIndex += bucketSize) {
    const endIndex = Math.min(startIndex + bucketSize, samples.sampleCount);
    const { minIndex, maxIndex, firstGapIndex } = scanBucket(column, startIndex, endIndex);
    overview.extremes.push(
      column[Math.min(minIndex, maxIndex)] ?? null,
      column[Math.max(minIndex, maxIndex)] ?? null,
    );
    if (minIndex !== NO_INDEX && firstGapIndex !== NO_INDEX) {
      overview.gapBucketIndexes.push(startIndex / bucketSize);
    }
  }
  return overview.extremes.some((value) => value !== null) ? overview : null;
}
