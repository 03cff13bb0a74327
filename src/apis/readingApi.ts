import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';

import {loadBody} from 'src/redux/bodies/bodyThunks';
import type {AppDispatch} from 'src/redux/store';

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

/** The server drops the row of a deleted message at the next sync, so both codes mean the same. */
export const isMissingMessageCode = (errorCode: string | undefined): boolean =>
  errorCode === 'message_deleted' || errorCode === 'message_not_found';

export const {
  useGetConversationQuery,
  useGetMessageContentQuery,
  useListContactsQuery,
  useLoadMessageQuery,
} = readingApi;
