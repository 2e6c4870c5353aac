import { EventEmitter } from 'node:events';

const EVENT_NAMES = [
  'onDidUpdateState',
  'onDiscoverPeripheral',
  'onStopScan',
  'onDisconnectPeripheral',
  'onDidUpdateValueForCharacteristic',
];

const REQUEST_NAMES = [
  'start',
  'checkState',
  'enableBluetooth',
  'scan',
  'stopScan',
  'connect',
  'disconnect',
  'retrieveServices',
  'requestMTU',
  'startNotification',
  'readRSSI',
];

/** Returns the exports of react-native-ble-manager, plus `nativeEvents` to emit with and `resetMock`. */
export function createBleManagerMock() {
  const nativeEvents = new EventEmitter();
  const bleManager: Record<string, unknown> = {};

  for (const eventName of EVENT_NAMES) {
    bleManager[eventName] = (listener: (event: unknown) => void) => {
      nativeEvents.on(eventName, listener);
      return { remove: () => nativeEvents.off(eventName, listener) };
    };
  }

  function resetMock() {
    nativeEvents.removeAllListeners();
    for (const requestName of REQUEST_NAMES) bleManager[requestName] = jest.fn().mockResolvedValue(undefined);
    bleManager.checkState = jest.fn().mockResolvedValue('on');
  }

  return { __esModule: true, default: bleManager, BleScanMode: { LowLatency: 2 }, nativeEvents, resetMock };
}
