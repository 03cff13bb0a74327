import type {Routes} from '../routing';
import {accountRoutes} from './account';
import {authRoutes} from './auth';
import {messageRoutes} from './messages';
import {readingRoutes} from './reading';
import {settingsRoutes} from './settings';

export const routes: Routes = {
  ...accountRoutes,
  ...authRoutes,
  ...messageRoutes,
  ...readingRoutes,
  ...settingsRoutes,
};
