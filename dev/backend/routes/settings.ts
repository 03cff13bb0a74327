import type {Settings, SettingsChanges} from 'src/apis/generatedApi';

import type {RouteRequest, Routes} from '../routing';

export const settingsRoutes: Routes = {
  'GET /settings': ({state}): Settings => state.settings,

  'PATCH /settings': ({state, body}: RouteRequest<SettingsChanges>): Settings =>
    Object.assign(state.settings, body),
};
