import {Injectable} from '@nestjs/common';
import {z} from 'zod';

import {createValidationError} from '../common/api-error.js';
import {MINUTE_MS} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {Config} from '../config/config.js';
import {GoogleOAuthClient} from '../gmail/google-oauth-client.js';
import {TokenCipher} from '../gmail/token-cipher.js';
import type {ConsentQuery, ConsentResult} from './auth.dto.js';

const CONSENT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Travels encrypted in Google's `state` parameter, so any process can handle the callback. */
const consentStateSchema = z.object({
  redirectUri: z.url(),
  appState: z.string(),
  expiresAtMs: z.number(),
});
type ConsentState = z.infer<typeof consentStateSchema>;

/** The browser's part of sign-in: from the app to Google's consent page, and back. */
@Injectable()
export class ConsentService {
  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
    private readonly cipher: TokenCipher,
    private readonly oauthClient: GoogleOAuthClient,
  ) {}

  createConsentUrl({
    redirectUri,
    codeChallenge,
    state,
    loginHint,
  }: ConsentQuery): string {
    const normalizedUri = URL.parse(redirectUri)?.href;
    if (
      !this.config.appRedirectUrls.some(
        url => new URL(url).href === normalizedUri,
      )
    ) {
      throw createValidationError({
        redirectUri: 'Expected one of APP_REDIRECT_URLS',
      });
    }
    const consentState: ConsentState = {
      redirectUri,
      appState: state,
      expiresAtMs: this.clock.now().getTime() + CONSENT_TIMEOUT_MS,
    };
    return this.oauthClient.createConsentUrl({
      state: this.cipher.encryptText(JSON.stringify(consentState)),
      codeChallenge,
      loginHint,
    });
  }

  createAppRedirectUrl({
    state,
    code,
    error = 'invalid_request',
  }: ConsentResult): string {
    const {redirectUri, appState, expiresAtMs} = this.decryptState(state);
    const url = new URL(redirectUri);
    if (expiresAtMs < this.clock.now().getTime()) {
      url.searchParams.set('error', 'consent_expired');
    } else if (code) {
      url.searchParams.set('code', code);
    } else {
      url.searchParams.set('error', error);
    }
    url.searchParams.set('state', appState);
    return url.href;
  }

  private decryptState(state: string): ConsentState {
    try {
      return consentStateSchema.parse(
        JSON.parse(this.cipher.decryptText(state)),
      );
    } catch {
      throw createValidationError({
        state: 'Expected a value issued by /auth/google/start',
      });
    }
  }
}
