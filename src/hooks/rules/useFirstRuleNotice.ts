import {useAcceptPresetsMutation} from 'src/apis/rulesApi';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {FIRST_RULE_NOTICE} from 'src/helpers/firstRuleNotice';
import {useAccount} from 'src/hooks/account/useAccount';

export const useFirstRuleNotice = () => {
  const {sortingState, entitlement} = useAccount();
  const {requestConfirmation} = useDialog();
  const {showToast} = useToast();
  const [acceptPresets] = useAcceptPresetsMutation();
  // A running trial means that a rule was enabled before.
  const isFirstRule =
    sortingState === 'noRules' && entitlement.status !== 'trial';

  const addSignInCodesPreset = async () => {
    const {error} = await acceptPresets({
      presetSelection: {presetKeys: ['signInCodes']},
    });
    if (error) {
      showToast({
        message: 'The Sign-in codes rule wasn’t added.',
        action: {label: 'Retry', onPress: addSignInCodesPreset},
      });
    }
  };

  /** For a rule that one tap enables. Resolves to false if the user cancels. */
  const confirmFirstRule = async (): Promise<boolean> => {
    if (!isFirstRule) return true;
    const isConfirmed = await requestConfirmation({
      title: 'Start sorting?',
      message: FIRST_RULE_NOTICE,
      confirmLabel: 'Start sorting',
    });
    if (!isConfirmed) return false;

    const includesSignInCodes = await requestConfirmation({
      title: 'Send sign-in codes to Now?',
      message:
        'Codes and sign-in links expire in minutes, so they shouldn’t wait for a release.',
      confirmLabel: 'Send codes to Now',
      cancelLabel: 'No, thanks',
    });
    if (includesSignInCodes) void addSignInCodesPreset();
    return true;
  };

  return {isFirstRule, confirmFirstRule, addSignInCodesPreset};
};
