import {
  useRemoveLabelsMutation,
  useResumeSortingMutation,
} from 'src/apis/accountApi';
import {getErrorMessage} from 'src/apis/apiErrors';
import {useDialog} from 'src/contexts/DialogProvider';
import {useToast} from 'src/contexts/ToastProvider';
import {REMOVE_LABELS_CONFIRMATION} from 'src/helpers/accountConfirmations';

import {useAccount} from './useAccount';

export const useSortingControls = () => {
  const isSortingOff = useAccount().sortingState === 'off';
  const {requestConfirmation} = useDialog();
  const {showToast} = useToast();
  const [requestRemoval, {isLoading: isRemoving}] = useRemoveLabelsMutation();
  const [requestResume, {isLoading: isResuming}] = useResumeSortingMutation();

  const confirmLabelRemoval = async () => {
    if (!(await requestConfirmation(REMOVE_LABELS_CONFIRMATION))) return;

    const {error} = await requestRemoval();
    showToast({
      message: error
        ? getErrorMessage(error)
        : 'Waiting mail is returning to your inbox.',
    });
  };

  const resumeSorting = async () => {
    const {error} = await requestResume();
    showToast({message: error ? getErrorMessage(error) : 'Sorting resumed'});
  };

  return {
    isSortingOff,
    isRemoving,
    isResuming,
    confirmLabelRemoval,
    resumeSorting,
  };
};
