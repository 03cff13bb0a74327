import {type PayloadAction, createAction, createSlice} from '@reduxjs/toolkit';

/** Never persisted: secure storage holds the token between launches. */
type SessionState = {
  isRestored: boolean;
  token: string | null;
};

const initialState: SessionState = {isRestored: false, token: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Dispatched after sign-in, and at launch if a token is stored. */
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      isRestored: true,
      token: action.payload,
    }),
    sessionNotFound: () => ({isRestored: true, token: null}),
    /** Keeps the account's queued actions and drafts for its next sign-in. */
    sessionExpired: state => {
      state.token = null;
    },
    /** The root reducer also resets every slice that holds account data. */
    signedOut: state => {
      state.token = null;
    },
  },
  selectors: {
    selectIsSessionRestored: state => state.isRestored,
    selectSessionToken: state => state.token,
  },
});

export const {sessionStarted, sessionNotFound, sessionExpired, signedOut} =
  sessionSlice.actions;

/** The session is valid, but Google has revoked the mail grant. */
export const reconnectRequired = createAction('session/reconnectRequired');

export const {selectIsSessionRestored, selectSessionToken} =
  sessionSlice.selectors;
