export type AuthSessionService = {
  /** The URL at which the server ends the sign-in flow. */
  redirectUri: string;
  /**
   * Opens `startUrl` in an in-app browser. Resolves with the final redirect
   * URL, or with null if the user closes the browser.
   */
  openSession: (startUrl: string) => Promise<string | null>;
};
