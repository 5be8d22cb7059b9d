import { setItemAsync } from 'expo-secure-store';

import { expoSecureStorage } from '../expoSecureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => expoSecureStorage.setItem('token', 'secret'));

it('reads a stored secret', async () => {
  expect(await expoSecureStorage.getItem('token')).toBe('secret');
});

it('returns null for a removed secret', async () => {
  await expoSecureStorage.removeItem('token');

  expect(await expoSecureStorage.getItem('token')).toBeNull();
});

it('binds a secret to this device', () => {
  expect(setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
