import {accountApi} from 'src/apis/accountApi';
import {connectionChanged} from 'src/redux/connectionSlice';
import {mailRefreshRequested} from 'src/redux/mail/loadSlice';
import {queueMessageChange} from 'src/redux/mail/queueThunks';
import {selectPendingActionCount} from 'src/redux/mail/selectors';
import {
  selectIsSessionRestored,
  selectSessionToken,
} from 'src/redux/sessionSlice';
import type {AppDispatch, RootState} from 'src/redux/store';
import type {PushHandlers} from 'src/services/push';

import {dismissMessageNotifications} from './notificationThunks';
import {pushTapped} from './pushSlice';

// The system ends a background task after about 30 s.
const BACKGROUND_TIMEOUT_MS = 20_000;

const CHANGE_BY_ACTION = {
  archive: {archived: true},
  moveToDaily: {intray: 'daily'},
} as const;

type Store = {
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => () => void;
};

/** Resolves once `predicate` holds, or after BACKGROUND_TIMEOUT_MS. */
const waitForState = (store: Store, predicate: (state: RootState) => boolean) =>
  new Promise<void>(resolve => {
    const stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const checkState = () => predicate(store.getState()) && stopWaiting();
    const timer = setTimeout(stopWaiting, BACKGROUND_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });

/** Resolves with whether a session exists. Restoring the state would overwrite earlier changes. */
const waitForSession = async (store: Store) => {
  await waitForState(store, selectIsSessionRestored);
  return Boolean(selectSessionToken(store.getState()));
};

/** The handlers use only the store, because a background launch renders no screen. */
export const createPushHandlers = (store: Store): PushHandlers => ({
  onPush: async data => {
    if (data.kind === 'badge') {
      await store.dispatch(dismissMessageNotifications(data.clearedMessageIds));
    }
    if (!(await waitForSession(store))) return;

    const isAboutAccount =
      data.kind === 'reconnect' || data.kind === 'expiryWarning';
    store.dispatch(
      isAboutAccount
        ? accountApi.util.invalidateTags(['Account'])
        : mailRefreshRequested(),
    );
  },

  onResponse: async ({action, data}) => {
    if (!(await waitForSession(store))) return;

    if (action === 'open') {
      store.dispatch(pushTapped(data));
    } else if (data.kind === 'message') {
      // Nothing polls in the background, so an offline state may be hours old.
      store.dispatch(connectionChanged(true));
      store.dispatch(
        queueMessageChange([data.messageId], CHANGE_BY_ACTION[action]),
      );
      // Android keeps a notification after one of its buttons is pressed.
      await store.dispatch(dismissMessageNotifications([data.messageId]));
      await waitForState(store, state => selectPendingActionCount(state) === 0);
    }
  },
});
