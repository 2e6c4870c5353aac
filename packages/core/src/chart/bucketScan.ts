export const NO_INDEX = -1;

/** Indexes into a column. Each is `NO_INDEX` when the bucket has no such entry. */
interface BucketScan {
  minIndex: number;
  maxIndex: number;
  firstGapIndex: number;
  lastGapIndex: number;
}

/** Finds the extremes and the NaN entries of `column` from `startIndex` up to, not including, `endIndex`. */
export function scanBucket(column: Float64Array, startIndex: number, endIndex: number): BucketScan {
  const scan = { minIndex: NO_INDEX, maxIndex: NO_INDEX, firstGapIndex: NO_INDEX, lastGapIndex: NO_INDEX };
  let min = Infinity;
  let max = -Infinity;
  for (let index = startIndex; index < endIndex; index += 1) {
    const value = column[index] ?? NaN;
    // Most values end here, without a function call, which is costly on Hermes. NaN fails both comparisons.
    if (value >= min && value <= max) continue;
    if (value < min) {
      min = value;
      scan.minIndex = index;
    }
    if (value > max) {
      max = value;
      scan.maxIndex = index;
    }
    if (Number.isNaN(value)) {
      if (scan.firstGapIndex === NO_INDEX) scan.firstGapIndex = index;
      scan.lastGapIndex = index;
    }
  }
  return scan;
}
