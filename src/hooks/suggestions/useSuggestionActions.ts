import {useNavigation} from '@react-navigation/native';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {Suggestion} from 'src/apis/generatedApi';
import {
  useAcceptSuggestionMutation,
  useDismissSuggestionMutation,
} from 'src/apis/suggestionsApi';
import {useToast} from 'src/contexts/ToastProvider';
import {useFirstRuleNotice} from 'src/hooks/rules/useFirstRuleNotice';
import {INTRAY_NAMES} from 'src/theme';

/** Accepting or dismissing removes the card at once, and restores it if the request fails. */
export const useSuggestionActions = ({id, proposedRule}: Suggestion) => {
  const navigation = useNavigation();
  const {showToast} = useToast();
  const {confirmFirstRule} = useFirstRuleNotice();
  const [sendAcceptance] = useAcceptSuggestionMutation();
  const [sendDismissal] = useDismissSuggestionMutation();

  const acceptSuggestion = async () => {
    if (!(await confirmFirstRule())) return;
    const {error} = await sendAcceptance({id, body: {}});
    showToast({
      message: error
        ? `Rule not added. ${getErrorMessage(error)}`
        : `Rule added: ${proposedRule.name} goes to ${INTRAY_NAMES[proposedRule.targetIntray]}`,
    });
  };

  const dismissSuggestion = async () => {
    const {error} = await sendDismissal({id});
    if (error) showToast({message: `Not dismissed. ${getErrorMessage(error)}`});
  };

  const editSuggestion = () =>
    navigation.navigate('RuleEditor', {suggestionId: id, draft: proposedRule});

  return {acceptSuggestion, dismissSuggestion, editSuggestion};
};
