import { downsampleSeries } from './downsampling';
import { getFullViewport } from './viewport';

function downsampleValues(values: number[], bucketCount: number, viewport = getFullViewport(values.length)) {
  return downsampleSeries({ values: Float64Array.from(values), intervalMs: 100 }, viewport, bucketCount);
}

describe('downsampleSeries', () => {
  it('keeps every sample when there are more buckets than samples', () => {
    expect(downsampleValues([3, 3, 5], 10)).toEqual([
      [0, 3],
      [100, 3],
      [200, 5],
    ]);
  });

  it('reduces a bucket to its extremes, between the first and the last sample', () => {
    expect(downsampleValues([5, 6, 9, 6, 4, 1, 4, 5], 1)).toEqual([
      [0, 5],
      [200, 9],
      [500, 1],
      [700, 5],
    ]);
  });

  it('ends and resumes the line at the samples beside a gap', () => {
    const points = downsampleValues([1, 9, 5, 6, NaN, NaN, NaN, 7, 5, 5], 1);

    expect(points.slice(2, 6)).toEqual([
      [300, 6],
      [400, null],
      [600, null],
      [700, 7],
    ]);
  });

  it('includes the samples just outside a viewport whose edges lie between samples', () => {
    const points = downsampleValues([0, 1, 2, 3, 4, 5], 10, { startMs: 150, endMs: 350 });

    expect(points.map(([elapsedMs]) => elapsedMs)).toEqual([100, 200, 300, 400]);
  });

  it('returns no point for an empty series', () => {
    expect(downsampleValues([], 10)).toEqual([]);
  });
});
