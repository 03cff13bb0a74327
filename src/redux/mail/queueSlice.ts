import {type PayloadAction, createAction, createSlice} from '@reduxjs/toolkit';

import type {Message} from 'src/apis/generatedApi';

import type {PendingAction} from './pendingAction';

/** An action, and the state in which it leaves the messages that it affects. */
type ActionEffect = {action: PendingAction; messages: Message[]};

const initialState: PendingAction[] = [];

const removeAction = (queue: PendingAction[], id: string) =>
  queue.filter(action => action.id !== id);

export const queueSlice = createSlice({
  name: 'pendingActions',
  initialState,
  reducers: {
    actionQueued: (queue, {payload}: PayloadAction<ActionEffect>) => {
      queue.push(payload.action);
    },
    attemptRejected: (queue, {payload: id}: PayloadAction<string>) => {
      const rejectedAction = queue.find(action => action.id === id);
      if (rejectedAction) {
        rejectedAction.attempts += 1;
      }
    },
    actionConfirmed: (queue, {payload}: PayloadAction<ActionEffect>) =>
      removeAction(queue, payload.action.id),
    actionDropped: (queue, {payload}: PayloadAction<PendingAction>) =>
      removeAction(queue, payload.id),
    actionCancelled: (queue, {payload: id}: PayloadAction<string>) =>
      removeAction(queue, id),
  },
  selectors: {
    selectPendingActions: queue => queue,
    selectPendingActionCount: queue => queue.length,
    selectIsActionPending: (queue, id: string) =>
      queue.some(action => action.id === id),
  },
});

export const {
  actionQueued,
  attemptRejected,
  actionConfirmed,
  actionDropped,
  actionCancelled,
} = queueSlice.actions;

/** Ends the current backoff. */
export const retryRequested = createAction('pendingActions/retryRequested');

export const sendSucceeded = createAction<{draftId: string}>(
  'pendingActions/sendSucceeded',
);

export const sendFailed = createAction<{draftId: string; error: unknown}>(
  'pendingActions/sendFailed',
);

export const {
  selectPendingActions,
  selectPendingActionCount,
  selectIsActionPending,
} = queueSlice.selectors;
