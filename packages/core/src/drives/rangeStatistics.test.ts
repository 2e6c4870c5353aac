import { toDriveSamples } from '../../test/sampleColumns';
import { getRangeStatistics } from './rangeStatistics';

const samples = toDriveSamples({ iat: [50, -6, null, -2, -1, 50] });

describe('getRangeStatistics', () => {
  it('skips null samples and excludes endIndex', () => {
    expect(getRangeStatistics(samples, 'iat', { startIndex: 1, endIndex: 5 })).toEqual({
      min: -6,
      mean: -3,
      max: -1,
    });
  });

  it('returns null inside a gap', () => {
    expect(getRangeStatistics(samples, 'iat', { startIndex: 2, endIndex: 3 })).toBeNull();
  });

  it('returns null for a channel that was not recorded', () => {
    expect(getRangeStatistics(samples, 'rpm', { startIndex: 0, endIndex: 6 })).toBeNull();
  });
});
