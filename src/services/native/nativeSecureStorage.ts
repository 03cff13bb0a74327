import * as SecureStore from 'expo-secure-store';

import type {SecureStorageService} from '../secureStorage';

// Notification actions read the session token while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeSecureStorage: SecureStorageService = {
  getItem: key => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
