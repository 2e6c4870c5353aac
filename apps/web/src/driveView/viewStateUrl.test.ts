import type { DriveDetail } from '@engine-telemetry/core/api/driveEndpoints';

import { SAMPLE_COUNT, VIEW_STATE } from '../../test/viewFixtures';
import { formatViewState, parseViewState } from './viewStateUrl';

const CHANNEL_OVERVIEW = { extremes: [1, 2], gapBucketIndexes: [] };

/** Holds only the fields that `parseViewState` reads. */
const DETAIL = {
  drive: { sampleCount: SAMPLE_COUNT },
  overview: {
    minMax: { rpm: CHANNEL_OVERVIEW, boost: CHANNEL_OVERVIEW, afr: CHANNEL_OVERVIEW },
    highlights: [{ focusMs: 42_000 }],
  },
  alertEvents: [],
} as unknown as DriveDetail;

it('opens on the whole drive with the cursor on its first highlight', () => {
  expect(parseViewState('', DETAIL)).toMatchObject({
    viewport: { startMs: 0, endMs: 600_000 },
    cursorIndex: 420,
  });
});

it('reads back the state that it wrote', () => {
  expect(parseViewState(formatViewState(VIEW_STATE), DETAIL)).toEqual(VIEW_STATE);
});

it.each([
  ['?from=10,5&to=%2020', 10_500, 20_000],
  ['?from=abc&to=1e999', 0, 600_000],
  ['?from=30&to=20', 0, 600_000],
  ['?from=-5&to=99999', 0, 600_000],
  ['?from=10&to=10.1', 10_000, 12_000],
])('reads %s as %d to %d ms', (search, startMs, endMs) => {
  expect(parseViewState(search, DETAIL).viewport).toEqual({ startMs, endMs });
});

it.each([
  ['afr,rpm,rpm', ['rpm', 'afr']],
  ['boost,egt,constructor', ['boost']],
  ['unknown', ['rpm', 'boost', 'afr']],
])('reads channels=%s as %j', (channels, expectedKeys) => {
  expect(parseViewState(`?channels=${channels}`, DETAIL).laneKeys).toEqual(expectedKeys);
});
