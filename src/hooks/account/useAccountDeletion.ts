import {useDeleteAccountMutation} from 'src/apis/accountApi';
import {getErrorMessage} from 'src/apis/apiErrors';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {buildDeletionConfirmation} from 'src/helpers/accountConfirmations';
import {useAppDispatch} from 'src/redux/hooks';
import {signedOut} from 'src/redux/sessionSlice';

import {useAccount} from './useAccount';

export const useAccountDeletion = () => {
  const dispatch = useAppDispatch();
  const {sortingState} = useAccount();
  const {requestConfirmation} = useDialog();
  const {showToast} = useToast();
  const [deleteAccount, {isLoading: isDeleting}] = useDeleteAccountMutation();

  const confirmDeletion = async () => {
    if (!(await requestConfirmation(buildDeletionConfirmation(sortingState))))
      return;

    const {error} = await deleteAccount();
    if (error) {
      showToast({message: getErrorMessage(error)});
      return;
    }
    dispatch(signedOut());
    showToast({message: 'Your Stillpost data is being deleted.'});
  };

  return {isDeleting, confirmDeletion};
};
