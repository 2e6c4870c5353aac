/** What a drive's chart shows for one viewport, as plain data for the echarts option and for each app's labels. */
import type { AlertEvent } from '../alerts/alertEvent';
import type { DriveSamples } from '../drives/driveSamples';
import { SAMPLE_INTERVAL_MS } from '../drives/sampleTiming';
import { clampValue } from '../format/numbers';
import type { ChannelKey } from '../telemetry/channels';
import type { UnitPreferences } from '../telemetry/units';
import { downsampleSeries, expandOverview, type ChartPoint, type UniformSeries } from './downsampling';
import { buildLaneFrame, LANE_HEADER_HEIGHT, type LaneFrame } from './laneFrame';
import { getOverviewBucketSize, type MinMaxOverview } from './minMaxOverview';
import { isRangeLoaded, type SampleLoadState } from './sampleLoadState';
import { getLineDensity, getTrendPoints } from './trend';
import { containsTime, getSpanMs, type TimeRange } from './viewport';

const PIXELS_PER_BUCKET = 2;
/** Bounds the cost of a zoom step on a wide screen. */
const MAX_BUCKET_COUNT = 360;
const MAX_TREND_POINT_COUNT = 160;
/** A denser line merges into a block. */
const MAX_READABLE_DENSITY = 0.17;

export interface LaneChartInput {
  sampleCount: number;
  overview: MinMaxOverview;
  /** The result of `getSamplesToDraw`. With null, the lanes are drawn from `overview`. */
  samples: DriveSamples | null;
  alertEvents: readonly AlertEvent[];
  laneKeys: readonly ChannelKey[];
  viewport: TimeRange;
  width: number;
  /** The height of all lanes together. */
  height: number;
  headerHeight?: number;
  units: UnitPreferences;
}

export interface Lane extends LaneFrame {
  points: ChartPoint[];
  /** See `getLineDensity`. */
  density: number;
  /** The moving average of a lane whose `points` are too dense to read as a line, and otherwise null. */
  trendPoints: ChartPoint[] | null;
  /** Each runs from the last point before a break in the line to the first point after it. */
  gaps: TimeRange[];
  /** The thresholds of the channel's alerts in this drive that lie within `scale`. */
  thresholds: number[];
  /** The channel's alerts that fired within the viewport. */
  alertEvents: AlertEvent[];
}

export interface LaneChart {
  viewport: TimeRange;
  width: number;
  height: number;
  lanes: Lane[];
}

function getBucketCount(width: number): number {
  return clampValue(Math.round(width / PIXELS_PER_BUCKET), 1, MAX_BUCKET_COUNT);
}

/** Returns the samples when those of `viewport` are loaded and would add detail to the overview at `width`. */
export function getSamplesToDraw(
  loadState: SampleLoadState,
  viewport: TimeRange,
  width: number,
): DriveSamples | null {
  const overviewBucketMs = getOverviewBucketSize(loadState.samples.sampleCount) * SAMPLE_INTERVAL_MS;
  const hasEnoughBuckets = getSpanMs(viewport) / overviewBucketMs >= getBucketCount(width);
  // The overview lacks the gap of a chunk that was damaged after the drive had ended.
  const isOverviewSufficient = hasEnoughBuckets && !loadState.chunkStatuses.includes('damaged');
  return !isOverviewSufficient && isRangeLoaded(loadState, viewport) ? loadState.samples : null;
}

function getSeries(
  { samples, overview, sampleCount }: LaneChartInput,
  channelKey: ChannelKey,
): UniformSeries | null {
  if (samples === null) {
    const channelOverview = overview[channelKey];
    return channelOverview === undefined ? null : expandOverview(channelOverview, sampleCount);
  }
  const values = samples.columns[channelKey];
  return values === undefined ? null : { values, intervalMs: SAMPLE_INTERVAL_MS };
}

function findGaps(points: readonly ChartPoint[], viewport: TimeRange): TimeRange[] {
  const gaps: TimeRange[] = [];
  let lastValueMs = viewport.startMs;
  let isInGap = points.length === 0;
  for (const point of points) {
    const hasValue = point[1] !== null;
    if (hasValue && isInGap) gaps.push({ startMs: lastValueMs, endMs: point[0] });
    if (hasValue) lastValueMs = point[0];
    isInGap = !hasValue;
  }
  if (isInGap) gaps.push({ startMs: lastValueMs, endMs: viewport.endMs });
  return gaps;
}

export function buildLaneChart(input: LaneChartInput): LaneChart {
  const { laneKeys, viewport, width, height, headerHeight = LANE_HEADER_HEIGHT, units } = input;
  const laneHeight = height / laneKeys.length;

  const lanes = laneKeys.map((channelKey, laneIndex): Lane => {
    const series = getSeries(input, channelKey);
    const points = series === null ? [] : downsampleSeries(series, viewport, getBucketCount(width));
    const top = laneIndex * laneHeight;
    const frame = buildLaneFrame({ channelKey, points, top, height: laneHeight, headerHeight, units });
    const density = getLineDensity(points, frame.scale, width);
    const isDense = series !== null && density > MAX_READABLE_DENSITY;
    const channelEvents = input.alertEvents.filter(({ channel }) => channel === channelKey);
    const thresholds = new Set(channelEvents.map(({ threshold }) => threshold));
    return {
      ...frame,
      label: isDense ? `${frame.label} trend` : frame.label,
      points,
      density,
      trendPoints: isDense
        ? getTrendPoints(series, viewport, Math.min(getBucketCount(width), MAX_TREND_POINT_COUNT))
        : null,
      gaps: findGaps(points, viewport),
      thresholds: [...thresholds].filter((value) => value >= frame.scale.min && value <= frame.scale.max),
      alertEvents: channelEvents.filter(({ elapsedMs }) => containsTime(viewport, elapsedMs)),
    };
  });

  return { viewport, width, height, lanes };
}
