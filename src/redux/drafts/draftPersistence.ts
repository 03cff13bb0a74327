import {createAction} from '@reduxjs/toolkit';
import {compact, difference, orderBy} from 'es-toolkit';

import {listIds} from 'src/helpers/messages';
import {readJsonItem} from 'src/helpers/storage';
import {queueSend} from 'src/redux/mail/queueThunks';
import {signedOut} from 'src/redux/sessionSlice';
import type {AppStartListening, AppThunk} from 'src/redux/store';

import {type Draft, draftsRestored, selectDrafts} from './draftsSlice';

export const draftWriteFailed = createAction('drafts/writeFailed');

/** Stores each draft in its own file, because its size has no limit. */
export const addDraftListeners = (startListening: AppStartListening) => {
  startListening({
    predicate: (action, state, previousState) =>
      selectDrafts(state) !== selectDrafts(previousState) &&
      !draftsRestored.match(action),
    effect: async (_action, api) => {
      const {draftStorage} = api.extra.services;
      const drafts = selectDrafts(api.getState());
      const previousDrafts = selectDrafts(api.getOriginalState());
      const writes = difference(drafts, previousDrafts).map(draft =>
        draftStorage
          .setItem(draft.id, JSON.stringify(draft))
          .catch(() => api.dispatch(draftWriteFailed())),
      );
      const deletions = difference(
        listIds(previousDrafts),
        listIds(drafts),
      ).map(id => draftStorage.deleteItem(id));
      await Promise.all([...writes, ...deletions]);
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {extra}) => extra.services.draftStorage.deleteAllItems(),
  });
};

export const restoreDrafts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {services: {draftStorage}}) => {
    const draftIds = await draftStorage.listKeys().catch(() => []);
    const drafts = compact(
      await Promise.all(
        draftIds.map(id => readJsonItem<Draft>(draftStorage, id)),
      ),
    );
    dispatch(draftsRestored(orderBy(drafts, ['savedAt'], ['desc'])));

    // The app may have been terminated between writing a draft and writing the queue.
    drafts
      .filter(draft => draft.status === 'queued')
      .forEach(draft => dispatch(queueSend(draft.id, draft.idempotencyKey)));
  };
