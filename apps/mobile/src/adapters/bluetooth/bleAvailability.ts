import { Linking, Platform } from 'react-native';
import BleManager, { type BleState } from 'react-native-ble-manager';

import type { BluetoothAdapter, BluetoothAvailability } from '../../services/bluetoothAdapter';
import { createEventChannel } from '../../services/eventChannel';
import { createBleAndroidPermission } from './bleAndroidPermission';
import { throwBluetoothError } from './bleErrors';

/** With this key, iOS relaunches a terminated app for its link or pending attempt. It must never change. */
const RESTORE_IDENTIFIER_KEY = 'engine-telemetry-central';

/** iOS reports its permission only through the state. On Android, `permission` is replaced. */
const AVAILABILITY_BY_STATE: Record<`${BleState}`, BluetoothAvailability> = {
  on: { adapterState: 'on', permission: 'granted' },
  off: { adapterState: 'off', permission: 'granted' },
  turning_on: { adapterState: 'off', permission: 'granted' },
  turning_off: { adapterState: 'off', permission: 'granted' },
  resetting: { adapterState: 'unknown', permission: 'granted' },
  unknown: { adapterState: 'unknown', permission: 'undetermined' },
  unauthorized: { adapterState: 'unknown', permission: 'denied' },
  unsupported: { adapterState: 'unsupported', permission: 'undetermined' },
};

type BleAvailability = Pick<
  BluetoothAdapter,
  'readAvailability' | 'subscribeToAvailability' | 'requestPermission' | 'requestAdapterOn'
>;

export function createBleAvailability(): BleAvailability {
  const androidPermission = Platform.OS === 'android' ? createBleAndroidPermission() : undefined;
  const changes = createEventChannel<BluetoothAvailability>();
  let latestState: `${BleState}` = 'unknown';
  let startPromise: Promise<void> | undefined;

  async function getAvailability(): Promise<BluetoothAvailability> {
    const androidStatus = await androidPermission?.getPermissionStatus();
    const { adapterState, permission } = AVAILABILITY_BY_STATE[latestState];
    return { adapterState, permission: androidStatus ?? permission };
  }

  async function startManager(): Promise<void> {
    // The listener precedes `start`, which emits the first state. It must not call `checkState`, which emits too.
    BleManager.onDidUpdateState(async ({ state }) => {
      latestState = state;
      changes.emitEvent(await getAvailability());
    });
    try {
      await BleManager.start({ showAlert: false, restoreIdentifierKey: RESTORE_IDENTIFIER_KEY });
    } catch (rejection) {
      // On an Android device without Bluetooth, `checkState` goes on to report `unsupported`.
      if (rejection !== 'No bluetooth support') throwBluetoothError(rejection);
    }
  }

  return {
    subscribeToAvailability: changes.subscribe,
    async readAvailability() {
      startPromise ??= startManager();
      await startPromise;
      latestState = await BleManager.checkState();
      return getAvailability();
    },
    /** iOS has no request: its prompt belongs to `start`. */
    async requestPermission() {
      await androidPermission?.requestPermission();
      changes.emitEvent(await getAvailability());
    },
    async requestAdapterOn() {
      if (Platform.OS === 'ios') return Linking.openSettings();
      try {
        await BleManager.enableBluetooth();
      } catch (rejection) {
        if (rejection !== 'User refused to enable') throwBluetoothError(rejection);
      }
    },
  };
}
