import type {InsightsTotal} from 'src/apis/generatedApi';

import {createWeekInsights} from '../fixtures/insights';
import type {Routes} from '../routing';

export const insightRoutes: Routes = {
  'GET /insights/week': () => createWeekInsights(),

  'GET /insights/total': (): InsightsTotal => ({avoidedCount: 214}),
};
