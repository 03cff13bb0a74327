import {type PayloadAction, createSlice, current} from '@reduxjs/toolkit';
import {union} from 'es-toolkit';
import moment from 'moment';
import {shallowEqual} from 'react-redux';

import type {Intray, IntraySummaries, Message} from 'src/apis/generatedApi';
import {hasSameItems} from 'src/helpers/arrays';
import {isListedIn, listIds} from 'src/helpers/messages';
import {INTRAYS} from 'src/theme/intrays';

import {applyCountChanges} from './countChanges';
import {actionConfirmed, actionQueued} from './queueSlice';

export type CachedList = {
  /** A superset of the list: selectors omit the messages that have left it. */
  ids: string[];
  nextCursor: string | null;
  /** After a cold start a list can be `partial` without a cursor, until it is reloaded. */
  extent: 'none' | 'partial' | 'complete';
};

/** What the server last reported. Selectors apply the pending actions to it. */
export type CacheState = {
  messagesById: Record<string, Message>;
  lists: Record<Intray, CachedList>;
  summaries: IntraySummaries | null;
  lastSyncedAt: number | null;
  /** Incremented whenever the server confirms an action. */
  revision: number;
  /** The revision at which an action last changed each message. */
  revisionById: Record<string, number>;
};

type ListPayload = Pick<CachedList, 'ids' | 'nextCursor'> & {intray: Intray};

type ReloadPayload = ListPayload & {
  /** The revision at which the reload started. */
  revision: number;
  pendingMessageIds: string[];
};

const emptyList: CachedList = {ids: [], nextCursor: null, extent: 'none'};

const initialState: CacheState = {
  messagesById: {},
  lists: {now: emptyList, daily: emptyList, weekly: emptyList},
  summaries: null,
  lastSyncedAt: null,
  revision: 0,
  revisionById: {},
};

const hasChangedSince = (
  {revisionById}: CacheState,
  id: string,
  revision: number,
) => (revisionById[id] ?? 0) > revision;

/** Keeps the cached object when nothing has changed, so that its row does not re-render. */
const storeMessages = (state: CacheState, messages: Message[]) => {
  const cachedMessages = current(state).messagesById;
  for (const message of messages) {
    if (!shallowEqual(cachedMessages[message.id], message)) {
      state.messagesById[message.id] = message;
    }
  }
};

const setListIds = (list: CachedList, ids: string[]) => {
  if (!hasSameItems(current(list).ids, ids)) {
    list.ids = ids;
  }
};

const setNextCursor = (list: CachedList, nextCursor: string | null) => {
  list.nextCursor = nextCursor;
  list.extent = nextCursor ? 'partial' : 'complete';
};

const addListIds = (list: CachedList, ids: string[]) =>
  setListIds(list, union(current(list).ids, ids));

const addToLists = (state: CacheState, messages: Message[]) => {
  for (const intray of INTRAYS) {
    const ids = listIds(
      messages.filter(message => isListedIn(message, intray)),
    );
    if (ids.length > 0) {
      addListIds(state.lists[intray], ids);
    }
  }
};

export const cacheSlice = createSlice({
  name: 'mailCache',
  initialState,
  reducers: {
    /** Skips the messages that an action has changed since `revision`, when the request started. */
    messagesReceived: (
      state,
      {payload}: PayloadAction<{messages: Message[]; revision?: number}>,
    ) => {
      const {messages, revision = state.revision} = payload;
      storeMessages(
        state,
        messages.filter(({id}) => !hasChangedSince(state, id, revision)),
      );
    },
    listReloaded: (state, {payload}: PayloadAction<ReloadPayload>) => {
      const list = state.lists[payload.intray];
      const pendingMessageIds = new Set(payload.pendingMessageIds);
      // The response may predate an action that put a message in this list.
      const retainedIds = current(list).ids.filter(
        id =>
          pendingMessageIds.has(id) ||
          hasChangedSince(state, id, payload.revision),
      );
      setListIds(list, union(payload.ids, retainedIds));
      setNextCursor(list, payload.nextCursor);
    },
    pageAppended: (state, {payload}: PayloadAction<ListPayload>) => {
      const list = state.lists[payload.intray];
      addListIds(list, payload.ids);
      setNextCursor(list, payload.nextCursor);
    },
    summariesReceived: (state, {payload}: PayloadAction<IntraySummaries>) => {
      state.summaries = payload;
    },
    syncCompleted: (state, {payload: timestamp}: PayloadAction<number>) => {
      // Each change rewrites storage, and only the minute is displayed.
      state.lastSyncedAt = moment(timestamp).startOf('minute').valueOf();
    },
  },
  extraReducers: builder =>
    builder
      .addCase(actionQueued, (state, {payload}) =>
        addToLists(state, payload.messages),
      )
      .addCase(actionConfirmed, (state, {payload: {action, messages}}) => {
        storeMessages(state, messages);
        addToLists(state, messages);
        state.summaries &&= applyCountChanges(
          state.summaries,
          action.countChanges,
        );
        state.revision += 1;
        for (const {id} of messages) {
          state.revisionById[id] = state.revision;
        }
      }),
  selectors: {
    selectConfirmedMessages: state => state.messagesById,
    selectConfirmedSummaries: state => state.summaries,
    selectCachedList: (state, intray: Intray) => state.lists[intray],
    selectCacheRevision: state => state.revision,
    selectLastSyncedAt: state => state.lastSyncedAt,
  },
});

export const {
  messagesReceived,
  listReloaded,
  pageAppended,
  summariesReceived,
  syncCompleted,
} = cacheSlice.actions;

export const {
  selectConfirmedMessages,
  selectConfirmedSummaries,
  selectCachedList,
  selectCacheRevision,
  selectLastSyncedAt,
} = cacheSlice.selectors;
