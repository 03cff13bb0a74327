import {gmail, type gmail_v1} from '@googleapis/gmail';
import {Injectable} from '@nestjs/common';

import {Config} from '../config/config.js';
import {GmailClient} from './gmail-client.js';
import {GmailQuotaMeter} from './gmail-quota.js';
import {GmailTransport} from './gmail-transport.js';
import {
  type GoogleCredentials,
  GoogleTokenStore,
} from './google-token-store.js';

@Injectable()
export class GmailClientFactory {
  /** Shared by all accounts. It uses Node's global agents, which keep connections alive. */
  private readonly api: gmail_v1.Gmail;

  constructor(
    config: Config,
    private readonly tokenStore: GoogleTokenStore,
    private readonly quotaMeter: GmailQuotaMeter,
  ) {
    this.api = gmail({
      version: 'v1',
      rootUrl: config.providerUrls.gmail,
      timeout: config.providerTimeoutMs,
      // Only the caller knows whether a write is safe to repeat.
      retry: false,
    });
  }

  /** Performs no I/O: tokens are decrypted or refreshed by the first call. */
  createClient(account: GoogleCredentials): GmailClient {
    return new GmailClient(
      this.api.users,
      new GmailTransport(account, this.tokenStore, this.quotaMeter),
    );
  }
}
