import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../../services/secureStorage';

// A drive that ends while the phone is locked must still upload, and a backup must not carry the token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createExpoSecureStorage(): SecureStorage {
  return {
    readItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    writeItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
