import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  Logger,
  type NestInterceptor,
} from '@nestjs/common';
import {type Observable, catchError} from 'rxjs';

import {createReconnectRequiredError} from '../accounts/assert-connected.js';
import type {AuthenticatedRequest} from '../auth/auth.decorators.js';
import {ApiError} from '../common/api-error.js';
import {JobQueue} from '../jobs/job-queue.service.js';
import {enqueueSync} from '../sync/sync.queue.js';
import {type GmailError, isGmailError} from './gmail-error.js';

function createApiError({code}: GmailError): ApiError {
  switch (code) {
    case 'grantRevoked':
      return createReconnectRequiredError();
    case 'rateLimited':
    case 'unavailable':
      return new ApiError(
        503,
        'gmail_unavailable',
        'Gmail is unavailable or rate-limited; retry later',
      );
    case 'notFound':
      return new ApiError(
        404,
        'not_found',
        'The resource does not exist in Gmail',
      );
    default:
      return new ApiError(422, 'gmail_rejected', 'Gmail rejected the request');
  }
}

/** Converts a `GmailError` that reaches a controller into an `ApiError`. */
@Injectable()
export class GmailErrorInterceptor implements NestInterceptor {
  private readonly logger = new Logger(GmailErrorInterceptor.name);

  constructor(private readonly jobQueue: JobQueue) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const {account} = context
      .switchToHttp()
      .getRequest<Partial<AuthenticatedRequest>>();
    return next.handle().pipe(
      catchError(async (error: unknown) => {
        if (!isGmailError(error)) {
          throw error;
        }
        this.logger.warn({err: error}, 'Google call failed');
        if (account && error.code === 'grantRevoked') {
          // The sync sets the reconnect state and sends its push.
          await enqueueSync(this.jobQueue, account.id);
        }
        throw createApiError(error);
      }),
    );
  }
}
