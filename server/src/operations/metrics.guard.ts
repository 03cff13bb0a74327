import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import type {Request} from 'express';
import {hash, timingSafeEqual} from 'node:crypto';

import {getBearerToken} from '../auth/auth.decorators.js';
import {ApiError} from '../common/api-error.js';
import {Config} from '../config/config.js';

@Injectable()
export class MetricsGuard implements CanActivate {
  constructor(private readonly config: Config) {}

  canActivate(context: ExecutionContext): boolean {
    const {metricsToken} = this.config;
    if (!metricsToken) {
      throw new ApiError(
        404,
        'not_found',
        'Metrics are disabled until METRICS_TOKEN is set',
      );
    }
    const token =
      getBearerToken(context.switchToHttp().getRequest<Request>()) ?? '';
    // Digests have the equal length that `timingSafeEqual` requires.
    if (
      !timingSafeEqual(
        hash('sha256', token, 'buffer'),
        hash('sha256', metricsToken, 'buffer'),
      )
    ) {
      throw new ApiError(
        401,
        'unauthorized',
        'The bearer token differs from METRICS_TOKEN',
      );
    }
    return true;
  }
}
