import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it.each([
  ['getItem', 'getItemAsync', ['key']],
  ['setItem', 'setItemAsync', ['key', 'value']],
  ['removeItem', 'deleteItemAsync', ['key']],
])('%s uses the device-only keychain', async (method, libraryMethod, args) => {
  await secureStorage[method](...args);

  expect(SecureStore[libraryMethod]).toHaveBeenCalledWith(...args, {
    keychainAccessible: 'deviceOnly',
  });
});
