import { getSpeedColoredLines } from './routeColors';

function createSegment(speeds: number[], firstSampleIndex = 0) {
  return speeds.map((speed, index) => ({ sampleIndex: firstSampleIndex + index, lat: 0, lon: index, speed }));
}

function getLineIndexes(route: Parameters<typeof getSpeedColoredLines>[0]) {
  return getSpeedColoredLines(route, 'dark').map(({ points }) =>
    points.map(({ sampleIndex }) => sampleIndex),
  );
}

describe('getSpeedColoredLines', () => {
  it('spreads the colours over the speeds of the drive', () => {
    const lines = getSpeedColoredLines([createSegment([40, 40, 180, 180])], 'dark');

    expect(lines.map(({ color }) => color)).toEqual(['#1F57FF', '#3CBBFC', '#A0F6F2']);
  });

  it('shares a point where the colour changes', () => {
    expect(getLineIndexes([createSegment([40, 40, 40, 180])])).toEqual([
      [0, 1, 2],
      [2, 3],
    ]);
  });

  it('draws no line between segments, and an isolated fix as a dot', () => {
    expect(getLineIndexes([createSegment([0, 0]), createSegment([0], 90)])).toEqual([
      [0, 1],
      [90, 90],
    ]);
  });
});
