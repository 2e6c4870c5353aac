/** Maps the failures of react-native-ble-manager to `BluetoothError`. */
import type { BleDisconnectPeripheralEvent } from 'react-native-ble-manager';
import * as v from 'valibot';

import { BluetoothError, type BluetoothErrorCode } from '../../services/bluetoothAdapter';

const GATT_CONNECTION_TIMEOUT_STATUS = 8;
const CORE_BLUETOOTH_DOMAIN = 'CBErrorDomain';

/** `CBError.Code` values: notConnected, connectionTimeout, peripheralDisconnected and unknownDevice. */
const CORE_BLUETOOTH_CODES: Partial<Record<number, BluetoothErrorCode>> = {
  3: 'disconnected',
  6: 'timeout',
  7: 'disconnected',
  12: 'unknownPeripheral',
};

/** The first match applies. */
const MESSAGE_PATTERNS: { pattern: RegExp; code: BluetoothErrorCode }[] = [
  { pattern: /disconnect|not connected/i, code: 'disconnected' },
  {
    pattern: /could not find peripheral|peripheral not found|invalid peripheral uuid|wrong uuid format/i,
    code: 'unknownPeripheral',
  },
];

const errorObjectSchema = v.object({
  message: v.string(),
  domain: v.optional(v.string()),
  code: v.optional(v.number()),
});

function findCoreBluetoothCode(error: { domain?: string; code?: number }): BluetoothErrorCode | undefined {
  if (error.domain !== CORE_BLUETOOTH_DOMAIN || error.code === undefined) return undefined;
  return CORE_BLUETOOTH_CODES[error.code];
}

/** Most rejections are strings. iOS passes a Core Bluetooth failure as `{ domain, code, message }`. */
export function toBluetoothError(rejection: unknown): BluetoothError {
  if (typeof rejection === 'string') {
    const code = MESSAGE_PATTERNS.find(({ pattern }) => pattern.test(rejection))?.code;
    return new BluetoothError(code ?? 'failed', rejection);
  }
  if (v.is(errorObjectSchema, rejection)) {
    const code = findCoreBluetoothCode(rejection);
    return new BluetoothError(code ?? 'failed', rejection.message, { cause: rejection });
  }
  return new BluetoothError('failed', 'Native error without a message', { cause: rejection });
}

export function throwBluetoothError(rejection: unknown): never {
  throw toBluetoothError(rejection);
}

/** Android sets `status`. iOS sets `domain` and `code`, or neither for a disconnect that the app requested. */
export function toDisconnectError(event: BleDisconnectPeripheralEvent): BluetoothError {
  const isTimeout =
    event.status === GATT_CONNECTION_TIMEOUT_STATUS || findCoreBluetoothCode(event) === 'timeout';
  const message = `Disconnected with ${event.domain ?? 'status'} ${event.code ?? event.status ?? 0}`;
  return new BluetoothError(isTimeout ? 'timeout' : 'disconnected', message);
}
