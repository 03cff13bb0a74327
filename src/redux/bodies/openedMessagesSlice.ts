import {type PayloadAction, createSlice} from '@reduxjs/toolkit';
import {union} from 'es-toolkit';

const MAX_OPENED_COUNT = 20;

/** Message ids, most recently opened first. */
const initialState: string[] = [];

export const openedMessagesSlice = createSlice({
  name: 'openedMessages',
  initialState,
  reducers: {
    messageOpened: (ids, {payload: id}: PayloadAction<string>) =>
      union([id], ids).slice(0, MAX_OPENED_COUNT),
  },
  selectors: {
    selectOpenedMessageIds: ids => ids,
  },
});

export const {messageOpened} = openedMessagesSlice.actions;

export const {selectOpenedMessageIds} = openedMessagesSlice.selectors;
