import {createSelector, createSlice, isAnyOf} from '@reduxjs/toolkit';

import {accountApi} from 'src/apis/accountApi';
import type {Account, Settings} from 'src/apis/generatedApi';

import {
  reconnectRequired,
  selectIsSessionRestored,
  selectSessionToken,
} from './sessionSlice';
import {selectSettingsChanges} from './settingsChangesSlice';
import type {RootState} from './store';

export type AuthStatus =
  'restoring' | 'signedOut' | 'loading' | 'setup' | 'reconnect' | 'signedIn';

/** The server's latest responses, persisted so that a cold start works offline. */
type AccountState = {
  account: Account | null;
  settings: Settings | null;
};

const initialState: AccountState = {account: null, settings: null};

const {endpoints} = accountApi;

const isAccountResponse = isAnyOf(
  endpoints.getAccount.matchFulfilled,
  endpoints.completeSetup.matchFulfilled,
  endpoints.syncAccount.matchFulfilled,
  endpoints.removeLabels.matchFulfilled,
  endpoints.resumeSorting.matchFulfilled,
);

const isSettingsResponse = isAnyOf(
  endpoints.getSettings.matchFulfilled,
  endpoints.updateSettings.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(reconnectRequired, ({account}) => {
        if (account) {
          account.sortingState = 'reconnectRequired';
        }
      })
      .addMatcher(isAccountResponse, (state, action) => {
        state.account = action.payload;
      })
      .addMatcher(isSettingsResponse, (state, action) => {
        state.settings = action.payload;
      }),
});

export const selectAccount = (state: RootState) => state.account.account;

export const selectSavedSettings = (state: RootState) => state.account.settings;

/** The saved settings with the changes that are still being saved applied. */
export const selectSettings = createSelector(
  [selectSavedSettings, selectSettingsChanges],
  (settings, settingsChanges) =>
    settings &&
    settingsChanges.reduce<Settings>(
      (merged, {changes}) => ({...merged, ...changes}),
      settings,
    ),
);

export const selectAuthStatus = (state: RootState): AuthStatus => {
  const {account, settings} = state.account;
  if (!selectIsSessionRestored(state)) return 'restoring';
  if (!selectSessionToken(state)) return 'signedOut';
  if (!account || !settings) return 'loading';
  if (account.sortingState === 'reconnectRequired') return 'reconnect';
  return account.setupCompleted ? 'signedIn' : 'setup';
};
