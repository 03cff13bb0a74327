const ERRORS_BY_REASON = {
  invalidArgument: {
    code: 400,
    status: 'INVALID_ARGUMENT',
    message: 'Invalid argument.',
  },
  authError: {
    code: 401,
    status: 'UNAUTHENTICATED',
    message: 'Invalid Credentials',
  },
  insufficientPermissions: {
    code: 403,
    status: 'PERMISSION_DENIED',
    message: 'Request had insufficient authentication scopes.',
  },
  rateLimitExceeded: {
    code: 403,
    status: 'PERMISSION_DENIED',
    message: "Quota exceeded for limit 'Units per minute per user'.",
  },
  notFound: {
    code: 404,
    status: 'NOT_FOUND',
    message: 'Requested entity was not found.',
  },
  aborted: {
    code: 409,
    status: 'ABORTED',
    message: 'Label name exists or conflicts',
  },
  tooManyRequests: {
    code: 429,
    status: 'RESOURCE_EXHAUSTED',
    message: 'Too many concurrent requests for user.',
  },
  backendError: {code: 500, status: 'INTERNAL', message: 'Backend Error'},
};

export type GmailErrorReason = keyof typeof ERRORS_BY_REASON;

export class FakeGmailError extends Error {
  readonly statusCode: number;

  constructor(
    private readonly reason: GmailErrorReason,
    message = ERRORS_BY_REASON[reason].message,
  ) {
    super(message);
    this.statusCode = ERRORS_BY_REASON[reason].code;
  }

  toResponseBody(): object {
    const {message} = this;
    // Gmail reports the same reason for its 403 and its 429 rate limit.
    const reason =
      this.reason === 'tooManyRequests' ? 'rateLimitExceeded' : this.reason;
    const domain = reason === 'rateLimitExceeded' ? 'usageLimits' : 'global';
    return {
      error: {
        ...ERRORS_BY_REASON[this.reason],
        message,
        errors: [{domain, reason, message}],
      },
    };
  }
}
