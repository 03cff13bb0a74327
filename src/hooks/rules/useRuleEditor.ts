import {useState} from 'react';

import {
  getErrorCode,
  getErrorMessage,
  getFieldErrors,
} from 'src/apis/apiErrors';
import type {RuleDefinition} from 'src/apis/generatedApi';
import {useDeleteRuleMutation} from 'src/apis/rulesApi';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import type {RuleSource} from 'src/helpers/ruleDrafts';

import {useFirstRuleNotice} from './useFirstRuleNotice';
import {useHeldMailOffer} from './useHeldMailOffer';
import {useRuleForm} from './useRuleForm';
import {useRuleSubmission} from './useRuleSubmission';
import {useUnsavedRuleGuard} from './useUnsavedRuleGuard';

export const useRuleEditor = (
  initialDraft: RuleDefinition,
  source: RuleSource,
) => {
  const form = useRuleForm(initialDraft);
  const {submitDraft, isSubmitting} = useRuleSubmission(source);
  const {isClosing, closeEditor} = useUnsavedRuleGuard(form.isDirty);
  const {isFirstRule, addSignInCodesPreset} = useFirstRuleNotice();
  const [includesSignInCodes, setIncludesSignInCodes] = useState(true);
  const [deleteRule, {isLoading: isDeleting}] = useDeleteRuleMutation();
  const {offerToMoveHeldMail} = useHeldMailOffer();
  const {requestConfirmation} = useDialog();
  const {showToast} = useToast();

  const saveRule = async () => {
    const {data: rule, error} = await submitDraft(form.draft);
    if (!rule) {
      const hasMarkedFields = form.showFieldErrors(getFieldErrors(error));
      showToast({
        message: `Not saved. ${hasMarkedFields ? 'Check the marked fields.' : getErrorMessage(error)}`,
      });
      return;
    }
    closeEditor();
    showToast({message: 'Rule saved'});
    if (isFirstRule && rule.enabled && includesSignInCodes) {
      await addSignInCodesPreset();
    }
    await offerToMoveHeldMail(rule);
  };

  const confirmDeletion = async (id: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${initialDraft.name}”?`,
      message: 'Mail that it has already sorted stays where it is.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    const {error} = await deleteRule({id});
    if (error && getErrorCode(error) !== 'rule_not_found') {
      showToast({message: `Not deleted. ${getErrorMessage(error)}`});
      return;
    }
    closeEditor();
    showToast({message: 'Rule deleted'});
  };

  return {
    form,
    isFirstRule,
    includesSignInCodes,
    isBusy: isSubmitting || isDeleting || isClosing,
    setIncludesSignInCodes,
    saveRule,
    confirmDeletion,
  };
};
