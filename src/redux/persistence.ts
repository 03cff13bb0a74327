import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  FLUSH,
  type MigrationManifest,
  type PersistConfig,
  type Persistor,
  createMigrate,
} from 'redux-persist';

import {readProtectedData} from 'src/helpers/storage';

import {selectIsAppActive} from './connectionSlice';
import {mailCacheTransform} from './mail/storageLimits';
import type {AppStartListening, RootState} from './store';

const PERSISTED_SLICES: (keyof RootState)[] = [
  'account',
  'mailCache',
  'openedMessages',
  'pendingActions',
  'presetCard',
];

// When a persisted slice changes shape, increment STATE_VERSION and add the
// function that converts the previous shape under the new number.
const STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

export const persistConfig: PersistConfig<RootState> = {
  key: 'stillpost',
  storage: {
    ...AsyncStorage,
    // After a failed read, empty state would overwrite queued actions.
    getItem: (key: string) =>
      readProtectedData(() => AsyncStorage.getItem(key)),
  },
  whitelist: PERSISTED_SLICES,
  transforms: [mailCacheTransform],
  version: STATE_VERSION,
  migrate: createMigrate(MIGRATIONS),
  // The default 5 s timeout would have the same effect.
  timeout: 0,
};

/** redux-persist writes from a timer, and timers stop when the app leaves the foreground. */
export const addBackgroundFlushListener = (
  startListening: AppStartListening,
  persistor: Persistor,
) => {
  startListening({
    predicate: (action, state) =>
      !selectIsAppActive(state) && action.type !== FLUSH,
    effect: async () => {
      await persistor.flush();
    },
  });
};
