import { BLUETOOTH_PROFILES } from '../../services/bluetoothProfiles';
import { advertisesProfile, selectProfile } from './profileMatching';

it.each([
  ['EDL-1 or HM-10', 'ffe0', 'ffe1'],
  ['Nordic UART', '6e400001-b5a3-f393-e0a9-e50e24dcca9e', '6e400003-b5a3-f393-e0a9-e50e24dcca9e'],
  ['Microchip UART', '49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-1e4d-4bd9-ba61-23c647249616'],
])('selects the %s profile by its characteristic', (expectedName, serviceUuid, characteristicUuid) => {
  const characteristics = [
    { serviceUuid: '180a', characteristicUuid: '2a29' },
    { serviceUuid, characteristicUuid },
  ];

  expect(selectProfile(BLUETOOTH_PROFILES, characteristics).name).toBe(expectedName);
});

it('refuses a known service that lacks the notify characteristic', () => {
  const characteristics = [{ serviceUuid: 'ffe0', characteristicUuid: 'ffe4' }];

  expect(() => selectProfile(BLUETOOTH_PROFILES, characteristics)).toThrow('[ffe0/ffe4]');
});

it.each([
  { name: 'EmuLogger 2', serviceUuids: [], expected: true },
  { name: null, serviceUuids: ['ffe0'], expected: true },
  { name: 'Headphones', serviceUuids: ['180f'], expected: false },
])(
  'advertisesProfile is $expected for name $name and services $serviceUuids',
  ({ expected, ...advertisement }) => {
    expect(advertisesProfile(BLUETOOTH_PROFILES, advertisement)).toBe(expected);
  },
);
