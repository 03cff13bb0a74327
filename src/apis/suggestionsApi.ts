import {generatedApi} from './generatedApi';
import {RULE_CHANGE_TAGS, rulesApi} from './rulesApi';

const removeCachedSuggestion = (id: string) =>
  generatedApi.util.updateQueryData(
    'listSuggestions',
    undefined,
    ({items}) => ({items: items.filter(item => item.id !== id)}),
  );

const suggestionsApi = rulesApi.enhanceEndpoints({
  endpoints: {
    // The server omits suggestions that duplicate a rule.
    listSuggestions: {providesTags: ['Rules']},
    acceptSuggestion: {
      invalidatesTags: RULE_CHANGE_TAGS,
      onQueryStarted: ({id}, {dispatch, queryFulfilled}) => {
        queryFulfilled.catch(dispatch(removeCachedSuggestion(id)).undo);
      },
    },
    dismissSuggestion: {
      onQueryStarted: ({id}, {dispatch, queryFulfilled}) => {
        queryFulfilled.catch(dispatch(removeCachedSuggestion(id)).undo);
      },
    },
  },
});

export const {
  useAcceptSuggestionMutation,
  useDismissSuggestionMutation,
  useListSuggestionsQuery,
} = suggestionsApi;
