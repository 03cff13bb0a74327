import {accountApi} from './accountApi';
import {generatedApi} from './generatedApi';

// Any change to the rules can start the trial or change the sorting state.
export const RULE_CHANGE_TAGS = ['Rules', 'Account'] as const;

export const rulesApi = accountApi.enhanceEndpoints({
  addTagTypes: ['Rules'],
  endpoints: {
    listRules: {providesTags: ['Rules']},
    listPresets: {providesTags: ['Rules']},
    previewPresets: {providesTags: ['Rules', 'Settings']},
    previewRule: {keepUnusedDataFor: 0},
    createRule: {invalidatesTags: RULE_CHANGE_TAGS},
    deleteRule: {invalidatesTags: RULE_CHANGE_TAGS},
    acceptPresets: {invalidatesTags: RULE_CHANGE_TAGS},
    updateRule: {
      invalidatesTags: RULE_CHANGE_TAGS,
      onQueryStarted: ({id, ruleChanges}, {dispatch, queryFulfilled}) => {
        const patch = dispatch(
          generatedApi.util.updateQueryData(
            'listRules',
            undefined,
            ({items}) => {
              const rule = items.find(item => item.id === id);
              if (rule) {
                Object.assign(rule, ruleChanges);
              }
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
    reorderRules: {
      invalidatesTags: ['Rules'],
      onQueryStarted: ({ruleOrder: {ruleIds}}, {dispatch, queryFulfilled}) => {
        const patch = dispatch(
          generatedApi.util.updateQueryData(
            'listRules',
            undefined,
            ({items}) => {
              items.sort(
                (first, second) =>
                  ruleIds.indexOf(first.id) - ruleIds.indexOf(second.id),
              );
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const {
  useAcceptPresetsMutation,
  useCreateRuleMutation,
  useDeleteRuleMutation,
  useListGmailLabelsQuery,
  useListPresetsQuery,
  useListRulesQuery,
  usePreviewPresetsQuery,
  usePreviewRuleQuery,
  useUpdateRuleMutation,
} = rulesApi;
