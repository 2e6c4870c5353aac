import { PermissionsAndroid, Platform, type Permission } from 'react-native';

import type { PermissionStatus } from '../../services/permissionStatus';

const ANDROID_12_API_LEVEL = 31;

interface BleAndroidPermission {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
}

function listRequiredPermissions(): Permission[] {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export function createBleAndroidPermission(): BleAndroidPermission {
  // Only the result of a request tells that Android will not show the prompt again.
  let isPromptBlocked = false;

  return {
    async getPermissionStatus() {
      const grants = await Promise.all(
        listRequiredPermissions().map((name) => PermissionsAndroid.check(name)),
      );
      if (grants.every(Boolean)) return 'granted';
      return isPromptBlocked ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      const results = await PermissionsAndroid.requestMultiple(listRequiredPermissions());
      isPromptBlocked = Object.values(results).includes('never_ask_again');
    },
  };
}
