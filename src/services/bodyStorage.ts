/** Holds message bodies, which exceed AsyncStorage's size limits on Android. */
export type BodyStorageService = {
  getItem: (messageId: string) => Promise<string | null>;
  setItem: (messageId: string, value: string) => Promise<void>;
  /** Deletes every other item, and returns the members of `messageIds` that are stored. */
  retainItems: (messageIds: string[]) => Promise<string[]>;
};
