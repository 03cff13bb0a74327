import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {Intray, Message} from 'src/apis/generatedApi';
import {hasSameItems} from 'src/helpers/arrays';
import {isListedIn, listIds, sortInListOrder} from 'src/helpers/messages';
import {selectAccount} from 'src/redux/accountSlice';
import type {RootState} from 'src/redux/store';

import {
  selectCachedList,
  selectConfirmedMessages,
  selectConfirmedSummaries,
} from './cacheSlice';
import {applyCountChanges} from './countChanges';
import {findMessages, predictMessages} from './pendingAction';
import {selectPendingActions} from './queueSlice';

export {selectPendingActionCount, selectPendingActions} from './queueSlice';

/** The cached messages with the pending actions applied, in queue order. */
export const selectMessagesById = createSelector(
  [selectConfirmedMessages, selectPendingActions],
  (confirmedMessages, actions) => {
    const messagesById = {...confirmedMessages};
    for (const action of actions) {
      for (const message of predictMessages(action, messagesById)) {
        messagesById[message.id] = message;
      }
    }
    return messagesById;
  },
);

export const selectMessage = (
  state: RootState,
  id: string,
): Message | undefined => selectMessagesById(state)[id];

export const selectMessages = (state: RootState, ids: string[]): Message[] =>
  findMessages(selectMessagesById(state), ids);

const createListSelector = (intray: Intray) =>
  createSelector(
    [
      selectMessagesById,
      (state: RootState) => selectCachedList(state, intray).ids,
    ],
    (messagesById, ids) =>
      sortInListOrder(
        findMessages(messagesById, ids).filter(message =>
          isListedIn(message, intray),
        ),
      ),
    // A change in one intray must not re-render the lists of the others.
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: hasSameItems}},
  );

const listSelectors = {
  now: createListSelector('now'),
  daily: createListSelector('daily'),
  weekly: createListSelector('weekly'),
};

export const selectIntrayMessages = (
  state: RootState,
  intray: Intray,
): Message[] => listSelectors[intray](state);

export const selectIntraySummaries = createSelector(
  [selectConfirmedSummaries, selectPendingActions],
  (summaries, actions) =>
    summaries &&
    actions
      .map(action => action.countChanges)
      .reduce(applyCountChanges, summaries),
);

export const selectIntraySummary = (state: RootState, intray: Intray) =>
  selectIntraySummaries(state)?.[intray];

export const selectUnreadCount = (state: RootState, intray: Intray): number =>
  selectIntraySummary(state, intray)?.unreadCount ?? 0;

/** Null if a move to `intray` starts no hold: in Now, or while sorting is suspended. */
export const selectHeldUntilAfterMove = (
  state: RootState,
  intray: Intray,
): string | null => {
  const sortingState = selectAccount(state)?.sortingState;
  if (sortingState === 'paused' || sortingState === 'off') return null;
  return selectIntraySummary(state, intray)?.nextReleaseAt ?? null;
};

export const selectPendingMessageIds = (state: RootState): string[] =>
  selectPendingActions(state).flatMap(({payload}) =>
    'messages' in payload ? listIds(payload.messages) : [],
  );
