import { IMPERIAL_UNITS } from '@engine-telemetry/core/telemetry/units';

import { createSnapshot, LAST_CONNECTION, OIL_ALERT } from '../../../test/companions/createSnapshot';

it('formats each value at the precision of its channel', () => {
  expect(createSnapshot().values).toEqual({
    oilTemp: { label: 'Oil temp', text: '104', unit: '°C', state: 'normal' },
    coolantTemp: { label: 'Coolant', text: '94', unit: '°C', state: 'normal' },
    oilPress: { label: 'Oil press', text: '4.6', unit: 'bar', state: 'normal' },
    boost: { label: 'Boost', text: '1.24', unit: 'bar', state: 'normal' },
    afr: { label: 'AFR', text: '11.6', unit: '', state: 'normal' },
    rpm: { label: 'RPM', text: '5840', unit: '', state: 'normal' },
  });
});

it("converts live and last values to the user's units", () => {
  expect(createSnapshot({ units: IMPERIAL_UNITS })).toMatchObject({
    values: { oilTemp: { text: '220', unit: '°F' }, boost: { text: '18.0', unit: 'psi' } },
    lastConnection: { values: { oilTemp: { text: '205', unit: '°F' } } },
  });
});

it.each([
  [
    { value: 117, state: 'warning' },
    { text: '117', state: 'warning' },
  ],
  [
    { value: 122, state: 'alert' },
    { text: '122', state: 'alert' },
  ],
  [
    { value: null, state: 'normal' },
    { text: '– –', state: 'absent' },
  ],
  [
    { value: -40, state: 'sensorFault' },
    { text: 'Fault', state: 'sensorFault' },
  ],
])('shows the gauge %j as %j', (coolantTemp, expectedValue) => {
  expect(createSnapshot({ gauges: { coolantTemp } }).values.coolantTemp).toMatchObject(expectedValue);
});

it('shows neither a value nor an alert unless the connection is live', () => {
  expect(createSnapshot({ ...OIL_ALERT, isLive: false })).toMatchObject({
    values: { oilTemp: { text: '– –', state: 'absent' } },
    alertText: null,
  });
});

it('names the newest alert and counts the others', () => {
  expect(createSnapshot({ alertChannelKeys: ['battery', 'oilTemp'] }).alertText).toBe('Low voltage +1');
});

it("uses the app's name as the title when the interface has no vehicle", () => {
  expect(createSnapshot({ vehicleName: null }).title).toBe('Engine Telemetry');
});

it.each([
  ['lost', 'just under 30 minutes of silence', { capturedAt: LAST_CONNECTION.readAt + 1_799_999 }],
  ['away', '30 minutes of silence', { capturedAt: LAST_CONNECTION.readAt + 1_800_000 }],
  ['away', 'no remembered interface', { hasRememberedInterface: false }],
  ['away', 'no connection so far', { lastConnection: null }],
])('is %s with %s', (expectedStatus, _condition, input) => {
  expect(createSnapshot({ ...input, isLive: false }).status).toBe(expectedStatus);
});
