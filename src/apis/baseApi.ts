import {
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
  createApi,
  fetchBaseQuery,
} from '@reduxjs/toolkit/query/react';

import {connectionChanged, selectIsOnline} from 'src/redux/connectionSlice';
import {
  reconnectRequired,
  selectSessionToken,
  sessionExpired,
} from 'src/redux/sessionSlice';
import type {AppDependencies, RootState} from 'src/redux/store';

import {getErrorCode, isNetworkError} from './apiErrors';

export const REQUEST_TIMEOUT_MS = 20_000;

const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError
> = async (args, api, extraOptions) => {
  const {config} = api.extra as AppDependencies;
  const getState = api.getState as () => RootState;
  const sessionToken = selectSessionToken(getState());
  const wasOnline = selectIsOnline(getState());

  const result = await fetchBaseQuery({
    baseUrl: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders: headers => {
      if (sessionToken) {
        headers.set('Authorization', `Bearer ${sessionToken}`);
      }
    },
  })(args, api, extraOptions);

  const isObsolete =
    api.signal.aborted || sessionToken !== selectSessionToken(getState());
  if (isObsolete) {
    return result;
  }

  // Only a request that started offline ends the offline state. Otherwise one
  // failing route would flip the state, and refetch every query, in a loop.
  if (isNetworkError(result.error)) {
    api.dispatch(connectionChanged(false));
  } else if (!wasOnline) {
    api.dispatch(connectionChanged(true));
  }

  const errorCode = getErrorCode(result.error);
  if (errorCode === 'unauthorized' && sessionToken) {
    api.dispatch(sessionExpired());
  } else if (errorCode === 'reconnect_required') {
    api.dispatch(reconnectRequired());
  }
  return result;
};

/** Has no endpoints; `npm run generate:api` injects them in generatedApi.ts. */
export const baseApi = createApi({
  baseQuery,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
