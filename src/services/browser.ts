export type BrowserService = {
  /** Opens an HTTP(S) `url` in the in-app browser. */
  openUrl: (url: string) => Promise<void>;
};
