import { toBluetoothError, toDisconnectError } from './bleErrors';

it.each([
  ['Peripheral did disconnect: 5f2a', 'disconnected'],
  ['Peripheral not found or not connected', 'disconnected'],
  ['Device disconnected', 'disconnected'],
  ['Device is not connected', 'disconnected'],
  ['Could not find peripheral 5f2a.', 'unknownPeripheral'],
  ['Peripheral not found', 'unknownPeripheral'],
  ['Invalid peripheral uuid', 'unknownPeripheral'],
  ['Failed to start service discovery', 'failed'],
  [{ domain: 'CBErrorDomain', code: 6, message: 'Timed out' }, 'timeout'],
  [{ domain: 'CBATTErrorDomain', code: 6, message: 'Request not supported' }, 'failed'],
  [new Error('Native module failed'), 'failed'],
  [undefined, 'failed'],
])('maps the rejection %p to %s', (rejection, expectedCode) => {
  expect(toBluetoothError(rejection).code).toBe(expectedCode);
});

it('keeps the message of a Core Bluetooth error', () => {
  expect(toBluetoothError({ domain: 'CBErrorDomain', code: 0, message: 'Unknown' }).message).toBe('Unknown');
});

it.each([
  [{ status: 8 }, 'timeout', 'Disconnected with status 8'],
  [{ status: 19 }, 'disconnected', 'Disconnected with status 19'],
  [{ domain: 'CBErrorDomain', code: 6 }, 'timeout', 'Disconnected with CBErrorDomain 6'],
  [{}, 'disconnected', 'Disconnected with status 0'],
])('maps the disconnect event %j to %s', (event, code, message) => {
  expect(toDisconnectError(event)).toMatchObject({ code, message });
});
