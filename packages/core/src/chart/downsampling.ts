/** Reduces a channel to a few points per bucket. No bucket loses its minimum, its maximum or its gap. */
import { NO_INDEX, scanBucket } from './bucketScan';
import type { ChannelOverview } from './minMaxOverview';
import { getFullViewport, getSpanMs, type TimeRange } from './viewport';

/** Entry `i` of `values` has the time `i * intervalMs`. NaN is a gap. */
export interface UniformSeries {
  values: Float64Array;
  intervalMs: number;
}

/** A null value breaks the line. */
export type ChartPoint = [elapsedMs: number, value: number | null];

const ENTRIES_PER_OVERVIEW_BUCKET = 3;

/** Expands each bucket of `overview` to its two extremes with, between them, its gap or their midpoint. */
export function expandOverview(overview: ChannelOverview, sampleCount: number): UniformSeries {
  const bucketCount = Math.floor(overview.extremes.length / 2);
  const gapBucketIndexes = new Set(overview.gapBucketIndexes);
  const values = new Float64Array(bucketCount * ENTRIES_PER_OVERVIEW_BUCKET);
  for (let bucketIndex = 0; bucketIndex < bucketCount; bucketIndex += 1) {
    const firstExtreme = overview.extremes[2 * bucketIndex] ?? NaN;
    const secondExtreme = overview.extremes[2 * bucketIndex + 1] ?? NaN;
    const entryIndex = bucketIndex * ENTRIES_PER_OVERVIEW_BUCKET;
    values[entryIndex] = firstExtreme;
    values[entryIndex + 1] = gapBucketIndexes.has(bucketIndex) ? NaN : (firstExtreme + secondExtreme) / 2;
    values[entryIndex + 2] = secondExtreme;
  }
  return { values, intervalMs: getFullViewport(sampleCount).endMs / Math.max(values.length - 1, 1) };
}

/** Returns, in ascending order, the indexes of a bucket's extremes and of both sides of its gap's edges. */
function getSignificantIndexes(values: Float64Array, startIndex: number, endIndex: number): number[] {
  const { minIndex, maxIndex, firstGapIndex, lastGapIndex } = scanBucket(values, startIndex, endIndex);
  if (firstGapIndex === NO_INDEX) return minIndex < maxIndex ? [minIndex, maxIndex] : [maxIndex, minIndex];
  return [minIndex, maxIndex, firstGapIndex - 1, firstGapIndex, lastGapIndex, lastGapIndex + 1].sort(
    (left, right) => left - right,
  );
}

/** Returns the points that draw `series` from one edge of `viewport` to the other in about `bucketCount` buckets. */
export function downsampleSeries(
  { values, intervalMs }: UniformSeries,
  viewport: TimeRange,
  bucketCount: number,
): ChartPoint[] {
  const firstIndex = Math.floor(viewport.startMs / intervalMs);
  const lastIndex = Math.min(Math.ceil(viewport.endMs / intervalMs), values.length - 1);
  const bucketSize = Math.ceil(getSpanMs(viewport) / intervalMs / bucketCount);
  const points: ChartPoint[] = [];
  let previousIndex = firstIndex - 1;

  function addPoint(index: number): void {
    if (index <= previousIndex || index > lastIndex) return;
    const value = values[index] ?? NaN;
    points.push([index * intervalMs, Number.isNaN(value) ? null : value]);
    previousIndex = index;
  }

  addPoint(firstIndex);
  // Buckets start at multiples of `bucketSize`, so that a line keeps its shape while the viewport pans.
  const alignedFirstIndex = firstIndex - (firstIndex % bucketSize);
  for (let startIndex = alignedFirstIndex; startIndex <= lastIndex; startIndex += bucketSize) {
    const endIndex = Math.min(startIndex + bucketSize, lastIndex + 1);
    getSignificantIndexes(values, Math.max(startIndex, firstIndex), endIndex).forEach(addPoint);
  }
  addPoint(lastIndex);
  return points;
}
