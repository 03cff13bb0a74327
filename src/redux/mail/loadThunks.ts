import {shallowEqual} from 'react-redux';

import {type Intray, type Message, generatedApi} from 'src/apis/generatedApi';
import {type Query, UNCACHED, runQuery} from 'src/apis/requests';
import {hasSameItems} from 'src/helpers/arrays';
import {listIds} from 'src/helpers/messages';
import type {AppThunk} from 'src/redux/store';
import {INTRAYS} from 'src/theme/intrays';

import {
  listReloaded,
  messagesReceived,
  pageAppended,
  selectCacheRevision,
  selectCachedList,
  selectConfirmedSummaries,
  summariesReceived,
  syncCompleted,
} from './cacheSlice';
import {type LoadKind, type MailResource, reloadRequested} from './loadSlice';
import {
  selectIntrayMessages,
  selectMessages,
  selectPendingActions,
  selectPendingMessageIds,
} from './selectors';

export type IdPage = {ids: string[]; nextCursor: string | null};

const PAGE_SIZE = 100;

const {listIntrays, listMessages} = generatedApi.endpoints;

/** Runs `query` and stores the messages of its response in the cache. */
export const fetchMessagePage =
  (
    query: Query<{items: Message[]; nextCursor?: string | null}>,
  ): AppThunk<Promise<IdPage>> =>
  async (dispatch, getState) => {
    const revision = selectCacheRevision(getState());
    const {items, nextCursor = null} = await dispatch(runQuery(query));
    dispatch(messagesReceived({messages: items, revision}));
    return {ids: listIds(items), nextCursor};
  };

const createListQuery = (intray: Intray, cursor?: string) =>
  listMessages.initiate({intray, cursor, limit: PAGE_SIZE}, UNCACHED);

/** Reads as many pages as are loaded and replaces them together, which preserves the scroll position. */
const reloadList =
  (intray: Intray, kind: 'check' | 'reload'): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const revision = selectCacheRevision(getState());
    const previousMessages = selectIntrayMessages(getState(), intray);
    let {ids, nextCursor} = await dispatch(
      fetchMessagePage(createListQuery(intray)),
    );
    dispatch(syncCompleted(Date.now()));

    const isFirstPageUnchanged = hasSameItems(
      selectMessages(getState(), ids),
      previousMessages.slice(0, PAGE_SIZE),
    );
    if (
      kind === 'check' &&
      previousMessages.length > PAGE_SIZE &&
      isFirstPageUnchanged
    )
      return;

    while (nextCursor && ids.length < previousMessages.length) {
      const page = await dispatch(
        fetchMessagePage(createListQuery(intray, nextCursor)),
      );
      ids = [...ids, ...page.ids];
      nextCursor = page.nextCursor;
    }
    dispatch(
      listReloaded({
        intray,
        ids,
        nextCursor,
        revision,
        pendingMessageIds: selectPendingMessageIds(getState()),
      }),
    );
  };

const loadNextPage =
  (intray: Intray): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const {nextCursor} = selectCachedList(getState(), intray);
    if (nextCursor) {
      const page = await dispatch(
        fetchMessagePage(createListQuery(intray, nextCursor)),
      );
      dispatch(pageAppended({intray, ...page}));
    }
  };

/** Reads the counts, and reloads each list whose counts have changed on the server. */
const loadSummaries =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const revision = selectCacheRevision(getState());
    const summaries = await dispatch(
      runQuery(listIntrays.initiate(undefined, UNCACHED)),
    );
    const previousSummaries = selectConfirmedSummaries(getState());
    if (!previousSummaries) {
      dispatch(summariesReceived(summaries));
      return;
    }

    // Counts do not show whether they include a concurrent action. They are read again after it.
    const overlapsAction =
      selectCacheRevision(getState()) !== revision ||
      selectPendingActions(getState()).some(({kind}) => kind !== 'send');
    const changedIntrays = INTRAYS.filter(
      intray => !shallowEqual(summaries[intray], previousSummaries[intray]),
    );
    if (!overlapsAction && changedIntrays.length > 0) {
      dispatch(summariesReceived(summaries));
      changedIntrays.forEach(intray => dispatch(reloadRequested(intray)));
    }
  };

export const loadResource = (
  resource: MailResource,
  kind: LoadKind,
): AppThunk<Promise<void>> => {
  if (resource === 'summaries') return loadSummaries();
  return kind === 'nextPage'
    ? loadNextPage(resource)
    : reloadList(resource, kind);
};
