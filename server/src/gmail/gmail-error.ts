export type GmailErrorCode =
  | 'grantRevoked'
  | 'rateLimited'
  /** A 5xx status, a timeout or a network failure. The outcome of a write is unknown. */
  | 'unavailable'
  | 'notFound'
  | 'invalidLabel'
  | 'conflict'
  | 'rejected';

/** Has no `cause`: the errors of Google's clients contain tokens and mail text. */
export class GmailError extends Error {
  override readonly name = 'GmailError';

  constructor(
    readonly code: GmailErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Matches any `GmailError` when `codes` is empty. */
export function isGmailError(
  error: unknown,
  ...codes: GmailErrorCode[]
): error is GmailError {
  return (
    error instanceof GmailError &&
    (codes.length === 0 || codes.includes(error.code))
  );
}

/** Returns a rejection handler that swallows these codes and rethrows anything else. */
export function ignoreGmailErrors(
  ...codes: GmailErrorCode[]
): (error: unknown) => undefined {
  return error => {
    if (!isGmailError(error, ...codes)) {
      throw error;
    }
  };
}
