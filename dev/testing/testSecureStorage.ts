import type {SecureStorageService} from 'src/services/secureStorage';

export const createTestSecureStorage = (): SecureStorageService => {
  const values = new Map<string, string>();

  return {
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    deleteItem: key => {
      values.delete(key);
      return Promise.resolve();
    },
  };
};
