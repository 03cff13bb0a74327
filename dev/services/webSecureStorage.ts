import AsyncStorage from '@react-native-async-storage/async-storage';

import type {SecureStorageService} from 'src/services/secureStorage';

const KEY_PREFIX = 'stillpost.secure.';

/** Not secure: in a browser, AsyncStorage writes to localStorage. */
export const webSecureStorage: SecureStorageService = {
  getItem: key => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  deleteItem: key => AsyncStorage.removeItem(KEY_PREFIX + key),
};
