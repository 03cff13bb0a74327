import {getErrorMessage} from 'src/apis/apiErrors';
import type {Rule} from 'src/apis/generatedApi';
import {UNCACHED, UNTRACKED, runQuery} from 'src/apis/requests';
import {rulesApi} from 'src/apis/rulesApi';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {formatCount} from 'src/helpers/counts';
import {useAppDispatch} from 'src/redux/hooks';
import {mailRefreshRequested} from 'src/redux/mail/loadSlice';
import {INTRAY_NAMES} from 'src/theme';

const {countHeldMatches, moveHeldMatches} = rulesApi.endpoints;

/** Offers to apply a saved rule to the mail that is held now. The offer outlives the calling screen. */
export const useHeldMailOffer = () => {
  const dispatch = useAppDispatch();
  const {requestConfirmation} = useDialog();
  const {showToast} = useToast();

  const moveHeldMail = async (rule: Rule) => {
    const {error} = await dispatch(
      moveHeldMatches.initiate({id: rule.id}, UNTRACKED),
    );
    if (error) {
      showToast({
        message: `Not moved. ${getErrorMessage(error)}`,
        action: {label: 'Retry', onPress: () => moveHeldMail(rule)},
      });
      return;
    }
    dispatch(mailRefreshRequested());
    showToast({message: `Moved to ${INTRAY_NAMES[rule.targetIntray]}`});
  };

  const offerToMoveHeldMail = async (rule: Rule) => {
    const {messageCount} = await dispatch(
      runQuery(countHeldMatches.initiate({id: rule.id}, UNCACHED)),
    ).catch(() => ({messageCount: 0}));
    if (messageCount === 0) return;
    const isConfirmed = await requestConfirmation({
      title: 'Apply to waiting mail?',
      message: `“${rule.name}” is saved. It also matches ${formatCount(messageCount, 'email')} still waiting for a release.`,
      confirmLabel: `Move to ${INTRAY_NAMES[rule.targetIntray]}`,
      cancelLabel: 'Only new mail',
    });
    if (isConfirmed) await moveHeldMail(rule);
  };

  return {offerToMoveHeldMail};
};
