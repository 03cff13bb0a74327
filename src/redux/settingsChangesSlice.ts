import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {accountApi} from 'src/apis/accountApi';
import type {SettingsChanges} from 'src/apis/generatedApi';

import type {RootState} from './store';

/** A PATCH /settings request in flight. If it fails, its removal is the rollback. */
type PendingUpdate = {requestId: string; changes: SettingsChanges};

const initialState: PendingUpdate[] = [];

const {matchPending, matchFulfilled, matchRejected} =
  accountApi.endpoints.updateSettings;

export const settingsChangesSlice = createSlice({
  name: 'settingsChanges',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addMatcher(matchPending, (state, {meta}) => {
        state.push({
          requestId: meta.requestId,
          changes: meta.arg.originalArgs.settingsChanges,
        });
      })
      .addMatcher(isAnyOf(matchFulfilled, matchRejected), (state, {meta}) =>
        state.filter(change => change.requestId !== meta.requestId),
      ),
});

export const selectSettingsChanges = (state: RootState) =>
  state.settingsChanges;
