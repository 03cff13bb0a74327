import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

type ConnectionState = {
  /** Follows the latest evidence: a NetInfo event or a request's outcome. */
  isOnline: boolean;
  isAppActive: boolean;
};

const initialState: ConnectionState = {isOnline: true, isAppActive: true};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged: (state, action: PayloadAction<boolean>) => {
      state.isOnline = action.payload;
    },
    appActivityChanged: (state, action: PayloadAction<boolean>) => {
      state.isAppActive = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsAppActive: state => state.isAppActive,
  },
});

export const {connectionChanged, appActivityChanged} = connectionSlice.actions;

export const {selectIsOnline, selectIsAppActive} = connectionSlice.selectors;

export const selectIsActiveAndOnline = (state: {connection: ConnectionState}) =>
  selectIsAppActive(state) && selectIsOnline(state);
