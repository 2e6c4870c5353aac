import type { FrameDecoder } from '@engine-telemetry/core/telemetry/readings';
import { createSerialDecoder } from '@engine-telemetry/core/telemetry/serialDecoder';

import type { CharacteristicAddress } from './bluetoothAdapter';

/** The characteristic on which one kind of interface notifies, and the format of its bytes. */
export interface BluetoothProfile extends CharacteristicAddress {
  name: string;
  /** Uppercase. Identifies an interface that does not advertise `serviceUuid`. */
  advertisedNamePrefix?: string;
  createDecoder: () => FrameDecoder;
}

export const BLUETOOTH_PROFILES: readonly BluetoothProfile[] = [
  {
    name: 'EDL-1 or HM-10',
    advertisedNamePrefix: 'EMULOGGER',
    serviceUuid: 'ffe0',
    characteristicUuid: 'ffe1',
    createDecoder: createSerialDecoder,
  },
  {
    name: 'Nordic UART',
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    createDecoder: createSerialDecoder,
  },
  {
    name: 'Microchip UART',
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    createDecoder: createSerialDecoder,
  },
];
