/**
 * Text files in one directory, for values that can exceed AsyncStorage's size
 * limits on Android. Operations take effect in call order.
 */
export type FileStorageService = {
  listKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<string | null>;
  /** Keeps the previous value if the write fails. */
  setItem: (key: string, value: string) => Promise<void>;
  deleteItem: (key: string) => Promise<void>;
  deleteAllItems: () => Promise<void>;
};
