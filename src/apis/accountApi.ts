import {generatedApi} from './generatedApi';

export const accountApi = generatedApi.enhanceEndpoints({
  addTagTypes: ['Account', 'Settings'],
  endpoints: {
    getAccount: {providesTags: ['Account']},
    getSettings: {providesTags: ['Settings']},
    completeSetup: {invalidatesTags: ['Account', 'Settings']},
    removeLabels: {invalidatesTags: ['Account']},
    resumeSorting: {invalidatesTags: ['Account']},
    updateSettings: {invalidatesTags: ['Settings']},
  },
});

export const {
  useCompleteSetupMutation,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useGetSettingsQuery,
  useRemoveLabelsMutation,
  useResumeSortingMutation,
  useSignOutMutation,
} = accountApi;
