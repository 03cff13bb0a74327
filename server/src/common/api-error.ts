import {z} from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({id: 'ErrorResponse'});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Text for the user, keyed by the dotted path of the invalid field. */
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createValidationError(
  fieldErrors: Record<string, string>,
): ApiError {
  const fieldNames = Object.keys(fieldErrors).join(', ');
  return new ApiError(
    400,
    'validation_failed',
    `Invalid value for ${fieldNames}`,
    fieldErrors,
  );
}
