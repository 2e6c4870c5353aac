/** A channel that oscillates too fast to read at the current zoom is summarized by a moving average. */
import type { ValueRange } from '../telemetry/channels';
import type { ChartPoint, UniformSeries } from './downsampling';
import { getSpanMs, type TimeRange } from './viewport';

/** A longer window is subsampled, so that the cost does not grow with the viewport's span. */
const MAX_ENTRIES_PER_WINDOW = 64;
/** In points of the trend. */
const WINDOW_RADIUS = 3;

/** Returns the number of lane heights that the line through `points` travels per pixel of `width`. */
export function getLineDensity(points: readonly ChartPoint[], scale: ValueRange, width: number): number {
  let distance = 0;
  let previousValue: number | null = null;
  for (const point of points) {
    if (point[1] !== null && previousValue !== null) distance += Math.abs(point[1] - previousValue);
    previousValue = point[1];
  }
  return distance / (scale.max - scale.min) / width;
}

/** Uses triangular weights, and skips gaps. */
function getWindowMean(values: Float64Array, centerIndex: number, radius: number): number | null {
  const stride = Math.ceil((2 * radius) / MAX_ENTRIES_PER_WINDOW);
  let weightedSum = 0;
  let totalWeight = 0;
  for (let offset = -radius; offset <= radius; offset += stride) {
    const value = values[centerIndex + offset] ?? NaN;
    if (Number.isNaN(value)) continue;
    const weight = radius - Math.abs(offset);
    weightedSum += weight * value;
    totalWeight += weight;
  }
  return totalWeight > 0 ? weightedSum / totalWeight : null;
}

/** Returns about `pointCount` points of the moving average of `series` in `viewport`. A point in a gap is null. */
export function getTrendPoints(
  { values, intervalMs }: UniformSeries,
  viewport: TimeRange,
  pointCount: number,
): ChartPoint[] {
  const stepSize = Math.ceil(getSpanMs(viewport) / intervalMs / pointCount);
  // Points lie at multiples of `stepSize`, so that the trend keeps its shape while the viewport pans.
  const firstStep = Math.floor(viewport.startMs / intervalMs / stepSize);
  const lastStep = Math.ceil(viewport.endMs / intervalMs / stepSize);
  return Array.from({ length: lastStep - firstStep + 1 }, (_value, stepOffset) => {
    const index = Math.min((firstStep + stepOffset) * stepSize, values.length - 1);
    const isGap = Number.isNaN(values[index]);
    return [index * intervalMs, isGap ? null : getWindowMean(values, index, WINDOW_RADIUS * stepSize)];
  });
}
