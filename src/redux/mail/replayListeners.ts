import type {ListenerEffectAPI} from '@reduxjs/toolkit';

import {selectAuthStatus} from 'src/redux/accountSlice';
import {selectIsOnline} from 'src/redux/connectionSlice';
import type {AppDispatch, AppStartListening, RootState} from 'src/redux/store';

import {retryRequested, selectPendingActions} from './queueSlice';
import {replayAction} from './replayThunks';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** The head of the queue, unless the app is offline or the account cannot be used. */
const selectReplayableAction = (state: RootState) =>
  selectIsOnline(state) && selectAuthStatus(state) === 'signedIn'
    ? selectPendingActions(state)[0]
    : undefined;

/** Returns once the head of the queue has left it, or can no longer be replayed. */
const replayWithBackoff = async (
  api: ListenerEffectAPI<RootState, AppDispatch>,
) => {
  const actionId = selectReplayableAction(api.getState())?.id;
  const getAction = () => {
    const action = selectReplayableAction(api.getState());
    return action?.id === actionId ? action : undefined;
  };

  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  for (let action = getAction(); action; action = getAction()) {
    await api.dispatch(replayAction(action));
    if (getAction()) {
      await api.condition(
        event => retryRequested.match(event) || !getAction(),
        retryDelayMs,
      );
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }
};

/** Replays the pending actions one at a time, in order. */
export const addReplayListeners = (startListening: AppStartListening) => {
  let isReplaying = false;

  startListening({
    predicate: (_event, state) =>
      !isReplaying && selectReplayableAction(state) !== undefined,
    effect: async (_event, api) => {
      isReplaying = true;
      try {
        while (selectReplayableAction(api.getState())) {
          await replayWithBackoff(api);
        }
      } finally {
        isReplaying = false;
      }
    },
  });
};
