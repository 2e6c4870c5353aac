import { IMPERIAL_UNITS } from '../telemetry/units';
import { type DriveStatisticKey, getDriveStatistic } from './driveStatistics';
import type { DriveSummary } from './driveSummary';

const summary: DriveSummary = {
  distanceKm: 46.8,
  maxSpeed: 194,
  maxBoost: null,
  maxRpm: 7210,
  maxOilTemp: 123,
  maxCoolantTemp: 98,
  alertCount: 1,
  alertChannels: ['oilTemp'],
  pullCount: 0,
  routeThumbnail: [],
  speedThumbnail: [],
};

describe('getDriveStatistic', () => {
  it.each<[DriveStatisticKey, string, string, boolean]>([
    ['duration', '24:06', '', false],
    ['distance', '29.1', 'mi', false],
    ['maxSpeed', '121', 'mph', false],
    ['maxBoost', '– –', '', false],
    ['maxRpm', '7210', '', false],
    ['maxOilTemp', '253', '°F', true],
    ['maxCoolantTemp', '208', '°F', false],
  ])('shows %s as "%s" "%s"', (key, value, unit, isAlert) => {
    expect(getDriveStatistic({ sampleCount: 14_460, summary }, key, IMPERIAL_UNITS)).toMatchObject({
      value,
      unit,
      isAlert,
    });
  });
});
