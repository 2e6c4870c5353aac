import type { ChannelKey } from '../telemetry/channels';
import type { DriveSamples } from './driveSamples';
import type { SampleRange } from './sampleRanges';

interface RangeStatistics {
  min: number;
  mean: number;
  max: number;
}

/** Returns the statistics of the non-null samples in `range`, in the stored unit, or null when there is none. */
export function getRangeStatistics(
  samples: DriveSamples,
  channelKey: ChannelKey,
  range: SampleRange,
): RangeStatistics | null {
  const column = samples.columns[channelKey];
  if (column === undefined) return null;
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let valueCount = 0;
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    const value = column[index] ?? NaN;
    if (Number.isNaN(value)) continue;
    if (value < min) min = value;
    if (value > max) max = value;
    sum += value;
    valueCount += 1;
  }
  return valueCount === 0 ? null : { min, mean: sum / valueCount, max };
}
