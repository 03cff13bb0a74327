import {type PipeTransform, StandardSchemaValidationPipe} from '@nestjs/common';

import {createValidationError} from './api-error.js';

/** An issue without a path concerns the whole argument, and is reported under `argumentName`. */
function createPipe(argumentName = 'request'): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: issues => {
      const fieldErrors: Record<string, string> = {};
      for (const {path = [], message} of issues) {
        const fieldName = path
          .map(segment =>
            String(typeof segment === 'object' ? segment.key : segment),
          )
          .join('.');
        fieldErrors[fieldName || argumentName] ??= message;
      }
      return createValidationError(fieldErrors);
    },
  });
}

export const validationPipe: PipeTransform = {
  transform: (value, metadata) =>
    createPipe(metadata.data).transform(value, metadata),
};
