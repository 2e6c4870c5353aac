import { repeatValue, toDriveSamples, yieldImmediately } from '../../../test/sampleColumns';
import type { SampleColumn } from '../sampleChunk';
import { findOilPressureDips } from './findOilPressureDips';

/** Appends `oilPress` to 10 s at 5 bar, 5,000 rpm and 100 °C. */
function findDipsAfterSteadyRun({
  oilPress,
  rpm = 5000,
  oilTemp = 100,
}: {
  oilPress: SampleColumn;
  rpm?: number;
  oilTemp?: number;
}) {
  const samples = toDriveSamples({
    oilPress: [...repeatValue(5, 100), ...oilPress],
    rpm: [...repeatValue(5000, 100), ...repeatValue(rpm, oilPress.length)],
    oilTemp: [...repeatValue(100, 100), ...repeatValue(oilTemp, oilPress.length)],
  });
  return findOilPressureDips(samples, yieldImmediately);
}

describe('findOilPressureDips', () => {
  it('reports the lowest sample of a 300 ms dip beside the median', async () => {
    expect(await findDipsAfterSteadyRun({ oilPress: [2.8, 2.1, 2.9, 5], rpm: 5100 })).toEqual([
      {
        kind: 'oilPressureDip',
        startMs: 10_000,
        endMs: 10_300,
        focusMs: 10_100,
        minPressure: 2.1,
        medianPressure: 5,
        rpm: 5100,
      },
    ]);
  });

  it('finds two samples just below 60 % at the edges of the same bands', async () => {
    expect(await findDipsAfterSteadyRun({ oilPress: [2.99, 2.99], rpm: 5499, oilTemp: 119 })).toHaveLength(1);
  });

  it.each([
    { name: 'a single low sample', oilPress: [1, 5] },
    { name: 'exactly 60 % of the median', oilPress: [3, 3] },
    { name: 'a data gap', oilPress: [null, null] },
    { name: 'lower pressure in a lower RPM band', oilPress: [2, 2], rpm: 4999 },
    { name: 'lower pressure in a hotter band', oilPress: [2, 2], oilTemp: 120 },
  ])('ignores $name', async (input) => {
    expect(await findDipsAfterSteadyRun(input)).toEqual([]);
  });

  it('merges dips within 1 s', async () => {
    expect(await findDipsAfterSteadyRun({ oilPress: [2, 2, 4, 4, 1.5, 2] })).toMatchObject([
      { startMs: 10_000, endMs: 10_600, minPressure: 1.5 },
    ]);
  });

  it.each([
    { name: 'at 2,000 rpm', rpm: 2000, oilPress: [...repeatValue(3, 18), 1, 1] },
    { name: 'for an absent sensor that sends 0', rpm: 5000, oilPress: repeatValue(0, 20) },
  ])('finds nothing $name', async ({ rpm, oilPress }) => {
    const samples = toDriveSamples({ oilPress, rpm: repeatValue(rpm, 20), oilTemp: repeatValue(100, 20) });

    expect(await findOilPressureDips(samples, yieldImmediately)).toEqual([]);
  });
});
