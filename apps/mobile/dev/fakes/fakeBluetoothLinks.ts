import {
  BluetoothError,
  type BluetoothAdapter,
  type DisconnectEvent,
  type NotificationEvent,
} from '../../src/services/bluetoothAdapter';
import { createEventChannel } from '../../src/services/eventChannel';
import { FAKE_PERIPHERALS, type FakePeripheral } from './fakePeripherals';

type LinkMethodName =
  | 'connectPeripheral'
  | 'disconnectPeripheral'
  | 'subscribeToDisconnects'
  | 'discoverCharacteristics'
  | 'startNotifications'
  | 'subscribeToNotifications'
  | 'readRssiDbm';

export interface FakeBluetoothLinks extends Pick<BluetoothAdapter, LinkMethodName> {
  /** Drops `bytes` unless the app has subscribed to the peripheral's characteristic. */
  emitNotification: (peripheralId: string, bytes: Uint8Array) => void;
  isConnected: (peripheralId: string) => boolean;
  isSubscribed: (peripheralId: string) => boolean;
  setAttemptsRejected: (areRejected: boolean) => void;
  getAttemptCount: () => number;
  /** The number of notification and disconnect listeners. */
  getListenerCount: () => number;
  /** Ends the links to unreachable peripherals, and completes the pending attempts to reachable ones. */
  updateLinks: () => void;
}

export function createFakeBluetoothLinks(isReachable: (peripheralId: string) => boolean): FakeBluetoothLinks {
  const notifications = createEventChannel<NotificationEvent>();
  const disconnects = createEventChannel<DisconnectEvent>();
  const pendingAttempts = new Map<string, () => void>();
  const connectedIds = new Set<string>();
  const subscribedIds = new Set<string>();
  let areAttemptsRejected = false;
  let attemptCount = 0;

  function endLink(peripheralId: string, error: BluetoothError): void {
    connectedIds.delete(peripheralId);
    subscribedIds.delete(peripheralId);
    // A native event never arrives during the call that caused it.
    void Promise.resolve({ peripheralId, error }).then(disconnects.emitEvent);
  }

  function updateLinks(): void {
    for (const peripheralId of connectedIds) {
      if (isReachable(peripheralId)) continue;
      endLink(peripheralId, new BluetoothError('timeout', 'The link supervision timeout expired'));
    }
    for (const [peripheralId, resolveAttempt] of pendingAttempts) {
      if (!isReachable(peripheralId)) continue;
      pendingAttempts.delete(peripheralId);
      connectedIds.add(peripheralId);
      resolveAttempt();
    }
  }

  function getConnectedPeripheral(peripheralId: string): Promise<FakePeripheral> {
    const peripheral = FAKE_PERIPHERALS.find(({ id }) => id === peripheralId);
    return peripheral !== undefined && connectedIds.has(peripheralId)
      ? Promise.resolve(peripheral)
      : Promise.reject(new BluetoothError('disconnected', `peripheralId ${peripheralId} is not connected`));
  }

  return {
    connectPeripheral(peripheralId) {
      attemptCount += 1;
      if (areAttemptsRejected) {
        const error = new BluetoothError('failed', 'GATT status 133');
        endLink(peripheralId, error);
        return Promise.reject(error);
      }
      return new Promise((resolve) => {
        pendingAttempts.set(peripheralId, resolve);
        updateLinks();
      });
    },
    disconnectPeripheral(peripheralId) {
      pendingAttempts.delete(peripheralId);
      if (connectedIds.has(peripheralId)) {
        endLink(peripheralId, new BluetoothError('disconnected', 'The central ended the link'));
      }
      return Promise.resolve();
    },
    async discoverCharacteristics(peripheralId) {
      const { characteristic } = await getConnectedPeripheral(peripheralId);
      return [characteristic];
    },
    async startNotifications(peripheralId, { characteristicUuid }) {
      const { characteristic } = await getConnectedPeripheral(peripheralId);
      if (characteristic.characteristicUuid !== characteristicUuid) {
        throw new BluetoothError('failed', `characteristicUuid ${characteristicUuid} does not exist`);
      }
      subscribedIds.add(peripheralId);
    },
    readRssiDbm: async (peripheralId) => (await getConnectedPeripheral(peripheralId)).rssiDbm,
    subscribeToDisconnects: disconnects.subscribe,
    subscribeToNotifications: notifications.subscribe,

    emitNotification(peripheralId, bytes) {
      if (subscribedIds.has(peripheralId)) notifications.emitEvent({ peripheralId, bytes });
    },
    isConnected: (peripheralId) => connectedIds.has(peripheralId),
    isSubscribed: (peripheralId) => subscribedIds.has(peripheralId),
    setAttemptsRejected(areRejected) {
      areAttemptsRejected = areRejected;
    },
    getAttemptCount: () => attemptCount,
    getListenerCount: () => notifications.getListenerCount() + disconnects.getListenerCount(),
    updateLinks,
  };
}
