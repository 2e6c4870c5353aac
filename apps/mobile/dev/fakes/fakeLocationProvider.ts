import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEventChannel } from '../../src/services/eventChannel';
import type { LocationAccess, LocationFix, LocationProvider } from '../../src/services/locationProvider';
import type { PermissionStatus } from '../../src/services/permissionStatus';
import { createFakePermission, type FakePermission } from './fakePermission';

interface FakeLocationState {
  areServicesEnabled: boolean;
  isPrecise: boolean;
  isUpdating: boolean;
}

export interface FakeLocationProvider extends LocationProvider, Pick<FakePermission, 'permissionStore'> {
  store: StoreApi<FakeLocationState>;
  /** The fix is dropped unless updates have been started. */
  emitFix: (fix: LocationFix) => void;
}

export function createFakeLocationProvider(): FakeLocationProvider {
  const { permissionStore, getPermissionStatus, requestPermission } = createFakePermission();
  const store = createStore<FakeLocationState>(() => ({
    areServicesEnabled: true,
    isPrecise: true,
    isUpdating: false,
  }));
  const fixes = createEventChannel<LocationFix>();

  function toAccess(status: PermissionStatus): LocationAccess {
    const { areServicesEnabled, isPrecise } = store.getState();
    if (!areServicesEnabled) return 'servicesOff';
    return status === 'granted' && !isPrecise ? 'approximate' : status;
  }

  return {
    store,
    permissionStore,
    getAccess: async () => toAccess(await getPermissionStatus()),
    requestAccess: async () => toAccess(await requestPermission()),
    startUpdates: () => Promise.resolve(store.setState({ isUpdating: true })),
    stopUpdates: () => Promise.resolve(store.setState({ isUpdating: false })),
    subscribeToFixes: fixes.subscribe,
    emitFix(fix) {
      const isGranted = toAccess(permissionStore.getState().status) === 'granted';
      if (isGranted && store.getState().isUpdating) fixes.emitEvent(fix);
    },
  };
}
