import {type ExecutionContext, Injectable} from '@nestjs/common';
import {ThrottlerGuard, type ThrottlerLimitDetail} from '@nestjs/throttler';

import type {AuthenticatedRequest} from '../auth/auth.decorators.js';
import {ApiError} from './api-error.js';
import {SECOND_MS} from './durations.js';

/** Counts a route's requests per account, or per IP address on a public route. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(
    request: Partial<AuthenticatedRequest>,
  ): Promise<string> {
    return request.account?.id ?? super.getTracker(request);
  }

  protected override throwThrottlingException(
    _context: ExecutionContext,
    {limit, ttl}: ThrottlerLimitDetail,
  ): never {
    throw new ApiError(
      429,
      'rate_limited',
      `This route allows ${limit} requests in ${ttl / SECOND_MS} seconds`,
    );
  }
}
