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

const bodyParserErrorSchema = z.object({
  expose: z.literal(true),
  status: z.number(),
  message: z.string(),
  limit: z.number().optional(),
});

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
    return createStatusError(exception.getStatus(), exception.message);
  }
  const {data: parserError} = bodyParserErrorSchema.safeParse(exception);
  if (parserError) {
    const {status, message, limit} = parserError;
    return createStatusError(
      status,
      limit ? `The request body exceeds the limit of ${limit} bytes` : message,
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
