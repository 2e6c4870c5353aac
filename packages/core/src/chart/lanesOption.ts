import type { GraphicComponentOption } from 'echarts/components';

import { METRIC_UNITS } from '../telemetry/units';
import type { Theme } from '../theme/tokens';
import { getDefaultLaneKeys } from './chartChannels';
import type { ChartPoint } from './downsampling';
import { buildLaneChart, type Lane, type LaneChart, type LaneChartInput } from './laneChart';
import { getLaneY } from './laneFrame';
import { getLineEnvelope } from './lineEnvelope';
import type { PixelPoint } from './lineShape';
import {
  ABOVE_LINES_Z,
  createArea,
  createBaseline,
  createLine,
  createPlotOption,
  createRule,
  type PlotElement,
  type PlotOption,
} from './plotOption';
import { getFractionAtTime, getFullViewport } from './viewport';

const LINE_WIDTH = 1.4;
/** A denser line has a width of 1, which keeps it legible. */
const MAX_FULL_WIDTH_DENSITY = 0.09;
/** So does a line with more points, because a canvas rasterizes that width several times faster. */
const MAX_FULL_WIDTH_POINT_COUNT = 400;
const ENVELOPE_OUTLINE_STYLE = { width: 1, opacity: 0.5 };
/** A shorter line is invisible, which would hide a few samples between two gaps. */
const MIN_SEGMENT_WIDTH = 1;
const AREA_OPACITY = 0.1;
const THRESHOLD_DASH = [3, 3];
const ALERT_MARKER_RADIUS = 3.5;
/** A gap that is narrower is widened to this, and shaded more strongly, so that it shows at every zoom level. */
const MIN_GAP_WIDTH = 2;
const GAP_OPACITY = 0.14;
const NARROW_GAP_OPACITY = 0.45;
/** The overview strip has this fraction of the buckets of a lane of the same width. */
const STRIP_RESOLUTION = 0.4;

function getX({ viewport, width }: LaneChart, elapsedMs: number): number {
  return getFractionAtTime(viewport, elapsedMs) * width;
}

function getPixelPoints(chart: LaneChart, lane: Lane, points: ChartPoint[]): PixelPoint[] {
  const pixelPoints: PixelPoint[] = [];
  let segmentStartX: number | null = null;
  points.forEach((point, index) => {
    const value = point[1];
    const previousValue = points[index - 1]?.[1];
    const nextValue = points[index + 1]?.[1];
    // A point inside a horizontal run adds nothing, and a temperature consists mostly of such runs.
    if (value === previousValue && value === nextValue) return;
    const x = getX(chart, point[0]);
    const y = value === null ? null : getLaneY(lane, value);
    pixelPoints.push([x, y]);
    segmentStartX = y === null ? null : (segmentStartX ?? x);
    const isSegmentEnd = nextValue === null || nextValue === undefined;
    if (segmentStartX !== null && isSegmentEnd && x - segmentStartX < MIN_SEGMENT_WIDTH) {
      pixelPoints.push([segmentStartX + MIN_SEGMENT_WIDTH, y]);
    }
  });
  return pixelPoints;
}

function createLaneLines(chart: LaneChart, lane: Lane, color: string): PlotElement[] {
  const pixelPoints = getPixelPoints(chart, lane, lane.points);
  const areaStyle = { color, opacity: AREA_OPACITY };
  if (lane.trendPoints === null) {
    const isThin = lane.density > MAX_FULL_WIDTH_DENSITY || pixelPoints.length > MAX_FULL_WIDTH_POINT_COUNT;
    const width = isThin ? 1 : LINE_WIDTH;
    return [createArea(pixelPoints, lane.plotBottom, areaStyle), createLine(pixelPoints, { color, width })];
  }
  const outline = getLineEnvelope(pixelPoints);
  return [
    // The area of a closed outline is its inside.
    createArea(outline, lane.plotBottom, areaStyle),
    createLine(outline, { color, ...ENVELOPE_OUTLINE_STYLE }),
    createLine(getPixelPoints(chart, lane, lane.trendPoints), { color, width: LINE_WIDTH }),
  ];
}

function createGapBands(chart: LaneChart, lane: Lane, theme: Theme): GraphicComponentOption[] {
  const bands: { left: number; right: number }[] = [];
  for (const { startMs, endMs } of lane.gaps) {
    const band = { left: getX(chart, startMs), right: getX(chart, endMs) };
    const previousBand = bands.at(-1);
    if (previousBand && band.left - previousBand.right <= MIN_GAP_WIDTH) previousBand.right = band.right;
    else bands.push(band);
  }
  return bands.map(({ left, right }) => {
    const width = Math.max(right - left, MIN_GAP_WIDTH);
    return {
      type: 'rect',
      silent: true,
      shape: {
        x: (left + right - width) / 2,
        y: lane.plotTop,
        width,
        height: lane.plotBottom - lane.plotTop,
      },
      style: {
        fill: theme.colors.textMuted,
        opacity: width > MIN_GAP_WIDTH ? GAP_OPACITY : NARROW_GAP_OPACITY,
      },
    };
  });
}

function createAlertMarker(x: number, y: number, theme: Theme): GraphicComponentOption {
  return {
    type: 'circle',
    silent: true,
    z: ABOVE_LINES_Z,
    shape: { cx: x, cy: y, r: ALERT_MARKER_RADIUS },
    style: { fill: theme.colors.danger, stroke: theme.colors.surface, lineWidth: 1 },
  };
}

function createLaneGraphics(chart: LaneChart, lane: Lane, theme: Theme): GraphicComponentOption[] {
  const thresholdRules = lane.thresholds
    .map((threshold) => getLaneY(lane, threshold))
    .map((y) => createRule({ x1: 0, y1: y, x2: chart.width, y2: y }, theme.colors.danger, THRESHOLD_DASH));
  const alertMarkers = lane.alertEvents.map(({ elapsedMs, value }) =>
    createAlertMarker(getX(chart, elapsedMs), getLaneY(lane, value), theme),
  );
  return [
    ...createGapBands(chart, lane, theme),
    createBaseline(lane, chart.width, theme),
    ...thresholdRules,
    ...alertMarkers,
  ];
}

/** Returns the option that draws the lines, gaps, alert thresholds and alert events of `chart`. */
export function buildLanesOption(chart: LaneChart, theme: Theme): PlotOption {
  return createPlotOption(
    chart.lanes.flatMap((lane) => [
      ...createLaneLines(chart, lane, theme.channelColors[lane.channelKey]),
      ...createLaneGraphics(chart, lane, theme),
    ]),
  );
}

/** Returns the option that draws the whole drive's first channel, with a marker above it for each alert. */
export function buildOverviewStripOption(
  input: Pick<LaneChartInput, 'sampleCount' | 'overview' | 'alertEvents' | 'width' | 'height'>,
  theme: Theme,
): PlotOption {
  const coarseChart = buildLaneChart({
    ...input,
    samples: null,
    laneKeys: getDefaultLaneKeys(input.overview, [], 1),
    viewport: getFullViewport(input.sampleCount),
    width: input.width * STRIP_RESOLUTION,
    headerHeight: ALERT_MARKER_RADIUS,
    units: METRIC_UNITS,
  });
  const chart = { ...coarseChart, width: input.width };
  return createPlotOption([
    ...chart.lanes.flatMap((lane) =>
      createLaneLines(chart, { ...lane, trendPoints: null }, theme.colors.textMuted),
    ),
    ...input.alertEvents.map(({ elapsedMs }) =>
      createAlertMarker(getX(chart, elapsedMs), ALERT_MARKER_RADIUS, theme),
    ),
  ]);
}
