/**
 * State restoration needs no listener. The library registers the restored peripherals by itself, and
 * connecting to one of them completes at once or adopts its pending attempt.
 */
import { Platform, type EventSubscription } from 'react-native';
import BleManager, { BleScanMode, type Peripheral } from 'react-native-ble-manager';

import { BluetoothError, type Advertisement, type BluetoothAdapter } from '../../services/bluetoothAdapter';
import type { Unsubscribe } from '../../services/eventChannel';
import { createBleAvailability } from './bleAvailability';
import { throwBluetoothError, toBluetoothError, toDisconnectError } from './bleErrors';

const BASE_UUID_PATTERN = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;
/** At the default MTU of 23 bytes, the ECU's 1,920 bytes/s need 96 notifications a second. */
const PREFERRED_MTU_BYTES = 247;
const IOS_UNAVAILABLE_RSSI = 127;

function normalizeUuid(uuid: string): string {
  return uuid.toLowerCase().replace(BASE_UUID_PATTERN, '$1');
}

function toUnsubscribe(subscription: EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

/** `name` is cached by the system, so the advertised name takes precedence. */
function toAdvertisement({ id, name, rssi, advertising }: Peripheral): Advertisement {
  return {
    peripheralId: id,
    name: advertising.localName?.trim() || name?.trim() || null,
    rssiDbm: rssi,
    serviceUuids: advertising.serviceUUIDs?.map(normalizeUuid) ?? [],
  };
}

export function createBleManagerAdapter(): BluetoothAdapter {
  return {
    ...createBleAvailability(),

    startScan: () =>
      BleManager.scan({ allowDuplicates: true, scanMode: BleScanMode.LowLatency }).catch(throwBluetoothError),
    stopScan: () => BleManager.stopScan().catch(throwBluetoothError),
    subscribeToAdvertisements(listener) {
      const subscription = BleManager.onDiscoverPeripheral((peripheral) => {
        const isConnectable = peripheral.advertising.isConnectable ?? true;
        if (isConnectable && peripheral.rssi !== IOS_UNAVAILABLE_RSSI) listener(toAdvertisement(peripheral));
      });
      return toUnsubscribe(subscription);
    },
    subscribeToScanErrors(listener) {
      // `stopScan` emits status 0, and Android's `onScanFailed` emits its error code.
      const subscription = BleManager.onStopScan(({ status = 0 }) => {
        if (status !== 0) listener(new BluetoothError('failed', `Scan failed with status ${status}`));
      });
      return toUnsubscribe(subscription);
    },

    connectPeripheral: (peripheralId) => BleManager.connect(peripheralId).catch(throwBluetoothError),
    async disconnectPeripheral(peripheralId) {
      try {
        await BleManager.disconnect(peripheralId);
      } catch (rejection) {
        // The library discards unconnected peripherals when a scan starts, and on Android when Bluetooth goes off.
        const error = toBluetoothError(rejection);
        if (error.code !== 'unknownPeripheral') throw error;
      }
    },
    subscribeToDisconnects(listener) {
      const subscription = BleManager.onDisconnectPeripheral((event) =>
        listener({ peripheralId: event.peripheral, error: toDisconnectError(event) }),
      );
      return toUnsubscribe(subscription);
    },

    async discoverCharacteristics(peripheralId) {
      const { characteristics = [] } =
        await BleManager.retrieveServices(peripheralId).catch(throwBluetoothError);
      return characteristics.map(({ service, characteristic }) => ({
        serviceUuid: normalizeUuid(service),
        characteristicUuid: normalizeUuid(characteristic),
      }));
    },
    async startNotifications(peripheralId, { serviceUuid, characteristicUuid }) {
      // iOS negotiates the MTU itself and rejects the request. After a refusal the default MTU still works.
      if (Platform.OS === 'android') {
        await Promise.allSettled([BleManager.requestMTU(peripheralId, PREFERRED_MTU_BYTES)]);
      }
      await BleManager.startNotification(peripheralId, serviceUuid, characteristicUuid).catch(
        throwBluetoothError,
      );
    },
    subscribeToNotifications(listener) {
      const subscription = BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) =>
        listener({ peripheralId: peripheral, bytes: new Uint8Array(value) }),
      );
      return toUnsubscribe(subscription);
    },
    readRssiDbm: (peripheralId) => BleManager.readRSSI(peripheralId).catch(throwBluetoothError),
  };
}
