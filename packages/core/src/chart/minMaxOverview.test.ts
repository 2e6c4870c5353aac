import * as v from 'valibot';

import { buildMinMaxOverview } from '../../test/chartFixtures';
import { repeatValue, toDriveSamples } from '../../test/sampleColumns';
import { buildChannelOverview, minMaxOverviewSchema } from './minMaxOverview';

/** Returns the overview of a drive with four samples per bucket that starts with `firstValues`. */
function buildRpmOverview(firstValues: (number | null)[]) {
  const rpm = [...firstValues, ...repeatValue(900, 1_920 - firstValues.length)];
  return buildChannelOverview(toDriveSamples({ rpm }), 'rpm');
}

describe('buildChannelOverview', () => {
  it('keeps the extremes of each bucket in order of occurrence', () => {
    const overview = buildRpmOverview([2, 1, 9, 5, 5, 8, 3, 4]);

    expect(overview?.extremes.slice(0, 4)).toEqual([1, 9, 8, 3]);
  });

  it('lists a bucket that misses one sample', () => {
    expect(buildRpmOverview([1, 1, 1, 1, 1, null])?.gapBucketIndexes).toEqual([1]);
  });

  it('stores two nulls for a bucket without data', () => {
    expect(buildRpmOverview([null, null, null, null])?.extremes.slice(0, 3)).toEqual([null, null, 900]);
  });

  it('returns null for a channel that was not recorded', () => {
    expect(buildChannelOverview(toDriveSamples({ rpm: [900] }), 'boost')).toBeNull();
  });

  it('returns null for a channel that has only gaps', () => {
    expect(buildChannelOverview(toDriveSamples({ rpm: [null, null] }), 'rpm')).toBeNull();
  });
});

describe('minMaxOverviewSchema', () => {
  it.each([1, 480, 481, 6_000, 144_000])('accepts the overview of %i samples as JSON', (sampleCount) => {
    const overview = buildMinMaxOverview(toDriveSamples({ rpm: repeatValue(900, sampleCount) }));

    expect(v.parse(minMaxOverviewSchema, JSON.parse(JSON.stringify(overview)))).toEqual(overview);
  });

  it.each([
    ['an unknown channel', { lat: { extremes: [1, 2], gapBucketIndexes: [] } }],
    ['text as a value', { rpm: { extremes: ['1', 2], gapBucketIndexes: [] } }],
    ['more than 480 buckets', { rpm: { extremes: new Array(962).fill(0), gapBucketIndexes: [] } }],
  ])('rejects %s', (_description, overview) => {
    expect(v.is(minMaxOverviewSchema, overview)).toBe(false);
  });
});
