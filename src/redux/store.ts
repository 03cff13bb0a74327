import {
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';

import {baseApi} from 'src/apis/baseApi';
import type {AppConfig} from 'src/appConfig';
import type {DeviceServices} from 'src/services/deviceServices';

import {restoreDrafts} from './drafts/draftPersistence';
import {addListeners} from './listeners';
import {addBackgroundFlushListener, persistConfig} from './persistence';
import {createPushHandlers} from './push/createPushHandlers';
import {rootReducer} from './rootReducer';
import {restoreSession} from './sessionThunks';

export type AppDependencies = {config: AppConfig; services: DeviceServices};
export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  AppDependencies
>;
export type AppStore = ReturnType<typeof createAppStore>;

/** Creates the store, then restores the persisted state, the drafts and the session. */
export const createAppStore = (dependencies: AppDependencies) => {
  const listenerMiddleware = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppDependencies
  >({extra: dependencies});
  addListeners(listenerMiddleware.startListening);

  // redux-persist's declarations would otherwise make the state `any`.
  const reducer = persistReducer(
    persistConfig,
    rootReducer,
  ) as unknown as Reducer<RootState>;
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        // These checks walk every cached message on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });

  const completeRestoration = async () => {
    await store.dispatch(restoreDrafts());
    await store.dispatch(restoreSession());
  };
  const persistor = persistStore(store, null, () => void completeRestoration());
  addBackgroundFlushListener(listenerMiddleware.startListening, persistor);
  dependencies.services.push.registerHandlers(createPushHandlers(store));
  return store;
};
