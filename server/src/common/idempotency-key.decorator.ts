import {type ExecutionContext, createParamDecorator} from '@nestjs/common';
import {ApiHeader} from '@nestjs/swagger';
import type {Request} from 'express';

import {createValidationError} from './api-error.js';

const HEADER_NAME = 'Idempotency-Key';
const MAX_KEY_LENGTH = 200;

/** Documents the optional header that `IdempotencyKey` reads. */
export const ApiIdempotencyKey = () =>
  ApiHeader({
    name: HEADER_NAME,
    required: false,
    description: 'A repeated request with the same key takes effect once.',
  });

export const IdempotencyKey = createParamDecorator(
  (_data: unknown, context: ExecutionContext) => {
    const key = context
      .switchToHttp()
      .getRequest<Request>()
      .header(HEADER_NAME);
    if (key && key.length > MAX_KEY_LENGTH) {
      throw createValidationError({
        [HEADER_NAME]: `Expected at most ${MAX_KEY_LENGTH} characters`,
      });
    }
    return key || undefined;
  },
);
