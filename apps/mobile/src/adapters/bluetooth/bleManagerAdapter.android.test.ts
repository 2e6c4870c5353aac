import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { resetMock } from 'react-native-ble-manager';

import { createBleManagerAdapter } from './bleManagerAdapter';

jest.mock('react-native-ble-manager', () =>
  jest.requireActual('../../../test/mocks/createBleManagerMock').createBleManagerMock(),
);

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;

const setApiLevel = (apiLevel) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

beforeEach(() => {
  resetMock();
  setApiLevel(31);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

it.each([
  [30, [ACCESS_FINE_LOCATION]],
  [31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
])('requests on API level %i the permissions %j', async (apiLevel, expectedPermissions) => {
  setApiLevel(apiLevel);

  await createBleManagerAdapter().requestPermission();

  expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(expectedPermissions);
});

it.each([
  ['denied', 'undetermined'],
  ['never_ask_again', 'denied'],
])('emits the request result %s as %s', async (result, permission) => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({
    [BLUETOOTH_SCAN]: result,
    [BLUETOOTH_CONNECT]: result,
  });
  const adapter = createBleManagerAdapter();
  const availability = new Promise(adapter.subscribeToAvailability);

  await adapter.requestPermission();

  expect(await availability).toMatchObject({ permission });
});

it('is not granted with only one of the two permissions', async () => {
  PermissionsAndroid.check.mockImplementation(async (permission) => permission === BLUETOOTH_SCAN);

  expect(await createBleManagerAdapter().readAvailability()).toMatchObject({ permission: 'undetermined' });
});

it('notices a blocked permission that was granted in the settings', async () => {
  PermissionsAndroid.requestMultiple.mockResolvedValue({ [BLUETOOTH_SCAN]: 'never_ask_again' });
  const adapter = createBleManagerAdapter();
  await adapter.requestPermission();

  PermissionsAndroid.check.mockResolvedValue(true);

  expect(await adapter.readAvailability()).toMatchObject({ permission: 'granted' });
});

it.each(['turning_on', 'turning_off'])('reports the state %s as off', async (state) => {
  BleManager.checkState.mockResolvedValue(state);

  expect(await createBleManagerAdapter().readAvailability()).toMatchObject({ adapterState: 'off' });
});

it('reports a device without Bluetooth as unsupported', async () => {
  BleManager.start.mockRejectedValue('No bluetooth support');
  BleManager.checkState.mockResolvedValue('unsupported');

  expect(await createBleManagerAdapter().readAvailability()).toMatchObject({ adapterState: 'unsupported' });
});

it('subscribes when the MTU request is refused', async () => {
  BleManager.requestMTU.mockRejectedValue('Request MTU failed');

  await createBleManagerAdapter().startNotifications('logger', {
    serviceUuid: 'ffe0',
    characteristicUuid: 'ffe1',
  });

  expect(BleManager.requestMTU).toHaveBeenCalledWith('logger', 247);
  expect(BleManager.startNotification).toHaveBeenCalledWith('logger', 'ffe0', 'ffe1');
});

it('does not reject when the user declines to switch Bluetooth on', async () => {
  BleManager.enableBluetooth.mockRejectedValue('User refused to enable');

  await expect(createBleManagerAdapter().requestAdapterOn()).resolves.toBeUndefined();
});
