import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import {snakeCase} from 'es-toolkit';
import type {Response} from 'express';
import {STATUS_CODES} from 'node:http';
import {z} from 'zod';

import {ApiError, type ErrorResponse} from './api-error.js';

const bodyLimitErrorSchema = z.object({limit: z.number()});

function createStatusError(status: number, message: string): ApiError {
  return new ApiError(
    status,
    snakeCase(STATUS_CODES[status] ?? 'error'),
    message,
  );
}

function toApiError(exception: unknown): ApiError | undefined {
  if (exception instanceof ApiError) {
    return exception;
  }
  if (exception instanceof HttpException) {
    const limit = bodyLimitErrorSchema.safeParse(exception.cause).data?.limit;
    return createStatusError(
      exception.getStatus(),
      limit
        ? `The request body exceeds the limit of ${limit} bytes`
        : exception.message,
    );
  }
  return undefined;
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const apiError = toApiError(exception);
    if (!apiError) {
      this.logger.error({err: exception}, 'Unhandled request error');
    }
    const {status, code, message, fieldErrors} =
      apiError ?? createStatusError(500, 'Internal server error');
    const body: ErrorResponse = {code, message, fieldErrors};
    host.switchToHttp().getResponse<Response>().status(status).json(body);
  }
}
