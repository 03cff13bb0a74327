import {type SettingsChanges, generatedApi} from './generatedApi';
import {UNTRACKED} from './requests';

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

export const saveSettings = (settingsChanges: SettingsChanges) =>
  accountApi.endpoints.updateSettings.initiate({settingsChanges}, UNTRACKED);

export const {
  useCompleteSetupMutation,
  useDeleteAccountMutation,
  useGetAccountQuery,
  useGetSettingsQuery,
  useRemoveLabelsMutation,
  useResumeSortingMutation,
  useSignOutMutation,
} = accountApi;
