import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';

import {readJsonItem} from 'src/helpers/storage';
import {loadBody} from 'src/redux/bodies/bodyThunks';
import {selectMessage} from 'src/redux/mail/selectors';
import type {AppDispatch, AppThunk} from 'src/redux/store';

import {type MessageDetail, generatedApi} from './generatedApi';

export const readingApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    /** `getMessage`, through the bodies stored on the device. */
    loadMessage: build.query<MessageDetail, string>({
      queryFn: async (messageId, api) => {
        const dispatch = api.dispatch as AppDispatch;
        try {
          return {data: await dispatch(loadBody(messageId))};
        } catch (error) {
          return {error: error as FetchBaseQueryError};
        }
      },
    }),
  }),
});

/** Reads a stored body into memory, so that the Message screen's first render has it. It never downloads. */
export const preloadStoredBody =
  (messageId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {services}) => {
    const value = await readJsonItem<MessageDetail>(
      services.bodyStorage,
      messageId,
    );
    if (value && selectMessage(getState(), messageId)) {
      dispatch(
        readingApi.util.upsertQueryEntries([
          {endpointName: 'loadMessage', arg: messageId, value},
        ]),
      );
    }
  };

/** The server drops the row of a deleted message at the next sync, so both codes mean the same. */
export const isMissingMessageCode = (errorCode: string | undefined): boolean =>
  errorCode === 'message_deleted' || errorCode === 'message_not_found';

export const {
  useGetConversationQuery,
  useGetMessageContentQuery,
  useListContactsQuery,
  useLoadMessageQuery,
} = readingApi;
