import { createLaneChartInput } from '../../test/chartFixtures';
import { createColumn, toDriveSamples } from '../../test/sampleColumns';
import type { SampleColumn } from '../drives/sampleChunk';
import { buildLaneChart, type LaneChartInput } from './laneChart';

/** 10 minutes in which the throttle is fully open for 1.7 s of every 2.3 s. */
const THROTTLE_POSITIONS = createColumn(6_000, (index) => (index % 23 < 17 ? 100 : 0));

function buildLane(tps: SampleColumn, overrides: Partial<LaneChartInput> = {}) {
  return buildLaneChart(createLaneChartInput(toDriveSamples({ tps }), overrides)).lanes[0];
}

it('follows the mean of a dense lane, not the midpoint of its extremes', () => {
  expect(buildLane(THROTTLE_POSITIONS)?.trendPoints?.[80]?.[1]).toBeCloseTo(74, -1);
});

it('labels a dense lane as a trend', () => {
  expect(buildLane(THROTTLE_POSITIONS)?.label).toBe('Throttle trend');
});

it('has no trend once the viewport is narrow enough to read the samples', () => {
  const lane = buildLane(THROTTLE_POSITIONS, { viewport: { startMs: 0, endMs: 30_000 } });

  expect(lane).toMatchObject({ label: 'Throttle', trendPoints: null });
});

it('breaks the trend for the duration of a gap', () => {
  const trendPoints = buildLane(THROTTLE_POSITIONS.slice().fill(null, 3_000, 3_600))?.trendPoints ?? [];

  const pointsInGap = trendPoints.filter(([elapsedMs]) => elapsedMs >= 300_000 && elapsedMs < 360_000);
  expect(pointsInGap).not.toHaveLength(0);
  expect(trendPoints.filter(([, value]) => value === null)).toEqual(pointsInGap);
});
