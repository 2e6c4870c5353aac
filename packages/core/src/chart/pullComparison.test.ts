import type { Highlight } from '../drives/highlights/highlight';
import type { PullCurve, PullCurves } from '../drives/highlights/pullCurve';
import { METRIC_UNITS } from '../telemetry/units';
import { THEMES } from '../theme/tokens';
import { LINE_SHAPE_TYPE, type LineShape } from './lineShape';
import { buildPullChart, buildPullComparisonOption, canComparePulls, getCurveValue } from './pullComparison';

const STOCK_CURVE: PullCurve = [
  [3_000, 0.5],
  [5_000, 1],
];
const TUNED_CURVE: PullCurve = [
  [4_000, 0.8],
  [6_950, 1.4],
];

function buildChart(...slots: (Partial<PullCurves> | null)[]) {
  const curvesBySlot = slots.map(
    (curves) => curves && { boost: [], afr: [], lambda: [], ignitionAngle: [], ...curves },
  );
  return buildPullChart({ curvesBySlot, width: 400, height: 300, units: METRIC_UNITS });
}

describe('buildPullChart', () => {
  it('has lanes for boost, AFR and ignition angle', () => {
    const chart = buildChart({
      boost: STOCK_CURVE,
      afr: STOCK_CURVE,
      lambda: STOCK_CURVE,
      ignitionAngle: STOCK_CURVE,
    });

    expect(chart?.lanes.map(({ label }) => label)).toEqual(['Boost', 'AFR', 'Ignition angle']);
  });

  it('shows lambda when a pull has no AFR', () => {
    const chart = buildChart({ afr: STOCK_CURVE, lambda: STOCK_CURVE }, { lambda: TUNED_CURVE });

    expect(chart?.lanes.map(({ label }) => label)).toEqual(['Lambda']);
  });

  it('puts all pulls on the same scales', () => {
    expect(buildChart({ boost: STOCK_CURVE }, { boost: TUNED_CURVE })).toMatchObject({
      rpmRange: { min: 3_000, max: 7_000 },
      lanes: [{ rangeText: '0.50 to 1.40 bar' }],
    });
  });

  it('returns null when no pull has a compared channel', () => {
    expect(buildChart({}, null)).toBeNull();
  });
});

describe('buildPullComparisonOption', () => {
  it('keeps the colour of a slot when an earlier slot is free', () => {
    const { graphic } = buildPullComparisonOption(buildChart(null, { boost: TUNED_CURVE })!, THEMES.dark);

    const drawnLines = graphic.filter(
      (element) =>
        element.type === LINE_SHAPE_TYPE &&
        'shape' in element &&
        (element.shape as LineShape).source.getPoints().length > 0,
    );
    expect(drawnLines).toMatchObject([{ style: { stroke: '#FF9F5A' } }]);
  });
});

describe('getCurveValue', () => {
  it.each([
    [2_999, null],
    [3_000, 0.5],
    [4_000, 0.75],
    [5_000, 1],
    [5_001, null],
  ])('at %i rpm returns %p', (rpm, expectedValue) => {
    expect(getCurveValue(STOCK_CURVE, rpm)).toBe(expectedValue);
  });
});

describe('canComparePulls', () => {
  it.each([
    ['fullThrottlePull', 'boost', true],
    ['fullThrottlePull', 'rpm', false],
    ['dataGap', 'boost', false],
  ])('for a drive with a %s and only %s returns %p', (kind, channelKey, expected) => {
    const minMax = { [channelKey]: { extremes: [0, 1], gapBucketIndexes: [] } };

    expect(canComparePulls({ highlights: [{ kind } as Highlight], minMax })).toBe(expected);
  });
});
