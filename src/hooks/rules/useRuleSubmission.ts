import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import type {RuleDefinition} from 'src/apis/generatedApi';
import {useCreateRuleMutation, useUpdateRuleMutation} from 'src/apis/rulesApi';
import {useAcceptSuggestionMutation} from 'src/apis/suggestionsApi';
import {type RuleSource, getRuleOrigin} from 'src/helpers/ruleDrafts';

/** Sends a draft to the route that its source calls for. */
export const useRuleSubmission = (source: RuleSource) => {
  const {ruleId, suggestionId, correctedMessageId} = source;
  // Every attempt has the same id, so a retry after a lost response creates no second rule.
  const [id] = useState(() => createUuid());
  const [createRule, creation] = useCreateRuleMutation();
  const [updateRule, update] = useUpdateRuleMutation();
  const [acceptSuggestion, acceptance] = useAcceptSuggestionMutation();

  const submitDraft = (draft: RuleDefinition) => {
    if (ruleId) {
      return updateRule({id: ruleId, ruleChanges: draft});
    }
    if (suggestionId) {
      return acceptSuggestion({id: suggestionId, body: draft});
    }
    return createRule({
      ruleCreation: {
        ...draft,
        id,
        origin: getRuleOrigin(source),
        correctedMessageId,
      },
    });
  };

  return {
    submitDraft,
    isSubmitting:
      creation.isLoading || update.isLoading || acceptance.isLoading,
  };
};
