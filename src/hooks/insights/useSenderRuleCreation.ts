import {useState} from 'react';
import {v4 as createUuid} from 'uuid';

import {getErrorMessage} from 'src/apis/apiErrors';
import type {Intray} from 'src/apis/generatedApi';
import {useCreateRuleMutation, useDeleteRuleMutation} from 'src/apis/rulesApi';
import {useToast} from 'src/contexts/ToastProvider';
import {type Sender, createSenderDraft} from 'src/helpers/ruleDrafts';
import {useFirstRuleNotice} from 'src/hooks/rules/useFirstRuleNotice';
import {INTRAY_NAMES} from 'src/theme';

/** Creates a rule for `sender` without the editor, and offers to undo it. */
export const useSenderRuleCreation = (sender: Sender, targetIntray: Intray) => {
  const [id] = useState(() => createUuid());
  const [createRule, {isLoading: isCreating}] = useCreateRuleMutation();
  const [deleteRule] = useDeleteRuleMutation();
  const {confirmFirstRule} = useFirstRuleNotice();
  const {showToast} = useToast();

  const undoCreation = async () => {
    const {error} = await deleteRule({id});
    if (error) showToast({message: `Not undone. ${getErrorMessage(error)}`});
  };

  const createSenderRule = async () => {
    if (!(await confirmFirstRule())) return;
    const draft = createSenderDraft(sender, targetIntray);
    // The server inserts a correction above the rules that would shadow it.
    const {error} = await createRule({
      ruleCreation: {...draft, id, origin: 'correction'},
    });
    if (error) {
      showToast({message: `Rule not added. ${getErrorMessage(error)}`});
      return;
    }
    showToast({
      message: `Rule added: ${draft.name} goes to ${INTRAY_NAMES[targetIntray]}`,
      action: {label: 'Undo', onPress: undoCreation},
    });
  };

  return {isCreating, createSenderRule};
};
