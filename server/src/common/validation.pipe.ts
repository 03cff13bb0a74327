import {StandardSchemaValidationPipe} from '@nestjs/common';

import {createValidationError} from './api-error.js';

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: issues => {
    const fieldErrors: Record<string, string> = {};
    for (const {path = [], message} of issues) {
      const fieldName = path
        .map(segment =>
          String(typeof segment === 'object' ? segment.key : segment),
        )
        .join('.');
      fieldErrors[fieldName || 'request'] ??= message;
    }
    return createValidationError(fieldErrors);
  },
});
