import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type {Request} from 'express';

import {getBearerToken} from '../auth/auth.decorators.js';
import {ApiError} from '../common/api-error.js';
import {Config} from '../config/config.js';
import {isGmailError} from '../gmail/gmail-error.js';
import {GoogleOAuthClient} from '../gmail/google-oauth-client.js';

/** Requires a token that Google issued to PUBSUB_SERVICE_ACCOUNT for the route's public URL. */
@Injectable()
export class PubsubGuard implements CanActivate {
  constructor(
    private readonly config: Config,
    private readonly oauthClient: GoogleOAuthClient,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (
      !(await this.hasValidToken(context.switchToHttp().getRequest<Request>()))
    ) {
      throw new ApiError(
        401,
        'unauthorized',
        'The Authorization header holds no valid token of PUBSUB_SERVICE_ACCOUNT',
      );
    }
    return true;
  }

  private async hasValidToken(request: Request): Promise<boolean> {
    const {publicUrl, pubsubServiceAccount} = this.config;
    const idToken = getBearerToken(request);
    if (!idToken || !pubsubServiceAccount) {
      return false;
    }
    try {
      const claims = await this.oauthClient.verifyIdToken(
        idToken,
        new URL(request.path, publicUrl).href,
      );
      return (
        claims.email === pubsubServiceAccount && claims.email_verified === true
      );
    } catch (error) {
      if (isGmailError(error, 'rejected')) {
        return false;
      }
      throw error;
    }
  }
}
