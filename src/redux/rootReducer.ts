import {type UnknownAction, combineReducers} from '@reduxjs/toolkit';

import {baseApi} from 'src/apis/baseApi';

import {accountSlice} from './accountSlice';
import {openedMessagesSlice} from './bodies/openedMessagesSlice';
import {connectionSlice} from './connectionSlice';
import {draftsSlice} from './drafts/draftsSlice';
import {cacheSlice} from './mail/cacheSlice';
import {loadSlice} from './mail/loadSlice';
import {queueSlice} from './mail/queueSlice';
import {presetCardSlice} from './presetCardSlice';
import {pushSlice} from './push/pushSlice';
import {sessionSlice, signedOut} from './sessionSlice';
import {settingsChangesSlice} from './settingsChangesSlice';

const combinedReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  account: accountSlice.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  mailCache: cacheSlice.reducer,
  mailLoads: loadSlice.reducer,
  openedMessages: openedMessagesSlice.reducer,
  pendingActions: queueSlice.reducer,
  presetCard: presetCardSlice.reducer,
  push: pushSlice.reducer,
  session: sessionSlice.reducer,
  settingsChanges: settingsChangesSlice.reducer,
});

/** Resets slices at sign-out by default, so that a new one cannot leak mail. */
export const rootReducer = (
  state: ReturnType<typeof combinedReducer> | undefined,
  action: UnknownAction,
) => {
  if (state && signedOut.match(action)) {
    const {api, connection, session} = state;
    return combinedReducer({api, connection, session}, action);
  }
  return combinedReducer(state, action);
};
