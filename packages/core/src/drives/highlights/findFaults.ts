import { FAULT_NAMES, hasFault } from '../../telemetry/faultFlags';
import { type DriveSamples, getSampleValue } from '../driveSamples';
import { mergeRuns, type SampleRange } from '../sampleRanges';
import type { HighlightOfKind } from './highlight';
import { toHighlightInterval } from './highlightInterval';

const MAX_REPEAT_GAP_MS = 5_000;

/** Splits `faultFlags` into runs of one non-zero value, so that the 15 bits need one pass over the drive. */
function findFlagRuns(faultFlags: Float64Array): (SampleRange & { flags: number })[] {
  const runs: (SampleRange & { flags: number })[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= faultFlags.length; endIndex += 1) {
    const flags = faultFlags[startIndex] ?? NaN;
    if (faultFlags[endIndex] === flags) continue;
    if (flags > 0) runs.push({ startIndex, endIndex, flags });
    startIndex = endIndex;
  }
  return runs;
}

export function findFaults(samples: DriveSamples): HighlightOfKind<'fault'>[] {
  const { faultFlags } = samples.columns;
  if (faultFlags === undefined) return [];
  const flagRuns = findFlagRuns(faultFlags);

  return FAULT_NAMES.flatMap((_name, bitIndex) => {
    const runs = flagRuns.filter(({ flags }) => hasFault(flags, bitIndex));
    // A change of another bit splits one occurrence into adjacent runs.
    const occurrences = mergeRuns(runs, 0);
    return mergeRuns(occurrences, MAX_REPEAT_GAP_MS).map((range) => ({
      kind: 'fault' as const,
      ...toHighlightInterval(range),
      bitIndex,
      occurrenceCount: range.runCount,
      rpm: getSampleValue(samples, 'rpm', range.startIndex),
    }));
  });
}
