import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import {nativeSecureStorage} from '../nativeSecureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

it('stores a value on this device only, readable while it is locked', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    'abc',
    EXPECTED_OPTIONS,
  );
});

it('reads a stored value', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'abc');
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('abc');

  expect(await nativeSecureStorage.getItem('sessionToken')).toBe('abc');
});

it('ignores a value from before the app was reinstalled', async () => {
  await AsyncStorage.clear();
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('abc');

  expect(await nativeSecureStorage.getItem('sessionToken')).toBeNull();
});

it('deletes a value', async () => {
  await nativeSecureStorage.deleteItem('sessionToken');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(
    'sessionToken',
    EXPECTED_OPTIONS,
  );
});
