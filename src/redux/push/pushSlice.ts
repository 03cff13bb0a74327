import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {PushData} from 'src/helpers/pushData';
import type {PushPermission} from 'src/services/push';

type PushState = {
  /** Undefined until it is read from the system. */
  permission?: PushPermission;
  /** A tapped push whose screen is not open yet. */
  tappedPush: PushData | null;
};

const initialState: PushState = {tappedPush: null};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushPermissionRead: (state, action: PayloadAction<PushPermission>) => {
      state.permission = action.payload;
    },
    pushTapped: (state, action: PayloadAction<PushData>) => {
      state.tappedPush = action.payload;
    },
    tappedPushOpened: state => {
      state.tappedPush = null;
    },
  },
  selectors: {
    selectPushPermission: state => state.permission,
    selectTappedPush: state => state.tappedPush,
  },
});

export const {pushPermissionRead, pushTapped, tappedPushOpened} =
  pushSlice.actions;

export const {selectPushPermission, selectTappedPush} = pushSlice.selectors;
