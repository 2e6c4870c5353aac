import {
  formatChannelValue,
  formatChannelValueWithUnit,
  formatDistance,
  IMPERIAL_UNITS,
  METRIC_UNITS,
  toDisplayDifference,
  toStoredValue,
} from './units';

it.each([
  ['oilTemp', 120, METRIC_UNITS, '120 °C'],
  ['oilTemp', 120, IMPERIAL_UNITS, '248 °F'],
  ['coolantTemp', -6, METRIC_UNITS, '−6 °C'],
  ['speed', 100, IMPERIAL_UNITS, '62 mph'],
  ['boost', 1.24, IMPERIAL_UNITS, '18.0 psi'],
  ['boost', 1.24, { unitSystem: 'imperial', pressureUnit: 'bar' }, '1.24 bar'],
  ['oilPress', 5.1, { unitSystem: 'metric', pressureUnit: 'kPa' }, '510 kPa'],
  ['manifoldPressure', 200, IMPERIAL_UNITS, '29.0 psi'],
  ['afr', 11.8, METRIC_UNITS, '11.8:1'],
  ['lambda', 0.8, METRIC_UNITS, '0.80'],
] as const)('formats %s %d in %j as %s', (channelKey, value, units, expected) => {
  expect(formatChannelValueWithUnit(channelKey, value, units)).toBe(expected);
});

it('formats null as dashes', () => {
  expect(formatChannelValue('rpm', null, METRIC_UNITS)).toBe('– –');
});

it('converts a typed Fahrenheit value to Celsius', () => {
  expect(toStoredValue('oilTemp', 248, IMPERIAL_UNITS)).toBeCloseTo(120);
});

it('converts a temperature difference without the offset', () => {
  expect(toDisplayDifference('oilTemp', 3, IMPERIAL_UNITS)).toBeCloseTo(5.4);
});

it('formats a distance in miles under imperial units', () => {
  expect(formatDistance(46.8, IMPERIAL_UNITS)).toEqual({ value: '29.1', unit: 'mi' });
});
