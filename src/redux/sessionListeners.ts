import {baseApi} from 'src/apis/baseApi';

import {selectSessionToken, signedOut} from './sessionSlice';
import type {AppStartListening} from './store';

export const addSessionListeners = (startListening: AppStartListening) => {
  startListening({
    predicate: (_action, state, previousState) =>
      !selectSessionToken(state) && Boolean(selectSessionToken(previousState)),
    effect: (_action, {extra}) =>
      extra.services.secureStorage.deleteItem('sessionToken'),
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {dispatch}) => {
      dispatch(baseApi.util.resetApiState());
    },
  });
};
