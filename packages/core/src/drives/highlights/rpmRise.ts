import type { SampleRange } from '../sampleRanges';

/** A fall of this size is a gear change with the throttle held open. A smaller one is driveline oscillation. */
const GEAR_CHANGE_RPM_DROP = 500;

export interface RpmRise extends SampleRange {
  startRpm: number;
  endRpm: number;
}

export function getRpmGain({ startRpm, endRpm }: Pick<RpmRise, 'startRpm' | 'endRpm'>): number {
  return endRpm - startRpm;
}

/** Returns the largest rise of `rpm` in one gear within `range`, or null when `range` has no value. */
export function findLargestRpmRise(rpm: Float64Array, range: SampleRange): RpmRise | null {
  let largestRise: RpmRise | null = null;
  let rise: RpmRise | null = null;
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    const value = rpm[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    if (rise === null || value <= rise.startRpm || value <= rise.endRpm - GEAR_CHANGE_RPM_DROP) {
      rise = { startIndex: index, endIndex: index + 1, startRpm: value, endRpm: value };
    } else if (value > rise.endRpm) {
      rise.endIndex = index + 1;
      rise.endRpm = value;
    }
    if (largestRise === null || getRpmGain(rise) > getRpmGain(largestRise)) largestRise = rise;
  }
  return largestRise;
}
