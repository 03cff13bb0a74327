import {
  type CanActivate,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';

import {ApiError} from '../common/api-error.js';
import {
  type AuthenticatedRequest,
  Public,
  getBearerToken,
} from './auth.decorators.js';
import {SessionsService} from './sessions.service.js';

/** Requires a session on every route that is not marked `@Public()`. */
@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (
      this.reflector.getAllAndOverride(Public, [
        context.getHandler(),
        context.getClass(),
      ])
    ) {
      return true;
    }
    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const account = await this.sessionsService.findAccount(
      getBearerToken(request),
    );
    if (!account) {
      throw new ApiError(
        401,
        'unauthorized',
        'The Authorization header holds no valid session token',
      );
    }
    await this.sessionsService.recordContact(account);
    request.account = account;
    return true;
  }
}
