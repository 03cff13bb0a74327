import {startTransition, useMemo, useState} from 'react';

import type {MessageQuery} from 'src/apis/messageQueryApi';
import {searchMessages} from 'src/helpers/search';
import {useMessageQuery} from 'src/hooks/messages/useMessageQuery';
import {useDebouncedValue} from 'src/hooks/time/useDebouncedValue';
import {selectIsOnline} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';
import {selectCachedMessages} from 'src/redux/mail/selectors';

import {useSearchTextPreload} from './useSearchTextPreload';

export type SearchScope = 'device' | 'server' | 'gmail';

const DEBOUNCE_DELAY_MS = 150;
/** One screen of rows. The limit doubles whenever the list nears its end, until the field is cleared. */
const INITIAL_MATCH_LIMIT = 10;

const createMessageQuery = (
  scope: SearchScope,
  query: string,
  debouncedQuery: string,
): MessageQuery | undefined => {
  if (!query || scope === 'device') return undefined;
  if (scope === 'gmail') return {gmailQuery: query};
  return query === debouncedQuery ? {query} : undefined;
};

export const useSearch = (query: string) => {
  const [gmailQuery, setGmailQuery] = useState<string>();
  const [matchLimit, setMatchLimit] = useState(INITIAL_MATCH_LIMIT);
  const isOnline = useAppSelector(selectIsOnline);
  const cachedMessages = useAppSelector(selectCachedMessages);
  useSearchTextPreload(cachedMessages);

  // Gmail searches spend quota, so each one is requested explicitly.
  if (gmailQuery !== undefined && gmailQuery !== query) {
    setGmailQuery(undefined);
  }
  if (!query && matchLimit !== INITIAL_MATCH_LIMIT) {
    setMatchLimit(INITIAL_MATCH_LIMIT);
  }

  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);
  const onlineScope = gmailQuery === query ? 'gmail' : 'server';
  const scope: SearchScope = isOnline ? onlineScope : 'device';
  const results = useMessageQuery(
    createMessageQuery(scope, query, debouncedQuery),
  );

  // Cached matches answer each keystroke at once, until the server's replace them.
  const cachedMatches = useMemo(
    () =>
      query && !results.isLoaded
        ? searchMessages(cachedMessages, query, matchLimit)
        : undefined,
    [cachedMessages, query, matchLimit, results.isLoaded],
  );

  const loadNextPage = () => {
    if (cachedMatches?.length === matchLimit) {
      startTransition(() => setMatchLimit(2 * matchLimit));
    }
    results.loadNextPage();
  };

  return {
    ...results,
    query,
    scope,
    messages: cachedMatches ?? results.messages,
    isLoading: isOnline && cachedMatches !== undefined && !results.hasError,
    loadNextPage,
    searchGmail: () => setGmailQuery(query),
  };
};

export type Search = ReturnType<typeof useSearch>;
