import { getRpmTicks, getTimeTicks } from './axisTicks';

describe('getTimeTicks', () => {
  it.each([
    [720_000, 840_000, ['12:00', '12:30', '13:00', '13:30', '14:00']],
    [61_500, 63_500, ['1:02', '1:03']],
    [0, 14_399_900, ['0:00', '1:00:00', '2:00:00', '3:00:00']],
  ])('labels %i to %i ms with round times', (startMs, endMs, expectedLabels) => {
    expect(getTimeTicks({ startMs, endMs }, 4).map(({ label }) => label)).toEqual(expectedLabels);
  });

  it('positions each tick within the viewport', () => {
    expect(getTimeTicks({ startMs: 61_500, endMs: 63_500 }, 4).map(({ fraction }) => fraction)).toEqual([
      0.25, 0.75,
    ]);
  });
});

describe('getRpmTicks', () => {
  it('labels round engine speeds', () => {
    expect(getRpmTicks({ min: 3_900, max: 7_200 }, 5).map(({ label }) => label)).toEqual([
      '4,000',
      '5,000',
      '6,000',
      '7,000',
    ]);
  });
});
