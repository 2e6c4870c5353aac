import { Linking } from 'react-native';
import BleManager, { resetMock } from 'react-native-ble-manager';

import { createBleManagerAdapter } from './bleManagerAdapter';

jest.mock('react-native-ble-manager', () =>
  jest.requireActual('../../../test/mocks/createBleManagerMock').createBleManagerMock(),
);

beforeEach(resetMock);

it.each([
  ['unknown', 'undetermined'],
  ['unauthorized', 'denied'],
  ['off', 'granted'],
  ['on', 'granted'],
])('derives from the state %s that the permission is %s', async (state, permission) => {
  BleManager.checkState.mockResolvedValue(state);

  expect(await createBleManagerAdapter().readAvailability()).toMatchObject({ permission });
});

it('subscribes without an MTU request', async () => {
  await createBleManagerAdapter().startNotifications('logger', {
    serviceUuid: 'ffe0',
    characteristicUuid: 'ffe1',
  });

  expect(BleManager.startNotification).toHaveBeenCalledWith('logger', 'ffe0', 'ffe1');
  expect(BleManager.requestMTU).not.toHaveBeenCalled();
});

it('opens the settings to have Bluetooth switched on', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue(undefined);

  await createBleManagerAdapter().requestAdapterOn();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
