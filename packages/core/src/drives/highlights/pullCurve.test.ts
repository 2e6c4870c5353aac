import { repeatValue, toChunkReader, toDriveSamples } from '../../../test/sampleColumns';
import { getPullCurve, readPullCurves } from './pullCurve';

describe('getPullCurve', () => {
  it('omits samples at which RPM does not rise or the channel is null', () => {
    const samples = toDriveSamples({
      rpm: [3000, 3500, 3450, 3500, 4000, 4500],
      boost: [0.2, 0.6, 0.7, 0.8, null, 1.2],
    });

    expect(getPullCurve(samples, { startMs: 0, endMs: 600 }, 'boost')).toEqual([
      [3000, 0.2],
      [3500, 0.6],
      [4500, 1.2],
    ]);
  });

  it('stays in one gear', () => {
    const samples = toDriveSamples({ rpm: [3000, 7000, 5000, 7100], boost: [0.2, 1.2, 0.9, 1.4] });

    expect(getPullCurve(samples, { startMs: 0, endMs: 400 }, 'boost')).toEqual([
      [3000, 0.2],
      [7000, 1.2],
    ]);
  });
});

describe('readPullCurves', () => {
  const columns = {
    rpm: [...repeatValue(900, 1199), 3000, 4000, ...repeatValue(900, 1000)],
    afr: [...repeatValue(14.7, 1199), 12.5, 11.5, ...repeatValue(14.7, 1000)],
  };
  const pull = { startMs: 119_900, endMs: 120_100 };

  it('returns the curves of a pull that spans two chunks', async () => {
    expect(await readPullCurves(toChunkReader(columns), pull)).toEqual({
      afr: [
        [3000, 12.5],
        [4000, 11.5],
      ],
      boost: [],
      lambda: [],
      ignitionAngle: [],
    });
  });

  it('reads only the chunks of the pull', async () => {
    const readChunks = jest.fn(toChunkReader(columns));

    await readPullCurves(readChunks, pull);

    expect(readChunks.mock.calls).toEqual([[1, 2]]);
  });

  it('keeps the part of a pull outside a damaged chunk', async () => {
    expect((await readPullCurves(toChunkReader(columns, [1]), pull)).afr).toEqual([[4000, 11.5]]);
  });
});
