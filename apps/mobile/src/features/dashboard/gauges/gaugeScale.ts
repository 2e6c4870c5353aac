import { clampValue, formatDecimal, roundToDecimals } from '@engine-telemetry/core/format/numbers';
import { CHANNELS, type ChannelKey, type ValueRange } from '@engine-telemetry/core/telemetry/channels';
import { toDisplayValue, type UnitPreferences } from '@engine-telemetry/core/telemetry/units';

const MAX_LABEL_INTERVAL_COUNT = 5;
const RPM_LABEL_STEP = 1_000;

interface DialTick {
  fraction: number;
  /** Null for a minor tick. */
  label: string | null;
}

/** Returns the channel's gauge range in the display unit. */
export function getDisplayRange(channelKey: ChannelKey, units: UnitPreferences): ValueRange {
  const { min, max } = CHANNELS[channelKey].gaugeRange;
  return { min: toDisplayValue(channelKey, min, units), max: toDisplayValue(channelKey, max, units) };
}

/** Returns the position of `value` in `range`, limited to 0..1. */
export function getRangeFraction(value: number, { min, max }: ValueRange): number {
  return clampValue((value - min) / (max - min), 0, 1);
}

function getLabelStep({ min, max }: ValueRange): number {
  const minStep = (max - min) / (MAX_LABEL_INTERVAL_COUNT + 0.5);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/** Returns labelled ticks at round display values, with a minor tick between each pair. RPM is in thousands. */
export function getDialTicks(channelKey: ChannelKey, units: UnitPreferences): DialTick[] {
  const range = getDisplayRange(channelKey, units);
  const labelStep = channelKey === 'rpm' ? RPM_LABEL_STEP : getLabelStep(range);
  const labelDivider = channelKey === 'rpm' ? RPM_LABEL_STEP : 1;
  const tickStep = labelStep / 2;
  const firstTickIndex = Math.ceil(roundToDecimals(range.min / tickStep, 6));
  const lastTickIndex = Math.floor(roundToDecimals(range.max / tickStep, 6));

  const ticks: DialTick[] = [];
  for (let tickIndex = firstTickIndex; tickIndex <= lastTickIndex; tickIndex += 1) {
    const value = tickIndex * tickStep;
    const label = tickIndex % 2 === 0 ? formatDecimal(value / labelDivider, labelStep < 1 ? 1 : 0) : null;
    ticks.push({ fraction: getRangeFraction(value, range), label });
  }
  return ticks;
}
