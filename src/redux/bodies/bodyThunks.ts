import {omit} from 'es-toolkit';

import {isNetworkError} from 'src/apis/apiErrors';
import {
  type Message,
  type MessageDetail,
  generatedApi,
} from 'src/apis/generatedApi';
import {UNCACHED, runQuery} from 'src/apis/requests';
import {readJsonItem} from 'src/helpers/storage';
import {messagesReceived, selectCacheRevision} from 'src/redux/mail/cacheSlice';
import {selectMessage} from 'src/redux/mail/selectors';
import type {AppThunk} from 'src/redux/store';

const extractRow = (detail: MessageDetail): Message =>
  omit(detail, [
    'from',
    'to',
    'cc',
    'html',
    'hasRemoteImages',
    'hasBackground',
    'text',
    'replyToAddresses',
    'replyAllCcAddresses',
    'attachments',
    'webUrl',
  ]);

export const downloadBody =
  (id: string): AppThunk<Promise<MessageDetail>> =>
  async (dispatch, getState, {services}) => {
    const revision = selectCacheRevision(getState());
    const detail = await dispatch(
      runQuery(generatedApi.endpoints.getMessage.initiate({id}, UNCACHED)),
    );
    dispatch(messagesReceived({messages: [extractRow(detail)], revision}));
    // A full disk must not prevent reading the message now.
    await services.bodyStorage
      .setItem(id, JSON.stringify(detail))
      .catch(() => undefined);
    return detail;
  };

/** A body never changes, so a stored one is downloaded again only to get a current row. */
export const loadBody =
  (id: string): AppThunk<Promise<MessageDetail>> =>
  async (dispatch, getState, {services}) => {
    const storedDetail = await readJsonItem<MessageDetail>(
      services.bodyStorage,
      id,
    );
    if (storedDetail && selectMessage(getState(), id)) {
      return storedDetail;
    }
    try {
      return await dispatch(downloadBody(id));
    } catch (error) {
      if (storedDetail && isNetworkError(error)) {
        return storedDetail;
      }
      throw error;
    }
  };
