import type {MethodOptions} from '@googleapis/gmail';

import {isGmailError} from './gmail-error.js';
import type {GmailMethod, GmailQuotaMeter} from './gmail-quota.js';
import type {
  GoogleCredentials,
  GoogleTokenStore,
} from './google-token-store.js';
import {mapGmailError} from './map-google-error.js';

type GmailCall<Data> = (options: MethodOptions) => Promise<{data: Data}>;

/** Authorizes one account's calls, counts their quota and maps their errors. */
export class GmailTransport {
  /** Concurrent calls share this promise, so they cause a single refresh. */
  private accessToken: Promise<string> | undefined;

  constructor(
    private readonly credentials: GoogleCredentials,
    private readonly tokenStore: GoogleTokenStore,
    private readonly quotaMeter: GmailQuotaMeter,
  ) {}

  /**
   * Retries once after a 401, with a new access token. The `forceRefreshOnFailure`
   * option of google-auth-library would also repeat every rate-limited (403) call.
   */
  async sendRequest<Data>(
    method: GmailMethod,
    call: GmailCall<Data>,
  ): Promise<Data> {
    const firstToken = this.getAccessToken();
    const firstTokenValue = await firstToken;
    try {
      return await this.sendAttempt(method, call, firstTokenValue);
    } catch (error) {
      if (!isGmailError(error, 'grantRevoked')) {
        throw error;
      }
      if (this.accessToken === firstToken) {
        this.accessToken = this.evictOnFailure(
          this.tokenStore.refreshAccessToken(this.credentials),
        );
      }
      return this.sendAttempt(method, call, await this.getAccessToken());
    }
  }

  revokeGrant(): Promise<void> {
    return this.tokenStore.revokeGrant(this.credentials);
  }

  private async sendAttempt<Data>(
    method: GmailMethod,
    call: GmailCall<Data>,
    accessToken: string,
  ): Promise<Data> {
    this.quotaMeter.recordCall(method);
    try {
      const response = await call({
        headers: {authorization: `Bearer ${accessToken}`},
      });
      return response.data;
    } catch (error) {
      throw mapGmailError(method, error);
    }
  }

  private getAccessToken(): Promise<string> {
    this.accessToken ??= this.evictOnFailure(
      this.tokenStore.getAccessToken(this.credentials),
    );
    return this.accessToken;
  }

  private async evictOnFailure(accessToken: Promise<string>): Promise<string> {
    try {
      return await accessToken;
    } catch (error) {
      this.accessToken = undefined;
      throw error;
    }
  }
}
