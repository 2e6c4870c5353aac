import type { SecureStorage } from '../../src/services/secureStorage';

type ItemStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

function createMemoryStorage(): ItemStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
  };
}

/** With the browser's `localStorage` as `storage`, a sign-in survives a reload of the preview. */
export function createFakeSecureStorage(storage = createMemoryStorage()): SecureStorage {
  return {
    readItem: (key) => Promise.resolve(storage.getItem(key)),
    writeItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    deleteItem: (key) => Promise.resolve(storage.removeItem(key)),
  };
}
