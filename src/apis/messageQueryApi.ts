import type {FetchBaseQueryError} from '@reduxjs/toolkit/query';

import {type IdPage, fetchMessagePage} from 'src/redux/mail/loadThunks';
import type {AppDispatch} from 'src/redux/store';

import {generatedApi} from './generatedApi';
import {UNCACHED} from './requests';

export type MessageQuery =
  {held: true} | {query: string} | {gmailQuery: string};

const {listMessages, searchGmail} = generatedApi.endpoints;

const createPageQuery = (messageQuery: MessageQuery, cursor?: string) =>
  'gmailQuery' in messageQuery
    ? searchGmail.initiate({query: messageQuery.gmailQuery, cursor}, UNCACHED)
    : listMessages.initiate({...messageQuery, cursor}, UNCACHED);

/** Pages hold only ids. The rows go to the mail cache, where pending actions apply to them. */
const messageQueryApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    queryMessages: build.infiniteQuery<IdPage, MessageQuery, string | null>({
      keepUnusedDataFor: 0,
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: async ({queryArg, pageParam}, api) => {
        const dispatch = api.dispatch as AppDispatch;
        try {
          return {
            data: await dispatch(
              fetchMessagePage(
                createPageQuery(queryArg, pageParam ?? undefined),
              ),
            ),
          };
        } catch (error) {
          return {error: error as FetchBaseQueryError};
        }
      },
    }),
  }),
});

export const {useQueryMessagesInfiniteQuery} = messageQueryApi;
