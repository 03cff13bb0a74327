import type {Routes} from '../routing';
import {accountRoutes} from './account';
import {authRoutes} from './auth';
import {insightRoutes} from './insights';
import {messageRoutes} from './messages';
import {readingRoutes} from './reading';
import {ruleRoutes} from './rules';
import {settingsRoutes} from './settings';
import {subscriptionRoutes} from './subscription';
import {suggestionRoutes} from './suggestions';

export const routes: Routes = {
  ...accountRoutes,
  ...authRoutes,
  ...insightRoutes,
  ...messageRoutes,
  ...readingRoutes,
  ...ruleRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...suggestionRoutes,
};
