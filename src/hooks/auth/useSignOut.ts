import {useSignOutMutation} from 'src/apis/accountApi';
import {getErrorStatus} from 'src/apis/apiErrors';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {
  OFFLINE_SIGN_OUT_CONFIRMATION,
  buildSignOutConfirmation,
} from 'src/helpers/accountConfirmations';
import {selectAccount} from 'src/redux/accountSlice';
import {selectDrafts} from 'src/redux/drafts/draftsSlice';
import {useAppStore} from 'src/redux/hooks';
import {selectPendingActionCount} from 'src/redux/mail/selectors';
import {signedOut} from 'src/redux/sessionSlice';
import type {RootState} from 'src/redux/store';

const getConfirmation = (state: RootState) =>
  buildSignOutConfirmation({
    sortingState: selectAccount(state)?.sortingState,
    pendingActionCount: selectPendingActionCount(state),
    // A queued draft is already counted as a pending action.
    draftCount: selectDrafts(state).filter(({status}) => status !== 'queued')
      .length,
  });

export const useSignOut = () => {
  const store = useAppStore();
  const {requestConfirmation} = useDialog();
  const {hideToast} = useToast();
  const [revokeSession, {isLoading: isSigningOut}] = useSignOutMutation();

  const confirmSignOut = async () => {
    if (!(await requestConfirmation(getConfirmation(store.getState())))) return;

    const {error} = await revokeSession();
    const isRevoked = !error || getErrorStatus(error) === 401;
    if (
      isRevoked ||
      (await requestConfirmation(OFFLINE_SIGN_OUT_CONFIRMATION))
    ) {
      // An Undo toast would queue an action for the signed-out account.
      hideToast();
      store.dispatch(signedOut());
    }
  };

  return {isSigningOut, confirmSignOut};
};
