import type {FileStorageService} from 'src/services/fileStorage';

/** Also satisfies SecureStorageService. */
export const createMemoryStorage = (): FileStorageService => {
  const values = new Map<string, string>();

  return {
    listKeys: () => Promise.resolve([...values.keys()]),
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => {
      values.set(key, value);
      return Promise.resolve();
    },
    deleteItem: key => {
      values.delete(key);
      return Promise.resolve();
    },
    deleteAllItems: () => {
      values.clear();
      return Promise.resolve();
    },
  };
};
