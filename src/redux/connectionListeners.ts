import {baseApi} from 'src/apis/baseApi';

import {selectIsAppActive, selectIsOnline} from './connectionSlice';
import type {AppStartListening} from './store';

/** Drives RTK Query's refetchOnReconnect and refetchOnFocus. */
export const addConnectionListeners = (startListening: AppStartListening) => {
  const {onOnline, onOffline, onFocus, onFocusLost} = baseApi.internalActions;

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) !== selectIsOnline(previousState),
    effect: (_action, api) => {
      api.dispatch(selectIsOnline(api.getState()) ? onOnline() : onOffline());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsAppActive(state) !== selectIsAppActive(previousState),
    effect: (_action, api) => {
      api.dispatch(
        selectIsAppActive(api.getState()) ? onFocus() : onFocusLost(),
      );
    },
  });
};
