import { SAMPLE_INTERVAL_MS } from './sampleTiming';

/** Consecutive samples. `endIndex` is exclusive. */
export interface SampleRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the longest runs of samples within `range` for which `isMatch` holds, in time order. */
export function findRuns(range: SampleRange, isMatch: (sampleIndex: number) => boolean): SampleRange[] {
  const runs: SampleRange[] = [];
  let run: SampleRange | null = null;
  for (let index = range.startIndex; index < range.endIndex; index += 1) {
    if (!isMatch(index)) {
      run = null;
    } else if (run === null) {
      run = { startIndex: index, endIndex: index + 1 };
      runs.push(run);
    } else {
      run.endIndex = index + 1;
    }
  }
  return runs;
}

/** Joins the `runs` that are at most `maxGapMs` apart. */
export function mergeRuns(runs: SampleRange[], maxGapMs: number): (SampleRange & { runCount: number })[] {
  const mergedRuns: (SampleRange & { runCount: number })[] = [];
  for (const run of runs) {
    const previous = mergedRuns.at(-1);
    if (previous !== undefined && (run.startIndex - previous.endIndex) * SAMPLE_INTERVAL_MS <= maxGapMs) {
      previous.endIndex = run.endIndex;
      previous.runCount += 1;
    } else {
      mergedRuns.push({ ...run, runCount: 1 });
    }
  }
  return mergedRuns;
}

export function getFullRange({ sampleCount }: { sampleCount: number }): SampleRange {
  return { startIndex: 0, endIndex: sampleCount };
}

export function getRangeDurationMs({ startIndex, endIndex }: SampleRange): number {
  return (endIndex - startIndex) * SAMPLE_INTERVAL_MS;
}
