import { IMPERIAL_UNITS, METRIC_UNITS } from '../telemetry/units';
import { getThresholdScale, parseThreshold, toStoredThreshold } from './thresholdScale';

it.each([
  ['oilTemp', METRIC_UNITS, { min: 60, max: 160, step: 1 }],
  ['oilTemp', IMPERIAL_UNITS, { min: 140, max: 320, step: 1 }],
  ['coolantTemp', METRIC_UNITS, { min: 60, max: 130, step: 1 }],
  ['boost', METRIC_UNITS, { min: 0.3, max: 4, step: 0.05 }],
  ['boost', IMPERIAL_UNITS, { min: 4.5, max: 58, step: 0.5 }],
] as const)('keeps the %s scale in %j inside the stored range', (channelKey, units, expected) => {
  expect(getThresholdScale(channelKey, units)).toMatchObject(expected);
});

it('stores 221 °F as exactly 105 °C', () => {
  expect(toStoredThreshold('coolantTemp', 221, IMPERIAL_UNITS)).toBe(105);
});

it('limits a threshold to the end of its scale', () => {
  expect(toStoredThreshold('oilTemp', 161, METRIC_UNITS)).toBe(160);
});

it.each(['1.5', '1,5', ' 1,5 Bar '])('parses the typed pressure %j', (text) => {
  expect(parseThreshold(text, getThresholdScale('oilPress', METRIC_UNITS))).toEqual({ displayValue: 1.5 });
});

it.each(['', 'low', '9', '2 psi'])('names the range for the typed pressure %j', (text) => {
  expect(parseThreshold(text, getThresholdScale('oilPress', METRIC_UNITS))).toEqual({
    errorMessage: 'Enter a number from 0.5 to 5.0.',
  });
});
