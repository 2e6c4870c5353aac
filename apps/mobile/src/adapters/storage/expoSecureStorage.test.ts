import * as SecureStore from 'expo-secure-store';

import { createExpoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

describe('createExpoSecureStorage', () => {
  it('writes an item that is readable after the first unlock, on this device only', async () => {
    await createExpoSecureStorage().writeItem('key', 'secret');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'secret', { keychainAccessible: 1 });
  });

  it('deletes an item', async () => {
    await createExpoSecureStorage().deleteItem('key');

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('key', { keychainAccessible: 1 });
  });

  it('rejects on a read error instead of reporting the item as absent', async () => {
    jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(createExpoSecureStorage().readItem('key')).rejects.toThrow(
      'User interaction is not allowed',
    );
  });
});
