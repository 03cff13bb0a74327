import {type PayloadAction, createSlice} from '@reduxjs/toolkit';

import type {Intray} from 'src/apis/generatedApi';
import {INTRAYS} from 'src/theme/intrays';

/** `check` reads the first page, and continues as a `reload` if that page has changed. */
export type LoadKind = 'check' | 'reload' | 'nextPage';

export type MailResource = Intray | 'summaries';

/** The loads of one resource run one at a time, so their responses cannot be reordered. */
type LoadQueue = {
  queuedKinds: LoadKind[];
  activeKind: LoadKind | null;
  hasFailed: boolean;
};

export const MAIL_RESOURCES: MailResource[] = [...INTRAYS, 'summaries'];

const idleQueue: LoadQueue = {
  queuedKinds: [],
  activeKind: null,
  hasFailed: false,
};

const initialState: Record<MailResource, LoadQueue> = {
  now: idleQueue,
  daily: idleQueue,
  weekly: idleQueue,
  summaries: idleQueue,
};

const enqueueLoad = ({queuedKinds}: LoadQueue, kind: LoadKind) => {
  if (!queuedKinds.includes(kind)) {
    queuedKinds.push(kind);
  }
};

export const loadSlice = createSlice({
  name: 'mailLoads',
  initialState,
  reducers: {
    mailRefreshRequested: state => {
      MAIL_RESOURCES.forEach(resource =>
        enqueueLoad(state[resource], 'reload'),
      );
    },
    reloadRequested: (
      state,
      {payload: resource}: PayloadAction<MailResource>,
    ) => {
      enqueueLoad(state[resource], 'reload');
    },
    checkRequested: (state, {payload: intray}: PayloadAction<Intray>) => {
      enqueueLoad(state[intray], state[intray].hasFailed ? 'reload' : 'check');
      enqueueLoad(state.summaries, 'reload');
    },
    nextPageRequested: (state, {payload: intray}: PayloadAction<Intray>) => {
      if (state[intray].activeKind !== 'nextPage') {
        enqueueLoad(state[intray], 'nextPage');
      }
    },
    loadStarted: (state, {payload: resource}: PayloadAction<MailResource>) => {
      const queue = state[resource];
      queue.activeKind = queue.queuedKinds.shift() ?? null;
    },
    loadFinished: (
      state,
      {payload}: PayloadAction<{resource: MailResource; hasFailed: boolean}>,
    ) => {
      const queue = state[payload.resource];
      // No load is active if the user has signed out since this one started.
      queue.hasFailed = payload.hasFailed && queue.activeKind !== null;
      queue.activeKind = null;
    },
  },
  selectors: {
    selectNextLoadKind: (state, resource: MailResource) =>
      state[resource].activeKind ? undefined : state[resource].queuedKinds[0],
    selectActiveLoadKind: (state, resource: MailResource) =>
      state[resource].activeKind,
    selectHasLoadFailed: (state, resource: MailResource) =>
      state[resource].hasFailed,
  },
});

export const {
  mailRefreshRequested,
  reloadRequested,
  checkRequested,
  nextPageRequested,
  loadStarted,
  loadFinished,
} = loadSlice.actions;

export const {selectNextLoadKind, selectActiveLoadKind, selectHasLoadFailed} =
  loadSlice.selectors;
