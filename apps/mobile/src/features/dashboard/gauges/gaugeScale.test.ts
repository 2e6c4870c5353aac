import { IMPERIAL_UNITS, METRIC_UNITS } from '@engine-telemetry/core/telemetry/units';

import { getDialTicks } from './gaugeScale';

it.each([
  ['rpm', METRIC_UNITS, '0 1 2 3 4 5 6 7 8 9'],
  ['boost', METRIC_UNITS, '−1 0 1 2'],
  ['boost', IMPERIAL_UNITS, '−10 0 10 20'],
  ['oilTemp', IMPERIAL_UNITS, '150 200 250 300'],
  ['lambda', METRIC_UNITS, '0.8 1.0 1.2'],
])('labels the %s dial in %j with %s', (channelKey, units, expectedLabels) => {
  const labels = getDialTicks(channelKey, units).flatMap(({ label }) => label ?? []);

  expect(labels.join(' ')).toBe(expectedLabels);
});
