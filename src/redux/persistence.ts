import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type MigrationManifest,
  type PersistConfig,
  createMigrate,
} from 'redux-persist';

import {mailCacheTransform} from './mail/storageLimits';
import type {RootState} from './store';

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
  storage: AsyncStorage,
  whitelist: PERSISTED_SLICES,
  transforms: [mailCacheTransform],
  version: STATE_VERSION,
  migrate: createMigrate(MIGRATIONS),
  // After the default 5 s timeout, empty state would overwrite queued actions.
  timeout: 0,
};
