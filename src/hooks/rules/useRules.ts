import {AccessibilityInfo} from 'react-native';
import {reorderItems} from 'react-native-reorderable-list';
import useLatestCallback from 'use-latest-callback';

import {getErrorMessage} from 'src/apis/apiErrors';
import {generatedApi} from 'src/apis/generatedApi';
import {UNTRACKED} from 'src/apis/requests';
import {useListRulesQuery} from 'src/apis/rulesApi';
import {useToast} from 'src/contexts/ToastProvider';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import {selectRuleConditions, selectRuleIds} from 'src/redux/ruleSelectors';

import {useFirstRuleNotice} from './useFirstRuleNotice';
import {useLabelNames} from './useLabelNames';

// A mutation hook would re-render the caller with each request.
const {updateRule, reorderRules} = generatedApi.endpoints;

/**
 * Toggles and moves show at once, and roll back if they are not saved. Each row
 * selects its own rule, so a toggle re-renders only that row.
 */
export const useRules = () => {
  const dispatch = useAppDispatch();
  const query = useListRulesQuery(undefined, {
    selectFromResult: ({data, isError}) => ({
      isLoaded: data !== undefined,
      isError,
    }),
  });
  const ruleIds = useAppSelector(selectRuleIds);
  const {getLabelName} = useLabelNames(useAppSelector(selectRuleConditions));
  const {confirmFirstRule} = useFirstRuleNotice();
  const {showToast} = useToast();

  const reportFailure = ({error}: {error?: unknown}) => {
    if (error) showToast({message: `Not saved. ${getErrorMessage(error)}`});
  };

  const setRuleEnabled = useLatestCallback(
    async (id: string, enabled: boolean) => {
      if (enabled && !(await confirmFirstRule())) return;
      const args = {id, ruleChanges: {enabled}};
      reportFailure(await dispatch(updateRule.initiate(args, UNTRACKED)));
    },
  );

  const moveRule = useLatestCallback(
    async (fromIndex: number, toIndex: number) => {
      const args = {
        ruleOrder: {ruleIds: reorderItems(ruleIds, fromIndex, toIndex)},
      };
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${toIndex + 1} of ${ruleIds.length}`,
      );
      reportFailure(await dispatch(reorderRules.initiate(args, UNTRACKED)));
    },
  );

  return {query, ruleIds, getLabelName, setRuleEnabled, moveRule};
};
