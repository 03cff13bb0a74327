import {Module} from '@nestjs/common';
import {APP_INTERCEPTOR} from '@nestjs/core';

import {Config} from '../config/config.js';
import {GmailClientFactory} from './gmail-client.factory.js';
import {GmailErrorInterceptor} from './gmail-error.interceptor.js';
import {GmailQuotaMeter} from './gmail-quota.js';
import {GoogleOAuthClient} from './google-oauth-client.js';
import {GoogleTokenStore} from './google-token-store.js';
import {TokenCipher} from './token-cipher.js';

@Module({
  providers: [
    GmailClientFactory,
    GmailQuotaMeter,
    GoogleOAuthClient,
    GoogleTokenStore,
    {
      provide: TokenCipher,
      inject: [Config],
      useFactory: (config: Config) =>
        new TokenCipher(config.tokenEncryptionKey),
    },
    {provide: APP_INTERCEPTOR, useClass: GmailErrorInterceptor},
  ],
  exports: [
    GmailClientFactory,
    GmailQuotaMeter,
    GoogleOAuthClient,
    GoogleTokenStore,
    TokenCipher,
  ],
})
export class GmailModule {}
