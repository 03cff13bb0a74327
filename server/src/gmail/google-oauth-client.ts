import {Injectable} from '@nestjs/common';
import {
  CodeChallengeMethod,
  type Credentials,
  OAuth2Client,
  type TokenPayload,
} from 'google-auth-library';

import {addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import {Config} from '../config/config.js';
import {GmailError} from './gmail-error.js';
import type {GoogleAccessToken, GoogleAuthorization} from './gmail.types.js';
import {mapOAuthError} from './map-google-error.js';
import {requireField} from './require-field.js';

const MAIL_SCOPE = 'https://www.googleapis.com/auth/gmail.modify';

interface ConsentRequest {
  state: string;
  codeChallenge: string;
  loginHint?: string;
}

/** Google's OAuth endpoints. Every method rejects with a `GmailError`. */
@Injectable()
export class GoogleOAuthClient {
  private readonly client: OAuth2Client;

  constructor(
    private readonly config: Config,
    private readonly clock: Clock,
  ) {
    this.client = createLibraryClient(config);
  }

  createConsentUrl({state, codeChallenge, loginHint}: ConsentRequest): string {
    return this.client.generateAuthUrl({
      scope: ['openid', 'email', 'profile', MAIL_SCOPE],
      // Without both options, Google issues a refresh token on the first consent only.
      access_type: 'offline',
      prompt: 'consent',
      state,
      code_challenge: codeChallenge,
      code_challenge_method: CodeChallengeMethod.S256,
      ...(loginHint && {login_hint: loginHint}),
    });
  }

  /** Rejects with `grantRevoked` when `code` is used, expired or does not match `codeVerifier`. */
  async exchangeCode(
    code: string,
    codeVerifier: string,
  ): Promise<GoogleAuthorization> {
    const {tokens} = await mapRejection(
      'code exchange',
      this.client.getToken({code, codeVerifier}),
    );
    const claims = await this.verifyIdToken(
      requireField(tokens.id_token, 'id_token'),
      this.config.googleClientId,
    );
    return {
      identity: {
        googleSub: claims.sub,
        emailAddress: requireField(claims.email, 'email').toLowerCase(),
        displayName: claims.name ?? '',
      },
      hasMailScope: requireField(tokens.scope, 'scope')
        .split(' ')
        .includes(MAIL_SCOPE),
      refreshToken: requireField(tokens.refresh_token, 'refresh_token'),
      accessToken: this.parseAccessToken(tokens),
    };
  }

  async refreshAccessToken(refreshToken: string): Promise<GoogleAccessToken> {
    const accountClient = createLibraryClient(this.config);
    accountClient.setCredentials({refresh_token: refreshToken});
    const {credentials} = await mapRejection(
      'token refresh',
      accountClient.refreshAccessToken(),
    );
    return this.parseAccessToken(credentials);
  }

  async revokeToken(token: string): Promise<void> {
    await mapRejection('token revocation', this.client.revokeToken(token));
  }

  /** Checks the signature, expiry, issuer and audience. Rejects with `rejected` when one is wrong. */
  async verifyIdToken(
    idToken: string,
    audience: string,
  ): Promise<TokenPayload> {
    const {certs} = await mapRejection(
      'certificate request',
      this.client.getFederatedSignonCertsAsync(),
    );
    const ticket = await this.client
      .verifySignedJwtWithCertsAsync(
        idToken,
        certs,
        audience,
        this.client.issuers,
      )
      .catch(() => {
        throw new GmailError(
          'rejected',
          `The ID token is not valid for audience ${audience}`,
        );
      });
    return requireField(ticket.getPayload(), 'id_token payload');
  }

  private parseAccessToken(credentials: Credentials): GoogleAccessToken {
    // The library derives `expiry_date` from the system time, not from the Clock.
    const lifetimeMs =
      requireField(credentials.expiry_date, 'expires_in') - Date.now();
    return {
      value: requireField(credentials.access_token, 'access_token'),
      expiresAt: addMilliseconds(this.clock.now(), lifetimeMs),
    };
  }
}

function createLibraryClient(config: Config): OAuth2Client {
  return new OAuth2Client({
    clientId: config.googleClientId,
    clientSecret: config.googleClientSecret,
    redirectUri: new URL('/auth/google/callback', config.publicUrl).href,
    endpoints: {
      oauth2AuthBaseUrl: config.providerUrls.googleAuthorization,
      oauth2TokenUrl: config.providerUrls.googleToken,
      oauth2RevokeUrl: config.providerUrls.googleRevocation,
      oauth2FederatedSignonPemCertsUrl: config.providerUrls.googleCertificates,
    },
    transporterOptions: {
      timeout: config.providerTimeoutMs,
      retryConfig: {retry: 0},
    },
  });
}

async function mapRejection<Result>(
  method: string,
  request: Promise<Result>,
): Promise<Result> {
  try {
    return await request;
  } catch (error) {
    throw mapOAuthError(method, error);
  }
}
