import { formatDuration } from '../format/durations';
import { formatInteger } from '../format/numbers';
import type { ValueRange } from '../telemetry/channels';
import type { TimeRange } from './viewport';

export interface AxisTick {
  /** From 0 at the start of the axis to 1 at its end. */
  fraction: number;
  label: string;
}

const TIME_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1_800, 3_600, 7_200].map(
  (seconds) => seconds * 1_000,
);
const RPM_STEPS = [100, 250, 500, 1_000, 2_000, 5_000];

/** Returns the multiples of the smallest of `steps` that divides the range into at most `maxIntervalCount` parts. */
function getTicks(
  { min, max }: ValueRange,
  maxIntervalCount: number,
  steps: number[],
  formatLabel: (value: number) => string,
): AxisTick[] {
  const step = steps.find((candidate) => (max - min) / candidate <= maxIntervalCount) ?? Math.max(...steps);
  const ticks: AxisTick[] = [];
  for (let value = Math.ceil(min / step) * step; value <= max; value += step) {
    ticks.push({ fraction: (value - min) / (max - min), label: formatLabel(value) });
  }
  return ticks;
}

export function getTimeTicks({ startMs, endMs }: TimeRange, maxIntervalCount: number): AxisTick[] {
  return getTicks({ min: startMs, max: endMs }, maxIntervalCount, TIME_STEPS_MS, formatDuration);
}

export function getRpmTicks(rpmRange: ValueRange, maxIntervalCount: number): AxisTick[] {
  return getTicks(rpmRange, maxIntervalCount, RPM_STEPS, formatInteger);
}
