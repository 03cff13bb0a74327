import {z} from 'zod';

import {GmailError, type GmailErrorCode} from './gmail-error.js';

const RATE_LIMIT_REASONS = [
  'rateLimitExceeded',
  'userRateLimitExceeded',
  'dailyLimitExceeded',
  'quotaExceeded',
];
const LOST_ACCESS_REASONS = ['insufficientPermissions', 'domainPolicy'];
const ENDED_GRANT_REASONS = [
  'invalid_grant',
  'invalid_token',
  'admin_policy_enforced',
];

const httpFailureSchema = z.object({
  response: z.object({status: z.number(), data: z.unknown()}),
});
const networkFailureSchema = z.object({code: z.string()});
const gmailErrorBodySchema = z.object({
  error: z.object({
    message: z.string().optional(),
    errors: z.array(z.object({reason: z.string()})).optional(),
  }),
});
const oauthErrorBodySchema = z.object({error: z.string()});

/** Maps the rejection of a Gmail API call. */
export function mapGmailError(method: string, error: unknown): GmailError {
  const response = httpFailureSchema.safeParse(error).data?.response;
  if (!response) {
    return createNetworkError(method, error);
  }
  const body = gmailErrorBodySchema.safeParse(response.data).data?.error;
  const reason = body?.errors?.[0]?.reason ?? 'none';
  return new GmailError(
    classifyGmailFailure(response.status, reason, body?.message ?? ''),
    describeHttpFailure(method, response.status, reason),
  );
}

/**
 * Maps the rejection of an OAuth call. A 401 from these endpoints refers to the
 * server's client secret, so only `reason` can show that the grant has ended.
 */
export function mapOAuthError(method: string, error: unknown): GmailError {
  const response = httpFailureSchema.safeParse(error).data?.response;
  if (!response) {
    return createNetworkError(method, error);
  }
  const reason =
    oauthErrorBodySchema.safeParse(response.data).data?.error ?? 'none';
  return new GmailError(
    ENDED_GRANT_REASONS.includes(reason) ? 'grantRevoked' : 'unavailable',
    describeHttpFailure(method, response.status, reason),
  );
}

function classifyGmailFailure(
  status: number,
  reason: string,
  message: string,
): GmailErrorCode {
  if (status >= 500) {
    return 'unavailable';
  }
  if (status === 401 || LOST_ACCESS_REASONS.includes(reason)) {
    return 'grantRevoked';
  }
  if (status === 429 || RATE_LIMIT_REASONS.includes(reason)) {
    return 'rateLimited';
  }
  if (/invalid label|labelId not found/i.test(message)) {
    return 'invalidLabel';
  }
  if (reason === 'failedPrecondition') {
    // An account whose Gmail is turned off has lost access, as after a revoked grant.
    return /not enabled/i.test(message) ? 'grantRevoked' : 'unavailable';
  }
  if (status === 404) {
    return 'notFound';
  }
  return status === 409 ? 'conflict' : 'rejected';
}

function describeHttpFailure(
  method: string,
  status: number,
  reason: string,
): string {
  return `Google ${method} failed with status ${status}, reason ${reason}`;
}

function createNetworkError(method: string, error: unknown): GmailError {
  const code = networkFailureSchema.safeParse(error).data?.code ?? 'unknown';
  return new GmailError(
    'unavailable',
    `Google ${method} returned no usable response, error code ${code}`,
  );
}
