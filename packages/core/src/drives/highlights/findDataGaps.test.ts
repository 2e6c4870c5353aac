import { repeatValue, toDriveSamples, yieldImmediately } from '../../../test/sampleColumns';
import { createDriveSamples } from '../driveSamples';
import { findDataGaps } from './findDataGaps';

describe('findDataGaps', () => {
  it('finds the range in which every channel is null, although GPS goes on', async () => {
    const samples = toDriveSamples({
      rpm: [900, ...repeatValue(null, 31)],
      oilTemp: [null, ...repeatValue(null, 30), 90],
      lat: repeatValue(50, 32),
    });

    expect(await findDataGaps(samples, yieldImmediately)).toEqual([
      { kind: 'dataGap', startMs: 100, endMs: 3100, focusMs: 100 },
    ]);
  });

  it('ignores one channel that stops while another goes on', async () => {
    const samples = toDriveSamples({ rpm: repeatValue(900, 40), oilTemp: [90, ...repeatValue(null, 39)] });

    expect(await findDataGaps(samples, yieldImmediately)).toEqual([]);
  });

  it('ignores a gap shorter than 0.5 s', async () => {
    const samples = toDriveSamples({ rpm: [...repeatValue(null, 4), 900] });

    expect(await findDataGaps(samples, yieldImmediately)).toEqual([]);
  });

  it('treats a drive without any channel as one gap', async () => {
    expect(await findDataGaps(createDriveSamples(50), yieldImmediately)).toMatchObject([
      { startMs: 0, endMs: 5000 },
    ]);
  });
});
