import type { CharacteristicAddress } from '../../src/services/bluetoothAdapter';
import { JSON_PROFILE } from '../jsonProfile';

export interface FakePeripheral {
  id: string;
  name: string | null;
  rssiDbm: number;
  advertisedServiceUuids: string[];
  characteristic: CharacteristicAddress;
}

/** Does not advertise its service, so it is recognized by name. */
export const SERIAL_LOGGER = {
  id: 'C4:7F:51:0A:93:E2',
  name: 'EMULOGGER',
  rssiDbm: -52,
  advertisedServiceUuids: [],
  characteristic: { serviceUuid: 'ffe0', characteristicUuid: 'ffe1' },
} satisfies FakePeripheral;

export const JSON_LOGGER = {
  id: 'D8:3A:DD:41:7C:05',
  name: 'JSON stand-in',
  rssiDbm: -86,
  advertisedServiceUuids: [JSON_PROFILE.serviceUuid],
  characteristic: JSON_PROFILE,
} satisfies FakePeripheral;

const BATTERY_SERVICE_ONLY = {
  advertisedServiceUuids: ['180f'],
  characteristic: { serviceUuid: '180f', characteristicUuid: '2a19' },
};

export const INCOMPATIBLE_DEVICE = {
  id: 'F0:99:B6:2E:18:44',
  name: 'Dash cam',
  rssiDbm: -61,
  ...BATTERY_SERVICE_ONLY,
} satisfies FakePeripheral;

export const FAKE_PERIPHERALS: readonly FakePeripheral[] = [
  SERIAL_LOGGER,
  JSON_LOGGER,
  INCOMPATIBLE_DEVICE,
  { id: '80:EA:CA:10:5B:37', name: 'Tyre sensor', rssiDbm: -77, ...BATTERY_SERVICE_ONLY },
  { id: '5C:F3:70:8D:C1:9A', name: null, rssiDbm: -91, ...BATTERY_SERVICE_ONLY },
];
