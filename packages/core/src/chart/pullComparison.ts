/** Overlays the boost, mixture and ignition angle of several full-throttle pulls against RPM. */
import type { DriveOverview } from '../drives/driveOverview';
import { isPull } from '../drives/highlights/highlight';
import type { PullCurve, PullCurves } from '../drives/highlights/pullCurve';
import type { ChannelKey, ValueRange } from '../telemetry/channels';
import type { UnitPreferences } from '../telemetry/units';
import type { Theme } from '../theme/tokens';
import { getRpmTicks, type AxisTick } from './axisTicks';
import { buildLaneFrame, getLaneY, LANE_HEADER_HEIGHT, type LaneFrame } from './laneFrame';
import { createBaseline, createLine, createPlotOption, createRule, type PlotOption } from './plotOption';

/** Each compared pull takes a slot, which gives it its number and the colour of one of these channels. */
const SLOT_COLOR_KEYS: readonly ChannelKey[] = ['coolantTemp', 'oilTemp', 'speed', 'knockLevel'];

export const MAX_COMPARED_PULL_COUNT = SLOT_COLOR_KEYS.length;

const COMPARED_CHANNEL_KEYS: readonly (keyof PullCurves)[] = ['boost', 'afr', 'lambda', 'ignitionAngle'];
const RPM_RANGE_STEP = 100;
const MIN_TICK_SPACING = 56;
const LINE_WIDTH = 2;

export interface PullLane extends LaneFrame {
  /** One curve per slot. It is empty for a free slot and for a pull without this channel. */
  curves: PullCurve[];
}

export interface PullChart {
  rpmRange: ValueRange;
  ticks: AxisTick[];
  width: number;
  height: number;
  lanes: PullLane[];
}

interface PullChartInput {
  /** Null for a free slot. */
  curvesBySlot: readonly (PullCurves | null)[];
  width: number;
  height: number;
  units: UnitPreferences;
}

export function getSlotColor(slotIndex: number, theme: Theme): string {
  return theme.channelColors[SLOT_COLOR_KEYS[slotIndex] ?? 'rpm'];
}

/** Returns true when the drive has a pull and at least one of the compared channels. */
export function canComparePulls({
  highlights,
  minMax,
}: Pick<DriveOverview, 'highlights' | 'minMax'>): boolean {
  return highlights.some(isPull) && COMPARED_CHANNEL_KEYS.some((key) => minMax[key] !== undefined);
}

/** Returns the channels with data. The mixture is AFR, unless more of the pulls have lambda. */
function getLaneKeys(curvesBySlot: PullChartInput['curvesBySlot']): (keyof PullCurves)[] {
  const countCurves = (key: keyof PullCurves): number =>
    curvesBySlot.filter((curves) => curves !== null && curves[key].length > 0).length;
  const omittedKey = countCurves('lambda') > countCurves('afr') ? 'afr' : 'lambda';
  return COMPARED_CHANNEL_KEYS.filter((key) => key !== omittedKey && countCurves(key) > 0);
}

/** Returns null when no pull has boost, mixture or ignition angle. */
export function buildPullChart({ curvesBySlot, width, height, units }: PullChartInput): PullChart | null {
  const laneKeys = getLaneKeys(curvesBySlot);
  if (laneKeys.length === 0) return null;
  const laneHeight = height / laneKeys.length;
  const lanes = laneKeys.map((channelKey, laneIndex): PullLane => {
    const curves = curvesBySlot.map((slotCurves) => slotCurves?.[channelKey] ?? []);
    const layout = { top: laneIndex * laneHeight, height: laneHeight, headerHeight: LANE_HEADER_HEIGHT };
    return { ...buildLaneFrame({ channelKey, points: curves.flat(), units, ...layout }), curves };
  });
  const rpmValues = lanes.flatMap(({ curves }) => curves.flat().map(([rpm]) => rpm));
  const rpmRange = {
    min: Math.floor(Math.min(...rpmValues) / RPM_RANGE_STEP) * RPM_RANGE_STEP,
    max: (Math.floor(Math.max(...rpmValues) / RPM_RANGE_STEP) + 1) * RPM_RANGE_STEP,
  };
  return { rpmRange, ticks: getRpmTicks(rpmRange, width / MIN_TICK_SPACING), width, height, lanes };
}

export function getRpmX({ rpmRange, width }: PullChart, rpm: number): number {
  return ((rpm - rpmRange.min) / (rpmRange.max - rpmRange.min)) * width;
}

/** Interpolates `curve` at `rpm`. Returns null outside the curve's RPM range. */
export function getCurveValue(curve: PullCurve, rpm: number): number | null {
  const nextIndex = curve.findIndex(([pointRpm]) => pointRpm >= rpm);
  const nextPoint = curve[nextIndex];
  if (nextPoint?.[0] === rpm) return nextPoint[1];
  const previousPoint = curve[nextIndex - 1];
  if (previousPoint === undefined || nextPoint === undefined) return null;
  const [previousRpm, previousValue] = previousPoint;
  const [nextRpm, nextValue] = nextPoint;
  return previousValue + ((nextValue - previousValue) * (rpm - previousRpm)) / (nextRpm - previousRpm);
}

export function buildPullComparisonOption(chart: PullChart, theme: Theme): PlotOption {
  const curveLines = chart.lanes.flatMap((lane) =>
    lane.curves.map((curve, slotIndex) =>
      createLine(
        curve.map(([rpm, value]) => [getRpmX(chart, rpm), getLaneY(lane, value)]),
        { color: getSlotColor(slotIndex, theme), width: LINE_WIDTH },
      ),
    ),
  );
  const gridLines = chart.lanes.flatMap((lane) => [
    createBaseline(lane, chart.width, theme),
    ...chart.ticks
      .map(({ fraction }) => fraction * chart.width)
      .map((x) =>
        createRule({ x1: x, y1: lane.plotTop, x2: x, y2: lane.plotBottom }, theme.colors.surfaceRaised),
      ),
  ]);
  return createPlotOption([...gridLines, ...curveLines]);
}
