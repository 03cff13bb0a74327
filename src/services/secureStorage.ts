type SecureStorageKey = 'sessionToken';

export type SecureStorageService = {
  getItem: (key: SecureStorageKey) => Promise<string | null>;
  setItem: (key: SecureStorageKey, value: string) => Promise<void>;
  deleteItem: (key: SecureStorageKey) => Promise<void>;
};
