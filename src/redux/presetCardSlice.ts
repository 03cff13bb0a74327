import {createSlice} from '@reduxjs/toolkit';

const initialState = {isDismissed: false};

export const presetCardSlice = createSlice({
  name: 'presetCard',
  initialState,
  reducers: {
    presetCardDismissed: state => {
      state.isDismissed = true;
    },
  },
  selectors: {selectIsPresetCardDismissed: state => state.isDismissed},
});

export const {presetCardDismissed} = presetCardSlice.actions;

export const {selectIsPresetCardDismissed} = presetCardSlice.selectors;
