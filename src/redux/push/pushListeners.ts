import {isAnyOf} from '@reduxjs/toolkit';

import {selectCanRefreshMail} from 'src/redux/mail/loadListeners';
import {loadFinished} from 'src/redux/mail/loadSlice';
import {actionQueued} from 'src/redux/mail/queueSlice';
import {selectUnreadCount} from 'src/redux/mail/selectors';
import {signedOut} from 'src/redux/sessionSlice';
import type {AppStartListening} from 'src/redux/store';

import {
  reconcileNotificationsWithCache,
  reconcileNotificationsWithServer,
} from './notificationThunks';

/** Keeps the app icon's badge and the presented notifications consistent with Now. */
export const addPushListeners = (startListening: AppStartListening) => {
  // A push changes the badge without the store knowing, so an unchanged count is set too.
  startListening({
    predicate: action =>
      actionQueued.match(action) ||
      (loadFinished.match(action) && action.payload.resource === 'summaries'),
    effect: (_action, api) =>
      api.extra.services.push.setBadgeCount(
        selectUnreadCount(api.getState(), 'now'),
      ),
  });

  startListening({
    matcher: isAnyOf(actionQueued, loadFinished),
    effect: (_action, {dispatch}) =>
      dispatch(reconcileNotificationsWithCache()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCanRefreshMail(state) && !selectCanRefreshMail(previousState),
    effect: (_action, {dispatch}) =>
      dispatch(reconcileNotificationsWithServer()),
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, {extra}) => {
      const {push} = extra.services;
      const notifications = await push.listNotifications();
      await Promise.all(
        notifications.map(({id}) => push.dismissNotification(id)),
      );
      await push.setBadgeCount(0);
    },
  });
};
