import {type ExecutionContext, createParamDecorator} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {Request} from 'express';

import type {Account} from '../accounts/account.entity.js';

export interface AuthenticatedRequest extends Request {
  account: Account;
}

/** Exempts a route from the session check. */
export const Public = Reflector.createDecorator<void, true>({
  transform: () => true,
});

export const CurrentAccount = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().account,
);

export function getBearerToken(request: Request): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

export const BearerToken = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    getBearerToken(context.switchToHttp().getRequest<Request>()),
);
