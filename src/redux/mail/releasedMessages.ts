import {
  type Message,
  type ScheduledIntray,
  generatedApi,
} from 'src/apis/generatedApi';
import {UNCACHED} from 'src/apis/requests';
import {
  compareNewestFirst,
  isHeld,
  isReleasedIn,
  listIds,
} from 'src/helpers/messages';
import {selectIsOnline} from 'src/redux/connectionSlice';
import type {AppThunk} from 'src/redux/store';

import {selectCachedList} from './cacheSlice';
import {fetchMessagePage} from './loadThunks';
import {selectIntrayMessages, selectMessages} from './selectors';

const {listReleasedMessages} = generatedApi.endpoints;

/** Omits mail that `displayedMessages` shows as held, or that is newer than all of its released mail. */
const omitLaterArrivals = (
  messages: Message[],
  displayedMessages: Message[],
): Message[] => {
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

/** Resolves to the released mail of the list as it is displayed now, including its unloaded pages while online. */
export const collectReleasedMessages =
  (intray: ScheduledIntray): AppThunk<Promise<Message[]>> =>
  async (dispatch, getState) => {
    const displayedMessages = selectIntrayMessages(getState(), intray);
    const isReleased = (message: Message) => isReleasedIn(message, intray);
    if (
      selectCachedList(getState(), intray).extent === 'complete' ||
      !selectIsOnline(getState())
    ) {
      return displayedMessages.filter(isReleased);
    }

    const {ids} = await dispatch(
      fetchMessagePage(listReleasedMessages.initiate({intray}, UNCACHED)),
    );
    return omitLaterArrivals(
      selectMessages(getState(), ids).filter(isReleased),
      displayedMessages,
    );
  };
