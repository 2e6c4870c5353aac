import { PermissionsAndroid } from 'react-native';
import BleManager, { nativeEvents, resetMock } from 'react-native-ble-manager';

import { createBleManagerAdapter } from './bleManagerAdapter';

jest.mock('react-native-ble-manager', () =>
  jest.requireActual('../../../test/mocks/createBleManagerMock').createBleManagerMock(),
);

beforeEach(() => {
  resetMock();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
});

describe('starting', () => {
  it('does not start the library before the first read', () => {
    createBleManagerAdapter().subscribeToAvailability(jest.fn());

    expect(BleManager.start).not.toHaveBeenCalled();
  });

  it('starts the library once, with a restore identifier', async () => {
    const adapter = createBleManagerAdapter();

    await Promise.all([adapter.readAvailability(), adapter.readAvailability()]);

    expect(BleManager.start.mock.calls).toEqual([
      [{ showAlert: false, restoreIdentifierKey: 'engine-telemetry-central' }],
    ]);
  });

  it('receives a state that is emitted during start', async () => {
    BleManager.start.mockImplementation(async () => nativeEvents.emit('onDidUpdateState', { state: 'on' }));
    const adapter = createBleManagerAdapter();
    const availability = new Promise(adapter.subscribeToAvailability);

    await adapter.readAvailability();

    expect(await availability).toEqual({ adapterState: 'on', permission: 'granted' });
  });

  it('does not check the state while start is pending', async () => {
    BleManager.start.mockReturnValue(new Promise(() => undefined));

    createBleManagerAdapter().readAvailability();
    await new Promise(setImmediate);

    expect(BleManager.checkState).not.toHaveBeenCalled();
  });
});

describe('scanning', () => {
  function discoverPeripheral(peripheral) {
    const advertisements = [];
    createBleManagerAdapter().subscribeToAdvertisements((advertisement) =>
      advertisements.push(advertisement),
    );
    nativeEvents.emit('onDiscoverPeripheral', { id: 'logger', rssi: -52, advertising: {}, ...peripheral });
    return advertisements;
  }

  it('scans without a filter or a time limit', async () => {
    await createBleManagerAdapter().startScan();

    expect(BleManager.scan).toHaveBeenCalledWith({ allowDuplicates: true, scanMode: 2 });
  });

  it('prefers the advertised name to the cached one', () => {
    const [advertisement] = discoverPeripheral({ name: 'HMSoft', advertising: { localName: 'EMULOGGER ' } });

    expect(advertisement.name).toBe('EMULOGGER');
  });

  it('reports a peripheral without a name or services', () => {
    expect(discoverPeripheral({})).toEqual([
      { peripheralId: 'logger', name: null, rssiDbm: -52, serviceUuids: [] },
    ]);
  });

  it.each([{ advertising: { isConnectable: false } }, { advertising: { isConnectable: 0 } }, { rssi: 127 }])(
    'ignores an advertisement with %j',
    (peripheral) => {
      expect(discoverPeripheral(peripheral)).toEqual([]);
    },
  );

  it.each([
    [0, 0],
    [2, 1],
  ])('turns scan status %i into %i errors', (status, expectedErrorCount) => {
    const listener = jest.fn();
    createBleManagerAdapter().subscribeToScanErrors(listener);

    nativeEvents.emit('onStopScan', { status });

    expect(listener).toHaveBeenCalledTimes(expectedErrorCount);
  });
});

describe('links', () => {
  it.each([
    ['FFE0', 'ffe0'],
    ['0000FFE0-0000-1000-8000-00805F9B34FB', 'ffe0'],
    ['6E400001-B5A3-F393-E0A9-E50E24DCCA9E', '6e400001-b5a3-f393-e0a9-e50e24dcca9e'],
  ])('normalizes the UUID %s', async (uuid, expectedUuid) => {
    BleManager.retrieveServices.mockResolvedValue({
      characteristics: [{ service: uuid, characteristic: uuid }],
    });

    expect(await createBleManagerAdapter().discoverCharacteristics('logger')).toEqual([
      { serviceUuid: expectedUuid, characteristicUuid: expectedUuid },
    ]);
  });

  it('emits a notification as bytes', () => {
    const listener = jest.fn();
    createBleManagerAdapter().subscribeToNotifications(listener);

    nativeEvents.emit('onDidUpdateValueForCharacteristic', { peripheral: 'logger', value: [1, 163] });

    expect(listener).toHaveBeenCalledWith({ peripheralId: 'logger', bytes: Uint8Array.of(1, 163) });
  });

  it('emits a disconnect with its peripheral', () => {
    const listener = jest.fn();
    createBleManagerAdapter().subscribeToDisconnects(listener);

    nativeEvents.emit('onDisconnectPeripheral', { peripheral: 'logger' });

    expect(listener.mock.lastCall).toMatchObject([
      { peripheralId: 'logger', error: { code: 'disconnected' } },
    ]);
  });

  it('removes the native listener on unsubscribe', () => {
    const unsubscribe = createBleManagerAdapter().subscribeToNotifications(jest.fn());

    unsubscribe();

    expect(nativeEvents.listenerCount('onDidUpdateValueForCharacteristic')).toBe(0);
  });

  it('rejects with an error when the library rejects with a string', async () => {
    BleManager.connect.mockRejectedValue('Device disconnected');

    await expect(createBleManagerAdapter().connectPeripheral('logger')).rejects.toMatchObject({
      name: 'BluetoothError',
      message: 'Device disconnected',
    });
  });

  it('treats a peripheral that the library has discarded as disconnected', async () => {
    BleManager.disconnect.mockRejectedValue('Peripheral not found');

    await expect(createBleManagerAdapter().disconnectPeripheral('logger')).resolves.toBeUndefined();
  });

  it('reads the signal strength', async () => {
    BleManager.readRSSI.mockResolvedValue(-67);

    expect(await createBleManagerAdapter().readRssiDbm('logger')).toBe(-67);
  });
});
