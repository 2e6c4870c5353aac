import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '../../src/services/permissionStatus';

interface FakePermissionState {
  status: PermissionStatus;
  /** The user's response when a request finds `status` undetermined. */
  promptResult: PermissionStatus;
}

export interface FakePermission {
  permissionStore: StoreApi<FakePermissionState>;
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export function createFakePermission(): FakePermission {
  const permissionStore = createStore<FakePermissionState>(() => ({
    status: 'granted',
    promptResult: 'granted',
  }));
  const getPermissionStatus = (): Promise<PermissionStatus> =>
    Promise.resolve(permissionStore.getState().status);
  return {
    permissionStore,
    getPermissionStatus,
    requestPermission() {
      const { status, promptResult } = permissionStore.getState();
      if (status === 'undetermined') permissionStore.setState({ status: promptResult });
      return getPermissionStatus();
    },
  };
}
