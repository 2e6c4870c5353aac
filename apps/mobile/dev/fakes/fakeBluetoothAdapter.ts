import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  BluetoothError,
  type AdapterState,
  type Advertisement,
  type BluetoothAdapter,
  type BluetoothAvailability,
} from '../../src/services/bluetoothAdapter';
import type { CancelTimer, Clock } from '../../src/services/clock';
import { createEventChannel } from '../../src/services/eventChannel';
import { createFakeBluetoothLinks, type FakeBluetoothLinks } from './fakeBluetoothLinks';
import { FAKE_PERIPHERALS } from './fakePeripherals';
import { createFakePermission, type FakePermission } from './fakePermission';

const ADVERTISING_INTERVAL_MS = 400;

interface FakeBluetoothState {
  adapterState: AdapterState;
  /** True once the app has made the call that shows the permission prompt on iOS. */
  isStarted: boolean;
  isScanning: boolean;
  peripheralIdsInRange: string[];
}

export interface FakeBluetoothAdapter extends BluetoothAdapter, FakeBluetoothLinks {
  store: StoreApi<FakeBluetoothState>;
  permissionStore: FakePermission['permissionStore'];
  setAdapterState: (adapterState: AdapterState) => void;
  setPeripheralInRange: (peripheralId: string, isInRange: boolean) => void;
  failScan: () => void;
}

export function createFakeBluetoothAdapter(hardwareClock: Clock): FakeBluetoothAdapter {
  const store = createStore<FakeBluetoothState>(() => ({
    adapterState: 'on',
    isStarted: false,
    isScanning: false,
    peripheralIdsInRange: FAKE_PERIPHERALS.map(({ id }) => id),
  }));
  const { permissionStore, requestPermission } = createFakePermission();
  const availabilityChanges = createEventChannel<BluetoothAvailability>();
  const advertisements = createEventChannel<Advertisement>();
  const scanErrors = createEventChannel<BluetoothError>();
  const links = createFakeBluetoothLinks(isReachable);
  let stopAdvertising: CancelTimer | undefined;

  function getAvailability(): BluetoothAvailability {
    return { adapterState: store.getState().adapterState, permission: permissionStore.getState().status };
  }

  function isReachable(peripheralId: string): boolean {
    const { adapterState, permission } = getAvailability();
    const isInRange = store.getState().peripheralIdsInRange.includes(peripheralId);
    return adapterState === 'on' && permission === 'granted' && isInRange;
  }

  /** A connected peripheral does not advertise. */
  function emitAdvertisements(): void {
    for (const { id, name, rssiDbm, advertisedServiceUuids } of FAKE_PERIPHERALS) {
      if (!isReachable(id) || links.isConnected(id)) continue;
      advertisements.emitEvent({ peripheralId: id, name, rssiDbm, serviceUuids: advertisedServiceUuids });
    }
  }

  function setScanning(isScanning: boolean): void {
    stopAdvertising?.();
    if (isScanning) {
      stopAdvertising = hardwareClock.startInterval(emitAdvertisements, ADVERTISING_INTERVAL_MS);
    }
    store.setState({ isScanning });
  }

  function applyStateChange(): void {
    availabilityChanges.emitEvent(getAvailability());
    links.updateLinks();
  }

  store.subscribe(applyStateChange);
  permissionStore.subscribe(applyStateChange);

  return {
    ...links,
    readAvailability() {
      store.setState({ isStarted: true });
      return Promise.resolve(getAvailability());
    },
    subscribeToAvailability: (listener) =>
      availabilityChanges.subscribe((availability) => {
        if (store.getState().isStarted) listener(availability);
      }),
    async requestPermission() {
      await requestPermission();
    },
    requestAdapterOn: () => Promise.resolve(store.setState({ adapterState: 'on' })),
    startScan: () => Promise.resolve(setScanning(true)),
    stopScan: () => Promise.resolve(setScanning(false)),
    subscribeToAdvertisements: advertisements.subscribe,
    subscribeToScanErrors: scanErrors.subscribe,

    store,
    permissionStore,
    setAdapterState: (adapterState) => store.setState({ adapterState }),
    setPeripheralInRange(peripheralId, isInRange) {
      const otherIds = store.getState().peripheralIdsInRange.filter((id) => id !== peripheralId);
      store.setState({ peripheralIdsInRange: isInRange ? [...otherIds, peripheralId] : otherIds });
    },
    failScan() {
      setScanning(false);
      scanErrors.emitEvent(new BluetoothError('failed', 'Scan failed with status 2'));
    },
  };
}
