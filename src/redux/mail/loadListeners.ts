import {isAnyOf} from '@reduxjs/toolkit';

import {isNetworkError} from 'src/apis/apiErrors';
import {generatedApi} from 'src/apis/generatedApi';
import {selectAuthStatus} from 'src/redux/accountSlice';
import {selectIsActiveAndOnline} from 'src/redux/connectionSlice';
import type {AppStartListening, RootState} from 'src/redux/store';

import {
  MAIL_RESOURCES,
  type MailResource,
  loadFinished,
  loadStarted,
  mailRefreshRequested,
  reloadRequested,
  selectNextLoadKind,
} from './loadSlice';
import {loadResource} from './loadThunks';
import {
  actionConfirmed,
  actionDropped,
  selectPendingActionCount,
} from './queueSlice';

const {syncAccount, updateSettings, removeLabels, resumeSorting} =
  generatedApi.endpoints;

const selectIsSignedIn = (state: RootState) =>
  selectAuthStatus(state) === 'signedIn';

export const selectCanRefreshMail = (state: RootState): boolean =>
  selectIsSignedIn(state) && selectIsActiveAndOnline(state);

const addResourceListener = (
  startListening: AppStartListening,
  resource: MailResource,
) =>
  startListening({
    predicate: (_action, state) =>
      selectIsSignedIn(state) &&
      selectNextLoadKind(state, resource) !== undefined,
    effect: async (_action, api) => {
      // A nested dispatch may have started this load since the predicate's state was read.
      const kind = selectNextLoadKind(api.getState(), resource);
      if (!kind) return;

      api.dispatch(loadStarted(resource));
      try {
        await api.dispatch(loadResource(resource, kind));
        api.dispatch(loadFinished({resource, hasFailed: false}));
      } catch (error) {
        // The offline bar reports a network error.
        api.dispatch(
          loadFinished({resource, hasFailed: !isNetworkError(error)}),
        );
      }
    },
  });

export const addLoadListeners = (startListening: AppStartListening) => {
  MAIL_RESOURCES.forEach(resource =>
    addResourceListener(startListening, resource),
  );

  const changesMail = isAnyOf(
    actionDropped,
    syncAccount.matchFulfilled,
    updateSettings.matchFulfilled,
    removeLabels.matchFulfilled,
    resumeSorting.matchFulfilled,
  );

  startListening({
    predicate: (action, state, previousState) =>
      changesMail(action) ||
      (selectCanRefreshMail(state) && !selectCanRefreshMail(previousState)),
    effect: (_action, api) => {
      api.dispatch(mailRefreshRequested());
    },
  });

  startListening({
    actionCreator: actionConfirmed,
    effect: ({payload: {action}}, api) => {
      if (action.kind === 'release') {
        api.dispatch(reloadRequested(action.payload.intray));
      }
      if (selectPendingActionCount(api.getState()) === 0) {
        api.dispatch(reloadRequested('summaries'));
      }
    },
  });
};
