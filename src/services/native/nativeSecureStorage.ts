import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type {SecureStorageService} from '../secureStorage';

// Notification actions read the session token while the phone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// iOS keeps the keychain when the app is deleted, but not AsyncStorage.
const INSTALLATION_KEY = 'stillpost.hasUsedSecureStorage';

export const nativeSecureStorage: SecureStorageService = {
  getItem: async key =>
    (await AsyncStorage.getItem(INSTALLATION_KEY))
      ? SecureStore.getItemAsync(key, OPTIONS)
      : null,
  setItem: async (key, value) => {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  },
  deleteItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
