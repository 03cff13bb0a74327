import {useAccountRefresh} from 'src/hooks/account/useAccountRefresh';
import {useForegroundSync} from 'src/hooks/account/useForegroundSync';
import {useSendOutcomes} from 'src/hooks/compose/useSendOutcomes';
import {useDroppedActionToast} from 'src/hooks/messages/useDroppedActionToast';
import {usePushNavigation} from 'src/hooks/push/usePushNavigation';
import {usePushRegistration} from 'src/hooks/push/usePushRegistration';
import {useTimezoneSync} from 'src/hooks/settings/useTimezoneSync';
import {useUnfinishedPurchases} from 'src/hooks/subscription/useUnfinishedPurchases';

/** Runs the background hooks in a leaf, so that they re-render no screen. */
const SignedInEffects = () => {
  useAccountRefresh();
  useDroppedActionToast();
  useForegroundSync();
  usePushNavigation();
  usePushRegistration();
  useSendOutcomes();
  useTimezoneSync();
  useUnfinishedPurchases();
  return null;
};

export default SignedInEffects;
