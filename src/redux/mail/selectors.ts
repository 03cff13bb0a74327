import {createSelector} from '@reduxjs/toolkit';

import type {Intray, Message} from 'src/apis/generatedApi';
import {
  compareNewestFirst,
  isListedIn,
  listIds,
  sortInListOrder,
} from 'src/helpers/messages';
import {selectAccount} from 'src/redux/accountSlice';
import {STABLE_LIST_OPTIONS} from 'src/redux/stableListOptions';
import type {RootState} from 'src/redux/store';

import {
  selectCachedList,
  selectConfirmedMessages,
  selectConfirmedSummaries,
} from './cacheSlice';
import {applyCountChanges} from './countChanges';
import {
  type MessageLookup,
  findMessages,
  predictMessages,
} from './pendingAction';
import {selectPendingActions} from './queueSlice';

export {selectPendingActionCount, selectPendingActions} from './queueSlice';

const createLookup =
  (
    confirmedMessages: Record<string, Message>,
    predictedMessages: Map<string, Message>,
  ): MessageLookup =>
  id =>
    predictedMessages.get(id) ?? confirmedMessages[id];

/** The messages that the pending actions affect, with those actions applied in queue order. */
const selectPredictedMessages = createSelector(
  [selectConfirmedMessages, selectPendingActions],
  (confirmedMessages, actions) => {
    const predictedMessages = new Map<string, Message>();
    const getMessage = createLookup(confirmedMessages, predictedMessages);
    for (const action of actions) {
      for (const message of predictMessages(action, getMessage)) {
        predictedMessages.set(message.id, message);
      }
    }
    return predictedMessages;
  },
);

/**
 * Looks up a cached message with the pending actions applied.
 * It is a function so that an action does not copy the whole cache.
 */
export const selectMessageLookup = createSelector(
  [selectConfirmedMessages, selectPredictedMessages],
  createLookup,
);

const selectHasPendingSectionChange = createSelector(
  [selectConfirmedMessages, selectPredictedMessages],
  (confirmedMessages, predictedMessages) =>
    [...predictedMessages.values()].some(
      ({id, section}) => section !== confirmedMessages[id]?.section,
    ),
);

/** Newest first. */
export const selectCachedMessages = createSelector(
  [selectMessageLookup, selectConfirmedMessages],
  (getMessage, confirmedMessages) =>
    findMessages(getMessage, Object.keys(confirmedMessages)).sort(
      compareNewestFirst,
    ),
);

export const selectMessage = (
  state: RootState,
  id: string,
): Message | undefined => selectMessageLookup(state)(id);

export const selectMessages = (state: RootState, ids: string[]): Message[] =>
  findMessages(selectMessageLookup(state), ids);

const createListSelector = (intray: Intray) => {
  // Memoised separately, so that queuing an archive neither looks up nor sorts the loaded rows.
  const selectConfirmedRows = createSelector(
    [
      selectConfirmedMessages,
      (state: RootState) => selectCachedList(state, intray).ids,
    ],
    (confirmedMessages, ids) =>
      sortInListOrder(findMessages(id => confirmedMessages[id], ids)),
  );

  return createSelector(
    [
      selectConfirmedRows,
      selectPredictedMessages,
      selectHasPendingSectionChange,
    ],
    (confirmedRows, predictedMessages, hasSectionChange) => {
      const rows = confirmedRows
        .map(message => predictedMessages.get(message.id) ?? message)
        .filter(message => isListedIn(message, intray));
      return hasSectionChange ? sortInListOrder(rows) : rows;
    },
    // A change in one intray must not re-render the lists of the others.
    STABLE_LIST_OPTIONS,
  );
};

const listSelectors = {
  now: createListSelector('now'),
  daily: createListSelector('daily'),
  weekly: createListSelector('weekly'),
};

export const selectIntrayMessages = (
  state: RootState,
  intray: Intray,
): Message[] => listSelectors[intray](state);

const selectIntraySummaries = createSelector(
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
