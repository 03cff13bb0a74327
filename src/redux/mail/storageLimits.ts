import {weakMapMemoize} from '@reduxjs/toolkit';
import {keyBy, mapValues, takeWhile} from 'es-toolkit';
import {createTransform} from 'redux-persist';

import type {Intray, Message} from 'src/apis/generatedApi';
import {listIds} from 'src/helpers/messages';
import type {RootState} from 'src/redux/store';

import {type CacheState, type CachedList, selectCachedList} from './cacheSlice';
import {findMessages} from './pendingAction';
import {selectIntrayMessages, selectPendingActions} from './selectors';

const MAX_ROWS_PER_LIST = 100;
const MAX_BYTES_PER_LIST = 80_000;
const MAX_QUEUE_BYTES = 150_000;

/** Stringifies twice, as redux-persist does. */
const measureStoredBytes = (value: unknown): number =>
  new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;

const measureMessageBytes = weakMapMemoize((message: Message) =>
  measureStoredBytes(message),
);

const takeStorableMessages = (messages: Message[]): Message[] => {
  let byteCount = 0;
  return takeWhile(messages.slice(0, MAX_ROWS_PER_LIST), message => {
    byteCount += measureMessageBytes(message);
    return byteCount <= MAX_BYTES_PER_LIST;
  });
};

const truncateList = (state: RootState, intray: Intray): CachedList => {
  const messages = selectIntrayMessages(state, intray);
  const ids = listIds(takeStorableMessages(messages));
  const extent =
    ids.length < messages.length
      ? 'partial'
      : selectCachedList(state, intray).extent;
  return {ids, extent, nextCursor: null};
};

const truncateCache = (state: RootState): CacheState => {
  const {mailCache} = state;
  const lists = mapValues(mailCache.lists, (_list, intray) =>
    truncateList(state, intray),
  );
  const messages = findMessages(
    id => mailCache.messagesById[id],
    Object.values(lists).flatMap(list => list.ids),
  );
  return {
    ...mailCache,
    lists,
    messagesById: keyBy(messages, message => message.id),
    revision: 0,
    revisionById: {},
  };
};

/** Persists only the first rows of each list. */
export const mailCacheTransform = createTransform<
  CacheState,
  CacheState,
  RootState
>(
  (_cache, _key, state) => truncateCache(state),
  cache => cache,
  {whitelist: ['mailCache']},
);

/** Sends are not counted, because a written message must never be refused. */
export const selectIsQueueFull = (state: RootState): boolean =>
  measureStoredBytes(
    selectPendingActions(state).filter(({kind}) => kind !== 'send'),
  ) > MAX_QUEUE_BYTES;
