/** A stand-in interface that sends one JSON object per notification, such as `{"rpm":3450,"boost":0.82}`. */
import { CHANNEL_KEYS } from '@engine-telemetry/core/telemetry/channels';
import { addReading, type DecodeResult } from '@engine-telemetry/core/telemetry/readings';
import * as v from 'valibot';

import { BLUETOOTH_PROFILES, type BluetoothProfile } from '../src/services/bluetoothProfiles';

const frameSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object(v.entriesFromList(CHANNEL_KEYS, v.nullish(v.number()))),
  v.minEntries(1),
);

export function encodeJsonFrame(frame: v.InferOutput<typeof frameSchema>): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(frame));
}

function decodeJsonFrame(bytes: Uint8Array): DecodeResult {
  const frame = v.safeParse(frameSchema, new TextDecoder().decode(bytes));
  if (!frame.success) return { readings: {}, frameCount: 0, errorCount: 1 };

  const result: DecodeResult = { readings: {}, frameCount: 1, errorCount: 0 };
  for (const channelKey of CHANNEL_KEYS) {
    const value = frame.output[channelKey];
    if (value !== undefined) addReading(result, channelKey, value);
  }
  return result;
}

export const JSON_PROFILE: BluetoothProfile = {
  name: 'JSON stand-in',
  serviceUuid: '8d1c0001-52f4-4b7e-9a36-0c5e7f21d9b4',
  characteristicUuid: '8d1c0002-52f4-4b7e-9a36-0c5e7f21d9b4',
  createDecoder: () => ({ decodeBytes: decodeJsonFrame }),
};

export const DEV_BLUETOOTH_PROFILES: readonly BluetoothProfile[] = [...BLUETOOTH_PROFILES, JSON_PROFILE];
