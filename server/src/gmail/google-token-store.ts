import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';

import {Account} from '../accounts/account.entity.js';
import {MINUTE_MS, addMilliseconds} from '../common/durations.js';
import {Clock} from '../config/clock.js';
import type {GoogleAccessToken, GoogleAuthorization} from './gmail.types.js';
import {GoogleOAuthClient} from './google-oauth-client.js';
import {TokenCipher} from './token-cipher.js';

const EXPIRY_MARGIN_MS = 5 * MINUTE_MS;

type AccessTokenColumns = Pick<
  Account,
  'encryptedAccessToken' | 'accessTokenExpiresAt'
>;
type TokenColumns = AccessTokenColumns & Pick<Account, 'encryptedRefreshToken'>;
export type GoogleCredentials = TokenColumns & Pick<Account, 'id'>;

/** Reads and writes the encrypted Google tokens of an account. */
@Injectable()
export class GoogleTokenStore {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly cipher: TokenCipher,
    private readonly oauthClient: GoogleOAuthClient,
  ) {}

  encryptTokens({
    refreshToken,
    accessToken,
  }: GoogleAuthorization): TokenColumns {
    return {
      encryptedRefreshToken: this.cipher.encryptText(refreshToken),
      ...this.encryptAccessToken(accessToken),
    };
  }

  async getAccessToken(credentials: GoogleCredentials): Promise<string> {
    const {encryptedAccessToken, accessTokenExpiresAt} = credentials;
    const minExpiresAt = addMilliseconds(this.clock.now(), EXPIRY_MARGIN_MS);
    if (
      encryptedAccessToken &&
      accessTokenExpiresAt &&
      accessTokenExpiresAt > minExpiresAt
    ) {
      return this.cipher.decryptText(encryptedAccessToken);
    }
    return this.refreshAccessToken(credentials);
  }

  async refreshAccessToken({
    id,
    encryptedRefreshToken,
  }: GoogleCredentials): Promise<string> {
    const accessToken = await this.oauthClient.refreshAccessToken(
      this.cipher.decryptText(encryptedRefreshToken),
    );
    // Matching on the refresh token keeps the tokens of a concurrent reconnect.
    await this.dataSource.manager.update(
      Account,
      {id, encryptedRefreshToken},
      this.encryptAccessToken(accessToken),
    );
    return accessToken.value;
  }

  revokeGrant({encryptedRefreshToken}: GoogleCredentials): Promise<void> {
    return this.oauthClient.revokeToken(
      this.cipher.decryptText(encryptedRefreshToken),
    );
  }

  private encryptAccessToken({
    value,
    expiresAt,
  }: GoogleAccessToken): AccessTokenColumns {
    return {
      encryptedAccessToken: this.cipher.encryptText(value),
      accessTokenExpiresAt: expiresAt,
    };
  }
}
