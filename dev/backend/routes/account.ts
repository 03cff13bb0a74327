import type {Account, SetupRequest} from 'src/apis/generatedApi';

import type {RouteRequest, Routes} from '../routing';
import {type BackendState, createSeedState} from '../state';

const updateAccount = (
  state: BackendState,
  changes: Partial<Account>,
): Account => Object.assign(state.account, changes);

export const accountRoutes: Routes = {
  'GET /account': ({state}): Account => state.account,

  'POST /account/setup': ({state, body}: RouteRequest<SetupRequest>) => {
    Object.assign(state.settings, body);
    return updateAccount(state, {setupCompleted: true});
  },

  'POST /account/sync': ({state}) =>
    updateAccount(state, {lastSyncedAt: new Date().toISOString()}),

  'DELETE /account/labels': ({state}) =>
    updateAccount(state, {sortingState: 'off'}),

  'POST /account/sorting': ({state}) =>
    updateAccount(state, {sortingState: 'active'}),

  'DELETE /account': ({state}) => {
    Object.assign(state, createSeedState());
    updateAccount(state, {setupCompleted: false});
  },
};
