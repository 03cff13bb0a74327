import {inspect} from 'node:util';
import {describe, expect, it} from 'vitest';

import {mapGmailError, mapOAuthError} from './map-google-error.js';

function createGmailFailure(status: number, reason: string, message: string) {
  return {response: {status, data: {error: {message, errors: [{reason}]}}}};
}

describe('mapGmailError', () => {
  it.each([
    [401, 'authError', 'Invalid Credentials', 'grantRevoked'],
    [403, 'insufficientPermissions', 'Insufficient Permission', 'grantRevoked'],
    [403, 'rateLimitExceeded', 'Quota exceeded', 'rateLimited'],
    [403, 'userRateLimitExceeded', 'Quota exceeded', 'rateLimited'],
    [429, 'rateLimitExceeded', 'Too many concurrent requests', 'rateLimited'],
    [503, 'backendError', 'Backend Error', 'unavailable'],
    [400, 'failedPrecondition', 'Precondition check failed.', 'unavailable'],
    [400, 'failedPrecondition', 'Mail service not enabled', 'grantRevoked'],
    [400, 'invalidArgument', 'Invalid label: Label_7', 'invalidLabel'],
    [404, 'notFound', 'labelId not found', 'invalidLabel'],
    [404, 'notFound', 'Requested entity was not found.', 'notFound'],
    [409, 'aborted', 'Label name exists or conflicts', 'conflict'],
    [400, 'invalidArgument', 'Invalid To header', 'rejected'],
  ])('maps %i %s "%s" to %s', (status, reason, message, expectedCode) => {
    const failure = createGmailFailure(status, reason, message);

    expect(mapGmailError('messages.modify', failure).code).toBe(expectedCode);
  });

  it('maps a timeout to unavailable', () => {
    expect(mapGmailError('messages.modify', {code: 'TimeoutError'}).code).toBe(
      'unavailable',
    );
  });

  it('maps an HTML error page by its status', () => {
    const failure = {response: {status: 502, data: '<html>Bad Gateway</html>'}};

    expect(mapGmailError('history.list', failure).code).toBe('unavailable');
  });

  it('omits the token and the mail text of the original error', () => {
    const failure = {
      ...createGmailFailure(
        400,
        'invalidArgument',
        'Invalid To: secret@team.test',
      ),
      config: {headers: {authorization: 'Bearer secret'}},
    };

    expect(inspect(mapGmailError('messages.send', failure))).not.toContain(
      'secret',
    );
  });
});

describe('mapOAuthError', () => {
  it.each([
    [400, 'invalid_grant', 'grantRevoked'],
    [400, 'admin_policy_enforced', 'grantRevoked'],
    [401, 'invalid_client', 'unavailable'],
    [500, 'internal_failure', 'unavailable'],
  ])('maps %i %s to %s', (status, error, expectedCode) => {
    const failure = {response: {status, data: {error}}};

    expect(mapOAuthError('token', failure).code).toBe(expectedCode);
  });
});
