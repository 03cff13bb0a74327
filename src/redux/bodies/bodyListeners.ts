import {createSelector} from '@reduxjs/toolkit';
import {difference, union} from 'es-toolkit';

import {compareNewestFirst, listIds} from 'src/helpers/messages';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {selectIntrayMessages} from 'src/redux/mail/selectors';
import {selectSessionToken, signedOut} from 'src/redux/sessionSlice';
import {STABLE_LIST_OPTIONS} from 'src/redux/stableListOptions';
import type {AppStartListening, RootState} from 'src/redux/store';

import {downloadBody} from './bodyThunks';
import {selectOpenedMessageIds} from './openedMessagesSlice';

const MAX_UNREAD_NOW_COUNT = 20;
/** Lets the requests of the visible screen go first. */
const PREFETCH_DELAY_MS = 500;

const selectOfflineMessageIds = createSelector(
  [
    (state: RootState) => selectIntrayMessages(state, 'now'),
    selectOpenedMessageIds,
  ],
  (nowMessages, openedIds) => {
    const unreadMessages = nowMessages
      .filter(message => message.unread)
      .sort(compareNewestFirst);
    return union(
      listIds(unreadMessages.slice(0, MAX_UNREAD_NOW_COUNT)),
      openedIds,
    );
  },
  STABLE_LIST_OPTIONS,
);

const selectCanDownload = (state: RootState) =>
  selectIsOnline(state) && selectSessionToken(state) !== null;

/** Keeps the newest unread Now bodies and the last opened ones on the device, and no others. */
export const addBodyListeners = (startListening: AppStartListening) => {
  startListening({
    predicate: (_action, state, previousState) =>
      selectOfflineMessageIds(previousState) !==
        selectOfflineMessageIds(state) ||
      selectCanDownload(previousState) !== selectCanDownload(state),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await api.delay(PREFETCH_DELAY_MS);
      const {bodyStorage} = api.extra.services;
      const messageIds = selectOfflineMessageIds(api.getState());
      const storedIds = await api.pause(bodyStorage.listKeys());
      for (const messageId of difference(storedIds, messageIds)) {
        await api.pause(bodyStorage.deleteItem(messageId));
      }
      if (!selectCanDownload(api.getState())) {
        return;
      }
      for (const messageId of difference(messageIds, storedIds)) {
        // The next run retries a failed download.
        await api.pause(
          api.dispatch(downloadBody(messageId)).catch(() => undefined),
        );
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, {extra: {services}}) => {
      await services.bodyStorage.deleteAllItems();
      services.fileSharing.deleteDownloads();
    },
  });
};
