import { createRamp, repeatValue, toDriveSamples, yieldImmediately } from '../../../test/sampleColumns';
import { findPulls } from './findPulls';

describe('findPulls', () => {
  it.each([
    { name: 'meets every threshold exactly', tps: 85, sampleCount: 17, rpmGain: 800, pullCount: 1 },
    { name: 'has 84 % throttle', tps: 84, sampleCount: 17, rpmGain: 800, pullCount: 0 },
    { name: 'may have lasted under 1.5 s', tps: 85, sampleCount: 16, rpmGain: 800, pullCount: 0 },
    { name: 'gains 799 rpm', tps: 85, sampleCount: 17, rpmGain: 799, pullCount: 0 },
    { name: 'loses 1,000 rpm', tps: 85, sampleCount: 17, rpmGain: -1000, pullCount: 0 },
  ])('finds $pullCount in a run that $name', async ({ tps, sampleCount, rpmGain, pullCount }) => {
    const samples = toDriveSamples({
      tps: repeatValue(tps, sampleCount),
      rpm: createRamp(3000, 3000 + rpmGain, sampleCount),
    });

    expect(await findPulls(samples, yieldImmediately)).toHaveLength(pullCount);
  });

  it('reports the interval, RPM range, peak boost and intake temperature rise', async () => {
    const samples = toDriveSamples({
      tps: [...repeatValue(10, 10), ...repeatValue(100, 20), 0],
      rpm: [...repeatValue(2000, 10), ...createRamp(3000, 6000, 20), 6100],
      boost: [...repeatValue(0, 10), ...repeatValue(1.2, 19), 1.35, 1.6],
      iat: [...repeatValue(20, 10), ...createRamp(30, 37, 20), 45],
    });

    expect(await findPulls(samples, yieldImmediately)).toMatchObject([
      {
        startMs: 1000,
        endMs: 3000,
        focusMs: 2900,
        startRpm: 3000,
        endRpm: 6000,
        peakBoost: 1.35,
        iatRise: 7,
      },
    ]);
  });

  it('ignores a lean reading before boost has built', async () => {
    const samples = toDriveSamples({
      tps: repeatValue(100, 20),
      rpm: createRamp(3000, 6000, 20),
      boost: [0.1, 0.5, ...repeatValue(1.2, 18)],
      afr: [18.1, 14, 12.4, ...repeatValue(11.5, 17)],
    });

    expect(await findPulls(samples, yieldImmediately)).toMatchObject([{ leanestAfr: 12.4 }]);
  });

  it('measures the gain from the lowest RPM when the throttle opens before the clutch closes', async () => {
    const samples = toDriveSamples({
      tps: repeatValue(100, 20),
      rpm: [3900, 3600, ...createRamp(3300, 4200, 18)],
    });

    expect(await findPulls(samples, yieldImmediately)).toMatchObject([{ startRpm: 3300, endRpm: 4200 }]);
  });

  it('takes the RPM range of the longest gear when the throttle stays open through a shift', async () => {
    const samples = toDriveSamples({
      tps: repeatValue(100, 40),
      rpm: [...createRamp(3000, 7000, 20), ...createRamp(5000, 7100, 20)],
    });

    expect(await findPulls(samples, yieldImmediately)).toMatchObject([
      { startMs: 0, endMs: 4000, startRpm: 3000, endRpm: 7000 },
    ]);
  });

  it('does not join two short runs across a data gap', async () => {
    const samples = toDriveSamples({
      tps: [...repeatValue(100, 10), null, ...repeatValue(100, 10)],
      rpm: createRamp(3000, 7000, 21),
    });

    expect(await findPulls(samples, yieldImmediately)).toEqual([]);
  });

  it('reports null for the sensors that the car lacks', async () => {
    const samples = toDriveSamples({ tps: repeatValue(100, 20), rpm: createRamp(3000, 6000, 20) });

    expect(await findPulls(samples, yieldImmediately)).toMatchObject([
      { peakBoost: null, leanestAfr: null, leanestLambda: null, iatRise: null },
    ]);
  });
});
