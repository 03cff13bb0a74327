import {
  type Message,
  type ReleasedReference,
  type ScheduledIntray,
  generatedApi,
} from 'src/apis/generatedApi';
import {UNCACHED, runQuery} from 'src/apis/requests';
import {
  compareNewestFirst,
  isHeld,
  isReleasedIn,
  listIds,
} from 'src/helpers/messages';
import {selectIsOnline} from 'src/redux/connectionSlice';
import type {AppThunk, RootState} from 'src/redux/store';

import {
  messagesReceived,
  selectCacheRevision,
  selectCachedList,
  selectConfirmedMessages,
} from './cacheSlice';
import {selectPendingActions} from './queueSlice';
import {selectIntrayMessages, selectMessageLookup} from './selectors';

const {listReleasedMessages} = generatedApi.endpoints;

/** Omits mail that `displayedMessages` shows as held, or that is newer than all of its released mail. */
const omitLaterArrivals = (
  messages: ReleasedReference[],
  displayedMessages: Message[],
): ReleasedReference[] => {
  const heldIds = new Set(listIds(displayedMessages.filter(isHeld)));
  const [newestMessage] = displayedMessages
    .filter(message => !isHeld(message))
    .sort(compareNewestFirst);
  return messages.filter(
    message =>
      newestMessage &&
      !heldIds.has(message.id) &&
      compareNewestFirst(newestMessage, message) <= 0,
  );
};

/** Maps a message id to the `archived` value of its last pending archive or undo. */
const selectPendingArchives = (state: RootState) =>
  new Map(
    selectPendingActions(state).flatMap(action =>
      action.kind === 'archive'
        ? action.payload.messages.map(
            ({id}) => [id, action.patch.archived] as const,
          )
        : [],
    ),
  );

const selectPendingMoveIds = (state: RootState) =>
  new Set(
    selectPendingActions(state).flatMap(action =>
      action.kind === 'move' ? listIds(action.payload.messages) : [],
    ),
  );

/** Returns the current state of those `messages` that are still released in `intray`. */
export const selectReleasedReferences = (
  state: RootState,
  intray: ScheduledIntray,
  messages: ReleasedReference[],
): ReleasedReference[] => {
  const getMessage = selectMessageLookup(state);
  const pendingArchives = selectPendingArchives(state);
  const pendingMoveIds = selectPendingMoveIds(state);
  return messages.flatMap(message => {
    const cachedMessage = getMessage(message.id);
    if (cachedMessage) {
      return isReleasedIn(cachedMessage, intray) ? cachedMessage : [];
    }
    // The server has not seen the queued actions, and only cached rows reflect them.
    return pendingArchives.get(message.id) || pendingMoveIds.has(message.id)
      ? []
      : message;
  });
};

/** Also updates the cached rows that the response covers, whose `version` may be outdated. */
const fetchReleasedMessages =
  (intray: ScheduledIntray): AppThunk<Promise<ReleasedReference[]>> =>
  async (dispatch, getState) => {
    const revision = selectCacheRevision(getState());
    const {items} = await dispatch(
      runQuery(listReleasedMessages.initiate({intray}, UNCACHED)),
    );
    const cachedMessages = selectConfirmedMessages(getState());
    // The response lists only mail of `intray` that is neither archived nor held.
    const messages = items.flatMap(item => {
      const message = cachedMessages[item.id];
      return message
        ? {...message, ...item, intray, archived: false, heldUntil: null}
        : [];
    });
    dispatch(messagesReceived({messages, revision}));
    return items;
  };

/** Resolves to the released mail of the list as it is displayed now, including its unloaded pages while online. */
export const collectReleasedMessages =
  (intray: ScheduledIntray): AppThunk<Promise<ReleasedReference[]>> =>
  async (dispatch, getState) => {
    const displayedMessages = selectIntrayMessages(getState(), intray);
    if (
      selectCachedList(getState(), intray).extent === 'complete' ||
      !selectIsOnline(getState())
    ) {
      return displayedMessages.filter(message => isReleasedIn(message, intray));
    }

    const messages = await dispatch(fetchReleasedMessages(intray));
    return omitLaterArrivals(
      selectReleasedReferences(getState(), intray, messages),
      displayedMessages,
    );
  };
