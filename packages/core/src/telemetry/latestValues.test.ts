import { createLatestValues } from './latestValues';
import type { Readings } from './readings';

function createValuesWith(readings: Readings) {
  const latestValues = createLatestValues();
  latestValues.applyReadings(readings, 0);
  return latestValues;
}

it.each([
  [3_000, 850],
  [3_001, null],
])('reads an RPM that is %d ms old as %s', (timeMs, expected) => {
  expect(createValuesWith({ rpm: 850 }).getValue('rpm', timeMs)).toBe(expected);
});

it('expires a channel that stops while the others go on', () => {
  const latestValues = createValuesWith({ rpm: 850, oilTemp: 98 });

  latestValues.applyReadings({ rpm: 900 }, 3_500);

  expect(latestValues.getValues(3_500)).toMatchObject({ rpm: 900, oilTemp: null });
});

it('reads boost as 0 at altitude when manifold and barometric pressure are both 80 kPa', () => {
  expect(createValuesWith({ manifoldPressure: 80, barometricPressure: 80 }).getValue('boost', 0)).toBe(0);
});

it('derives boost from 101.3 kPa until barometric pressure arrives', () => {
  expect(createValuesWith({ manifoldPressure: 200 }).getValue('boost', 0)).toBeCloseTo(0.987);
});

it.each([
  [0b00001, 'coolantTemp'],
  [0b00010, 'iat'],
  [0b00100, 'boost'],
  [0b01000, 'lambda'],
  [0b10000, 'egt'],
] as const)('with faultFlags %d reads %s as null', (faultFlags, channelKey) => {
  const latestValues = createValuesWith({
    coolantTemp: 90,
    iat: 30,
    manifoldPressure: 100,
    lambda: 1,
    egt: 700,
    faultFlags,
  });

  expect(latestValues.getValue(channelKey, 0)).toBeNull();
});

it('does not mask a new reading with stale fault flags', () => {
  const latestValues = createValuesWith({ faultFlags: 1 });

  latestValues.applyReadings({ coolantTemp: 90 }, 10_000);

  expect(latestValues.getValue('coolantTemp', 10_000)).toBe(90);
});
