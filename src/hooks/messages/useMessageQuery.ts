import {skipToken} from '@reduxjs/toolkit/query';
import {uniq} from 'es-toolkit';
import {useMemo} from 'react';

import {
  type MessageQuery,
  useQueryMessagesInfiniteQuery,
} from 'src/apis/messageQueryApi';
import {hasSameItems} from 'src/helpers/arrays';
import {useAppSelector} from 'src/redux/hooks';
import {selectMessages} from 'src/redux/mail/selectors';

/** Pages through a server-side query. Nothing is requested while `messageQuery` is undefined. */
export const useMessageQuery = (messageQuery: MessageQuery | undefined) => {
  const result = useQueryMessagesInfiniteQuery(messageQuery ?? skipToken, {
    refetchOnFocus: false,
  });
  const pages = result.currentData?.pages;
  const ids = useMemo(
    () => uniq(pages?.flatMap(page => page.ids) ?? []),
    [pages],
  );
  const messages = useAppSelector(
    state => selectMessages(state, ids),
    hasSameItems,
  );
  const hasNextPage = Boolean(pages?.at(-1)?.nextCursor);

  return {
    messages,
    hasNextPage,
    error: result.error,
    isLoaded: pages !== undefined,
    isLoading: result.isFetching && pages === undefined,
    isLoadingNextPage: result.isFetchingNextPage,
    hasError: result.isError,
    loadNextPage: () => {
      if (hasNextPage) {
        void result.fetchNextPage();
      }
    },
    retry: () => void result.refetch(),
  };
};
