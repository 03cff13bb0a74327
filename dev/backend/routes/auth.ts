import type {SignInApiResponse, SignInRequest} from 'src/apis/generatedApi';

import {BackendError, type RouteRequest, type Routes} from '../routing';

export const SESSION_TOKEN = 'in-memory-session-token';

export const PUBLIC_ROUTES = ['GET /auth/google/start', 'POST /auth/google'];

/** Each code stands for one outcome of Google's consent page. */
export const AUTHORIZATION_CODES = {
  granted: 'granted',
  scopeDeclined: 'scope-declined',
  otherAccount: 'other-account',
};

export const authRoutes: Routes = {
  'GET /auth/google/start': ({query}) =>
    Response.redirect(
      `${query.redirectUri}?code=${AUTHORIZATION_CODES.granted}&state=${query.state}`,
    ),

  'POST /auth/google': ({
    state: {account},
    body,
  }: RouteRequest<SignInRequest>): SignInApiResponse => {
    if (body.code === AUTHORIZATION_CODES.scopeDeclined) {
      throw new BackendError(
        403,
        'scope_missing',
        'The mail scope was not granted.',
      );
    }
    if (
      body.code === AUTHORIZATION_CODES.otherAccount &&
      body.expectedAccountId
    ) {
      throw new BackendError(
        409,
        'account_mismatch',
        'The code does not belong to expectedAccountId.',
      );
    }
    if (account.sortingState === 'reconnectRequired') {
      account.sortingState = 'active';
    }
    return {sessionToken: SESSION_TOKEN, accountId: account.id};
  },

  'POST /auth/revoke': ({state}) => {
    state.settings.pushToken = null;
  },
};
