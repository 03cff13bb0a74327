import {useAccountRefresh} from 'src/hooks/account/useAccountRefresh';
import {useForegroundSync} from 'src/hooks/account/useForegroundSync';
import {useSendOutcomes} from 'src/hooks/compose/useSendOutcomes';
import {useDroppedActionToast} from 'src/hooks/messages/useDroppedActionToast';
import {useTimezoneSync} from 'src/hooks/settings/useTimezoneSync';

/** Runs the background hooks in a leaf, so that they re-render no screen. */
const SignedInEffects = () => {
  useAccountRefresh();
  useDroppedActionToast();
  useForegroundSync();
  useSendOutcomes();
  useTimezoneSync();
  return null;
};

export default SignedInEffects;
