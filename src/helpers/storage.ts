import {AppState} from 'react-native';

import type {FileStorageService} from 'src/services/fileStorage';

const waitForForeground = () =>
  new Promise<void>(resolve => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });

/**
 * Repeats a failed `read` once, in the foreground. iOS can launch the app in the
 * background before the first unlock, when files and the keychain are unreadable.
 */
export const readProtectedData = async <Value>(
  read: () => Promise<Value>,
): Promise<Value> => {
  try {
    return await read();
  } catch {
    if (AppState.currentState !== 'active') await waitForForeground();
    return read();
  }
};

/** Resolves with undefined for a missing or unreadable item. */
export const readJsonItem = async <Value>(
  storage: FileStorageService,
  key: string,
): Promise<Value | undefined> => {
  try {
    const json = await storage.getItem(key);
    return json ? (JSON.parse(json) as Value) : undefined;
  } catch {
    return undefined;
  }
};
