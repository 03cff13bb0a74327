import {noop} from 'es-toolkit';

import {accountApi} from 'src/apis/accountApi';
import type {Account} from 'src/apis/generatedApi';
import {UNCACHED, UNTRACKED, runQuery} from 'src/apis/requests';
import {requestAuthorization} from 'src/helpers/authorization';
import {readProtectedData} from 'src/helpers/storage';

import {selectAccount} from './accountSlice';
import {sessionNotFound, sessionStarted, signedOut} from './sessionSlice';
import type {AppThunk} from './store';

export const restoreSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services}) => {
    // An unreadable keychain entry is equivalent to an expired session.
    const sessionToken = await readProtectedData(() =>
      services.secureStorage.getItem('sessionToken'),
    ).catch(() => null);
    dispatch(sessionToken ? sessionStarted(sessionToken) : sessionNotFound());
  };

/** With `expectedAccount`, the server refuses any other Google account. */
export const connectGmail =
  (expectedAccount?: Account): AppThunk<Promise<'connected' | 'cancelled'>> =>
  async (dispatch, getState, {config, services}) => {
    const {signIn, getAccount} = accountApi.endpoints;
    const authorization = await requestAuthorization({
      apiUrl: config.apiUrl,
      authSession: services.authSession,
      loginHint: expectedAccount?.emailAddress,
    });
    if (!authorization) return 'cancelled';

    const signInRequest = {
      ...authorization,
      timezone: services.locale.getTimezone(),
      expectedAccountId: expectedAccount?.id,
    };
    const {sessionToken, accountId} = await dispatch(
      signIn.initiate({signInRequest}, UNTRACKED),
    ).unwrap();

    // An expired session leaves its data behind, which another account must not inherit.
    if (selectAccount(getState())?.id !== accountId) {
      dispatch(signedOut());
    }

    await services.secureStorage.setItem('sessionToken', sessionToken);
    dispatch(sessionStarted(sessionToken));
    // The next screen requests the account again if this fails.
    await dispatch(runQuery(getAccount.initiate(undefined, UNCACHED))).catch(
      noop,
    );
    return 'connected';
  };
