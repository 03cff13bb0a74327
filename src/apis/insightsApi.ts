import {rulesApi} from './rulesApi';

const insightsApi = rulesApi.enhanceEndpoints({
  endpoints: {
    // The server omits senders that a rule already handles.
    getWeekInsights: {providesTags: ['Rules']},
  },
});

export const {useGetInsightsTotalQuery, useGetWeekInsightsQuery} = insightsApi;
