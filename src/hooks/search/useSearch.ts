import {useDeferredValue, useMemo, useState} from 'react';

import type {MessageQuery} from 'src/apis/messageQueryApi';
import {searchMessages} from 'src/helpers/search';
import {useMessageQuery} from 'src/hooks/messages/useMessageQuery';
import {useDebouncedValue} from 'src/hooks/time/useDebouncedValue';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';
import {selectCachedMessages} from 'src/redux/mail/selectors';

export type SearchScope = 'device' | 'server' | 'gmail';

const DEBOUNCE_DELAY_MS = 150;

const createMessageQuery = (
  scope: SearchScope,
  query: string,
  debouncedQuery: string,
): MessageQuery | undefined => {
  if (!query || scope === 'device') return undefined;
  if (scope === 'gmail') return {gmailQuery: query};
  return query === debouncedQuery ? {query} : undefined;
};

export const useSearch = () => {
  const [text, setText] = useState('');
  const [onlineScope, setOnlineScope] = useState<SearchScope>('server');
  const isOnline = useAppSelector(selectIsOnline);
  const cachedMessages = useAppSelector(selectCachedMessages);

  // The field commits a keystroke first, and the results follow.
  const query = useDeferredValue(text.trim());
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const scope = isOnline ? onlineScope : 'device';
  const results = useMessageQuery(
    createMessageQuery(scope, query, debouncedQuery),
  );

  // Cached matches answer each keystroke at once, until the server's replace them.
  const cachedMatches = useMemo(
    () =>
      query && !results.isLoaded
        ? searchMessages(cachedMessages, query)
        : undefined,
    [cachedMessages, query, results.isLoaded],
  );

  return {
    ...results,
    text,
    query,
    scope,
    messages: cachedMatches ?? results.messages,
    isLoading: isOnline && cachedMatches !== undefined && !results.hasError,
    changeText: (nextText: string) => {
      setText(nextText);
      // Gmail searches spend quota, so each one is requested explicitly.
      setOnlineScope('server');
    },
    searchGmail: () => setOnlineScope('gmail'),
  };
};

export type Search = ReturnType<typeof useSearch>;
