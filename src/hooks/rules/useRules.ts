import {AccessibilityInfo} from 'react-native';
import {reorderItems} from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {Rule} from 'src/apis/generatedApi';
import {
  useListRulesQuery,
  useReorderRulesMutation,
  useUpdateRuleMutation,
} from 'src/apis/rulesApi';
import {useToast} from 'src/contexts/ToastProvider';

import {useFirstRuleNotice} from './useFirstRuleNotice';

const NO_RULES: Rule[] = [];

/** Toggles and moves show at once, and roll back if they are not saved. Their callbacks are stable, so they re-render no row. */
export const useRules = () => {
  const query = useListRulesQuery();
  const [updateRule] = useUpdateRuleMutation();
  const [reorderRules] = useReorderRulesMutation();
  const {confirmFirstRule} = useFirstRuleNotice();
  const {showToast} = useToast();
  const rules = query.data?.items ?? NO_RULES;

  const reportFailure = ({error}: {error?: unknown}) => {
    if (error) showToast({message: `Not saved. ${getErrorMessage(error)}`});
  };

  const setRuleEnabled = useLatestCallback(
    async (id: string, enabled: boolean) => {
      if (enabled && !(await confirmFirstRule())) return;
      reportFailure(await updateRule({id, ruleChanges: {enabled}}));
    },
  );

  const moveRule = useLatestCallback(
    async (fromIndex: number, toIndex: number) => {
      const ruleIds = reorderItems(rules, fromIndex, toIndex).map(({id}) => id);
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${toIndex + 1} of ${rules.length}`,
      );
      reportFailure(await reorderRules({ruleOrder: {ruleIds}}));
    },
  );

  return {query, rules, setRuleEnabled, moveRule};
};
