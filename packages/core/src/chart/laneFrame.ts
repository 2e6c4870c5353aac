/** The position, scale and labels of one channel's lane. Positions are pixels from the chart's top left corner. */
import { clampValue } from '../format/numbers';
import { CHANNELS, type ChannelKey, type ValueRange } from '../telemetry/channels';
import { formatChannelValue, formatChannelValueWithUnit, type UnitPreferences } from '../telemetry/units';

export const LANE_HEADER_HEIGHT = 20;

/** Keeps the stroke of an extreme value inside the plot. */
const PLOT_PADDING = 3;
/** The smallest part of a channel's gauge range that a lane spans, so that sensor noise does not fill it. */
const MIN_SCALE_FRACTION = 0.05;

export interface LaneFrame {
  channelKey: ChannelKey;
  label: string;
  /** The lowest and highest drawn value in the viewer's units: "2.7 to 5.7 bar". */
  rangeText: string;
  /** The header, which holds `label` and `rangeText`, lies between `top` and `plotTop`. */
  top: number;
  plotTop: number;
  plotBottom: number;
  /** In the channel's stored unit. */
  scale: ValueRange;
}

interface LaneFrameInput {
  channelKey: ChannelKey;
  points: readonly (readonly [x: number, value: number | null])[];
  top: number;
  height: number;
  headerHeight: number;
  units: UnitPreferences;
}

function getValueRange(points: LaneFrameInput['points']): ValueRange | null {
  let min = Infinity;
  let max = -Infinity;
  for (const point of points) {
    const value = point[1];
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

function getScale(channelKey: ChannelKey, valueRange: ValueRange | null): ValueRange {
  const { gaugeRange, validRange } = CHANNELS[channelKey];
  if (valueRange === null) return gaugeRange;
  const minSpan = (gaugeRange.max - gaugeRange.min) * MIN_SCALE_FRACTION;
  if (valueRange.max - valueRange.min >= minSpan) return valueRange;
  const centeredMin = (valueRange.min + valueRange.max - minSpan) / 2;
  // A speed of 0 belongs on the baseline, not in the middle of its lane.
  const min = Math.min(Math.max(centeredMin, validRange.min), valueRange.min);
  return { min, max: min + minSpan };
}

function formatRange(channelKey: ChannelKey, valueRange: ValueRange | null, units: UnitPreferences): string {
  if (valueRange === null) return 'No data';
  const formatMax = channelKey === 'afr' ? formatChannelValue : formatChannelValueWithUnit;
  const minText = formatChannelValue(channelKey, valueRange.min, units);
  const maxText = formatMax(channelKey, valueRange.max, units);
  const isConstant = minText === formatChannelValue(channelKey, valueRange.max, units);
  return isConstant ? maxText : `${minText} to ${maxText}`;
}

export function buildLaneFrame({
  channelKey,
  points,
  top,
  height,
  headerHeight,
  units,
}: LaneFrameInput): LaneFrame {
  const valueRange = getValueRange(points);
  return {
    channelKey,
    label: CHANNELS[channelKey].label,
    rangeText: formatRange(channelKey, valueRange, units),
    top,
    plotTop: top + headerHeight,
    plotBottom: top + height,
    scale: getScale(channelKey, valueRange),
  };
}

/** Returns the y position of a stored `value`. A value outside the lane's scale lies on the nearer edge. */
export function getLaneY({ scale, plotTop, plotBottom }: LaneFrame, value: number): number {
  const fraction = clampValue((value - scale.min) / (scale.max - scale.min), 0, 1);
  return plotBottom - PLOT_PADDING - fraction * (plotBottom - plotTop - 2 * PLOT_PADDING);
}
